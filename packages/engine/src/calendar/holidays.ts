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

/** Hebcal's count of days at 1970-01-01. */
const EPOCH = 719_163;
const AVERAGE_YEAR = 365.2468;
/** On each side of a new year. */
const COVERED_DAYS = 300;
/** The Hebrew year that began in autumn 1969, and the day it did. */
const ANCHOR = { year: 5730, day: -110 };

const dayOf = (year: number, month: number, date: number): Day =>
  HDate.hebrew2abs(year, month, date) - EPOCH;
const memorialDayIn = (year: number): Day => (dateYomHaZikaron(year)?.abs() ?? NaN) - EPOCH;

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

/** Works out each Hebrew year when a day near it is first asked for. */
function calendarOf<Id>(daysIn: (year: number) => [Day, Id][]): (day: Day) => Id | undefined {
  const named = new Map<Day, Id>();
  const loaded = new Set<number>();
  let [from, to] = [0, 0];
  return (day) => {
    if (day < from || day >= to) {
      // An average year is at most a month out, so the years on either side cover the day.
      const nearest = Math.round((day - ANCHOR.day) / AVERAGE_YEAR);
      for (const year of [ANCHOR.year + nearest - 1, ANCHOR.year + nearest]) {
        if (!loaded.has(year)) for (const [on, id] of daysIn(year)) named.set(on, id);
        loaded.add(year);
      }
      from = Math.round(ANCHOR.day + nearest * AVERAGE_YEAR) - COVERED_DAYS;
      to = from + 2 * COVERED_DAYS;
    }
    return named.get(day);
  };
}

export const holidayOn = calendarOf(holidaysIn);
const observanceOn = calendarOf(observancesIn);

export function dayNameOn(date: IsoDate): HolidayId | ObservanceId | undefined {
  const day = dayOfDate(date);
  return holidayOn(day) ?? observanceOn(day);
}
