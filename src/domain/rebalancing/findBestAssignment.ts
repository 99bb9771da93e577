import { cumsum } from 'd3-array';
import {
  calculateEffectiveMs,
  calculatePartIntervalMs,
} from '../line/effectiveTime';
import type { LineElement, ProcessElement, WorkItem } from '../line/elements';
import type { Assignment } from '../line/types';
import { canExchangeSteps, distributeSteps } from './assignment';
import { solvePartition, type PartitionRange } from './partition';

/** Absorbs binary error when two sums of the same step times are compared. */
const ROUNDING_TOLERANCE_MS = 1e-6;

interface SegmentStation extends Pick<
  PartitionRange,
  'minEndIndex' | 'maxEndIndex' | 'canBeEmpty'
> {
  id: string;
  /** Returns the effective time with the items from `startIndex` up to, but excluding, `endIndex`. */
  getEffectiveMs(startIndex: number, endIndex: number): number;
}

/** Adjacent stations that can exchange steps, and all their steps in line order. */
interface Segment {
  stations: SegmentStation[];
  items: WorkItem[];
}

function buildSegment(
  elements: ProcessElement[],
  lockedKeys: Set<string>,
): Segment {
  const items = elements.flatMap(element => element.workItems);
  const cumulativeMs = cumsum([0, ...items.map(item => item.durationMs)]);
  const lockedIndexes = items.flatMap((item, index) =>
    lockedKeys.has(item.key) ? [index] : [],
  );
  const endIndexes = cumsum(elements, element => element.workItems.length);

  const stations = elements.map(
    ({ station, workItems }, stationIndex): SegmentStation => {
      // The effective time is linear in the process time.
      const totalMs = cumulativeMs[items.length];
      const interceptMs = calculateEffectiveMs(station, 0);
      const slope =
        (calculateEffectiveMs(station, totalMs) - interceptMs) / totalMs;
      return {
        id: station.id,
        // Only a station that locked moves have emptied may stay empty.
        canBeEmpty: workItems.length === 0,
        // The cut after a station cannot move past a locked step.
        minEndIndex:
          (lockedIndexes
            .filter(index => index < endIndexes[stationIndex])
            .at(-1) ?? -1) + 1,
        maxEndIndex:
          lockedIndexes.find(index => index >= endIndexes[stationIndex]) ??
          items.length,
        getEffectiveMs: (startIndex, endIndex) =>
          interceptMs +
          slope * (cumulativeMs[endIndex] - cumulativeMs[startIndex]),
      };
    },
  );
  return { stations, items };
}

/** Splits the line at each process station that no step can pass. */
function splitIntoSegments(
  elements: LineElement[],
  lockedKeys: Set<string>,
): Segment[] {
  const groups: ProcessElement[][] = [[]];
  for (const element of elements.filter(
    candidate => candidate.kind === 'process',
  )) {
    if (canExchangeSteps(element)) {
      groups[groups.length - 1].push(element);
    } else {
      groups.push([]);
    }
  }
  return groups
    .filter(group => group.some(element => element.workItems.length > 0))
    .map(group => buildSegment(group, lockedKeys));
}

/** Narrows the end indexes to those that a partition within `cycleMs` can have, which speeds up the search. */
function narrowStations(
  { stations, items }: Segment,
  cycleMs: number,
): SegmentStation[] {
  const narrowedStations = stations.map(station => ({ ...station }));
  const maxMs = cycleMs + ROUNDING_TOLERANCE_MS;
  let endIndex = 0;
  for (const station of narrowedStations) {
    const latestStartIndex = endIndex;
    while (
      endIndex < station.maxEndIndex &&
      station.getEffectiveMs(latestStartIndex, endIndex + 1) <= maxMs
    ) {
      endIndex += 1;
    }
    station.maxEndIndex = endIndex;
  }
  let startIndex = items.length;
  for (const station of [...narrowedStations].reverse()) {
    startIndex = Math.max(startIndex, station.minEndIndex);
    station.minEndIndex = startIndex;
    while (
      startIndex > 0 &&
      station.getEffectiveMs(startIndex - 1, station.minEndIndex) <= maxMs
    ) {
      startIndex -= 1;
    }
  }
  return narrowedStations;
}

/** `reachableCycleMs` is a cycle time that some partition of `segment` meets. */
function findMinCycleMs(segment: Segment, reachableCycleMs: number): number {
  const { items } = segment;
  const ranges = narrowStations(segment, reachableCycleMs).map(
    (station): PartitionRange => ({
      ...station,
      getRank: previousCycleMs => previousCycleMs,
      getCost: (previousCycleMs, startIndex, endIndex) =>
        Math.max(previousCycleMs, station.getEffectiveMs(startIndex, endIndex)),
    }),
  );
  return solvePartition(ranges, items.length).cost;
}

/** Returns the fewest [item key, station id] moves that keep each station within `cycleMs`. */
function findFewestMoves(
  segment: Segment,
  cycleMs: number,
): [string, string][] {
  const { items } = segment;
  const stations = narrowStations(segment, cycleMs);
  const ranges = stations.map((station): PartitionRange => {
    const cumulativeMoves = cumsum([
      0,
      ...items.map(item => (item.sourceStationId === station.id ? 0 : 1)),
    ]);
    return {
      ...station,
      getRank: (previousMoveCount, startIndex) =>
        previousMoveCount - cumulativeMoves[startIndex],
      getCost: (previousMoveCount, startIndex, endIndex) =>
        station.getEffectiveMs(startIndex, endIndex) <=
        cycleMs + ROUNDING_TOLERANCE_MS
          ? previousMoveCount +
            cumulativeMoves[endIndex] -
            cumulativeMoves[startIndex]
          : Infinity,
    };
  });
  const { cutIndexes } = solvePartition(ranges, items.length);
  return stations.flatMap((station, index) =>
    items
      .slice(cutIndexes[index], cutIndexes[index + 1])
      .filter(item => item.sourceStationId !== station.id)
      .map((item): [string, string] => [item.key, station.id]),
  );
}

/**
 * Returns the assignment with the lowest line cycle time, and among those the
 * fewest moves, that keeps the order of the steps. A step that is locked in
 * `current` stays on the station that it has there.
 */
export function findBestAssignment(
  elements: LineElement[],
  current: Assignment,
): Assignment {
  const lockedKeys = new Set(current.lockedKeys);
  const lockedMoves = Object.fromEntries(
    Object.entries(current.moves).filter(([key]) => lockedKeys.has(key)),
  );
  const initialElements = distributeSteps(elements, {
    ...current,
    moves: lockedMoves,
  });
  const segments = splitIntoSegments(initialElements, lockedKeys);
  const fixedElements = initialElements.filter(
    element => element.kind !== 'process' || !canExchangeSteps(element),
  );
  const initialCycleMs = Math.max(
    ...initialElements.map(calculatePartIntervalMs),
  );
  const cycleMs = Math.max(
    ...fixedElements.map(calculatePartIntervalMs),
    ...segments.map(segment => findMinCycleMs(segment, initialCycleMs)),
  );
  return {
    moves: Object.fromEntries(
      segments.flatMap(segment => findFewestMoves(segment, cycleMs)),
    ),
    lockedKeys: current.lockedKeys,
  };
}
