import {
  IQR_FENCE_FACTOR,
  METHODS,
  MIN_IQR_VALUE_COUNT,
  STATISTIC_NAMES,
  type StatisticName,
} from '../../../../domain/statistics/methods';
import {
  DEFAULT_RATING_PERCENT,
  hasDefinedShare,
  type StepAnalysis,
  type StudyAnalysis,
} from '../../../../domain/statistics/studyAnalysis';
import type { ReportContext } from '../../types/report';
import {
  createFormulaCell,
  createNumberCell,
  createTimeFormulaCell,
  NO_VALUE_LITERAL,
  toTimeLiteral,
} from './cells';
import type { Cell, SheetBuilder } from './SheetBuilder';
import { getCycleRange, getStepColumn, TOTAL_COLUMN } from './timeRows';

/** Keeps a value that lies on a fence despite binary error. A real outlier is at least 0.125 ms outside. */
const FENCE_TOLERANCE_MS = 0.01;

const STATISTIC_FORMULAS: Record<StatisticName, (range: string) => string> = {
  sum: range => `SUM(${range})`,
  mean: range => `AVERAGE(${range})`,
  median: range => `MEDIAN(${range})`,
  min: range => `MIN(${range})`,
  max: range => `MAX(${range})`,
  spread: range => `MAX(${range})-MIN(${range})`,
};

interface StepColumn {
  step: StepAnalysis;
  /** The step's raw times. */
  range: string;
  /** Returns the address of the step's cell in a named row. */
  getAddress(rowName: string): string;
}

type StepRowAdder = (
  rowName: string,
  label: string,
  createCell: (column: StepColumn) => Cell,
  createTotalCell?: (range: string) => Cell,
) => void;

function requireValues(
  range: string,
  minCount: number,
  formula: string,
): string {
  return `IF(COUNT(${range})<${minCount},${NO_VALUE_LITERAL},${formula})`;
}

function addSummaryRows(
  addStepRow: StepRowAdder,
  { table }: StudyAnalysis,
  { localizer: { t }, unit }: ReportContext,
): void {
  addStepRow(
    'count',
    t('report.countedTimes'),
    ({ step, range }) => createFormulaCell(`COUNT(${range})`, step.valueCount),
    range => createFormulaCell(`COUNT(${range})`, table.countedCycleCount),
  );
  addStepRow('performed', t('report.performedCycles'), ({ step, range }) =>
    createFormulaCell(
      `COUNT(${range})+COUNTIF(${range},"${t('study.statuses.deleted')}*")`,
      step.performedCount,
    ),
  );
  addStepRow('skipped', t('report.skippedCycles'), ({ step, range }) =>
    createFormulaCell(
      `COUNTIF(${range},"${t('study.statuses.skipped')}")`,
      step.skippedCount,
    ),
  );
  for (const name of STATISTIC_NAMES) {
    const createCell = (range: string, valueMs?: number): Cell =>
      createTimeFormulaCell(
        requireValues(range, 1, STATISTIC_FORMULAS[name](range)),
        valueMs,
        unit,
      );
    addStepRow(
      name,
      t(`study.statistics.${name}`),
      ({ step, range }) => createCell(range, step.distribution?.summary[name]),
      range => createCell(range, table.cycleSummary?.[name]),
    );
  }
}

function addIqrRows(
  addStepRow: StepRowAdder,
  { localizer: { t }, unit }: ReportContext,
): void {
  const tolerance = toTimeLiteral(FENCE_TOLERANCE_MS, unit);
  for (const [bound, quartile, operator] of [
    ['min', 1, '-'],
    ['max', 3, '+'],
  ] as const) {
    addStepRow(
      `${bound}Fence`,
      t(`report.${bound}Fence`),
      ({ step, range }) => {
        const formula = `QUARTILE(${range},${quartile})${operator}${IQR_FENCE_FACTOR}*(QUARTILE(${range},3)-QUARTILE(${range},1))`;
        const fenceMs =
          step.valueCount < MIN_IQR_VALUE_COUNT
            ? null
            : step.distribution?.fences[bound];
        return createTimeFormulaCell(
          requireValues(range, MIN_IQR_VALUE_COUNT, formula),
          fenceMs,
          unit,
        );
      },
    );
  }
  addStepRow('iqr', t('report.iqrMean'), ({ step, range, getAddress }) => {
    const criteria = `${range},">="&(${getAddress('minFence')}-${tolerance}),${range},"<="&(${getAddress('maxFence')}+${tolerance})`;
    const formula = `IF(COUNT(${range})<${MIN_IQR_VALUE_COUNT},${getAddress('mean')},SUMIFS(${range},${criteria})/COUNTIFS(${criteria}))`;
    return createTimeFormulaCell(
      formula,
      step.distribution?.estimates.iqr,
      unit,
    );
  });
}

