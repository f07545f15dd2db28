import {
  syncLimits,
  type PullReply,
  type PushReply,
  type StampedDoc,
} from '@shiftpay/records/protocol';

import { DEVICE_ID, deviceOf, deviceRow, type Device } from '../store/device';
import { mergeFromServer } from '../store/merge';
import { editedRow, holdsRecord, readable, type Row } from '../store/row';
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
  decide: (stored: ReadonlyMap<string, Row>) => Row[],
): Promise<void> {
  return rows.change([DEVICE_ID, ...ids], (stored) => {
    if (deviceOf(stored.get(DEVICE_ID)).owner !== owner) throw new ApiError('signed_out');
    return { put: decide(stored) };
  });
}

/** Treats every record as unsent: for another account, or a server that was restored. */
export function startAfresh({ rows }: Store, changed: Partial<Device>): Promise<void> {
  return rows.change(null, (stored) => {
    const records = [...stored.values()]
      .filter(holdsRecord)
      .flatMap(({ body }) => readable(body) ?? []);
    return {
      put: [
        ...records.map((record) => editedRow(record, null)),
        deviceRow(stored, { checkpoint: 0, epoch: null, ...changed }),
      ],
    };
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
    await writeFor(store, cloud.owner, [...docs.keys()], (stored) => [
      ...[...docs.values()].flatMap((doc) => mergeFromServer(stored.get(doc.id), doc, store.newId)),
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

  // A workplace goes before its shifts, which another phone cannot show without it.
  pending.sort((a, b) => Number(b.doc.kind === 'workplace') - Number(a.doc.kind === 'workplace'));
  for (const batch of batches(pending)) {
    const { conflicts, rejected } = await cloud.push(batch);
    const theirs = new Map(conflicts.map((doc) => [doc.id, doc]));
    for (const { id } of rejected) refused.add(id);
    await writeFor(
      store,
      cloud.owner,
      batch.map(({ doc }) => doc.id),
      (stored) =>
        batch.flatMap(({ doc: { id, updatedAt } }): Row[] => {
          const row = stored.get(id);
          const conflict = theirs.get(id);
          if (!row || refused.has(id)) return [];
          if (conflict) return mergeFromServer(row, conflict, store.newId);
          return [
            {
              ...row,
              base: updatedAt,
              pending: readable(row.body)?.updatedAt === updatedAt ? 0 : 1,
            },
          ];
        }),
    );
  }
  return pushAll(store, cloud, refused);
}
