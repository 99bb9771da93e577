import { sum } from 'd3-array';
import { MACHINE_STATES, type MachineState, type StationResult } from './types';

interface StateShare {
  state: MachineState;
  percent: number;
  /** The mean time of one machine in this state. */
  durationMs: number;
}

/** Returns one share for each of `MACHINE_STATES`, in that order. */
export function calculateStateShares(station: StationResult): StateShare[] {
  const totalMs = sum(MACHINE_STATES, state => station[`${state}Ms`]);
  return MACHINE_STATES.map(state => ({
    state,
    percent: (station[`${state}Ms`] / totalMs) * 100,
    durationMs: station[`${state}Ms`] / station.parallel,
  }));
}
