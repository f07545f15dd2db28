import * as z from 'zod';

import { envelope } from './envelope';
import { id, isoDate, label, payRate } from './units';

/** A date that earns its own percentage, midnight to midnight. */
export const markedDateSchema = z.object({
  ...envelope,
  kind: z.literal('markedDate'),
  workplaceId: id,
  date: isoDate,
  label,
  rate: payRate,
});

export type MarkedDate = z.infer<typeof markedDateSchema>;
