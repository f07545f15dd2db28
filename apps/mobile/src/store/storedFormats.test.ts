import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { records } from '../../../../packages/sheets/src/testing/backup-v1.json';
import { DATABASE_NAME } from './rows';
import browserDatabases from './testing/browser-v1.json';
import { dexieDisk, sqliteDisk, temporaryFolder } from './testing/storages';

const folder = temporaryFolder();
const byId = (list) => Object.fromEntries(list.map((record) => [record.id, record]));
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

function phone() {
  const disk = sqliteDisk(folder, DATABASE_NAME);
  new Sqlite(disk.path).exec(readFileSync(`${__dirname}/testing/phone-v1.sql`, 'utf8')).close();
  return disk;
}

async function browser() {
  const disk = dexieDisk(DATABASE_NAME);
  for (const { name, version, stores } of browserDatabases) {
    const opening = disk.indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      for (const { name: table, indexes, rows, ...key } of stores) {
        const store = opening.result.createObjectStore(table, key);
        for (const index of Object.entries(indexes)) store.createIndex(...index);
        for (const row of rows) store.put(row);
      }
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }
  return disk;
}

// Never regenerate these fixtures: workers' devices hold the same. A change needs a migration.
test.each([
  ['phone', phone],
  ['browser', browser],
])("a %s's database in format 1 opens whole, and takes an edit", async (_, load) => {
  const store = await (await load()).open(() => 1_800_000_000_000);
  expect(store.contents.value).toMatchObject({
    unreadable: 0,
    copies: [{ record: { id: 'night', note: 'the other version' } }],
    device: {
      language: 'en',
      disclaimerAcceptedAt: 1_799_000_000_000,
      workplaceId: 'cafe',
      backupEnabled: true,
      owner: 'worker',
      epoch: 'first',
      checkpoint: 10,
      lastBackupAt: 1_799_300_000_000,
      pendingDelete: false,
      accountNotice: null,
      backupRemindedAt: 1_799_400_000_000,
    },
  });
  expect(byId(await store.everyRecord())).toMatchObject({
    ...byId(records),
    running: { start: 1_800_000_000, end: null },
    old: { start: 1_500_000_000, end: 1_500_003_600 },
  });

  const shifts = byId((await store.whole()).shifts);
  expect(Object.keys(shifts).sort()).toEqual(['night', 'old', 'running']);
  await store.save([{ ...shifts.night, note: 'edited' }]);
  expect(await store.rows.find({ pending: { $eq: 1 } })).toMatchObject([
    { id: 'night', base: 1_799_200_000_000, body: { note: 'edited' } },
    { id: 'old', base: null },
    { id: 'running', base: null },
  ]);
  await store.close();
});
