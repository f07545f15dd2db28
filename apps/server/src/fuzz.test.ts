import fc from 'fast-check';

import { everyKind } from '../../../packages/sheets/src/testing/everyKind';
import { engines, freshData, serveApart } from './testing/servers';

const SECRET = '0'.repeat(64);
const anything = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(undefined, '\0', '\ud83d', SECRET, 2 ** 53 - 1, 2 ** 53, 1e308, -1, 0, 0.5),
);

/** The value with one part, at any depth, swapped for anything. */
function spoiled(value) {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  const inside = parts.map(([key, part]) =>
    spoiled(part).map((other) => Object.assign(structuredClone(value), { [key]: other })),
  );
  return fc.oneof(anything, ...inside.map((arbitrary) => ({ arbitrary, weight: 8 })));
}

const goodBodies = [
  ['/auth/email/request', { email: 'a@example.com' }],
  ['/auth/email/verify', { email: 'a@example.com', requestId: SECRET, code: '123456' }],
  ['/auth/google', { idToken: 'token', nonce: SECRET }],
  ['/auth/apple', { handoff: 'token', nonce: SECRET }],
  ['/auth/apple/events', { payload: 'token' }],
  ['/auth/apple/callback', { state: 'web', id_token: 'token', code: 'once' }],
  ['/auth/refresh', { refreshToken: SECRET, nextRefreshToken: SECRET }],
  ['/auth/logout', { refreshToken: SECRET }],
  ...everyKind.map((doc) => ['/sync/push', { rows: [{ doc, baseUpdatedAt: null }] }]),
];
const post = fc.oneof(
  ...goodBodies.map(([path, body]) => spoiled(body).map((sent) => ['POST', path, sent || '{}'])),
);
const query = fc
  .dictionary(
    fc.constantFrom('since', 'limit', 'collection'),
    anything.map((value) => JSON.stringify(value)),
  )
  .map((fields) => `sync/pull?${new URLSearchParams(fields)}`);
const get = fc
  .oneof(query, fc.stringMatching(/^(\.\.|%2e|%2f|%00|%|\/|a){1,6}$/))
  .map((path) => ['GET', `/${path}`]);

const job = everyKind.find(({ kind }) => kind === 'workplace');
const rowsOf = (count, doc) => ({ rows: Array(count).fill({ doc, baseUpdatedAt: null }) });
/** Each is under the size limit, and as costly to check as a body can be. */
const heavyBodies = [
  '['.repeat(900_000) + ']'.repeat(900_000),
  { rows: Array(600_000).fill({}) },
  rowsOf(1, { ...job, terms: Array(600_000).fill({}) }),
  rowsOf(330, { ...job, terms: Array(500).fill({}), dismissed: Array(2000).fill(0) }),
];

test.each(engines)(
  'on %s with a 192 MB heap, any request gets a result or a clear refusal',
  async (engine) => {
    const env = { ...(await freshData(engine)), NODE_OPTIONS: '--max-old-space-size=192' };
    const { token, ...server } = await serveApart(env);
    const requests = [
      ...fc.sample(fc.oneof(post, post, post, get), { seed: 5, numRuns: 1000 }),
      ...heavyBodies.map((body) => ['POST', '/sync/push', body]),
    ];
    const statuses = new Set();
    const unclear = [];
    for (const [method, path, body] of requests) {
      const { status, message } = await server.call(method, path, body, token);
      statuses.add(status);
      if (status >= 500 || (status >= 300 && !message)) unclear.push({ path, body, status });
    }
    expect(unclear).toEqual([]);
    expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 401, 403, 404]));
    expect(server.log()).toMatch(/^(Sign-in code for .*\n)+$/);
  },
);
