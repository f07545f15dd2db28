import { backupWins, type StoredRecord } from '@shiftpay/records';
import type { StampedDoc } from '@shiftpay/records/protocol';
import { deepEqual } from 'rxdb/plugins/core';

import {
  LOCAL_PREFIX,
  editedRow,
  isFromLaterRelease,
  localRow,
  readable,
  syncedRow,
  type Row,
} from './row';

const COPY = `${LOCAL_PREFIX}copy-`;

/** The version that lost when two phones changed one record. It stays on this phone until the worker chooses. */
export interface KeptCopy {
  id: string;
  record: StoredRecord;
}

export function holdsCopy({ id }: Pick<Row, 'id'>): boolean {
  return id.startsWith(COPY);
}

function sameContent(a: StoredRecord, b: StoredRecord | null): boolean {
  return (
    (a.deleted && b?.deleted === true) || deepEqual({ ...a, updatedAt: 0 }, { ...b, updatedAt: 0 })
  );
}

/** A default that nobody entered, or the same edit made twice, is no loss. */
export function copyOf(
  loser: StoredRecord | null,
  winner: StoredRecord | null,
  newId: () => string,
): Row[] {
  return loser && loser.updatedAt > 0 && !sameContent(loser, winner)
    ? [localRow(COPY + newId(), loser)]
    : [];
}

/** The rows to write when the server's version of a record meets this phone's. */
export function mergeFromServer(
  local: Row | undefined,
  doc: StampedDoc,
  newId: () => string,
): Row[] {
  const mine = readable(local?.body);
  if (local?.pending && isFromLaterRelease(local.body)) return [];
  if (!local || !mine) return [syncedRow(doc)];
  if (!local.pending) {
    if (doc.updatedAt === mine.updatedAt) return [];
    return [doc.updatedAt > mine.updatedAt ? syncedRow(doc) : editedRow(mine, doc.updatedAt)];
  }
  if (doc.updatedAt === local.base && mine.updatedAt > doc.updatedAt) return [];
  const theirs = readable(doc);
  // What a later version wrote cannot be shown as a copy, so it is never the one to lose.
  return !theirs || backupWins(doc, mine)
    ? [syncedRow(doc), ...copyOf(mine, theirs, newId)]
    : [editedRow(mine, doc.updatedAt), ...copyOf(theirs, mine, newId)];
}

/** The same rule for a backup file, which keeps its own losers. */
export function mergeFromFile(
  local: Row | undefined,
  record: StoredRecord,
  newId: () => string,
): Row[] {
  const mine = readable(local?.body);
  if (isFromLaterRelease(local?.body)) return [];
  if (mine && (!backupWins(record, mine) || deepEqual(record, mine))) return [];
  return [editedRow(record, local?.base ?? null), ...copyOf(mine, record, newId)];
}
