import { unparse } from 'papaparse';
import { STATISTIC_NAMES } from '../../../domain/statistics/methods';
import type { Task } from '../../../domain/task';
import type { Language } from '../../../domain/text/language';
import { formatDurationInput } from '../../../domain/time/formatDuration';
import { UNIT_LABELS } from '../../../domain/time/units';
import { describeCycleStatus } from '../../../shared/i18n/studyTexts';
import type { ReportContext, StudyReport } from '../types/report';
import {
  buildInterruptionTable,
  buildRemarkTable,
  listStudyDetails,
  type ReportValue,
} from './reportTables';

const BYTE_ORDER_MARK = '\ufeff';
/** A German spreadsheet expects semicolons, since the comma is its decimal mark. */
const DELIMITERS: Record<Language, string> = { en: ',', de: ';' };

/** A time that does not count leaves its cell empty, and is listed under the remarks. */
function listTimeRows(
  { analysis }: StudyReport,
  { localizer, unit, method }: ReportContext,
): ReportValue[][] {
  const { t } = localizer;
  const { table, steps, times } = analysis;
  const methodName = t(`study.methods.${method}`);
  return [
    [
      t('study.cycle'),
      t('report.status'),
      `${t('study.total')} (${UNIT_LABELS[unit]})`,
      ...steps.map(({ step }) => step.name),
    ],
    ...table.rows.map(({ cycle, cells, totalMs }) => [
      String(cycle.index + 1),
      describeCycleStatus(cycle, localizer) ?? t('study.statuses.complete'),
      totalMs ?? '',
      ...steps.map((_, index) =>
        cells[index]?.isSkipped
          ? t('study.statuses.skipped')
          : (cells[index]?.valueMs ?? ''),
      ),
    ]),
    [],
    ...STATISTIC_NAMES.map(name => [
      t(`study.statistics.${name}`),
      '',
      table.cycleSummary?.[name] ?? '',
      ...steps.map(step => step.distribution?.summary[name] ?? ''),
    ]),
    [
      t('study.realCycleTime'),
      methodName,
      ...(times
        ? [times.realCycleMs, ...steps.map(step => step.weightedMs)]
        : []),
    ],
    [
      t('study.standardTime'),
      methodName,
      ...(times
        ? [times.standardMs, ...steps.map(step => step.standardMs)]
        : []),
    ],
  ];
}

export function* buildCsv(
  report: StudyReport,
  context: ReportContext,
): Task<Uint8Array> {
  const { localizer, unit } = context;
  const { t, language } = localizer;
  const { study } = report.analysis;
  const tables = [
    buildRemarkTable(report.analysis, localizer),
    buildInterruptionTable(report.analysis, localizer),
  ];
  const rows = [
    ...listTimeRows(report, context),
    ...tables.flatMap(table =>
      table.rows.length > 0
        ? [[], [table.title], table.headers, ...table.rows]
        : [],
    ),
    [],
    [t('report.study'), study.name],
    ...listStudyDetails(study, localizer).map(({ label, value }) => [
      label,
      value,
    ]),
  ];
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.length),
    0,
  );

  const textRows: string[][] = [];
  for (const row of rows) {
    const texts = row.map(value =>
      typeof value === 'number'
        ? formatDurationInput(value, unit, language)
        : value,
    );
    textRows.push([
      ...texts,
      ...new Array<string>(columnCount - texts.length).fill(''),
    ]);
    yield textRows.length / rows.length;
  }
  return new TextEncoder().encode(
    BYTE_ORDER_MARK +
      unparse(textRows, {
        delimiter: DELIMITERS[language],
        escapeFormulae: true,
      }),
  );
}
