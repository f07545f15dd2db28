import { isSample, type StoredRecord } from '@shiftpay/records';

import { BACKUP_FORMAT, BACKUP_VERSION, checksumOf } from './format';

/** Give it every record, tombstones too: they carry deletions to the phone that restores. */
export function writeBackupFile(stored: readonly StoredRecord[], savedAt: Date): string {
  const records = stored.filter((record) => !isSample(record));
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt: savedAt.toISOString(),
    checksum: checksumOf(records),
    records,
  });
}
