import { isInterrupted } from './timing';
import type { ClockAnchor, Recording, RecordingSession } from './types';

/**
 * Moves the recording to `anchor` after time in the background or a relaunch.
 * If a clock was running, the period is stored for the user to confirm.
 */
export function recoverRecording(
  { study, recording }: RecordingSession,
  anchor: ClockAnchor,
): Recording {
  const { runningStep, backgroundPeriod } = recording;
  const isStopwatchPaused =
    study.mode === 'simple' && isInterrupted(runningStep);
  const startMs =
    backgroundPeriod?.startMs ?? Math.round(recording.anchor.timelineMs);
  return {
    ...recording,
    anchor,
    // No finger holds the button any more, so only a tap can end the interruption.
    isInterruptionLocked: isInterrupted(runningStep),
    backgroundPeriod:
      runningStep && !isStopwatchPaused
        ? { startMs, durationMs: Math.round(anchor.timelineMs) - startMs }
        : null,
  };
}
