import * as z from 'zod';

import { datedChanges } from './dated';
import { envelope } from './envelope';
import { limits } from './limits';
import { amount, cityCode, share } from './units';

export const taxTermsSchema = z.object({
  creditPoints: z.number().min(0).max(limits.creditPoints).multipleOf(0.25),
  /** A null rate or ceiling is looked up by `key` in the month's own list. */
  settlement: z
    .object({
      key: z.string().max(64).nullable(),
      rate: share.nullable(),
      annualCeiling: amount.nullable(),
    })
    .nullable(),
  pensionCredit: z.boolean(),
  insuranceClass: z.enum(['byAge', 'oldAgePension', 'disabilityPension', 'womanPastRetirementAge']),
});

export const taxProfileSchema = z.object({
  ...envelope,
  id: z.literal('tax-profile'),
  kind: z.literal('taxProfile'),
  birthDate: z.iso.date().nullable(),
  /** Each change starts on the first of a month. */
  terms: datedChanges(taxTermsSchema),
});

export const settingsSchema = z.object({
  ...envelope,
  id: z.literal('settings'),
  kind: z.literal('settings'),
  sabbathEnd: z.enum(['nightfall', 'rabbeinuTam']),
  /** A GPS fix only picks the locality; the fix itself is never stored. */
  locationMode: z.enum(['gps', 'city']),
  cityCode: cityCode.nullable(),
  /** Null is 18, or 40 in Jerusalem. */
  candleMinutes: z.int().min(0).max(120).nullable(),
  /** Null switches the running-clock reminder off. */
  reminderHours: z.number().min(1).max(72).nullable(),
});

export type TaxTerms = z.infer<typeof taxTermsSchema>;
export type TaxProfile = z.infer<typeof taxProfileSchema>;
export type Settings = z.infer<typeof settingsSchema>;
