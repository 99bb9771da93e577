import { deviation, mean } from 'd3-array';
import { jStat } from 'jstat';

export const DEFAULT_TARGET_ACCURACY_PERCENT = 5;
const MIN_REQUIRED_CYCLE_COUNT = 5;
/** The quantile of a two-sided 95 % confidence interval. */
const CONFIDENCE_QUANTILE = 0.975;

export interface Accuracy {
  /** ε: the half-width of the confidence interval, relative to the mean. */
  epsilonPercent: number;
  requiredCycleCount: number;
  remainingCycleCount: number;
}

function calculateEpsilonPercent(
  variationPercent: number,
  cycleCount: number,
): number {
  const tQuantile = jStat.studentt.inv(CONFIDENCE_QUANTILE, cycleCount - 1);
  return (tQuantile * variationPercent) / Math.sqrt(cycleCount);
}

function calculateRequiredCycleCount(
  variationPercent: number,
  targetPercent: number,
): number {
  // Every t quantile exceeds the normal quantile, which therefore gives a lower bound.
  const normalQuantile = jStat.normal.inv(CONFIDENCE_QUANTILE, 0, 1);
  const lowerBound = Math.floor(
    ((normalQuantile * variationPercent) / targetPercent) ** 2,
  );
  let cycleCount = Math.max(MIN_REQUIRED_CYCLE_COUNT, lowerBound);
  while (
    calculateEpsilonPercent(variationPercent, cycleCount) > targetPercent
  ) {
    cycleCount += 1;
  }
  return cycleCount;
}

/** Returns null for fewer than two cycle totals. */
export function calculateAccuracy(
  cycleTotalsMs: number[],
  targetPercent: number,
): Accuracy | null {
  const deviationMs = deviation(cycleTotalsMs);
  const meanMs = mean(cycleTotalsMs);
  if (deviationMs === undefined || !meanMs) {
    return null;
  }
  const variationPercent = (deviationMs / meanMs) * 100;
  const requiredCycleCount = calculateRequiredCycleCount(
    variationPercent,
    targetPercent,
  );
  return {
    epsilonPercent: calculateEpsilonPercent(
      variationPercent,
      cycleTotalsMs.length,
    ),
    requiredCycleCount,
    remainingCycleCount: Math.max(0, requiredCycleCount - cycleTotalsMs.length),
  };
}
