import { driver, expect, test } from './app';
import { shift, telAviv, workplace } from './records';

const cafe = [telAviv, workplace(), shift('2027-01-04 08:00', 8)];

/** Calls a method of the browser's table of rows, behind the app's back. */
const inStorage = (page, ...call) =>
  page.evaluate(async ([method, value]) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((one) => one.name.endsWith('rows'));
    const database = await done(indexedDB.open(name));
    const transaction = database.transaction('docs', 'readwrite');
    const request = transaction.objectStore('docs')[method](value);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return request.result;
  }, call);

test('a full disk shows an error and keeps the form', async ({ app, page }) => {
  await app.startWith(cafe);
  await app.typeShift('5.1.2027', '8-16');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await app.tap('save');
  await app.shows('saveFailed');
  await app.saveAndReturn();
  await page.reload();
  await app.reads('month-gross', '₪640.00');
});

test("two tabs see each other's writes, and share one clock", async ({ app, context }) => {
  await app.startWith(cafe);
  const other = driver(await context.newPage());
  await other.page.goto('/');
  await Promise.all([app.addShift('5.1.2027', '8-16'), other.addShift('6.1.2027', '8-12')]);
  for (const tab of [app, other]) await tab.reads('month-gross', '₪800.00');
  await other.tap('clock.in');
  await app.tap('clock.out');
  await expect(other.button('clock.in')).toBeVisible();
});

test("two phones' running clocks both show, and no third can start", async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-20 06:00', null), shift('2027-01-20 07:00', null)]);
  await app.shows('clock.twoRunning');
  await expect(app.page.getByTestId('pay-so-far')).toHaveCount(2);
  await expect(app.button('clock.in')).toBeHidden();
  await app.tap('clock.out');
  await expect(app.page.getByTestId('pay-so-far')).toHaveCount(1);
  await expect(app.text('clock.twoRunning')).toBeHidden();
});

test('a clock set back during a shift loses nothing', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-20 07:00', null)]);
  await app.tap('clock.startBreak');
  await expect(app.button('clock.endBreak')).toBeVisible();
  await app.setTime('2027-01-20 06:00');
  await app.tap('clock.out');
  await app.tab('Payslip');
  await app.reads('gross', '₪360.00');
});

test('a page killed at any moment of an import has all of it or none', async ({ app, page }) => {
  const rows = Array.from(
    { length: 2000 },
    (_, day) => `${new Date(Date.UTC(2021, 0, 1 + day)).toISOString().slice(0, 10)},09:00,10:00`,
  );
  await app.startWith(cafe);
  const rowCount = () => inStorage(page, 'count');
  const before = await rowCount();
  const pauses = [0, 50, 150, 400, 1000].map((ms) => () => page.waitForTimeout(ms));
  const acknowledged = () => app.button('import.undo').waitFor({ timeout: 60_000 });
  for (const moment of [...pauses, acknowledged]) {
    await app.tab('Settings');
    await app.open('screens.Import');
    await app.upload(() => app.tap('import.pick'), ['date,start,end', ...rows].join('\n'));
    await app.open('import.add', { count: 2000 });
    await moment();
    await page.reload();
    if ((await rowCount()) !== before) break;
  }
  expect(await rowCount()).toBe(before + 2000);
});

test('a record that cannot be read is reported, and the rest are priced', async ({ app, page }) => {
  const damaged = shift('2027-01-05 08:00', 8);
  await app.startWith([...cafe, damaged]);
  const row = await inStorage(page, 'get', damaged.id);
  await inStorage(page, 'put', { ...row, body: { kind: 'shift', start: 'never' } });
  await page.reload();
  await app.shows('unreadable', { count: 1 });
  await app.reads('month-gross', '₪320.00');
});

test('a crash still offers the backup file', async ({ app, page }) => {
  await app.startWith(cafe);
  // Breaks the payslip's decimal hours.
  await page.evaluate(() => {
    // React also reports a deferred render's error to the window.
    addEventListener(
      'error',
      (event) => event.error?.cause?.message === 'broken' && event.preventDefault(),
    );
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(digits) {
        if (Number(this) === 8) throw new Error('broken');
        return toFixed.call(this, digits);
      },
    });
  });
  await app.tab('Payslip');
  await app.shows('crash.body');
  expect(
    JSON.parse((await app.download(() => app.tap('backupFile.save'))).text()).records,
  ).toHaveLength(3);
  await app.tap('retry');
  await app.reads('month-gross', '₪320.00');
});

test('a database that fails to open is tried again, and the browser is asked to keep it', async ({
  app,
  page,
}) => {
  await app.startWith(cafe);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToKeep = true);
    const { open } = IDBFactory.prototype;
    IDBFactory.prototype.open = function (...name) {
      if (!sessionStorage.mended) throw new DOMException('busy', 'UnknownError');
      return open.apply(this, name);
    };
  });
  await page.reload();
  await app.shows('openFailed');
  await page.evaluate('sessionStorage.mended = true');
  await app.tap('retry');
  await app.reads('month-gross', '₪320.00');
  expect(await page.evaluate('window.askedToKeep')).toBe(true);
});
