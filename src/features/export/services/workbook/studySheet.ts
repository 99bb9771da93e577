import { sum } from 'd3-array';
import { clampNumber } from '../../../../domain/arithmetic';
import { getTargetAccuracyPercent } from '../../../../domain/statistics/cycleTotals';
import { getAllowancePercent } from '../../../../domain/statistics/studyAnalysis';
import { ALLOWANCE_KINDS } from '../../../../domain/study/types';
import type { ReportContext, StudyReport } from '../../types/report';
import {
  buildInterruptionTable,
  buildRemarkTable,
  listStudyDetails,
} from '../reportTables';
import {
  addOptionFields,
  addReportTable,
  createFormulaCell,
  createNumberCell,
  createTimeFormulaCell,
  NO_VALUE_LITERAL,
  ONE_DECIMAL,
} from './cells';
import { SheetBuilder } from './SheetBuilder';
import { addStatisticRows } from './statisticRows';
import {
  addTimeRows,
  getCycleRange,
  getStepRange,
  TOTAL_COLUMN,
} from './timeRows';

function addTimeFields(
  sheet: SheetBuilder,
  { analysis }: StudyReport,
  { localizer: { t }, unit }: ReportContext,
): void {
  const { study, steps, times, partsPerCycle } = analysis;
  const getField = (fieldName: string): string =>
    sheet.getFieldAddress(fieldName);
  const getRange = (rowName: string): string =>
    getStepRange(sheet.getRowNumber(rowName), steps.length);
  const getAllowanceFactor = (): string =>
    `(1+(${ALLOWANCE_KINDS.map(getField).join('+')})/100)`;

  function addTimeField(
    fieldName: string,
    label: string,
    getFormula: () => string,
    valueMs: number | null | undefined,
  ): void {
    sheet.addField(fieldName, label, () =>
      createTimeFormulaCell(
        `IF(COUNT(${getRange('weighted')})<${steps.length},${NO_VALUE_LITERAL},${getFormula()})`,
        valueMs,
        unit,
      ),
    );
  }

  addTimeField(
    'realCycleTime',
    t('study.realCycleTime'),
    () => `SUM(${getRange('weighted')})`,
    times?.realCycleMs,
  );
  sheet.addField('partsPerCycle', t('study.partsPerCycle'), () =>
    createNumberCell(partsPerCycle),
  );
  addTimeField(
    'basicTime',
    t('study.basicTime'),
    () => `SUM(${getRange('rated')})/${getField('partsPerCycle')}`,
    times?.basicMs,
  );
  for (const kind of ALLOWANCE_KINDS) {
    sheet.addField(kind, `${t(`study.allowances.${kind}`)} (%)`, () =>
      createNumberCell(getAllowancePercent(study, kind)),
    );
  }
  addTimeField(
    'standardTime',
    t('study.standardTime'),
    () => `${getField('basicTime')}*${getAllowanceFactor()}`,
    times?.standardMs,
  );
  addTimeField(
    'valueAddingTime',
    t('report.valueAddingTime'),
    () =>
      `SUMIF(${getRange('category')},"${t('line.segments.valueAdding')}",${getRange('rated')})/${getField('partsPerCycle')}*${getAllowanceFactor()}`,
    times &&
      sum(steps, ({ step, standardMs }) =>
        step.category === 'valueAdding' ? standardMs : 0,
      ),
  );
}

function addAccuracyFields(
  sheet: SheetBuilder,
  { analysis, accuracy }: StudyReport,
  { localizer: { t, formatPercent } }: ReportContext,
): void {
  sheet.addField('accuracy', `${t('study.accuracy')} (%)`, () => {
    const range = getCycleRange(sheet, TOTAL_COLUMN);
    const epsilon = `TINV(0.05,COUNT(${range})-1)*STDEV(${range})/(AVERAGE(${range})*SQRT(COUNT(${range})))*100`;
    return createFormulaCell(
      `IF(COUNT(${range})<2,${NO_VALUE_LITERAL},${epsilon})`,
      accuracy?.epsilonPercent,
      ONE_DECIMAL,
    );
  });
  sheet.addRow(
    t('study.requiredCycles'),
    accuracy && createNumberCell(accuracy.requiredCycleCount),
    `${t('study.targetAccuracy')} ${formatPercent(getTargetAccuracyPercent(analysis.study))}. ${t('report.fixedValue')}`,
  );
}

export function createStudySheet(
  name: string,
  report: StudyReport,
  context: ReportContext,
  lineSheet?: SheetBuilder,
): SheetBuilder {
  const { localizer, unit } = context;
  const { analysis } = report;
  const stepWidths = analysis.steps.map(({ step }) =>
    clampNumber(step.name.length + 2, 16, 32),
  );
  const sheet = new SheetBuilder(name, [36, 22, 14, ...stepWidths, 22]);

  sheet.addRow(analysis.study.name);
  listStudyDetails(analysis.study, localizer).forEach(({ label, value }) =>
    sheet.addRow(label, value),
  );
  addOptionFields(sheet, context, lineSheet);
  sheet.addRow();
  addTimeFields(sheet, report, context);
  addAccuracyFields(sheet, report, context);
  sheet.addRow();
  addStatisticRows(sheet, analysis, context);
  sheet.addRow();
  addTimeRows(sheet, analysis, context);
  addReportTable(sheet, buildRemarkTable(analysis, localizer), unit);
  addReportTable(sheet, buildInterruptionTable(analysis, localizer), unit);
  return sheet;
}
