import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  createRxDatabase,
  normalizeMangoQuery,
  prepareQuery,
  type MangoQuerySelector,
  type RxCollection,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorage,
} from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';

import type { InTurn } from './queue';
import type { Row } from './row';

/** Part of the stored format: under another name, the app would open empty. */
export const DATABASE_NAME = 'shiftpay';

export interface Database {
  name: string;
  storage: RxStorage<object, unknown>;
  /** Whether several tabs may have it open. */
  multiInstance: boolean;
  /** Runs jobs one at a time, across tabs too. */
  inTurn: InTurn;
}

export interface Change {
  put?: readonly Row[];
  erase?: readonly string[];
}

export type RowsById = ReadonlyMap<string, Row>;

export interface Rows {
  get: (ids: readonly string[]) => Promise<RowsById>;
  find: (selector: MangoQuerySelector<Row>) => Promise<Row[]>;
  /** Reads these rows, and writes what `decide` makes of them: all of it or none. `null` reads every row. */
  change: (ids: readonly string[] | null, decide: (stored: RowsById) => Change) => Promise<void>;
  /** Each write's rows by id, from any tab. Null is an erased row. */
  changes: Observable<[id: string, row: Row | null][]>;
  close: () => Promise<unknown>;
}

const schema: RxJsonSchema<Row> = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 100 },
    shelf: { type: 'string', maxLength: 7 },
    pending: { type: 'integer', minimum: 0, maximum: 1, multipleOf: 1 },
    base: { type: ['integer', 'null'] },
    body: {},
  },
  required: ['id', 'shelf', 'pending'],
  indexes: ['shelf', 'pending'],
};

const emptyRow = (id: string): Row => ({ id, shelf: '', pending: 0, base: null, body: null });

const liveById = (found: readonly RxDocumentData<Row>[]): RowsById =>
  new Map(found.filter(({ _deleted }) => !_deleted).map((row) => [row.id, row]));

/** RxDB opens a name only once, so an opening that fails must let go of it for the next try. */
export const closing =
  (close: Rows['close']) =>
  async (error: unknown): Promise<never> => {
    await close().catch(() => undefined);
    throw error;
  };

/** Works on RxDB's storage instance: a reactive document for each of years of shifts would slow every tap. */
export async function openRows({ name, storage, multiInstance, inTurn }: Database): Promise<Rows> {
  const database = await createRxDatabase<{ rows: RxCollection<Row> }>({
    name,
    storage,
    multiInstance,
    // Hermes has no crypto.subtle.
    hashFunction: (input) => Promise.resolve(bytesToHex(sha256(utf8ToBytes(input as string)))),
  });
  const close = (): Promise<unknown> => database.close();
  const { rows } = await database.addCollections({ rows: { schema } }).catch(closing(close));
  const instance = rows.storageInstance;
  const filledSchema = instance.schema as RxJsonSchema<RxDocumentData<Row>>;

  const find = async (selector: MangoQuerySelector<Row>): Promise<RxDocumentData<Row>[]> => {
    const index = 'pending' in selector ? 'pending' : 'shelf';
    const query = normalizeMangoQuery<RxDocumentData<Row>>(filledSchema, {
      selector: { ...selector, _deleted: { $eq: false } },
      index: ['_deleted', index, 'id'],
    });
    return (await instance.query(prepareQuery(filledSchema, query))).documents;
  };

  const change: Rows['change'] = (ids, decide) =>
    inTurn(async () => {
      const found = await (ids ? instance.findDocumentsById([...ids], true) : find({}));
      // Erased rows too: RxDB would write over one that it was not told of in a second transaction.
      const previous = new Map(found.map((row) => [row.id, row]));
      const stored = liveById(found);
      const { put = [], erase = [] } = decide(stored);
      const write = ({ id, shelf, pending, base, body }: Row, _deleted: boolean) => ({
        previous: previous.get(id),
        document: {
          id,
          shelf,
          pending,
          base,
          body,
          _deleted,
          _attachments: {},
          _meta: { lwt: 1 },
          _rev: '',
        },
      });
      const writes = [
        ...put.map((row) => write(row, false)),
        ...erase.filter((id) => stored.has(id)).map((id) => write(emptyRow(id), true)),
      ];
      if (writes.length === 0) return;
      const [refused] = (await instance.bulkWrite(writes, 'shiftpay')).error;
      if (refused) throw new Error(`The write was refused: ${refused.status}`);
      // It reads every row, so only a change that did so pays for it. The write stands if it fails.
      if (!ids && erase.length > 0) await instance.cleanup(0).catch(() => undefined);
    });

  return {
    get: async (ids) => liveById(await instance.findDocumentsById([...ids], false)),
    find,
    change,
    changes: instance
      .changeStream()
      .pipe(
        map(({ events }) =>
          events.map(({ documentId, documentData: row }) => [
            documentId,
            row._deleted ? null : row,
          ]),
        ),
      ),
    close,
  };
}
