import { cleanTyped } from '@shiftpay/engine';

import { blocksOf, headerColumns, type Columns } from './columns';
import type { ColumnRole } from './headerNames';
import { readMoment } from './moment';
import { daysRunOneWay, periodIn, yearIn, type Period } from './period';
import type { RowPlace } from './problems';
import { MAX_ROWS, type Table, type TableRow } from './table';

/** A row under a header, with the columns and the title's period in force there. */
export interface DataRow extends TableRow, RowPlace {
  columns: Columns;
  period: Period | null;
  /** Its start or end looks like a time, which that of a title or a day off does not. */
  timed: boolean;
}

export const TOTAL =
  /^(סה["״']{0,2}כ|סך הכו?ל|סיכום|ממוצע|((grand |sub ?)?totals?|sum|average)\b)/i;

type Cells = Pick<DataRow, 'cells' | 'columns'>;

export function cellsOf({ cells, columns }: Cells, role: ColumnRole): string[] {
  const found: string[] = [];
  columns.forEach((held, index) => held === role && found.push(cells[index] ?? ''));
  return found;
}

export function cellOf({ cells, columns }: Cells, role: ColumnRole): string {
  const index = columns.indexOf(role);
  const cell = index < 0 ? '' : cells[index];
  return cell ? cleanTyped(cell) : '';
}

function holdsTime(row: Cells): boolean {
  return (['start', 'end', 'range'] as const).some((role) =>
    cellsOf(row, role).some((cell) => /^[^\p{L}]*\d|\d:\d/u.test(cell)),
  );
}

/** A total or a note may name a month that the rows below it are not for. */
function titleIn({ cells, columns }: Cells, belowHeader: boolean): string {
  const text = cleanTyped(cells.filter((_, index) => columns[index] !== 'note').join(' '));
  return belowHeader && TOTAL.test(text) ? '' : text;
}

function dropDoubtfulPeriods(rows: readonly DataRow[]): void {
  const groups = new Map<Period, DataRow[]>();
  for (const row of rows) {
    if (!row.period || !row.timed) continue;
    if (!groups.has(row.period)) groups.set(row.period, []);
    groups.get(row.period)?.push(row);
  }
  for (const [period, group] of groups) {
    const dates = group.map((row) => cellOf(row, 'date'));
    if (!daysRunOneWay(dates, period)) for (const row of group) row.period = null;
  }
}

/**
 * A header may come again, with other columns, wherever a new month or sheet begins. A sheet with
 * no header is passed over. Columns that the worker `pointed` at hold from the first row with a time.
 * Null past the limit on rows, where a row counts once for each month set side by side on it.
 */
export function dataRows(
  tables: readonly Table[],
  pointed?: Columns,
): { rows: DataRow[]; headed: boolean } | null {
  const found: DataRow[] = [];
  let headed = false;
  for (const { name, rows } of tables) {
    const sheet = tables.length > 1 ? name : null;
    let period = periodIn(name ?? '') ?? yearIn(name ?? '');
    let columns = pointed ?? [];
    let blocks: Columns[] = [];
    for (const [index, row] of rows.entries()) {
      const { line, cells, broken } = row;
      const timed = holdsTime({ cells, columns });
      const header = timed ? null : headerColumns(row, rows[index - 1]);
      if (header) {
        columns = pointed ?? header;
        blocks = blocksOf(columns);
        headed = true;
        if (!broken) continue;
      } else if (timed) {
        if (blocks.length === 0 && cells.some((cell) => readMoment(cell))) {
          blocks = blocksOf(columns);
        }
      } else {
        const title = titleIn({ cells, columns }, blocks.length > 0);
        // Below the header, a number alone is likelier an amount than a year.
        period = periodIn(title) ?? period ?? (blocks.length === 0 ? yearIn(title) : null);
      }
      for (const block of blocks) {
        found.push({ line, cells, broken, sheet, columns: block, period, timed });
      }
      if (found.length > MAX_ROWS) return null;
    }
  }
  dropDoubtfulPeriods(found);
  return { rows: found, headed };
}
