import { newShift, type Shift, type Workplace } from '@shiftpay/records';

import type { ReadShift } from './readRow';
import { plainName } from './workplaceName';

interface ImportPlan {
  /** Not saved yet. */
  fresh: Shift[];
  /** Rows whose workplace already has a shift with the same start and end. */
  alreadyThere: ReadShift[];
  /** How many of the fresh shifts overlap another, old or new. */
  overlapping: number;
}

export function shiftOf(read: ReadShift, id: string, workplaceId: string): Shift {
  const { start, end, breaks, breakMinutes, note } = read;
  return newShift({ id, workplaceId, start, end, breaks, breakMinutes, note });
}

const timesOf = ({ start, end }: Pick<Shift, 'start' | 'end'>) => `${start} ${end}`;

/**
 * Each name in the file, with the workplace that it most likely means: the one of that name, the
 * one that an earlier import put these shifts in, or the only one when the file names none.
 */
export function matchWorkplaces(
  read: readonly ReadShift[],
  workplaces: readonly Workplace[],
  existing: readonly Shift[],
): Map<string, string | null> {
  const holder = new Map(existing.map((shift) => [timesOf(shift), shift.workplaceId]));
  const byName = new Map(workplaces.map(({ id, name }) => [plainName(name), id]));
  const matches = new Map<string, string | null>();
  for (const shift of read) {
    if (matches.get(shift.workplace)) continue;
    const match = byName.get(plainName(shift.workplace)) ?? holder.get(timesOf(shift));
    matches.set(shift.workplace, match ?? null);
  }
  if (matches.get('') === null && workplaces.length === 1) {
    matches.set('', workplaces[0]?.id ?? null);
  }
  return matches;
}

function countOverlapping(fresh: readonly Shift[], existing: readonly Shift[]): number {
  const all = [...fresh, ...existing].sort((a, b) => a.start - b.start);
  const isFresh = new Set(fresh);
  let latestEnd = 0;
  return all.filter((shift, index) => {
    const end = shift.end ?? shift.start;
    const overlaps = shift.start < latestEnd || (all[index + 1]?.start ?? Infinity) < end;
    latestEnd = Math.max(latestEnd, end);
    return overlaps && isFresh.has(shift);
  }).length;
}

export function planImport(
  read: readonly ReadShift[],
  existing: readonly Shift[],
  workplaceIdOf: (name: string) => string,
  newId: () => string,
): ImportPlan {
  const taken = new Set(existing.map((shift) => `${timesOf(shift)} ${shift.workplaceId}`));
  const fresh: Shift[] = [];
  const alreadyThere: ReadShift[] = [];
  for (const shift of read) {
    const workplaceId = workplaceIdOf(shift.workplace);
    const key = `${timesOf(shift)} ${workplaceId}`;
    if (taken.has(key)) alreadyThere.push(shift);
    else fresh.push(shiftOf(shift, newId(), workplaceId));
    taken.add(key);
  }
  return { fresh, alreadyThere, overlapping: countOverlapping(fresh, existing) };
}
