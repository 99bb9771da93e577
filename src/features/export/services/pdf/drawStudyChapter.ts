import { getTargetAccuracyPercent } from '../../../../domain/statistics/cycleTotals';
import {
  STATISTIC_NAMES,
  type Summary,
} from '../../../../domain/statistics/methods';
import {
  hasStandardTime,
  type StudyAnalysis,
} from '../../../../domain/statistics/studyAnalysis';
import { countCompleteCycles } from '../../../../domain/study/study';
import { runInSequence, type Task } from '../../../../domain/task';
import { UNIT_SYMBOLS } from '../../../../domain/time/units';
import { joinDetails } from '../../../../shared/i18n/localizer';
import {
  describeAssessment,
  describeFrequency,
  listAccuracyFigures,
  listAnalysisNotes,
  listStandardTimeStages,
} from '../../../../shared/i18n/studyTexts';
import type { StudyReport } from '../../types/report';
import {
  buildInterruptionTable,
  buildRemarkTable,
  listStudyDetails,
} from '../reportTables';
import { drawDetails, drawKeyFigures } from './drawBlocks';
import {
  addTimeHeading,
  drawReportTable,
  drawTable,
  drawValueList,
  toTotalRow,
} from './drawTable';
import { drawTimeTables } from './drawTimeTables';
import { TEXT_STYLES, type PageFlow } from './PageFlow';

function drawStudySummary(
  flow: PageFlow,
  { analysis, accuracy }: StudyReport,
): void {
  const { localizer, unit, method } = flow.context;
  const { t, formatNumber, formatPercent, formatTime } = localizer;
  const { study, times } = analysis;
  const [epsilon, ...cycleCounts] = listAccuracyFigures(
    analysis,
    accuracy,
    localizer,
  );
  drawDetails(flow, [
    ...listStudyDetails(study, localizer),
    { label: t('study.method'), value: t(`study.methods.${method}`) },
  ]);
  drawKeyFigures(flow, [
    {
      label: t('study.realCycleTime'),
      value: formatTime(times?.realCycleMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
    {
      label: t('standardTime.perPart'),
      value: formatTime(times?.standardMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
    {
      label: t('results.tabs.cycles'),
      value: formatNumber(countCompleteCycles(study)),
    },
    epsilon,
  ]);
  const target = {
    label: t('study.targetAccuracy'),
    value: formatPercent(getTargetAccuracyPercent(study)),
  };
  flow.addParagraph(
    joinDetails(
      ...[target, ...cycleCounts].map(
        ({ label, value }) => `${label}: ${value}`,
      ),
    ),
    TEXT_STYLES.note,
  );
}

function* drawStatistics(flow: PageFlow, analysis: StudyAnalysis): Task<void> {
  const { localizer, unit, method } = flow.context;
  const { t, formatTime } = localizer;
  const { steps, table, times } = analysis;
  const formatSummary = (summary?: Summary | null): string[] =>
    STATISTIC_NAMES.map(name => formatTime(summary?.[name], unit));
  addTimeHeading(flow, t('report.statistics'));
  yield* drawTable(
    flow,
    [
      { title: t('study.step') },
      { title: 'n', width: 30, isNumeric: true },
      ...STATISTIC_NAMES.map(name => ({
        title: t(`study.statistics.${name}`),
        width: name === 'sum' ? 58 : 50,
        isNumeric: true,
      })),
      {
        title: t('report.valueBy', { method: t(`study.methods.${method}`) }),
        width: 52,
        isNumeric: true,
      },
    ],
    [
      ...steps.map(({ step, valueCount, distribution, valueMs }) => [
        `${step.order + 1} ${step.name}`,
        String(valueCount),
        ...formatSummary(distribution?.summary),
        { text: formatTime(valueMs, unit), isStrong: true },
      ]),
      toTotalRow([
        t('study.wholeCycle'),
        String(table.countedCycleCount),
        ...formatSummary(table.cycleSummary),
        formatTime(times?.realCycleMs, unit),
      ]),
    ],
  );
  const frequencyNotes = steps.flatMap(step => {
    const frequency = describeFrequency(step, unit, localizer);
    return frequency ? [`${step.step.name}: ${frequency}`] : [];
  });
  [...frequencyNotes, ...listAnalysisNotes(analysis, localizer)].forEach(note =>
    flow.addParagraph(note, TEXT_STYLES.note),
  );
}

function* drawStandardTime(
  flow: PageFlow,
  analysis: StudyAnalysis,
): Task<void> {
  const { localizer, unit } = flow.context;
  const { t, formatTime } = localizer;
  const { steps, times } = analysis;
  const isAssessed = steps.some(
    ({ step }) => step.category || step.ratingPercent || step.frequencyCycles,
  );
  if (!times || !(isAssessed || hasStandardTime(times))) {
    return;
  }
  addTimeHeading(flow, t('report.assessment'));
  const numericTitles = [
    t('study.time'),
    t('study.rating'),
    t('report.frequency'),
    t('study.ratedTime'),
  ];
  const rows = steps.map(step => {
    const { rating, frequency, category } = describeAssessment(step, localizer);
    return [
      `${step.step.order + 1} ${step.step.name}`,
      category,
      formatTime(step.valueMs, unit),
      rating,
      frequency || '1',
      formatTime(step.ratedMs, unit),
    ];
  });
  yield* runInSequence([
    drawTable(
      flow,
      [
        { title: t('study.step') },
        { title: t('study.category'), width: 76 },
        ...numericTitles.map(title => ({ title, width: 64, isNumeric: true })),
      ],
      rows,
    ),
    drawValueList(
      flow,
      t('study.standardTime'),
      listStandardTimeStages(analysis, unit, localizer),
    ),
  ]);
}

export function* drawStudyChapter(
  flow: PageFlow,
  report: StudyReport,
): Task<void> {
  const { localizer } = flow.context;
  const { analysis } = report;
  drawStudySummary(flow, report);
  yield* runInSequence([
    drawStatistics(flow, analysis),
    drawStandardTime(flow, analysis),
    drawTimeTables(flow, analysis.table),
    drawReportTable(flow, buildRemarkTable(analysis, localizer), [
      34,
      undefined,
      60,
      60,
      150,
    ]),
    drawReportTable(flow, buildInterruptionTable(analysis, localizer), [
      34,
      150,
      60,
      undefined,
    ]),
  ]);
}
