import type { Instant, Shift } from '@shiftpay/records';

import { byStart } from './groupDays';
import { shiftEnd } from './paidTime';

export interface Clash {
  shift: Shift;
  /** The same start and end. */
  duplicate: boolean;
}

/** The shifts, at any workplace, that `draft` would overlap. */
export function clashesWith(
  draft: Pick<Shift, 'id' | 'start' | 'end'>,
  shifts: readonly Shift[],
  now: Instant,
): Clash[] {
  const end = shiftEnd(draft, now);
  return shifts
    .filter(
      (shift) => shift.id !== draft.id && shift.start < end && draft.start < shiftEnd(shift, now),
    )
    .sort(byStart)
    .map((shift) => ({ shift, duplicate: shift.start === draft.start && shift.end === draft.end }));
}

/** For each shift that overlaps another, at any workplace, the id of one that it overlaps. */
export function overlapsAmong(shifts: readonly Shift[], now: Instant): Map<string, string> {
  const overlapping = new Map<string, string>();
  let latestId = '';
  let latestEnd = 0;
  for (const shift of [...shifts].sort(byStart)) {
    const end = shiftEnd(shift, now);
    if (shift.start < latestEnd && end > shift.start) {
      overlapping.set(shift.id, latestId).set(latestId, shift.id);
    }
    if (end > latestEnd) {
      latestId = shift.id;
      latestEnd = end;
    }
  }
  return overlapping;
}
