import { sum } from 'd3-array';
import {
  ALLOWANCE_KINDS,
  type AllowanceKind,
  type Step,
  type Study,
} from '../study/types';
import { MIN_IQR_VALUE_COUNT, type Method } from './methods';
import type { StepColumn, TimeTable } from './timeTable';

export const DEFAULT_RATING_PERCENT = 100;

export interface StepAnalysis extends StepColumn {
  /** The step's value by the method, or null without a counted time. */
  valueMs: number | null;
  /** True if the IQR method has too few values and uses the mean. */
  isMeanFallback: boolean;
  /** Performed cycles divided by performed and skipped cycles. */
  observedFrequency: number;
  /** The share of the real cycle time: `valueMs` × observed frequency. */
  weightedMs: number;
  /** The share of the basic time of one cycle: `valueMs` × rating × frequency. */
  ratedMs: number;
  /** The share of the standard time of one part. */
  standardMs: number;
}

interface Allowance {
  kind: AllowanceKind;
  percent: number;
  durationMs: number;
}

/** The stages from the observed time of one cycle to the standard time of one part. */
export interface StudyTimes {
  realCycleMs: number;
  ratedCycleMs: number;
  basicMs: number;
  allowances: Allowance[];
  standardMs: number;
}

export interface StudyAnalysis {
  study: Study;
  method: Method;
  table: TimeTable;
  steps: StepAnalysis[];
  partsPerCycle: number;
  /** Steps without a counted time. Any such step leaves `times` undefined. */
  unmeasuredSteps: Step[];
  times: StudyTimes | null;
}

function analyzeStep(
  column: StepColumn,
  method: Method,
  standardFactor: number,
): StepAnalysis {
  const { step, distribution, performedCount, skippedCount } = column;
  const observedFrequency =
    performedCount / Math.max(1, performedCount + skippedCount);
  if (!distribution) {
    return {
      ...column,
      valueMs: null,
      isMeanFallback: false,
      observedFrequency,
      weightedMs: 0,
      ratedMs: 0,
      standardMs: 0,
    };
  }
  const valueMs = distribution.estimates[method];

  const frequency = step.frequencyCycles
    ? 1 / step.frequencyCycles
    : observedFrequency;
  const ratedMs =
    valueMs *
    ((step.ratingPercent ?? DEFAULT_RATING_PERCENT) / 100) *
    frequency;
  return {
    ...column,
    valueMs,
    isMeanFallback: method === 'iqr' && column.valueCount < MIN_IQR_VALUE_COUNT,
    observedFrequency,
    weightedMs: valueMs * observedFrequency,
    ratedMs,
    standardMs: ratedMs * standardFactor,
  };
}

export function getAllowancePercent(study: Study, kind: AllowanceKind): number {
  return study.allowancePercents?.[kind] ?? 0;
}

function calculateTimes(
  study: Study,
  steps: StepAnalysis[],
  partsPerCycle: number,
): StudyTimes {
  const ratedCycleMs = sum(steps, step => step.ratedMs);
  const basicMs = ratedCycleMs / partsPerCycle;
  return {
    realCycleMs: sum(steps, step => step.weightedMs),
    ratedCycleMs,
    basicMs,
    allowances: ALLOWANCE_KINDS.map(kind => {
      const percent = getAllowancePercent(study, kind);
      return { kind, percent, durationMs: (basicMs * percent) / 100 };
    }),
    standardMs: sum(steps, step => step.standardMs),
  };
}

/** A step that was always skipped has a share of zero. Any other needs a counted time. */
export function hasDefinedShare(step: StepAnalysis): boolean {
  return step.valueMs !== null || step.isAlwaysSkipped;
}

export function analyzeStudy(
  study: Study,
  table: TimeTable,
  method: Method,
): StudyAnalysis {
  const partsPerCycle = study.partsPerCycle ?? 1;
  const allowancePercent = sum(ALLOWANCE_KINDS, kind =>
    getAllowancePercent(study, kind),
  );
  const standardFactor = (1 + allowancePercent / 100) / partsPerCycle;
  const steps = table.columns.map(column =>
    analyzeStep(column, method, standardFactor),
  );
  const unmeasuredSteps = steps
    .filter(step => !hasDefinedShare(step))
    .map(({ step }) => step);
  const isMeasured =
    unmeasuredSteps.length === 0 && steps.some(step => step.weightedMs > 0);
  return {
    study,
    method,
    table,
    steps,
    partsPerCycle,
    unmeasuredSteps,
    times: isMeasured ? calculateTimes(study, steps, partsPerCycle) : null,
  };
}

/** Returns whether ratings, typed frequencies, parts per cycle or allowances change the time. */
export function hasStandardTime(times: StudyTimes): boolean {
  return Math.abs(times.standardMs - times.realCycleMs) >= 0.5;
}
