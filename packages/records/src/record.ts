import * as z from 'zod';

import { absenceSchema } from './absence';
import { employerSlipSchema } from './employerSlip';
import { markedDateSchema } from './markedDate';
import { shiftSchema } from './shift';
import { usualShiftSchema } from './usualShift';
import { settingsSchema, taxProfileSchema } from './worker';
import { recurringItemSchema, workplaceSchema } from './workplace';

export const recordSchema = z.discriminatedUnion('kind', [
  workplaceSchema,
  shiftSchema,
  recurringItemSchema,
  taxProfileSchema,
  settingsSchema,
  absenceSchema,
  markedDateSchema,
  usualShiftSchema,
  employerSlipSchema,
]);

export type StoredRecord = z.infer<typeof recordSchema>;
export type RecordKind = StoredRecord['kind'];
export type RecordOf<Kind extends RecordKind> = Extract<StoredRecord, { kind: Kind }>;

/** The server's table for each kind. Small kinds share `entry`. */
export const collectionOf = {
  workplace: 'workplace',
  shift: 'shift',
  recurringItem: 'recurring_item',
  taxProfile: 'tax_profile',
  settings: 'settings',
  absence: 'entry',
  markedDate: 'entry',
  usualShift: 'entry',
  employerSlip: 'entry',
} as const satisfies Record<RecordKind, string>;

export type Collection = (typeof collectionOf)[RecordKind];
export const collections: readonly Collection[] = [...new Set(Object.values(collectionOf))];
