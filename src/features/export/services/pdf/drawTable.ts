import { sum } from 'd3-array';
import type { Task } from '../../../../domain/task';
import { UNIT_LABELS } from '../../../../domain/time/units';
import type { LabeledValue } from '../../../../shared/i18n/studyTexts';
import { lightColors } from '../../../../shared/theme/colors';
import type { ReportTable } from '../reportTables';
import { CONTENT_WIDTH, PAGE, type PageFlow } from './PageFlow';
import type { TextStyle } from './PdfCanvas';

const FONT_SIZE = 8;
const HEADER_FONT_SIZE = 7;
const MIN_FIRST_PAGE_ROW_COUNT = 3;
const LINE_HEIGHT = 10.5;
const PADDING_X = 4;
const PADDING_Y = 2.5;

interface TableColumn {
  title: string;
  /** Columns without a width share what the others leave. */
  width?: number;
  isNumeric?: boolean;
}

interface StyledCell {
  text: string;
  isStrong?: boolean;
  isStruck?: boolean;
  color?: string;
  fill?: string;
}

export type TableCell = string | StyledCell;

interface ColumnLayout {
  x: number;
  width: number;
  isNumeric?: boolean;
}

interface RowLayout {
  cells: { cell: StyledCell; style: TextStyle; lines: string[] }[];
  height: number;
}

export function toTotalRow(texts: string[]): TableCell[] {
  return texts.map(text => ({ text, isStrong: true, fill: lightColors.field }));
}

function layoutColumns(columns: TableColumn[]): ColumnLayout[] {
  const flexibleWidth =
    (CONTENT_WIDTH - sum(columns, column => column.width)) /
    columns.filter(column => !column.width).length;
  let nextX: number = PAGE.left;
  return columns.map(({ width = flexibleWidth, isNumeric }) => {
    nextX += width;
    return { x: nextX - width, width, isNumeric };
  });
}

function layoutRow(
  { canvas }: PageFlow,
  columns: ColumnLayout[],
  row: TableCell[],
  isHeader: boolean,
): RowLayout {
  const size = isHeader ? HEADER_FONT_SIZE : FONT_SIZE;
  let lineCount = 1;
  const cells = row.map((value, index) => {
    const cell = typeof value === 'string' ? { text: value } : value;
    const style: TextStyle = {
      size,
      weight: cell.isStrong ? 'semiBold' : 'regular',
      color: cell.color,
      align: columns[index].isNumeric ? 'right' : 'left',
    };
    const textWidth = columns[index].width - 2 * PADDING_X;
    // A number that is too wide is set smaller, since a wrapped one would be misread.
    if (columns[index].isNumeric && !isHeader) {
      style.size *= Math.min(
        1,
        textWidth / canvas.measureText(cell.text, style),
      );
      return { cell, style, lines: [cell.text] };
    }
    const lines = canvas.wrapText(cell.text, textWidth, style);
    lineCount = Math.max(lineCount, lines.length);
    return { cell, style, lines };
  });
  return { cells, height: lineCount * LINE_HEIGHT + 2 * PADDING_Y };
}

function drawRow(
  flow: PageFlow,
  columns: ColumnLayout[],
  { cells, height }: RowLayout,
): void {
  const { canvas, y } = flow;
  const firstLineY = y + PADDING_Y + LINE_HEIGHT / 2;
  cells.forEach(({ cell, style, lines }, index) => {
    const { x, width, isNumeric } = columns[index];
    const textX = isNumeric ? x + width - PADDING_X : x + PADDING_X;
    if (cell.fill) {
      canvas.fillBox({ x, y, width: width + 0.2, height }, cell.fill);
    }
    lines.forEach((line, lineIndex) =>
      canvas.drawText(line, textX, firstLineY + lineIndex * LINE_HEIGHT, style),
    );
    if (cell.isStruck) {
      const textWidth = canvas.measureText(lines[0], style);
      canvas.drawRule(
        isNumeric ? textX - textWidth : textX,
        firstLineY,
        textWidth,
        lightColors.text,
      );
    }
  });
  flow.y += height;
  canvas.drawRule(
    PAGE.left,
    flow.y,
    sum(columns, column => column.width),
  );
}

/** Draws a table that wraps long texts and repeats its header on each page. */
export function* drawTable(
  flow: PageFlow,
  columns: TableColumn[],
  rows: TableCell[][],
): Task<void> {
  const columnLayouts = layoutColumns(columns);
  const headerCells = columns.map(({ title }) => ({
    text: title,
    isStrong: true,
    color: lightColors.accent,
    fill: lightColors.accentSoft,
  }));
  const header = layoutRow(flow, columnLayouts, headerCells, true);
  flow.reserveHeight(
    header.height +
      Math.min(rows.length, MIN_FIRST_PAGE_ROW_COUNT) *
        (LINE_HEIGHT + 2 * PADDING_Y),
  );
  for (const [index, row] of rows.entries()) {
    const rowLayout = layoutRow(flow, columnLayouts, row, false);
    const isNewPage = flow.reserveHeight(
      rowLayout.height + (index === 0 ? header.height : 0),
    );
    if (isNewPage || index === 0) {
      drawRow(flow, columnLayouts, header);
    }
    drawRow(flow, columnLayouts, rowLayout);
    yield index / rows.length;
  }
  flow.y += 6;
}

/** Adds a heading that names the time unit of the table below it. */
export function addTimeHeading(
  flow: PageFlow,
  title: string,
  contentHeight?: number,
): void {
  flow.addHeading(
    `${title} (${UNIT_LABELS[flow.context.unit]})`,
    contentHeight,
  );
}

/** Draws nothing for a table without rows. `widths` holds a width or undefined for each column. */
export function* drawReportTable(
  flow: PageFlow,
  { title, headers, rows }: ReportTable,
  widths: (number | undefined)[],
): Task<void> {
  const { localizer, unit } = flow.context;
  if (rows.length > 0) {
    addTimeHeading(flow, title);
    yield* drawTable(
      flow,
      headers.map((header, index) => ({
        title: header,
        width: widths[index],
        isNumeric: typeof rows[0][index] === 'number',
      })),
      rows.map(row =>
        row.map(value =>
          typeof value === 'number' ? localizer.formatTime(value, unit) : value,
        ),
      ),
    );
  }
}

/** Draws nothing for an empty list. */
export function* drawValueList(
  flow: PageFlow,
  title: string,
  values: LabeledValue[],
): Task<void> {
  if (values.length > 0) {
    flow.y += 12;
    yield* drawTable(
      flow,
      [{ title }, { title: '', width: 110, isNumeric: true }],
      values.map(({ label, value, isTotal }) =>
        isTotal ? toTotalRow([label, value]) : [label, value],
      ),
    );
  }
}
