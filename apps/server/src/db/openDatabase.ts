import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';

import type { Settings } from '../settings';
import { migrations } from './migrations';
import type { Database, Tables } from './tables';

async function postgres(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection is replaced, and its query fails by itself. Unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

async function sqlite(folder: string): Promise<Dialect> {
  const { default: Sqlite } = await import('better-sqlite3');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = join(folder, 'shiftpay.db');
  // The folder may be one that others can read. SQLite gives its journals this file's mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = new Sqlite(file);
  database.exec(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  return new SqliteDialect({ database });
}

export async function openDatabase({ DATABASE_URL, SHIFTPAY_DATA }: Settings): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect: await (DATABASE_URL ? postgres(DATABASE_URL) : sqlite(SHIFTPAY_DATA)),
  });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new Error(`The database did not open: ${(error as Error).message}`);
  }
  return db;
}

/** The first value that any instance offered under this name. */
export async function keptValue(
  db: Database,
  name: Tables['server']['name'],
  offered: string,
): Promise<string> {
  await db
    .insertInto('server')
    .values({ name, value: offered })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (
    await db.selectFrom('server').select('value').where('name', '=', name).executeTakeFirstOrThrow()
  ).value;
}
