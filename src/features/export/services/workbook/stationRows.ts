import { utils } from 'xlsx';
import {
  calculatePartIntervalMs,
  calculateStopAllowanceMs,
} from '../../../../domain/line/effectiveTime';
import type {
  LineElement,
  StorageElement,
} from '../../../../domain/line/elements';
import { sumValueAddingMs } from '../../../../domain/line/elements';
import {
  TIE_TOLERANCE_MS,
  type LineAnalysis,
  type StationLoad,
} from '../../../../domain/line/lineAnalysis';
import { MS_PER_HOUR } from '../../../../domain/time/units';
import type { ReportContext } from '../../types/report';
import {
  createFormulaCell,
  createNumberCell,
  createTimeCell,
  createTimeFormulaCell,
  NO_VALUE_LITERAL,
  toTimeLiteral,
} from './cells';
import type { Cell, SheetBuilder } from './SheetBuilder';

const STATION_COLUMNS = {
  name: 'line.station',
  kind: 'report.kind',
  effective: 'line.effectiveTime',
  bottleneck: 'line.bottleneck',
  process: 'line.processTime',
  parallel: 'line.parallelCount',
  base: 'report.baseTime',
  allowance: 'line.stopAllowance',
  slots: 'report.slots',
  inTime: 'report.inTime',
  outTime: 'line.handlingOut',
  interval: 'report.partInterval',
  leadTime: 'line.leadTime',
  valueAdding: 'report.valueAddingTime',
  overTakt: 'line.overTakt',
  machines: 'report.requiredMachines',
} as const;

type StationColumn = keyof typeof STATION_COLUMNS;
type StationCells = Partial<Record<StationColumn, Cell>>;

export const STATION_COLUMN_NAMES = Object.keys(
  STATION_COLUMNS,
) as StationColumn[];

export interface LineSheetContext extends ReportContext {
  sheet: SheetBuilder;
  analysis: LineAnalysis;
  studySheets: Map<string, SheetBuilder>;
}

function getStationAddress(
  sheet: SheetBuilder,
  element: LineElement,
  column: StationColumn,
): string {
  return `${utils.encode_col(STATION_COLUMN_NAMES.indexOf(column))}${sheet.getRowNumber(element.station.id)}`;
}

export function getStationRange(
  { sheet, analysis: { elements } }: LineSheetContext,
  column: StationColumn,
): string {
  return `${getStationAddress(sheet, elements[0], column)}:${getStationAddress(sheet, elements[elements.length - 1], column)}`;
}

/** Returns the formula for ⌈`time` / takt⌉. */
export function getRequiredCountFormula(
  sheet: SheetBuilder,
  time: string,
): string {
  return `ROUNDUP(ROUND(${time}/${sheet.getFieldAddress('takt')},9),0)`;
}

function createProcessCells(
  load: StationLoad,
  { sheet, analysis, studySheets, unit }: LineSheetContext,
): StationCells {
  const getAddress = (column: StationColumn): string =>
    getStationAddress(sheet, load, column);
  const { station, studyAnalysis, processMs } = load;
  const stopAddresses = station.plannedStops.map(
    stop => `F${sheet.getRowNumber(stop.id)}`,
  );
  const cells: StationCells = {
    parallel: createNumberCell(station.parallel),
    base: createTimeFormulaCell(
      `${getAddress('process')}/${getAddress('parallel')}`,
      load.baseMs,
      unit,
    ),
    allowance: createTimeFormulaCell(
      stopAddresses.join('+') || '0',
      load.allowanceMs,
      unit,
    ),
    effective: createTimeFormulaCell(
      `${getAddress('base')}+${getAddress('allowance')}`,
      load.effectiveMs,
      unit,
    ),
    interval: createTimeFormulaCell(
      getAddress('effective'),
      load.effectiveMs,
      unit,
    ),
  };

  const studySheet = studyAnalysis && studySheets.get(studyAnalysis.study.id);
  if (!studySheet) {
    const machineCount = analysis.takt?.machineCounts.find(
      entry => entry.station === station,
    );
    return {
      ...cells,
      process: createTimeCell(processMs, unit),
      leadTime: createTimeFormulaCell(getAddress('process'), processMs, unit),
      machines:
        machineCount &&
        createFormulaCell(
          getRequiredCountFormula(sheet, getAddress('process')),
          machineCount.requiredCount,
        ),
    };
  }
  const getStudyField = (fieldName: string): string =>
    studySheet.qualifyAddress(studySheet.getFieldAddress(fieldName));
  return {
    ...cells,
    name: {
      t: 's',
      v: station.name,
      l: { Target: `#${studySheet.qualifyAddress('A1')}` },
    },
    process: createTimeFormulaCell(
      getStudyField('standardTime'),
      processMs,
      unit,
    ),
    leadTime: createTimeFormulaCell(
      `${getAddress('process')}*${getStudyField('partsPerCycle')}`,
      processMs * studyAnalysis.partsPerCycle,
      unit,
    ),
    valueAdding: createTimeFormulaCell(
      getStudyField('valueAddingTime'),
      sumValueAddingMs(load.workItems),
      unit,
    ),
  };
}

