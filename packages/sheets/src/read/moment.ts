import { cleanTyped, dateOfDay, DAY, HOUR, MINUTE, parseTimeOfDay } from '@shiftpay/engine';
import type { Seconds } from '@shiftpay/records';

import { dateOfSerial, readDate, type WrittenDate } from './writtenDate';

/** What one cell says of a point in time: a date, a time, or both. */
export interface Moment {
  date: WrittenDate | null;
  /** A whole day for 24:00, the midnight that ends the date. */
  time: Seconds | null;
  /** From UTC. Null is the clock in Israel. */
  offset: Seconds | null;
}

const MAX_LENGTH = 60;
const SERIAL = /^([45]\d{4})(?:[.,](\d+))?$/;
const UNIX_SECONDS = /^[12]\d{9}$/;
const DAY_FRACTION = /^0[.,](\d{3,}|\d)$/;
/** Could be a quarter of a day, or minutes past midnight. */
const UNCLEAR_FRACTION = /^0[.,]\d\d$/;
const TRAILING_TIME =
  /(?:^|[ T])(\d\d?(?::\d\d){1,2})(?:[.,]\d+)?( ?[ap]\.?m\.?)? ?(z|utc|gmt|[+-]0\d:?[03]0)?$/i;

/** In right-to-left text, people type the time before the date. */
const LEADING_TIME = /^(\d\d?(?::\d\d){1,2}),? (\d+[./-]\d+[./-]\d+)$/;

export const isDayFraction = (text: string): boolean => DAY_FRACTION.test(text);

function clockTime(text: string): Seconds | null {
  const time = parseTimeOfDay(text);
  if (!time.ok) return null;
  return text.startsWith('24') && !/^24\d$/.test(text) ? DAY : time.value;
}

function fractionTime(digits: string): Seconds {
  return Math.round(Number(`0.${digits}`) * DAY);
}

function offsetOf(zone: string | undefined): Seconds | null {
  if (zone === undefined) return null;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

function momentIn(cell: string): Moment | null {
  const text = cleanTyped(cell)
    .replace(/^(?:'|="?|")|"$/g, '')
    .replace(/לפנה["״]?צ/, 'am')
    .replace(/אחה["״]?צ/, 'pm')
    // Attendance systems star a time that was typed in by hand.
    .replace(/^\* ?| ?\*$/g, '')
    .replace(LEADING_TIME, '$2 $1');
  if (UNCLEAR_FRACTION.test(text)) return null;

  if (UNIX_SECONDS.test(text)) {
    const date = readDate(dateOfDay(Math.floor(Number(text) / DAY)));
    return { date, time: Number(text) % DAY, offset: 0 };
  }

  const [, serial, fraction = DAY_FRACTION.exec(text)?.[1]] = SERIAL.exec(text) ?? [];
  if (serial || fraction) {
    const date = serial ? dateOfSerial(Number(serial)) : null;
    return { date, time: fraction ? fractionTime(fraction) : null, offset: null };
  }

  const alone = clockTime(text);
  if (alone !== null) return { date: null, time: alone, offset: null };

  const match = TRAILING_TIME.exec(text);
  const dateText = text.slice(0, match?.index).trim();
  const date = dateText === '' ? null : readDate(dateText);
  const time = match ? clockTime(`${match[1]}${match[2] ?? ''}`) : null;
  if ((dateText !== '' && !date) || (match && time === null)) return null;
  const offset = offsetOf(match?.[3]);
  // 08:00-09:00 is two times, not one time west of Greenwich.
  return !date && offset !== null && offset < 0 ? null : { date, time, offset };
}

/** A cell is asked about several times, and a timesheet repeats its dates and times. */
const remembered = new Map<string, Moment | null>();
const MAX_REMEMBERED = 10_000;

/** Null for a cell that is neither a date nor a time. */
export function readMoment(cell: string): Moment | null {
  if (cell.length > MAX_LENGTH || !/[\d\u0660-\u0669]/.test(cell)) return null;
  let moment = remembered.get(cell);
  if (moment === undefined) {
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    moment = momentIn(cell);
    remembered.set(cell, moment);
  }
  return moment;
}
