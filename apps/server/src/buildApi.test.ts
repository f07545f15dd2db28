import fc from 'fast-check';

import { localAuth } from '../../mobile/src/backup/testing/standIns';
import { engines, freshData, serve } from './testing/servers';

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
});

test.each(engines)(
  'on %s, any body or query gets a result or a clear refusal',
  async (engine) => {
    const server = await serve(await freshData(engine));
    const { accessToken } = await server.signIn();
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('a@example.com', '0'.repeat(64), '123456', 2 ** 53, -1),
    );
    const fields = (...names) =>
      fc.record(Object.fromEntries(names.map((name) => [name, value])), { requiredKeys: [] });
    const body = fc.oneof(
      fc.string(),
      fields(
        'email',
        'code',
        'requestId',
        'idToken',
        'nonce',
        'handoff',
        'refreshToken',
        'nextRefreshToken',
        'payload',
        'state',
        'rows',
      ),
      fc.record({
        rows: fc.array(
          fc.record({ doc: fields('id', 'kind', 'updatedAt'), baseUpdatedAt: fc.constant(null) }),
          { maxLength: 2 },
        ),
      }),
    );
    const path = fc.constantFrom(
      '/sync/push',
      '/auth/apple',
      '/auth/apple/events',
      '/auth/apple/callback',
      '/auth/google',
      '/auth/refresh',
      '/auth/logout',
      '/auth/email/request',
      '/auth/email/verify',
    );
    await fc.assert(
      fc.asyncProperty(
        path,
        body,
        fields('since', 'limit', 'collection'),
        async (address, sent, query) => {
          const search = new URLSearchParams(
            Object.entries(query).map(([name, given]) => [name, JSON.stringify(given)]),
          );
          for (const reply of [
            await server.post(address, sent, accessToken),
            await server.pull(accessToken, search),
          ]) {
            expect(reply.status < 300 || (reply.status < 500 && reply.message.length > 0)).toBe(
              true,
            );
          }
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  },
  30_000,
);
