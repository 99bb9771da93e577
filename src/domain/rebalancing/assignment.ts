import { group, sum } from 'd3-array';
import type { LineElement, ProcessElement, WorkItem } from '../line/elements';
import type { Assignment } from '../line/types';

export const EMPTY_ASSIGNMENT: Assignment = { moves: {}, lockedKeys: [] };

export interface StepMove {
  item: WorkItem;
  source: ProcessElement;
  target: ProcessElement;
}

/** Known-time machines, simple studies and studies with several parts per cycle keep their work. */
export function canExchangeSteps({ studyAnalysis }: ProcessElement): boolean {
  return (
    studyAnalysis !== null &&
    studyAnalysis.study.mode !== 'simple' &&
    studyAnalysis.partsPerCycle === 1
  );
}

export function getExchangingElements(
  elements: LineElement[],
): ProcessElement[] {
  return elements
    .filter(element => element.kind === 'process')
    .filter(canExchangeSteps);
}

/** Lists the moves of `assignment` in line order, without those whose step or target no longer exists. */
export function listMoves(
  elements: LineElement[],
  assignment: Assignment,
): StepMove[] {
  const exchangingElements = getExchangingElements(elements);
  const elementsById = new Map(
    exchangingElements.map(element => [element.station.id, element]),
  );
  return exchangingElements.flatMap(source =>
    source.workItems.flatMap(item => {
      const target = elementsById.get(assignment.moves[item.key]);
      return target && target !== source ? [{ item, source, target }] : [];
    }),
  );
}

/** Returns the line with its steps on their assigned stations, emptied stations included. */
export function distributeSteps(
  elements: LineElement[],
  assignment: Assignment,
): LineElement[] {
  const targetIds = new Map(
    listMoves(elements, assignment).map(move => [
      move.item.key,
      move.target.station.id,
    ]),
  );
  const items = elements.flatMap(element =>
    element.kind === 'process' ? element.workItems : [],
  );
  const itemsByStationId = group(
    items,
    item => targetIds.get(item.key) ?? item.sourceStationId,
  );
  return elements.map(element => {
    const workItems = itemsByStationId.get(element.station.id) ?? [];
    return element.kind === 'process'
      ? {
          ...element,
          workItems,
          processMs: sum(workItems, item => item.durationMs),
        }
      : element;
  });
}

/** Returns the proposed line, from which an emptied station drops out. */
export function applyAssignment(
  elements: LineElement[],
  assignment: Assignment,
): LineElement[] {
  return distributeSteps(elements, assignment).filter(
    element => element.kind !== 'process' || element.workItems.length > 0,
  );
}

export function assignStep(
  assignment: Assignment,
  item: WorkItem,
  stationId: string,
): Assignment {
  const moves = { ...assignment.moves, [item.key]: stationId };
  if (stationId === item.sourceStationId) {
    delete moves[item.key];
  }
  return { moves, lockedKeys: assignment.lockedKeys };
}

export function setStepLocked(
  assignment: Assignment,
  item: WorkItem,
  isLocked: boolean,
): Assignment {
  const otherKeys = assignment.lockedKeys.filter(key => key !== item.key);
  return {
    moves: assignment.moves,
    lockedKeys: isLocked ? [...otherKeys, item.key] : otherKeys,
  };
}

function serializeAssignment({ moves, lockedKeys }: Assignment): string {
  return JSON.stringify([Object.entries(moves).sort(), [...lockedKeys].sort()]);
}

export function areAssignmentsEqual(
  first: Assignment,
  second: Assignment,
): boolean {
  return serializeAssignment(first) === serializeAssignment(second);
}
