import type { Instant, Shift } from '@shiftpay/records';

import { firstIndex } from '../time/firstIndex';
import type { Interval } from '../time/interval';
import { shiftEnd } from './paidTime';

/** One workplace's shifts in start order, and for each the id of a shift that it overlaps. */
export interface OwnShifts {
  shifts: Shift[];
  partners: (string | null)[];
}

export function byStart(a: Shift, b: Shift): number {
  return a.start - b.start || (a.id < b.id ? -1 : 1);
}

interface Cursor extends OwnShifts {
  index: number;
  shift: Shift;
}

const earlier = (a: Cursor, b: Cursor): Cursor => (byStart(a.shift, b.shift) < 0 ? a : b);

/** Walks every workplace's shifts together in start order, and fills in their partners. */
function pairOverlaps(workplaces: readonly OwnShifts[], now: Instant): void {
  const cursors = workplaces.flatMap(({ shifts, partners }) =>
    shifts.slice(0, 1).map((shift) => ({ shifts, partners, index: 0, shift })),
  );
  // Of the shifts so far, the one that ends last.
  let latest = { id: '', end: 0, index: 0, partners: [] as OwnShifts['partners'] };
  while (cursors.length > 0) {
    const cursor = cursors.reduce(earlier);
    const { shifts, partners, index, shift } = cursor;
    const end = shiftEnd(shift, now);
    if (shift.start < latest.end && end > shift.start) {
      partners[index] = latest.id;
      latest.partners[latest.index] = shift.id;
    }
    if (end > latest.end) latest = { id: shift.id, end, index, partners };
    const next = shifts[++cursor.index];
    if (next) cursor.shift = next;
    else cursors.splice(cursors.indexOf(cursor), 1);
  }
}

export function shiftsByWorkplace(
  all: readonly Shift[],
  now: Instant,
): (workplaceId: string) => OwnShifts {
  const groups = new Map<string, OwnShifts>();
  all.forEach((shift) => {
    let own = groups.get(shift.workplaceId);
    if (!own) groups.set(shift.workplaceId, (own = { shifts: [], partners: [] }));
    own.shifts.push(shift);
    own.partners.push(null);
  });
  groups.forEach(({ shifts }) => shifts.sort(byStart));
  pairOverlaps([...groups.values()], now);
  return (workplaceId) => groups.get(workplaceId) ?? { shifts: [], partners: [] };
}

export function startingIn({ shifts, partners }: OwnShifts, range: Interval): OwnShifts {
  const first = firstIndex(shifts, ({ start }) => start >= range.start);
  const end = firstIndex(shifts, ({ start }) => start >= range.end);
  return { shifts: shifts.slice(first, end), partners: partners.slice(first, end) };
}
