import type { Instant, RecordSet } from '@shiftpay/records';

import { dateAt } from '../time/jerusalem';

/** The records as they stand at `now`, without what is only planned: for pay earned so far. */
export function untilNow(records: RecordSet, now: Instant): RecordSet {
  const today = dateAt(now);
  return {
    ...records,
    shifts: records.shifts.filter(({ end }) => end === null || end <= now),
    absences: records.absences
      .filter(({ from }) => from <= today)
      .map((absence) => (absence.to > today ? { ...absence, to: today } : absence)),
  };
}
