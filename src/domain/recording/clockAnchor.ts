import type { ClockAnchor, ClockReading } from './types';

/** Converts a monotonic timestamp to whole milliseconds on the recording's timeline. */
export function toTimelineMs(anchor: ClockAnchor, monotonicMs: number): number {
  return Math.round(anchor.timelineMs + (monotonicMs - anchor.monotonicMs));
}

/** In the foreground only the monotonic clock counts, so a wall clock change has no effect. */
export function advanceInForeground(
  anchor: ClockAnchor,
  reading: ClockReading,
): ClockAnchor {
  return advanceAnchor(
    anchor,
    reading,
    reading.monotonicMs - anchor.monotonicMs,
  );
}

/** The monotonic clock stops while the phone sleeps; the wall clock supplies the missed time. */
export function advanceAfterBackground(
  anchor: ClockAnchor,
  reading: ClockReading,
): ClockAnchor {
  const elapsedMs = Math.max(
    reading.monotonicMs - anchor.monotonicMs,
    reading.wallMs - anchor.wallMs,
  );
  return advanceAnchor(anchor, reading, elapsedMs);
}

/** Monotonic timestamps of different processes are not comparable, so the wall clock counts. */
export function advanceAfterRelaunch(
  anchor: ClockAnchor,
  reading: ClockReading,
): ClockAnchor {
  return advanceAnchor(anchor, reading, reading.wallMs - anchor.wallMs);
}

function advanceAnchor(
  anchor: ClockAnchor,
  reading: ClockReading,
  elapsedMs: number,
): ClockAnchor {
  return { ...reading, timelineMs: anchor.timelineMs + Math.max(0, elapsedMs) };
}
