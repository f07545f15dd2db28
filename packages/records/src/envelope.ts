import * as z from 'zod';

import { id } from './units';

/** Goes up with any new field, since an older app or server would drop a field that it does not know. */
export const SCHEMA_VERSION = 1;

/** What every stored and synced record carries. */
export const envelope = {
  id,
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Milliseconds; see `nextStamp`. Zero marks a default that any real edit beats. */
  updatedAt: z.int().min(0),
  /** A tombstone keeps its body, so that it can be revived. */
  deleted: z.boolean(),
};
