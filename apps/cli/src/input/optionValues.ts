import {
  amountText,
  DAY,
  dayOfDate,
  HOUR,
  localitiesNamed,
  settlementsIn,
  parseHours,
  parseHundredths,
  parseTimeOfDay,
  parseTimeRange,
  yearOf,
} from '@shiftpay/engine';
import {
  limits,
  type Agorot,
  type BasisPoints,
  type IsoDate,
  type Month,
  type Seconds,
  type Supplement,
  type WeeklyRest,
} from '@shiftpay/records';
import { InvalidArgumentError } from 'commander';
import * as z from 'zod';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

function expected(what: string): never {
  throw new InvalidArgumentError(`Expected ${what}.`);
}

function hundredths(text: string, least: number, most: number, what: string): number {
  const value = parseHundredths(text);
  return value.ok && value.value >= least && value.value <= most ? value.value : expected(what);
}

export function amount(text: string): Agorot {
  return hundredths(text, 0, limits.amount, `shekels, from 0 to ${amountText(limits.amount)}`);
}

export function share(text: string): BasisPoints {
  return hundredths(text, 0, 10_000, 'a percentage from 0 to 100');
}

export function payRate(text: string): BasisPoints {
  return hundredths(text, 10_000, 50_000, 'a percentage from 100 to 500');
}

export function city(text: string): string {
  const [found, ...others] = localitiesNamed(text);
  if (!found) expected('the CBS code or name of a locality in Israel, such as 5000 or Haifa');
  const choices = [found, ...others.slice(0, 4)].map(({ code, nameEn }) => `${code} (${nameEn})`);
  return others.length === 0 ? found.code : expected(`one locality, such as ${choices.join(', ')}`);
}

/** A settlement may be on one year's list and not the next. */
export function settlement(text: string): string {
  const [named, other] = /^\d+$/.test(text) ? [] : localitiesNamed(text);
  const key = named && !other ? named.code : text;
  for (let year = yearOf(limits.firstDate); year <= yearOf(limits.lastDate); year++) {
    if (settlementsIn(`${year}-12`).has(key)) return key;
  }
  return expected("the CBS code or name of a settlement on the Tax Authority's list");
}

export function creditPoints(text: string): number {
  const what = `points from 0 to ${limits.creditPoints}, in steps of 0.25`;
  const value = hundredths(text, 0, limits.creditPoints * 100, what);
  return value % 25 === 0 ? value / 100 : expected(what);
}

export function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) =>
    /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most
      ? Number(text)
      : expected(`a whole number from ${least} to ${most}`);
}

export function hours(most: number): (text: string) => Seconds {
  return (text) => {
    const length = parseHours(text);
    return length.ok && length.value >= HOUR && length.value <= most * HOUR
      ? length.value
      : expected(`hours from 1 to ${most}, such as 8.6 or 8:36`);
  };
}

export function hoursOrOff(most: number): (text: string) => Seconds | 'off' {
  return (text) => (text === 'off' ? text : hours(most)(text));
}

export function anyDate(text: string): IsoDate {
  return z.iso.date().safeParse(text).success ? text : expected('a date such as 2027-01-15');
}

export function date(text: string): IsoDate {
  return anyDate(text) >= limits.firstDate && text <= limits.lastDate
    ? text
    : expected(`a date from ${limits.firstDate} to ${limits.lastDate}`);
}

export function month(text: string): Month {
  if (!/^\d{4}-(0[1-9]|1[0-2])$/.test(text)) expected('a month such as 2027-01');
  return date(`${text}-01`).slice(0, 7);
}

export function dateRange(text: string): { from: IsoDate; to: IsoDate } {
  const [from = '', to = from, extra] = text.split('..').map(date);
  if (extra !== undefined || to < from) {
    expected('a date, or two in order such as 2027-01-11..2027-01-13');
  }
  return dayOfDate(to) - dayOfDate(from) < limits.absenceDays
    ? { from, to }
    : expected('dates that are at most a year apart');
}

export function datedRate(text: string): { from: IsoDate | null; hourlyRate: Agorot } {
  const what = `shekels an hour, up to ${amountText(limits.hourlyRate)}, as 40 or 44@2027-01-15`;
  const [rate = '', from, extra] = text.split('@');
  if (extra !== undefined) expected(what);
  const hourlyRate = hundredths(rate, 1, limits.hourlyRate, what);
  return { from: from === undefined ? null : date(from), hourlyRate };
}

export function markedDate(text: string): { date: IsoDate; rate: BasisPoints } {
  const [, rate, day] = /^(.+)@(.+)$/.exec(text) ?? [];
  return rate && day ? { date: date(day), rate: payRate(rate) } : expected('200@2026-10-27');
}

export function paidDays(text: string): { date: IsoDate; days: number } {
  const what = 'up to 100 days and the date of their payslip, such as 5@2027-06-30';
  const [, days, day] = /^(.+)@(.+)$/.exec(text) ?? [];
  return days && day
    ? { date: date(day), days: hundredths(days, 1, 10_000, what) / 100 }
    : expected(what);
}

export function supplement(text: string): Supplement {
  const [, rate, times = ''] = /^(.+)@(.+)$/.exec(text) ?? [];
  const range = parseTimeRange(times);
  return rate && range.ok && range.value.start !== range.value.end
    ? { ...range.value, rate: share(rate) }
    : expected('a percentage and its hours, such as 25@22:00-06:00');
}

export function weekday(text: string): number {
  const index = WEEKDAYS.findIndex((name) => name.startsWith(text.toLowerCase()));
  return index >= 0 && text.length >= 3 ? index : expected('a weekday such as thu');
}

export function restWindow(text: string): WeeklyRest {
  if (text === 'sky' || text === '36h') return { mode: text };
  const what = 'sky, 36h or two different times such as "fri 16:00-sun 04:00"';
  const [start, end, extra] = text.split(/[-–]/).map((edge) => {
    const [, day, clock = ''] = /^\s*([a-z]+)\s*(\d.*)$/i.exec(edge) ?? [];
    const time = parseTimeOfDay(clock);
    if (!day || !time.ok) expected(what);
    // 24:00 ends the day that it is written on.
    return ((weekday(day) + Number(/^24/.test(clock))) % 7) * DAY + time.value;
  });
  return start !== undefined && end !== undefined && extra === undefined && start !== end
    ? { mode: 'fixed', start, end }
    : expected(what);
}

/** One of the given words, as the value that it stands for. */
export function oneOf<const Value>(values: Record<string, Value>): (text: string) => Value {
  return (text) =>
    Object.entries(values).find(([word]) => word === text.toLowerCase())?.[1] ??
    expected(Object.keys(values).join(' or '));
}

/** For an option that can be given again. */
export function each<Value>(
  parse: (text: string) => Value,
): (text: string, earlier?: Value[]) => Value[] {
  return (text, earlier = []) => [...earlier, parse(text)];
}
