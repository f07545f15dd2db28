import { cleanTyped } from '@shiftpay/engine';

import { headerColumns, type Columns } from './columns';
import type { ColumnRole } from './headerNames';
import { readMoment } from './moment';
import type { RowPlace } from './problems';
import type { Table, TableRow } from './table';

/** A row under a header, with the columns in force there. */
export interface DataRow extends TableRow, RowPlace {
  columns: Columns;
}

export function cellsOf({ cells, columns }: DataRow, role: ColumnRole): string[] {
  const found: string[] = [];
  columns.forEach((held, index) => held === role && found.push(cells[index] ?? ''));
  return found;
}

export function cellOf({ cells, columns }: DataRow, role: ColumnRole): string {
  const index = columns.indexOf(role);
  const cell = index < 0 ? '' : cells[index];
  return cell ? cleanTyped(cell) : '';
}

function holdsTime(row: DataRow): boolean {
  return (['start', 'end', 'range'] as const).some((role) =>
    /^[^\p{L}]*\d|\d:\d/u.test(cellOf(row, role)),
  );
}

/**
 * A header may come again, with other columns, wherever a new month or sheet begins. A sheet with
 * no header is passed over. Columns that the worker `pointed` at hold from the first row with a time.
 */
export function dataRows(
  tables: readonly Table[],
  pointed?: Columns,
): { rows: DataRow[]; headed: boolean } {
  const found: DataRow[] = [];
  let headed = false;
  for (const { name: sheet, rows } of tables) {
    let columns: Columns | null = null;
    for (const row of rows) {
      const candidate: DataRow = { ...row, sheet, columns: columns ?? pointed ?? [] };
      const timed = holdsTime(candidate);
      const header = timed ? null : headerColumns(row);
      if (header) {
        columns = pointed ?? header;
        headed = true;
        if (row.broken) found.push(candidate);
      } else if (columns || (timed && row.cells.some((cell) => readMoment(cell)))) {
        columns = candidate.columns;
        found.push(candidate);
      }
    }
  }
  return { rows: found, headed };
}
