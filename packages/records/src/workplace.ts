import * as z from 'zod';

import { datedChanges } from './dated';
import { envelope } from './envelope';
import { termsSchema } from './terms';
import { amount, cityCode, id, isoDate, month, name, signedAmount } from './units';

const dayCount = z.number().min(0).max(366).nullable();

export const workplaceSchema = z.object({
  ...envelope,
  kind: z.literal('workplace'),
  name,
  createdAt: z.int().min(0),
  terms: datedChanges(termsSchema).refine(
    (changes) => changes[0]?.set.hourlyRate !== undefined,
    'rateMissing',
  ),
  /** Null uses the locality in Settings. */
  cityCode: cityCode.nullable(),
  /** Past 1, a pay month is named for the calendar month in which it ends. */
  payMonthStart: z.int().min(1).max(28),
  startDate: isoDate.nullable(),
  pensionStart: isoDate.nullable(),
  /** Days in hand at the start of `date`; null where the worker does not know. */
  openingBalance: z.object({ date: isoDate, sick: dayCount, vacation: dayCount }).nullable(),
  /** Totals from an employer's slip, January to `through`, for year-to-date tax. */
  openingTotals: z
    .object({ through: month, gross: amount, pension: amount, incomeTax: signedAmount })
    .nullable(),
  /** Keys of the questions and proposals that the worker put aside. */
  dismissed: z.array(z.string().max(64)).max(2000),
});

export const recurringItemSchema = z
  .object({
    ...envelope,
    kind: z.literal('recurringItem'),
    workplaceId: id,
    label: name,
    amount,
    effect: z.enum(['addition', 'deduction']),
    period: z.enum(['daily', 'monthly']),
    activeFrom: isoDate,
    activeTo: isoDate.nullable(),
  })
  .refine((item) => item.activeTo === null || item.activeTo >= item.activeFrom, {
    path: ['activeTo'],
    error: 'endBeforeStart',
  });

export type Workplace = z.infer<typeof workplaceSchema>;
export type RecurringItem = z.infer<typeof recurringItemSchema>;
