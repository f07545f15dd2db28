import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  RXDB_VERSION,
  type EventBulk,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';

export interface SqliteDriver {
  all: (sql: string, values: string[]) => Promise<{ data: string }[]>;
  run: (sql: string, values?: string[]) => Promise<unknown>;
}

/** RxDB's storage over one SQLite connection: a table of JSON documents for each collection. */
export function sqliteStorage(driver: SqliteDriver): RxStorage<object, unknown> {
  // One queue, because expo-sqlite lets other statements run inside an open transaction.
  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  };

  async function createStorageInstance<Doc>(
    params: RxStorageInstanceCreationParams<Doc, unknown>,
  ): Promise<RxStorageInstance<Doc, object, unknown>> {
    const { databaseName, collectionName, schema, options } = params;
    const table = `"${collectionName}-${schema.version}"`;
    const key = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as Extract<keyof Doc, string>;
    const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, unknown>>();
    const select = async (where: string, values: string[]): Promise<RxDocumentData<Doc>[]> =>
      (await driver.all(`SELECT data FROM ${table} ${where}`, values)).map(
        ({ data }) => JSON.parse(data) as RxDocumentData<Doc>,
      );
    const byIds = (ids: string[]) =>
      select('WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
    // `seq` orders changes without the wall clock, which can be set back.
    await inTurn(() =>
      driver.run(
        `CREATE TABLE IF NOT EXISTS ${table} (seq INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, data TEXT NOT NULL)`,
      ),
    );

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
          await driver.run('BEGIN IMMEDIATE');
          try {
            for (const { document } of [...bulkInsertDocs, ...bulkUpdateDocs]) {
              await driver.run(`REPLACE INTO ${table} (id, data) VALUES (?, ?)`, [
                String(document[key]),
                JSON.stringify(document),
              ]);
            }
            await driver.run('COMMIT');
          } catch (error) {
            // A full disk may have rolled back already.
            await driver.run('ROLLBACK').catch(() => undefined);
            throw error;
          }
          if (eventBulk.events.length > 0) changes.next(eventBulk);
          return { error: errors };
        }),
      findDocumentsById: async (ids, withDeleted) =>
        (await inTurn(() => byIds(ids))).filter(({ _deleted }) => withDeleted || !_deleted),
      query: async ({ query }) => {
        const found = (await inTurn(() => select('', [])))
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
      // Tombstones are kept for good.
      cleanup: () => Promise.resolve(true),
      remove: async () => void (await inTurn(() => driver.run(`DROP TABLE ${table}`))),
      close: () => inTurn(() => Promise.resolve(changes.complete())),
    };
    return instance;
  }

  return { name: 'shiftpay-sqlite', rxdbVersion: RXDB_VERSION, createStorageInstance };
}
