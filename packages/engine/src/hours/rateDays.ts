import type { RecordSet, Shift } from '@shiftpay/records';

import { restWindowsIn } from '../calendar/restWindows';
import type { Interval } from '../time/interval';
import { paidSecondsBetween } from './dailyWindows';
import { byStart, groupDays } from './groupDays';
import type { Job } from './job';
import { cutSegments } from './segments';
import { applyDailyStandard, countsInNextWeek, weeklyStandard } from './standards';
import type { WorkDay } from './workDay';

/** One workplace's shifts that start in `range`, in start order. */
export function shiftsOf(records: RecordSet, workplaceId: string, range: Interval): Shift[] {
  return records.shifts
    .filter(
      (shift) =>
        shift.start >= range.start && shift.start < range.end && shift.workplaceId === workplaceId,
    )
    .sort(byStart);
}

/** Rates shifts given in start order. Daily overtime comes first; only regular time uses up the week. */
export function rateDays(job: Job, shifts: readonly Shift[]): WorkDay[] {
  const workDays = groupDays(job, shifts);
  let week = NaN;
  let weekLeft = 0;
  for (const workDay of workDays) {
    const { terms } = workDay;
    workDay.night =
      paidSecondsBetween(workDay, terms.nightStart, terms.nightEnd) >= terms.nightMinimum;
    applyDailyStandard(job, workDay);
    if (countsInNextWeek(job, workDay)) workDay.week += 7;
    if (workDay.week !== week) {
      week = workDay.week;
      weekLeft = weeklyStandard(job, week);
    }
    workDay.regularSeconds = Math.min(workDay.paidSeconds, workDay.standard, weekLeft);
    weekLeft -= workDay.regularSeconds;
    workDay.restWindows = restWindowsIn(workDay, terms, job.calendar);
    cutSegments(workDay);
  }
  return workDays;
}
