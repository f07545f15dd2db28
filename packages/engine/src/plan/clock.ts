import type { Instant, Shift } from '@shiftpay/records';
import { limits } from '@shiftpay/records/limits';

import { HOUR } from '../time/days';
import { dayAt, instantOn, timeOfDayAt } from '../time/jerusalem';
import { clockDistance, type Usual } from './usualShifts';

const EARLY_ARRIVAL = 3 * HOUR;
const FORGOTTEN = { afterUsualEnd: 4 * HOUR, afterStart: 16 * HOUR };

/** The planned shift that a clock-in is for, as a running one. Past its middle, a clock-in is for another. */
export function startPlanned(
  shifts: readonly Shift[],
  workplaceId: string,
  now: Instant,
): Shift | undefined {
  const planned = shifts
    .filter(
      ({ start, end, workplaceId: id }) =>
        id === workplaceId &&
        end !== null &&
        now >= start - EARLY_ARRIVAL &&
        now < (start + end) / 2,
    )
    .sort((a, b) => a.start - b.start)[0];
  return (
    planned && {
      ...planned,
      start: now,
      end: null,
      plannedEnd: planned.end,
      breaks: [],
      breakMinutes: 0,
    }
  );
}

/** Now, but after all that is recorded, in case the device's clock was set back. */
export function nextClockInstant({ start, breaks, breakMinutes }: Shift, now: Instant): Instant {
  const recorded = Math.max(
    start + breakMinutes * 60 + 1,
    ...breaks.map((pause) => pause.end ?? pause.start),
  );
  return Math.max(recorded, Math.min(now, start + limits.shiftSeconds));
}

export function isOnBreak({ breaks }: Shift): boolean {
  return breaks.some(({ end }) => end === null);
}

/** Breaks are cut to fit, since a forgotten clock can end before its last one did. */
export function stopClock(running: Shift, end: Instant): Shift {
  const breaks = running.breaks
    .filter(({ start }) => start < end)
    .map((pause) => ({ ...pause, end: Math.min(pause.end ?? end, end) }));
  return { ...running, end, breaks, plannedEnd: null };
}

export function toggleBreak(running: Shift, now: Instant): Shift {
  const at = nextClockInstant(running, now);
  const breaks = isOnBreak(running)
    ? running.breaks.map((pause) => ({ ...pause, end: pause.end ?? at }))
    : [...running.breaks, { start: at, end: null, paid: false }];
  return { ...running, breaks };
}

/** When a running shift was planned to end, or when shifts that start at about that time do. */
export function expectedEnd(running: Shift, usuals: readonly Usual[]): Instant | null {
  if (running.plannedEnd !== null && running.plannedEnd > running.start) return running.plannedEnd;
  const distance = ({ start }: Usual) => clockDistance(start, timeOfDayAt(running.start));
  const [usual] = usuals
    .filter((one) => distance(one) <= 2 * HOUR)
    .sort((a, b) => distance(a) - distance(b));
  if (!usual) return null;
  const day = dayAt(running.start);
  return instantOn(day + Number(instantOn(day, usual.end) <= running.start), usual.end);
}

export function seemsForgotten({ start }: Shift, expected: Instant | null, now: Instant): boolean {
  return (
    now - start > FORGOTTEN.afterStart ||
    (expected !== null && now - expected > FORGOTTEN.afterUsualEnd)
  );
}
