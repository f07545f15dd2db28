import { cleanTyped, DAY, HOUR, MINUTE, parseHours } from '@shiftpay/engine';
import type { Seconds } from '@shiftpay/records';

import { cellsOf, type DataRow } from './dataRows';
import { BadRow } from './problems';

/** `clock` is hours with minutes after the point, and `days` a time cell that lost its format. */
type Unit = 'minutes' | 'hours' | 'clock' | 'days';

/** What a bare number means in each kind of break column. Null where the file has none. */
export type BreakUnits = Record<'breakMinutes' | 'breakHours' | 'break', Unit | null>;

export const NO_BREAK = /^(-*|no|none|n\/?a|null|אין|ללא|לא)$/i;
const NUMBER = /^(\d{1,4}[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const MINUTES_WORD = / ?(m|mins?|minutes?|דקות|דק|ד)['׳.]?$/i;
const HOURS_WORD = / ?(h|hrs?|hours?|שעות|שעה|ש)['׳.]?$/i;
const minutesInWords = new Map([
  ['רבע שעה', 15],
  ['חצי שעה', 30],
  ['שעה', 60],
  ['שעה וחצי', 90],
  ['שעתיים', 120],
]);
const LONGEST_BREAK_HOURS = 4;
const ROUND_BREAK = 5 * MINUTE;

function numberIn(text: string): number {
  return text.length <= 30 && NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function secondsOf(number: number, unit: Unit): Seconds {
  if (unit === 'minutes') return Math.round(number * MINUTE);
  if (unit === 'days') return Math.round(number * DAY);
  if (unit === 'clock') {
    const minutes = Math.round((number % 1) * 1e6) / 1e4;
    return minutes < 60 ? Math.floor(number) * HOUR + minutes * MINUTE : NaN;
  }
  // Decimal hours are minutes rounded by whoever printed them: 0.33 is twenty.
  return Math.round(number * 60) * MINUTE;
}

const plainText = (cell: string): string => cleanTyped(cell).replace(/^'| ?\([^(]*\)$/g, '');

/** Decimal hours, unless only another reading makes every break a round one: 0.30 and 0.45. */
function hoursUnit(numbers: readonly number[]): Unit {
  const isRound = (length: Seconds): boolean =>
    length % ROUND_BREAK === 0 && length > 0 && length <= LONGEST_BREAK_HOURS * HOUR;
  const fits = (unit: Unit): boolean => numbers.every((one) => isRound(secondsOf(one, unit)));
  return (['hours', 'clock', 'days'] as const).find(fits) ?? 'hours';
}

/** From the whole file. Under a header with no unit, numbers are minutes if any is over four. */
export function breakUnitsOf(rows: readonly DataRow[]): BreakUnits {
  const unitOf = (role: 'break' | 'breakHours'): Unit | null => {
    const cells = new Set(rows.flatMap((row) => (row.timed ? cellsOf(row, role) : [])));
    const numbers = [...cells].map((cell) => numberIn(plainText(cell))).filter((one) => one > 0);
    if (numbers.length === 0) return null;
    const inMinutes = role === 'break' && numbers.some((one) => one > LONGEST_BREAK_HOURS);
    return inMinutes ? 'minutes' : hoursUnit(numbers);
  };
  return { breakMinutes: 'minutes', breakHours: unitOf('breakHours'), break: unitOf('break') };
}

/** Throws `BadRow`. */
export function breakLength(cell: string, bareUnit: Unit | null): Seconds {
  const text = plainText(cell);
  if (NO_BREAK.test(text)) return 0;
  const inWords = minutesInWords.get(text);
  if (inWords) return inWords * MINUTE;

  const digits = text.replace(MINUTES_WORD, '').replace(HOURS_WORD, '');
  const asClock = digits.includes(':') ? parseHours(digits) : null;
  const named = MINUTES_WORD.test(text) ? 'minutes' : 'hours';
  const unit = digits === text ? (bareUnit ?? 'minutes') : named;
  const length = asClock?.ok ? asClock.value : secondsOf(numberIn(digits), unit);
  if (Number.isNaN(length)) throw new BadRow('notABreak', text);
  return length;
}
