import { quantileSorted, sum } from 'd3-array';
import { isInRange, type NumberRange } from '../limits';

export const METHODS = ['mean', 'median', 'iqr'] as const;
export type Method = (typeof METHODS)[number];

export const STATISTIC_NAMES = [
  'sum',
  'mean',
  'median',
  'min',
  'max',
  'spread',
] as const;
export type StatisticName = (typeof STATISTIC_NAMES)[number];
export type Summary = Record<StatisticName, number>;

export const MIN_IQR_VALUE_COUNT = 4;
export const IQR_FENCE_FACTOR = 1.5;

export interface Distribution {
  summary: Summary;
  /** The representative value by each method. */
  estimates: Record<Method, number>;
  /** Infinite if there are too few values for the IQR method. */
  fences: NumberRange;
  /** The smallest and the largest value that is not an outlier. */
  inlierRange: NumberRange;
  outliers: number[];
}

/** Inclusive quantile: linear interpolation at position (n − 1) × `probability`. */
function calculateQuantile(
  sortedValues: number[],
  probability: number,
): number {
  return quantileSorted(sortedValues, probability) ?? NaN;
}

function calculateFences(sortedValues: number[]): NumberRange {
  if (sortedValues.length < MIN_IQR_VALUE_COUNT) {
    return { min: -Infinity, max: Infinity };
  }
  const firstQuartile = calculateQuantile(sortedValues, 0.25);
  const thirdQuartile = calculateQuantile(sortedValues, 0.75);
  const margin = IQR_FENCE_FACTOR * (thirdQuartile - firstQuartile);
  return { min: firstQuartile - margin, max: thirdQuartile + margin };
}

/** Returns null if `values` is empty. */
export function describeValues(values: number[]): Distribution | null {
  if (values.length === 0) {
    return null;
  }
  const sortedValues = [...values].sort((first, second) => first - second);
  const fences = calculateFences(sortedValues);
  const inliers = sortedValues.filter(value => isInRange(value, fences));
  const total = sum(sortedValues);
  const mean = total / sortedValues.length;
  const median = calculateQuantile(sortedValues, 0.5);
  const min = sortedValues[0];
  const max = sortedValues[sortedValues.length - 1];
  return {
    summary: { sum: total, mean, median, min, max, spread: max - min },
    estimates: { mean, median, iqr: sum(inliers) / inliers.length },
    fences,
    inlierRange: { min: inliers[0], max: inliers[inliers.length - 1] },
    outliers: sortedValues.filter(value => !isInRange(value, fences)),
  };
}
