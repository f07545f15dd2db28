// For calculators that the engine is held against. The clock comes from the time-zone database and
// the holidays from a published list. Only the sun's times are the engine's.
import { defaultSettings } from '@shiftpay/records';

import { skyOver } from '../calendar/sky';
import { holidayDates, holidayIds } from './holidayDates';

export const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];
export const sky = skyOver('5000', defaultSettings);

const hourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Jerusalem',
  hour: 'numeric',
  hourCycle: 'h23',
});
const offsets = new Map();

export function zonedOffset(instant) {
  const hour = Math.floor(instant / HOUR);
  if (!offsets.has(hour)) {
    offsets.set(hour, ((Number(hourFormat.format(instant * 1000)) - (hour % 24) + 24) % 24) * HOUR);
  }
  return offsets.get(hour);
}

/** Days are counted from 1970. */
export const dayFromDate = (date) => Date.parse(date) / 1000 / DAY;
export const dateOf = (day) => new Date(day * DAY * 1000).toISOString().slice(0, 10);
export const weekday = (day) => (day + 4) % 7;

/** An hour past 24 is on the next day. */
export function hourOn(day, hour) {
  const face = day * DAY + Math.round(hour * HOUR);
  return face - zonedOffset(face - 3 * HOUR);
}

export const holidays = new Map(
  Object.entries(holidayDates).flatMap(([year, days]) =>
    days.split(' ').map((day, index) => [dayFromDate(`${year}-${day}`), holidayIds[index]]),
  ),
);
