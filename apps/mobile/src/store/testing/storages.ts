import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import { queue } from '../queue';
import { SQLITE_PRAGMAS, sqliteStorage } from '../sqliteStorage';
import { openStore } from '../store';

jest.setTimeout(120_000);

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'shiftpay-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `beforeStep` may throw, as a full disk or a killed app would. */
export function driverOver(file, beforeStep = () => {}) {
  const run =
    (method) =>
    async (sql, values = []) => {
      beforeStep(sql, values);
      return file.prepare(sql)[method](values);
    };
  return { all: run('all'), run: run('run') };
}

const open = (name, storage, now) =>
  openStore({ name, storage, multiInstance: false, inTurn: queue() }, randomUUID, now);

/** A phone's database file, which can be opened again and again. */
export function sqliteDisk(folder, name = `shiftpay-${randomUUID()}`) {
  const disk = {
    path: join(folder, `${name}.db`),
    file: null,
    beforeStep: () => {},
    async open(now) {
      const file = (disk.file = new Sqlite(disk.path).exec(SQLITE_PRAGMAS));
      const driver = driverOver(file, (...statement) => disk.beforeStep(...statement));
      const store = await open(name, sqliteStorage(driver), now);
      return { ...store, close: () => store.close().then(() => file.close()) };
    },
  };
  return disk;
}

/** A browser's. Its steps are each read by id, and the start and the end of each write in a transaction. */
export function dexieDisk(name = `shiftpay-${randomUUID()}`) {
  const stepping = (table) => ({
    ...table,
    getMany: (request) => (disk.beforeStep(), table.getMany(request)),
    mutate: (request) => (
      disk.beforeStep(),
      table.mutate(request).then((reply) => (disk.beforeStep(), reply))
    ),
  });
  const onCreate = (dexie) =>
    void dexie.use({
      stack: 'dbcore',
      create: (core) => ({ ...core, table: (table) => stepping(core.table(table)) }),
    });
  const disk = {
    indexedDB: new IDBFactory(),
    beforeStep: () => {},
    open: (now) =>
      open(name, getRxStorageDexie({ indexedDB: disk.indexedDB, IDBKeyRange, onCreate }), now),
  };
  return disk;
}

/** For `describe.each`: each storage's name, and a way to make its disks. */
export const bothStorages = (folder) => [
  ['SQLite', () => sqliteDisk(folder)],
  ['Dexie', () => dexieDisk()],
];

/** A `beforeStep` that lets this many steps through, and none after them. */
export function killedAfter(steps) {
  const step = () => {
    step.killed = steps-- <= 0;
    if (step.killed) throw new Error('killed');
  };
  return step;
}
