import type { Seconds, Shift } from '@shiftpay/records';

import { paidSpans } from '../../hours/paidTime';
import { shiftsIn } from '../../hours/workDay';
import type { Payslip } from '../../payslip/payslip';
import { HOUR, MINUTE } from '../../time/days';
import { totalLength } from '../../time/interval';
import type { Cause } from '../recompute';
import { distinctBy } from '../sets';

/** A cause that changes the hours paid, with the seconds that it loses. */
export interface Loss {
  cause: Cause;
  lost: Seconds;
}

const lengthOf = ({ start, end }: Shift): Seconds => (end ?? start) - start;
const hasNoBreak = ({ breaks, breakMinutes }: Shift): boolean =>
  breaks.length === 0 && breakMinutes === 0;
/** The law asks for a break from six hours of work. */
const BREAK_FROM = 6 * HOUR;

export function breaksDeducted(breakMinutes: number, from: Seconds = 2 * HOUR): Cause {
  return {
    id: 'breaksNotTaken',
    kind: 'fault',
    value: breakMinutes,
    form: String(from),
    question: 'noBreaks',
    shifts: (all) =>
      all.map((shift) =>
        hasNoBreak(shift) && lengthOf(shift) >= from ? { ...shift, breakMinutes } : shift,
      ),
  };
}

/** What is lost when 7:30 is taken for 7.30. */
export const lostAsDecimal = (length: Seconds): Seconds =>
  Math.floor((length % HOUR) / MINUTE) * 24;

export function shortened(shift: Shift, atStart: Seconds, atEnd: Seconds): Shift {
  return {
    ...shift,
    start: shift.start + atStart,
    end: shift.end === null ? null : shift.end - atEnd,
  };
}

/** Faults that leave hours out. */
export function timeFaults({ workDays, terms }: Payslip): Loss[] {
  const rated = shiftsIn(workDays);
  const missing = rated.map(({ shift, paidSeconds }): Loss => ({
    cause: {
      id: 'missingShift',
      kind: 'fault',
      form: shift.id,
      isolated: true,
      shifts: (all) => all.filter(({ id }) => id !== shift.id),
    },
    lost: paidSeconds,
  }));
  const unbrokenFrom = (from: Seconds) =>
    rated.filter(({ shift }) => hasNoBreak(shift) && lengthOf(shift) >= from).length;
  const breaks = distinctBy([2 * HOUR, BREAK_FROM, BREAK_FROM + 1], unbrokenFrom).flatMap((from) =>
    [30, 45, 60, 15, 20].map((minutes) => ({
      cause: breaksDeducted(minutes, from),
      lost: unbrokenFrom(from) * minutes * MINUTE,
    })),
  );
  const lostFrom = (shift: Shift) =>
    lostAsDecimal(totalLength(paidSpans(shift, shift.end ?? shift.start, terms.paidBreaks)));
  const decimals: Loss = {
    cause: {
      id: 'minutesAsDecimals',
      kind: 'fault',
      shifts: (all) => all.map((shift) => shortened(shift, 0, lostFrom(shift))),
    },
    lost: rated.reduce((sum, { shift }) => sum + lostFrom(shift), 0),
  };
  return [...missing, ...breaks, decimals].filter(({ lost }) => lost > 0);
}
