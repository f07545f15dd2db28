import fc from 'fast-check';
import { base64url, jwtVerify } from 'jose';

import { identityProvider } from '../testing/identityProvider';
import { afterTest, engines, freshData, serve, storedRows } from '../testing/servers';
import { randomSecret, sha256 } from './keys';

const claimsOf = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.shiftpay' },
  google: { iss: 'accounts.google.com', aud: 'google-ios' },
};

async function setUp(engine, settings = {}) {
  const provider = await identityProvider();
  afterTest(provider.close);
  const env = { ...(await freshData(engine)), ...provider.env, ...settings };
  const server = await serve(env, provider.addresses);
  async function proof(name, wrong = {}) {
    const { nonce } = await server.post('/auth/nonce');
    const claims = {
      ...claimsOf[name],
      sub: 'person',
      email: 'worker@example.com',
      exp: Date.now() / 1000 + 60,
      nonce: sha256(nonce),
    };
    return {
      nonce,
      idToken: await provider.sign({
        ...claims,
        ...(typeof wrong === 'function' ? wrong(nonce) : wrong),
      }),
    };
  }
  return { provider, env, server, proof };
}

describe.each(engines)('on %s', (engine) => {
  test.each(['apple', 'google'])(
    "%s's token is checked in every part, and works once",
    async (name) => {
      const { server, proof } = await setUp(engine);
      const unissued = randomSecret();
      const bad = [
        { iss: 'https://other.example' },
        { aud: 'other' },
        { aud: undefined },
        { exp: 1 },
        { exp: undefined },
        { nonce: undefined },
        { nonce: 'other' },
        (nonce) => ({ nonce }),
        { forged: true },
      ];
      const proofs = [
        ...(await Promise.all(bad.map((wrong) => proof(name, wrong)))),
        { ...(await proof(name, { nonce: sha256(unissued) })), nonce: unissued },
      ];
      for (const body of proofs)
        expect(await server.post(`/auth/${name}`, body)).toMatchObject({
          status: 401,
          error: 'bad_identity',
        });
      const good = await proof(name);
      expect(await server.post(`/auth/${name}`, good)).toMatchObject({
        status: 200,
        email: 'worker@example.com',
      });
      expect((await server.post(`/auth/${name}`, good)).error).toBe('bad_identity');
    },
  );

  test('one address under two providers is two accounts, unless linked while signed in', async () => {
    const { server, proof } = await setUp(engine, { PUBLIC_URL: '', APPLE_SERVICES_ID: '' });
    const mail = await server.signIn();
    expect((await server.post('/auth/google', await proof('google'))).sub).not.toBe(mail.sub);
    expect((await server.post('/auth/google', await proof('google'), mail.accessToken)).error).toBe(
      'linked_elsewhere',
    );
    await server.post('/auth/apple', await proof('apple'), mail.accessToken);
    expect((await server.post('/auth/apple', await proof('apple'))).sub).toBe(mail.sub);
  });

  test("deleting an account revokes Apple's token, which is never stored in the clear", async () => {
    const { server, proof, provider, env } = await setUp(engine);
    const { accessToken } = await server.post('/auth/apple', {
      ...(await proof('apple')),
      authorizationCode: 'once',
    });
    expect(JSON.stringify(await storedRows(env))).not.toContain('apple-grant');
    expect((await server.call('DELETE', '/account', undefined, accessToken)).status).toBe(204);
    expect(provider.calls).toMatchObject([
      { path: '/auth/token', code: 'once' },
      { path: '/auth/revoke', token: 'apple-grant', client_id: 'app.shiftpay' },
    ]);
    const { payload } = await jwtVerify(provider.calls[1].client_secret, provider.teamKey);
    expect(payload).toMatchObject({
      iss: 'TEAM',
      sub: 'app.shiftpay',
      aud: 'https://appleid.apple.com',
    });
  });
});

test("Apple's downtime does not block a deletion", async () => {
  const { server, proof, provider, env } = await setUp('SQLite');
  const { accessToken } = await server.post('/auth/apple', {
    ...(await proof('apple')),
    authorizationCode: 'once',
  });
  provider.down = true;
  expect(await server.call('DELETE', '/account', undefined, accessToken)).toEqual({
    status: 200,
    revokeAppleByHand: true,
  });
  expect(await storedRows(env)).toEqual({});
});

test("a browser's sign-in comes back as a handoff that needs the nonce", async () => {
  const { server, proof, provider } = await setUp('SQLite');
  const { idToken, nonce } = await proof('apple', { aud: 'web.shiftpay', email: undefined });
  const callback = (state) =>
    fetch(`${server.url}/auth/apple/callback`, {
      method: 'POST',
      body: new URLSearchParams({ id_token: idToken, code: 'once', state }),
      redirect: 'manual',
    });
  expect((await callback('https://other.example')).status).toBe(400);
  const [address, handoff] = (await callback('app')).headers.get('location').split('#handoff=');
  expect(address).toBe('shiftpay://signed-in');
  expect(
    (await server.post('/auth/apple', { handoff, nonce: (await server.post('/auth/nonce')).nonce }))
      .status,
  ).toBe(401);
  expect(await server.post('/auth/apple', { handoff, nonce })).toMatchObject({
    status: 200,
    email: null,
  });
  expect(provider.calls[0].redirect_uri).toBe('https://shiftpay.example/auth/apple/callback');
});

test("Apple's word that consent was revoked ends the sessions", async () => {
  const { server, proof, provider } = await setUp('SQLite');
  const { accessToken } = await server.post('/auth/apple', await proof('apple'));
  const events = JSON.stringify({ type: 'consent-revoked', sub: 'person' });
  expect(
    (
      await server.post('/auth/apple/events', {
        payload: await provider.sign({ ...claimsOf.apple, events, forged: true }),
      })
    ).status,
  ).toBe(401);
  await server.post('/auth/apple/events', {
    payload: await provider.sign({ ...claimsOf.apple, events }),
  });
  expect((await server.pull(accessToken)).error).toBe('signed_out');
});

test('a provider with no client id is off, and one whose keys are down is unavailable', async () => {
  const { server, proof, provider } = await setUp('SQLite', { GOOGLE_CLIENT_IDS: '' });
  expect(await server.post('/auth/google', await proof('google'))).toMatchObject({
    status: 403,
    error: 'provider_off',
  });
  provider.down = true;
  expect((await server.post('/auth/apple', await proof('apple'))).status).toBe(503);
});

test('a damaged token or handoff is refused, and never fails the server', async () => {
  const { server, proof } = await setUp('SQLite');
  const { idToken, nonce } = await proof('apple');
  const header = fc.record(
    {
      alg: fc.constantFrom('none', 'HS256', 'RS256', 7),
      kid: fc.jsonValue(),
      crit: fc.jsonValue(),
    },
    { requiredKeys: [] },
  );
  const part = fc.oneof(
    fc.string(),
    fc.oneof(header, fc.jsonValue()).map((value) => base64url.encode(JSON.stringify(value))),
  );
  for (const [at, text] of fc.sample(fc.tuple(fc.nat(2), part), { seed: 9, numRuns: 100 })) {
    const damaged = idToken.split('.').with(at, text).join('.');
    for (const body of [{ idToken: damaged }, { handoff: damaged }])
      expect((await server.post('/auth/apple', { ...body, nonce })).error).toBe('bad_identity');
  }
});
