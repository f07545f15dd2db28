import { fileLimits } from '../limits';

export interface TableRow {
  line: number;
  cells: readonly string[];
  /** A quote opened here and swallowed the lines after it. */
  broken?: boolean;
}

/** A sheet's rows that hold anything, as text. Every source is read into this one shape. */
export interface Table {
  name: string | null;
  rows: readonly TableRow[];
}

export const MAX_COLUMNS = 100;
const MAX_CELL_LENGTH = 2000;
export const MAX_LINE_LENGTH = MAX_COLUMNS * MAX_CELL_LENGTH;

/** No timesheet is this wide, and a cell this long is refused or unused even after the cut. */
export function cutCells<Cell>(row: readonly Cell[], textOf: (cell: Cell) => string): string[] {
  return row.slice(0, MAX_COLUMNS).map((cell) => textOf(cell).slice(0, MAX_CELL_LENGTH));
}

/** With room for titles, headers and totals, on top of the rows that the limit counts. */
export const MAX_ROWS = fileLimits.rows + 100;
/** A spreadsheet's last row. Blank lines do not count as rows, but they have this limit. */
export const MAX_LINES = 1_048_576;

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
