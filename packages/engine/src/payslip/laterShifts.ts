import { wageOf } from '../hours/wages';
import { shiftsIn, type RatedShift, type WorkDay } from '../hours/workDay';
import type { Exact } from '../money/exact';
import { HOUR } from '../time/days';
import { timeOfDayAt } from '../time/jerusalem';

/** A second shift is 7 hours from 14:00 on, and a third 6 hours through the night. */
function isLaterShift({ start, end }: RatedShift): boolean {
  const time = timeOfDayAt(start);
  const third = (time >= 21 * HOUR || time < 2 * HOUR) && end - start >= 6 * HOUR;
  return third || (time >= 14 * HOUR && end - start >= 7 * HOUR);
}

/** The pay that earns the industrial shift credit. */
export function laterShiftPay(workDays: readonly WorkDay[]): Exact {
  return wageOf(shiftsIn(workDays).filter(isLaterShift));
}
