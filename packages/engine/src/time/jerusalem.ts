import type { Instant, IsoDate, Seconds } from '@shiftpay/records';

import { DAY, HOUR, dateOfDay, dayFrom, dayOfDate, sundayOf, type Day } from './days';
import { firstIndex } from './firstIndex';

// Zone conversion through Intl is unreliable on Hermes, so Israel's clock rule (in force since
// 2013) is written out here.

const WINTER = 2 * HOUR;
const SUMMER = 3 * HOUR;
const FIRST_YEAR = 2000;
const YEARS = 100;

/** From 02:00 on the Friday before March's last Sunday until 02:00 on October's last Sunday. */
const clockChanges = Array.from({ length: YEARS }, (_, index) => [
  (sundayOf(dayFrom(FIRST_YEAR + index, 3, 31)) - 2) * DAY,
  sundayOf(dayFrom(FIRST_YEAR + index, 10, 31)) * DAY - HOUR,
]).flat();

/** The season that was last asked for: instants come in runs. */
let [seasonStart, seasonEnd, seasonOffset] = [0, 0, WINTER];

function enterSeasonOf(instant: Instant): void {
  const next = firstIndex(clockChanges, (change) => change > instant);
  seasonStart = clockChanges[next - 1] ?? -Infinity;
  seasonEnd = clockChanges[next] ?? Infinity;
  seasonOffset = next % 2 === 0 ? WINTER : SUMMER;
}

export function utcOffsetAt(instant: Instant): Seconds {
  if (instant < seasonStart || instant >= seasonEnd) enterSeasonOf(instant);
  return seasonOffset;
}

export function dayAt(instant: Instant): Day {
  return Math.floor((instant + utcOffsetAt(instant)) / DAY);
}

export function dateAt(instant: Instant): IsoDate {
  return dateOfDay(dayAt(instant));
}

/** Seconds on the clock face since midnight. */
export function timeOfDayAt(instant: Instant): Seconds {
  return (instant + utcOffsetAt(instant)) % DAY;
}

/** For rule boundaries: the first of a repeated time, and an hour later for a skipped one. */
export function instantOn(day: Day, timeOfDay: Seconds): Instant {
  const inSummer = day * DAY + timeOfDay - SUMMER;
  return utcOffsetAt(inSummer) === SUMMER ? inSummer : inSummer + HOUR;
}

/** For typed times: none in the skipped spring hour, two in the repeated autumn hour. */
export function instantsOf(date: IsoDate, timeOfDay: Seconds): Instant[] {
  const face = dayOfDate(date) * DAY + timeOfDay;
  return [SUMMER, WINTER]
    .filter((offset) => utcOffsetAt(face - offset) === offset)
    .map((offset) => face - offset);
}

/** The date on which the clock first shows `timeOfDay` after `start`: an end with no date. */
export function dateOfNext(start: Instant, timeOfDay: Seconds): IsoDate {
  const date = dateAt(start);
  const laterToday =
    timeOfDay > timeOfDayAt(start) || instantsOf(date, timeOfDay).some((at) => at > start);
  return laterToday ? date : dateOfDay(dayAt(start) + 1);
}
