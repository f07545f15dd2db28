import { expect, test } from './app';
import { shift, shiftsOn, telAviv, workplace } from './records';

const cafe = [telAviv, workplace()];
const december = [...cafe, shift('2026-12-14 07:00', 8)];

/** Counts from Home until `act` is done, and only then looks at the result. */
function budget(name, most, records, act, check, time = '2027-01-20 08:00') {
  test(`${name} takes at most ${most} @taps`, async ({ app }) => {
    await app.startWith(records, { time });
    await act(app);
    expect(app.taps).toBeLessThanOrEqual(most);
    await check(app);
  });
}

const earned = (amount) => (app) => app.tab('Home').then(() => app.reads('month-gross', amount));
const tapDays = async (app, days) => {
  for (const day of days)
    await app.press(app.figure(`day-2027-01-${String(day).padStart(2, '0')}`));
};

budget(
  'clocking in',
  1,
  cafe,
  (app) => app.tap('clock.in'),
  (app) => app.reads('pay-so-far', '₪0.00'),
);
budget(
  'clocking in at another workplace',
  1,
  [...cafe, workplace('pub', 'בר')],
  (app) => app.tap('clock.inAt', { workplace: 'בר' }),
  (app) => app.shows('נצבר במשמרת · בר'),
);
budget(
  "today's usual shift",
  2,
  december,
  (app) => app.open('home.logToday', { shift: '07:00–15:00' }),
  earned('₪320.00'),
  '2027-01-20 16:00',
);
budget(
  "last night's usual shift",
  2,
  [...cafe, shift('2026-12-14 22:00', 8)],
  (app) => app.open('home.logLastNight', { shift: '22:00–06:00' }),
  earned('₪330.00'),
);

budget(
  'an unusual shift',
  4,
  december,
  async (app) => {
    await app.tap('shift.add');
    await app.tap('dates.previous.day', { label: 'תאריך' });
    await app.press(app.field('shift.start'));
    await app.page.keyboard.type('1030-1415');
    await app.saveAndReturn();
  },
  earned('₪150.00'),
);

budget(
  'a roster of 22 shifts',
  26,
  december,
  async (app) => {
    await app.tab('Calendar');
    await app.choose('07:00–15:00');
    await tapDays(
      app,
      [1, 3, 4, 5, 6, 7, 10, 11, 12, 13, 14, 17, 18, 19, 20, 21, 24, 25, 26, 27, 28, 31],
    );
    // 21 days of 8 hours, and a Friday whose eighth hour is overtime.
  },
  earned('₪7,050.00'),
  '2027-01-31 20:00',
);

budget(
  'one shift on five weekdays, from nothing',
  8,
  cafe,
  async (app) => {
    await app.tap('shift.add');
    await expect(app.field('shift.start')).toBeFocused();
    await app.page.keyboard.type('7-15');
    await app.saveAndReturn();
    await app.tab('Calendar');
    await app.choose('07:00–15:00');
    await tapDays(app, [10, 11, 12, 13]);
  },
  earned('₪1,600.00'),
  '2027-01-14 20:00',
);

budget(
  "repeating last week to the month's end",
  5,
  [...cafe, ...shiftsOn('2027-01', [4, 6], '07:00', 8)],
  async (app) => {
    await app.tab('Calendar');
    await app.open('screens.Repeat');
    await app.tap('repeat.add', { count: 6 });
  },
  async (app) => {
    await app.tab('Home');
    await app.reads('month-forecast', '₪2,560.00');
    await app.tap('undo');
    await expect(app.figure('month-forecast')).toBeHidden();
  },
  '2027-01-10 08:00',
);

budget(
  'a forgotten clock-out',
  2,
  [...december, shift('2027-01-19 07:00', null)],
  (app) => app.tap('clock.endedAt', { time: '15:00' }),
  earned('₪320.00'),
);

budget(
  'three sick days',
  6,
  december,
  async (app) => {
    await app.tap('absence.add');
    for (const day of [19, 18]) {
      await app.tap('dates.previous.day', { label: 'מתאריך' });
      await expect(app.field('absence.from')).toHaveValue(`${day}.1.2027`);
    }
    await app.saveAndReturn();
  },
  earned('₪320.00'),
);

let shared;
budget(
  "sharing last month's PDF",
  3,
  december,
  async (app) => {
    await app.open('home.lastPayslip', { month: 'דצמבר' });
    shared = await app.download(() => app.tap('pdf.export'));
  },
  () => expect(shared.name).toMatch(/2026-12.*\.pdf$/),
);
