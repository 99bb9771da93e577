import type { LimitName } from '../../../domain/limits';
import { createBoundaryCommand } from '../../../domain/recording/commands';
import { findReachedLimit } from '../../../domain/recording/openCycle';
import type {
  Recording,
  RecordingCommand,
  Timing,
  TimingOperation,
} from '../../../domain/recording/types';
import type { Accuracy } from '../../../domain/statistics/accuracy';
import { countCompleteCycles } from '../../../domain/study/study';
import type { TimeUnit } from '../../../domain/time/units';
import { usePlatform } from '../../../platform/PlatformContext';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useKeepAwake } from '../../../shared/hooks/useKeepAwake';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../shared/navigation/useLeaveGuard';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useAppDispatch,
  useScreenSelector,
  useSettings,
  useStudy,
} from '../../../store/hooks';
import { getStudyAccuracy } from '../../../store/selectors/studySelectors';
import {
  runRecordingCommand,
  stopRecording,
} from '../../../store/thunks/recordingThunks';

export interface RecorderViewModel extends DialogState<'reset'> {
  timing: Timing;
  recording: Recording | null;
  unit: TimeUnit;
  accuracy: Accuracy | null;
  reachedLimit: LimitName | null;
  leaveGuard: LeaveGuard;
  /** `timestampMs` is the touch timestamp. It defaults to the current time. */
  runCommand(command: RecordingCommand, timestampMs?: number): void;
  setBoundary(operation: TimingOperation, timestampMs: number): void;
  stopAndShowResults(timestampMs: number): void;
  stopAndLeave(): void;
}

export function useRecorderViewModel(studyId: string): RecorderViewModel {
  const { clock, haptics } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const study = useStudy(studyId);
  const recording = useScreenSelector(state => state.recording);
  const leaveGuard = useLeaveGuard(recording !== null);
  const timing = { study, runningStep: recording?.runningStep ?? null };
  useKeepAwake();

  function runCommand(
    command: RecordingCommand,
    timestampMs: number = clock.readTime().monotonicMs,
  ): void {
    const nextStudy = dispatch(
      runRecordingCommand(studyId, command, timestampMs),
    );
    if (nextStudy) {
      haptics.playPulse(
        countCompleteCycles(nextStudy) > countCompleteCycles(study)
          ? 'strong'
          : 'normal',
      );
    }
  }

  return {
    ...useDialog<'reset'>(),
    timing,
    recording,
    unit: useSettings().unit,
    accuracy: getStudyAccuracy(study),
    reachedLimit: findReachedLimit(timing),
    leaveGuard,
    runCommand,
    setBoundary: (operation, timestampMs) =>
      runCommand(createBoundaryCommand(operation), timestampMs),
    stopAndShowResults: timestampMs => {
      dispatch(stopRecording(timestampMs));
      leaveGuard.allowLeave();
      navigation.popTo('StudyResults', { studyId });
    },
    stopAndLeave: () => {
      dispatch(stopRecording(clock.readTime().monotonicMs));
      leaveGuard.confirmLeave();
    },
  };
}
