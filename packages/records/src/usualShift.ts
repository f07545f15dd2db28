import * as z from 'zod';

import { envelope } from './envelope';
import { id, label, timeOfDay } from './units';

/** A usual shift that the worker named, edited or hid. The others are learned afresh from history. */
export const usualShiftSchema = z.object({
  ...envelope,
  kind: z.literal('usualShift'),
  workplaceId: id,
  name: label,
  start: timeOfDay,
  end: timeOfDay,
  breakMinutes: z.int().min(0).max(1439),
  hidden: z.boolean(),
});

export type UsualShift = z.infer<typeof usualShiftSchema>;
