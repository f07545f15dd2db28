import { str as crc32 } from 'crc-32';
import stableStringify from 'fast-json-stable-stringify';

export const BACKUP_FORMAT = 'shiftpay-backup';
export const BACKUP_VERSION = 1;

/** Taken over the values, so that a file that was only indented or re-encoded is still whole. */
export function checksumOf(records: readonly unknown[]): string {
  return (crc32(stableStringify(records)) >>> 0).toString(16).padStart(8, '0');
}
