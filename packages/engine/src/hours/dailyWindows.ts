import type { Instant, Seconds } from '@shiftpay/records';

import { sharedSeconds, type Interval } from '../time/interval';
import { dayAt, instantOn } from '../time/jerusalem';
import type { WorkDay } from './workDay';

/** Visits each stretch from `from` to `to` on the clock that touches `span`. It may cross midnight. */
export function eachWindow(
  span: Interval,
  from: Seconds,
  to: Seconds,
  visit: (start: Instant, end: Instant) => unknown,
): void {
  const overnight = to < from ? 1 : 0;
  for (
    let day = dayAt(span.start) - overnight, start;
    (start = instantOn(day, from)) < span.end;
    day++
  ) {
    const end = instantOn(day + overnight, to);
    if (end > span.start) visit(start, end);
  }
}

export function paidSecondsBetween({ shifts }: WorkDay, from: Seconds, to: Seconds): Seconds {
  let seconds = 0;
  shifts.forEach(({ paid }) =>
    paid.forEach((span) =>
      eachWindow(span, from, to, (start, end) => (seconds += sharedSeconds(span, start, end))),
    ),
  );
  return seconds;
}
