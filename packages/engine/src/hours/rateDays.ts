import type { Terms } from '@shiftpay/records';

import { restWindowsIn, weekdaysEnd } from '../calendar/restWindows';
import { paidSecondsBetween } from './dailyWindows';
import { groupDays } from './groupDays';
import type { Job } from './job';
import type { OwnShifts } from './ownShifts';
import { cutSegments } from './segments';
import { applyDailyStandard, countsInNextWeek, isEve, weeklyStandard } from './standards';
import type { WorkDay } from './workDay';

/** Daily overtime comes first; only regular time uses up the week. */
export function rateDays(job: Job, shifts: OwnShifts): WorkDay[] {
  const workDays = groupDays(job, shifts);
  let week = NaN;
  let weekLeft = 0;
  // Most days are far from any rest day, and one look at the calendar a week tells which.
  let calendarTerms: Terms | undefined;
  let restNearFrom = 0;
  workDays.forEach((workDay) => {
    const { terms } = workDay;
    if (workDay.week !== week || terms !== calendarTerms) {
      calendarTerms = terms;
      restNearFrom = weekdaysEnd(workDay.day, terms, job.calendar);
    }
    const nearRest = workDay.end >= restNearFrom;
    if (nearRest) {
      workDay.restWindows = restWindowsIn(workDay, terms, job.calendar);
      if (countsInNextWeek(job, workDay)) workDay.week += 7;
    }
    workDay.night =
      paidSecondsBetween(workDay, terms.nightStart, terms.nightEnd) >= terms.nightMinimum;
    applyDailyStandard(job, workDay, nearRest && isEve(workDay));
    if (workDay.week !== week) {
      week = workDay.week;
      weekLeft = weeklyStandard(job, week);
    }
    workDay.regularSeconds = Math.min(workDay.paidSeconds, workDay.standard, weekLeft);
    weekLeft -= workDay.regularSeconds;
    cutSegments(workDay);
  });
  return workDays;
}
