import {
  calculatePartIntervalMs,
  calculateStopAllowanceMs,
} from '../../../../domain/line/effectiveTime';
import type { LineElement } from '../../../../domain/line/elements';
import type { LineAnalysis } from '../../../../domain/line/lineAnalysis';
import { runInSequence, type Task } from '../../../../domain/task';
import {
  describeBottleneck,
  describeDemand,
  describeProcess,
  describeStop,
  describeStorage,
  listKeyFigures,
  listOverloads,
  listPlanningFigures,
} from '../../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { lightColors } from '../../../../shared/theme/colors';
import type { LineReport } from '../../types/report';
import { drawKeyFigures } from './drawBlocks';
import { drawStationChart } from './drawCharts';
import {
  addTimeHeading,
  drawReportTable,
  drawTable,
  drawValueList,
  type TableCell,
} from './drawTable';
import { TEXT_STYLES, type PageFlow } from './PageFlow';

function buildStationRow(
  { context: { localizer, unit } }: PageFlow,
  analysis: LineAnalysis,
  element: LineElement,
): TableCell[] {
  const { t, formatTime } = localizer;
  const load = analysis.loads.find(
    ({ station }) => station === element.station,
  );
  const isBottleneck = analysis.bottlenecks.includes(element.station);
  const color = isBottleneck ? lightColors.danger : undefined;
  return [
    { text: element.station.name, isStrong: !!load, color },
    joinDetails(
      isBottleneck && t('line.bottleneck'),
      load && describeProcess(load, unit, localizer),
      element.kind === 'storage' && describeStorage(element.station, localizer),
    ),
    ...(load
      ? [
          formatTime(load.processMs, unit),
          String(load.station.parallel),
          formatTime(load.allowanceMs, unit),
        ]
      : ['', '', '']),
    {
      text:
        load || isBottleneck
          ? formatTime(calculatePartIntervalMs(element), unit)
          : '',
      isStrong: true,
      color,
    },
  ];
}

function* drawStationTable(flow: PageFlow, analysis: LineAnalysis): Task<void> {
  const { t } = flow.context.localizer;
  addTimeHeading(flow, t('report.stations'), 150);
  yield* drawTable(
    flow,
    [
      { title: t('line.station'), width: 120 },
      { title: t('report.details') },
      { title: t('line.processTime'), width: 56, isNumeric: true },
      { title: t('report.parallel'), width: 38, isNumeric: true },
      { title: t('line.segments.stops'), width: 52, isNumeric: true },
      { title: t('line.effectiveTime'), width: 60, isNumeric: true },
    ],
    analysis.elements.map(element => buildStationRow(flow, analysis, element)),
  );
}

function drawStopTable(flow: PageFlow, { loads }: LineAnalysis): Task<void> {
  const { localizer } = flow.context;
  const { t } = localizer;
  const rows = loads.flatMap(({ station, baseMs }) =>
    station.plannedStops.map(stop => [
      station.name,
      stop.name,
      describeStop(stop, localizer),
      calculateStopAllowanceMs(stop, baseMs),
    ]),
  );
  const headers = [
    t('line.station'),
    t('common.name'),
    t('report.details'),
    t('line.stopAllowance'),
  ];
  return drawReportTable(
    flow,
    { title: t('line.plannedStops'), headers, rows },
    [120, undefined, undefined, 84],
  );
}

export function drawLineSummary(flow: PageFlow, analysis: LineAnalysis): void {
  const { localizer, unit } = flow.context;
  const { title, detail } = describeBottleneck(analysis, unit, localizer);
  drawKeyFigures(flow, listKeyFigures(analysis, unit, localizer));
  flow.addParagraph(joinDetails(title, detail), TEXT_STYLES.strong);
}

export function* drawLineChapter(
  flow: PageFlow,
  { line, analysis }: LineReport,
): Task<void> {
  const { localizer, unit, method } = flow.context;
  const { t } = localizer;
  flow.addParagraph(
    joinDetails(
      `${t('study.method')}: ${t(`study.methods.${method}`)}`,
      line.demand && describeDemand(line.demand, localizer),
    ),
  );
  drawLineSummary(flow, analysis);
  flow.addParagraph(t('line.figureLimits'), TEXT_STYLES.note);
  yield* runInSequence([
    drawStationChart(flow, analysis),
    drawValueList(
      flow,
      t('line.planning'),
      listPlanningFigures(analysis, unit, localizer),
    ),
    drawValueList(
      flow,
      t('line.overTakt'),
      listOverloads(analysis, unit, localizer),
    ),
    drawStationTable(flow, analysis),
    drawStopTable(flow, analysis),
  ]);
}
