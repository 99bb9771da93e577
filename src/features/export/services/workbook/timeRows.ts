import { utils } from 'xlsx';
import type { StudyAnalysis } from '../../../../domain/statistics/studyAnalysis';
import {
  getDisplayedMs,
  isPerformed,
  type TimeCell,
} from '../../../../domain/statistics/timeTable';
import type { Cycle } from '../../../../domain/study/types';
import { describeCycleStatus } from '../../../../shared/i18n/studyTexts';
import type { ReportContext } from '../../types/report';
import {
  createNumberCell,
  createTimeCell,
  createTimeFormulaCell,
  NO_VALUE_LITERAL,
} from './cells';
import type { Cell, SheetBuilder } from './SheetBuilder';

/** A study sheet has labels in column A, the cycle status in B, totals in C, and then the steps. */
export const TOTAL_COLUMN = 'C';
const FIRST_STEP_COLUMN_INDEX = 3;

export function getStepColumn(stepIndex: number): string {
  return utils.encode_col(FIRST_STEP_COLUMN_INDEX + stepIndex);
}

/** Returns the range of all step columns in one row. */
export function getStepRange(rowNumber: number, stepCount: number): string {
  return `${getStepColumn(0)}${rowNumber}:${getStepColumn(stepCount - 1)}${rowNumber}`;
}

/** Returns the range of all cycles in `column`. It includes the empty row below, so it grows with an inserted row. */
export function getCycleRange(sheet: SheetBuilder, column: string): string {
  return `${column}${sheet.getRowNumber('timesHeader') + 1}:${column}${sheet.getRowNumber('timesEnd')}`;
}

/** Adds the raw times. A deleted time and a skipped step are texts, which every statistic ignores. */
export function addTimeRows(
  sheet: SheetBuilder,
  { table, steps }: StudyAnalysis,
  { localizer, unit }: ReportContext,
): void {
  const { t, formatTime } = localizer;
  const skippedText = t('study.statuses.skipped');
  const completeText = t('study.statuses.complete');

  function createRawCell(cell: TimeCell | undefined, cycle: Cycle): Cell {
    if (!cell || cell.isSkipped) {
      return cell && !cycle.deleted ? skippedText : null;
    }
    if (cell.valueMs !== null) {
      return createTimeCell(cell.valueMs, unit);
    }
    const timeText = formatTime(getDisplayedMs(cell), unit);
    // The frequency counts a text that starts with "deleted" as a performed step.
    return isPerformed(cell) && !cycle.deleted
      ? `${t('study.statuses.deleted')} ${timeText}`
      : `[${timeText}]`;
  }

  sheet.addRow(t('report.allTimes').toUpperCase());
  sheet.addNamedRow('timesHeader', () => [
    t('study.cycle'),
    t('report.status'),
    t('study.total'),
    ...steps.map(({ step }) => step.name),
  ]);
  for (const { cycle, cells, totalMs } of table.rows) {
    sheet.addNamedRow(cycle.id, rowNumber => {
      const range = getStepRange(rowNumber, steps.length);
      const isCounted = `AND(B${rowNumber}="${completeText}",COUNT(${range})>0,COUNT(${range})+COUNTIF(${range},"${skippedText}")=${steps.length})`;
      return [
        createNumberCell(cycle.index + 1),
        describeCycleStatus(cycle, localizer) ?? completeText,
        createTimeFormulaCell(
          `IF(${isCounted},SUM(${range}),${NO_VALUE_LITERAL})`,
          totalMs,
          unit,
        ),
        ...steps.map((_, stepIndex) => createRawCell(cells[stepIndex], cycle)),
      ];
    });
  }
  sheet.addNamedRow('timesEnd', () => []);
}
