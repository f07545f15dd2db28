// Worked examples from Kol Zchut, court rulings and payroll guides, restated on 2027's calendar.
import { proposalsFor, restWindowsOn } from '..';
import {
  JOB,
  LATER,
  absence,
  at,
  grossOf,
  hours,
  hoursByPercent,
  marked,
  roster,
  shift,
  shiftsOn,
  slipOf,
  worker,
} from '../testing/worker';
import {
  annualLeave,
  jobShare,
  minimumHourlyWage,
  recuperationDaysWithheld,
  reservePaidDays,
} from './labour';

const sixDays = { workWeek: 6, dailyStandard: hours(8) };
const sundayToThursday = shiftsOn('2027-01', [3, 4, 5, 6, 7], '07:00 15:00');
const guardsRest = (end) => ({ weeklyRest: { mode: 'fixed', start: hours(5 * 24 + 13), end } });

test.each([
  [
    '48 hours in a week hold 6 of overtime',
    [...sundayToThursday, '2027-01-08 06:00 14:00'],
    sixDays,
    { 100: 42, 125: 2, 150: 4 },
  ],
  [
    'a six-day week leaves Friday two regular hours',
    [...sundayToThursday, '2027-01-08 07:00 10:00'],
    sixDays,
    { 100: 42, 125: 1 },
  ],
  ['a night of 12 hours', ['2027-01-04 19:00 07:00'], {}, { 100: 7, 125: 2, 150: 3 }],
  ['a night from 23:00 to 07:00', ['2027-01-04 23:00 07:00'], {}, { 100: 7, 125: 1 }],
  ['a short day of 8:36', ['2027-01-07 08:00 16:36'], { shortWeekday: 4 }, { 100: 7.6, 125: 1 }],
  [
    '8 hours apart are two work days',
    ['2027-01-04 06:00 15:00', '2027-01-04 23:00 06:00'],
    {},
    { 100: 15.6, 125: 0.4 },
  ],
  [
    'rest-day overtime, added',
    ['2027-01-08 20:00 06:00'],
    { restOvertime: 'added' },
    { 150: 7, 175: 2, 200: 1 },
  ],
  ['rest-day overtime, multiplied', ['2027-01-08 20:00 06:00'], {}, { 150: 7, 187.5: 2, 225: 1 }],
  [
    'Saturday night inside 36 hours',
    ['2027-01-09 22:00 02:00'],
    guardsRest(hours(1)),
    { 100: 1, 150: 3 },
  ],
  [
    'overtime on election day',
    ['2027-01-05 07:00 18:00', marked('2027-01-05', 20_000)],
    { ...sixDays, restOvertime: 'added' },
    { 200: 8, 225: 2, 250: 1 },
  ],
])('%s', (_, logged, terms, expected) => {
  expect(hoursByPercent(slipOf(worker(logged, { terms })))).toEqual(expected);
});

test('17:00 to midnight is a night', () => {
  expect(slipOf(worker(['2027-01-04 17:00 00:00'])).workDays).toMatchObject([{ night: true }]);
});

test('a rest of 29 hours gets a note on the right to 36', () => {
  const { warnings } = slipOf(
    worker(['2027-01-09 22:00 02:00'], { terms: guardsRest(hours(6 * 24 + 18)) }),
  );
  expect(warnings).toMatchObject([
    { id: 'shortWeeklyRest', measure: { found: hours(29), limit: hours(36) } },
  ]);
});

test('an hour of the Sabbath at 35 pays 52.50', () => {
  expect(grossOf(['2027-01-09 10:00 11:00'], { terms: { hourlyRate: 3500 } })).toBe('52.50');
});

test('an hour of Independence Day with holiday pay is 250%', () => {
  expect(
    grossOf(
      ['2027-05-12 10:00 11:00', absence('holiday', '2027-05-12')],
      { terms: { hourlyRate: 5000 } },
      '2027-05',
    ),
  ).toBe('125.00');
});

