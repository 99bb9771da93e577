import { sum } from 'd3-array';
import { MS_PER_HOUR } from '../time/units';
import type { LineElement } from './elements';
import type { ProcessStation, StopSchedule } from './types';

/** Returns the time that `stop` adds to each part of a station with base time `baseMs`. */
export function calculateStopAllowanceMs(
  stop: StopSchedule,
  baseMs: number,
): number {
  return stop.trigger === 'parts'
    ? stop.durationMs / stop.interval
    : (stop.durationMs * baseMs) / (stop.interval * MS_PER_HOUR);
}

export function calculateEffectiveMs(
  station: Pick<ProcessStation, 'parallel' | 'plannedStops'>,
  processMs: number,
): number {
  const baseMs = processMs / station.parallel;
  return (
    baseMs +
    sum(station.plannedStops, stop => calculateStopAllowanceMs(stop, baseMs))
  );
}

/** Returns the shortest mean interval at which `element` can pass parts. */
export function calculatePartIntervalMs(element: LineElement): number {
  switch (element.kind) {
    case 'process':
      return calculateEffectiveMs(element.station, element.processMs);
    case 'storage':
      return element.slotCount === 0
        ? 0
        : element.transferMs / element.slotCount;
    case 'invalid':
      return 0;
  }
}
