import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';
import { writeBackupFile } from '@shiftpay/sheets/backup';
import { fromZonedTime } from 'date-fns-tz';

import { setLanguage, t } from '../apps/mobile/src/messages';

export const jerusalem = (text) => fromZonedTime(text.replace(' ', 'T'), 'Asia/Jerusalem');

/** Matches a text whatever direction marks and kinds of space the app puts in it. */
export function loosely(text, { whole = false } = {}) {
  const marks = '[\\u2066-\\u2069]*';
  const letters = [...text.replace(/[\u2066-\u2069]/g, '')].map((letter) =>
    /\s/.test(letter) ? '\\s*' : letter.replace(/[^\p{L}\p{N}\u0080-\uffff]/u, '\\$&'),
  );
  const pattern = marks + letters.join(marks) + marks;
  return new RegExp(whole ? `^${pattern}$` : pattern);
}

/** Runs in the page: screens are drawn in steps, so this waits until nothing has changed for a while. */
function untilStill(quietMs) {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, quietMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, quietMs);
    }).observe(document, { childList: true, subtree: true });
  });
}

/** A worker's hands. Controls are found by their message's id, or else by their text. */
export function driver(page) {
  const named = (role, id, values, whole = true) =>
    page.getByRole(role, { name: loosely(t(id, values), { whole }) }).last();
  const press = async (locator) => {
    app.taps++;
    await locator.click();
  };
  const app = {
    page,
    taps: 0,
    press,
    button: (id, values?) => named('button', id, values),
    field: (id, values?) => named('textbox', id, values),
    text: (id, values?) =>
      page
        .getByText(loosely(t(id, values)))
        .filter({ visible: true })
        .last(),
    figure: (testId) => page.getByTestId(testId).filter({ visible: true }).last(),
    tap: (id, values?) => press(app.button(id, values)),
    /** A row or a group, whose name goes on to its summary. */
    open: (id, values?) =>
      press(
        page.getByRole('button', { name: new RegExp(`^${loosely(t(id, values)).source}`) }).first(),
      ),
    choose: (id, values?) => press(named('radio', id, values)),
    toggle: (id) => press(named('switch', id, undefined, false)),
    drawn: (quietMs = 200) => page.evaluate(untilStill, quietMs),
    tab: (name) => press(page.getByTestId(`tab-${name}`)).then(() => app.drawn(20)),
    async type(texts) {
      for (const [id, text] of Object.entries(texts)) await app.field(id).fill(text);
    },
    shows: (id, values?) => expect(app.text(id, values)).toBeVisible(),
    reads: (testId, text) => expect(app.figure(testId)).toHaveText(loosely(text, { whole: true })),
    setTime: (time) => page.clock.setFixedTime(jerusalem(time)),
    async download(act) {
      const [file] = await Promise.all([page.waitForEvent('download'), act()]);
      const path = await file.path();
      return { path, name: file.suggestedFilename(), text: () => readFileSync(path, 'utf8') };
    },
    async upload(act, content, name = 'file') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), act()]);
      const path = join(mkdtempSync(base.info().outputPath('upload')), name);
      writeFileSync(path, content);
      await chooser.setFiles(path);
    },
    /** Up to the first workplace's form. A null time leaves the real clock. */
    async launch({ time = '2027-01-20 08:00', language = 'he', url = '/' } = {}) {
      setLanguage(language);
      if (time) await app.setTime(time);
      await page.goto(url);
      if (language !== 'he') await app.choose('language.name');
      await app.tap('welcome.accept');
    },
    async onboard({ rate = '40', name = 'קפה', city = true, terms = null, ...launch } = {}) {
      await app.launch(launch);
      if (city) {
        await app.type({ 'location.search': 'תל אביב' });
        await app.tap('תל אביב-יפו');
        await expect(app.figure('locality')).toBeVisible();
      }
      await app.type({ 'workplace.name': name, 'terms.hourlyRate': rate });
      if (terms) {
        await app.tap('setup.moreTerms');
        await terms();
      }
      await app.tap(terms ? 'save' : 'setup.start');
      await expect(app.figure('month-gross')).toBeVisible();
    },
    /** Starts from these records, by way of a backup file, with no taps counted. */
    async startWith(records, launch = {}) {
      await app.launch(launch);
      await app.upload(() => app.open('backupFile.restore'), writeBackupFile(records, new Date(0)));
      await app.tap('restore.action');
      await expect(app.figure('month-gross')).toBeVisible({ timeout: 60_000 });
      await app.tap('close');
      app.taps = 0;
    },
    async typeShift(date, times, more = {}) {
      await app.tap('shift.add');
      await app.type({ date, 'shift.start': times, ...more });
    },
    async saveAndReturn() {
      await app.tap('save');
      await expect(app.button('save')).toBeHidden();
    },
    async addShift(date, times, more = {}) {
      await app.typeShift(date, times, more);
      await app.saveAndReturn();
    },
  };
  return app;
}

export const test = base.extend({
  app: async ({ page }, provide) => {
    setLanguage('he');
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(driver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
