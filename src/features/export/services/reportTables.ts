import { getShortLabel } from '../../../domain/line/elements';
import type { StepMove } from '../../../domain/rebalancing/assignment';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import { isOutlier } from '../../../domain/statistics/timeTable';
import { locateInterruptions } from '../../../domain/study/interruptions';
import type { Study } from '../../../domain/study/types';
import type { Localizer } from '../../../shared/i18n/localizer';
import {
  listTimeStatuses,
  type LabeledValue,
} from '../../../shared/i18n/studyTexts';

/** A text, or a duration in milliseconds. */
export type ReportValue = string | number;

/** A table that every export format prints. */
export interface ReportTable {
  title: string;
  headers: string[];
  rows: ReportValue[][];
}

export function listStudyDetails(
  study: Study,
  { t, formatDate }: Localizer,
): LabeledValue[] {
  return [
    { label: t('line.station'), value: study.station },
    { label: t('study.mode'), value: t(`study.modes.${study.mode}`) },
    { label: t('report.revision'), value: String(study.revision) },
    {
      label: t('report.measuredOn'),
      value: study.measuredAt ? formatDate(study.measuredAt) : '',
    },
    { label: t('study.observer'), value: study.observer ?? '' },
    { label: t('study.notes'), value: study.notes ?? '' },
  ].filter(detail => detail.value !== '');
}

/** Lists each time that is an outlier, edited, deleted, or one of several in its cell. */
export function buildRemarkTable(
  { table }: StudyAnalysis,
  localizer: Localizer,
): ReportTable {
  const { t } = localizer;
  const rows: ReportValue[][] = [];
  for (const { cycle, cells } of table.rows) {
    cells.forEach((cell, stepIndex) => {
      const column = table.columns[stepIndex];
      for (const time of cell?.times ?? []) {
        const remarks = listTimeStatuses(
          time,
          cycle,
          !!cell && isOutlier(cell, column),
          localizer,
        );
        if (cell && cell.times.length > 1) {
          remarks.push(t('report.partialTime'));
        }
        if (remarks.length > 0) {
          rows.push([
            String(cycle.index + 1),
            column.step.name,
            time.durationMs,
            time.measuredMs ?? time.durationMs,
            remarks.join(', '),
          ]);
        }
      }
    });
  }
  return {
    title: t('report.remarks'),
    headers: [
      t('study.cycle'),
      t('study.step'),
      t('study.time'),
      t('report.measured'),
      t('report.remark'),
    ],
    rows,
  };
}

export function buildInterruptionTable(
  { study }: StudyAnalysis,
  { t }: Localizer,
): ReportTable {
  return {
    title: t('results.tabs.interruptions'),
    headers: [
      t('study.cycle'),
      t('study.step'),
      t('common.duration'),
      t('study.note'),
    ],
    rows: locateInterruptions(study).map(
      ({ cycleNumber, step, durationMs, note }) => [
        String(cycleNumber ?? ''),
        step?.name ?? '',
        durationMs,
        note,
      ],
    ),
  };
}

export function buildMoveTable(
  moves: StepMove[],
  { t }: Localizer,
): ReportTable {
  return {
    title: t('report.moves'),
    headers: [
      t('study.step'),
      t('report.from'),
      t('report.to'),
      t('study.time'),
    ],
    rows: moves.map(({ item, source, target }) => [
      item.name,
      getShortLabel(source),
      getShortLabel(target),
      item.durationMs,
    ]),
  };
}
