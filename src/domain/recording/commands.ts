import { max } from 'd3-array';
import type { Study } from '../study/types';
import { reassignInterruptions } from './openCycle';
import { switchStep } from './stepTimer';
import { abortCycle } from './stopTiming';
import {
  endInterruption,
  isInterrupted,
  reopenInterruption,
  startInterruption,
} from './timing';
import type {
  ClockReading,
  Recording,
  RecordingCommand,
  RecordingSession,
  Timing,
  TimingEvent,
  TimingOperation,
} from './types';

export const UNDO_TIMEOUT_MS = 5_000;
/** A second touch on the same button within this time is a bounce. */
export const BOUNCE_INTERVAL_MS = 250;

/** Returns a time at or after the end of everything that `study` has recorded. */
function getRecordedUntilMs(study: Study): number {
  const lastTimes = study.cycles.at(-1)?.times ?? [];
  const latestEndMs = max(
    [...lastTimes, ...study.interruptions],
    item => item.startMs + item.durationMs,
  );
  return latestEndMs ?? 0;
}

/** Opens a recording whose timeline starts at the touch timestamp `startMonotonicMs`. */
export function createRecording(
  study: Study,
  reading: ClockReading,
  startMonotonicMs: number,
): Recording {
  // Recordings must not overlap, even if the wall clock was set back between them.
  const startMs = Math.max(reading.wallMs, getRecordedUntilMs(study));
  return {
    studyId: study.id,
    anchor: {
      ...reading,
      timelineMs: startMs + (reading.monotonicMs - startMonotonicMs),
    },
    firstCycleIndex: study.cycles.length,
    runningStep: null,
    isInterruptionLocked: false,
    undoPoint: null,
    backgroundPeriod: null,
  };
}

export function getTiming({ study, recording }: RecordingSession): Timing {
  return { study, runningStep: recording.runningStep };
}

function applyOperation(
  session: RecordingSession,
  event: TimingEvent,
  operation: TimingOperation,
  recordingChanges: Partial<Recording> = {},
): RecordingSession {
  const timing = getTiming(session);
  const nextTiming = operation(timing, event);
  if (nextTiming === timing) {
    return session;
  }
  return {
    study: nextTiming.study,
    recording: {
      ...session.recording,
      runningStep: nextTiming.runningStep,
      isInterruptionLocked: false,
      ...recordingChanges,
    },
  };
}

/**
 * Returns the command of a button that sets a boundary with `operation`. It can
 * be undone. During a locked interruption it only resumes the running step.
 */
export function createBoundaryCommand(
  operation: TimingOperation,
): RecordingCommand {
  return (session, event) => {
    const { study, recording } = session;
    if (recording.isInterruptionLocked) {
      return resumeStep(session, event);
    }
    const undoPoint = {
      atMs: event.atMs,
      runningStep: recording.runningStep,
      cycleCount: study.cycles.length,
      lastCycle: study.cycles.at(-1) ?? null,
    };
    return applyOperation(session, event, operation, { undoPoint });
  };
}

/** Returns the command of a step timer button. Another step than the running one also ends a locked interruption. */
export function createSwitchCommand(stepId: string): RecordingCommand {
  const switchCommand = createBoundaryCommand((timing, event) =>
    switchStep(timing, event, stepId),
  );
  return (session, event) => {
    const { isInterruptionLocked, runningStep } = session.recording;
    return switchCommand(
      isInterruptionLocked && runningStep?.stepId !== stepId
        ? resumeStep(session, event)
        : session,
      event,
    );
  };
}

export function interruptStep(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  return applyOperation(session, event, startInterruption);
}

export function resumeStep(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  return applyOperation(session, event, endInterruption);
}

/** Ends the interruption unless it is locked. */
export function releaseInterruption(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  return session.recording.isInterruptionLocked
    ? session
    : resumeStep(session, event);
}

/** Continues the interruption that a bouncing finger has just ended, or else starts one. */
export function continueInterruption(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  const interruption = session.study.interruptions.at(-1);
  const hasJustEnded =
    !!interruption &&
    event.atMs - interruption.startMs - interruption.durationMs <=
      BOUNCE_INTERVAL_MS;
  return applyOperation(
    session,
    event,
    hasJustEnded ? reopenInterruption : startInterruption,
  );
}

/** Locks the running interruption, or starts a locked one. */
export function lockInterruption(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  const { study, recording } = interruptStep(session, event);
  return isInterrupted(recording.runningStep) && !recording.isInterruptionLocked
    ? { study, recording: { ...recording, isInterruptionLocked: true } }
    : session;
}

/** Keeps the first `cycleCount` cycles and their interruptions. */
function truncateCycles(study: Study, cycleCount: number): Study {
  const removedIds = new Set<string | null>(
    study.cycles.slice(cycleCount).map(cycle => cycle.id),
  );
  return {
    ...study,
    cycles: study.cycles.slice(0, cycleCount),
    interruptions: study.interruptions.filter(
      interruption => !removedIds.has(interruption.cycleId),
    ),
  };
}

/** Removes the last boundary. The step before it continues as if it had never ended. */
export function undoBoundary(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  const { undoPoint } = session.recording;
  if (
    !undoPoint ||
    event.atMs - undoPoint.atMs > UNDO_TIMEOUT_MS ||
    isInterrupted(session.recording.runningStep)
  ) {
    return session;
  }
  const { runningStep, cycleCount, lastCycle } = undoPoint;
  const restoreUndoPoint: TimingOperation = ({ study }) => {
    if (!runningStep) {
      return { study: truncateCycles(study, cycleCount), runningStep };
    }
    const cycles = lastCycle
      ? [...study.cycles.slice(0, cycleCount - 1), lastCycle]
      : [];
    return reassignInterruptions({ study: { ...study, cycles }, runningStep });
  };
  return applyOperation(session, event, restoreUndoPoint, { undoPoint: null });
}

/** Removes the last boundary only if it was set at `event.atMs`, to within rounding. */
export function revokeBoundary(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  const { undoPoint } = session.recording;
  return undoPoint && Math.abs(undoPoint.atMs - event.atMs) <= 1
    ? undoBoundary(session, event)
    : session;
}

/** Removes everything that this recording has stored. */
export function resetRecording(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  const removeCycles: TimingOperation = ({ study }) => ({
    study: truncateCycles(study, session.recording.firstCycleIndex),
    runningStep: null,
  });
  return applyOperation(session, event, removeCycles, { undoPoint: null });
}

/** Runs when the app leaves the foreground. It is never refused, so that the clock anchor is stored. */
export function suspendRecording(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  return { ...releaseInterruption(session, event) };
}

export function keepBackgroundTime({
  study,
  recording,
}: RecordingSession): RecordingSession {
  return { study, recording: { ...recording, backgroundPeriod: null } };
}

/** Ends the open cycle, as incomplete, at the time at which the app left the foreground. */
export function discardBackgroundTime(
  session: RecordingSession,
  event: TimingEvent,
): RecordingSession {
  const { backgroundPeriod } = session.recording;
  if (!backgroundPeriod) {
    return session;
  }
  return applyOperation(
    session,
    { ...event, atMs: backgroundPeriod.startMs },
    abortCycle,
    {
      backgroundPeriod: null,
      undoPoint: null,
    },
  );
}
