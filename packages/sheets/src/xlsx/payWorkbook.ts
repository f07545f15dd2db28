import {
  DAY,
  dayAt,
  firstDayOf,
  HOUR,
  MINUTE,
  percentText,
  timeOfDayAt,
  type Day,
} from '@shiftpay/engine';
import type { Agorot, Instant, Seconds, Shift } from '@shiftpay/records';
import { writeXlsx } from 'hucre/xlsx';

import { endText, needsEndDate, needsOffset, startText } from '../csv/shiftTimes';
import { amountLines, type AmountLine, type PayslipRow, type RatedHours } from '../payslipRow';
import { breakMinutesOf, shiftHeaders, type ShiftRow } from '../shiftRow';
import { EXCEL_EPOCH } from './serialDates';
import { sheetOf, type Column, type Entry } from './sheetOf';

export interface RatedShiftRow extends ShiftRow {
  hours: readonly RatedHours[];
}

const amountHeaders: Record<AmountLine, string> = {
  absences: 'היעדרויות בתשלום',
  tips: 'טיפים',
  travel: 'נסיעות',
  additions: 'תוספות',
  gross: 'ברוטו',
  incomeTax: 'מס הכנסה',
  nationalInsurance: 'ביטוח לאומי',
  healthTax: 'מס בריאות',
  pension: 'פנסיה',
  studyFund: 'קרן השתלמות',
  deductions: 'ניכויים אחרים',
  net: 'נטו משוער',
};

const DATE = 'dd/mm/yyyy';
const DISCLAIMER = 'הערכה בלבד, לא תלוש רשמי ולא ייעוץ מס';

const money = (amount: Agorot): Entry => ({ value: amount / 100, format: '#,##0.00' });
const hours = (length: Seconds): Entry => ({ value: length / HOUR, format: '0.00' });
const date = (day: Day, format: string): Entry => ({ value: day - EXCEL_EPOCH, format });

function clock(at: Instant, withDate = false): Entry {
  const format = at % MINUTE === 0 ? 'hh:mm' : 'hh:mm:ss';
  const value = timeOfDayAt(at) / DAY;
  return withDate
    ? { value: dayAt(at) - EXCEL_EPOCH + value, format: `${DATE} ${format}` }
    : { value, format };
}

// A time cell cannot tell apart the two passes of autumn's repeated hour, so the second is text.
function startEntry({ start }: Shift): Entry {
  return needsOffset(start) ? startText(start) : clock(start);
}

function endEntry({ start, end }: Shift): Entry {
  if (end === null) return '';
  return needsOffset(end, start) ? endText(start, end) : clock(end, needsEndDate(start, end));
}

function column<Row>(header: string, entry: (row: Row) => Entry, width = 13): Column<Row> {
  return { header, entry, width: Math.max(width, header.length + 2) };
}

/** One for each rate that was worked. */
function rateColumns<Row extends { hours: readonly RatedHours[] }>(
  rows: readonly Row[],
): Column<Row>[] {
  const rates = new Set(rows.flatMap((row) => row.hours.map(({ rate }) => rate)));
  return [...rates]
    .sort((a, b) => a - b)
    .map((rate) =>
      column(`שעות בתעריף ${percentText(rate)}%`, (row) =>
        hours(row.hours.reduce((sum, part) => sum + (part.rate === rate ? part.seconds : 0), 0)),
      ),
    );
}

function shiftColumns(rows: readonly RatedShiftRow[]): Column<RatedShiftRow>[] {
  return [
    column(shiftHeaders.workplace, ({ workplace }) => workplace, 20),
    column(shiftHeaders.date, ({ shift }) => date(dayAt(shift.start), DATE)),
    column(shiftHeaders.start, ({ shift }) => startEntry(shift)),
    column(shiftHeaders.end, ({ shift }) => endEntry(shift), 19),
    column(shiftHeaders.breakMinutes, ({ shift }) => ({
      value: breakMinutesOf(shift),
      format: 'General',
    })),
    column(shiftHeaders.hours, ({ paidSeconds }) => hours(paidSeconds)),
    ...rateColumns(rows),
    column(shiftHeaders.gross, ({ gross }) => money(gross)),
    column(shiftHeaders.note, ({ shift }) => shift.note, 40),
  ];
}

function payslipColumns(rows: readonly PayslipRow[]): Column<PayslipRow>[] {
  return [
    column(shiftHeaders.workplace, ({ workplace }) => workplace, 20),
    column('חודש', ({ month }) => date(firstDayOf(month), 'mm/yyyy')),
    ...rateColumns(rows),
    column('שכר שעות', (row) => money(row.hours.reduce((sum, { amount }) => sum + amount, 0))),
    ...amountLines.map((line) =>
      column<PayslipRow>(amountHeaders[line], (row) => money(row[line])),
    ),
    column('שיעורי המס של שנת', ({ ratesYear }) => ({ value: ratesYear, format: '0' })),
    column(shiftHeaders.note, () => DISCLAIMER, DISCLAIMER.length),
  ];
}

/** The shifts, oldest first, on a sheet that can be imported again; then the payslips. */
export async function payWorkbook(
  shifts: readonly RatedShiftRow[],
  payslips: readonly PayslipRow[],
): Promise<Uint8Array> {
  const inOrder = [...shifts].sort((a, b) => a.shift.start - b.shift.start);
  return writeXlsx({
    sheets: [
      sheetOf('משמרות', shiftColumns(inOrder), inOrder),
      sheetOf('תלושים', payslipColumns(payslips), payslips),
    ],
  });
}
