import { collectionOf, newShift } from '@shiftpay/records';
import { syncLimits } from '@shiftpay/records/protocol';

import { everyKind } from '../../../../packages/sheets/src/testing/everyKind';
import {
  engines,
  freshData,
  inDatabase,
  later,
  serve,
  serveApart,
  storedRows,
} from '../testing/servers';

const shift = (id, more = {}) =>
  newShift({
    id,
    workplaceId: 'job',
    start: 1_800_000_000,
    end: 1_800_003_600,
    updatedAt: 10,
    ...more,
  });
const shifts = (prefix, length) =>
  Array.from({ length }, (_, index) => shift(`${prefix}-${index}`));
const idsOf = (docs) => docs.map(({ id }) => id).sort();

async function pullEverything(server, token, since = 0) {
  const { docs, checkpoint, more } = await server.pull(token, `since=${since}`);
  return more ? [...docs, ...(await pullEverything(server, token, checkpoint))] : docs;
}

describe.each(engines)('on %s', (engine) => {
  async function signedIn() {
    const env = await freshData(engine);
    const server = await serve(env);
    return { env, server, token: (await server.signIn()).accessToken };
  }

  test('every kind of record comes back as it went', async () => {
    const { server, token } = await signedIn();
    const records = [...everyKind, shift('odd', { note: "\0 \ud83d '; DROP TABLE shift; --" })];
    expect(new Set(records.map(({ kind }) => kind))).toEqual(new Set(Object.keys(collectionOf)));
    expect(await server.push(token, records)).toEqual({ status: 200, conflicts: [], rejected: [] });
    expect(new Set((await server.pull(token)).docs)).toEqual(new Set(records));
    expect(await server.pull(token, 'collection=shift&limit=2')).toMatchObject({
      docs: [{ kind: 'shift' }, { kind: 'shift' }],
      more: true,
    });
  });

  test('an edit is taken only on top of the stored version', async () => {
    const { server, token } = await signedIn();
    await server.push(token, [shift('a', { updatedAt: 9 }), shift('a')]);
    expect((await server.push(token, [shift('a')])).conflicts).toEqual([]);
    expect((await server.push(token, [shift('a', { updatedAt: 30 })], 5)).conflicts).toEqual([
      shift('a'),
    ]);
    expect((await server.push(token, [shift('a', { note: 'tie' })], 10)).conflicts).toEqual([
      shift('a'),
    ]);
    await server.push(token, [shift('a', { updatedAt: 11, deleted: true })], 10);
    expect((await server.pull(token)).docs).toMatchObject([{ updatedAt: 11, deleted: true }]);
  });

  test("the same ids never reach another account's records", async () => {
    const { server, token } = await signedIn();
    const other = (await server.signIn('other@example.com')).accessToken;
    await server.push(token, [shift('a', { note: 'mine' })]);
    expect((await server.pull(other)).docs).toEqual([]);
    expect(
      (await server.push(other, [shift('a', { note: 'theirs', updatedAt: 11, owner: 'x' })], 10))
        .conflicts,
    ).toEqual([]);
    await server.call('DELETE', '/account', undefined, other);
    expect((await server.pull(token)).docs).toEqual([shift('a', { note: 'mine' })]);
  });

  test.each([
    ['rows', { row_count: syncLimits.accountRows - 1 }],
    ['bytes', { byte_count: syncLimits.accountBytes - JSON.stringify(shift('last')).length }],
  ])('a bad row is rejected alone, and so is one past the limit on %s', async (_, used) => {
    const { env, server, token } = await signedIn();
    await inDatabase(env, (db) => db.updateTable('account').set(used).execute());
    expect(
      (await server.push(token, [shift('bad', { end: 5 }), shift('last'), shift('over')])).rejected,
    ).toEqual([
      { id: 'bad', reason: 'invalid' },
      { id: 'over', reason: 'accountFull' },
    ]);
    expect((await server.push(token, [shift('last', { updatedAt: 11 })], 10)).rejected).toEqual([]);
  });

  test("an account is charged only for each record's last version", async () => {
    const { env, server, token } = await signedIn();
    const versions = ['x'.repeat(100), '', 'last'].map((note, index) =>
      shift('a', { note, updatedAt: 10 + index }),
    );
    for (const version of versions) await server.push(token, [version], version.updatedAt - 1);
    expect((await storedRows(env)).account).toMatchObject([
      { row_count: 1, byte_count: JSON.stringify(versions[2]).length },
    ]);
  });

  test('large records make short pages, and none is skipped', async () => {
    const { server, token } = await signedIn();
    const job = everyKind.find(({ kind }) => kind === 'workplace');
    // Each is a little over 134,000 bytes, so the sixteenth takes a page past 2 MB.
    const large = Array.from({ length: 20 }, (_, index) => ({
      ...job,
      id: `job-${index}`,
      dismissed: Array(2000).fill('x'.repeat(64)),
    }));
    for (const half of [large.slice(0, 10), large.slice(10)]) await server.push(token, half);
    expect((await server.pull(token)).docs).toHaveLength(16);
    expect(idsOf(await pullEverything(server, token))).toEqual(idsOf(large));
  });

  test('two instances serve one database, and a reader misses no row of many writers', async () => {
    const { env, server, token } = await signedIn();
    const servers = [server, await serveApart(env)];
    const batches = Array.from({ length: 48 }, (_, index) => shifts(`w${index}`, 10));
    let writing = true;
    const written = Promise.all(
      batches.map((batch, index) => servers[index % 2].push(token, batch)),
    ).finally(() => (writing = false));
    const seen = [];
    for (let since = 0, more = true; more;) {
      const wasWriting = writing;
      const page = await servers[since % 2].pull(token, `since=${since}&limit=25`);
      seen.push(...page.docs);
      [since, more] = [page.checkpoint, page.more || wasWriting];
    }
    await written;
    expect(idsOf(seen)).toEqual(idsOf(batches.flat()));
  });

  test('a deletion that races pushes leaves no row, and can be asked for again', async () => {
    const { env, server, token } = await signedIn();
    await server.push(token, everyKind);
    const remove = () => server.call('DELETE', '/account', undefined, token);
    const replies = await Promise.all(
      [0, 1, 2, 3, 4, 5, 6].map((index) =>
        index === 3 ? remove() : server.push(token, shifts(`r${index}`, 50)),
      ),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await storedRows(env)).toEqual({});
    later(16);
    expect([(await remove()).status, (await server.pull(token)).error]).toEqual([
      204,
      'account_deleted',
    ]);
  });

  test('an expired token deletes nothing', async () => {
    const { env, server, token } = await signedIn();
    later(16);
    expect((await server.call('DELETE', '/account', undefined, token)).error).toBe('token_expired');
    expect((await storedRows(env)).account).toHaveLength(1);
  });

  test("a database's failure is logged without the token or the record", async () => {
    const { env, server, token } = await signedIn();
    await inDatabase(env, (db) => db.schema.dropTable('shift').execute());
    expect(await server.push(token, everyKind)).toEqual({
      status: 503,
      error: 'unavailable',
      message: 'The server cannot do this now. Try again later.',
    });
    expect(server.printed.slice(1)).toEqual([
      expect.stringMatching(/^POST \/sync\/push failed: \w+$/),
    ]);
    expect((await storedRows(env)).workplace).toBeUndefined();
  });

  test('a server killed in mid-push loses no row that it acknowledged', async () => {
    const env = await freshData(engine);
    const { token, ...doomed } = await serveApart(env);

    const acknowledged = [];
    const pushUntilKilled = async (writer) => {
      for (let round = 0; ; round++) {
        const batch = shifts(`${writer}-${round}`, 100);
        expect((await doomed.push(token, batch)).status).toBe(200);
        if (acknowledged.push(...batch) >= 1500) doomed.kill();
      }
    };
    await Promise.allSettled(['a', 'b', 'c'].map(pushUntilKilled));
    const stored = idsOf(await pullEverything(await serve(env), token));
    expect(acknowledged.length).toBeGreaterThanOrEqual(1500);
    expect(stored).toEqual(expect.arrayContaining(idsOf(acknowledged)));
    expect(stored.length % 100).toBe(0);
  });
});
