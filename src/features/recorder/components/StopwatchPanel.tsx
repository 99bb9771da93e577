import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lockInterruption } from '../../../domain/recording/commands';
import {
  canAddInterruption,
  getCycleNumber,
} from '../../../domain/recording/openCycle';
import { advanceStep, isInterrupted } from '../../../domain/recording/timing';
import { TimingButton } from '../../../shared/components/buttons/TimingButton';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import type { RecorderViewModel } from '../viewmodels/useRecorderViewModel';
import { ControlRow } from './ControlRow';
import { CurrentStep } from './CurrentStep';
import { LapList } from './LapList';
import { NextStepButton } from './NextStepButton';

/** A lap is a cycle without steps, and a pause is a locked interruption. */
export function StopwatchPanel({
  viewModel,
}: {
  viewModel: RecorderViewModel;
}): ReactElement {
  const { t } = useLocalizer();
  const { timing, unit, reachedLimit } = viewModel;
  const { study, runningStep } = timing;
  const isRunning = runningStep !== null && !isInterrupted(runningStep);

  return (
    <>
      <CurrentStep
        isShort
        viewModel={viewModel}
        caption={t('recorder.stopwatch')}
        name={t('recorder.lapNumber', { number: getCycleNumber(timing) })}
      />
      <LapList study={study} unit={unit} />
      <View style={layout.controls}>
        <ControlRow viewModel={viewModel}>
          <TimingButton
            variant="stacked"
            icon="trash-2"
            label={t('recorder.reset')}
            isDisabled={!runningStep}
            onTouchDown={() => viewModel.openDialog('reset')}
          />
          <TimingButton
            variant="stacked"
            icon="pause"
            color="warning"
            label={t('recorder.stop')}
            isDisabled={!isRunning || !canAddInterruption(study)}
            onTouchDown={timestampMs =>
              viewModel.runCommand(lockInterruption, timestampMs)
            }
          />
        </ControlRow>
      </View>
      <NextStepButton
        icon={isRunning ? 'flag' : 'play'}
        label={t(isRunning ? 'recorder.lap' : 'recorder.start')}
        heightShare={0.32}
        isDisabled={!runningStep && reachedLimit !== null}
        onTouchDown={timestampMs =>
          viewModel.setBoundary(advanceStep, timestampMs)
        }
      />
    </>
  );
}
