import type { DownWindow, StopModel } from './model';

/** The down windows of one kind, in ascending order of start. */
interface WindowSource {
  getNextStartMs(): number;
  /** Removes the next window and returns its end. */
  takeEndMs(): number;
}

function createQueueSource(windows: DownWindow[]): WindowSource {
  return {
    getNextStartMs: () => (windows.length > 0 ? windows[0].startMs : Infinity),
    takeEndMs: () => windows.shift()?.endMs ?? 0,
  };
}

/** Time stops fall due on a clock that pauses during them, so each one delays all later ones. */
function createTimeStopSource(stops: StopModel[]): WindowSource {
  const dueTimesMs = stops.map(stop => stop.interval);
  let nextDueMs = Math.min(...dueTimesMs);
  let pausedMs = 0;
  return {
    getNextStartMs: () => nextDueMs + pausedMs,
    takeEndMs: () => {
      const stopIndex = dueTimesMs.indexOf(nextDueMs);
      pausedMs += stops[stopIndex].durationMs;
      const endMs = nextDueMs + pausedMs;
      dueTimesMs[stopIndex] += stops[stopIndex].interval;
      nextDueMs = Math.min(...dueTimesMs);
      return endMs;
    },
  };
}

/**
 * Converts between simulation time and uptime, which is the time that a station
 * has spent outside its down windows. Overlapping windows merge. A clock only
 * moves forward, so each ascending series of times needs its own.
 */
export class UptimeClock {
  private readonly partStops: DownWindow[] = [];
  private readonly sources: WindowSource[];
  private nextSource: WindowSource;
  private nextStartMs = Infinity;
  /** The total length and the latest end of the windows that the clock has passed. */
  private downtimeMs = 0;
  private downUntilMs = 0;

  constructor(failures: DownWindow[], timeStops: StopModel[]) {
    this.sources = [
      createQueueSource([...failures]),
      createTimeStopSource(timeStops),
      createQueueSource(this.partStops),
    ];
    this.nextSource = this.sources[0];
    this.findNextWindow();
  }

  addPartStop(partStop: DownWindow): void {
    this.partStops.push(partStop);
    this.findNextWindow();
  }

  /** Returns the first time at or after `timeMs` that lies outside every down window. */
  skipDowntime(timeMs: number): number {
    while (this.nextStartMs <= timeMs || this.nextStartMs <= this.downUntilMs) {
      this.passWindow();
    }
    return timeMs > this.downUntilMs ? timeMs : this.downUntilMs;
  }

  toUptimeMs(timeMs: number): number {
    return this.skipDowntime(timeMs) - this.downtimeMs;
  }

  /** Returns the earliest time at which the uptime reaches `uptimeMs`. */
  toTimeMs(uptimeMs: number): number {
    while (this.nextStartMs < uptimeMs + this.downtimeMs) {
      this.passWindow();
    }
    return uptimeMs + this.downtimeMs;
  }

  private passWindow(): void {
    const endMs = this.nextSource.takeEndMs();
    if (endMs > this.downUntilMs) {
      this.downtimeMs += endMs - Math.max(this.nextStartMs, this.downUntilMs);
      this.downUntilMs = endMs;
    }
    this.findNextWindow();
  }

  private findNextWindow(): void {
    this.nextStartMs = Infinity;
    for (const source of this.sources) {
      const startMs = source.getNextStartMs();
      if (startMs < this.nextStartMs) {
        this.nextStartMs = startMs;
        this.nextSource = source;
      }
    }
  }
}
