import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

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
