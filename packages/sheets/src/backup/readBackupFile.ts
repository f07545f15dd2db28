import { parsed, refused, type Parsed } from '@shiftpay/engine';
import { recordSchema, SCHEMA_VERSION, type StoredRecord } from '@shiftpay/records';
import * as z from 'zod';

import { fileLimits } from '../limits';
import { decodeText } from '../read/decodeText';
import type { BackupProblem } from '../read/problems';
import { isMostlyBrackets } from './brackets';
import { BACKUP_FORMAT, BACKUP_VERSION, checksumOf } from './format';

interface Backup {
  savedAt: Date;
  records: StoredRecord[];
}

const OPENING_BYTES = 256;

const named = z.object({ format: z.literal(BACKUP_FORMAT) });
const versioned = z.object({ version: z.int().min(1) });
const contents = z.object({
  savedAt: z.string().pipe(z.coerce.date()),
  checksum: z.string(),
  // Checked one at a time below: zod would gather an issue for each of millions of bad ones.
  records: z.custom<unknown[]>(Array.isArray),
});
const stamped = z.object({ schemaVersion: z.int() });

/** It opens with a brace, or names its format after whatever was pasted in front of it. */
export function looksLikeBackup(bytes: Uint8Array): boolean {
  const signs = bytes.subarray(0, OPENING_BYTES).filter((byte) => byte > 0x20 && byte < 0x80);
  const opening = String.fromCharCode(...signs);
  return opening.startsWith('{') || opening.includes(`{"format":"${BACKUP_FORMAT}"`);
}

function readContents(file: unknown): Parsed<Backup, BackupProblem> {
  if (!named.safeParse(file).success) return refused('notABackup');
  if (versioned.parse(file).version > BACKUP_VERSION) return refused('newerBackup');

  const { savedAt, checksum, records } = contents.parse(file);
  if (checksum !== checksumOf(records)) return refused('damagedBackup');
  if (records.some((record) => stamped.parse(record).schemaVersion > SCHEMA_VERSION)) {
    return refused('newerBackup');
  }
  const checked = records.map((record) => recordSchema.parse(record));
  if (new Set(checked.map(({ id }) => id)).size < checked.length) return refused('damagedBackup');
  return parsed({ savedAt, records: checked });
}

/** Every record, or none. */
export function readBackupFile(bytes: Uint8Array): Parsed<Backup, BackupProblem> {
  if (bytes.length > fileLimits.backupBytes) return refused('backupTooLarge');
  const text = looksLikeBackup(bytes) ? decodeText(bytes) : null;
  if (!text?.includes(BACKUP_FORMAT)) return refused('notABackup');
  if (isMostlyBrackets(text)) return refused('damagedBackup');
  try {
    return readContents(JSON.parse(text));
  } catch {
    return refused('damagedBackup');
  }
}
