import { expect, loosely, test } from './app';
import { busyYear, shift, shiftsOn, telAviv, workplace } from './records';

const cafe = [telAviv, workplace()];

test('a timed break after midnight, an addition, and an undone deletion', async ({ app }) => {
  await app.startWith(cafe);
  await app.typeShift('5.1.2027', '22-6');
  await app.open('shift.timedBreaks');
  await app.tap('shift.addBreak');
  await app.open('shift.additions');
  await app.tap('item.add');
  await app.type({
    'shift.breakStart': '1',
    'shift.breakEnd': '2',
    'item.label': 'בונוס',
    'item.amount': '50',
  });
  await app.saveAndReturn();
  await app.reads('month-gross', '₪330.00');
  await app.tab('Shifts');
  await app.figure('shift-row').click();
  await app.tap('shift.remove');
  await app.tap('confirmDelete');
  await app.shows('home.empty');
  await app.tap('undo');
  await expect(app.figure('shift-row')).toHaveText(loosely('₪330.00'));
});

test('a recurring item counts, and a workplace goes with its shifts and comes back with them', async ({
  app,
}) => {
  await app.startWith([...cafe, shift('2027-01-14 08:00', 8)]);
  await app.tab('Settings');
  await app.open('קפה');
  await app.open('item.add');
  await app.type({ 'item.label': 'ביגוד', 'item.amount': '50' });
  await app.tap('save');
  await app.tap('workplace.remove');
  await app.shows('workplace.removeShifts', { count: 1 });
  await app.tap('confirmDelete');
  await app.shows('workplace.removed');
  await app.tap('undo');
  await app.reads('month-gross', '₪370.00');
});

test('a planned shift is a forecast until the clock takes its place', async ({ app }) => {
  await app.startWith([...cafe, ...shiftsOn('2027-01', [19, 20], '08:30', 8)]);
  await app.reads('month-gross', '₪320.00');
  await app.reads('month-forecast', '₪640.00');
  await app.tap('clock.in');
  await app.tap('clock.startedEarlier');
  await app.tap('07:45');
  await app.reads('pay-so-far', '₪10.00');
  await app.setTime('2027-01-20 15:45');
  await app.tap('clock.out');
  await app.reads('month-gross', '₪640.00');
  await expect(app.figure('month-forecast')).toBeHidden();
});

test('the web reminds in the app, after the hours that were set', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-20 01:00', null)]);
  await expect(app.text('השעון פועל כבר')).toBeHidden();
  await app.tab('Settings');
  await app.open('screens.Reminder');
  await app.type({ 'reminder.hours': '6' });
  await app.saveAndReturn();
  await app.tab('Home');
  await app.shows('clock.reminder', { hours: 6 });
});

test('with no locality a banner shows, and GPS clears it', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 31.7303, longitude: 35.1868 });
  await app.onboard({ city: false });
  await app.tap('location.choose');
  await app.tap('location.gps');
  await app.reads('locality', 'ירושלים');
  await app.saveAndReturn();
  await expect(app.text('location.missing')).toBeHidden();
});

test('the two questions show both amounts, and are asked once', async ({ app }) => {
  await app.startWith([
    telAviv,
    workplace('cafe', 'קפה', { weeklyRest: { mode: 'sky' } }),
    shift('2027-01-08 20:00', 10),
  ]);
  await expect(app.button('187.5% ו־225% · ברוטו ₪660.00')).toBeVisible();
  await app.tap('175% ו־200% · ברוטו ₪640.00');
  await app.shows('questions.pensionBase');
  await app.tap('questions.unsure');
  await expect(app.button('questions.unsure')).toBeHidden();
  await app.reads('month-gross', '₪640.00');
});

test('the helper finds the points, and a settlement fills in its figures', async ({ app }) => {
  await app.startWith(cafe);
  await app.tab('Settings');
  await app.open('screens.TaxProfile');
  await app.open('points.title');
  await app.toggle('points.woman');
  await app.type({ 'points.birthYears': '2021, 2027' });
  await app.tap('points.use', { points: 7.25 });
  await app.toggle('tax.settlement');
  await app.type({ 'tax.searchSettlement': 'אילת' });
  await app.tap('אילת 10%');
  await expect(app.field('tax.settlementCeiling')).toHaveValue('268560');
  await app.shows('tax.condition.eilat');
  await app.saveAndReturn();
  await app.shows('נקודות זיכוי: 7.25');
});

test('a suggested holiday, once confirmed, pays its rate', async ({ app, page }) => {
  await app.startWith([...cafe, shift('2027-01-06 08:00', 8)]);
  await app.tab('Settings');
  await app.open('קפה');
  await app.open('screens.MarkedDates');
  await app.open('traditions.christianWestern');
  await app.open('otherDays.epiphany');
  await app.shows('marked.saved');
  await page.reload();
  await app.reads('month-gross', '₪480.00');
});

test('the sample month is easy to remove, and stays out of a backup file', async ({ app }) => {
  await app.launch();
  await app.open('sample.offer');
  await app.tab('Settings');
  expect(
    JSON.parse((await app.download(() => app.open('backupFile.save'))).text()).records,
  ).toEqual([]);
  await app.tab('Home');
  await app.tap('sample.remove');
  await expect(app.button('setup.start')).toBeVisible();
});

test('English runs left to right, and is kept', async ({ app, page }) => {
  await app.startWith(cafe);
  await app.tab('Settings');
  await app.choose('English');
  await app.shows('Tax profile');
  await page.reload();
  await app.shows('No shifts yet — clock in or add one.');
  await expect(page.getByRole('main')).toHaveAttribute('dir', 'ltr');
});

test('deleting all data needs the word, and returns to onboarding', async ({ app, page }) => {
  await app.startWith([...cafe, shift('2027-01-14 08:00', 8)]);
  await app.tab('Settings');
  await app.open('erase.action');
  await expect(app.button('confirmDelete')).toBeDisabled();
  await page.getByRole('dialog').getByRole('textbox').fill('מחיקה');
  await app.tap('confirmDelete');
  await expect(app.button('welcome.accept')).toBeVisible();
  await app.onboard();
  await app.shows('home.empty');
});

test('the list keeps its place through an edit, and survives a filter while scrolling', async ({
  app,
  page,
}) => {
  await app.startWith([
    ...busyYear('קפה'),
    workplace('shop', 'חנות', {}, { createdAt: 1 }),
    shift('2027-01-05 09:00', 2, { workplaceId: 'shop' }),
  ]);
  await app.tab('Shifts');
  const scrollTo = (month) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 400);
      await expect(app.text(month)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  await scrollTo('אוקטובר 2026');
  // A locator waits for the list to stop moving.
  await page
    .getByTestId('shift-row')
    .filter({ hasText: /(?<!\d)2\.11/ })
    .click();
  await app.type({ 'shift.breakMinutes': '15' });
  await app.saveAndReturn();
  await expect(app.text('אוקטובר 2026')).toBeInViewport();
  await page.mouse.wheel(0, 1500);
  await app.choose('חנות');
  await expect(page.getByTestId('shift-row')).toHaveText([/₪80\.00/]);
});
