import type { TaktAnalysis } from '../../../../domain/line/lineAnalysis';
import type { Demand } from '../../../../domain/line/types';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../../domain/time/units';
import type { ProposalAnalysis } from '../../../../store/selectors/lineSelectors';
import type { LineReport } from '../../types/report';
import { buildMoveTable } from '../reportTables';
import {
  addOptionFields,
  addReportTable,
  createFormulaCell,
  createNumberCell,
  createTimeCell,
  createTimeFormulaCell,
  ONE_DECIMAL,
  toTimeLiteral,
} from './cells';
import {
  addStationRows,
  addStopRows,
  getRequiredCountFormula,
  getStationRange,
  type LineSheetContext,
} from './stationRows';

/** Returns the formula for the summed process time of the study stations. */
function getManualTimeFormula(context: LineSheetContext): string {
  return `SUMIF(${getStationRange(context, 'kind')},"${context.localizer.t('line.kinds.study')}",${getStationRange(context, 'process')})`;
}

function addKeyFigures(context: LineSheetContext): void {
  const {
    sheet,
    analysis,
    localizer: { t },
    unit,
  } = context;
  sheet.addField('cycleTime', t('line.cycleTime'), () =>
    createTimeFormulaCell(
      `MAX(${getStationRange(context, 'interval')})`,
      analysis.lineCycleMs,
      unit,
    ),
  );
  const cycleTime = sheet.getFieldAddress('cycleTime');
  sheet.addField('bottleneck', t('line.bottleneck'), () =>
    createFormulaCell(
      `INDEX(${getStationRange(context, 'name')},MATCH("${t('line.bottleneck')}",${getStationRange(context, 'bottleneck')},0))`,
      analysis.bottlenecks[0].name,
    ),
  );
  sheet.addField(
    'output',
    `${t('line.output')} (${t('line.partsPerHour')})`,
    () =>
      createFormulaCell(
        `${toTimeLiteral(MS_PER_HOUR, unit)}/${cycleTime}`,
        analysis.outputPerHour,
        ONE_DECIMAL,
      ),
  );
  sheet.addField('balance', `${t('line.balance')} (%)`, () => {
    const range = getStationRange(context, 'effective');
    return createFormulaCell(
      `SUM(${range})/(COUNT(${range})*${cycleTime})*100`,
      analysis.balancePercent,
      ONE_DECIMAL,
    );
  });
  sheet.addField('leadTime', t('line.leadTime'), () =>
    createTimeFormulaCell(
      `SUM(${getStationRange(context, 'leadTime')})`,
      analysis.leadTimeMs,
      unit,
    ),
  );
  if (analysis.valueAddingPercent !== null) {
    sheet.addField(
      'valueAddingShare',
      `${t('line.valueAddingShare')} (%)`,
      () =>
        createFormulaCell(
          `SUM(${getStationRange(context, 'valueAdding')})/${getManualTimeFormula(context)}*100`,
          analysis.valueAddingPercent,
          ONE_DECIMAL,
        ),
    );
  }
}

function addTaktFields(
  context: LineSheetContext,
  demand: Demand,
  takt: TaktAnalysis,
): void {
  const {
    sheet,
    localizer: { t },
    unit,
  } = context;
  sheet.addField('demand', t('line.demand'), () =>
    createNumberCell(demand.partsPerShift),
  );
  sheet.addField('available', `${t('line.availableTime')} (min)`, () =>
    createNumberCell(demand.availableMs / MS_PER_MINUTE),
  );
  sheet.addField('takt', t('line.takt'), () =>
    createTimeFormulaCell(
      `${sheet.getFieldAddress('available')}*${toTimeLiteral(MS_PER_MINUTE, unit)}/${sheet.getFieldAddress('demand')}`,
      takt.taktMs,
      unit,
    ),
  );
  sheet.addField('operators', t('line.minOperators'), () =>
    createFormulaCell(
      getRequiredCountFormula(sheet, getManualTimeFormula(context)),
      takt.minOperatorCount,
    ),
  );
}

function addProposalRows(
  { sheet, localizer, unit }: LineSheetContext,
  { proposal, after, moves, isCurrent }: ProposalAnalysis,
): void {
  const { t } = localizer;
  sheet.addRow();
  sheet.addRow(
    t('report.proposal').toUpperCase(),
    t(`study.methods.${proposal.method}`),
    `${t('report.fixedValue')} ${isCurrent ? '' : t('report.proposalOutdated')}`.trim(),
  );
  sheet.addRow(
    `${t('rebalancing.proposal')}: ${t('line.cycleTime')}`,
    createTimeCell(after.lineCycleMs, unit),
  );
  sheet.addRow(
    `${t('rebalancing.proposal')}: ${t('line.output')} (${t('line.partsPerHour')})`,
    createNumberCell(after.outputPerHour, ONE_DECIMAL),
  );
  sheet.addRow(
    `${t('rebalancing.proposal')}: ${t('line.balance')} (%)`,
    createNumberCell(after.balancePercent, ONE_DECIMAL),
  );
  addReportTable(sheet, buildMoveTable(moves, localizer), unit);
}

export function fillLineSheet(
  { line, analysis, proposal }: LineReport,
  context: LineSheetContext,
): void {
  const { sheet } = context;
  sheet.addRow(line.name);
  addOptionFields(sheet, context);
  sheet.addRow();
  addKeyFigures(context);
  if (line.demand && analysis.takt) {
    addTaktFields(context, line.demand, analysis.takt);
  }
  sheet.addRow();
  addStationRows(context);
  if (analysis.loads.some(load => load.station.plannedStops.length > 0)) {
    sheet.addRow();
    addStopRows(context);
  }
  if (proposal) {
    addProposalRows(context, proposal);
  }
}
