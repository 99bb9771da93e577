import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  advanceAfterMissedTap,
  advanceStep,
  canSkipStep,
  isInterrupted,
  skipStep,
} from '../../../domain/recording/timing';
import { TimingButton } from '../../../shared/components/buttons/TimingButton';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import { layout } from '../../../shared/theme/layout';
import type { RecorderViewModel } from '../viewmodels/useRecorderViewModel';
import { ControlRow } from './ControlRow';
import { CurrentStep } from './CurrentStep';
import { InterruptionButton } from './InterruptionButton';
import { NextStepButton } from './NextStepButton';
import { StepProgress } from './StepProgress';

export function TimeStudyPanel({
  viewModel,
}: {
  viewModel: RecorderViewModel;
}): ReactElement {
  const { t } = useLocalizer();
  const { isCompact } = useScreenMetrics();
  const { timing, recording, reachedLimit, setBoundary } = viewModel;
  const {
    study: { steps },
    runningStep,
  } = timing;
  const stepIndex = steps.findIndex(({ id }) => id === runningStep?.stepId);
  const step = steps[Math.max(0, stepIndex)];
  const isPaused = isInterrupted(runningStep);
  const isLocked = recording?.isInterruptionLocked ?? false;
  const isAdvancing = runningStep !== null && !isLocked;
  const startLabel = t(isLocked ? 'recorder.resume' : 'recorder.start');

  return (
    <>
      <StepProgress
        stepCount={steps.length}
        stepIndex={stepIndex}
        isPaused={isPaused}
      />
      <CurrentStep
        viewModel={viewModel}
        caption={joinDetails(
          t('recorder.stepPosition', {
            number: step.order + 1,
            total: steps.length,
          }),
          runningStep?.isStartMissed && t('recorder.notCounted'),
        )}
        name={step.name}
      />
      <View style={layout.controls}>
        <ControlRow viewModel={viewModel}>
          <TimingButton
            variant="stacked"
            icon="alert-circle"
            label={t('recorder.missedTap')}
            isDisabled={!runningStep || isPaused}
            onTouchDown={timestampMs =>
              setBoundary(advanceAfterMissedTap, timestampMs)
            }
          />
          <TimingButton
            variant="stacked"
            icon="skip-forward"
            label={t('recorder.skipStep')}
            isDisabled={!canSkipStep(timing)}
            onTouchDown={timestampMs => setBoundary(skipStep, timestampMs)}
          />
        </ControlRow>
        <InterruptionButton viewModel={viewModel} />
      </View>
      <NextStepButton
        icon={isAdvancing ? 'chevrons-right' : 'play'}
        label={isAdvancing ? t('recorder.nextStep') : startLabel}
        detail={
          isAdvancing ? steps[(stepIndex + 1) % steps.length].name : step.name
        }
        heightShare={isCompact ? 0.42 : 0.47}
        isDisabled={runningStep ? isPaused && !isLocked : reachedLimit !== null}
        onTouchDown={timestampMs => setBoundary(advanceStep, timestampMs)}
      />
    </>
  );
}