test.each([
  ['2021-04-14', '2021-04-15'],
  ['2024-05-13', '2024-05-14'],
])('Independence Day by the clock starts on %s', (eve, day) => {
  expect(
    restWindowsOn(worker([], { terms: { independenceDay: 'clock' } }), JOB, day),
  ).toMatchObject([{ start: at(`${eve} 20:00`), end: at(`${day} 20:00`) }]);
});

test('450 hours in 60 days make holiday pay of 7.5 hours', () => {
  const logged = roster('2027-02-01', '2027-04-20', '07:00 14:30').concat(
    shiftsOn('2027-04', [25, 26, 29], '07:00 14:30'),
  );
  expect(logged).toHaveLength(60);
  const records = worker(logged, { job: { startDate: '2026-01-01' } });
  expect(proposalsFor(records, JOB, '2027-04', LATER)).toMatchObject([
    { holiday: 'pesach1', amount: 30_000 },
    { holiday: 'pesach7', amount: 30_000 },
  ]);
});

test('one sick note skips the days off and keeps its place on the ladder', () => {
  const note = absence('sick', '2027-01-05', '2027-01-11', {
    skipped: ['2027-01-08', '2027-01-09'],
    dayAmount: 10_000,
  });
  expect(grossOf([note])).toBe('300.00');
});

test('two sick notes each start the ladder again', () => {
  const notes = [
    absence('sick', '2027-01-05', '2027-01-07', { dayAmount: 10_000 }),
    absence('sick', '2027-01-10', '2027-01-11', { dayAmount: 10_000 }),
  ];
  expect(slipOf(worker(notes)).absences.map(({ amount }) => amount)).toEqual([10_000, 5000]);
});

test.each([
  [5, 8, true, 150, 16, 12],
  [5, 1, false, 120, 8, 6],
  [5, 1, false, 110, 7, 5],
  [6, 6, true, 85, 7, 6],
  [6, 10, false, 90, 9, 8],
])(
  'leave in a %d-day week, year %d, whole %s, %d days worked',
  (workWeek, serviceYear, wholeYear, daysWorked, calendarDays, workDays) => {
    expect(annualLeave({ workWeek, serviceYear, wholeYear, daysWorked })).toEqual({
      calendarDays,
      workDays,
    });
  },
);

test('part of a year drops the fraction of a day of leave', () => {
  // 16 days x 140 / 200 is 11.2.
  expect(
    annualLeave({ workWeek: 5, serviceYear: 2, wholeYear: true, daysWorked: 140 }).calendarDays,
  ).toBe(11);
});

test.each([
  [10_000, 900_000, 41_800],
  [2500, 300_000, 10_450],
  [3333, 190_000, 6966],
])("2024's withheld recuperation at a share of %d", (share, pay, withheld) => {
  expect(Math.round(recuperationDaysWithheld('2024-07-31', share, pay) * 41_800)).toBe(withheld);
});

test('recuperation follows the share of a full job, up to a whole one', () => {
  expect([jobShare(hours(200)), jobShare(hours(145.6))]).toEqual([10_000, 8000]);
});

test('the employer tops tips up to the rate', () => {
  const slip = slipOf(
    worker([shift('2027-01-04 12:00 18:00', { tips: 24_000 })], {
      terms: { hourlyRate: 5000, tipsMode: 'fundWage' },
    }),
  );
  expect(slip).toMatchObject({ gross: 30_000, additions: [{ inputs: { employerTopUp: 6000 } }] });
});

test.each([
  ['2023-04-01', null, 3061],
  // The published 3,900.23, 4,178.81 and 4,624.55 a month, over 173 hours.
  ['2023-04-01', 15, 2254],
  ['2023-04-01', 16, 2415],
  ['2023-04-01', 17, 2673],
  ['2026-04-01', 15, 2607],
  ['2026-04-01', 16, 2794],
  ['2026-04-01', 17, 3092],
])('the minimum wage on %s at %s', (date, age, wage) => {
  expect(minimumHourlyWage(date, age)).toBe(wage);
});

test('20 and 21 days of reserve duty both pay 21', () => {
  expect([20, 21].map(reservePaidDays)).toEqual([21, 21]);
});
