import { execFileSync } from 'node:child_process';

import { expect, loosely, test } from './app';
import { employerSlip, shift, shiftsOn, telAviv, workplace } from './records';

/** Eight days of 8 hours and two nights of 8: 78 hours at 40 and 2 at 50, so 3,220.00. */
const month = [
  telAviv,
  workplace(),
  ...shiftsOn('2027-01', [3, 4, 5, 6, 10, 11, 12, 13], '08:00', 8),
  ...shiftsOn('2027-01', [17, 18], '22:00', 8),
];
const verdict = (app, text) => expect(app.figure('verdict')).toHaveText(loosely(text));

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('from a short payslip to the message for the employer', async ({ app, page }) => {
  await app.startWith(month);
  await app.tab('Payslip');
  await app.tap('check.start');
  await app.type({ 'check.gross': '3,020' });
  await app.tap('check.run');
  await app.shows('doubts.noBreaks');

  await app.open('check.edit');
  await app.open('check.group.hours');
  await app.field('check.hoursAt', { rate: '100%' }).fill('74');
  await app.field('check.hoursAt', { rate: '125%' }).fill('1:00');
  await app.type({ 'check.gross': '3010' });
  await app.tap('check.run');
  await verdict(app, 'רגע');
  await app.tap('doubts.noBreaks.yes');
  await verdict(app, 'חסרים לפחות ₪210.00');
  await app.reads('finding', 'נוכו הפסקות שאינן ברישום: 30 דקות למשמרת');

  await app.tap('check.sendMessage');
  await app.shows('check.copied');
  const message = await page.evaluate(() => navigator.clipboard.readText());
  for (const text of ['שלום', 'ינואר 2027', '3,220.00', '3,010.00', '30 דקות', '210.00', 'תודה'])
    expect(message).toContain(text);
  const { path } = await app.download(() => app.tap('check.sendPdf'));
  const pdf = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  expect(pdf.match(/08:00–16:00/g)).toHaveLength(8);
  expect(pdf).toContain('210.00');

  await page.goBack();
  await app.open('year.open', { year: 2027 });
  await app.reads('year-owed', '₪210.00');
});

test("one tap adopts the employer's lawful method, and a changed shift is checked again", async ({
  app,
  page,
}) => {
  await app.startWith([
    telAviv,
    workplace(),
    shift('2027-01-08 20:00', 10),
    employerSlip('2027-01', 64_000),
  ]);
  await app.tab('Payslip');
  await app.open('verdicts.explained');
  await app.reads('finding', 'שעות נוספות בשבת לפי 175% ו־200%');
  await app.tap('check.adopt');
  await verdict(app, 'התלוש תואם');
  await page.goBack();
  await app.tab('Home');
  await app.addShift('25.1.2027', '8-16');
  await app.tab('Payslip');
  await app.open('verdicts.blocked');
  await app.shows('blocked.futureShift');
});
