import { execFileSync } from 'node:child_process';

import { expect, loosely, test } from './app';

const row = (app, text) => expect(app.figure('shift-row')).toHaveText(loosely(text));
const pdfText = ({ path }) =>
  execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });

async function tenShifts(app, name = 'קפה') {
  const terms = async () => {
    await app.open('groups.travel');
    await app.type({ 'terms.travelAmount': '200' });
    await app.choose('item.monthly');
  };
  await app.onboard({ name, rate: '80', time: '2027-02-28 08:00', terms });
  for (const day of [1, 2, 4, 7, 9, 11, 15, 17, 22, 24])
    await app.addShift(`${day}.2.2027`, '7-19', { 'shift.breakMinutes': '30' });
  await app.tab('Payslip');
}

test('starts with no sign-up @check1', async ({ app, page }) => {
  await app.onboard();
  await page.reload();
  await app.shows('עדיין אין משמרות');
});

test('90 seconds on the clock pay 1.00 @check2', async ({ app }) => {
  await app.onboard();
  await app.tap('clock.in');
  await app.reads('pay-so-far', '₪0.00');
  await app.setTime('2027-01-20 08:01:30');
  await app.reads('pay-so-far', '₪1.00');
  await app.reads('month-gross', '₪1.00');
  await app.shows('125% החל מ־16:36');
});

test('a night across midnight @check3', async ({ app, page }) => {
  await app.onboard();
  await app.typeShift('5.1.2027', '20', { 'shift.end': '0600' });
  await app.reads('shift-gross', '₪440.00');
  await app.saveAndReturn();
  await page.reload();
  await app.tab('Shifts');
  await row(app, 'לילה 7:00 × 100% · 2:00 × 125% · 1:00 × 150%');
  await row(app, '₪440.00');
});

test('an overlap asks first, then shows its badge @check4', async ({ app, page }) => {
  await app.onboard();
  await app.addShift('5.1.2027', '8-16');
  await app.typeShift('5.1.2027', '0800-1600');
  await app.tap('save');
  await app.shows('shift.duplicate');
  await app.tap('edit');
  await app.type({ 'shift.start': '15:00–18:00' });
  await app.tap('save');
  await app.shows('shift.overlaps');
  await app.tap('shift.saveAnyway');
  await app.tab('Shifts');
  await expect(page.getByTestId('shift-row').filter({ hasText: 'חפיפה' })).toHaveCount(2);
});

test('Rabbeinu Tam brings half an hour into the Sabbath @check5', async ({ app }) => {
  await app.onboard();
  await app.addShift('9.1.2027', '12-18:03');
  await app.tab('Shifts');
  await row(app, '0:30 × 100%');
  await app.tab('Settings');
  await app.open('screens.Sabbath');
  await app.choose('sabbath.rabbeinuTam');
  await app.saveAndReturn();
  await app.tab('Payslip');
  await app.reads('gross', '₪363.00');
});

test('Independence Day is named and pays 150% @check6', async ({ app }) => {
  await app.onboard();
  await app.addShift('12.5.2027', '7-15');
  await app.tab('Shifts');
  for (const text of ['8:00 × 150%', 'יום העצמאות', '₪480.00']) await row(app, text);
});

test('a month of ten shifts with monthly travel, each line explained @check7', async ({
  app,
  page,
}) => {
  await tenShifts(app);
  const lines = {
    monthlyTravel: '200.00',
    gross: '10,160.00',
    incomeTax: '390.14',
    nationalInsurance: '252.10',
    healthTax: '375.83',
    pension: '609.60',
    deducted: '1,627.67',
    net: '8,532.33',
  };
  for (const [id, amount] of Object.entries(lines)) await app.reads(id, `₪${amount}`);
  await expect(app.figure('disclaimer')).toContainText('הערכה בלבד');
  await app.open('שעות נוספות 125%');
  await expect(page.getByRole('dialog').getByText(loosely('2:00 מתוכן'))).toHaveCount(10);
  await app.shows('סעיף 16');
});

test('one more credit point takes 242.00 off the tax @check8', async ({ app }) => {
  await tenShifts(app);
  await app.tab('Settings');
  await app.open('screens.TaxProfile');
  await app.type({ 'tax.points': '3.25' });
  await app.reads('net-effect', '₪8,774.33 · +₪242.00');
  await app.saveAndReturn();
  await app.tab('Payslip');
  await app.reads('incomeTax', '₪148.14');
});

test("the PDF has the screen's totals, and a name stays text @check9", async ({ app }) => {
  await tenShifts(app, '<b>"קפה" & co</b>');
  const [payslip, attendance] = pdfText(await app.download(() => app.tap('pdf.export'))).split(
    '\f',
  );
  for (const text of ['10,160.00', '390.14', '8,532.33', '2026', 'הערכה בלבד', '& co'])
    expect(payslip).toContain(text);
  // Once in its box, once as the total, and once as the pension's base.
  expect(payslip.match(/10,160\.00/g)).toHaveLength(3);
  expect(attendance.match(/07:00–19:00/g)).toHaveLength(10);
});

test("the CSV has a row for each shift of the list's filter @check10", async ({ app }) => {
  await app.onboard();
  await app.addShift('5.1.2027', '20-6');
  await app.tab('Settings');
  await app.open('workplace.add');
  await app.type({ 'workplace.name': 'בר', 'terms.hourlyRate': '50' });
  await app.saveAndReturn();
  await app.tab('Shifts');
  await app.addShift('7.1.2027', '8-12');
  const rows = async () =>
    (await app.download(() => app.tap('shift.exportCsv'))).text().trimEnd().split('\r\n');
  const [header, night, morning] = [
    '\ufeffמקום עבודה,תאריך,התחלה,סיום,דקות הפסקה,שעות,ברוטו,הערה',
    'קפה,2027-01-05,20:00,06:00,0,10.00,440.00,',
    'בר,2027-01-07,08:00,12:00,0,4.00,200.00,',
  ];
  expect(await rows()).toEqual([header, night, morning]);
  await app.choose('בר');
  expect(await rows()).toEqual([header, morning]);
});
