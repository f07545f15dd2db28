import { parsed, refused, type Parsed } from '@shiftpay/engine';
import { unzipSync } from 'fflate';
import { readXls, readXlsx, type CellValue, type Sheet } from 'hucre/xlsx';

import { fileLimits } from '../limits';
import type { FileProblem } from './problems';
import {
  cutCells,
  isBlank,
  MAX_COLUMNS,
  MAX_LINES,
  MAX_ROWS,
  type Table,
  type TableRow,
} from './table';

type WorkbookFormat = 'xlsx' | 'xls';

/** CV is the last of `MAX_COLUMNS`. */
const READ_RANGE = `A1:CV${MAX_LINES}`;
/** Opening a sheet has a cost of its own, so thousands of empty ones are refused too. */
const LEAST_SHEET_LINES = 2000;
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

function tableOf({ name, rows, merges = [] }: Sheet): Table {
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
    if (row.every((value) => value === null)) return;
    const cells = cutCells(row, cellText);
    if (!cells.every(isBlank)) filled.push({ line: index + 1, cells });
  });
  return { name, rows: filled };
}

const isShown = ({ hidden, veryHidden }: Partial<Sheet>): boolean => !hidden && !veryHidden;

/** One at a time, since the reader fills in every cell up to a sheet's farthest, however empty. */
async function shownSheets(bytes: Uint8Array): Promise<(() => Promise<Sheet[]>)[]> {
  const indexes: number[] = [];
  await readXlsx(bytes, {
    sheets(sheet, index) {
      if (isShown(sheet)) indexes.push(index);
      return false;
    },
  });
  return indexes.map(
    (index) => async () => (await readXlsx(bytes, { sheets: [index], range: READ_RANGE })).sheets,
  );
}

async function readTables(
  bytes: Uint8Array,
  format: WorkbookFormat,
): Promise<Parsed<Table[], FileProblem>> {
  if (format === 'xlsx' && unpackedSize(bytes) > fileLimits.timesheetBytes) {
    return refused('tooLargeUnpacked');
  }
  const wholeXls = async (): Promise<Sheet[]> => (await readXls(bytes)).sheets.filter(isShown);
  const tables: Table[] = [];
  let [rows, lines] = [0, 0];
  for (const read of format === 'xlsx' ? await shownSheets(bytes) : [wholeXls]) {
    for (const sheet of await read()) {
      const table = tableOf(sheet);
      rows += table.rows.length;
      lines += Math.max(sheet.rows.length, LEAST_SHEET_LINES);
      if (rows > MAX_ROWS || lines > 2 * MAX_LINES) return refused('tooManyRows');
      if (table.rows.length > 0) tables.push(table);
    }
  }
  return rows === 0 ? refused('empty') : parsed(tables);
}

export function workbookTables(
  bytes: Uint8Array,
  format: WorkbookFormat,
): Promise<Parsed<Table[], FileProblem>> {
  return readTables(bytes, format).catch(() => refused('unreadableWorkbook'));
}
