import type { Instant, Seconds } from '@shiftpay/records';

import { sharedSeconds, type Interval } from '../time/interval';
import { instantOn } from '../time/jerusalem';
import type { RatedShift, WorkDay } from './workDay';

/** Visits each stretch from `from` to `to` on the clock that touches a work day. It may cross midnight. */
export function eachWindow(
  workDay: WorkDay,
  from: Seconds,
  to: Seconds,
  visit: (start: Instant, end: Instant) => unknown,
): void {
  const overnight = to < from ? 1 : 0;
  const { start: opens, end: closes } = workDay;
  for (let day = workDay.day - overnight, end = opens; end < closes; day++) {
    end = instantOn(day + overnight, to);
    if (end <= opens) continue;
    const start = instantOn(day, from);
    if (start < closes) visit(start, end);
  }
}

function paidSecondsIn({ shifts }: WorkDay, start: Instant, end: Instant): Seconds {
  let seconds = 0;
  for (let nth = 0; nth < shifts.length; nth++) {
    const { paid } = shifts[nth] as RatedShift;
    for (let part = 0; part < paid.length; part++)
      seconds += sharedSeconds(paid[part] as Interval, start, end);
  }
  return seconds;
}

export function paidSecondsBetween(workDay: WorkDay, from: Seconds, to: Seconds): Seconds {
  let seconds = 0;
  eachWindow(workDay, from, to, (start, end) => (seconds += paidSecondsIn(workDay, start, end)));
  return seconds;
}
