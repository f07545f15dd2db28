import type { Instant, Shift } from '@shiftpay/records';
import { limits } from '@shiftpay/records/limits';

import { MINUTE } from '../time/days';
import type { Interval } from '../time/interval';

/** A running shift ends now, but never before it began or past the limit. */
export function shiftEnd(shift: Pick<Shift, 'start' | 'end'>, now: Instant): Instant {
  return shift.end ?? Math.max(shift.start, Math.min(now, shift.start + limits.shiftSeconds));
}

const span = (start: Instant, end: Instant): Interval => ({ start, end });

/** The shift up to `end`, less its unpaid breaks. A break given as minutes sits in the middle. */
export function paidSpans(shift: Shift, end: Instant, allBreaksPaid: boolean): Interval[] {
  if (allBreaksPaid || (shift.breaks.length === 0 && shift.breakMinutes === 0)) {
    return end > shift.start ? [span(shift.start, end)] : [];
  }
  if (shift.breakMinutes > 0) {
    const from = shift.start + Math.floor((end - shift.start - shift.breakMinutes * MINUTE) / 2);
    const after = span(from + shift.breakMinutes * MINUTE, end);
    if (from > shift.start) return [span(shift.start, from), after];
    return end > after.start ? [after] : [];
  }
  const spans: Interval[] = [];
  let at = shift.start;
  const skip = (from: Instant, to: Instant): void => {
    const stop = Math.min(from, end);
    if (stop > at) spans.push(span(at, stop));
    at = Math.max(at, to);
  };
  for (const pause of shift.breaks) if (!pause.paid) skip(pause.start, pause.end ?? end);
  skip(end, end);
  return spans;
}
