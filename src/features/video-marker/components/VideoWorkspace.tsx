import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Study } from '../../../domain/study/types';
import { usePlatform } from '../../../platform/PlatformContext';
import { Touchable } from '../../../shared/components/buttons/Touchable';
import { Icon } from '../../../shared/components/display/Icon';
import { ThemedText } from '../../../shared/components/display/ThemedText';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import {
  createThemedStyles,
  useColors,
} from '../../../shared/theme/ThemeContext';
import {
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../shared/theme/tokens';
import type { Playback } from '../viewmodels/usePlayback';
import type { VideoSource } from '../viewmodels/useVideoSource';
import { ScrubBar } from './ScrubBar';
import { TransportControls } from './TransportControls';
import { VideoProblemState } from './VideoProblemState';

interface VideoWorkspaceProps {
  study: Study;
  source: VideoSource;
  playback: Playback;
  /** The screen's own controls, shown once the video is ready. */
  children: ReactNode;
}

/** The player with its controls, or the state that prevents playback. */
export function VideoWorkspace({
  study,
  source,
  playback,
  children,
}: VideoWorkspaceProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t, formatTime } = useLocalizer();
  const { VideoPlayer } = usePlatform();
  const { status, path } = source;

  if (status === 'copying') {
    return (
      <EmptyState
        icon="download"
        title={t('video.copying.title')}
        message={t('video.copying.message')}
      >
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
        />
      </EmptyState>
    );
  }
  if (status !== 'loading' && status !== 'ready') {
    return <VideoProblemState problem={status} source={source} />;
  }
  return (
    <>
      <View style={styles.stage}>
        {path !== null && (
          <VideoPlayer
            key={path}
            ref={playback.playerRef}
            path={path}
            isPlaying={playback.isPlaying}
            rate={playback.rate}
            onLoad={source.handleLoad}
            onError={source.handleError}
            onProgress={playback.handleProgress}
            onEnd={playback.handleEnd}
          />
        )}
        {status === 'loading' ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.onPrimary}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={styles.readout}>
            {source.isFrameRateAssumed && (
              <ThemedText size="caption" style={styles.warning}>
                {t('video.assumedFrameRate')}
              </ThemedText>
            )}
            <ThemedText
              isFigure
              size="caption"
              weight="semiBold"
              color="onPrimary"
            >
              {t('video.frameReadout', {
                time: formatTime(playback.frameMs, 'mmss'),
                number: playback.frameIndex,
              })}
            </ThemedText>
          </View>
        )}
        <Touchable
          label={t('video.chooseAnother')}
          onPress={source.chooseVideo}
          style={styles.chooseButton}
        >
          <Icon name="film" color="onPrimary" />
        </Touchable>
      </View>
      {status === 'ready' && (
        <View style={styles.controls}>
          <ScrubBar study={study} playback={playback} />
          <TransportControls playback={playback} />
          {children}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.videoBackground,
  },
  readout: {
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  chooseButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.md,
    backgroundColor: colors.scrim,
  },
  warning: { color: colors.interruption },
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
