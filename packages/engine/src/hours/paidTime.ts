import type { Instant, Shift } from '@shiftpay/records';
import { limits } from '@shiftpay/records/limits';

import { MINUTE } from '../time/days';
import type { Interval } from '../time/interval';

/** A running shift ends now, but never before it began or past the limit. */
export function shiftEnd(shift: Pick<Shift, 'start' | 'end'>, now: Instant): Instant {
  return shift.end ?? Math.max(shift.start, Math.min(now, shift.start + limits.shiftSeconds));
}

const span = (start: Instant, end: Instant): Interval => ({ start, end });

function betweenBreaks(shift: Shift, end: Instant): Interval[] {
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

/** The shift up to `end`, less its unpaid breaks. A break given as minutes sits in the middle. */
export function paidSpans(shift: Shift, end: Instant, allBreaksPaid: boolean): Interval[] {
  const { start, breakMinutes } = shift;
  if (allBreaksPaid || (breakMinutes === 0 && shift.breaks.length === 0))
    return end > start ? [span(start, end)] : [];
  if (breakMinutes === 0) return betweenBreaks(shift, end);
  const length = breakMinutes * MINUTE;
  const from = start + Math.floor((end - start - length) / 2);
  const after = span(from + length, end);
  if (from > start) return [span(start, from), after];
  return end > after.start ? [after] : [];
}
