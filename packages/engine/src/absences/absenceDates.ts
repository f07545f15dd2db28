import type { Absence, AbsenceType, IsoDate, RecordSet } from '@shiftpay/records';

import { observedHoliday } from '../calendar/restWindows';
import { restWeekday } from '../calendar/weeklyRest';
import { workplaceIn } from '../hours/job';
import { termsOn } from '../terms/inForce';
import { datesBetween, dayOfDate, weekdayOf, type Day } from '../time/days';
import { dayAt } from '../time/jerusalem';

/** The dates of an absence on which the worker was due to work. */
export function absenceDates({ type, from, to, skipped }: Absence): IsoDate[] {
  if (type === 'recuperation') return [];
  return datesBetween(from, to).filter((date) => !skipped.includes(date));
}

export function isAbsentOn({ type, from, to, skipped }: Absence, date: IsoDate): boolean {
  return type !== 'recuperation' && from <= date && date <= to && !skipped.includes(date);
}

const PATTERN_DAYS = 56;

/** The weekdays that the log shows as worked around a day, or null when it shows too little. */
export function usualWeekdays(days: readonly Day[], around: Day): Set<number> | null {
  const near = new Set(days.filter((day) => Math.abs(day - around) <= PATTERN_DAYS));
  const counts = [0, 1, 2, 3, 4, 5, 6].map(
    (weekday) => [...near].filter((day) => weekdayOf(day) === weekday).length,
  );
  const most = Math.max(...counts);
  if (most < 2) return null;
  return new Set(counts.flatMap((count, weekday) => (count * 3 >= most ? [weekday] : [])));
}

/**
 * The dates in a range that a new absence should skip: those the worker does not usually work, by
 * the log or else by the workplace's week, and holidays. The worker can correct them.
 */
export function suggestSkipped(
  records: RecordSet,
  {
    workplaceId,
    type,
    from,
    to,
  }: { workplaceId: string; type: AbsenceType; from: IsoDate; to: IsoDate },
): IsoDate[] {
  if (type !== 'sick' && type !== 'vacation') return [];
  const worked = records.shifts
    .filter((shift) => shift.workplaceId === workplaceId)
    .map(({ start }) => dayAt(start));
  const usual = usualWeekdays(worked, dayOfDate(from));
  const terms = termsOn(workplaceIn(records, workplaceId), from);
  const rest = restWeekday(terms.weeklyRest);
  // In a five-day week the other day off is Friday, or Saturday for those who rest on another day.
  const off = terms.workWeek === 6 ? [rest] : [rest, rest === 6 ? 5 : 6];
  const dates = datesBetween(from, to);
  const skipped = dates.filter((date) => {
    const day = dayOfDate(date);
    if (worked.includes(day)) return false;
    const due = usual ? usual.has(weekdayOf(day)) : !off.includes(weekdayOf(day));
    return !due || observedHoliday(day, terms) !== undefined;
  });
  // Someone who reports only days off knows better than the pattern.
  return skipped.length === dates.length ? [] : skipped;
}
