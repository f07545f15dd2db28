import { readFileSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';

import { TEST_KEY } from '../apps/mobile/src/backup/testing/standIns';
import { startServer } from '../apps/server/src';
import { identityProvider } from '../apps/server/src/testing/identityProvider';
import { runServer } from '../bench/runningServer';
import { test as base, driver, expect } from './app';

/** A server of the test's own, whose console and database it can read. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await runServer();
    await provide({
      ...server,
      rowCounts() {
        const db = new Sqlite(join(server.folder, 'shiftpay.db'), { readonly: true });
        const tables = db
          .prepare(
            "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'kysely%' AND name != 'server'",
          )
          .pluck()
          .all();
        const counts = tables.map((name) => [
          name,
          db.prepare(`SELECT count(*) FROM "${name}"`).pluck().get(),
        ]);
        db.close();
        return Object.fromEntries(counts.filter(([, count]) => count > 0));
      },
    });
    await server.stop();
  },
  /** A server with Apple and Google set up, whose keys and pages are stand-ins. */
  providersUrl: async ({ context }, provide, testInfo) => {
    const { env, addresses, sign, close } = await identityProvider();
    const server = await startServer({
      env: { ...env, PORT: '0', SHIFTPAY_DATA: testInfo.outputPath('data') },
      webRoot: resolve('dist/web'),
      print: () => {},
      addresses,
    });
    const answer = (iss, pageWith) =>
      context.route(`${iss}/**`, async (route) => {
        const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
        const claims = {
          iss,
          aud: asked.client_id,
          nonce: asked.nonce,
          exp: Date.now() / 1000 + 60,
        };
        const token = await sign({ ...claims, sub: 'person', email: 'worker@example.com' });
        await route.fulfill({ contentType: 'text/html', body: pageWith(token, asked) });
      });
    await answer(
      'https://accounts.google.com',
      (token, { redirect_uri }) =>
        `<script>location.replace('${redirect_uri}#id_token=${token}')</script>`,
    );
    await answer(
      'https://appleid.apple.com',
      (token, { redirect_uri, state }) =>
        `<form method="post" action="${redirect_uri.replace(env.PUBLIC_URL, server.url)}">
          <input name="id_token" value="${token}"><input name="state" value="${state}">
        </form><script>document.forms[0].submit()</script>`,
    );
    await provide(server.url);
    await server.close().then(close);
  },
});

async function signIn(app, server) {
  await app.type({ 'signIn.email': 'worker@example.com' });
  const [code] = await Promise.all([server.nextCode(), app.tap('signIn.send')]);
  await app.shows('signIn.onConsole');
  await app.type({ 'signIn.code': code });
  await app.tap('signIn.verify');
  await app.shows('account.signedIn');
}

async function backedUp(app, server) {
  await app.onboard({ url: server.url });
  await app.tab('Settings');
  await app.toggle('backup.toggle');
  await expect(app.button('signIn.apple.off')).toBeDisabled();
  await signIn(app, server);
  expect(Object.keys(server.rowCounts()).sort()).toEqual([
    'account',
    'identity',
    'refresh_token',
    'session',
  ]);
  await app.toggle('backup.toggle');
  await app.shows('backup.done');
  await app.page.reload();
  await app.addShift('5.1.2027', '20-6');
  await app.tab('Settings');
  await expect.poll(() => server.rowCounts().shift).toBe(1);
  await app.shows('backup.done');
}

async function restored(browser, server) {
  const app = driver(await (await browser.newContext()).newPage());
  await app.launch({ url: server.url });
  await app.open('restore.fromAccount');
  await signIn(app, server);
  await app.open('restore.fromAccount');
  await app.tap('backup.turnOn');
  return app;
}

test('a shift returns on a new device @check11', async ({ app, browser, server }) => {
  await backedUp(app, server);
  await (await restored(browser, server)).reads('month-gross', '₪440.00');
});

test('deleting the account leaves no row in any table @check12', async ({
  app,
  page,
  context,
  server,
}) => {
  async function tryDeleting() {
    await app.tap('account.delete');
    await page.getByRole('dialog').getByRole('textbox').fill('מחיקה');
    await app.tap('confirmDelete');
  }
  await backedUp(app, server);
  await app.open('screens.Account');
  await context.setOffline(true);
  await tryDeleting();
  await app.shows('account.deleteRefused');
  expect(server.rowCounts().shift).toBe(1);
  await context.setOffline(false);
  await tryDeleting();
  await expect(app.button('welcome.accept')).toBeVisible();
  expect(server.rowCounts()).toEqual({});
  const inBrowser = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(inBrowser).not.toMatch(/worker@example|hourlyRate/);
  expect(await inBrowser()).toContain('@device');
  for (const name of readdirSync(server.folder))
    expect(readFileSync(join(server.folder, name), 'latin1')).not.toMatch(
      /worker@example|hourlyRate/,
    );
});

for (const provider of ['apple', 'google']) {
  test(`${provider}'s window signs the worker in`, async ({ app, providersUrl }) => {
    await app.launch({ url: providersUrl });
    await app.open('restore.fromAccount');
    await app.tap(`signIn.${provider}`);
    await app.shows('worker@example.com');
  });
}

test('a tab that was open before sign-in backs up too', async ({ app, context, server }) => {
  const earlier = driver(await context.newPage());
  await earlier.page.goto(server.url);
  await expect(earlier.button('welcome.accept')).toBeVisible();
  await backedUp(app, server);
  await app.page.close();
  await earlier.addShift('7.1.2027', '8-16');
  await expect.poll(() => server.rowCounts().shift).toBe(2);
});

test('with no account, the app asks the server for nothing but its own files', async ({
  app,
  page,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(`${request.method()} ${decodeURI(request.url())}`));
  await app.onboard();
  await app.addShift('5.1.2027', '8-16');
  await app.tab('Settings');
  await app.shows('backup.needsSignIn');
  const files = ['', ...readdirSync('dist/web', { recursive: true })].map(
    (name) => `GET ${new URL(page.url()).origin}/${name}`,
  );
  expect(asked.filter((request) => !files.includes(request))).toEqual([]);
});

test('the release holds no stand-in', () => {
  const code = readdirSync('dist/web', { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join('dist/web', name), 'utf8'))
    .join();
  expect(['/auth/refresh', TEST_KEY].map((text) => code.includes(text))).toEqual([true, false]);
});

test('when two phones change one shift, the worker sees both and takes the other', async ({
  app,
  browser,
  context,
  server,
}) => {
  async function endAt(phone, time) {
    await phone.tab('Shifts');
    await phone.figure('shift-row').click();
    await phone.type({ 'shift.end': time });
    await phone.saveAndReturn();
    await phone.tab('Settings');
  }
  await backedUp(app, server);
  const other = await restored(browser, server);
  await context.setOffline(true);
  await app.setTime('2027-01-20 09:00');
  await endAt(app, '02:00');
  await app.shows('backup.pending');
  await endAt(other, '01:00');
  await other.shows('backup.done');
  await context.setOffline(false);
  await app.page.reload();
  await app.reads('month-gross', '₪240.00');
  await app.tap('conflicts.open');
  for (const end of ['6.1 02:00', '6.1 01:00']) await app.shows(end);
  await app.tap('conflicts.take');
  await app.shows('conflicts.none');
  await app.page.goBack();
  await app.reads('month-gross', '₪200.00');
});
