// Kinds of fault that users of other time trackers have reported.
import { expect, test } from './app';
import { shift, shiftsOn, telAviv, workplace } from './records';

const cafe = [telAviv, workplace()];

for (const [date, times, gross] of [
  ['25.3.2027', '22-6', '280.00'],
  ['30.10.2027', '22-6', '380.00'],
  ['4.1.2027', '18-1:15', '292.50'],
  ['4.1.2027', '8-8:50', '33.33'],
]) {
  test(`${date} ${times} pays ${gross}`, async ({ app }) => {
    await app.startWith(cafe);
    await app.typeShift(date, times);
    await app.reads('shift-gross', `₪${gross}`);
  });
}

for (const rate of ['35.40', '35,40']) {
  test(`a rate of ${rate}`, async ({ app }) => {
    await app.onboard({ rate });
    await app.addShift('4.1.2027', '8-16');
    await app.reads('month-gross', '₪283.20');
  });
}

test('a winter shift edited in summer keeps its start', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-05 15:00', 1)], { time: '2027-07-10 12:00' });
  await app.tab('Shifts');
  await app.figure('shift-row').click();
  await app.type({ 'shift.end': '17' });
  await app.saveAndReturn();
  await expect(app.figure('shift-row')).toHaveText(/15:00–17:00.*₪80\.00/);
});

test('the skipped hour is refused, and the repeated hour asks', async ({ app }) => {
  await app.startWith(cafe, { time: '2027-10-31 12:00' });
  await app.typeShift('26.3.2027', '02:30-8');
  await app.tap('save');
  await app.shows('problems.skipped');
  await app.type({ date: '31.10.2027', 'shift.start': '01:30', 'shift.end': '02:30' });
  await app.choose('shift.secondPass');
  await app.saveAndReturn();
  await app.reads('month-gross', '₪40.00');
});

test('two shifts in a day are one work day, with one fare', async ({ app }) => {
  await app.startWith([
    telAviv,
    workplace('cafe', 'קפה', { travelAmount: 1000 }),
    shift('2027-01-05 07:00', 5),
  ]);
  await app.typeShift('5.1.2027', '13-18');
  await app.shows('shift.joined');
  await app.saveAndReturn();
  await app.reads('month-gross', '₪424.00');
});

test('a week of short days still has overtime', async ({ app }) => {
  await app.startWith([...cafe, ...shiftsOn('2027-01', [3, 4, 5, 6, 7], '06:00', 8)]);
  await app.addShift('8.1.2027', '6-12');
  await app.reads('month-gross', '₪1,900.00');
});

async function changeFrom(app, date, change) {
  await app.tab('Settings');
  await app.open('קפה');
  await change();
  await app.tap('save');
  await app.type({ 'fromWhen.date': date });
  await app.tap('fromWhen.fromDate');
  await app.tab('Payslip');
}

test('a raise leaves earlier shifts alone', async ({ app }) => {
  await app.startWith([
    ...cafe,
    shift('2026-12-14 08:00', 8),
    ...shiftsOn('2027-01', [14, 17], '08:00', 8),
  ]);
  await changeFrom(app, '15/1/27', () => app.type({ 'terms.hourlyRate': '44' }));
  await app.reads('gross', '₪672.00');
  await app.tap('dates.previous.month');
  await app.reads('gross', '₪320.00');
});

test('so do new contract hours', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-05 08:00', 10), shift('2027-02-02 08:00', 10)]);
  await changeFrom(app, '1.2.2027', () =>
    app.open('groups.hours').then(() => app.type({ 'terms.dailyStandard': '8' })),
  );
  await app.reads('gross', '₪414.00');
  await app.tap('dates.next.month');
  await app.reads('gross', '₪420.00');
});

test("a moved shift takes its new workplace's rate", async ({ app }) => {
  await app.startWith([
    ...cafe,
    workplace('pub', 'בר', { hourlyRate: 5000 }),
    shift('2027-01-05 08:00', 8),
  ]);
  await app.tab('Shifts');
  await app.figure('shift-row').click();
  await app.choose('בר');
  await app.saveAndReturn();
  await app.tab('Payslip');
  await app.shows('payslip.empty');
  await app.choose('בר');
  await app.reads('gross', '₪400.00');
});

test('a killed app keeps its clock and its break', async ({ app, page }) => {
  await app.startWith(cafe);
  await app.tap('clock.in');
  await expect(app.button('clock.startBreak')).toBeVisible();
  await app.setTime('2027-01-20 12:00');
  await app.tap('clock.startBreak');
  await expect(app.button('clock.endBreak')).toBeVisible();
  await app.setTime('2027-01-20 12:30');
  await page.reload();
  await app.shows('clock.onBreak');
  await app.reads('pay-so-far', '₪160.00');
});

test('a forgotten clock asks when the shift ended', async ({ app }) => {
  await app.startWith([...cafe, shift('2027-01-05 08:00', null)], { time: '2027-01-06 08:00' });
  await app.shows('clock.forgotten');
  await app.tap('clock.otherTime');
  await app.type({ 'shift.end': '16' });
  await app.saveAndReturn();
  await app.reads('month-gross', '₪320.00');
});
