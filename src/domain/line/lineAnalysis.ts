import { sum } from 'd3-array';
import { divideRoundingUp } from '../arithmetic';
import { MS_PER_HOUR } from '../time/units';
import { calculatePartIntervalMs } from './effectiveTime';
import type { LineElement, ProcessElement } from './elements';
import { hasInvalidElement, sumValueAddingMs } from './elements';
import type { Demand, Station } from './types';

/** Times that differ by no more than this are equal, for the bottleneck and the takt. */
export const TIE_TOLERANCE_MS = 0.5;

export interface StationLoad extends ProcessElement {
  baseMs: number;
  allowanceMs: number;
  effectiveMs: number;
  isBottleneck: boolean;
}

export interface TaktAnalysis {
  taktMs: number;
  /** The stations, buffers and conveyors that are slower than the takt. */
  overloads: { station: Station; excessMs: number }[];
  minOperatorCount: number;
  machineCounts: { station: Station; requiredCount: number }[];
}

export interface LineAnalysis {
  elements: LineElement[];
  loads: StationLoad[];
  bottlenecks: Station[];
  lineCycleMs: number;
  leadTimeMs: number;
  balancePercent: number;
  outputPerHour: number;
  takt: TaktAnalysis | null;
  /** The share of the study stations' process time. Null until a step has a category. */
  valueAddingPercent: number | null;
}

export function calculateTaktMs(demand: Demand): number {
  return demand.availableMs / demand.partsPerShift;
}

function analyzeTakt(
  elements: LineElement[],
  loads: StationLoad[],
  demand: Demand,
): TaktAnalysis {
  const taktMs = calculateTaktMs(demand);
  const manualMs = sum(loads, load =>
    load.station.kind === 'study' ? load.processMs : 0,
  );
  return {
    taktMs,
    overloads: elements
      .map(element => ({
        station: element.station,
        excessMs: calculatePartIntervalMs(element) - taktMs,
      }))
      .filter(({ excessMs }) => excessMs > TIE_TOLERANCE_MS),
    minOperatorCount: divideRoundingUp(manualMs, taktMs),
    machineCounts: loads
      .filter(load => load.station.kind === 'machine')
      .map(load => ({
        station: load.station,
        requiredCount: divideRoundingUp(load.processMs, taktMs),
      })),
  };
}

function calculateValueAddingPercent(loads: StationLoad[]): number | null {
  const items = loads
    .filter(load => load.station.kind === 'study')
    .flatMap(load => load.workItems);
  if (items.every(item => item.category === undefined)) {
    return null;
  }
  const valueAddingMs = sumValueAddingMs(items);
  return (valueAddingMs / sum(items, item => item.durationMs)) * 100;
}

/** A part stays on one machine for a whole cycle, however many parts that cycle makes. */
function calculateLeadTimeMs(
  elements: LineElement[],
  loads: StationLoad[],
): number {
  return (
    sum(
      loads,
      load => load.processMs * (load.studyAnalysis?.partsPerCycle ?? 1),
    ) +
    sum(elements, element =>
      element.kind === 'storage' ? element.transferMs : 0,
    )
  );
}

/** Returns null if the line has an invalid station or no process station. */
export function analyzeLine(
  elements: LineElement[],
  demand?: Demand,
): LineAnalysis | null {
  const processElements = elements.filter(
    element => element.kind === 'process',
  );
  if (processElements.length === 0 || hasInvalidElement(elements)) {
    return null;
  }
  const lineCycleMs = Math.max(...elements.map(calculatePartIntervalMs));
  const bottlenecks = elements
    .filter(
      element =>
        lineCycleMs - calculatePartIntervalMs(element) <= TIE_TOLERANCE_MS,
    )
    .map(element => element.station);
  const loads = processElements.map((element): StationLoad => {
    const baseMs = element.processMs / element.station.parallel;
    const effectiveMs = calculatePartIntervalMs(element);
    return {
      ...element,
      baseMs,
      allowanceMs: effectiveMs - baseMs,
      effectiveMs,
      isBottleneck: bottlenecks.includes(element.station),
    };
  });
  return {
    elements,
    loads,
    bottlenecks,
    lineCycleMs,
    leadTimeMs: calculateLeadTimeMs(elements, loads),
    balancePercent:
      (sum(loads, load => load.effectiveMs) / (loads.length * lineCycleMs)) *
      100,
    outputPerHour: MS_PER_HOUR / lineCycleMs,
    takt: demand ? analyzeTakt(elements, loads, demand) : null,
    valueAddingPercent: calculateValueAddingPercent(loads),
  };
}
