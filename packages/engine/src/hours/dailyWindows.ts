import type { Seconds } from '@shiftpay/records';

import { sharedSeconds, type Interval } from '../time/interval';
import { dayAt, instantOn } from '../time/jerusalem';
import type { WorkDay } from './workDay';

/** Each stretch from `from` to `to` on the clock that touches `span`. It may cross midnight. */
export function dailyWindows(span: Interval, from: Seconds, to: Seconds): Interval[] {
  const windows: Interval[] = [];
  const overnight = to < from ? 1 : 0;
  const lastDay = dayAt(span.end);
  for (let day = dayAt(span.start) - overnight; day <= lastDay; day++) {
    const start = instantOn(day, from);
    const end = instantOn(day + overnight, to);
    if (start < span.end && end > span.start) windows.push({ start, end });
  }
  return windows;
}

export function paidSecondsBetween(workDay: WorkDay, from: Seconds, to: Seconds): Seconds {
  let seconds = 0;
  for (const { start, end } of dailyWindows(workDay, from, to)) {
    for (const shift of workDay.shifts) {
      for (const span of shift.paid) seconds += sharedSeconds(span, start, end);
    }
  }
  return seconds;
}
