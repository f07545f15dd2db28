import type { Instant, Shift, Terms } from '@shiftpay/records';

import { NO_WINDOWS } from '../calendar/restWindows';
import { DAY, HOUR, dateOfDay, sundayOf, type Day } from '../time/days';
import { totalLength } from '../time/interval';
import { dayAt } from '../time/jerusalem';
import type { Job } from './job';
import type { OwnShifts } from './ownShifts';
import { paidSpans, shiftEnd } from './paidTime';
import type { RatedShift, Segment, WorkDay } from './workDay';

/** Hours of Work and Rest Law §20(b): the longest break inside a work day. */
const LONGEST_BREAK = 3 * HOUR;
/** §21: the least rest between work days. */
export const REST_BETWEEN_DAYS = 8 * HOUR;

const NOT_CUT: readonly Segment[] = [];

function joins(workDay: WorkDay, shift: Shift, end: Instant): boolean {
  const { start, workDay: asked } = shift;
  if (start - workDay.start >= DAY || asked === 'separate') return false;
  const gap = start - workDay.end;
  if (asked === 'join' || gap <= LONGEST_BREAK) return true;
  return (
    gap < REST_BETWEEN_DAYS &&
    workDay.terms.joinSplitDays &&
    dayAt(Math.floor((start + end) / 2)) === workDay.day
  );
}

function opened(day: Day, terms: Terms, first: RatedShift): WorkDay {
  // A literal inside a literal is built several times more slowly where there is no JIT.
  const shifts = [first];
  return {
    day,
    date: dateOfDay(day),
    start: first.start,
    end: first.end,
    terms,
    shifts,
    paidSeconds: first.paidSeconds,
    night: false,
    standard: terms.dailyStandard,
    standardReason: 'daily',
    week: sundayOf(day),
    regularSeconds: 0,
    restWindows: NO_WINDOWS,
  };
}

/** Groups shifts into work days that are not rated yet. */
export function groupDays(job: Job, { shifts, partners }: OwnShifts): WorkDay[] {
  const workDays: WorkDay[] = [];
  let last: WorkDay | undefined;
  shifts.forEach((shift, index) => {
    const { start } = shift;
    const end = shiftEnd(shift, job.now);
    const joined = last && joins(last, shift, end) ? last : undefined;
    const day = joined?.day ?? dayAt(start);
    const terms = job.termsOn(day);
    const paid = paidSpans(shift, end, terms.paidBreaks);
    const paidSeconds = totalLength(paid);
    const overlaps = partners[index] ?? null;
    const hourlyRate = shift.hourlyRate ?? terms.hourlyRate;
    const rated = { shift, hourlyRate, start, end, paid, paidSeconds, segments: NOT_CUT, overlaps };
    if (joined) {
      joined.shifts.push(rated);
      joined.paidSeconds += paidSeconds;
      joined.end = Math.max(joined.end, end);
    } else {
      workDays.push((last = opened(day, terms, rated)));
    }
  });
  return workDays;
}
