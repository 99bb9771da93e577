import type { Clock } from './types';

/** `performance.now()` has the same base as the timestamps of touch events. */
export const systemClock: Clock = {
  readTime: () => ({ monotonicMs: performance.now(), wallMs: Date.now() }),
};

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.readTime().wallMs).toISOString();
}
