import { str as crc32 } from 'crc-32';
import stableStringify from 'fast-json-stable-stringify';

export const BACKUP_FORMAT = 'shiftpay-backup';
export const BACKUP_VERSION = 1;

/** Taken over the values, so that a file that was only indented or re-encoded is still whole. */
export function checksumOf(records: readonly unknown[]): string {
  // A record at a time: one long string of them all is several times slower.
  const sum = records.reduce<number>(
    (sofar, record, index) => crc32(`${index ? ',' : ''}${stableStringify(record)}`, sofar),
    crc32('['),
  );
  return (crc32(']', sum) >>> 0).toString(16).padStart(8, '0');
}
