import { suggestSkipped, totalOf, weeklyRests } from '..';
import { JOB, absence, changed, earned, january, roster, slipOf, worker } from '../testing/worker';

const payFor = (logged, options, month) => totalOf(slipOf(worker(logged, options), month).absences);
const hundred = { dayAmount: 10_000 };
const dayOff = absence('vacation', '2027-01-20');

test('a day is worth the average regular day of its month and the two before', () => {
  const logged = [
    '2026-10-27 08:00 09:00',
    '2026-11-03 08:00 12:00',
    '2027-01-05 20:00 08:00',
    dayOff,
  ];
  // 4 hours and 7, without October or the overtime.
  expect(payFor(logged)).toBe(22_000);
  expect(payFor(logged, changed({ hourlyRate: 5000 }, '2027-01-15'))).toBe(27_500);
});

test('with nothing logged it is a standard day', () => {
  expect(payFor([dayOff])).toBe(34_400);
});

test('sick days pay 0, 50, 50 and then 100%, across the end of a month', () => {
  const note = absence('sick', '2027-01-30', '2027-02-03', hundred);
  expect([payFor([note]), payFor([note], {}, '2027-02')]).toEqual([5000, 25_000]);
  expect(payFor([{ ...note, fullPay: true }])).toBe(20_000);
});

test('a date in two absences is paid once', () => {
  expect(
    payFor([
      absence('vacation', '2027-01-04', '2027-01-06', hundred),
      absence('vacation', '2027-01-06', '2027-01-07', hundred),
    ]),
  ).toBe(40_000);
});

test.each([
  ['2025-07-31', 229_900],
  ['2026-07-31', 248_325],
])("5.5 days of recuperation on %s take that year's rate", (date, amount) => {
  expect(payFor([absence('recuperation', date, date, { days: 5.5 })], {}, date.slice(0, 7))).toBe(
    amount,
  );
});

describe('reserve duty', () => {
  const week = absence('reserve', '2027-01-03', '2027-01-09');
  const quarter = (gross) => ['2026-10', '2026-11', '2026-12'].map((month) => earned(month, gross));

  test.each([
    [12_000, 40_000],
    [3000, 32_876],
    [90_000, 173_033],
  ])('after months of %d pays %d agorot a calendar day', (gross, dayAmount) => {
    expect(payFor([...quarter(gross), week])).toBe(7 * dayAmount);
  });

  test('takes the best three of six months after under 60 days of work', () => {
    // 30,000 + 12,000 + 12,000; June is too early.
    expect(
      payFor([earned('2026-06', 80_000), earned('2026-07', 30_000), ...quarter(12_000), week]),
    ).toBe(7 * 60_000);
  });

  test('takes the last three after 60 days, with their tips and travel', () => {
    const sixty = roster('2026-10-11', '2026-12-31', '08:00 16:00', undefined, { tips: 26_000 });
    // 60 days of 320 + 260 + 20.
    expect(
      payFor([earned('2026-07', 30_000), ...sixty, week], { terms: { travelAmount: 2000 } }),
    ).toBe(7 * 40_000);
  });

  test("keeps its day's value into the next month, where its part week is paid", () => {
    const logged = [
      ...['2026-07', '2026-08', '2026-09'].map((month) => earned(month, 12_000)),
      absence('reserve', '2027-01-28', '2027-02-05'),
    ];
    // Nine days count as 7 + 2 x 1.4.
    expect([payFor(logged), payFor(logged, {}, '2027-02')]).toEqual([160_000, 232_000]);
  });
});

test.each([
  ['the weekend of a five-day week', [], {}, [8, 9]],
  ['the Sabbath of a six-day week', [], { workWeek: 6 }, [9]],
  ['a Sunday rest', [], { workWeek: 6, weeklyRest: weeklyRests.sunday }, [10]],
  [
    'the weekdays that the log never shows',
    january([14, 16, 17, 21, 23, 24], '08:00 16:00'),
    {},
    [8, 11],
  ],
])('a new absence skips %s', (_, logged, terms, days) => {
  const range = { workplaceId: JOB, type: 'sick', from: '2027-01-07', to: '2027-01-11' };
  expect(
    suggestSkipped(worker(logged, { terms }), range).map((date) => Number(date.slice(8))),
  ).toEqual(days);
});

test('a vacation skips a holiday, and reserve duty skips nothing', () => {
  const skipped = (type) =>
    suggestSkipped(worker([]), { workplaceId: JOB, type, from: '2027-05-11', to: '2027-05-13' });
  expect(['vacation', 'reserve'].map(skipped)).toEqual([['2027-05-12'], []]);
});
