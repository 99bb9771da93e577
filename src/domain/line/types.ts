import type { Method } from '../statistics/methods';

export const STOP_TRIGGERS = ['time', 'parts'] as const;
export type StopTrigger = (typeof STOP_TRIGGERS)[number];

export interface StopSchedule {
  trigger: StopTrigger;
  /** Hours for the trigger `time`, parts for the trigger `parts`. */
  interval: number;
  durationMs: number;
}

export interface PlannedStop extends StopSchedule {
  id: string;
  name: string;
}

interface BaseStation {
  id: string;
  order: number;
  name: string;
}

interface BaseProcessStation extends BaseStation {
  parallel: number;
  plannedStops: PlannedStop[];
}

export interface StudyStation extends BaseProcessStation {
  kind: 'study';
  /** Null once the study has been deleted. */
  studyId: string | null;
}

export interface MachineStation extends BaseProcessStation {
  kind: 'machine';
  fixedCycleMs: number;
}

export interface BufferStation extends BaseStation {
  kind: 'buffer';
  capacity: number;
  handlingInMs: number;
  handlingOutMs: number;
}

export interface ConveyorStation extends BaseStation {
  kind: 'conveyor';
  places: number;
  transportMs: number;
}

export type ProcessStation = StudyStation | MachineStation;
export type StorageStation = BufferStation | ConveyorStation;
export type Station = ProcessStation | StorageStation;

export const STATION_KINDS = [
  'study',
  'machine',
  'buffer',
  'conveyor',
] as const;
export type StationKind = (typeof STATION_KINDS)[number];

export interface Demand {
  partsPerShift: number;
  availableMs: number;
}

/** Which steps are on another station than their own, and which are locked. */
export interface Assignment {
  /** The target station id of each moved step, by `WorkItem.key`. */
  moves: Record<string, string>;
  lockedKeys: string[];
}

export interface Proposal extends Assignment {
  method: Method;
  savedAt: string;
  /** The result of `calculateLineChecksum` when the proposal was saved. */
  lineChecksum: string;
}

export interface Line {
  id: string;
  name: string;
  createdAt: string;
  stations: Station[];
  demand?: Demand;
  proposal?: Proposal;
  /** Sample lines only: the studies that were created with the line. */
  sampleStudyIds?: string[];
}