function createStorageCells(
  element: StorageElement,
  { sheet, unit }: LineSheetContext,
): StationCells {
  const [slots, inTime, outTime, leadTime] = (
    ['slots', 'inTime', 'outTime', 'leadTime'] as const
  ).map(column => getStationAddress(sheet, element, column));
  const { station } = element;
  const isBuffer = station.kind === 'buffer';
  return {
    slots: createNumberCell(element.slotCount),
    inTime: createTimeCell(
      isBuffer ? station.handlingInMs : station.transportMs,
      unit,
    ),
    outTime: isBuffer ? createTimeCell(station.handlingOutMs, unit) : null,
    leadTime: createTimeFormulaCell(
      `SUM(${inTime}:${outTime})`,
      element.transferMs,
      unit,
    ),
    interval: createTimeFormulaCell(
      `IF(${slots}>0,${leadTime}/${slots},0)`,
      calculatePartIntervalMs(element),
      unit,
    ),
  };
}

function createStationCells(
  element: LineElement,
  context: LineSheetContext,
): StationCells {
  const {
    sheet,
    analysis,
    localizer: { t },
    unit,
  } = context;
  const { station } = element;
  const load = analysis.loads.find(candidate => candidate.station === station);
  const interval = getStationAddress(sheet, element, 'interval');
  const tolerance = toTimeLiteral(TIE_TOLERANCE_MS, unit);
  const bottleneckText = t('line.bottleneck');
  const cells: StationCells = {
    name: station.name,
    kind: t(`line.kinds.${station.kind}`),
    bottleneck: createFormulaCell(
      `IF(${sheet.getFieldAddress('cycleTime')}-${interval}<=${tolerance},"${bottleneckText}",${NO_VALUE_LITERAL})`,
      analysis.bottlenecks.includes(station) ? bottleneckText : null,
    ),
    ...(load && createProcessCells(load, context)),
    ...(element.kind === 'storage' && createStorageCells(element, context)),
  };
  if (analysis.takt) {
    const excess = `${interval}-${sheet.getFieldAddress('takt')}`;
    const overload = analysis.takt.overloads.find(
      entry => entry.station === station,
    );
    cells.overTakt = createTimeFormulaCell(
      `IF(${excess}>${tolerance},${excess},${NO_VALUE_LITERAL})`,
      overload?.excessMs,
      unit,
    );
  }
  return cells;
}

export function addStationRows(context: LineSheetContext): void {
  const {
    sheet,
    analysis,
    localizer: { t },
  } = context;
  sheet.addRow(t('report.stations').toUpperCase());
  sheet.addRow(
    ...STATION_COLUMN_NAMES.map(column => t(STATION_COLUMNS[column])),
  );
  for (const element of analysis.elements) {
    sheet.addNamedRow(element.station.id, () => {
      const cells = createStationCells(element, context);
      return STATION_COLUMN_NAMES.map(column => cells[column] ?? null);
    });
  }
}

/** The interval is in column C, the duration in E and the allowance in F. */
export function addStopRows({
  sheet,
  analysis,
  localizer: { t },
  unit,
}: LineSheetContext): void {
  sheet.addRow(t('line.plannedStops').toUpperCase());
  sheet.addRow(
    t('line.station'),
    t('common.name'),
    t('lines.afterEvery'),
    null,
    t('common.duration'),
    t('line.stopAllowance'),
  );
  for (const load of analysis.loads) {
    for (const stop of load.station.plannedStops) {
      const isByParts = stop.trigger === 'parts';
      sheet.addNamedRow(stop.id, row => [
        load.station.name,
        stop.name,
        createNumberCell(stop.interval),
        t(isByParts ? 'line.parts' : 'report.hours'),
        createTimeCell(stop.durationMs, unit),
        createTimeFormulaCell(
          isByParts
            ? `E${row}/C${row}`
            : `E${row}*${getStationAddress(sheet, load, 'base')}/(C${row}*${toTimeLiteral(MS_PER_HOUR, unit)})`,
          calculateStopAllowanceMs(stop, load.baseMs),
          unit,
        ),
      ]);
    }
  }
}
