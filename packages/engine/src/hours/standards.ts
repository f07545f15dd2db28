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

/** Each standard is a ceiling, so the least one holds. */
export function applyDailyStandard(job: Job, workDay: WorkDay): void {
  const { day, terms } = workDay;
  const weekday = weekdayOf(day);
  if (workDay.night) lower(workDay, terms.nightStandard, 'night');
  if (
    terms.eveStandard !== null &&
    ((weekday + 1) % 7 === restWeekday(terms.weeklyRest) || observedHoliday(day + 1, terms))
  ) {
    lower(workDay, terms.eveStandard, 'eve');
  }
  if (weekday === terms.shortWeekday) lower(workDay, SHORT_DAY, 'shortDay');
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
