import { sum } from 'd3-array';
import type { Cycle, Step, Study } from '../study/types';
import {
  calculateAccuracy,
  DEFAULT_TARGET_ACCURACY_PERCENT,
  type Accuracy,
} from './accuracy';

/** Returns null if a time is deleted or absent, since the sum would be a false minimum. */
export function calculateCycleTotalMs(
  steps: Step[],
  cycle: Cycle,
): number | null {
  const isCounted =
    cycle.complete &&
    !cycle.deleted &&
    cycle.times.length > 0 &&
    cycle.times.every(time => !time.deleted) &&
    new Set(cycle.times.map(time => time.stepId)).size +
      (cycle.skippedStepIds?.length ?? 0) >=
      steps.length;
  return isCounted ? sum(cycle.times, time => time.durationMs) : null;
}

export function getTargetAccuracyPercent(study: Study): number {
  return study.targetAccuracyPercent ?? DEFAULT_TARGET_ACCURACY_PERCENT;
}

export function calculateStudyAccuracy(study: Study): Accuracy | null {
  const totalsMs = study.cycles.flatMap(
    cycle => calculateCycleTotalMs(study.steps, cycle) ?? [],
  );
  return calculateAccuracy(totalsMs, getTargetAccuracyPercent(study));
}
