import {
  amountText,
  clockText,
  dayOfDate,
  hoursText,
  monthNumberOf,
  percentText,
  timeOfDayAt,
  weekdayOf,
  yearOf,
  type Interval,
  type Locality,
} from '@shiftpay/engine';
import type { Agorot, BasisPoints, Instant, IsoDate, Month, Seconds } from '@shiftpay/records';

import { language, t, type MessageId } from '.';

/** Keeps times, ranges and minus signs in order inside Hebrew text. */
export const inOrder = (text: string): string => `\u2066${text.replace(/ /g, '\u00a0')}\u2069`;
/** A worker's own text keeps its own direction. */
export const ownText = (text: string): string => `\u2068${text}\u2069`;

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const money = (amount: Agorot): string =>
  inOrder(`${amount < 0 ? '−' : ''}₪${amountText(Math.abs(amount))}`);
export const percent = (rate: BasisPoints): string => inOrder(`${percentText(rate)}%`);
export const hours = (length: Seconds): string => inOrder(hoursText(length));

export const timeText = (instant: Instant): string => clockText(timeOfDayAt(instant));
export const clockRange = (start: Seconds, end: Seconds): string =>
  inOrder(`${clockText(start)}–${clockText(end)}`);
export const timeRange = ({ start, end }: Interval): string =>
  clockRange(timeOfDayAt(start), timeOfDayAt(end));

const nameFrom = (list: MessageId, index: number): string => t(list).split(',')[index] ?? '';
export const weekdayName = (weekday: number): string => nameFrom('dates.weekdays', weekday);
export const weekdayLetter = (weekday: number): string => nameFrom('dates.shortWeekdays', weekday);
export const monthName = (month: Month | IsoDate): string =>
  nameFrom('dates.months', monthNumberOf(month) - 1);

export const monthText = (month: Month): string => `${monthName(month)} ${yearOf(month)}`;
/** `5.1`. */
export const shortDate = (date: IsoDate): string =>
  `${Number(date.slice(8))}.${monthNumberOf(date)}`;
/** `5.1.2027`. */
export const dateText = (date: IsoDate): string => `${shortDate(date)}.${yearOf(date)}`;
export const dateRange = (from: IsoDate, to: IsoDate): string =>
  from === to ? dateText(from) : inOrder(`${shortDate(from)}–${dateText(to)}`);

export function dayText(date: IsoDate): string {
  return t('dates.day', {
    weekday: weekdayName(weekdayOf(dayOfDate(date))),
    day: Number(date.slice(8)),
    month: monthName(date),
  });
}

export function shortDayText(date: IsoDate): string {
  return `${weekdayLetter(weekdayOf(dayOfDate(date)))} ${shortDate(date)}`;
}

export const localityName = ({ nameHe, nameEn }: Locality): string =>
  language() === 'he' ? nameHe : nameEn || nameHe;
