import type { Instant, IsoDate, RecordSet, Shift } from '@shiftpay/records';

import { absenceDates } from '../absences/absenceDates';
import { clashesWith } from '../hours/overlap';
import { touching } from '../payslip/ledger';
import { DAY, MINUTE, dateOfDay, dayOfDate, weekdayOf, type Day } from '../time/days';
import type { Interval } from '../time/interval';
import { dayAt, instantOn, timeOfDayAt } from '../time/jerusalem';
import type { ShiftTimes, Usual } from './usualShifts';

/** A shift that has its times, and no id yet. */
export type Placed = Interval & Pick<Shift, 'workplaceId' | 'breakMinutes'>;

function placeOnDay(
  { workplaceId, start, end, breakMinutes }: ShiftTimes & { workplaceId: string },
  day: Day,
  nights = Number(end <= start),
): Placed {
  return {
    workplaceId,
    start: instantOn(day, start),
    end: instantOn(day + nights, end),
    breakMinutes,
  };
}

export function placeOn(usual: Usual, date: IsoDate): Placed {
  return placeOnDay(usual, dayOfDate(date));
}

export function isFree(span: Interval, shifts: readonly Shift[], now: Instant): boolean {
  return clashesWith({ id: '', ...span }, shifts, now).length === 0;
}

/** Today's usual shifts, or last night's, that are not logged yet: the likeliest first. */
export function likelyShifts(
  records: RecordSet,
  usuals: readonly Usual[],
  now: Instant,
): { usual: Usual; placed: Placed }[] {
  const today = dayAt(now);
  const near = touching(records.shifts, { start: now - 2 * DAY, end: now + 2 * DAY });
  return usuals
    .map((usual) => {
      const lastNight = usual.end <= usual.start && timeOfDayAt(now) < usual.start;
      const day = today - Number(lastNight);
      return {
        usual,
        day,
        placed: placeOnDay(usual, day),
        score: usual.byWeekday[weekdayOf(day)] ?? 0,
      };
    })
    .filter(
      ({ placed, day }) =>
        isFree(placed, near, now) &&
        !near.some(
          (shift) => shift.workplaceId === placed.workplaceId && dayAt(shift.start) === day,
        ),
    )
    .sort((a, b) => b.score - a.score);
}

interface Rotation {
  workplaceId: string;
  /** The first date of the pattern. */
  from: IsoDate;
  days: number;
  /** The last date to fill. */
  until: IsoDate;
}

/** Repeats a stretch of days by the clock face, leaving alone times that are taken and days of absence. */
export function repeatRotation(
  records: RecordSet,
  { workplaceId, from, days, until }: Rotation,
  now: Instant,
): Placed[] {
  const first = dayOfDate(from);
  const last = dayOfDate(until);
  const near = touching(records.shifts, {
    start: instantOn(first, 0),
    end: instantOn(Math.max(last, first + days) + 2, 0),
  });
  const away = new Set(
    records.absences
      .filter((absence) => absence.workplaceId === workplaceId && absence.to >= from)
      .flatMap(absenceDates),
  );
  const placed: Placed[] = [];
  for (const { start, end, breaks, breakMinutes, workplaceId: id } of near) {
    const day = dayAt(start);
    if (id !== workplaceId || end === null || day < first || day >= first + days) continue;
    const paused = breaks.reduce(
      (sum, pause) => sum + (pause.paid ? 0 : (pause.end ?? end) - pause.start),
      0,
    );
    const times = {
      workplaceId,
      start: timeOfDayAt(start),
      end: timeOfDayAt(end),
      breakMinutes: breakMinutes + Math.floor(paused / MINUTE),
    };
    for (let next = day + days; next <= last; next += days) {
      const copy = placeOnDay(times, next, dayAt(end) - day);
      if (!away.has(dateOfDay(next)) && isFree(copy, near, now)) placed.push(copy);
    }
  }
  return placed.sort((a, b) => a.start - b.start);
}
