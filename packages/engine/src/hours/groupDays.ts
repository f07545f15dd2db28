import type { Instant, Shift } from '@shiftpay/records';

import { NO_WINDOWS } from '../calendar/restWindows';
import { DAY, HOUR, dateOfDay, sundayOf } from '../time/days';
import { totalLength } from '../time/interval';
import { dayAt } from '../time/jerusalem';
import type { Job } from './job';
import { paidSpans, shiftEnd } from './paidTime';
import type { Segment, WorkDay } from './workDay';

/** Hours of Work and Rest Law §20(b): the longest break inside a work day. */
const LONGEST_BREAK = 3 * HOUR;
/** §21: the least rest between work days. */
export const REST_BETWEEN_DAYS = 8 * HOUR;

const NOT_CUT: readonly Segment[] = [];

export function byStart(a: Shift, b: Shift): number {
  return a.start - b.start || (a.id < b.id ? -1 : 1);
}

function joins(workDay: WorkDay, shift: Shift, end: Instant): boolean {
  if (shift.start - workDay.start >= DAY || shift.workDay === 'separate') return false;
  const gap = shift.start - workDay.end;
  if (shift.workDay === 'join' || gap <= LONGEST_BREAK) return true;
  return (
    workDay.terms.joinSplitDays &&
    gap < REST_BETWEEN_DAYS &&
    dayAt(Math.floor((shift.start + end) / 2)) === workDay.day
  );
}

/** One workplace's shifts in start order, and for each a shift that it overlaps. */
export interface OwnShifts {
  shifts: Shift[];
  partners: (Shift | null)[];
}

/** Groups shifts into work days that are not rated yet. */
export function groupDays(job: Job, { shifts, partners }: OwnShifts): WorkDay[] {
  let index = 0;
  const workDays: WorkDay[] = [];
  let current: WorkDay | undefined;
  for (const shift of shifts) {
    const { start } = shift;
    const end = shiftEnd(shift, job.now);
    if (!current || !joins(current, shift, end)) {
      const day = dayAt(start);
      const terms = job.termsOn(day);
      current = {
        day,
        date: dateOfDay(day),
        start,
        end,
        terms,
        shifts: [],
        paidSeconds: 0,
        night: false,
        standard: terms.dailyStandard,
        standardReason: 'daily',
        week: sundayOf(day),
        regularSeconds: 0,
        restWindows: NO_WINDOWS,
      };
      workDays.push(current);
    }
    const paid = paidSpans(shift, end, current.terms.paidBreaks);
    const paidSeconds = totalLength(paid);
    const rated = {
      shift,
      start,
      end,
      paid,
      paidSeconds,
      segments: NOT_CUT,
      overlaps: partners[index++] ?? null,
    };
    // A first push reserves room for 17 items, and nearly every day has one shift.
    if (current.shifts.length === 0) current.shifts = [rated];
    else current.shifts.push(rated);
    current.paidSeconds += paidSeconds;
    current.end = Math.max(current.end, end);
  }
  return workDays;
}
