import type { Instant, Shift } from '@shiftpay/records';

import { restWindowsIn } from '../calendar/restWindows';
import { paidSecondsBetween } from './dailyWindows';
import { byStart, groupDays, type OwnShifts } from './groupDays';
import type { Job } from './job';
import { overlapPartners } from './overlap';
import { cutSegments } from './segments';
import { applyDailyStandard, countsInNextWeek, weeklyStandard } from './standards';
import type { WorkDay } from './workDay';

/** Each workplace's shifts that start from `from` on. */
export function shiftsByWorkplace(
  all: readonly Shift[],
  from: Instant,
  now: Instant,
): (workplaceId: string) => OwnShifts {
  const inOrder = [...all].sort(byStart);
  const partners = overlapPartners(inOrder, now);
  const groups = new Map<string, OwnShifts>();
  inOrder.forEach((shift, index) => {
    if (shift.start < from) return;
    let own = groups.get(shift.workplaceId);
    if (!own) groups.set(shift.workplaceId, (own = { shifts: [], partners: [] }));
    own.shifts.push(shift);
    own.partners.push(partners[index] ?? null);
  });
  return (workplaceId) => groups.get(workplaceId) ?? { shifts: [], partners: [] };
}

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
