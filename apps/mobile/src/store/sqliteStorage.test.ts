import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import {
  deepEqual,
  fillWithDefaultSettings,
  normalizeMangoQuery,
  prepareQuery,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { sqliteStorage } from './sqliteStorage';
import { driverOver } from './testing/storages';

const schema = fillWithDefaultSettings({
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 4 },
    name: { type: 'string', maxLength: 2 },
    size: { type: 'integer', minimum: 0, maximum: 9, multipleOf: 1 },
  },
  required: ['id', 'name', 'size'],
  indexes: ['name', 'size'],
});

const name = fc.stringMatching(/^[a-c]{2}$/);
const size = fc.nat(9);
const write = fc.record({
  id: fc.nat(40).map(String),
  name,
  size,
  _deleted: fc.boolean(),
  stale: fc.nat(4).map((chance) => chance === 0),
});
const condition = (value) =>
  fc
    .tuple(fc.constantFrom('$eq', '$gt', '$gte', '$lt', '$lte', '$ne'), value)
    .map((entry) => Object.fromEntries([entry]));
const query = fc.record({
  selector: fc.record(
    { name: condition(name), size: condition(size), _deleted: fc.constant({ $eq: false }) },
    { requiredKeys: ['_deleted'], noNullPrototype: true },
  ),
  sort: fc.constantFrom([{ name: 'asc' }], [{ size: 'desc' }], [{ id: 'asc' }]),
  skip: fc.nat(3),
  limit: fc.integer({ min: 1, max: 30 }),
});

test("5,000 random writes and 20,000 queries go as on RxDB's own memory storage", async () => {
  const params = {
    databaseInstanceToken: 'token',
    databaseName: 'random',
    collectionName: 'things',
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  };
  const instances = await Promise.all(
    [sqliteStorage(driverOver(new Sqlite(':memory:'))), getRxStorageMemory()].map((storage) =>
      storage.createStorageInstance(params),
    ),
  );
  const events = [0, 0];
  instances.forEach((instance, index) =>
    instance.changeStream().subscribe((bulk) => (events[index] += bulk.events.length)),
  );
  const agree = async (ask) => {
    const [ours, theirs] = await Promise.all(instances.map(ask));
    if (!deepEqual(ours, theirs)) expect(ours).toEqual(theirs);
    return ours;
  };

  let [revision, conflicts] = [0, 0];
  const steps = fc.tuple(
    fc.uniqueArray(write, { minLength: 2, selector: ({ id }) => id }),
    fc.array(query, { minLength: 20, maxLength: 20 }),
  );
  for (const [writes, queries] of fc.sample(steps, { seed: 3, numRuns: 1000 })) {
    const stored = await instances[1].findDocumentsById(
      writes.map(({ id }) => id),
      true,
    );
    const rows = writes
      .map(({ stale, ...fields }) => ({
        previous: stale ? undefined : stored.find(({ id }) => id === fields.id),
        document: {
          ...fields,
          _attachments: {},
          _meta: { lwt: ++revision },
          _rev: `${revision}-token`,
        },
      }))
      .filter(({ previous, document }) => !(previous?._deleted && document._deleted));
    conflicts += (
      await agree(async (instance) =>
        (await instance.bulkWrite(rows, 'test')).error.map(({ documentId, status }) => [
          documentId,
          status,
        ]),
      )
    ).length;
    for (const one of queries)
      await agree(
        async (instance) =>
          (await instance.query(prepareQuery(schema, normalizeMangoQuery(schema, one)))).documents,
      );
  }
  expect(events[0]).toBe(events[1]);
  expect(conflicts).toBeGreaterThan(500);
  expect(revision).toBeGreaterThan(5000);
});
