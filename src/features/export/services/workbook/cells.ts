import type { CellObject } from 'xlsx';
import { METHODS } from '../../../../domain/statistics/methods';
import {
  MS_PER_DAY,
  MS_PER_UNIT,
  UNIT_LABELS,
  type TimeUnit,
} from '../../../../domain/time/units';
import { NO_VALUE } from '../../../../shared/i18n/localizer';
import type { ReportContext } from '../../types/report';
import type { ReportTable } from '../reportTables';
import type { SheetBuilder } from './SheetBuilder';

/** The formula literal for a figure that is not defined. */
export const NO_VALUE_LITERAL = `"${NO_VALUE}"`;
export const ONE_DECIMAL = '0.0';

/** A spreadsheet keeps mm:ss values as fractions of a day. */
function getSheetUnitMs(unit: TimeUnit): number {
  return unit === 'mmss' ? MS_PER_DAY : MS_PER_UNIT[unit];
}

function toSheetTime(durationMs: number, unit: TimeUnit): number {
  return durationMs / getSheetUnitMs(unit);
}

/** Returns `durationMs` as an exact constant for a formula. */
export function toTimeLiteral(durationMs: number, unit: TimeUnit): string {
  const value = toSheetTime(durationMs, unit);
  return Number.isInteger(value)
    ? String(value)
    : `(${durationMs}/${getSheetUnitMs(unit)})`;
}

export function createNumberCell(value: number, format?: string): CellObject {
  return { t: 'n', v: value, z: format };
}

function getTimeFormat(unit: TimeUnit): string {
  return unit === 'mmss' ? '[mm]:ss.000' : '#,##0.00';
}

export function createTimeCell(durationMs: number, unit: TimeUnit): CellObject {
  return createNumberCell(toSheetTime(durationMs, unit), getTimeFormat(unit));
}

/** `value` is the cached result, which the app has calculated. */
export function createFormulaCell(
  formula: string,
  value: number | string | null | undefined,
  format?: string,
): CellObject {
  return typeof value === 'number'
    ? { ...createNumberCell(value, format), f: formula }
    : { t: 's', v: value ?? NO_VALUE, f: formula, z: format };
}

export function createTimeFormulaCell(
  formula: string,
  durationMs: number | null | undefined,
  unit: TimeUnit,
): CellObject {
  return createFormulaCell(
    formula,
    typeof durationMs === 'number' ? toSheetTime(durationMs, unit) : null,
    getTimeFormat(unit),
  );
}

/** Adds the unit and the field `method`, which follows that of `lineSheet` if there is one. */
export function addOptionFields(
  sheet: SheetBuilder,
  { localizer: { t }, unit, method }: ReportContext,
  lineSheet?: SheetBuilder,
): void {
  const methodNumber = METHODS.indexOf(method) + 1;
  sheet.addRow(t('study.unit'), UNIT_LABELS[unit]);
  sheet.addField(
    'method',
    t('study.method'),
    () =>
      lineSheet
        ? createFormulaCell(
            lineSheet.qualifyAddress(lineSheet.getFieldAddress('method')),
            methodNumber,
          )
        : createNumberCell(methodNumber),
    METHODS.map(
      (name, index) => `${index + 1} = ${t(`study.methods.${name}`)}`,
    ).join(', '),
  );
}

export function addReportTable(
  sheet: SheetBuilder,
  table: ReportTable,
  unit: TimeUnit,
): void {
  if (table.rows.length > 0) {
    sheet.addRow();
    sheet.addRow(table.title.toUpperCase());
    sheet.addRow(...table.headers);
    table.rows.forEach(row =>
      sheet.addRow(
        ...row.map(value =>
          typeof value === 'number' ? createTimeCell(value, unit) : value,
        ),
      ),
    );
  }
}
