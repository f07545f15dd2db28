import type {
  Agorot,
  BasisPoints,
  Instant,
  IsoDate,
  Seconds,
  Shift,
  Terms,
} from '@shiftpay/records';

import type { RestWindow } from '../calendar/restWindows';
import type { Day } from '../time/days';
import type { Interval } from '../time/interval';

export type Tier = 'regular' | 'overtime125' | 'overtime150';

/** What has one colour and label everywhere. */
export type HourKind = Tier | 'rest';

/** A stretch of paid time at one rate. */
export interface Segment extends Interval {
  tier: Tier;
  rest: RestWindow | null;
  /** The whole percentage, overtime and rest day together. It can hold a quarter of a point. */
  payRate: BasisPoints;
  hourlyRate: Agorot;
  /** Raises `hourlyRate` before `payRate` applies. */
  supplement: BasisPoints;
}

export interface RatedShift extends Interval {
  shift: Shift;
  /** The shift's own, or else that of its day's terms. */
  hourlyRate: Agorot;
  /** The shift less its unpaid breaks. */
  paid: Interval[];
  paidSeconds: Seconds;
  segments: readonly Segment[];
  /** The id of a shift, at any workplace, that this one overlaps. */
  overlaps: string | null;
}

export type StandardReason = 'daily' | 'night' | 'eve' | 'shortDay' | 'youth';

/** One workplace's shifts that count together towards daily overtime. */
export interface WorkDay {
  day: Day;
  date: IsoDate;
  start: Instant;
  end: Instant;
  terms: Terms;
  shifts: RatedShift[];
  paidSeconds: Seconds;
  night: boolean;
  standard: Seconds;
  standardReason: StandardReason;
  /** The Sunday of the week that it counts towards. */
  week: Day;
  /** Under both `paidSeconds` and `standard` when the week's standard ran out. */
  regularSeconds: Seconds;
  restWindows: readonly RestWindow[];
}

export function hourKindOf({ tier, rest }: { tier: Tier; rest: unknown }): HourKind {
  return rest ? 'rest' : tier;
}

/** Plain loops: with no JIT, as on a phone, iterators and nested callbacks cost several times more. */
export function eachShift(
  workDays: readonly WorkDay[],
  visit: (rated: RatedShift, workDay: WorkDay) => unknown,
): void {
  for (let day = 0, days = workDays.length; day < days; day++) {
    const workDay = workDays[day] as WorkDay;
    const { shifts } = workDay;
    for (let index = 0, count = shifts.length; index < count; index++)
      visit(shifts[index] as RatedShift, workDay);
  }
}

export function shiftsIn(workDays: readonly WorkDay[]): RatedShift[] {
  const all: RatedShift[] = [];
  eachShift(workDays, (rated) => all.push(rated));
  return all;
}

export function shiftIdsIn(workDays: readonly WorkDay[]): string[] {
  const ids: string[] = [];
  eachShift(workDays, ({ shift }) => ids.push(shift.id));
  return ids;
}
