import type { Seconds } from '@shiftpay/records';

import { observedHoliday } from '../calendar/restWindows';
import { restWeekday } from '../calendar/weeklyRest';
import { HOUR, MINUTE, SATURDAY, weekdayOf, type Day } from '../time/days';
import type { Job } from './job';
import type { StandardReason, WorkDay } from './workDay';

const SHORT_DAY = 7 * HOUR + 36 * MINUTE;
export const YOUTH_DAY = 8 * HOUR;
export const YOUTH_WEEK = 40 * HOUR;

function lower(workDay: WorkDay, standard: Seconds, reason: StandardReason): void {
  if (standard >= workDay.standard) return;
  workDay.standard = standard;
  workDay.standardReason = reason;
}

export function isEve({ day, terms }: WorkDay): boolean {
  return (
    weekdayOf(day + 1) === restWeekday(terms.weeklyRest) ||
    observedHoliday(day + 1, terms) !== undefined
  );
}

/** Each standard is a ceiling, so the least one holds. */
export function applyDailyStandard(job: Job, workDay: WorkDay, eve: boolean): void {
  const { day, terms } = workDay;
  const { shortWeekday } = terms;
  if (workDay.night) lower(workDay, terms.nightStandard, 'night');
  if (eve && terms.eveStandard !== null) lower(workDay, terms.eveStandard, 'eve');
  if (shortWeekday !== null && shortWeekday === weekdayOf(day))
    lower(workDay, SHORT_DAY, 'shortDay');
  if (day < job.adultFrom) lower(workDay, YOUTH_DAY, 'youth');
}

export function countsInNextWeek(job: Job, { day, start, terms }: WorkDay): boolean {
  return (
    terms.saturdayNight === 'nextWeek' &&
    weekdayOf(day) === SATURDAY &&
    start >= job.saturdayNightFrom(day)
  );
}

export function weeklyStandard(job: Job, sunday: Day): Seconds {
  const standard = job.termsOn(sunday).weeklyStandard;
  if (standard === null) return Infinity;
  return sunday < job.adultFrom ? Math.min(standard, YOUTH_WEEK) : standard;
}
