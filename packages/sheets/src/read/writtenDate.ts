import { dateOfDay, dayFrom, twoDigits, type Day } from '@shiftpay/engine';

import { EXCEL_EPOCH } from '../xlsx/serialDates';
import { monthNamed, weekdayNamed } from './dateWords';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface WrittenDate {
  year: number | null;
  month: number;
  day: number;
  /** Written as two bare numbers and taken day first, so the file's order may swap them. */
  swappable: boolean;
  weekday: number | null;
}

const FILLER = /^(יום|of|st|nd|rd|th|at|בשעה)$/i;

function fullYear(digits: string | undefined): number | null {
  if (digits === undefined) return null;
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

export function dateOfSerial(serial: number): WrittenDate | null {
  return readDate(dateOfDay(EXCEL_EPOCH + serial));
}

/** Reads `2027-01-05`, `20270105`, `5.1.27`, `05-Jan-27` and `יום ג׳, 5 בינואר 2027`. */
export function readDate(text: string): WrittenDate | null {
  if (/[^\da-zא-ת\s.,/\\()'"׳-]/i.test(text)) return null;
  const numbers = /^(20\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  let named: number | null = null;
  let weekday: number | null = null;
  for (const word of text.match(/[a-zא-ת]+/gi) ?? []) {
    if (FILLER.test(word)) continue;
    const month = monthNamed(word);
    if (month !== null) named = month;
    else if ((weekday = weekdayNamed(word)) === null) return null;
  }

  const [first = '', second, third] = numbers;
  const yearFirst = first.length === 4;
  if (numbers.length > (named ? 2 : 3)) return null;
  const [year, month, day] = named
    ? [yearFirst ? first : second, String(named), yearFirst ? second : first]
    : [yearFirst ? first : third, second, yearFirst ? third : first];
  if (!month || !day || month.length > 2 || day.length > 2) return null;
  if (year !== undefined && year.length !== 2 && year.length !== 4) return null;
  const swappable = !named && !yearFirst;
  return { year: fullYear(year), month: Number(month), day: Number(day), swappable, weekday };
}

/** Null when the calendar has no such date. */
export function dayOfWritten(date: WrittenDate, order: DateOrder): Day | null {
  const swap = date.swappable && order === 'monthFirst';
  const [month, dayOfMonth] = swap ? [date.day, date.month] : [date.month, date.day];
  if (date.year === null) return null;
  const day = dayFrom(date.year, month, dayOfMonth);
  return dateOfDay(day) === `${date.year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`
    ? day
    : null;
}
