import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  collectionOf,
  collections,
  nextStamp,
  recordSchema,
  toRecordSet,
  type Collection,
  type RecordSet,
  type StoredRecord,
} from '@shiftpay/records';
import {
  createRxDatabase,
  type RxCollection,
  type RxJsonSchema,
  type RxStorage,
} from 'rxdb/plugins/core';
import { BehaviorSubject, combineLatest, firstValueFrom, map } from 'rxjs';

interface Row {
  id: string;
  record: StoredRecord;
}

/** The record's own schema is checked by zod, so it can grow without an RxDB migration. */
const schema: RxJsonSchema<Row> = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: { id: { type: 'string', maxLength: 64 }, record: { type: 'object' } },
  required: ['id', 'record'],
};

export interface Contents {
  records: RecordSet;
  /** Rows that fail their schema. They stay stored, and are left out of every figure. */
  unreadable: number;
}

export interface Store {
  contents: BehaviorSubject<Contents>;
  /** Checks, stamps and writes one record. Deleting is saving with `deleted`. Throws on failure. */
  save: (record: StoredRecord) => Promise<void>;
  close: () => Promise<unknown>;
}

export interface Database {
  storage: RxStorage<object, unknown>;
  /** Whether several tabs may have it open. */
  multiInstance: boolean;
}

const checked = new WeakMap<object, StoredRecord | null>();

function readable(row: Row): StoredRecord | null {
  if (!checked.has(row)) checked.set(row, recordSchema.safeParse(row.record).data ?? null);
  return checked.get(row) ?? null;
}

export async function openStore({ storage, multiInstance }: Database): Promise<Store> {
  const database = await createRxDatabase<Record<Collection, RxCollection<Row>>>({
    name: 'shiftpay',
    storage,
    multiInstance,
    // Hermes has no crypto.subtle.
    hashFunction: (input) => Promise.resolve(bytesToHex(sha256(utf8ToBytes(input as string)))),
  });
  await database.addCollections(Object.fromEntries(collections.map((name) => [name, { schema }])));
  const live = combineLatest(collections.map((name) => database[name].find().$)).pipe(
    map((found): Contents => {
      const rows = found.flat().map((document) => readable(document._data));
      const records = rows.filter((record) => record !== null);
      return { records: toRecordSet(records), unreadable: rows.length - records.length };
    }),
  );
  const contents = new BehaviorSubject(await firstValueFrom(live));
  const subscription = live.subscribe((next) => contents.next(next));
  return {
    contents,
    save: async (draft) => {
      const collection = database[collectionOf[draft.kind]];
      const previous = (await collection.findOne(draft.id).exec())?._data.record;
      const record = recordSchema.parse({ ...draft, updatedAt: nextStamp(Date.now(), previous) });
      await collection.upsert({ id: record.id, record });
    },
    close: () => {
      subscription.unsubscribe();
      return database.close();
    },
  };
}
