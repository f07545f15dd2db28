import { cleanTyped, HOUR, MINUTE, parseHours, type Interval } from '@shiftpay/engine';
import type { Seconds, Shift } from '@shiftpay/records';

import { cellOf, cellsOf, type DataRow } from './dataRows';
import { BadRow } from './problems';
import { instantFrom, type RowContext } from './rowSpans';

export type BreakUnit = 'minutes' | 'hours';

const NONE = /^(-*|no|none|n\/?a|null|אין|ללא|לא)$/i;
const MINUTES_WORD = / ?(m|mins?|minutes?|דקות|דק|ד)['׳.]?$/i;
const HOURS_WORD = / ?(h|hrs?|hours?|שעות|שעה|ש)['׳.]?$/i;
const LONGEST_BREAK_IN_HOURS = 4 * HOUR;

/** Under a header with no unit, bare numbers are hours when none of them is over four. */
export function bareBreakUnit(rows: readonly DataRow[]): BreakUnit | null {
  const lengths = rows.flatMap((row) => {
    const text = cellOf(row, 'break');
    const length = parseHours(text);
    return length.ok && length.value > 0 && !text.includes(':') ? [length.value] : [];
  });
  if (lengths.length === 0) return null;
  return lengths.every((length) => length <= LONGEST_BREAK_IN_HOURS) ? 'hours' : 'minutes';
}

function lengthIn(cell: string, unit: BreakUnit): Seconds {
  const text = cleanTyped(cell).replace(/^'/, '');
  if (NONE.test(text)) return 0;
  const number = text.replace(MINUTES_WORD, '').replace(HOURS_WORD, '');
  const length = parseHours(number.replace(/([.,]\d{6})\d+$/, '$1'));
  if (!length.ok) throw new BadRow('notABreak', text);
  const inMinutes = MINUTES_WORD.test(text) || (unit === 'minutes' && !HOURS_WORD.test(text));
  if (number.includes(':')) return length.value;
  // Decimal hours are minutes rounded by whoever printed them: 0.33 is twenty.
  return inMinutes ? Math.round(length.value / MINUTE) : Math.round(length.value / MINUTE) * MINUTE;
}

/** Throws `BadRow`. */
export function rowBreak(
  row: DataRow,
  { start, end }: Interval,
  bareUnit: BreakUnit,
  context: RowContext,
): Pick<Shift, 'breaks' | 'breakMinutes'> {
  const [from, to] = [cellOf(row, 'breakStart'), cellOf(row, 'breakEnd')];
  if (!NONE.test(from) || !NONE.test(to)) {
    if (NONE.test(from) || NONE.test(to)) throw new BadRow('notABreak', from + to);
    const breakStart = instantFrom(from, start, context);
    const pause = { start: breakStart, end: instantFrom(to, breakStart, context), paid: false };
    if (pause.end > pause.start) return { breaks: [pause], breakMinutes: 0 };
  }

  // Two columns in different units tell of one break; two in the same unit, of two breaks.
  const units = { breakMinutes: 'minutes', breakHours: 'hours', break: bareUnit } as const;
  const role = (['breakMinutes', 'breakHours', 'break'] as const).find((name) =>
    row.columns.includes(name),
  );
  const cells = role ? cellsOf(row, role) : [];
  const seconds = cells.reduce((sum, cell) => sum + lengthIn(cell, units[role ?? 'break']), 0);
  if (end > start && seconds >= end - start) throw new BadRow('breakTooLong', cells.join(' '));
  if (seconds % MINUTE === 0) return { breaks: [], breakMinutes: seconds / MINUTE };
  const middle = start + Math.floor((end - start - seconds) / 2);
  return { breaks: [{ start: middle, end: middle + seconds, paid: false }], breakMinutes: 0 };
}
