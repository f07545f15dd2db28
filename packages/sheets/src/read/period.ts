import {
  addMonths,
  dateOfDay,
  dayFrom,
  firstDayOf,
  weekdayOf,
  yearOf,
  type Day,
} from '@shiftpay/engine';

import { monthNamed, weekdayNamed } from './dateWords';
import { dayOfWritten, readDate, type DateOrder, type WrittenDate } from './writtenDate';

/** The days that a title or a sheet's name says the rows are for, both included. */
export interface Period {
  first: Day;
  last: Day;
}

const MAX_TITLE_LENGTH = 300;
const LONGEST_PERIOD = 366;
/** A month's sheet often has the last days of the one before, or the first of the next. */
const SPILLED_DAYS = 31;
const FULL_DATE = /\d{1,4}([./-])\d\d?\1\d{1,4}/g;
const DAY_ALONE = /^(\D*)(\d\d?)(\D*)$/;
const NAMED_MONTH = /([a-zא-ת]+)[\s,.'׳-]+(20\d\d)(?!\d)/gi;
const NUMBERED_MONTH = /(?:^|[^\d.])(?:(\d\d?)[./-](20\d\d)|(20\d\d)-(\d\d))(?!\d)/;

function monthIn(title: string): Period | null {
  const named = [...title.matchAll(NAMED_MONTH)].find(([, word = '']) => monthNamed(word));
  const numbered = NUMBERED_MONTH.exec(title) ?? [];
  const month = monthNamed(named?.[1] ?? '') ?? Number(numbered[1] ?? numbered[4]);
  const year = Number(named?.[2] ?? numbered[2] ?? numbered[3]);
  if (!(month >= 1 && month <= 12)) return null;
  const next = month === 12 ? dayFrom(year + 1, 1, 1) : dayFrom(year, month + 1, 1);
  return { first: dayFrom(year, month, 1), last: next - 1 };
}

/** Reads `ינואר 2027`, `01/2027` and two dates. One date alone is when the report was printed. */
export function periodIn(title: string): Period | null {
  if (title.length > MAX_TITLE_LENGTH) return null;
  const [first, last] = (title.match(FULL_DATE) ?? []).map((text) => {
    const date = readDate(text);
    return date && /^20/.test(String(date.year)) ? dayOfWritten(date, 'dayFirst') : null;
  });
  if (first && last && last > first && last - first < LONGEST_PERIOD) return { first, last };
  return monthIn(title.replace(FULL_DATE, ''));
}

export function yearIn(title: string): Period | null {
  const year = Number(/(?:^| )(20\d\d)(?: |$)/.exec(title)?.[1]);
  return year ? { first: dayFrom(year, 1, 1), last: dayFrom(year, 12, 31) } : null;
}

/** A date with no year takes the one that puts it in the period, or close to it. */
export function dayNear(date: WrittenDate, order: DateOrder, period: Period | null): Day | null {
  if (date.year !== null || !period) return dayOfWritten(date, order);
  const middle = (period.first + period.last) / 2;
  const year = yearOf(dateOfDay(period.first));
  const [nearest = null] = [year - 1, year, year + 1]
    .flatMap((candidate) => dayOfWritten({ ...date, year: candidate }, order) ?? [])
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  const reach = period.last - middle + SPILLED_DAYS;
  return nearest !== null && Math.abs(nearest - middle) <= reach ? nearest : null;
}

/** Reads `5` and `ג - 05`. Null unless exactly one day of the period fits, weekday too. */
export function dayOfMonthIn(text: string, period: Period, weekdayText = ''): Day | null {
  const [, before = '', number, after = ''] = DAY_ALONE.exec(text) ?? [];
  if (number === undefined) return null;
  const weekday = weekdayNamed(before + after) ?? weekdayNamed(weekdayText);
  const days: Day[] = [];
  const lastMonth = dateOfDay(period.last).slice(0, 7);
  for (
    let month = dateOfDay(period.first).slice(0, 7);
    month <= lastMonth;
    month = addMonths(month, 1)
  ) {
    const day = firstDayOf(month) + Number(number) - 1;
    if (dateOfDay(day).startsWith(month) && day >= period.first && day <= period.last)
      days.push(day);
  }
  const [only = null, other] = days.filter((day) => weekday === null || weekday === weekdayOf(day));
  return other === undefined ? only : null;
}

/** Days alone that go 30, 31, 1 run into a month that the title does not name. */
export function daysRunOneWay(dates: readonly string[], period: Period): boolean {
  const days = dates.flatMap((text) => dayOfMonthIn(DAY_ALONE.exec(text)?.[2] ?? '', period) ?? []);
  const steps = days.map((day, index) => day - (days[index - 1] ?? day));
  return steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
}
