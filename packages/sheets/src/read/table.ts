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

/** No timesheet is this wide, and the cut keeps a hostile row from filling the memory. */
export const MAX_COLUMNS = 100;

/** Room for a title, a header and totals, on top of the rows that the limit counts. */
export const SPARE_ROWS = 100;

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
