import type { Absence, Instant, IsoDate, RecordSet, RecurringItem, Shift } from '@shiftpay/records';

import { jobOf, type Job } from '../hours/job';
import { shiftsByWorkplace, startingIn, type OwnShifts } from '../hours/ownShifts';
import { rateDays } from '../hours/rateDays';
import type { WorkDay } from '../hours/workDay';
import { yearOf } from '../time/days';
import { firstIndex } from '../time/firstIndex';
import type { Interval } from '../time/interval';

/** One workplace's rated history over a range: what any of its months is assembled from. */
export interface Ledger {
  records: RecordSet;
  job: Job;
  workDays: WorkDay[];
  /** In date order. */
  absences: Absence[];
  recurringItems: RecurringItem[];
}

function byId(a: { id: string }, b: { id: string }): number {
  return a.id < b.id ? -1 : 1;
}

export function touching(shifts: readonly Shift[], range: Interval): Shift[] {
  return shifts.filter(({ start, end }) => start < range.end && (end ?? Infinity) > range.start);
}

export function ledgerOf(
  records: RecordSet,
  workplaceId: string,
  range: Interval,
  now: Instant,
): Ledger {
  const own = shiftsByWorkplace(touching(records.shifts, range), now)(workplaceId);
  return ledgerOver(records, workplaceId, startingIn(own, range), now);
}

/** The absences that touch these dates. */
export function absencesIn(
  { absences }: Ledger,
  { from, to }: { from: IsoDate; to: IsoDate },
): Absence[] {
  const earliest = `${yearOf(from) - 1}`;
  return absences
    .slice(
      firstIndex(absences, (absence) => absence.from >= earliest),
      firstIndex(absences, (absence) => absence.from > to),
    )
    .filter((absence) => absence.to >= from);
}

export function ledgerOver(
  records: RecordSet,
  workplaceId: string,
  shifts: OwnShifts,
  now: Instant,
): Ledger {
  const job = jobOf(records, workplaceId, now);
  const own = (record: { workplaceId: string }) => record.workplaceId === workplaceId;
  return {
    records,
    job,
    workDays: rateDays(job, shifts),
    absences: records.absences
      .filter(own)
      .sort((a, b) => (a.from === b.from ? byId(a, b) : a.from < b.from ? -1 : 1)),
    recurringItems: records.recurringItems.filter(own).sort(byId),
  };
}
