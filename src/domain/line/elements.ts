import { sum } from 'd3-array';
import type { StudyAnalysis } from '../statistics/studyAnalysis';
import { countCompleteCycles } from '../study/study';
import type { StepCategory } from '../study/types';
import type {
  MachineStation,
  ProcessStation,
  Station,
  StorageStation,
  StudyStation,
} from './types';

/** A step as part of a station's process time, or the whole cycle of a known-time machine. */
export interface WorkItem {
  /** Unique in the line, even if two stations use the same study. */
  key: string;
  sourceStationId: string;
  name: string;
  durationMs: number;
  category?: StepCategory;
}

export interface ProcessElement {
  kind: 'process';
  station: ProcessStation;
  /** Null for a known-time machine. */
  studyAnalysis: StudyAnalysis | null;
  /** The time for one part on one machine. */
  processMs: number;
  workItems: WorkItem[];
}

export interface StorageElement {
  kind: 'storage';
  station: StorageStation;
  slotCount: number;
  /** The handling time of a buffer or the transport time of a conveyor. */
  transferMs: number;
}

export interface InvalidElement {
  kind: 'invalid';
  station: StudyStation;
  reason: 'studyDeleted' | 'noCompleteCycle' | 'unmeasuredStep';
}

/** A station together with the times that it takes from its study or its own fields. */
export type LineElement = ProcessElement | StorageElement | InvalidElement;

type StudyAnalysisLookup = (studyId: string) => StudyAnalysis | undefined;

function resolveStudyStation(
  station: StudyStation,
  studyAnalysis: StudyAnalysis | undefined,
): LineElement {
  if (!studyAnalysis) {
    return { kind: 'invalid', station, reason: 'studyDeleted' };
  }
  if (countCompleteCycles(studyAnalysis.study) === 0) {
    return { kind: 'invalid', station, reason: 'noCompleteCycle' };
  }
  if (!studyAnalysis.times) {
    return { kind: 'invalid', station, reason: 'unmeasuredStep' };
  }
  const workItems = studyAnalysis.steps
    .filter(({ standardMs }) => standardMs > 0)
    .map(({ step, standardMs }) => ({
      key: `${station.id}/${step.id}`,
      sourceStationId: station.id,
      name: step.name,
      durationMs: standardMs,
      category: step.category,
    }));
  return {
    kind: 'process',
    station,
    studyAnalysis,
    processMs: studyAnalysis.times.standardMs,
    workItems,
  };
}

function resolveMachine(station: MachineStation): ProcessElement {
  const { id, name, fixedCycleMs } = station;
  return {
    kind: 'process',
    station,
    studyAnalysis: null,
    processMs: fixedCycleMs,
    workItems: [
      { key: id, sourceStationId: id, name, durationMs: fixedCycleMs },
    ],
  };
}

export function resolveStation(
  station: Station,
  getStudyAnalysis: StudyAnalysisLookup,
): LineElement {
  switch (station.kind) {
    case 'study':
      return resolveStudyStation(
        station,
        station.studyId === null
          ? undefined
          : getStudyAnalysis(station.studyId),
      );
    case 'machine':
      return resolveMachine(station);
    case 'buffer':
      return {
        kind: 'storage',
        station,
        slotCount: station.capacity,
        transferMs: station.handlingInMs + station.handlingOutMs,
      };
    case 'conveyor':
      return {
        kind: 'storage',
        station,
        slotCount: station.places,
        transferMs: station.transportMs,
      };
  }
}

/** Returns the station label of the study, such as "OP 20", or else the station's name. */
export function getShortLabel(element: ProcessElement): string {
  return element.studyAnalysis?.study.station || element.station.name;
}

export function hasInvalidElement(elements: LineElement[]): boolean {
  return elements.some(element => element.kind === 'invalid');
}

export function sumValueAddingMs(items: WorkItem[]): number {
  return sum(items, item =>
    item.category === 'valueAdding' ? item.durationMs : 0,
  );
}
