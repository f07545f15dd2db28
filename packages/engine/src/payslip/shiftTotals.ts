import type { Agorot, Instant, Seconds } from '@shiftpay/records';

import { eachShift, type WorkDay } from '../hours/workDay';

export interface ShiftTotals {
  paidSeconds: Seconds;
  tips: Agorot;
  /** How many additions and deductions the shifts carry. */
  items: number;
  futureShifts: number;
  hasRunningShift: boolean;
}

export function shiftTotals(workDays: readonly WorkDay[], now: Instant): ShiftTotals {
  let paidSeconds = 0;
  let tips = 0;
  let items = 0;
  let futureShifts = 0;
  let hasRunningShift = false;
  eachShift(workDays, (rated) => {
    const { shift } = rated;
    const { end } = shift;
    paidSeconds += rated.paidSeconds;
    tips += shift.tips;
    items += shift.additions.length;
    if (end === null) hasRunningShift = true;
    else if (end > now) futureShifts++;
  });
  return { paidSeconds, tips, items, futureShifts, hasRunningShift };
}
