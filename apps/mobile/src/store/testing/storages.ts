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

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'shiftpay-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `beforeStatement` may throw, as a full disk or a killed app would. */
export function driverOver(file, beforeStatement = () => {}) {
  const run =
    (method) =>
    async (sql, values = []) => {
      beforeStatement();
      return file.prepare(sql)[method](values);
    };
  return { all: run('all'), run: run('run') };
}

const open = (name, storage, now) =>
  openStore({ name, storage, multiInstance: false, inTurn: queue() }, randomUUID, now);

/** A phone's database file, which can be opened again and again. */
export function sqliteDisk(folder, path = join(folder, `${randomUUID()}.db`)) {
  const disk = {
    path,
    file: null,
    beforeStatement: () => {},
    async open(now) {
      const file = (disk.file = new Sqlite(path).exec(SQLITE_PRAGMAS));
      const store = await open(
        'shiftpay-' + path.replace(/\W/g, '').toLowerCase(),
        sqliteStorage(driverOver(file, () => disk.beforeStatement())),
        now,
      );
      return { ...store, close: () => store.close().then(() => file.close()) };
    },
  };
  return disk;
}

/** A browser's. */
export function dexieDisk() {
  const [name, indexedDB] = [`shiftpay-${randomUUID()}`, new IDBFactory()];
  return { open: (now) => open(name, getRxStorageDexie({ indexedDB, IDBKeyRange }), now) };
}
