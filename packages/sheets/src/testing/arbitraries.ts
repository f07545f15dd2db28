import { limits, newShift, type Shift } from '@shiftpay/records';
import fc from 'fast-check';

import type { ReadShift } from '../read';
import { at } from './reading';

export const seeded = (numRuns: number) => ({ seed: 20270105, numRuns });

const awkward = fc.constantFrom(...'=+-@\'",;\t\n |אב1a😀', 'סה"כ', '08:00', '_x000D_', '<b>&');
export const note = fc.oneof(
  fc.string({ unit: awkward, maxLength: 12 }),
  fc.string({ unit: 'grapheme', maxLength: 30 }),
);

const aroundClockChange = fc
  .tuple(
    fc.constantFrom(at('2027-03-26T00:00Z'), at('2027-10-30T23:00Z')),
    fc.integer({ min: -100, max: 8 }),
  )
  .map(([change, quarters]) => change + quarters * 900);

const start = fc.oneof(
  fc.integer({ min: limits.firstInstant, max: limits.lastInstant - limits.shiftSeconds }),
  aroundClockChange,
);
const length = fc.oneof(
  fc.integer({ min: 2, max: 4 * 86_400 }),
  fc.integer({ min: 1, max: 104 }).map((quarters) => quarters * 900),
);

export const shift: fc.Arbitrary<Shift> = fc
  .record({ start, length, note, pause: fc.nat(3600) })
  .map(({ start, length, note, pause }) => {
    const breaks = pause < length ? [{ start, end: start + pause, paid: false }] : [];
    const id = `shift-${start}`;
    return newShift({ id, workplaceId: 'cafe', start, end: start + length, note, breaks });
  });

export const shifts = fc.uniqueArray(shift, { selector: ({ id }) => id, minLength: 1 });

export function breakSeconds({ breaks, breakMinutes }: Pick<Shift, 'breaks' | 'breakMinutes'>) {
  return breaks.reduce((sum, { start, end }) => sum + end! - start, breakMinutes * 60);
}

/** What a timesheet has to keep of its shifts. */
export function essentials(list: readonly (Shift | ReadShift)[]) {
  return list
    .map((one) => [one.start, one.end, breakSeconds(one), one.note] as const)
    .sort(([a], [b]) => a - b);
}

/** A file with a few bytes changed, added or cut out. */
export function damaged(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(...[...'",;:/-\n09'].map((sign) => sign.charCodeAt(0))),
  );
  const edit = fc.tuple(fc.nat(bytes.length), fc.nat(3), fc.array(byte, { maxLength: 3 }));
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const copy = [...bytes];
    for (const [index, removed, added] of edits) copy.splice(index, removed, ...added);
    return Uint8Array.from(copy);
  });
}
