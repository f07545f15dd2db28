import { payslipOf, totalOf, untilNow, weeklyRests } from '..';
import {
  JOB,
  absence,
  at,
  changed,
  grossOf,
  hours,
  hoursByPercent,
  january,
  recurring,
  shift,
  shiftsOn,
  slipOf,
  worker,
} from '../testing/worker';

const threeDays = january([4, 14, 25], '08:00 16:00');
const noDeductions = { birthDate: '2009-05-01' };
const travelOf = (logged, options) => totalOf(slipOf(worker(logged, options)).travel);

test('a month is rounded once a line, not once a shift', () => {
  expect(grossOf(january([4, 5, 6], '08:00 08:50'))).toBe('100.00');
});

test('each line carries its inputs, its law and its shifts', () => {
  const night = shift('2027-01-08 20:00 04:00');
  expect(slipOf(worker([night])).hours[1]).toMatchObject({
    amount: 7500,
    inputs: { seconds: 3600, hourlyRate: 4000, payRate: 18_750 },
    law: ['restDayPay', 'overtime', 'restDayOvertime', 'nightWork'],
    shiftIds: [night.id],
  });
  const week = slipOf(worker(january([3, 4, 5, 6, 7, 8], '06:00 14:00')));
  expect(week.hours.map(({ law }) => law.includes('weeklyOvertime'))).toEqual([false, true, true]);
});

test('a month with nothing logged is empty, whatever recurs', () => {
  const records = worker([recurring('addition', 'monthly', 5000)], {
    terms: { travelMode: 'monthly', travelAmount: 20_000 },
  });
  expect(slipOf(records)).toMatchObject({ empty: true, gross: 0, net: 0 });
});

test("daily travel follows each date's fare, up to a pass; monthly travel the last work day's", () => {
  const fares = (before) =>
    changed({ travelAmount: 2000 }, '2027-01-10', { travelAmount: 1000, ...before });
  expect(travelOf(threeDays, fares())).toBe(5000);
  expect(travelOf(threeDays, fares({ travelPassCap: 4500 }))).toBe(4500);
  expect(travelOf(threeDays, fares({ travelMode: 'monthly' }))).toBe(2000);
  expect(travelOf(threeDays.slice(0, 1), fares({ travelMode: 'monthly' }))).toBe(1000);
});

test('a day of absence earns no travel', () => {
  expect(travelOf([absence('vacation', '2027-01-04')], { terms: { travelAmount: 2000 } })).toBe(0);
});

test('recurring items count within their dates, and deductions come off net', () => {
  const slip = slipOf(
    worker(
      [
        ...threeDays,
        shift('2027-01-14 17:00 17:00:01', {
          hourlyRate: 1,
          additions: [
            { label: 'Bonus', amount: 5000 },
            { label: 'Till', amount: -700 },
          ],
        }),
        recurring('addition', 'daily', 1000, '2027-01-14'),
        recurring('addition', 'monthly', 10_000, '2026-06-01', '2027-01-01'),
        recurring('addition', 'monthly', 99_900, '2027-02-01'),
        recurring('deduction', 'daily', 500),
      ],
      noDeductions,
    ),
  );
  // 960 + 50 + 2 x 10 + 100, less 7 and 3 x 5.
  expect(slip).toMatchObject({ gross: 113_000, net: 110_800 });
});

test('a pay month from the 21st is named for the month in which it ends', () => {
  const records = worker(
    [...shiftsOn('2026-12', [20, 21, 22], '22:00 02:00'), ...january([20, 21], '22:00 02:00')],
    { job: { payMonthStart: 21 } },
  );
  expect(['2026-12', '2027-01', '2027-02'].map((month) => slipOf(records, month).gross)).toEqual([
    16_000, 48_000, 16_000,
  ]);
  expect(slipOf(records).period).toEqual({ from: '2026-12-21', to: '2027-01-20' });
});

