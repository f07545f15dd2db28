import type { Placed, Usual } from '@shiftpay/engine';
import { newShift, type Shift } from '@shiftpay/records';

import { clockRange, ownText } from '../messages/format';
import type { Store } from '../store/store';

export function usualText({ start, end, stored }: Usual): string {
  return stored?.name
    ? `${ownText(stored.name)} ${clockRange(start, end)}`
    : clockRange(start, end);
}

/** A break that a clock change leaves no room for is dropped. */
export function shiftFrom({ newId }: Store, placed: Placed): Shift {
  return newShift({
    id: newId(),
    ...placed,
    ...(placed.breakMinutes * 60 >= placed.end - placed.start && { breakMinutes: 0 }),
  });
}
