import type { StoredRecord } from '@shiftpay/records';
import {
  syncLimits,
  type PullReply,
  type PushReply,
  type StampedDoc,
} from '@shiftpay/records/protocol';
import { deepEqual } from 'rxdb/plugins/core';

import { DEVICE_ID, deviceOf, deviceRow, type Device } from '../store/device';
import { mergeFromServer } from '../store/merge';
import {
  LOCAL_PREFIX,
  editedRow,
  holdsRecord,
  localRow,
  readable,
  shelves,
  type Row,
} from '../store/row';
import type { RowsById } from '../store/rows';
import type { Store } from '../store/store';
import { ApiError } from './api';
import type { PushRow } from './backupProvider';

/** One account's records on the server. */
export interface Cloud {
  owner: string;
  pull: (since: number) => Promise<PullReply>;
  push: (rows: readonly PushRow[]) => Promise<PushReply>;
}

/** A reply that comes after a wipe or another sign-in is for data that is no longer here. */
function writeFor(
  { rows }: Store,
  owner: string,
  ids: readonly string[],
  decide: (stored: RowsById) => Row[],
): Promise<void> {
  return rows.change([DEVICE_ID, ...ids], (stored) => {
    if (deviceOf(stored.get(DEVICE_ID)).owner !== owner) throw new ApiError('signed_out');
    return { put: decide(stored) };
  });
}

/** Treats every record as unsent: for another account, or a server that was restored. */
export function startAfresh({ rows }: Store, changed: Partial<Device>): Promise<void> {
  const unsent = (row: Row): Row => {
    const record = readable(row.body);
    return record ? editedRow(record, null) : { ...row, pending: 1, base: null };
  };
  return rows.change(null, (stored) => ({
    put: [
      ...[...stored.values()].filter((row) => holdsRecord(row) && row.base !== null).map(unsent),
      deviceRow(stored, { checkpoint: 0, epoch: null, ...changed }),
    ],
  }));
}

/** Holds a push until its reply comes, so that after a lost one the phone knows its own versions. */
const SENT_ID = `${LOCAL_PREFIX}sent`;
const sentRow = (docs: readonly StoredRecord[]): Row => localRow(SENT_ID, docs, shelves.never);

/** The server has `sent`. An edit made since builds on it, and is still to go. */
function acknowledged(row: Row, sent: StoredRecord): Row {
  const pending = deepEqual(readable(row.body), sent) ? 0 : row.pending;
  return { ...row, base: sent.updatedAt, pending };
}

function mergePulled(stored: RowsById, docs: readonly StampedDoc[], newId: () => string): Row[] {
  const unanswered = [stored.get(SENT_ID)?.body].flat().map(readable);
  const sentById = new Map(unanswered.map((sent) => [sent?.id, sent]));
  return docs.flatMap((doc) => {
    const [row, sent] = [stored.get(doc.id), sentById.get(doc.id)];
    return row?.pending && sent && deepEqual(sent, readable(doc))
      ? acknowledged(row, sent)
      : mergeFromServer(row, doc, newId);
  });
}

/** Fetches every page and then merges them in one write, so that no half of a restore is ever shown. */
export async function pullAll(
  store: Store,
  cloud: Cloud,
  since = store.contents.value.device.checkpoint,
): Promise<number> {
  const { epoch: knownEpoch, checkpoint: knownCheckpoint } = store.contents.value.device;
  const docs = new Map<string, StampedDoc>();
  let page: PullReply | undefined;
  do {
    const epoch = page?.epoch ?? knownEpoch;
    page = await cloud.pull(page?.checkpoint ?? since);
    if (epoch !== null && page.epoch !== epoch) {
      await startAfresh(store, {});
      return pullAll(store, cloud, 0);
    }
    for (const doc of page.docs) docs.set(doc.id, doc);
  } while (page.more);

  const { checkpoint, epoch } = page;
  if (docs.size > 0 || epoch !== knownEpoch || checkpoint !== knownCheckpoint) {
    await writeFor(store, cloud.owner, [SENT_ID, ...docs.keys()], (stored) => [
      ...mergePulled(stored, [...docs.values()], store.newId),
      deviceRow(stored, { checkpoint, epoch }),
    ]);
  }
  return [...docs.values()].filter((doc) => doc.kind === 'shift' && !doc.deleted).length;
}

/** A letter takes up to three bytes. */
const BATCH_LETTERS = syncLimits.bodyBytes / 4;

function batches(rows: readonly PushRow[]): PushRow[][] {
  const all: PushRow[][] = [];
  let letters = Infinity;
  for (const row of rows) {
    const { length } = JSON.stringify(row);
    letters += length;
    if (letters > BATCH_LETTERS || all[all.length - 1]?.length === syncLimits.pushRows) {
      all.push([]);
      letters = length;
    }
    all[all.length - 1]?.push(row);
  }
  return all;
}

/** A workplace goes before its shifts, and its deletion after theirs, or another phone would revive it. */
function sendingOrder({ kind, deleted }: StoredRecord): number {
  if (kind !== 'workplace') return 0;
  return deleted ? 1 : -1;
}

/** Sends what is pending, again after each conflict. Gives how many rows the server would not take. */
export async function pushAll(
  store: Store,
  cloud: Cloud,
  refused = new Set<string>(),
): Promise<number> {
  const pending = (await store.rows.find({ pending: { $eq: 1 } })).flatMap(({ id, body, base }) => {
    const doc = readable(body);
    return doc && !refused.has(id) ? [{ doc, baseUpdatedAt: base }] : [];
  });
  if (pending.length === 0) return refused.size;

  pending.sort((a, b) => sendingOrder(a.doc) - sendingOrder(b.doc));
  for (const batch of batches(pending)) {
    const docs = batch.map(({ doc }) => doc);
    await writeFor(store, cloud.owner, [SENT_ID], () => [sentRow(docs)]);
    const { conflicts, rejected } = await cloud.push(batch);
    const theirs = new Map(conflicts.map((doc) => [doc.id, doc]));
    for (const { id } of rejected) refused.add(id);
    await writeFor(store, cloud.owner, [SENT_ID, ...docs.map(({ id }) => id)], (stored) => [
      sentRow([]),
      ...docs.flatMap((doc) => {
        const [row, conflict] = [stored.get(doc.id), theirs.get(doc.id)];
        if (!row || refused.has(doc.id)) return [];
        return conflict ? mergeFromServer(row, conflict, store.newId) : acknowledged(row, doc);
      }),
    ]);
  }
  return pushAll(store, cloud, refused);
}
