import { utils, write } from 'xlsx';
import { runSubtask, type Task } from '../../../../domain/task';
import type { LineReport, Report, ReportContext } from '../../types/report';
import { fillLineSheet } from './lineSheet';
import { SheetBuilder } from './SheetBuilder';
import { createSheetNames } from './sheetNames';
import { STATION_COLUMN_NAMES } from './stationRows';
import { createStudySheet } from './studySheet';

function* createLineSheets(
  report: LineReport,
  context: ReportContext,
): Task<SheetBuilder[]> {
  const { t } = context.localizer;
  const [lineName, ...studyNames] = createSheetNames(
    [
      t('line.line'),
      ...report.studies.map(({ analysis }) => analysis.study.name),
    ],
    t('report.study'),
  );
  const sheet = new SheetBuilder(lineName, [
    36,
    28,
    ...STATION_COLUMN_NAMES.slice(2).map(() => 20),
  ]);
  const studySheets = new Map<string, SheetBuilder>();
  for (const [index, study] of report.studies.entries()) {
    studySheets.set(
      study.analysis.study.id,
      createStudySheet(studyNames[index], study, context, sheet),
    );
    yield index / report.studies.length;
  }
  fillLineSheet(report, {
    ...context,
    sheet,
    studySheets,
    analysis: report.analysis,
  });
  return [sheet, ...studySheets.values()];
}

function* createSheets(
  report: Report,
  context: ReportContext,
): Task<SheetBuilder[]> {
  if (report.kind === 'line') {
    return yield* createLineSheets(report, context);
  }
  const [name] = createSheetNames(
    [report.analysis.study.name],
    context.localizer.t('report.study'),
  );
  return [createStudySheet(name, report, context)];
}

/** Builds a workbook whose derived figures are formulas, with the app's results as cached values. */
export function* buildWorkbook(
  report: Report,
  context: ReportContext,
): Task<Uint8Array> {
  const sheets = yield* runSubtask(createSheets(report, context), 0, 0.15);
  const workbook = utils.book_new();
  for (const [index, sheet] of sheets.entries()) {
    utils.book_append_sheet(workbook, sheet.buildSheet(), sheet.name);
    yield 0.15 + (0.55 * (index + 1)) / sheets.length;
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }));
}
