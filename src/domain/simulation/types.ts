import type { Method } from '../statistics/methods';

export interface Failure {
  stationId: string;
  startH: number;
  durationMin: number;
}

export const MACHINE_STATES = [
  'working',
  'blocked',
  'idle',
  'plannedStop',
  'failed',
] as const;
export type MachineState = (typeof MACHINE_STATES)[number];

/** The time in each state, summed over the machines of a station. */
export type StateTimes = Record<`${MachineState}Ms`, number>;

export interface StationResult extends StateTimes {
  stationId: string;
  /** Copied from the line, so that a run stays readable after the line has changed. */
  name: string;
  parallel: number;
}

/** The reasons for which buffers and conveyors save no parts. */
export const NO_SAVING_REASONS = [
  'noStorage',
  'noFailure',
  'noLoss',
  'bottleneckFailed',
  'noCatchUp',
] as const;
export type NoSavingReason = (typeof NO_SAVING_REASONS)[number];

/** The number of intervals in the output curve. */
export const OUTPUT_INTERVAL_COUNT = 96;

export interface SimulationResult {
  partsProduced: number;
  partsLost: number;
  partsSaved: number;
  noSavingReason: NoSavingReason | null;
  stations: StationResult[];
  /** Cumulative output at evenly spaced times, from 0 to the end of the period. */
  output: number[];
  outputWithoutFailures: number[];
}

export interface SimulationScenario {
  periodH: number;
  failures: Failure[];
}

export interface SimRun extends SimulationScenario {
  id: string;
  lineId: string;
  createdAt: string;
  method: Method;
  /** True if the run simulated the line's saved proposal. */
  usesProposal: boolean;
  /** The result of `calculateLineChecksum` for the simulated elements. */
  lineChecksum: string;
  result: SimulationResult;
}
