import type { BasisPoints, Instant, MarkedDate, Terms } from '@shiftpay/records';

import { DAY, HOUR, SATURDAY, sundayOf, weekdayOf, type Day } from '../time/days';
import type { Interval } from '../time/interval';
import { dayAt, instantOn } from '../time/jerusalem';
import { firstHolidayFrom, holidayOn, type HolidayId } from './holidays';
import type { Sky } from './sky';
import { LAWFUL_WEEKLY_REST, fixedRestLength } from './weeklyRest';

export interface RestWindow extends Interval {
  /** The holiday or marked date, or the Saturday of the week in which a weekly rest starts. */
  day: Day;
  reason: 'weeklyRest' | HolidayId | 'marked';
  rate: BasisPoints;
  /** The worker's name for a marked date. */
  label: string | null;
}

/** What a workplace's windows depend on, besides its terms. */
export interface RestCalendar {
  sky: Sky | null;
  marked: ReadonlyMap<Day, MarkedDate>;
}

const INDEPENDENCE_HOUR = 20 * HOUR;

export function observedHoliday(day: Day, terms: Terms): HolidayId | undefined {
  const holiday = holidayOn(day);
  return terms.religiousHolidays || holiday === 'independence' ? holiday : undefined;
}

export function followsSky(day: Day, terms: Terms): boolean {
  if (weekdayOf(day) === SATURDAY && terms.weeklyRest.mode !== 'fixed') return true;
  const holiday = observedHoliday(day, terms);
  return holiday === 'independence' ? terms.independenceDay === 'sky' : holiday !== undefined;
}

/** Exact only inside `span`. */
function skySpan(day: Day, terms: Terms, sky: Sky, span: Interval): Interval {
  const entry = sky.entry(day, terms.restEntryShift, span);
  return {
    // Moved edges must not open a gap between two rest days in a row.
    start: followsSky(day - 1, terms)
      ? Math.min(entry, sky.exit(day - 1, terms.restExitShift, span))
      : entry,
    end: sky.exit(day, terms.restExitShift, span),
  };
}

function holidaySpan(
  day: Day,
  holiday: HolidayId,
  terms: Terms,
  sky: Sky | null,
  span: Interval,
): Interval | null {
  if (sky && (holiday !== 'independence' || terms.independenceDay === 'sky')) {
    return skySpan(day, terms, sky, span);
  }
  if (holiday !== 'independence') return null;
  return terms.independenceDay === 'midnight'
    ? wholeDay(day)
    : { start: instantOn(day - 1, INDEPENDENCE_HOUR), end: instantOn(day, INDEPENDENCE_HOUR) };
}

function wholeDay(day: Day): Interval {
  return { start: instantOn(day, 0), end: instantOn(day + 1, 0) };
}

/** The weekly rest that starts in the week of `sunday`. */
function weeklySpan(sunday: Day, terms: Terms, sky: Sky | null, span: Interval): Interval | null {
  const rest = terms.weeklyRest;
  if (rest.mode === 'fixed') {
    const at = (timeOfWeek: number) =>
      instantOn(sunday + Math.floor(timeOfWeek / DAY), timeOfWeek % DAY);
    return { start: at(rest.start), end: at(rest.start + fixedRestLength(rest)) };
  }
  if (!sky) return null;
  const sabbath = skySpan(sunday + SATURDAY, terms, sky, span);
  if (rest.mode === '36h') {
    sabbath.end = sky.entry(sunday + SATURDAY, terms.restEntryShift + LAWFUL_WEEKLY_REST, span);
  }
  return sabbath;
}

export const NO_WINDOWS: readonly RestWindow[] = [];
const REACHES_BACK = { sky: 0, '36h': 1, fixed: 7 };

function adding(
  windows: readonly RestWindow[],
  span: Interval,
  found: Interval | null,
  day: Day,
  reason: RestWindow['reason'],
  rate: BasisPoints,
  label: string | null,
): readonly RestWindow[] {
  if (!found) return windows;
  const start = Math.max(found.start, span.start);
  const end = Math.min(found.end, span.end);
  if (start >= end) return windows;
  const window = { start, end, day, reason, rate, label };
  return windows.length === 0 ? [window] : [...windows, window];
}

/** The windows of the days that `span` touches from its `day` on, cut to `bounds`: holidays and marked dates, then weekly rests. They may overlap. */
export function restWindowsIn(
  span: Interval & { day: Day },
  terms: Terms,
  { sky, marked }: RestCalendar,
  bounds: Interval = span,
): readonly RestWindow[] {
  let windows = NO_WINDOWS;
  const firstDay = span.day;
  const lastDay = dayAt(span.end);
  const firstSpecial = marked.size > 0 ? firstDay : firstHolidayFrom(firstDay).day;
  for (let day = firstSpecial; day <= lastDay + 1; day++) {
    const holiday = observedHoliday(day, terms);
    if (holiday) {
      const found = holidaySpan(day, holiday, terms, sky, bounds);
      windows = adding(windows, bounds, found, day, holiday, terms.restRate, null);
    }
    const mark = marked.size > 0 && marked.get(day);
    if (mark)
      windows = adding(windows, bounds, wholeDay(day), day, 'marked', mark.rate, mark.label);
  }

  // A sky window touches only Friday and Saturday, and Sunday if it lasts 36 hours. That spares most days the astronomy.
  const { mode } = terms.weeklyRest;
  const lastSunday = mode === 'fixed' ? lastDay : lastDay - 5;
  for (let sunday = sundayOf(firstDay - REACHES_BACK[mode]); sunday <= lastSunday; sunday += 7) {
    const found = weeklySpan(sunday, terms, sky, bounds);
    windows = adding(windows, bounds, found, sunday + SATURDAY, 'weeklyRest', terms.restRate, null);
  }
  return windows;
}

/** From `day` until this instant there is surely no rest window, and no eve of one. */
export function weekdaysEnd(day: Day, terms: Terms, { marked }: RestCalendar): Instant {
  if (terms.weeklyRest.mode !== 'sky' || marked.size > 0) return 0;
  return instantOn(Math.min(sundayOf(day) + SATURDAY, firstHolidayFrom(day).day) - 1, 0);
}
