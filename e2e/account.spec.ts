import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_KEY } from '../apps/mobile/src/backup/testing/standIns';
import { driver, expect } from './app';
import { test } from './servers';

async function enterCode(app, server, email, submit = app.tap) {
  await app.type({ 'signIn.email': email });
  const [code] = await Promise.all([server.nextCode(), submit('signIn.send')]);
  await app.shows('signIn.onConsole');
  await app.type({ 'signIn.code': code });
  await submit('signIn.verify');
}

async function signIn(app, server, submit?) {
  await enterCode(app, server, 'worker@example.com', submit);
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

async function tryDeleting(app) {
  await app.tap('account.delete');
  await app.page.getByRole('dialog').getByRole('textbox').fill('מחיקה');
  await app.tap('confirmDelete');
}

test('a shift returns on a new device @check11', async ({ app, browser, server }) => {
  await backedUp(app, server);
  await (await restored(browser, server)).reads('month-gross', '₪440.00');
});

test('deleting the account leaves no row in any table @check12', async ({
  app,
  context,
  server,
}) => {
  await backedUp(app, server);
  await app.open('screens.Account');
  await context.setOffline(true);
  await tryDeleting(app);
  await app.shows('account.deleteRefused');
  expect(server.rowCounts().shift).toBe(1);
  await context.setOffline(false);
  await tryDeleting(app);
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

test('another phone on a deleted account stops, asks, and can keep its shifts', async ({
  app,
  browser,
  server,
}) => {
  await backedUp(app, server);
  const other = await restored(browser, server);
  await app.open('screens.Account');
  await tryDeleting(app);
  await expect(app.button('welcome.accept')).toBeVisible();
  await other.page.reload();
  await other.shows('account.deleted');
  await other.tap('screens.Account');
  await other.tap('account.keep');
  await other.shows('account.why');
  await other.page.reload();
  await other.reads('month-gross', '₪440.00');
  expect(server.rowCounts()).toEqual({});
});

test('a restore offers to remove the workplace typed in before it', async ({
  app,
  browser,
  server,
}) => {
  await backedUp(app, server);
  const other = driver(await (await browser.newContext()).newPage());
  await other.onboard({ url: server.url, name: 'כפול' });
  await other.tab('Settings');
  await other.open('screens.Account');
  await signIn(other, server, () => other.page.keyboard.press('Enter'));
  await other.open('restore.fromAccount');
  await other.shows('restore.unused', { name: 'כפול' });
  await other.tap('confirmDelete');
  await other.tap('notNow');
  await other.page.reload();
  await other.reads('month-gross', '₪440.00');
  await other.tab('Settings');
  await other.shows('settings.workplaces');
  await expect(other.text('כפול')).toBeHidden();
});

test("another worker saves the first one's records to a file, and starts clean", async ({
  app,
  server,
}) => {
  await backedUp(app, server);
  await app.open('screens.Account');
  await app.tap('account.signOut');
  await app.shows('account.why');
  await enterCode(app, server, 'other@example.com');
  const file = await app.download(() => app.tap('signIn.exportAndErase'));
  expect(JSON.parse(file.text()).records).toContainEqual(
    expect.objectContaining({ kind: 'shift' }),
  );
  await app.tap('confirmDelete');
  await expect(app.button('welcome.accept')).toBeVisible();
  expect(server.rowCounts()).toMatchObject({ account: 2, shift: 1 });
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
  await app.page.route('**/sync/**', (route) => route.abort());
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
