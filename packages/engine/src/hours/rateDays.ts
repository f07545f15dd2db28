import { restWindowsIn } from '../calendar/restWindows';
import { paidSecondsBetween } from './dailyWindows';
import { groupDays } from './groupDays';
import type { Job } from './job';
import type { OwnShifts } from './ownShifts';
import { cutSegments } from './segments';
import { applyDailyStandard, countsInNextWeek, weeklyStandard } from './standards';
import type { WorkDay } from './workDay';

/** Daily overtime comes first; only regular time uses up the week. */
export function rateDays(job: Job, shifts: OwnShifts): WorkDay[] {
  const workDays = groupDays(job, shifts);
  let week = NaN;
  let weekLeft = 0;
  workDays.forEach((workDay) => {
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
  });
  return workDays;
}
