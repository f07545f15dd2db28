import type { Instant, Shift } from '@shiftpay/records';

import { byStart } from './ownShifts';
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
