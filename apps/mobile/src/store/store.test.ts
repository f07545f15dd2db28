import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { newShift } from '@shiftpay/records';
import Sqlite from 'better-sqlite3';

import { sqliteStorage } from './sqliteStorage';
import { openStore } from './store';

const folder = mkdtempSync(join(tmpdir(), 'shiftpay-store-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function withStore(name, work) {
  const file = new Sqlite(join(folder, name));
  const storage = sqliteStorage({
    all: async (sql, values) => file.prepare(sql).all(values),
    run: async (sql, values = []) => file.prepare(sql).run(values),
  });
  const store = await openStore({ storage, multiInstance: false });
  await work(store, file);
  await store.close();
  file.close();
}

const shift = (id) => newShift({ id, workplaceId: 'job', start: 1_800_000_000, end: null });

test('edits and deletions survive closing, and a failed write changes nothing', async () => {
  await withStore('edits', async (store, file) => {
    await store.save(shift('kept'));
    await store.save({ ...shift('kept'), note: 'ערב' });
    await store.save(shift('gone'));
    await store.save({ ...shift('gone'), deleted: true });
    await expect(store.save({ ...shift('bad'), end: 1_799_999_999 })).rejects.toThrow(
      'endBeforeStart',
    );
    file.pragma('query_only = ON');
    await expect(store.save(shift('refused'))).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
  });
  await withStore('edits', (store) => {
    expect(store.contents.value.records.shifts).toMatchObject([{ id: 'kept', note: 'ערב' }]);
  });
});

test('a record that fails its schema is counted and the rest open', async () => {
  await withStore('damaged', async (store, file) => {
    await store.save(shift('good'));
    await store.save(shift('bad'));
    file.exec(`UPDATE "shift-0" SET data = json_set(data, '$.record.start', 'x') WHERE id = 'bad'`);
  });
  await withStore('damaged', (store) => {
    expect(store.contents.value).toMatchObject({
      unreadable: 1,
      records: { shifts: [{ id: 'good' }] },
    });
  });
});
