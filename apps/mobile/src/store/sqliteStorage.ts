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

export const SQLITE_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON';

export interface SqliteDriver {
  all: (sql: string, values: Value[]) => Promise<{ data: string }[]>;
  run: (sql: string, values?: Value[]) => Promise<unknown>;
}

const comparisons = { $eq: '=', $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };
const column = (field: string): string => `json_extract(data, '$.${field}')`;

/** SQL only narrows by the indexed fields. RxDB's own matcher decides. */
function narrowing(
  fields: readonly string[],
  selector: Record<string, unknown>,
): [where: string, values: Value[]] {
  const terms = fields.flatMap((field) =>
    Object.entries(comparisons).flatMap(([operator, sign]) => {
      const value = (selector[field] as Record<string, unknown> | undefined)?.[operator];
      return typeof value === 'string' || typeof value === 'number'
        ? [{ sql: ` AND ${column(field)} ${sign} ?`, value }]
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
      (await driver.all(`SELECT data FROM ${table} ${where}`, values)).map(
        ({ data }) => JSON.parse(data) as RxDocumentData<Doc>,
      );
    const byIds = (ids: string[]) =>
      select('WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
    const indexed = [...new Set(schema.indexes?.flat())].filter(
      (field) => field !== key && !field.startsWith('_'),
    );
    await inTurn(async () => {
      await driver.run(
        `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY, data TEXT NOT NULL)`,
      );
      for (const field of indexed) {
        await driver.run(
          `CREATE INDEX IF NOT EXISTS "${collectionName}-${field}" ON ${table} (${column(field)})`,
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
          const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => [
            document[key],
            JSON.stringify(document),
          ]);
          // One statement, which SQLite applies whole or not at all.
          await driver.run(
            `REPLACE INTO ${table} (id, data) SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
            [JSON.stringify(documents)],
          );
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
          await driver.run(
            `DELETE FROM ${table} WHERE ${column('_deleted')} AND ${column('_meta.lwt')} < ?`,
            [now() - minimumAge],
          );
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
