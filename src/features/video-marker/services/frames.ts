import { bisectRight, range } from 'd3-array';
import { MS_PER_SECOND } from '../../../domain/time/units';

const FALLBACK_FRAME_RATE = 30;
/** Marks and player positions are whole milliseconds, so they can lie just before their frame. */
const ROUNDING_TOLERANCE_MS = 1;

/** Returns the index of the frame that is on screen at `positionMs`. */
export function findFrameIndex(
  frameTimesMs: number[],
  positionMs: number,
): number {
  return Math.max(
    0,
    bisectRight(frameTimesMs, positionMs + ROUNDING_TOLERANCE_MS) - 1,
  );
}

export function createFallbackFrameTimes(durationMs: number): number[] {
  return range(0, Math.max(1, durationMs), MS_PER_SECOND / FALLBACK_FRAME_RATE);
}

/** Returns the mean frames per second, or null for fewer than two frames. */
export function calculateFrameRate(frameTimesMs: number[]): number | null {
  const intervalCount = frameTimesMs.length - 1;
  return intervalCount < 1
    ? null
    : (intervalCount * MS_PER_SECOND) /
        (frameTimesMs[intervalCount] - frameTimesMs[0]);
}
