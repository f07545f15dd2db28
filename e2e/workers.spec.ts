import { expect, test } from './app';

const MONTH_END = '2027-01-31 23:30';

/** Types the first shift, and places the rest from the calendar. */
async function place(app, [first, ...rest], from, to) {
  await app.tab('Home');
  await app.addShift(`${first}.1.2027`, `${from}-${to}`);
  await app.tab('Calendar');
  await app.choose(`${from}–${to}`);
  for (const day of rest) await app.figure(`day-2027-01-${String(day).padStart(2, '0')}`).click();
  await expect(app.figure(`day-2027-01-${rest.at(-1)}`)).toHaveAccessibleName(new RegExp(from));
  await app.tap('form.done');
}

test('a guard with a second job @worker', async ({ app }) => {
  const terms = async () => {
    await app.choose('starts.guarding');
    await app.open('groups.rest');
    await app.choose('answers.added');
  };
  await app.onboard({ name: 'שמירה', rate: '42', time: MONTH_END, terms });
  await place(app, [2, 4, 5, 9, 11, 12, 16, 18, 19, 23, 25, 26, 30], '22:00', '06:00');
  await place(app, [1, 8, 15, 22, 29], '19:00', '07:00');
  await app.tab('Payslip');
  await app.reads('gross', '₪9,334.50');

  await app.tab('Settings');
  await app.open('workplace.add');
  await app.open('groups.pension');
  await app.open('groups.tax');
  await app.type({ 'workplace.name': 'מחסן', 'terms.hourlyRate': '45', 'terms.pensionRate': '0' });
  await app.choose('answers.second');
  await app.saveAndReturn();
  await place(app, [7, 14, 21, 28], '07:00', '15:00');
  await app.tab('Payslip');
  await app.reads('gross', '₪1,440.00');
  await app.reads('deducted', '₪852.05');
  await app.tab('Home');
  await app.reads('month-gross', '₪10,774.50');
});

test('waiting tables, with a raise and then tips that fund the wage @worker', async ({ app }) => {
  const days = [3, 5, 6, 7, 10, 12, 13, 14, 17, 19, 20, 21, 24, 26, 27, 28, 31];
  await app.onboard({ time: MONTH_END, terms: () => app.choose('starts.restaurant') });
  await place(app, days, '17:00', '23:00');
  await app.tab('Settings');
  await app.open('קפה');
  await app.type({ 'terms.hourlyRate': '44' });
  await app.tap('save');
  await app.type({ 'fromWhen.date': '15.1.2027' });
  await app.tap('fromWhen.fromDate');
  await app.tab('Payslip');
  await app.reads('gross', '₪4,296.00');

  await app.tab('Calendar');
  for (const day of days) {
    await app.figure(`day-2027-01-${String(day).padStart(2, '0')}`).click();
    await app.page.getByRole('button', { name: /17:00–23:00.*₪/ }).click();
    await app.type({ 'tips.total': '350' });
    await app.saveAndReturn();
  }
  await app.tab('Payslip');
  await app.reads('gross', '₪5,950.00');
});

test('tips are asked for at clock-out, and cash comes off net', async ({ app }) => {
  await app.onboard({ terms: () => app.choose('starts.restaurant') });
  await app.tap('clock.in');
  await expect(app.button('clock.out')).toBeVisible();
  await app.setTime('2027-01-20 14:00');
  await app.tap('clock.out');
  await app.type({ 'tips.total': '350', 'tips.cash': '100' });
  await app.saveAndReturn();
  await app.tab('Payslip');
  await app.reads('gross', '₪350.00');
  await app.reads('cashTips', '₪100.00');
});

test('a carer who rests on Fridays and was sick for three days @worker', async ({ app, page }) => {
  const terms = async () => {
    await app.open('groups.rest');
    await app.choose('terms.restMode.fixed');
    await app.type({ 'terms.restStartTime': '00:00', 'terms.restEndTime': '00:00' });
    await page.getByRole('radiogroup', { name: 'המנוחה מסתיימת ביום' }).getByText('ש׳').click();
  };
  await app.onboard({ time: MONTH_END, terms });
  await place(
    app,
    [2, 3, 4, 5, 6, 9, 10, 16, 17, 18, 19, 22, 23, 24, 25, 26, 27, 30, 31],
    '07:00',
    '15:00',
  );
  await app.tab('Home');
  await app.tap('absence.add');
  await app.type({ 'absence.from': '11.1.2027', 'absence.to': '13.1.2027' });
  await app.saveAndReturn();
  await app.tab('Payslip');
  await app.reads('gross', '₪6,560.00');
});

test('at 17 there is no insurance and no pension @worker', async ({ app }) => {
  await app.onboard({ rate: '31', time: MONTH_END });
  await app.tab('Settings');
  await app.open('screens.TaxProfile');
  await app.open('tax.age');
  await app.type({ 'tax.birthDate': '1.5.09' });
  await app.saveAndReturn();
  await place(app, [3, 4, 5, 6, 10, 11, 12, 13, 17, 18, 19, 24, 25, 26], '15:00', '20:00');
  await app.tab('Payslip');
  await app.reads('net', '₪2,170.00');
});
