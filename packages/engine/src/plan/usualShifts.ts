import type { Instant, RecordSet, Seconds, Shift, UsualShift } from '@shiftpay/records';

import { DAY, MINUTE, weekdayOf } from '../time/days';
import { dayAt, timeOfDayAt } from '../time/jerusalem';

export type ShiftTimes = Pick<UsualShift, 'start' | 'end' | 'breakMinutes'>;

export interface Usual extends ShiftTimes {
  workplaceId: string;
  /** Set once the worker has named or edited it. */
  stored: UsualShift | null;
  /** How often it was lately worked on each weekday, from Sunday. */
  byWeekday: number[];
}

const LEARNED_FROM = { days: 90, shifts: 60 };
const MOST_LEARNED = 5;
/** Clocked times wander about the roster's. */
const WANDER = 20 * MINUTE;

export function clockDistance(a: Seconds, b: Seconds): Seconds {
  const apart = Math.abs(a - b);
  return Math.min(apart, DAY - apart);
}

export function sameTimes(a: ShiftTimes, b: ShiftTimes): boolean {
  return clockDistance(a.start, b.start) <= WANDER && clockDistance(a.end, b.end) <= WANDER;
}

/** A typed time is kept as it is; one from the clock goes to the nearest quarter of an hour. */
function rosterTime(instant: Instant): Seconds {
  const time = timeOfDayAt(instant);
  const quarter = 15 * MINUTE;
  return time % (5 * MINUTE) === 0 ? time : (Math.round(time / quarter) * quarter) % DAY;
}

function timesOf({ start, end, breakMinutes, breaks }: Shift): ShiftTimes {
  const paused = breaks.reduce(
    (sum, pause) => sum + (pause.paid ? 0 : (pause.end ?? pause.start) - pause.start),
    0,
  );
  return {
    start: rosterTime(start),
    end: rosterTime(end ?? start),
    breakMinutes: breakMinutes + 5 * Math.round(paused / (5 * MINUTE)),
  };
}

function commonest(seen: readonly ShiftTimes[], latest: ShiftTimes): ShiftTimes {
  const count = ({ start, end, breakMinutes }: ShiftTimes) =>
    seen.filter(
      (times) => times.start === start && times.end === end && times.breakMinutes === breakMinutes,
    ).length;
  return seen.reduce((best, times) => (count(times) > count(best) ? times : best), latest);
}

/** The ones that the worker saved, then those that recent shifts show, the commonest first. */
export function usualShiftsOf(records: RecordSet, workplaceId: string, now: Instant): Usual[] {
  const groupOf = (times: ShiftTimes, stored: UsualShift | null) => ({
    times,
    stored,
    seen: [] as ShiftTimes[],
    byWeekday: [0, 0, 0, 0, 0, 0, 0],
  });
  const groups = records.usualShifts
    .filter((usual) => usual.workplaceId === workplaceId)
    .sort((a, b) => Number(a.hidden) - Number(b.hidden))
    .map((usual) => groupOf(usual, usual));
  const since = now - LEARNED_FROM.days * DAY;
  const recent = records.shifts
    .filter(
      ({ start, end, workplaceId: id }) =>
        start > since &&
        id === workplaceId &&
        end !== null &&
        end - start < DAY &&
        end - start > 2 * WANDER,
    )
    .sort((a, b) => b.start - a.start)
    .slice(0, LEARNED_FROM.shifts);

  for (const shift of recent) {
    const times = timesOf(shift);
    let group = groups.find((known) => sameTimes(known.times, times));
    if (!group) groups.push((group = groupOf(times, null)));
    group.seen.push(times);
    const weekday = weekdayOf(dayAt(shift.start));
    group.byWeekday[weekday] = (group.byWeekday[weekday] ?? 0) + 1;
  }

  groups.sort((a, b) => b.seen.length - a.seen.length);
  return [
    ...groups.filter(({ stored }) => stored && !stored.hidden),
    ...groups.filter(({ stored }) => !stored).slice(0, MOST_LEARNED),
  ].map(({ times, stored, seen, byWeekday }) => {
    const { start, end, breakMinutes } = stored ?? commonest(seen, times);
    return { workplaceId, start, end, breakMinutes, stored, byWeekday };
  });
}
