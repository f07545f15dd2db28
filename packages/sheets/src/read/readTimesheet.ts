import { parsed, refused, type Parsed } from '@shiftpay/engine';

import { fileLimits } from '../limits';
import { breakUnitsOf } from './breakLength';
import type { Columns } from './columns';
import { dataRows, type DataRow } from './dataRows';
import { DateOrderVote, type DateReading } from './dateOrder';
import { BadRow, type RowNotice, type RowProblem, type RowRemark } from './problems';
import { readRow, type ReadShift } from './readRow';
import type { Table } from './table';
import { plainName } from './workplaceName';
import type { DateOrder } from './writtenDate';

export interface Timesheet {
  shifts: ReadShift[];
  problems: RowRemark<RowProblem>[];
  notices: RowRemark<RowNotice>[];
  /** Days off, titles and totals under a header. */
  skippedRows: number;
  dates: DateReading | null;
  /** How bare numbers were taken under a break header that gives no unit. */
  bareBreaks: 'minutes' | 'hours' | null;
}

export interface ReadOptions {
  /** In place of the columns that the headers name. */
  columns?: Columns;
  dateOrder?: DateOrder;
  /** Awaited now and then with the share done, so that a screen can draw. */
  onProgress?(done: number): Promise<void> | void;
}

const ROWS_A_STEP = 500;
const VALUE_LENGTH = 40;

function remark<Code extends string>(row: DataRow, code: Code, text: string): RowRemark<Code> {
  const value = text.length > VALUE_LENGTH ? `${text.slice(0, VALUE_LENGTH)}…` : text;
  return { sheet: row.sheet, line: row.line, code, value };
}

/** One spelling for each workplace. A file that has only one often names it only once. */
function evenOutWorkplaces(shifts: readonly ReadShift[]): void {
  const keys = new Map<string, string>();
  const spellings = new Map<string, string>();
  for (const shift of shifts.filter(({ workplace }) => workplace !== '')) {
    const key = keys.get(shift.workplace) ?? plainName(shift.workplace);
    keys.set(shift.workplace, key);
    shift.workplace = spellings.get(key) ?? shift.workplace;
    spellings.set(key, shift.workplace);
  }
  const [only, other] = spellings.values();
  if (only !== undefined && other === undefined) for (const shift of shifts) shift.workplace = only;
}

function withoutRepeats({ shifts, notices }: Timesheet): ReadShift[] {
  const lines = new Map<string, number>();
  return shifts.filter(({ workplace, start, end, sheet, line }) => {
    const key = `${start} ${end} ${workplace}`;
    const first = lines.get(key);
    if (first === undefined) lines.set(key, line);
    else notices.push({ sheet, line, code: 'repeatedRow', value: String(first) });
    return first === undefined;
  });
}

/** `noColumns`: no header names a start and an end, so the worker has to point at them. */
export async function readTimesheet(
  tables: readonly Table[],
  { columns, dateOrder, onProgress }: ReadOptions = {},
): Promise<Parsed<Timesheet, 'noColumns' | 'tooManyRows'>> {
  const data = dataRows(tables, columns);
  if (!data) return refused('tooManyRows');
  const { rows, headed } = data;
  if (!headed && !columns) return refused('noColumns');

  const eachRow = async (pass: 0 | 1, visit: (row: DataRow) => void) => {
    for (const [index, row] of rows.entries()) {
      if (index % ROWS_A_STEP === ROWS_A_STEP - 1) {
        await onProgress?.((pass + index / rows.length) / 2);
      }
      visit(row);
    }
  };

  const vote = new DateOrderVote();
  await eachRow(0, (row) => vote.count(row));
  const units = breakUnitsOf(rows);
  const sheet: Timesheet = {
    shifts: [],
    problems: [],
    notices: [],
    skippedRows: 0,
    dates: vote.result(dateOrder),
    bareBreaks: units.break && (units.break === 'minutes' ? 'minutes' : 'hours'),
  };

  const order = sheet.dates?.order ?? 'dayFirst';
  // One row can hold dozens of shifts.
  const overLimit = (): boolean => sheet.shifts.length + sheet.problems.length > fileLimits.rows;
  await eachRow(1, (row) => {
    if (overLimit()) return;
    const notices: RowRemark<RowNotice>[] = [];
    const notice = (code: RowNotice, value: string) => notices.push(remark(row, code, value));
    try {
      const shifts = readRow({ row, order, notice }, units);
      if (shifts.length === 0) sheet.skippedRows++;
      sheet.shifts.push(...shifts);
      sheet.notices.push(...notices);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      sheet.problems.push(remark(row, error.code, error.value));
    }
  });
  if (overLimit()) return refused('tooManyRows');

  evenOutWorkplaces(sheet.shifts);
  return parsed({ ...sheet, shifts: withoutRepeats(sheet) });
}
