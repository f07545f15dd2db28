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

/** A workplace's shifts, paired as far as `partners` reaches. */
interface Cursor extends OwnShifts {
  next: Shift;
}

/** Moves the first cursor on, and back to its place in start order. */
function advance(cursors: Cursor[], cursor: Cursor, next: Shift): void {
  cursor.next = next;
  for (let place = 1; place < cursors.length; place++) {
    const other = cursors[place] as Cursor;
    if (byStart(next, other.next) < 0) return;
    cursors[place - 1] = other;
    cursors[place] = cursor;
  }
}

/** Walks every workplace's shifts together in start order, and fills in their partners. */
function pairOverlaps(workplaces: readonly OwnShifts[], now: Instant): void {
  const cursors = workplaces
    .map(({ shifts, partners }) => ({ shifts, partners, next: shifts[0] as Shift }))
    .sort((a, b) => byStart(a.next, b.next));
  // Of the shifts so far, the one that ends last, and where its partner goes.
  let latestId = '';
  let latestEnd = 0;
  let latestPartners: OwnShifts['partners'] = [];
  let latestIndex = 0;
  for (let cursor; (cursor = cursors[0]);) {
    const { shifts, partners, next: shift } = cursor;
    const { id, start } = shift;
    const end = shiftEnd(shift, now);
    const overlaps = start < latestEnd && end > start;
    if (overlaps) latestPartners[latestIndex] = id;
    const paired = partners.push(overlaps ? latestId : null);
    if (end > latestEnd) {
      latestId = id;
      latestEnd = end;
      latestPartners = partners;
      latestIndex = paired - 1;
    }
    if (paired < shifts.length) advance(cursors, cursor, shifts[paired] as Shift);
    else cursors.shift();
  }
}

export function shiftsByWorkplace(
  all: readonly Shift[],
  now: Instant,
): (workplaceId: string) => OwnShifts {
  const groups = new Map<string, OwnShifts & { lastStart: Instant; inOrder: boolean }>();
  all.forEach((shift) => {
    const { workplaceId, start } = shift;
    let own = groups.get(workplaceId);
    if (!own)
      groups.set(workplaceId, (own = { shifts: [], partners: [], lastStart: 0, inOrder: true }));
    if (start <= own.lastStart) own.inOrder = false;
    own.lastStart = start;
    own.shifts.push(shift);
  });
  const workplaces = [...groups.values()];
  for (const { shifts, inOrder } of workplaces) if (!inOrder) shifts.sort(byStart);
  pairOverlaps(workplaces, now);
  return (workplaceId) => groups.get(workplaceId) ?? { shifts: [], partners: [] };
}

export function startingIn({ shifts, partners }: OwnShifts, range: Interval): OwnShifts {
  const first = firstIndex(shifts, ({ start }) => start >= range.start);
  const end = firstIndex(shifts, ({ start }) => start >= range.end);
  return { shifts: shifts.slice(first, end), partners: partners.slice(first, end) };
}
