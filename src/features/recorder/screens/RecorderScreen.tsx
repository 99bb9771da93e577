import type { ReactElement } from 'react';
import {
  discardBackgroundTime,
  keepBackgroundTime,
  resetRecording,
  revokeBoundary,
} from '../../../domain/recording/commands';
import { getCycleNumber } from '../../../domain/recording/openCycle';
import { TimingButton } from '../../../shared/components/buttons/TimingButton';
import { ConfirmDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import { describeSampleSize } from '../../../shared/i18n/studyTexts';
import type { RouteProps } from '../../../shared/navigation/routes';
import { BackgroundTimeDialog } from '../components/BackgroundTimeDialog';
import { StepTimerPanel } from '../components/StepTimerPanel';
import { StopwatchPanel } from '../components/StopwatchPanel';
import { SystemGestureGuard } from '../components/SystemGestureGuard';
import { TimeStudyPanel } from '../components/TimeStudyPanel';
import { useRecorderViewModel } from '../viewmodels/useRecorderViewModel';

export function RecorderScreen({
  route,
}: RouteProps<'Recorder'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPercent } = localizer;
  const viewModel = useRecorderViewModel(route.params.studyId);
  const { timing, recording, accuracy, leaveGuard, runCommand, closeDialog } =
    viewModel;
  const { mode, name } = timing.study;
  const isStopwatch = mode === 'simple';
  const sampleSize =
    accuracy &&
    joinDetails(
      `±${formatPercent(accuracy.epsilonPercent, 1)}`,
      describeSampleSize(accuracy, localizer),
    );

  function renderDialog(): ReactElement | null {
    if (recording?.backgroundPeriod) {
      return (
        <BackgroundTimeDialog
          backgroundDurationMs={recording.backgroundPeriod.durationMs}
          onKeep={() => runCommand(keepBackgroundTime)}
          onDiscard={() => runCommand(discardBackgroundTime)}
        />
      );
    }
    if (leaveGuard.isConfirming) {
      return (
        <ConfirmDialog
          title={t('recorder.leaveTitle')}
          message={t('recorder.leaveMessage')}
          confirmLabel={t('recorder.stopAndLeave')}
          cancelLabel={t('recorder.keepTiming')}
          onConfirm={viewModel.stopAndLeave}
          onClose={leaveGuard.cancelLeave}
        />
      );
    }
    return (
      viewModel.dialog && (
        <ConfirmDialog
          title={t('recorder.resetTitle')}
          message={t('recorder.resetMessage')}
          confirmLabel={t('recorder.reset')}
          onConfirm={() => {
            closeDialog();
            runCommand(resetRecording);
          }}
          onClose={closeDialog}
        />
      )
    );
  }

  return (
    <Screen
      isEdgeToEdge
      dialog={renderDialog()}
      header={
        <ScreenHeader
          kind={recording ? 'recording' : 'pushed'}
          isSeparated={false}
          title={
            isStopwatch
              ? name
              : t('study.cycleNumber', { number: getCycleNumber(timing) })
          }
          subtitle={joinDetails(
            sampleSize,
            isStopwatch ? timing.study.station : name,
          )}
          action={
            recording && (
              <TimingButton
                icon={isStopwatch ? 'check' : 'square'}
                color={isStopwatch ? 'accent' : 'danger'}
                label={t(isStopwatch ? 'common.done' : 'recorder.stop')}
                onTouchDown={viewModel.stopAndShowResults}
              />
            )
          }
        />
      }
    >
      <SystemGestureGuard
        onSystemGesture={timestampMs => runCommand(revokeBoundary, timestampMs)}
      >
        {mode === 'timeStudy' && <TimeStudyPanel viewModel={viewModel} />}
        {mode === 'stepTimer' && <StepTimerPanel viewModel={viewModel} />}
        {isStopwatch && <StopwatchPanel viewModel={viewModel} />}
      </SystemGestureGuard>
    </Screen>
  );
}
