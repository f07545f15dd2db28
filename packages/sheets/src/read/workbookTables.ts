import { parsed, refused, type Parsed } from '@shiftpay/engine';
import { unzipSync } from 'fflate';
import { readXls, readXlsx, type CellValue, type Sheet } from 'hucre/xlsx';

import { fileLimits } from '../limits';
import type { FileProblem } from './problems';
import { cutCells, isBlank, MAX_COLUMNS, SPARE_ROWS, type Table, type TableRow } from './table';

const MAX_ROWS = fileLimits.rows + SPARE_ROWS;
/** Excel keeps a time of day as a date at the start of its calendar, in 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const EMPTY_PART_BYTES = 8;

/** By the zip's own directory, with nothing unpacked. The reader holds each part to its entry. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      // The reader would take a size of zero for "no limit".
      total += originalSize === 0 && size > EMPTY_PART_BYTES ? Infinity : originalSize;
      return false;
    },
  });
  return total;
}

function cellText(value: CellValue | undefined): string {
  if (value instanceof Date) {
    const stamp = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '';
    const time = stamp.slice(11, 19);
    if (value.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
    return `${stamp.slice(0, 10)} ${time}`;
  }
  // All its digits mark a fraction of a day: a time cell that lost its format.
  if (typeof value === 'number' && value > 0 && value < 1) return value.toFixed(6);
  return String(value ?? '');
}

function tableOf({ name, rows, merges = [] }: Sheet, named: boolean): Table {
  // One date or workplace is often merged down over several shifts.
  const mergedDown = merges.filter(({ startCol, endCol }) => startCol === endCol);
  let room = rows.length * MAX_COLUMNS;
  for (const { startRow, endRow, startCol } of mergedDown) {
    for (const row of rows.slice(startRow + 1, endRow + 1)) {
      if (room-- < 0) throw new Error('Merged ranges overlap');
      if (startCol < row.length) row[startCol] = rows[startRow]?.[startCol] ?? null;
    }
  }
  const filled: TableRow[] = [];
  rows.forEach((row, index) => {
    const cells = cutCells(row, cellText);
    if (!cells.every(isBlank)) filled.push({ line: index + 1, cells });
  });
  return { name: named ? name : null, rows: filled };
}

export async function workbookTables(
  bytes: Uint8Array,
  format: 'xlsx' | 'xls',
): Promise<Parsed<Table[], FileProblem>> {
  let tables: Table[];
  try {
    if (format === 'xlsx' && unpackedSize(bytes) > fileLimits.timesheetBytes) {
      return refused('tooLargeUnpacked');
    }
    const workbook = await (format === 'xlsx' ? readXlsx : readXls)(bytes);
    const shown = workbook.sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden);
    tables = shown
      .map((sheet) => tableOf(sheet, shown.length > 1))
      .filter(({ rows }) => rows.length > 0);
  } catch {
    return refused('unreadableWorkbook');
  }
  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > MAX_ROWS) return refused('tooManyRows');
  return rowCount === 0 ? refused('empty') : parsed(tables);
}
