import * as z from 'zod';

import { limits } from './limits';
import { isoDate, type IsoDate } from './units';

/** Only what the worker entered is stored; the engine lays it over its defaults. */
export interface DatedChange<Values> {
  /** Null on the first change alone, which reaches back without limit. */
  from: IsoDate | null;
  set: Partial<Values>;
}

export function datedChanges<Shape extends z.ZodRawShape>(values: z.ZodObject<Shape>) {
  return z
    .array(z.object({ from: isoDate.nullable(), set: values.partial() }))
    .min(1)
    .max(limits.datedChanges)
    .refine(
      (changes) =>
        changes.every(({ from }, index) =>
          index === 0 ? from === null : from !== null && from > (changes[index - 1]?.from ?? ''),
        ),
      'changesOutOfOrder',
    );
}
