import { sum } from 'd3-array';
import { isInRange } from '../limits';
import { getMeasuredStepId, getMeasuredSteps } from '../study/study';
import type { Cycle, Step, Study, TimeEntry } from '../study/types';
import { calculateCycleTotalMs } from './cycleTotals';
import { describeValues, type Distribution, type Summary } from './methods';

/** One step in one cycle. In a step timer study it can hold several times. */
export interface TimeCell {
  times: TimeEntry[];
  /** The sum of the counted times, or null if there is none. */
  valueMs: number | null;
  isSkipped: boolean;
}

export interface CycleRow {
  cycle: Cycle;
  /** Indexed by step. Undefined where the step is neither timed nor skipped. */
  cells: (TimeCell | undefined)[];
  totalMs: number | null;
}

export interface StepColumn {
  step: Step;
  distribution: Distribution | null;
  valueCount: number;
  /** Includes the cycles in which the step was performed but its time is deleted. */
  performedCount: number;
  skippedCount: number;
  isAlwaysSkipped: boolean;
}

/** The steps × cycles table of a study, with the statistics that do not depend on the method. */
export interface TimeTable {
  rows: CycleRow[];
  columns: StepColumn[];
  cycleSummary: Summary | null;
  countedCycleCount: number;
}

function buildRow(
  study: Study,
  cycle: Cycle,
  stepIndexes: Record<string, number>,
): CycleRow {
  const cells: (TimeCell | undefined)[] = [];
  for (const time of cycle.times) {
    const stepIndex = stepIndexes[getMeasuredStepId(time)];
    const cell = cells[stepIndex] ?? {
      times: [],
      valueMs: null,
      isSkipped: false,
    };
    cell.times.push(time);
    if (!time.deleted && !cycle.deleted) {
      cell.valueMs = (cell.valueMs ?? 0) + time.durationMs;
    }
    cells[stepIndex] = cell;
  }
  for (const stepId of cycle.skippedStepIds ?? []) {
    cells[stepIndexes[stepId]] = { times: [], valueMs: null, isSkipped: true };
  }
  return { cycle, cells, totalMs: calculateCycleTotalMs(study.steps, cycle) };
}

/** A step that was only running when the recording stopped may not have been performed. */
export function isPerformed(cell: TimeCell): boolean {
  return (
    cell.valueMs !== null || cell.times.some(time => time.flag !== 'unfinished')
  );
}

function buildColumn(
  step: Step,
  stepIndex: number,
  rows: CycleRow[],
): StepColumn {
  const valuesMs: number[] = [];
  let skippedCount = 0;
  let performedCount = 0;
  for (const row of rows) {
    const cell = row.cells[stepIndex];
    if (!cell || row.cycle.deleted) {
      continue;
    }
    if (cell.valueMs !== null) {
      valuesMs.push(cell.valueMs);
    }
    if (isPerformed(cell)) {
      performedCount += 1;
    } else if (cell.isSkipped) {
      skippedCount += 1;
    }
  }
  return {
    step,
    distribution: describeValues(valuesMs),
    valueCount: valuesMs.length,
    performedCount,
    skippedCount,
    // A typed frequency says that the step does occur.
    isAlwaysSkipped:
      skippedCount > 0 && performedCount === 0 && !step.frequencyCycles,
  };
}

export function buildTimeTable(study: Study): TimeTable {
  const steps = getMeasuredSteps(study);
  const stepIndexes = Object.fromEntries(
    steps.map((step, index) => [step.id, index]),
  );
  const rows = study.cycles.map(cycle => buildRow(study, cycle, stepIndexes));
  const totalsMs = rows.flatMap(row => row.totalMs ?? []);
  return {
    rows,
    columns: steps.map((step, stepIndex) => buildColumn(step, stepIndex, rows)),
    cycleSummary: describeValues(totalsMs)?.summary ?? null,
    countedCycleCount: totalsMs.length,
  };
}

/** Returns whether the IQR method drops the value of `cell`. */
export function isOutlier(cell: TimeCell, column: StepColumn): boolean {
  return (
    cell.valueMs !== null &&
    column.distribution !== null &&
    !isInRange(cell.valueMs, column.distribution.inlierRange)
  );
}

/** Returns the value of `cell` or, if none of its times counts, the sum of the deleted ones. */
export function getDisplayedMs(cell: TimeCell): number {
  return cell.valueMs ?? sum(cell.times, time => time.durationMs);
}

export function hasEditedTime(cell: TimeCell): boolean {
  return cell.times.some(time => time.measuredMs !== undefined);
}
