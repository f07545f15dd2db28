import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  RXDB_VERSION,
  type EventBulk,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';

import { queue } from './queue';

type Value = string | number;

/** Without `fullfsync`, an iPhone leaves a commit in its drive's cache. */
export const SQLITE_PRAGMAS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON; PRAGMA secure_delete = ON`;

/** A document's JSON, beside a column for its key and for each indexed field. */
export interface SqliteRow {
  data: string;
  erased_at: number | null;
}

export interface SqliteDriver {
  all: (sql: string, values: Value[]) => Promise<SqliteRow[]>;
  run: (sql: string, values?: Value[]) => Promise<unknown>;
}

/** Damaged text leaves a document of the columns alone, which can be reported and overwritten. */
function documentOf<Doc>({ data, erased_at, ...columns }: SqliteRow): RxDocumentData<Doc> {
  const document = { _attachments: {}, _meta: { lwt: 1 }, _rev: '1-damaged' };
  try {
    Object.assign(document, JSON.parse(data));
  } catch {
    // Its reader finds no body.
  }
  return Object.assign(document, columns, { _deleted: erased_at !== null }) as RxDocumentData<Doc>;
}

const comparisons = { $eq: '=', $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };

/** SQL only narrows by the indexed fields. RxDB's own matcher decides. */
function narrowing(
  fields: readonly string[],
  selector: Record<string, unknown>,
): [where: string, values: Value[]] {
  const terms = fields.flatMap((field) =>
    Object.entries(comparisons).flatMap(([operator, sign]) => {
      const value = (selector[field] as Record<string, unknown> | undefined)?.[operator];
      return typeof value === 'string' || typeof value === 'number'
        ? [{ sql: ` AND "${field}" ${sign} ?`, value }]
        : [];
    }),
  );
  return [`WHERE 1${terms.map(({ sql }) => sql).join('')}`, terms.map(({ value }) => value)];
}

/** RxDB's storage over one SQLite connection: a table of JSON documents for each collection. */
export function sqliteStorage(driver: SqliteDriver): RxStorage<object, unknown> {
  // A write reads the stored versions first, and nothing may come between.
  const inTurn = queue();

  async function createStorageInstance<Doc>(
    params: RxStorageInstanceCreationParams<Doc, unknown>,
  ): Promise<RxStorageInstance<Doc, object, unknown>> {
    const { databaseName, collectionName, schema, options } = params;
    const table = `"${collectionName}-${schema.version}"`;
    const key = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as Extract<keyof Doc, string>;
    const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, unknown>>();
    const select = async (where: string, values: Value[]): Promise<RxDocumentData<Doc>[]> =>
      (await driver.all(`SELECT * FROM ${table} ${where}`, values)).map(documentOf<Doc>);
    const byIds = (ids: string[]): Promise<RxDocumentData<Doc>[]> =>
      select(`WHERE "${key}" IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
    const indexed = [...new Set(schema.indexes?.flat())].filter(
      (field) => field !== key && !field.startsWith('_'),
    ) as (typeof key)[];
    const columns = [
      `"${key}" TEXT PRIMARY KEY`,
      ...indexed.map((field) => `"${field}"`),
      'erased_at REAL',
      'data TEXT NOT NULL',
    ];
    const valuesOf = (document: RxDocumentData<Doc>): unknown[] => [
      document[key],
      ...indexed.map((field) => document[field]),
      document._deleted ? document._meta.lwt : null,
      JSON.stringify(document),
    ];
    // One statement, which SQLite applies whole or not at all.
    const replaceAll = `REPLACE INTO ${table}
      SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`;
    await inTurn(async () => {
      await driver.run(`CREATE TABLE IF NOT EXISTS ${table} (${columns.join(', ')})`);
      for (const field of indexed) {
        await driver.run(
          `CREATE INDEX IF NOT EXISTS "${collectionName}-${schema.version}-${field}" ON ${table} ("${field}")`,
        );
      }
    });

    const instance: RxStorageInstance<Doc, object, unknown> = {
      databaseName,
      collectionName,
      schema,
      options: options as Readonly<unknown>,
      internals: {},
      bulkWrite: (rows, context) =>
        inTurn(async () => {
          const stored = await byIds(rows.map(({ document }) => String(document[key])));
          const byId = new Map(stored.map((document) => [String(document[key]), document]));
          const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
            instance,
            key,
            byId,
            rows,
            context,
          );
          const values = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) =>
            valuesOf(document),
          );
          if (values.length > 0) await driver.run(replaceAll, [JSON.stringify(values)]);
          if (eventBulk.events.length > 0) changes.next(eventBulk);
          return { error: errors };
        }),
      findDocumentsById: async (ids, withDeleted) =>
        (await inTurn(() => byIds(ids))).filter(({ _deleted }) => withDeleted || !_deleted),
      query: async ({ query }) => {
        const found = (await inTurn(() => select(...narrowing(indexed, query.selector))))
          .filter(getQueryMatcher(schema, query))
          .sort(getSortComparator(schema, query));
        return { documents: found.slice(query.skip ?? 0).slice(0, query.limit) };
      },
      count: async (query) => ({
        count: (await instance.query(query)).documents.length,
        mode: 'fast',
      }),
      getAttachmentData: () => Promise.reject(new Error('Attachments are not stored')),
      changeStream: () => changes.asObservable(),
      cleanup: (minimumAge) =>
        inTurn(async () => {
          await driver.run(`DELETE FROM ${table} WHERE erased_at < ?`, [now() - minimumAge]);
          // The journal would keep the erased rows' text.
          await driver.all('PRAGMA wal_checkpoint(TRUNCATE)', []);
          return true;
        }),
      remove: async () => void (await inTurn(() => driver.run(`DROP TABLE ${table}`))),
      close: () => inTurn(() => Promise.resolve(changes.complete())),
    };
    return instance;
  }

  return { name: 'shiftpay-sqlite', rxdbVersion: RXDB_VERSION, createStorageInstance };
}
