// What a worker in a hurry does.
import { expect, test } from './app';
import { employerSlip, shift, shiftsOn, telAviv, workplace } from './records';

const cafe = [telAviv, workplace()];

async function absent(app, type, from, to = from) {
  await app.tap('absence.add');
  await app.choose(`absence.${type}`);
  await app.type({ 'absence.from': from, 'absence.to': to });
  await app.tap('save');
}

test('a double tap on the clock counts once', async ({ app, page }) => {
  await app.startWith(cafe);
  await page.clock.pauseAt(new Date('2027-01-20T06:00:10Z'));
  const { x, y } = await app.button('clock.in').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await expect(app.button('clock.out')).toBeVisible();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.runFor(1000);
  await app.setTime('2027-01-20 09:00');
  await app.tap('clock.out');
  await app.reads('month-gross', '₪40.00');
});

test('clocking out after days asks first', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-14 08:00', null)]);
  await app.tap('clock.out');
  await app.shows('shift.veryLong');
  await app.tap('clock.edit');
  await app.type({ 'shift.end': '16' });
  await app.saveAndReturn();
  await app.reads('month-gross', '₪320.00');
});

test('sick days take the place of rostered shifts', async ({ app }) => {
  await app.startWith([...cafe, ...shiftsOn('2027-01', [7, 10, 11, 12], '08:00', 8)]);
  await absent(app, 'sick', '10.1', '12.1');
  await app.tap('מחיקת 3 משמרות');
  await app.reads('month-gross', '₪640.00');
  await app.tap('undo');
  await app.reads('month-gross', '₪1,280.00');
});

test('a shift kept on a sick day stops the check from accusing', async ({ app }) => {
  await app.startWith([
    ...cafe,
    ...shiftsOn('2027-01', [7, 10], '08:00', 8),
    employerSlip('2027-01', 32_000),
  ]);
  await absent(app, 'sick', '10.1');
  await app.tap('absence.keepShifts');
  await app.tab('Payslip');
  await app.open('verdicts.blocked');
  await app.shows('blocked.absenceOnWorkDay');
});

test('sick days typed one by one are one illness, across a weekend too', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-05 08:00', 8)]);
  await absent(app, 'sick', '13.1');
  for (const day of ['14.1', '17.1', '18.1']) {
    await absent(app, 'sick', day);
    await app.tap('absence.join');
  }
  await app.reads('month-gross', '₪960.00');
});

test('sick days inside a vacation take its days', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-05 08:00', 8)]);
  await absent(app, 'vacation', '10.1', '14.1');
  await absent(app, 'sick', '12.1', '14.1');
  await app.tap('absence.replace', { type: 'מחלה' });
  // A shift, two days of vacation, and sick days at 0, 50 and 50%.
  await app.reads('month-gross', '₪1,280.00');
});

test('a new rate asks about a later change that would overtake it', async ({ app }) => {
  const terms = [
    { from: null, set: { hourlyRate: 4000 } },
    { from: '2027-01-15', set: { hourlyRate: 4400 } },
  ];
  await app.startWith([
    telAviv,
    workplace('cafe', 'קפה', {}, { terms }),
    ...shiftsOn('2027-01', [5, 18], '08:00', 8),
  ]);
  await app.tab('Settings');
  await app.open('קפה');
  await app.type({ 'terms.hourlyRate': '46' });
  await app.tap('save');
  await app.tap('fromWhen.month', { date: '1.1.2027' });
  await app.tap('fromWhen.replace');
  await app.tab('Home');
  await app.reads('month-gross', '₪736.00');
});

test("the browser's Back takes a question away with its form, and a reload asks first", async ({
  app,
  page,
}) => {
  await app.startWith([...cafe, shift('2027-01-05 08:00', 8)]);
  await app.tab('Shifts');
  await app.figure('shift-row').click();
  await app.tap('shift.remove');
  await app.shows('shift.removeQuestion');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.typeShift('6.1.2027', '8-16');
  await app.reads('shift-gross', '₪320.00');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
});
