import * as z from 'zod';

import { envelope } from './envelope';
import { limits } from './limits';
import { amount, id, isoDate } from './units';

const MS_PER_DAY = 86_400_000;

export const absenceSchema = z
  .object({
    ...envelope,
    kind: z.literal('absence'),
    workplaceId: id,
    type: z.enum(['sick', 'vacation', 'holiday', 'reserve', 'recuperation']),
    from: isoDate,
    /** Included. */
    to: isoDate,
    /** Dates in the range on which the worker was not due to work. */
    skipped: z.array(isoDate).max(limits.absenceDays),
    /** Recuperation only: the days paid, all on the slip of `from`. */
    days: z.number().min(0).max(100).nullable(),
    /** Sick leave paid in full from its first day, by agreement or for treatment. */
    fullPay: z.boolean(),
    /** The worker's own value for one full day, in place of the average. */
    dayAmount: amount.nullable(),
  })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: 'endBeforeStart' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < limits.absenceDays * MS_PER_DAY, {
    path: ['to'],
    error: 'tooLong',
  });

export type Absence = z.infer<typeof absenceSchema>;
export type AbsenceType = Absence['type'];
