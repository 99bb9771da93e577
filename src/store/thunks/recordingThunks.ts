import {
  advanceAfterBackground,
  advanceAfterRelaunch,
  advanceInForeground,
  toTimelineMs,
} from '../../domain/recording/clockAnchor';
import {
  createRecording,
  getTiming,
  suspendRecording,
} from '../../domain/recording/commands';
import { recoverRecording } from '../../domain/recording/recoverRecording';
import { stopTiming } from '../../domain/recording/stopTiming';
import { getLastBoundaryMs } from '../../domain/recording/timing';
import type {
  ClockAnchor,
  ClockReading,
  RecordingCommand,
  RecordingSession,
  TimingEvent,
} from '../../domain/recording/types';
import type { Study } from '../../domain/study/types';
import { createId } from '../createId';
import { selectRecordingSession } from '../selectors/studySelectors';
import { recordingClosed, recordingUpdated } from '../slices/recordingSlice';
import type { AppThunk } from '../types';
import { updateMeasuredAt } from './studyThunks';

function createTimingEvent(
  { study, recording }: RecordingSession,
  monotonicMs: number,
): TimingEvent {
  const { anchor, runningStep } = recording;
  // Touches of different fingers can arrive out of order, but time never runs backwards.
  const earliestMs = runningStep ? getLastBoundaryMs(study, runningStep) : 0;
  return {
    atMs: Math.max(earliestMs, toTimelineMs(anchor, monotonicMs)),
    createId,
  };
}

/**
 * Applies `command` at the touch timestamp `monotonicMs` and saves at once. It
 * opens a recording if there is none. Returns the changed study, or null if refused.
 */
export function runRecordingCommand(
  studyId: string,
  command: RecordingCommand,
  monotonicMs: number,
): AppThunk<Study | null> {
  return (dispatch, getState, { platform, flushState }) => {
    const { studies, recording: openRecording } = getState();
    const study = studies[studyId];
    const reading = platform.clock.readTime();
    const recording =
      openRecording?.studyId === studyId
        ? {
            ...openRecording,
            anchor: advanceInForeground(openRecording.anchor, reading),
          }
        : createRecording(study, reading, monotonicMs);
    const session = { study, recording };
    const nextSession = command(
      session,
      createTimingEvent(session, monotonicMs),
    );
    if (nextSession === session) {
      return null;
    }
    const nextStudy = updateMeasuredAt(
      study,
      nextSession.study,
      platform.clock,
    );
    dispatch(
      recordingUpdated({ study: nextStudy, recording: nextSession.recording }),
    );
    flushState();
    return nextStudy;
  };
}

export function stopRecording(monotonicMs: number): AppThunk {
  return (dispatch, getState, { platform, flushState }) => {
    const session = selectRecordingSession(getState());
    if (session) {
      const { study } = stopTiming(
        getTiming(session),
        createTimingEvent(session, monotonicMs),
      );
      dispatch(
        recordingClosed({
          study: updateMeasuredAt(session.study, study, platform.clock),
        }),
      );
      flushState();
    }
  };
}

/** Stores the clock anchor and everything pending, since Android stops timers in the background. */
export function enterBackground(): AppThunk {
  return (dispatch, getState, { platform, flushState }) => {
    const { recording } = getState();
    if (recording) {
      dispatch(
        runRecordingCommand(
          recording.studyId,
          suspendRecording,
          platform.clock.readTime().monotonicMs,
        ),
      );
    }
    flushState();
  };
}

function createRecoveryThunk(
  advanceAnchor: (anchor: ClockAnchor, reading: ClockReading) => ClockAnchor,
): AppThunk {
  return (dispatch, getState, { platform, flushState }) => {
    const session = selectRecordingSession(getState());
    if (session) {
      const anchor = advanceAnchor(
        session.recording.anchor,
        platform.clock.readTime(),
      );
      dispatch(
        recordingUpdated({
          ...session,
          recording: recoverRecording(session, anchor),
        }),
      );
      flushState();
    }
  };
}

export function recoverAfterBackground(): AppThunk {
  return createRecoveryThunk(advanceAfterBackground);
}

export function recoverAfterRelaunch(): AppThunk {
  return createRecoveryThunk(advanceAfterRelaunch);
}
