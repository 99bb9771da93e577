import { splitIntoEvenChunks } from '../../../../domain/collections';
import {
  getDisplayedMs,
  hasEditedTime,
  isOutlier,
  type CycleRow,
  type StepColumn,
  type TimeTable,
} from '../../../../domain/statistics/timeTable';
import { runInSequence, type Task } from '../../../../domain/task';
import { describeCycleStatus } from '../../../../shared/i18n/studyTexts';
import { lightColors } from '../../../../shared/theme/colors';
import type { ReportContext } from '../../types/report';
import { addTimeHeading, drawTable, type TableCell } from './drawTable';
import { TEXT_STYLES, type PageFlow } from './PageFlow';

const MAX_STEPS_PER_TABLE = 6;

function buildTimeCell(
  { cells }: CycleRow,
  column: StepColumn,
  { localizer, unit }: ReportContext,
): TableCell {
  const cell = cells[column.step.order];
  if (!cell || cell.isSkipped) {
    return {
      text: cell ? localizer.t('study.statuses.skipped') : '',
      color: lightColors.textSecondary,
    };
  }
  const editMark = hasEditedTime(cell) ? '* ' : '';
  const text = editMark + localizer.formatTime(getDisplayedMs(cell), unit);
  if (cell.valueMs === null) {
    return { text, isStruck: true, color: lightColors.textSecondary };
  }
  return isOutlier(cell, column)
    ? {
        text,
        isStrong: true,
        color: lightColors.warning,
        fill: lightColors.warningSoft,
      }
    : text;
}

function* drawStepGroup(
  flow: PageFlow,
  rows: CycleRow[],
  columns: StepColumn[],
): Task<void> {
  const { context } = flow;
  const { localizer, unit } = context;
  yield* drawTable(
    flow,
    [
      { title: localizer.t('study.cycle'), width: 34 },
      { title: localizer.t('study.total'), width: 62, isNumeric: true },
      ...columns.map(({ step }) => ({
        title: `${step.order + 1} ${step.name}`,
        isNumeric: true,
      })),
    ],
    rows.map(row => [
      { text: String(row.cycle.index + 1), isStruck: row.cycle.deleted },
      describeCycleStatus(row.cycle, localizer) ?? {
        text: localizer.formatTime(row.totalMs, unit),
        isStrong: true,
      },
      ...columns.map(column => buildTimeCell(row, column, context)),
    ]),
  );
  flow.y += 6;
}

/** Draws every time. Many steps continue in further tables. */
export function* drawTimeTables(
  flow: PageFlow,
  { rows, columns }: TimeTable,
): Task<void> {
  const { t } = flow.context.localizer;
  addTimeHeading(flow, t('report.allTimes'), 110);
  flow.addParagraph(t('report.timesLegend'), TEXT_STYLES.note);
  yield* runInSequence(
    splitIntoEvenChunks(columns, MAX_STEPS_PER_TABLE).map(group =>
      drawStepGroup(flow, rows, group),
    ),
  );
}
