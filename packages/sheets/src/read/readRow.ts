import { HOUR, MINUTE, parseHours } from '@shiftpay/engine';
import { limits, shiftProblem, type Instant, type Shift } from '@shiftpay/records';

import { breakMinutesOf } from '../shiftRow';
import type { BreakUnits } from './breakLength';
import { cellOf, cellsOf, TOTAL, type DataRow } from './dataRows';
import { readMoment } from './moment';
import { BadRow, type RowPlace } from './problems';
import { withBreaks } from './rowBreak';
import { rowSpans, timePairs, type RowContext } from './rowSpans';
import { isBlank } from './table';
import { nameInCell } from './workplaceName';

export interface ReadShift
  extends RowPlace, Pick<Shift, 'start' | 'breaks' | 'breakMinutes' | 'note'> {
  /** Empty where the file names none. */
  workplace: string;
  end: Instant;
}

/** A total with no label: too many hours for a time of day. */
const SUM_OF_HOURS = /^(([3-9]\d|\d{3,4})[:.,]\d[\d:]*)?$/;
/** Two fields in one cell: a line with another delimiter, or with a stray quote. */
const UNSPLIT = /\d:\d\d"?\s*[,;\t|]\s*"?\d/;
const HOURS_TOLERANCE = 2 * MINUTE;

/** A title, a name or a total: a row with no date, whose time columns hold no pair of times. */
function isCaption(row: DataRow, pairs: [string, string][]): boolean {
  const date = cellOf(row, 'date');
  if (TOTAL.test(date)) return true;
  if (readMoment(date)?.date) return false;
  const moments = pairs.flat().map(readMoment);
  if (moments.every(Boolean)) return false;
  if (date === '' && pairs.flat().every((text) => SUM_OF_HOURS.test(text))) return true;
  if (row.cells.some((cell) => TOTAL.test(cell.trim()))) return !moments.some((at) => at?.date);
  return !pairs.flat().some((text) => /\d[:.]\d|^\d+$/.test(text) && !/\p{L}{3}/u.test(text));
}

function noteOf(row: DataRow): string {
  const last = row.columns.length - 1;
  if (row.columns[last] !== 'note') return cellsOf(row, 'note')[0] ?? '';
  // Commas in a last column that was typed without quotes.
  const [note = '', ...spilled] = row.cells.slice(last);
  return [note, ...spilled.filter((cell) => !isBlank(cell))].join(',');
}

/** The hours column may leave breaks in or out, and may be decimal, h.mm or seconds. */
function hoursAgree(text: string, shifts: readonly ReadShift[]): boolean {
  const stated = parseHours(text);
  if (!stated.ok) return true;
  const whole = shifts.reduce((sum, { start, end }) => sum + end - start, 0);
  const paused = shifts.reduce((sum, shift) => sum + breakMinutesOf(shift) * MINUTE, 0);
  const asClock = parseHours(text.replace(/[.,]/, ':'));
  const readings = [stated.value, stated.value / HOUR, asClock.ok ? asClock.value : NaN];
  return [whole, whole - paused].some((length) =>
    readings.some((reading) => Math.abs(reading - length) <= HOURS_TOLERANCE),
  );
}

/** Nothing for a row that tells of no shift. Throws `BadRow`. */
export function readRow(context: RowContext, units: BreakUnits): ReadShift[] {
  const { row } = context;
  const pairs = timePairs(row);
  const hours = cellOf(row, 'hours');
  if (row.broken) throw new BadRow('unreadableRow', row.cells.join(' '));
  if (pairs.length === 0 || isCaption(row, pairs)) {
    const unsplit = row.cells.find((cell) => UNSPLIT.test(cell));
    if (unsplit) throw new BadRow('unreadableRow', unsplit);
    if (/[1-9]/.test(hours) && readMoment(cellOf(row, 'date'))?.date) {
      context.notice('hoursOnly', hours);
    }
    return [];
  }

  const workplace = nameInCell(cellsOf(row, 'workplace')[0] ?? '');
  const note = noteOf(row);
  if (workplace.length > limits.nameLength) throw new BadRow('nameTooLong', workplace);
  if (note.length > limits.noteLength) throw new BadRow('noteTooLong', note);

  const spans = withBreaks(rowSpans(pairs, context), units, context);
  const shifts = spans.map((span, index): ReadShift => {
    const times = pairs[index]?.join(' - ') ?? '';
    const problem = shiftProblem({ ...span, tips: 0, cashTips: 0 });
    if (problem === 'endBeforeStart' || problem === 'tooLong') throw new BadRow(problem, times);
    if (problem) throw new BadRow('breakOutsideShift', times);
    if (span.end - span.start > limits.usualShiftSeconds) context.notice('veryLong', times);
    const { sheet, line } = row;
    return { sheet, line, workplace, ...span, note: index ? '' : note };
  });
  if (!hoursAgree(hours, shifts)) context.notice('hoursDiffer', hours);
  return shifts;
}
