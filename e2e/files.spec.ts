import { readFileSync } from 'node:fs';

import { encode } from 'iconv-lite';

import { expect, test } from './app';
import { shift, shiftsOn, telAviv, workplace } from './records';

const cafe = [telAviv, workplace()];
const untidy = [
  'דוח שעות ינואר;;;;',
  ';;;;',
  'תאריך;יום;כניסה;יציאה;סה"כ',
  '03/01/27;א;08:00;16:00;8,00',
  '04/01/27;ב;;;',
  '05/01/27;ג;20:00;06:00;10,00',
  '06/01/27;ד;08:00;אחר כך;',
  ';;;סה"כ;18,00',
].join('\r\n');

async function pick(app, content) {
  await app.tab('Settings');
  await app.open('screens.Import');
  await app.upload(() => app.tap('import.pick'), content);
}

test('an untidy Hebrew file is previewed, imported once, and undone', async ({ app }) => {
  const file = encode(untidy, 'windows-1255');
  await app.startWith(cafe);
  await pick(app, file);
  await app.reads('import-fresh', '2');
  await app.shows('שורה 7: אחר כך אינה שעה');
  await app.shows('03/01/27 נקרא כיום ראשון, 3 בינואר');
  await app.open('import.add', { count: 2 });
  await app.tap('import.undo');
  await app.upload(() => app.tap('import.pick'), file);
  await app.reads('import-known', '0');
  await app.open('import.add', { count: 2 });
  await app.tap('import.toShifts');
  await app.shows('₪760.00');
  await pick(app, file);
  await app.reads('import-known', '2');
  await app.reads('import-fresh', '0');
});

test('the worker points at columns that have no known names, for a new workplace', async ({
  app,
  page,
}) => {
  await app.startWith(cafe);
  await app.tap('import.offer');
  await app.type({ 'import.paste': 'a\tb\tc\n2027-01-04\t08:00\t12:00' });
  await app.tap('import.readPasted');
  await app.shows('import.point');
  for (const [column, role] of ['תאריך', 'התחלה', 'סיום'].entries())
    await page.getByRole('radiogroup').nth(column).getByText(role, { exact: true }).click();
  await app.choose('import.newWorkplace');
  await app.type({ 'terms.hourlyRate': '50' });
  await app.open('import.add', { count: 1 });
  await app.tap('import.toShifts');
  await app.shows('₪200.00');
});

test("a month's workbook imports back as already there", async ({ app }) => {
  await app.startWith([
    ...cafe,
    ...shiftsOn('2027-01', [3, 4, 5, 6, 7, 10, 11, 12, 13, 14], '22:00', 8),
  ]);
  await app.tab('Payslip');
  const { path } = await app.download(() => app.open('payslip.exportXlsx'));
  await pick(app, readFileSync(path));
  await app.reads('import-known', '10');
});

test('a backup file brings everything to a new phone, and a damaged one nothing', async ({
  app,
  page,
}) => {
  await app.startWith([
    ...cafe,
    shift('2026-11-02 08:00', 8),
    ...shiftsOn('2027-01', [3, 4, 5, 6, 7, 10, 11, 12, 13], '08:00', 8),
    shift('2027-01-14 08:00', 8, { additions: [{ label: 'בונוס', amount: 5000 }] }),
  ]);
  await app.shows('backupFile.reminder');
  const saved = (await app.download(() => app.tap('backupFile.save'))).text();
  await expect(app.text('backupFile.reminder')).toBeHidden();

  await (
    await page.context().newCDPSession(page)
  ).send('Storage.clearDataForOrigin', { origin: new URL(page.url()).origin, storageTypes: 'all' });
  await app.launch();
  await app.upload(() => app.open('backupFile.restore'), saved.replace('5000}', '9000}'));
  await app.shows('fileProblems.damagedBackup');
  await app.upload(() => app.open('backupFile.restore'), saved);
  await app.tap('restore.action');
  await app.reads('month-gross', '₪3,250.00');
});

test('a file over the limit is refused', async ({ app }) => {
  await app.startWith(cafe);
  await pick(app, Buffer.alloc(20 * 1024 * 1024 + 1, 'a'));
  await app.shows('fileProblems.tooLarge');
});