function addWeightRows(
  addStepRow: StepRowAdder,
  getMethodAddress: () => string,
  { localizer: { t }, unit }: ReportContext,
): void {
  /** A step without a counted time adds nothing if it was always skipped, and is undefined otherwise. */
  function createShareCell(
    { step, getAddress }: StepColumn,
    formula: string,
    shareMs: number,
  ): Cell {
    return createTimeFormulaCell(
      `IF(${getAddress('count')}=0,${step.isAlwaysSkipped ? 0 : NO_VALUE_LITERAL},${formula})`,
      hasDefinedShare(step) ? shareMs : null,
      unit,
    );
  }

  addStepRow('value', t('report.methodValue'), ({ step, getAddress }) =>
    createTimeFormulaCell(
      `CHOOSE(${getMethodAddress()},${METHODS.map(getAddress).join(',')})`,
      step.valueMs,
      unit,
    ),
  );
  addStepRow(
    'frequency',
    t('report.observedFrequency'),
    ({ step, getAddress }) =>
      createFormulaCell(
        `${getAddress('performed')}/MAX(1,${getAddress('performed')}+${getAddress('skipped')})`,
        step.observedFrequency,
        '0.000',
      ),
  );
  addStepRow('weighted', t('report.realCycleShare'), column =>
    createShareCell(
      column,
      `${column.getAddress('value')}*${column.getAddress('frequency')}`,
      column.step.weightedMs,
    ),
  );
  addStepRow('rating', `${t('study.rating')} (%)`, ({ step: { step } }) =>
    createNumberCell(step.ratingPercent ?? DEFAULT_RATING_PERCENT),
  );
  addStepRow(
    'typedFrequency',
    t('study.typedFrequency'),
    ({ step: { step } }) =>
      step.frequencyCycles ? createNumberCell(step.frequencyCycles) : null,
  );
  addStepRow('category', t('study.category'), ({ step: { step } }) =>
    step.category ? t(`line.segments.${step.category}`) : null,
  );
  addStepRow('rated', t('study.ratedTime'), column => {
    const [value, rating, typed, observed] = [
      'value',
      'rating',
      'typedFrequency',
      'frequency',
    ].map(column.getAddress);
    return createShareCell(
      column,
      `${value}*${rating}/100*IF(${typed}>0,1/${typed},${observed})`,
      column.step.ratedMs,
    );
  });
}

/** Adds one row of formulas for each figure that a step has. */
export function addStatisticRows(
  sheet: SheetBuilder,
  analysis: StudyAnalysis,
  context: ReportContext,
): void {
  const { t } = context.localizer;
  const addStepRow: StepRowAdder = (
    rowName,
    label,
    createCell,
    createTotalCell,
  ) =>
    sheet.addNamedRow(rowName, () => [
      label,
      null,
      createTotalCell?.(getCycleRange(sheet, TOTAL_COLUMN)) ?? null,
      ...analysis.steps.map((step, stepIndex) => {
        const column = getStepColumn(stepIndex);
        return createCell({
          step,
          range: getCycleRange(sheet, column),
          getAddress: name => `${column}${sheet.getRowNumber(name)}`,
        });
      }),
    ]);

  sheet.addRow(
    t('report.statistics').toUpperCase(),
    null,
    t('study.wholeCycle'),
    ...analysis.steps.map(({ step }) => step.name),
  );
  addSummaryRows(addStepRow, analysis, context);
  addIqrRows(addStepRow, context);
  addWeightRows(addStepRow, () => sheet.getFieldAddress('method'), context);
}
