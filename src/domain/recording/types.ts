import type { IdFactory } from '../collections';
import type { Cycle, RunningStep, Study } from '../study/types';

/** The two device clocks, read at the same instant. */
export interface ClockReading {
  /** The base of touch timestamps. It stops during sleep and restarts with the device. */
  monotonicMs: number;
  wallMs: number;
}

/** A clock reading and the time that it has on the recording's own timeline. */
export interface ClockAnchor extends ClockReading {
  timelineMs: number;
}

/** The state before the last boundary. */
export interface UndoPoint {
  atMs: number;
  runningStep: RunningStep | null;
  cycleCount: number;
  lastCycle: Cycle | null;
}

/** The open recording of a time study, step timer or simple study. */
export interface Recording {
  studyId: string;
  anchor: ClockAnchor;
  /** The cycles from this index on belong to this recording. */
  firstCycleIndex: number;
  runningStep: RunningStep | null;
  /** True if the interruption continues without a finger on its button. */
  isInterruptionLocked: boolean;
  undoPoint: UndoPoint | null;
  /** Time in the background that the user has not yet confirmed. */
  backgroundPeriod: { startMs: number; durationMs: number } | null;
}

/** What a timing operation reads and changes, in every study mode. */
export interface Timing {
  study: Study;
  runningStep: RunningStep | null;
}

export interface TimingEvent {
  /** Whole milliseconds on the timeline of the recording or the video. */
  atMs: number;
  createId: IdFactory;
}

/** Returns `timing` itself when the operation is refused. */
export type TimingOperation = (timing: Timing, event: TimingEvent) => Timing;

export interface RecordingSession {
  study: Study;
  recording: Recording;
}

/** Returns `session` itself when the command is refused. */
export type RecordingCommand = (
  session: RecordingSession,
  event: TimingEvent,
) => RecordingSession;
