import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { localAuth } from '../../mobile/src/backup/testing/standIns';
import { freshData, serve } from './testing/servers';

test('the token is checked before the body, and the limits are 4xx replies', async () => {
  const server = await serve(await freshData('SQLite'));
  const { accessToken } = await server.signIn();
  const standIn = await localAuth().login({ email: 'worker@example.com' });
  for (const token of [undefined, 'junk', standIn.accessToken])
    expect((await server.post('/sync/push', '{broken', token)).error).toBe('signed_out');
  expect(await server.post('/sync/push', '{broken', accessToken)).toMatchObject({
    status: 400,
    error: 'bad_request',
  });
  expect((await server.push(accessToken, Array(501).fill({ id: 'a' }))).message).toContain('500');
  expect(await server.post('/auth/email/request', { email: 'x'.repeat(40_000) })).toMatchObject({
    status: 413,
    error: 'too_large',
  });
  expect(await server.call('GET', '/shiftpay.db')).toMatchObject({
    status: 404,
    error: 'not_found',
  });
});

test('sign-in is limited by address', async () => {
  const server = await serve({ ...(await freshData('SQLite')), SHIFTPAY_RATE_LIMIT: '40' });
  const replies = [
    await server.post('/auth/nonce'),
    await server.post('/auth/nonce'),
    await server.post('/auth/nonce'),
  ];
  expect(replies.map(({ error }) => error)).toEqual([undefined, undefined, 'rate_limited']);
});

test('the API describes itself from the shared schemas', async () => {
  const { paths } = await (await serve(await freshData('SQLite'))).call('GET', '/openapi.json');
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/account',
      '/auth/apple',
      '/auth/apple/callback',
      '/auth/google',
      '/auth/email/request',
      '/auth/email/verify',
      '/auth/logout',
      '/auth/nonce',
      '/auth/refresh',
      '/health',
      '/sync/pull',
    ]),
  );
  expect(JSON.stringify(paths['/sync/push'].post.requestBody)).toContain('overlapAcknowledged');
  expect(JSON.stringify(paths['/sync/push'].post.responses['4XX'])).toContain('token_expired');
});

test('backups are limited by address, which only a trusted proxy may name', async () => {
  async function statusAfterLimit(settings) {
    const server = await serve({
      ...(await freshData('SQLite')),
      SHIFTPAY_RATE_LIMIT: '20',
      ...settings,
    });
    for (let sent = 0; sent < 20; sent++) await server.pull();
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    return (await fetch(`${server.url}/sync/pull`, { headers })).status;
  }
  expect(await statusAfterLimit({})).toBe(429);
  expect(await statusAfterLimit({ TRUST_PROXY: '127.0.0.1' })).toBe(401);
});

test("only the server's user can read its files, and an emptied key stops it", async () => {
  const env = await freshData('SQLite');
  await serve(env);
  const modes = readdirSync(env.SHIFTPAY_DATA).map(
    (name) => statSync(join(env.SHIFTPAY_DATA, name)).mode & 0o777,
  );
  expect(new Set(modes)).toEqual(new Set([0o600]));
  writeFileSync(join(env.SHIFTPAY_DATA, 'signing.key'), '');
  await expect(serve(env)).rejects.toThrow('signing.key is damaged');
});
