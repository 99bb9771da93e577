import { utils, type CellObject, type WorkSheet } from 'xlsx';

/** A string becomes a text cell, whatever it starts with. */
export type Cell = CellObject | string | null;

type RowFactory = (rowNumber: number) => Cell[];

function toCellObject(cell: CellObject | string): CellObject {
  const cellObject: CellObject =
    typeof cell === 'string' ? { t: 's', v: cell } : cell;
  // A spreadsheet reads `_x0041_` in a text as an escaped character.
  return typeof cellObject.v === 'string'
    ? {
        ...cellObject,
        v: cellObject.v.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_'),
      }
    : cellObject;
}

/** Collects rows by name and builds their cells last, so that a formula can refer to a later row. */
export class SheetBuilder {
  readonly name: string;
  private readonly columnWidths: number[];
  private readonly rowFactories: RowFactory[] = [];
  private readonly rowNumbers = new Map<string, number>();

  constructor(name: string, columnWidths: number[]) {
    this.name = name;
    this.columnWidths = columnWidths;
  }

  addRow(...cells: Cell[]): void {
    this.rowFactories.push(() => cells);
  }

  addNamedRow(rowName: string, createCells: RowFactory): void {
    this.rowNumbers.set(rowName, this.rowFactories.push(createCells));
  }

  /** Adds a label in column A with its value in column B. */
  addField(
    fieldName: string,
    label: string,
    createCell: () => Cell,
    remark?: string,
  ): void {
    this.addNamedRow(fieldName, () => [label, createCell(), remark ?? null]);
  }

  getRowNumber(rowName: string): number {
    const rowNumber = this.rowNumbers.get(rowName);
    if (rowNumber === undefined) {
      throw new Error(`Sheet "${this.name}" has no row named "${rowName}".`);
    }
    return rowNumber;
  }

  getFieldAddress(fieldName: string): string {
    return `$B$${this.getRowNumber(fieldName)}`;
  }

  /** Returns `address` as a formula on another sheet must write it. */
  qualifyAddress(address: string): string {
    return `'${this.name}'!${address}`;
  }

  buildSheet(): WorkSheet {
    const sheet: WorkSheet = {};
    const columnNames = this.columnWidths.map((_, index) =>
      utils.encode_col(index),
    );
    this.rowFactories.forEach((createCells, rowIndex) => {
      createCells(rowIndex + 1).forEach((cell, columnIndex) => {
        if (cell) {
          sheet[`${columnNames[columnIndex]}${rowIndex + 1}`] =
            toCellObject(cell);
        }
      });
    });
    sheet['!ref'] =
      `A1:${columnNames[columnNames.length - 1]}${this.rowFactories.length}`;
    sheet['!cols'] = this.columnWidths.map(wch => ({ wch }));
    return sheet;
  }
}
