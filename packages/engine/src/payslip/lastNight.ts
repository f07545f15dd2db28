import type { Instant } from '@shiftpay/records';

import type { WorkDay } from '../hours/workDay';
import { totalLength, type Interval } from '../time/interval';
import { instantOn } from '../time/jerusalem';
import type { Ledger } from './ledger';
import { daysIn, type PayDays } from './payMonth';

/** The part of a work day between two instants. What a shift carries besides hours stays with its start. */
function partOf(workDay: WorkDay, from: Instant, to: Instant): WorkDay {
  const clip = <Span extends Interval>(spans: readonly Span[]): Span[] =>
    spans
      .map((span) => ({ ...span, start: Math.max(span.start, from), end: Math.min(span.end, to) }))
      .filter(({ start, end }) => end > start);
  const shifts = clip(workDay.shifts).map((rated) => ({
    ...rated,
    shift:
      rated.shift.start < from
        ? { ...rated.shift, additions: [], tips: 0, cashTips: 0 }
        : rated.shift,
    paid: clip(rated.paid),
    paidSeconds: totalLength(clip(rated.paid)),
    segments: clip(rated.segments),
  }));
  const segments = shifts.flatMap((rated) => rated.segments);
  return {
    ...workDay,
    start: Math.max(workDay.start, from),
    end: Math.min(workDay.end, to),
    shifts,
    paidSeconds: totalLength(segments),
    regularSeconds: totalLength(segments.filter(({ tier }) => tier === 'regular')),
  };
}

/** The work days that a month pays for: its own, unless the employer moves or splits its last night. */
export function daysPaidIn({ job, workDays }: Ledger, payDays: PayDays): WorkDay[] {
  const { first, end } = payDays;
  if (job.termsOn(first - 1).lastNight === 'whole' && job.termsOn(end - 1).lastNight === 'whole')
    return daysIn(workDays, payDays);
  const opens = instantOn(first, 0);
  const closes = instantOn(end, 0);
  const paid: WorkDay[] = [];
  for (const workDay of daysIn(workDays, { first: first - 1, end })) {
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
  let before = NaN;
  return workDays.filter((workDay) => {
    const { day } = workDay;
    if (day === before) return false;
    before = day;
    return workDay.terms.lastNight !== 'split' || workDay.start < instantOn(day + 1, 0);
  });
}