test.each([
  ['whole', { 100: 7, 125: 1 }, {}, [2000, 0]],
  ['split', { 100: 2 }, { 100: 5, 125: 1 }, [2000, 0]],
  ['nextMonth', {}, { 100: 7, 125: 1 }, [0, 2000]],
])("a year's last night, paid %s", (lastNight, december, next, travel) => {
  const records = worker(['2026-12-31 22:00 06:00'], { terms: { lastNight, travelAmount: 2000 } });
  const slips = [slipOf(records, '2026-12'), slipOf(records)];
  expect(slips.map(hoursByPercent)).toEqual([december, next]);
  expect(slips.map((slip) => totalOf(slip.travel))).toEqual(travel);
});

test("a shift that joins the month's last work day is paid with it", () => {
  const records = worker(['2027-01-31 18:00 23:00', '2027-02-01 01:00 04:00']);
  expect([slipOf(records).paidSeconds, slipOf(records, '2027-02').empty]).toEqual([hours(8), true]);
});

test('planned shifts are on the payslip and counted, but are not earned so far', () => {
  const records = worker([...threeDays, absence('vacation', '2027-01-10', '2027-01-12')]);
  const now = at('2027-01-10 12:00');
  expect(payslipOf(records, JOB, '2027-01', now)).toMatchObject({
    gross: 192_000,
    futureShifts: 2,
  });
  expect(payslipOf(untilNow(records, now), JOB, '2027-01', now).gross).toBe(64_000);
});

test.each([
  ['2027-01-08 14:00 20:00', {}, true],
  ['2027-01-08 06:00 13:00', {}, false],
  ['2027-01-08 14:00 20:00', { weeklyRest: weeklyRests.guarding }, false],
  ['2027-01-10 01:00 06:00', { weeklyRest: weeklyRests.hours36 }, true],
])('with no location, %s under %j is flagged: %s', (text, terms, flagged) => {
  expect(slipOf(worker([text], { terms, settings: { cityCode: null } })).locationMissing).toBe(
    flagged,
  );
});

describe('tips', () => {
  // Wages of 240 each, and 120 more for the Sabbath.
  const logged = [
    shift('2027-01-05 12:00 18:00', { tips: 10_000 }),
    shift('2027-01-09 09:00 15:00', { tips: 50_000, cashTips: 20_000 }),
  ];

  test.each([
    ['onTop', 120_000],
    ['fundWage', 86_000],
    ['fundMonthlyWage', 72_000],
  ])('%s: the premium is owed as well, and cash comes off net', (tipsMode, gross) => {
    expect(slipOf(worker(logged, { terms: { tipsMode }, ...noDeductions }))).toMatchObject({
      gross,
      net: gross - 20_000,
    });
  });
});

describe('pension', () => {
  const pensionOf = (logged, options) => slipOf(worker(logged, options)).pension.amount;

  test('on regular pay leaves out overtime, the premium, travel and recuperation', () => {
    const logged = [
      '2027-01-08 22:00 06:00',
      absence('vacation', '2027-01-11', '2027-01-11', { dayAmount: 15_000 }),
      absence('recuperation', '2027-01-31', '2027-01-31', { days: 1 }),
    ];
    const nightSupplement = { start: hours(22), end: hours(6), rate: 2500 };
    // 6% of 7 h at 50, and of 150.
    expect(
      pensionOf(logged, { terms: { pensionBase: 'regular', travelAmount: 2000, nightSupplement } }),
    ).toBe(3000);
  });

  test.each([
    ['2026-12-01', 5760],
    ['2027-01-14', 3840],
    ['2027-02-01', 0],
  ])('from %s', (pensionStart, amount) => {
    expect(pensionOf(threeDays, { job: { pensionStart } })).toBe(amount);
  });

  test('is off before the first whole month at 20, unless a rate is entered', () => {
    expect(pensionOf(threeDays, { birthDate: '2007-01-01' })).toBe(5760);
    expect(pensionOf(threeDays, { birthDate: '2007-01-10' })).toBe(0);
    expect(pensionOf(threeDays, { birthDate: '2007-01-10', terms: { pensionRate: 700 } })).toBe(
      6720,
    );
  });
});
