import type { Agorot, Instant, Month, RecordSet, Shift } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { shiftGross } from '../hours/wages';
import type { RatedShift, WorkDay } from '../hours/workDay';
import type { Warning } from '../rights/warning';
import { warningsFor } from '../rights/warnings';
import { dateAt } from '../time/jerusalem';
import { payMonthOf } from './payMonth';
import { ledgerFor } from './payslips';

export interface PricedShift {
  rated: RatedShift;
  /** Holds more than this shift when shifts are joined. */
  workDay: WorkDay;
  /** Wage, tips and additions. */
  gross: Agorot;
}

export function pricedShifts(workDays: readonly WorkDay[]): PricedShift[] {
  return workDays.flatMap((workDay) =>
    workDay.shifts.map((rated) => ({ rated, workDay, gross: shiftGross(rated, workDay.terms) })),
  );
}

export function findShift(workDays: readonly WorkDay[], shiftId: string): PricedShift {
  for (let index = workDays.length - 1; index >= 0; index--) {
    const workDay = workDays[index];
    const rated = workDay?.shifts.find(({ shift }) => shift.id === shiftId);
    if (workDay && rated) return { rated, workDay, gross: shiftGross(rated, workDay.terms) };
  }
  throw new Error(`No shift ${shiftId}`);
}

/** The month whose range (see `shiftRangeFor`) is enough to price a shift. */
export function monthOfShift(
  records: Pick<RecordSet, 'workplaces'>,
  shift: Pick<Shift, 'workplaceId' | 'start'>,
): Month {
  return payMonthOf(workplaceIn(records, shift.workplaceId), dateAt(shift.start));
}

/** Prices a shift as if it were saved, among the others of its day and week. */
export function previewShift(
  records: RecordSet,
  draft: Shift,
  now: Instant,
): PricedShift & { warnings: Warning[] } {
  const shifts = [...records.shifts.filter(({ id }) => id !== draft.id), draft];
  const month = monthOfShift(records, draft);
  const ledger = ledgerFor({ ...records, shifts }, draft.workplaceId, month, month, now);
  const priced = findShift(ledger.workDays, draft.id);
  const { day } = priced.workDay;
  const warnings = warningsFor(ledger, { first: day, end: day + 2 });
  return { ...priced, warnings: warnings.filter(({ shiftIds }) => shiftIds.includes(draft.id)) };
}
