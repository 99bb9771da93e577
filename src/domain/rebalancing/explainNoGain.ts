import {
  analyzeLine,
  TIE_TOLERANCE_MS,
  type LineAnalysis,
} from '../line/lineAnalysis';
import type { Assignment, Station } from '../line/types';
import {
  applyAssignment,
  canExchangeSteps,
  EMPTY_ASSIGNMENT,
} from './assignment';
import { findBestAssignment } from './findBestAssignment';

export interface NoGainExplanation {
  reason:
    | 'storage'
    | 'fixedStation'
    | 'singleStep'
    | 'noAdjacentStation'
    | 'locks'
    | 'optimal';
  station: Station;
}

function lowersCycleTime(
  analysis: LineAnalysis,
  assignment: Assignment,
): boolean {
  const proposed = analyzeLine(applyAssignment(analysis.elements, assignment));
  return (
    proposed !== null &&
    analysis.lineCycleMs - proposed.lineCycleMs > TIE_TOLERANCE_MS
  );
}

function findStationReason(
  { loads }: LineAnalysis,
  station: Station,
): NoGainExplanation['reason'] | null {
  const index = loads.findIndex(load => load.station === station);
  if (index < 0) {
    return 'storage';
  }
  if (!canExchangeSteps(loads[index])) {
    return 'fixedStation';
  }
  if (loads[index].workItems.length === 1) {
    return 'singleStep';
  }
  const adjacentLoads = loads.filter(
    (_, loadIndex) => Math.abs(loadIndex - index) === 1,
  );
  return adjacentLoads.some(canExchangeSteps) ? null : 'noAdjacentStation';
}

/** Returns why `bestAssignment` does not lower the line cycle time, or null if it does. */
export function explainNoGain(
  analysis: LineAnalysis,
  bestAssignment: Assignment,
): NoGainExplanation | null {
  if (lowersCycleTime(analysis, bestAssignment)) {
    return null;
  }
  const hasLocks = bestAssignment.lockedKeys.length > 0;
  if (
    hasLocks &&
    lowersCycleTime(
      analysis,
      findBestAssignment(analysis.elements, EMPTY_ASSIGNMENT),
    )
  ) {
    return { reason: 'locks', station: analysis.bottlenecks[0] };
  }
  for (const station of analysis.bottlenecks) {
    const reason = findStationReason(analysis, station);
    if (reason) {
      return { reason, station };
    }
  }
  return { reason: 'optimal', station: analysis.bottlenecks[0] };
}
