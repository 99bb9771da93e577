import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  canAddInterruption,
  getOpenCycle,
} from '../../../domain/recording/openCycle';
import {
  calculateElapsedMs,
  isInterrupted,
} from '../../../domain/recording/timing';
import { TimingButton } from '../../../shared/components/buttons/TimingButton';
import { StepHeadline } from '../../../shared/components/display/StepHeadline';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { InlineError } from '../../../shared/components/feedback/InlineError';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import { layout } from '../../../shared/theme/layout';
import { createThemedStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import type { VideoMarkerViewModel } from '../viewmodels/useVideoMarkerViewModel';

export function MarkControls({
  viewModel,
}: {
  viewModel: VideoMarkerViewModel;
}): ReactElement {
  const styles = useStyles();
  const { t, formatTimeWithUnit } = useLocalizer();
  const { isCompact } = useScreenMetrics();
  const {
    timing: { study, runningStep },
    playback,
    unit,
    error,
  } = viewModel;
  const { steps } = study;
  const step = steps.find(({ id }) => id === runningStep?.stepId) ?? steps[0];
  const isCycleDeleted =
    !!runningStep && getOpenCycle(study, runningStep.cycleId).deleted;
  const isPaused = isInterrupted(runningStep);
  const detail = runningStep
    ? t('video.stepDetail', {
        time: formatTimeWithUnit(
          calculateElapsedMs(study, runningStep, playback.frameMs),
          unit,
        ),
        name: steps[(step.order + 1) % steps.length].name,
      })
    : t('video.startHint');

  return (
    <>
      <View style={isCompact ? styles.compactStep : styles.step}>
        <StepHeadline
          isShort
          caption={joinDetails(
            t('recorder.stepPosition', {
              number: step.order + 1,
              total: steps.length,
            }),
            isCycleDeleted && t('recorder.notCounted'),
          )}
          name={step.name}
          isPaused={isPaused}
        />
        {error ? (
          <InlineError message={error} />
        ) : (
          <DetailText isFigure align="center" numberOfLines={1}>
            {detail}
          </DetailText>
        )}
      </View>

      <View style={layout.row}>
        <TimingButton
          icon="rotate-ccw"
          label={t('common.undo')}
          isDisabled={!viewModel.hasMarks}
          onTouchDown={viewModel.undoMark}
        />
        <TimingButton
          icon="pause-circle"
          label={t(
            isPaused ? 'video.endInterruption' : 'recorder.interruption',
          )}
          color={isPaused ? 'onInterruption' : 'warning'}
          isDisabled={!runningStep || !canAddInterruption(study)}
          onTouchDown={viewModel.markInterruption}
          style={[styles.interruption, isPaused && styles.activeInterruption]}
        />
      </View>

      <TimingButton
        variant="large"
        icon="flag"
        color="onPrimary"
        label={t(runningStep ? 'video.markStepEnd' : 'video.markStart')}
        isDisabled={isPaused}
        onTouchDown={viewModel.markBoundary}
        style={[styles.mark, !isCompact && styles.tallMark]}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  step: {
    minHeight: 96,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  compactStep: { minHeight: 68, justifyContent: 'center' },
  interruption: {
    flex: 1,
    borderColor: colors.interruptionBorder,
    backgroundColor: colors.warningSoft,
  },
  activeInterruption: { backgroundColor: colors.interruption },
  mark: {
    minHeight: 60,
    borderWidth: 0,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
  },
  tallMark: { minHeight: 86 },
}));
