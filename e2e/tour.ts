import { expect } from '@playwright/test';

import { setLanguage } from '../apps/mobile/src/messages';
import { busyYear } from './records';

const TIME = '2027-01-20 14:10';

/** Every screen of a new install. `onScreen` is called on each. */
export async function tourEmpty(app, language, onScreen) {
  const look = (screen) => app.drawn().then(() => onScreen(screen));
  setLanguage(language);
  await app.setTime(TIME);
  await app.page.goto('/');
  await app.choose('language.name');
  await expect(app.button('welcome.accept')).toBeVisible();
  await look('welcome');
  await app.tap('welcome.accept');
  await app.tap('setup.start');
  await look('setup-errors');
  await app.type({
    'workplace.name': language === 'he' ? 'קפה הגינה' : 'Garden Café',
    'terms.hourlyRate': '40',
  });
  await app.tap('setup.start');
  await app.shows('home.empty');
  await look('home-empty');
  for (const tab of ['Calendar', 'Shifts', 'Payslip']) {
    await app.tab(tab);
    await look(`${tab.toLowerCase()}-empty`);
  }
  await app.open('year.open', { year: 2027 });
  await look('year-empty');
}

/** Every screen, with a year of shifts. */
export async function tourBusy(app, language, onScreen) {
  const look = (screen) => app.drawn().then(() => onScreen(screen));
  const name = language === 'he' ? 'קפה הגינה' : 'Garden Café';
  await app.startWith(busyYear(name), { time: TIME, language });
  const back = () => app.page.goBack();
  async function visit(screen, open, inside = async () => {}) {
    await open();
    await inside();
    await look(screen);
    await back();
  }

  await look('home');
  await visit('absence', () => app.tap('absence.add'));
  await app.typeShift('23.1.2027', '12-22');
  await app.field('shift.end').focus();
  await look('shift');
  await app.type({ date: '22.1.2027' });
  await app.tap('save');
  await look('overlap');
  await app.tap('edit');
  await back();
  await app.tap('form.discard');

  await app.tab('Calendar');
  await look('calendar');
  await visit('repeat', () => app.open('screens.Repeat'));
  await visit('usual', () => app.tap('calendar.newUsual'));
  await app.tab('Shifts');
  await look('shifts');

  await app.tab('Payslip');
  await app.tap('dates.previous.month');
  await look('payslip');
  await app.open('figures.incomeTax');
  await look('line');
  await app.tap('close');
  await visit(
    'year',
    () => app.open('year.open', { year: 2026 }),
    () => expect(app.figure('year-gross')).toBeVisible(),
  );
  const gross = Number((await app.figure('gross').innerText()).replace(/[^\d.]/g, ''));
  const travel = 16 * Number(await app.figure('days-worked').innerText());
  await app.tap('check.start');
  await app.type({
    'check.gross': (gross - travel).toFixed(2),
  });
  await app.open('check.group.earned');
  await app.type({ 'check.line.travel': '0' });
  await look('slip');
  await app.tap('check.run');
  await expect(app.figure('finding')).toBeVisible();
  await look('check');
  await back();

  await app.tab('Settings');
  await look('settings');
  await app.open(name);
  await look('workplace');
  await visit('recurring', () => app.open('item.add'));
  await visit('marked', () => app.open('screens.MarkedDates'));
  for (const group of [
    'method',
    'leave',
    'tax',
    'pension',
    'tips',
    'rest',
    'night',
    'hours',
    'travel',
  ])
    await app.open(`groups.${group}`);
  await look('terms');
  await back();
  await visit(
    'tax',
    () => app.open('screens.TaxProfile'),
    () => app.open('points.title'),
  );
  for (const screen of ['Sabbath', 'Reminder', 'About'])
    await visit(screen.toLowerCase(), () => app.open(`screens.${screen}`));
  await visit(
    'account',
    () => app.open('screens.Account'),
    () => expect(app.field('signIn.email')).toBeVisible(),
  );
  await app.open('screens.Import');
  await look('import');
  await app.type({ 'import.paste': 'date,start,end\n1/2/27,8:00,16:00\n2/2/27,8:00,late' });
  await app.tap('import.readPasted');
  await app.reads('import-fresh', '1');
  await look('preview');
  await back();

  await app.tab('Home');
  await app.tap('clock.in');
  await app.setTime('2027-01-20 19:26:12');
  await expect(app.figure('pay-so-far')).not.toContainText('0.00');
  await look('clock');
}
