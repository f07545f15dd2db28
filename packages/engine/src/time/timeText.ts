import type { Seconds } from '@shiftpay/records';

import { cleanTyped, parsed, refused, type Parsed } from '../typed/parsed';
import { DAY, HOUR, MINUTE, twoDigits } from './days';

type TimeProblem = 'empty' | 'notATime';

const SEPARATED = /^(\d{1,2})(?:[:.](\d{2})(?:[:.](\d{2}))?)?$/;
const RUN_TOGETHER = /^(\d{1,2})(\d{2})$/;
const HALF_DAY = / ?([ap])\.?m\.?$/i;

/** Reads `22`, `2200`, `22:00`, `22.00`, `22:00:15` and `10 PM`. `24:00` is midnight, so 0. */
export function parseTimeOfDay(typed: string): Parsed<Seconds, TimeProblem> {
  const text = cleanTyped(typed);
  if (text === '') return refused('empty');
  const half = HALF_DAY.exec(text)?.[1]?.toLowerCase();
  const digits = text.replace(HALF_DAY, '');
  const match = SEPARATED.exec(digits) ?? RUN_TOGETHER.exec(digits);
  if (!match) return refused('notATime');
  const [hours, minutes, seconds] = [
    Number(match[1]),
    Number(match[2] ?? 0),
    Number(match[3] ?? 0),
  ];
  if (minutes > 59 || seconds > 59 || (half && hours > 12)) return refused('notATime');
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  const time = hour * HOUR + minutes * MINUTE + seconds;
  return time > DAY ? refused('notATime') : parsed(time % DAY);
}

/** Reads `2200-0600`, `22-6`, `22:00–06:00` and `22 עד 6`. */
export function parseTimeRange(
  typed: string,
): Parsed<{ start: Seconds; end: Seconds }, TimeProblem> {
  const text = cleanTyped(typed);
  if (text === '') return refused('empty');
  const parts = text.split(/-|עד|to|→/i);
  const [start, end, extra] = (parts.length === 1 ? text.split(' ') : parts).map(parseTimeOfDay);
  return !extra && start?.ok && end?.ok
    ? parsed({ start: start.value, end: end.value })
    : refused('notATime');
}

/** Reads a length of time as `7:30`, `7.5` or `7,5`. */
export function parseHours(typed: string): Parsed<Seconds, TimeProblem> {
  const text = cleanTyped(typed);
  if (text === '') return refused('empty');
  const clock = /^(\d{1,4}):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
  if (clock) {
    return parsed(Number(clock[1]) * HOUR + Number(clock[2]) * MINUTE + Number(clock[3] ?? 0));
  }
  const [, whole = '', decimals = ''] = /^(\d{0,4})(?:[.,](\d{0,6}))?$/.exec(text) ?? [];
  if (whole + decimals === '') return refused('notATime');
  return parsed(Math.round((Number(whole + decimals) * HOUR) / 10 ** decimals.length));
}

/** `22:00`, with seconds only when asked for and there are any. */
export function clockText(timeOfDay: Seconds, { seconds = false } = {}): string {
  const text = hoursText(timeOfDay).padStart(5, '0');
  return seconds && timeOfDay % MINUTE !== 0 ? `${text}:${twoDigits(timeOfDay % MINUTE)}` : text;
}

/** `7:15`: whole minutes, as a clock counts them. */
export function hoursText(length: Seconds): string {
  const minutes = Math.floor(Math.abs(length) / MINUTE);
  return `${length <= -MINUTE ? '-' : ''}${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** `7:15:09`. */
export function stopwatchText(length: Seconds): string {
  return `${hoursText(length)}:${twoDigits(length % MINUTE)}`;
}

/** `7.25`, as employers print hours. */
export function decimalHoursText(length: Seconds): string {
  return (Math.round(length / 36) / 100).toFixed(2);
}
