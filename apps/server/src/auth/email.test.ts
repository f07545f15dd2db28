import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { readSettings } from '../settings';
import { afterTest, engines, freshData, later, serve, storedRows } from '../testing/servers';
import { emailMode } from './emailCodes';
import { randomSecret } from './keys';

describe.each(engines)('on %s', (engine) => {
  test('a mailed code signs in once, and is neither logged nor stored', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, { envelope }, done) =>
        text(stream).then((message) =>
          done(void mails.push({ message, to: envelope.rcptTo[0].address })),
        ),
    });
    await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    afterTest(() => new Promise((resolve) => smtp.close(resolve)));
    const env = {
      ...(await freshData(engine)),
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      NODE_ENV: 'production',
    };
    const server = await serve(env);

    const { requestId } = await server.post('/auth/email/request', {
      email: ' Worker@Example.com ',
    });
    const body = mails[0].message.split('\r\n\r\n').slice(1).join('');
    const [code] = (/Encoding: base64/.test(mails[0].message) ? atob(body) : body).match(/\d{6}/);
    expect(mails[0].to).toBe('worker@example.com');
    expect(JSON.stringify(await storedRows(env))).not.toMatch(new RegExp(`"${code}"|example`));
    const proof = { email: 'worker@example.com', requestId, code };
    expect(
      await server.post('/auth/email/verify', { ...proof, requestId: randomSecret() }),
    ).toMatchObject({ status: 401, error: 'wrong_code' });
    const replies = await Promise.all(
      [1, 2, 3].map(() => server.post('/auth/email/verify', proof)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    expect(server.printed).toEqual([]);
  });

  test('a code lasts ten minutes, and a new one brings no new tries', async () => {
    const server = await serve(await freshData(engine));
    const old = await server.emailProof();
    later(11);
    expect((await server.post('/auth/email/verify', old)).error).toBe('wrong_code');
    const proof = await server.emailProof();
    for (let guess = 0; guess < 4; guess++)
      await server.post('/auth/email/verify', { ...proof, requestId: randomSecret() });
    expect(await server.post('/auth/email/verify', proof)).toMatchObject({
      status: 429,
      error: 'too_many_tries',
    });
    later(61);
    expect((await server.signIn()).status).toBe(200);
  });

  test("an address gets five codes an hour, and the hour's last one still works after it", async () => {
    const server = await serve(await freshData(engine));
    for (let asked = 0; asked < 4; asked++) await server.emailProof();
    later(58);
    const last = await server.emailProof();
    expect((await server.post('/auth/email/request', last)).error).toBe('too_many_tries');
    later(62);
    await server.emailProof('other@example.com');
    expect((await server.post('/auth/email/verify', last)).status).toBe(200);
  });

  test('a refresh can be retried, and any other reuse ends the session', async () => {
    const server = await serve(await freshData(engine));
    const { refreshToken, accessToken } = await server.signIn();
    const refresh = (from, to) =>
      server.post('/auth/refresh', { refreshToken: from, nextRefreshToken: to });
    const [second, third] = [randomSecret(), randomSecret()];
    later(16);
    expect((await server.pull(accessToken)).error).toBe('token_expired');
    await refresh(refreshToken, second);
    const retried = await refresh(refreshToken, second);
    expect((await server.pull(retried.accessToken)).status).toBe(200);
    expect((await refresh(second, third)).status).toBe(200);
    expect((await refresh(refreshToken, second)).error).toBe('signed_out');
    expect((await refresh(third, randomSecret())).error).toBe('signed_out');
    expect((await server.pull(retried.accessToken)).error).toBe('signed_out');
  });

  test('a session ends at logout, or after a year', async () => {
    const server = await serve(await freshData(engine));
    const [first, second] = [await server.signIn(), await server.signIn()];
    expect(first.sub).toBe(second.sub);
    await server.post('/auth/logout', { refreshToken: first.refreshToken });
    expect([
      (await server.pull(first.accessToken)).status,
      (await server.pull(second.accessToken)).status,
    ]).toEqual([401, 200]);
    later(366 * 1440);
    expect(
      (
        await server.post('/auth/refresh', {
          refreshToken: second.refreshToken,
          nextRefreshToken: randomSecret(),
        })
      ).status,
    ).toBe(401);
  });
});

test('with no mail server, production has no email sign-in', async () => {
  const server = await serve({ ...(await freshData('SQLite')), NODE_ENV: 'production' });
  expect(await server.call('GET', '/auth/providers')).toMatchObject({
    email: 'off',
    google: null,
    apple: { native: false, browser: null },
  });
  expect(await server.post('/auth/email/request', { email: 'worker@example.com' })).toMatchObject({
    status: 403,
    error: 'provider_off',
  });
  expect(server.printed).toEqual([]);
});

test.each([
  [{ HOST: '0.0.0.0' }, 'off'],
  [{ HOST: '192.0.2.1' }, 'off'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'off'],
  [{ PUBLIC_URL: 'https://shiftpay.example' }, 'off'],
  [{}, 'console'],
  [{ HOST: '::1' }, 'console'],
])('with no mail server and %j, email is %s', (env, mode) => {
  expect(emailMode(readSettings(env))).toBe(mode);
});
