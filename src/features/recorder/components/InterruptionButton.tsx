import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  continueInterruption,
  interruptStep,
  lockInterruption,
  releaseInterruption,
  resumeStep,
} from '../../../domain/recording/commands';
import { canAddInterruption } from '../../../domain/recording/openCycle';
import { isInterrupted } from '../../../domain/recording/timing';
import type { Recording } from '../../../domain/recording/types';
import type { TimeUnit } from '../../../domain/time/units';
import { stateStyles } from '../../../shared/components/buttons/Touchable';
import { Icon } from '../../../shared/components/display/Icon';
import { ThemedText } from '../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import { createThemedStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useTouchDown } from '../../../shared/touch/useTouchDown';
import type { RecorderViewModel } from '../viewmodels/useRecorderViewModel';
import { useTimelineMs } from '../viewmodels/useTimelineMs';

const LOCK_SLIDE_DISTANCE = 56;

function InterruptionTime({
  recording,
  unit,
}: {
  recording: Recording | null;
  unit: TimeUnit;
}): ReactElement {
  const { t, formatTimeWithUnit } = useLocalizer();
  const nowMs = useTimelineMs(recording);
  const elapsedMs = Math.max(
    0,
    nowMs - (recording?.runningStep?.interruptionStartMs ?? nowMs),
  );
  return (
    <ThemedText
      isFigure
      weight="extraBold"
      color="onInterruption"
      numberOfLines={1}
    >
      {t('recorder.interruption')} {formatTimeWithUnit(elapsedMs, unit)}
    </ThemedText>
  );
}

export function InterruptionButton({
  viewModel,
}: {
  viewModel: RecorderViewModel;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { timing, recording, unit, runCommand } = viewModel;
  const isActive = isInterrupted(timing.runningStep);
  const isLocked = recording?.isInterruptionLocked ?? false;
  const isDisabled = !timing.runningStep || !canAddInterruption(timing.study);
  // False if the current touch ended a locked interruption, so that it cannot start the next.
  const isHoldTouch = useRef(false);

  const { viewProps } = useTouchDown({
    isDisabled,
    onTouchDown: timestampMs => {
      isHoldTouch.current = !isLocked;
      runCommand(isLocked ? resumeStep : interruptStep, timestampMs);
    },
    onBounce: timestampMs =>
      isHoldTouch.current && runCommand(continueInterruption, timestampMs),
    onSlideUp: (distance, timestampMs) =>
      isHoldTouch.current &&
      isActive &&
      distance >= LOCK_SLIDE_DISTANCE &&
      runCommand(lockInterruption, timestampMs),
    onTouchUp: timestampMs => runCommand(releaseInterruption, timestampMs),
    onActivate: timestampMs =>
      runCommand(isActive ? resumeStep : lockInterruption, timestampMs),
  });

  return (
    <View
      {...viewProps}
      role="switch"
      aria-checked={isActive}
      aria-label={t('recorder.holdInterruption')}
      style={[
        styles.button,
        isActive && styles.active,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <Icon
        name={isLocked ? 'lock' : 'pause-circle'}
        size={20}
        color={isActive ? 'onInterruption' : 'warning'}
      />
      {isActive ? (
        <View style={layout.shrink}>
          <InterruptionTime recording={recording} unit={unit} />
          <ThemedText size="caption" color="onInterruption" numberOfLines={1}>
            {t(isLocked ? 'recorder.lockedHint' : 'recorder.lockHint')}
          </ThemedText>
        </View>
      ) : (
        <ThemedText weight="semiBold" color="warning" style={layout.shrink}>
          {t('recorder.holdInterruption')}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    height: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.interruptionBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.warningSoft,
    pointerEvents: 'box-only',
  },
  active: { backgroundColor: colors.interruption },
}));
