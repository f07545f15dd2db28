import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, type Database } from '../store/rows';
import { SQLITE_PRAGMAS, sqliteStorage, type SqliteRow } from '../store/sqliteStorage';
import { lock } from './lock';

export async function openDatabase(): Promise<Database> {
  const file = await openDatabaseAsync(`${DATABASE_NAME}.db`);
  await file.execAsync(SQLITE_PRAGMAS);
  const storage = sqliteStorage({
    all: (sql, values) => file.getAllAsync<SqliteRow>(sql, values),
    run: (sql, values = []) => file.runAsync(sql, values),
  });
  return { name: DATABASE_NAME, storage, multiInstance: false, inTurn: lock('store') };
}
