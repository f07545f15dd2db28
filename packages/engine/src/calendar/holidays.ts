import { dateYomHaShoah, dateYomHaZikaron } from '@hebcal/core/dist/esm/modern';
import { HDate, months } from '@hebcal/hdate';
import type { IsoDate } from '@shiftpay/records';

import { SATURDAY, dayOfDate, weekdayOf, type Day } from '../time/days';

/** The nine days that earn the rest-day rate. */
export type HolidayId =
  | 'pesach1'
  | 'pesach7'
  | 'independence'
  | 'shavuot'
  | 'roshHashana1'
  | 'roshHashana2'
  | 'yomKippur'
  | 'sukkot1'
  | 'sheminiAtzeret';

/** Days that show their name and earn no premium. */
export type ObservanceId =
  | 'cholHamoedPesach'
  | 'cholHamoedSukkot'
  | 'hanukkah'
  | 'purim'
  | 'holocaustDay'
  | 'memorialDay'
  | 'tishaBeAv';

interface NamedDay<Id> {
  day: Day;
  id: Id;
}

/** Hebcal's count of days at 1970-01-01. */
const EPOCH = 719_163;
const AVERAGE_YEAR = 365.2468;
/** More days than a new year ever lies from its average date. */
const DRIFT = 40;
/** The Hebrew year that began in autumn 1969, and the day it did. */
const ANCHOR = { year: 5730, day: -110 };

const dayOf = (year: number, month: number, date: number): Day =>
  HDate.hebrew2abs(year, month, date) - EPOCH;
const memorialDayIn = (year: number): Day => (dateYomHaZikaron(year)?.abs() ?? NaN) - EPOCH;

/** In date order, as are the observances. */
function holidaysIn(year: number): [Day, HolidayId][] {
  const newYear = dayOf(year, months.TISHREI, 1);
  const pesach = dayOf(year, months.NISAN, 15);
  return [
    [newYear, 'roshHashana1'],
    [newYear + 1, 'roshHashana2'],
    [newYear + 9, 'yomKippur'],
    [newYear + 14, 'sukkot1'],
    [newYear + 21, 'sheminiAtzeret'],
    [pesach, 'pesach1'],
    [pesach + 6, 'pesach7'],
    [memorialDayIn(year) + 1, 'independence'],
    [pesach + 50, 'shavuot'],
  ];
}

function observancesIn(year: number): [Day, ObservanceId][] {
  const span = (id: ObservanceId, first: Day, length = 1) =>
    Array.from({ length }, (_, index): [Day, ObservanceId] => [first + index, id]);
  const pesach = dayOf(year, months.NISAN, 15);
  const ninthOfAv = dayOf(year, months.AV, 9);
  return [
    ...span('cholHamoedSukkot', dayOf(year, months.TISHREI, 16), 6),
    ...span('hanukkah', dayOf(year, months.KISLEV, 25), 8),
    ...span('purim', pesach - 30),
    ...span('cholHamoedPesach', pesach + 1, 5),
    ...span('holocaustDay', (dateYomHaShoah(year)?.abs() ?? NaN) - EPOCH),
    ...span('memorialDay', memorialDayIn(year)),
    ...span('tishaBeAv', weekdayOf(ninthOfAv) === SATURDAY ? ninthOfAv + 1 : ninthOfAv),
  ];
}

/** The first named day from a day on. Each Hebrew year is worked out when it is first needed. */
function calendarOf<Id>(daysIn: (year: number) => [Day, Id][]): (from: Day) => NamedDay<Id> {
  const years = new Map<number, NamedDay<Id>[]>();
  const firstIn = (year: number, from: Day): NamedDay<Id> => {
    if (!years.has(year))
      years.set(
        year,
        daysIn(year).map(([day, id]) => ({ day, id })),
      );
    return years.get(year)?.find(({ day }) => day >= from) ?? firstIn(year + 1, from);
  };
  // Days come in runs, so the last answer usually holds.
  let askedFrom = Infinity;
  let found: NamedDay<Id>;
  return (from) => {
    if (from < askedFrom || from > found.day) {
      askedFrom = from;
      found = firstIn(ANCHOR.year + Math.floor((from - ANCHOR.day - DRIFT) / AVERAGE_YEAR), from);
    }
    return found;
  };
}

export const firstHolidayFrom = calendarOf(holidaysIn);
const firstObservanceFrom = calendarOf(observancesIn);

export function holidayOn(day: Day): HolidayId | undefined {
  const next = firstHolidayFrom(day);
  return next.day === day ? next.id : undefined;
}

export function dayNameOn(date: IsoDate): HolidayId | ObservanceId | undefined {
  const day = dayOfDate(date);
  return [firstHolidayFrom(day), firstObservanceFrom(day)].find((next) => next.day === day)?.id;
}
