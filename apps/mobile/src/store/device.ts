import * as z from 'zod';

import { LOCAL_PREFIX, localRow, type Row } from './row';
import type { RowsById } from './rows';

const moment = z.number().nullable().catch(null);
const text = z.string().nullable().catch(null);

/** What stays on this phone. Each value falls back alone, so a damaged one costs no other. Times are milliseconds. */
const deviceSchema = z.object({
  language: z.string().catch('he'),
  disclaimerAcceptedAt: moment,
  workplaceId: text,
  backupEnabled: z.boolean().catch(false),
  /** The account whose records these are. */
  owner: text,
  epoch: text,
  checkpoint: z.number().catch(0),
  lastBackupAt: moment,
  /** Set while the account is being deleted, so that a launch can finish the job. */
  pendingDelete: z.boolean().catch(false),
  accountNotice: z.enum(['signedOut', 'deleted']).nullable().catch(null),
  /** When a backup file was last saved, or the reminder to save one was put aside. */
  backupRemindedAt: moment,
});

export type Device = z.infer<typeof deviceSchema>;

export const DEVICE_ID = `${LOCAL_PREFIX}device`;

export function deviceOf(row: Row | null | undefined): Device {
  return deviceSchema.parse({ ...(row?.body as object | undefined) });
}

export function deviceRow(stored: RowsById, changed: Partial<Device>): Row {
  return localRow(DEVICE_ID, { ...deviceOf(stored.get(DEVICE_ID)), ...changed });
}
