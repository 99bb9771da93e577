import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSwitchCommand } from '../../../domain/recording/commands';
import { endCycle } from '../../../domain/recording/stepTimer';
import { isInterrupted } from '../../../domain/recording/timing';
import { TimingButton } from '../../../shared/components/buttons/TimingButton';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import type { RecorderViewModel } from '../viewmodels/useRecorderViewModel';
import { ControlRow } from './ControlRow';
import { CurrentStep } from './CurrentStep';
import { InterruptionButton } from './InterruptionButton';
import { StepGrid } from './StepGrid';

export function StepTimerPanel({
  viewModel,
}: {
  viewModel: RecorderViewModel;
}): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { timing, recording, reachedLimit, setBoundary } = viewModel;
  const { study, runningStep } = timing;
  const step = study.steps.find(({ id }) => id === runningStep?.stepId);
  const isPaused = isInterrupted(runningStep);

  return (
    <>
      <CurrentStep
        isShort
        viewModel={viewModel}
        caption={t(step ? 'recorder.runningStep' : 'study.modes.stepTimer')}
        name={step?.name ?? t('recorder.ready')}
      />
      <View
        style={[layout.fill, layout.controls, { marginBottom: insets.bottom }]}
      >
        <ControlRow viewModel={viewModel}>
          <TimingButton
            variant="stacked"
            icon="repeat"
            color="accent"
            label={t('recorder.nextCycle')}
            isDisabled={!runningStep || isPaused}
            onTouchDown={timestampMs => setBoundary(endCycle, timestampMs)}
          />
        </ControlRow>
        <InterruptionButton viewModel={viewModel} />
        <StepGrid
          timing={timing}
          isDisabled={
            runningStep
              ? isPaused && !recording?.isInterruptionLocked
              : reachedLimit !== null
          }
          onTouchDown={(stepId, timestampMs) =>
            viewModel.runCommand(createSwitchCommand(stepId), timestampMs)
          }
        />
      </View>
    </>
  );
}
