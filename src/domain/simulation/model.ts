import { min } from 'd3-array';
import { clampNumber, divideRoundingUp } from '../arithmetic';
import type { LineElement, ProcessElement } from '../line/elements';
import type { StopTrigger } from '../line/types';
import { MS_PER_HOUR, MS_PER_MINUTE, roundMs } from '../time/units';
import type { Failure, SimulationScenario } from './types';

/** The half-open interval [startMs, endMs). */
export interface DownWindow {
  startMs: number;
  endMs: number;
}

export interface StopModel {
  /** Milliseconds for a time stop, parts for a part stop. */
  interval: number;
  durationMs: number;
}

export interface ElementModel {
  kind: 'process' | 'buffer' | 'conveyor';
  slotCount: number;
  durationMs: number;
  timeStops: StopModel[];
  partStops: StopModel[];
  /** In ascending order of start. */
  failures: DownWindow[];
}

/** The input of the engine. All times are whole milliseconds. */
export interface LineModel {
  periodMs: number;
  elements: ElementModel[];
}

export function toFailureWindow(failure: Failure): DownWindow {
  const startMs = roundMs(failure.startH * MS_PER_HOUR);
  return {
    startMs,
    endMs: startMs + roundMs(failure.durationMin * MS_PER_MINUTE),
  };
}

function buildProcessModel(
  { station, processMs }: ProcessElement,
  failures: Failure[],
): ElementModel {
  function getStops(trigger: StopTrigger, intervalFactor: number): StopModel[] {
    return station.plannedStops
      .filter(stop => stop.trigger === trigger)
      .map(stop => ({
        interval: roundMs(stop.interval * intervalFactor),
        durationMs: stop.durationMs,
      }));
  }

  return {
    kind: 'process',
    slotCount: station.parallel,
    // A process time of zero would produce an unlimited number of parts.
    durationMs: Math.max(1, roundMs(processMs)),
    timeStops: getStops('time', MS_PER_HOUR),
    partStops: getStops('parts', 1),
    failures: failures
      .filter(failure => failure.stationId === station.id)
      .map(toFailureWindow)
      .sort((first, second) => first.startMs - second.startMs),
  };
}

export function buildLineModel(
  elements: LineElement[],
  scenario: SimulationScenario,
): LineModel {
  return {
    periodMs: roundMs(scenario.periodH * MS_PER_HOUR),
    elements: elements.flatMap((element): ElementModel[] => {
      if (element.kind === 'process') {
        return [buildProcessModel(element, scenario.failures)];
      }
      if (element.kind === 'storage' && element.slotCount > 0) {
        const { station, slotCount, transferMs } = element;
        return [
          {
            kind: station.kind,
            slotCount,
            durationMs: transferMs,
            timeStops: [],
            partStops: [],
            failures: [],
          },
        ];
      }
      return [];
    }),
  };
}

/** Returns `model` itself if it has no failure. */
export function removeFailures(model: LineModel): LineModel {
  return model.elements.every(element => element.failures.length === 0)
    ? model
    : {
        ...model,
        elements: model.elements.map(element => ({ ...element, failures: [] })),
      };
}

/**
 * Removes the buffers, and cuts each conveyor to the places that transport
 * alone needs. Returns `model` itself if it has no such storage.
 */
export function removeStorage(model: LineModel): LineModel {
  const baseTimesMs = model.elements
    .filter(element => element.kind === 'process')
    .map(element => element.durationMs / element.slotCount);
  const maxBaseMs = Math.max(...baseTimesMs);

  function getRequiredSlotCount({
    kind,
    slotCount,
    durationMs,
  }: ElementModel): number {
    switch (kind) {
      case 'process':
        return slotCount;
      case 'buffer':
        return 0;
      case 'conveyor':
        return clampNumber(
          divideRoundingUp(durationMs, maxBaseMs),
          1,
          slotCount,
        );
    }
  }

  if (
    model.elements.every(
      element => getRequiredSlotCount(element) === element.slotCount,
    )
  ) {
    return model;
  }
  const elements = model.elements.map(element => ({
    ...element,
    slotCount: getRequiredSlotCount(element),
  }));
  return {
    ...model,
    elements: elements.filter(element => element.slotCount > 0),
  };
}

/** Returns the most parts that the line can produce in the period, multiplied by its element count. */
export function estimateSimulationSize({
  periodMs,
  elements,
}: LineModel): number {
  const partCount =
    min(
      elements,
      element => (periodMs * element.slotCount) / element.durationMs,
    ) ?? 0;
  return Math.floor(partCount) * elements.length;
}
