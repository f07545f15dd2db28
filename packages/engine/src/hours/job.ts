import type { Instant, IsoDate, RecordSet, Terms, Workplace } from '@shiftpay/records';

import { restWindowsIn, type RestCalendar, type RestWindow } from '../calendar/restWindows';
import { skyOver } from '../calendar/sky';
import { termsTimeline } from '../terms/inForce';
import { HOUR, dayOfDate, monthsAfter, type Day } from '../time/days';
import { overlaps } from '../time/interval';
import { instantOn } from '../time/jerusalem';

/** One workplace with all that rating its hours needs, looked up once. */
export interface Job {
  workplace: Workplace;
  termsOn: (day: Day) => Terms;
  calendar: RestCalendar;
  /** Youth rules hold before this day. */
  adultFrom: Day;
  /** A work day that starts from then on is that Saturday's night. */
  saturdayNightFrom: (saturday: Day) => Instant;
  now: Instant;
}

/** Even where the Sabbath ends later. */
const SATURDAY_NIGHT = 20 * HOUR;

export function workplaceIn(
  records: Pick<RecordSet, 'workplaces'>,
  workplaceId: string,
): Workplace {
  const workplace = records.workplaces.find(({ id }) => id === workplaceId);
  if (!workplace) throw new Error(`No workplace ${workplaceId}`);
  return workplace;
}

export function jobOf(records: Omit<RecordSet, 'shifts'>, workplaceId: string, now: Instant): Job {
  const workplace = workplaceIn(records, workplaceId);
  const marks = records.markedDates
    .filter((mark) => mark.workplaceId === workplaceId)
    // Two phones may mark one date; the higher rate stands, whatever their order.
    .sort((a, b) => a.rate - b.rate || (a.id < b.id ? -1 : 1));
  const sky = skyOver(workplace.cityCode ?? records.settings.cityCode, records.settings);
  const { birthDate } = records.taxProfile;
  return {
    workplace,
    termsOn: termsTimeline(workplace.terms),
    calendar: {
      sky,
      marked: new Map(marks.map((mark) => [dayOfDate(mark.date), mark])),
    },
    adultFrom: birthDate === null ? -Infinity : monthsAfter(birthDate, 18 * 12),
    saturdayNightFrom: (day) =>
      Math.min(sky?.exit(day) ?? Infinity, instantOn(day, SATURDAY_NIGHT)),
    now,
  };
}

/** The rest windows that touch a date at a workplace, whole and in order, for calendars. */
export function restWindowsOn(
  records: Omit<RecordSet, 'shifts'>,
  workplaceId: string,
  date: IsoDate,
): RestWindow[] {
  const day = dayOfDate(date);
  const span = { day, start: instantOn(day, 0), end: instantOn(day + 1, 0) };
  const job = jobOf(records, workplaceId, span.start);
  const uncut = { start: -Infinity, end: Infinity };
  return restWindowsIn(span, job.termsOn(day), job.calendar, uncut)
    .filter((window) => overlaps(window, span))
    .sort((a, b) => a.start - b.start);
}
