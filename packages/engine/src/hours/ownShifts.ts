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

/** A workplace's next shift. */
interface Cursor extends OwnShifts {
  shift: Shift;
  start: Instant;
}

const earlier = (a: Cursor, b: Cursor): Cursor =>
  (a.start - b.start || byStart(a.shift, b.shift)) < 0 ? a : b;

/** Walks every workplace's shifts together in start order, and fills in their partners. */
function pairOverlaps(cursors: Cursor[], now: Instant): void {
  // Of the shifts so far, the one that ends last, and where its partner goes.
  let latestId = '';
  let latestEnd = 0;
  let latestPartners: OwnShifts['partners'] = [];
  let latestIndex = 0;
  while (cursors.length > 0) {
    const cursor = cursors.reduce(earlier);
    const { shifts, partners, shift, start } = cursor;
    const end = shiftEnd(shift, now);
    const overlaps = start < latestEnd && end > start;
    if (overlaps) latestPartners[latestIndex] = shift.id;
    const paired = partners.push(overlaps ? latestId : null);
    if (end > latestEnd) {
      latestId = shift.id;
      latestEnd = end;
      latestPartners = partners;
      latestIndex = paired - 1;
    }
    if (paired < shifts.length) cursor.start = (cursor.shift = shifts[paired] as Shift).start;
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
  });
  const cursors: Cursor[] = [];
  groups.forEach(({ shifts, partners }) => {
    const shift = shifts.sort(byStart)[0] as Shift;
    cursors.push({ shifts, partners, shift, start: shift.start });
  });
  pairOverlaps(cursors, now);
  return (workplaceId) => groups.get(workplaceId) ?? { shifts: [], partners: [] };
}

export function startingIn({ shifts, partners }: OwnShifts, range: Interval): OwnShifts {
  const first = firstIndex(shifts, ({ start }) => start >= range.start);
  const end = firstIndex(shifts, ({ start }) => start >= range.end);
  return { shifts: shifts.slice(first, end), partners: partners.slice(first, end) };
}
