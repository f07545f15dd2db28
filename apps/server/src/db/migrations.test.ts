import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import pg from 'pg';

import { records } from '../../../../packages/sheets/src/testing/backup-v1.json';
import { identityProvider } from '../testing/identityProvider';
import { afterTest, engines, freshData, inDatabase, serve, storedRows } from '../testing/servers';

// Never regenerate this fixture: running servers hold the same. A change needs a migration.
async function dataInFormat1(engine) {
  const env = await freshData(engine);
  const dump = readFileSync(`${__dirname}/../testing/server-v1.sql`, 'utf8');
  if (env.DATABASE_URL) {
    const pool = new pg.Pool({ connectionString: env.DATABASE_URL });
    await pool.query(dump).finally(() => pool.end());
  } else {
    new Sqlite(join(env.SHIFTPAY_DATA, 'shiftpay.db')).exec(dump).close();
  }
  return { ...env, SHIFTPAY_SECRET: 'the secret of the format 1 fixture' };
}

describe.each(engines)('on %s, a database in format 1', (engine) => {
  test('keeps its account, records and counter', async () => {
    const server = await serve(await dataInFormat1(engine));
    const { accessToken } = await server.signIn();
    const { docs, ...page } = await server.pull(accessToken);
    expect(new Set(docs)).toEqual(new Set(records));
    expect(page).toMatchObject({ epoch: 'first', checkpoint: 10 });
    const edited = { ...records[0], updatedAt: records[0].updatedAt + 1 };
    await server.push(accessToken, [edited], records[0].updatedAt);
    expect((await server.pull(accessToken, 'since=10')).docs).toEqual([edited]);
  });

  test("keeps its sessions, and the means to revoke Apple's token", async () => {
    const provider = await identityProvider();
    afterTest(provider.close);
    const env = { ...(await dataInFormat1(engine)), ...provider.env };
    const server = await serve(env, provider.addresses);
    const { accessToken } = await server.post('/auth/refresh', {
      refreshToken: '1'.repeat(64),
      nextRefreshToken: '2'.repeat(64),
    });
    await server.call('DELETE', '/account', undefined, accessToken);
    expect(provider.calls).toMatchObject([{ path: '/auth/revoke', token: 'apple-grant' }]);
    expect(await storedRows(env)).toEqual({});
  });

  test('migrates to the tables of a new one', async () => {
    const tablesOf = (env) => inDatabase(env, (db) => db.introspection.getTables());
    expect(await tablesOf(await dataInFormat1(engine))).toEqual(
      await tablesOf(await freshData(engine)),
    );
  });
});
