import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteStorage } from '../store/sqliteStorage';
import type { Database } from '../store/store';

export async function openDatabase(): Promise<Database> {
  const file = await openDatabaseAsync('shiftpay.db');
  await file.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const storage = sqliteStorage({
    all: (sql, values) => file.getAllAsync<{ data: string }>(sql, values),
    run: (sql, values = []) => file.runAsync(sql, values),
  });
  return { storage, multiInstance: false };
}
