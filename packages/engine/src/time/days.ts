import type { IsoDate, Month } from '@shiftpay/records';

/** A calendar date as days since 1970-01-01, free of any time zone. */
export type Day = number & { readonly unit?: 'day' };

export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86_400;
export const SATURDAY = 6;

const MS_PER_DAY = DAY * 1000;

/** A month or day past its range rolls over. */
export function dayFrom(year: number, month: number, dayOfMonth: number): Day {
  // Rounding changes no value, but makes it a small integer to the VM, and all that is built on it.
  return Math.round(Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY);
}

const pairAt = (text: string, at: number): number =>
  10 * (text.charCodeAt(at) - 48) + text.charCodeAt(at + 1) - 48;

export function dayOfDate(date: IsoDate): Day {
  return dayFrom(yearOf(date), monthNumberOf(date), pairAt(date, 8));
}

/** The month that was last asked for: days come in runs. */
let [monthFirst, monthEnd, monthPrefix] = [0, 0, ''];
const dayNumbers = Array.from({ length: 31 }, (_, index) => twoDigits(index + 1));

export function dateOfDay(day: Day): IsoDate {
  if (!(day >= monthFirst && day < monthEnd)) {
    const at = new Date(day * MS_PER_DAY);
    const year = at.getUTCFullYear();
    const month = at.getUTCMonth() + 1;
    monthFirst = day + 1 - at.getUTCDate();
    monthEnd = dayFrom(year, month + 1, 1);
    monthPrefix = `${monthFrom(year, month)}-`;
  }
  return monthPrefix + dayNumbers[day - monthFirst];
}

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return ((day % 7) + 11) % 7;
}

export function sundayOf(day: Day): Day {
  return day - weekdayOf(day);
}

export function addDays(date: IsoDate, count: number): IsoDate {
  return dateOfDay(dayOfDate(date) + count);
}

/** Both ends included. */
export function datesBetween(from: IsoDate, to: IsoDate): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let day = dayOfDate(from), last = dayOfDate(to); day <= last; day++)
    dates.push(dateOfDay(day));
  return dates;
}

export function yearOf(dateOrMonth: string): number {
  return 100 * pairAt(dateOrMonth, 0) + pairAt(dateOrMonth, 2);
}

/** 1 is January. */
export function monthNumberOf(dateOrMonth: string): number {
  return pairAt(dateOrMonth, 5);
}

export function monthOf(date: IsoDate): Month {
  return date.slice(0, 7);
}

/** A month past its range rolls over. */
export function monthFrom(year: number, month: number): Month {
  const index = year * 12 + month - 1;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export function addMonths(month: Month, count: number): Month {
  return monthFrom(yearOf(month), monthNumberOf(month) + count);
}

export function monthsBetween(from: Month, to: Month): number {
  return (yearOf(to) - yearOf(from)) * 12 + monthNumberOf(to) - monthNumberOf(from);
}

export function firstDayOf(month: Month): Day {
  return dayFrom(yearOf(month), monthNumberOf(month), 1);
}

/** A date that the month lacks rolls over. */
export function monthsAfter(date: IsoDate, months: number): Day {
  return dayFrom(yearOf(date), monthNumberOf(date) + months, pairAt(date, 8));
}

/** Whole years from `since` to `date`: an age, or years of service. */
export function fullYears(since: IsoDate, date: IsoDate): number {
  return yearOf(date) - yearOf(since) - (date.slice(5) < since.slice(5) ? 1 : 0);
}
