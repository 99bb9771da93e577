import type { Clock } from '../../src/platform/types';

export class FakeClock implements Clock {
  monotonicMs = 1_000;
  wallMs = Date.UTC(2027, 0, 9, 12);

  readTime() {
    return { monotonicMs: this.monotonicMs, wallMs: this.wallMs };
  }

  advance(durationMs: number) {
    this.monotonicMs += durationMs;
    this.wallMs += Math.round(durationMs);
  }
}
