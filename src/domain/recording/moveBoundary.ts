import { isInRange } from '../limits';
import { calculateNetMs } from '../study/interruptions';
import type { Study, TimeEntry } from '../study/types';
import { reassignInterruptions } from './openCycle';
import type { Timing, TimingEvent } from './types';

/** Returns the times that start or end at the mark `boundaryMs`. */
export function getAdjacentTimes(
  study: Study,
  boundaryMs: number,
): TimeEntry[] {
  return study.cycles.flatMap(cycle =>
    cycle.times.filter(
      time => time.startMs === boundaryMs || time.endMs === boundaryMs,
    ),
  );
}

/** Measures `time` again with its mark at `fromMs` moved to `toMs`. This replaces a typed duration. */
export function remeasureTime(
  study: Study,
  time: TimeEntry,
  fromMs: number,
  toMs: number,
): TimeEntry {
  if (
    time.endMs === undefined ||
    (time.startMs !== fromMs && time.endMs !== fromMs)
  ) {
    return time;
  }
  const startMs = time.startMs === fromMs ? toMs : time.startMs;
  const endMs = time.endMs === fromMs ? toMs : time.endMs;
  return {
    ...time,
    startMs,
    endMs,
    durationMs: calculateNetMs(study.interruptions, startMs, endMs),
    measuredMs: undefined,
  };
}

/** A mark can move as long as both adjacent times stay above zero and it passes no other step mark and no open interruption. */
export function canMoveBoundary(
  { study, runningStep }: Timing,
  fromMs: number,
  toMs: number,
): boolean {
  const marksMs = study.cycles.flatMap(cycle =>
    cycle.times.flatMap(time => [time.startMs, time.endMs ?? time.startMs]),
  );
  const passedRange = {
    min: Math.min(fromMs, toMs),
    max: Math.max(fromMs, toMs),
  };
  return (
    [...marksMs, runningStep?.startMs ?? fromMs].every(
      markMs => markMs === fromMs || !isInRange(markMs, passedRange),
    ) &&
    toMs <= (runningStep?.interruptionStartMs ?? Infinity) &&
    getAdjacentTimes(study, fromMs).every(
      time => remeasureTime(study, time, fromMs, toMs).durationMs > 0,
    )
  );
}

/** Moves the video mark at `fromMs` to `event.atMs`. Both adjacent times follow. */
export function moveBoundary(
  timing: Timing,
  { atMs: toMs }: TimingEvent,
  fromMs: number,
): Timing {
  if (toMs === fromMs || !canMoveBoundary(timing, fromMs, toMs)) {
    return timing;
  }
  const { study, runningStep } = timing;
  const cycles = study.cycles.map(cycle => ({
    ...cycle,
    times: cycle.times.map(time => remeasureTime(study, time, fromMs, toMs)),
  }));
  const interruptions = study.interruptions.map(interruption => {
    const startedCycles = cycles.filter(
      ({ times }) =>
        times.length > 0 && times[0].startMs <= interruption.startMs,
    );
    return { ...interruption, cycleId: startedCycles.at(-1)?.id ?? null };
  });
  return reassignInterruptions({
    study: { ...study, cycles, interruptions },
    runningStep:
      runningStep?.startMs === fromMs
        ? { ...runningStep, startMs: toMs }
        : runningStep,
  });
}
