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
/** The Hebrew year that began in autumn 1969, and the day it did. */
const ANCHOR = { year: 5730, day: -110 };

const holidays = new Map<Day, HolidayId>();
const observances = new Map<Day, ObservanceId>();
const loadedYears = new Set<number>();

function load(year: number): void {
  if (loadedYears.has(year)) return;
  loadedYears.add(year);
  const on = (month: number, date: number): Day => HDate.hebrew2abs(year, month, date) - EPOCH;
  const observe = (id: ObservanceId, first: Day, length = 1): void => {
    for (let day = first; day < first + length; day++) observances.set(day, id);
  };
  const newYear = on(months.TISHREI, 1);
  const pesach = on(months.NISAN, 15);
  const memorialDay = (dateYomHaZikaron(year)?.abs() ?? NaN) - EPOCH;
  const ninthOfAv = on(months.AV, 9);
  holidays
    .set(newYear, 'roshHashana1')
    .set(newYear + 1, 'roshHashana2')
    .set(newYear + 9, 'yomKippur')
    .set(newYear + 14, 'sukkot1')
    .set(newYear + 21, 'sheminiAtzeret')
    .set(pesach, 'pesach1')
    .set(pesach + 6, 'pesach7')
    .set(memorialDay + 1, 'independence')
    .set(on(months.SIVAN, 6), 'shavuot');
  observe('cholHamoedSukkot', newYear + 15, 6);
  observe('hanukkah', on(months.KISLEV, 25), 8);
  observe('purim', pesach - 30);
  observe('cholHamoedPesach', pesach + 1, 5);
  observe('holocaustDay', (dateYomHaShoah(year)?.abs() ?? NaN) - EPOCH);
  observe('memorialDay', memorialDay);
  observe('tishaBeAv', weekdayOf(ninthOfAv) === SATURDAY ? ninthOfAv + 1 : ninthOfAv);
}

let lastYear = 0;

/** An average year is at most a month out, so the years on either side cover the day. */
function loadAround(day: Day): void {
  const year = ANCHOR.year + Math.round((day - ANCHOR.day) / AVERAGE_YEAR);
  if (year === lastYear) return;
  load(year - 1);
  load(year);
  lastYear = year;
}

export function holidayOn(day: Day): HolidayId | undefined {
  loadAround(day);
  return holidays.get(day);
}

export function dayNameOn(date: IsoDate): HolidayId | ObservanceId | undefined {
  const day = dayOfDate(date);
  return holidayOn(day) ?? observances.get(day);
}
