import type { Instant, Shift } from '@shiftpay/records';

import { byStart } from './groupDays';
import { shiftEnd } from './paidTime';

interface Clash {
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

/** For each of these shifts, given in start order, one that it overlaps, at any workplace. */
export function overlapPartners(shifts: readonly Shift[], now: Instant): (Shift | null)[] {
  const partners = shifts.map((): Shift | null => null);
  let latest = 0;
  let latestEnd = 0;
  shifts.forEach((shift, index) => {
    const end = shiftEnd(shift, now);
    if (shift.start < latestEnd && end > shift.start) {
      partners[index] = shifts[latest] ?? null;
      partners[latest] = shift;
    }
    if (end > latestEnd) {
      latest = index;
      latestEnd = end;
    }
  });
  return partners;
}
