import type { IsoDate, Month, Workplace } from '@shiftpay/records';

import type { WorkDay } from '../hours/workDay';
import { addMonths, dateOfDay, firstDayOf, monthOf, type Day } from '../time/days';
import { firstIndex } from '../time/firstIndex';
import { instantOn } from '../time/jerusalem';

type PayCycle = Pick<Workplace, 'payMonthStart'>;

/** A pay month's days, `end` left out. */
export interface PayDays {
  first: Day;
  end: Day;
}

export function payDaysOf({ payMonthStart }: PayCycle, month: Month): PayDays {
  const opening = payMonthStart === 1 ? month : addMonths(month, -1);
  return {
    first: firstDayOf(opening) + payMonthStart - 1,
    end: firstDayOf(addMonths(opening, 1)) + payMonthStart - 1,
  };
}

export function payMonthOf({ payMonthStart }: PayCycle, date: IsoDate): Month {
  const late = payMonthStart > 1 && Number(date.slice(8)) >= payMonthStart;
  return late ? addMonths(monthOf(date), 1) : monthOf(date);
}

export function periodOf({ first, end }: PayDays): { from: IsoDate; to: IsoDate } {
  return { from: dateOfDay(first), to: dateOfDay(end - 1) };
}

export function payPeriodOf(cycle: PayCycle, month: Month): { from: IsoDate; to: IsoDate } {
  return periodOf(payDaysOf(cycle, month));
}

export function daysIn(workDays: readonly WorkDay[], { first, end }: PayDays): WorkDay[] {
  return workDays.slice(
    firstIndex(workDays, ({ day }) => day >= first),
    firstIndex(workDays, ({ day }) => day >= end),
  );
}

/** The part of a work day between two instants. What a shift carries besides hours stays with its start. */
function partOf(workDay: WorkDay, from: number, to: number): WorkDay {
  const clip = <Span extends { start: number; end: number }>(spans: readonly Span[]): Span[] =>
    spans
      .map((span) => ({ ...span, start: Math.max(span.start, from), end: Math.min(span.end, to) }))
      .filter(({ start, end }) => end > start);
  const length = (spans: readonly { start: number; end: number }[]) =>
    spans.reduce((sum, { start, end }) => sum + end - start, 0);
  const shifts = clip(workDay.shifts).map((rated) => ({
    ...rated,
    shift:
      rated.shift.start < from
        ? { ...rated.shift, additions: [], tips: 0, cashTips: 0 }
        : rated.shift,
    paid: clip(rated.paid),
    paidSeconds: length(clip(rated.paid)),
    segments: clip(rated.segments),
  }));
  const segments = shifts.flatMap((rated) => rated.segments);
  return {
    ...workDay,
    start: Math.max(workDay.start, from),
    end: Math.min(workDay.end, to),
    shifts,
    paidSeconds: length(segments),
    regularSeconds: length(segments.filter(({ tier }) => tier === 'regular')),
  };
}

/** The work days that a month pays for: its own, unless the employer moves or splits its last night. */
export function daysPaidIn(workDays: readonly WorkDay[], { first, end }: PayDays): WorkDay[] {
  const near = daysIn(workDays, { first: first - 1, end });
  if (near.every(({ terms }) => terms.lastNight === 'whole'))
    return near.filter(({ day }) => day >= first);
  const opens = instantOn(first, 0);
  const closes = instantOn(end, 0);
  const paid: WorkDay[] = [];
  for (const workDay of near) {
    const method = workDay.terms.lastNight;
    const own = workDay.day >= first;
    const crosses = own ? workDay.day === end - 1 && workDay.end > closes : workDay.end > opens;
    if (!crosses || method === 'whole') {
      if (own) paid.push(workDay);
    } else if (method === 'split') {
      paid.push(own ? partOf(workDay, -Infinity, closes) : partOf(workDay, opens, Infinity));
    } else if (!own) {
      paid.push(workDay);
    }
  }
  return paid;
}

/** The days that earn daily travel and daily items: one a date, and not the tail of a split night. */
export function oneADate(workDays: readonly WorkDay[]): WorkDay[] {
  return workDays.filter(
    (workDay, index) =>
      workDay.day !== workDays[index - 1]?.day &&
      (workDay.terms.lastNight !== 'split' || workDay.start < instantOn(workDay.day + 1, 0)),
  );
}
