import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { startServer } from '..';
import { runServer } from '../../../../bench/runningServer';
import { openDatabase } from '../db/openDatabase';
import { readSettings } from '../settings';

const postgresUrl = process.env.TEST_DATABASE_URL;

/** `scripts/with-postgres.sh` adds PostgreSQL. `npm test` needs no database server. */
export const engines = postgresUrl ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

jest.setTimeout(120_000);

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});
export const afterTest = (cleanUp) => cleanUps.push(cleanUp);

/** Moves the date, for the server too, and leaves timers running. */
export function later(minutes) {
  const timers = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
  ];
  jest.useFakeTimers({
    now: jest.getRealSystemTime() + minutes * 60_000,
    doNotFake: [...timers, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'],
  });
  afterTest(jest.useRealTimers);
}

/** The settings of a new, empty database. */
export async function freshData(engine) {
  const SHIFTPAY_DATA = mkdtempSync(join(tmpdir(), 'shiftpay-'));
  afterTest(() => rmSync(SHIFTPAY_DATA, { recursive: true }));
  const env = { SHIFTPAY_DATA, PORT: '0', SHIFTPAY_RATE_LIMIT: '1000000' };
  if (engine === 'SQLite') return env;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  afterTest(() => admin.query(`DROP DATABASE ${name} WITH (FORCE)`).then(() => admin.end()));
  return { ...env, DATABASE_URL: new URL(name, postgresUrl).href };
}

function clientOf(url, lastCode) {
  async function call(method, path, body, token) {
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(url + path, {
      method,
      headers,
      body: typeof body === 'string' ? body : body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, ...(text && JSON.parse(text)) };
  }
  const post = (path, body, token) => call('POST', path, body, token);
  async function emailProof(email = 'worker@example.com') {
    const { requestId } = await post('/auth/email/request', { email });
    return { email, requestId, code: await lastCode() };
  }
  return {
    url,
    call,
    post,
    emailProof,
    signIn: async (email) => post('/auth/email/verify', await emailProof(email)),
    push: (token, docs, baseUpdatedAt = null) =>
      post('/sync/push', { rows: docs.map((doc) => ({ doc, baseUpdatedAt })) }, token),
    pull: (token, query = '') => call('GET', `/sync/pull?${query}`, undefined, token),
  };
}

export async function serve(env, addresses) {
  const printed = [];
  const server = await startServer({
    env,
    webRoot: env.SHIFTPAY_DATA + '/web',
    print: (line) => printed.push(line),
    addresses,
  });
  let closing;
  const close = () => (closing ??= server.close());
  afterTest(close);
  return { ...clientOf(server.url, () => printed.at(-1)?.slice(-6)), printed, close };
}

/** In a process that can be killed or starved. From source, since test files would race to build. */
export async function serveApart(env) {
  const server = await runServer(env, ['--import', 'tsx', join(__dirname, 'main.ts')]);
  afterTest(server.stop);
  const code = server.nextCode();
  const client = clientOf(server.url, () => code);
  return { ...server, ...client, token: (await client.signIn()).accessToken };
}

export async function inDatabase(env, work) {
  const db = await openDatabase(readSettings(env));
  return work(db).finally(() => db.destroy());
}

/** The rows of every table that holds any, but for the server's own. */
export const storedRows = (env) =>
  inDatabase(env, async (db) => {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      if (name !== 'server' && rows.length > 0) tables[name] = rows;
    }
    return tables;
  });
