import type { Absence, Instant, RecordSet, RecurringItem, Shift } from '@shiftpay/records';

import { jobOf, type Job } from '../hours/job';
import { overlapsAmong } from '../hours/overlap';
import { rateDays, shiftsOf } from '../hours/rateDays';
import type { WorkDay } from '../hours/workDay';
import type { Interval } from '../time/interval';

/** One workplace's rated history over a range: what any of its months is assembled from. */
export interface Ledger {
  records: RecordSet;
  job: Job;
  workDays: WorkDay[];
  /** In date order. */
  absences: Absence[];
  recurringItems: RecurringItem[];
  overlapping: ReadonlyMap<string, string>;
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
  overlapping: Ledger['overlapping'] = overlapsAmong(touching(records.shifts, range), now),
): Ledger {
  const job = jobOf(records, workplaceId, now);
  const own = (record: { workplaceId: string }) => record.workplaceId === workplaceId;
  return {
    records,
    job,
    workDays: rateDays(job, shiftsOf(records, workplaceId, range)),
    absences: records.absences
      .filter(own)
      .sort((a, b) => (a.from === b.from ? byId(a, b) : a.from < b.from ? -1 : 1)),
    recurringItems: records.recurringItems.filter(own).sort(byId),
    overlapping,
  };
}
