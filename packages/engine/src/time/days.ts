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
  return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

export function dayOfDate(date: IsoDate): Day {
  return dayFrom(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8, 10)));
}

const dates = new Map<Day, IsoDate>();

export function dateOfDay(day: Day): IsoDate {
  let date = dates.get(day);
  if (date === undefined) {
    const at = new Date(day * MS_PER_DAY);
    date = `${monthFrom(at.getUTCFullYear(), at.getUTCMonth() + 1)}-${twoDigits(at.getUTCDate())}`;
    dates.set(day, date);
  }
  return date;
}

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (((day + 4) % 7) + 7) % 7;
}

export function sundayOf(day: Day): Day {
  return day - weekdayOf(day);
}

export function addDays(date: IsoDate, count: number): IsoDate {
  return dateOfDay(dayOfDate(date) + count);
}

/** Both ends included. */
export function datesBetween(from: IsoDate, to: IsoDate): IsoDate[] {
  const first = dayOfDate(from);
  return Array.from({ length: dayOfDate(to) - first + 1 }, (_, index) => dateOfDay(first + index));
}

export function yearOf(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** 1 is January. */
export function monthNumberOf(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(5, 7));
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

/** The day on which someone turns `age`. */
export function anniversary(date: IsoDate, years: number): Day {
  return dayFrom(yearOf(date) + years, monthNumberOf(date), Number(date.slice(8, 10)));
}

/** Whole years from `since` to `date`: an age, or years of service. */
export function fullYears(since: IsoDate, date: IsoDate): number {
  return yearOf(date) - yearOf(since) - (date.slice(5) < since.slice(5) ? 1 : 0);
}
