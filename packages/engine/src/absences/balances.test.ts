import { balancesOn } from '..';
import { JOB, LATER, absence, grossOf, roster, slipOf, worker } from '../testing/worker';

const opening = (date, sick, vacation) => ({ job: { openingBalance: { date, sick, vacation } } });
const balances = (logged, options, date) => balancesOn(worker(logged, options), JOB, date, LATER);
const days = (from, to, weekdays) => roster(from, to, '08:00 12:00', weekdays);
const hundred = { dayAmount: 10_000 };

test('with no start date and no opening balance, none is known and every day is paid', () => {
  const fortnight = absence('vacation', '2027-01-03', '2027-01-16', hundred);
  expect(balances([fortnight], {}, '2027-01-31')).toEqual({ sick: null, vacation: null });
  expect(grossOf([fortnight])).toBe('1400.00');
  expect(grossOf([fortnight], { job: { startDate: '2027-01-01' } })).toBe('1400.00');
});

test.each([
  ['2026-01-01', 5, [0, 1, 2, 3, 4], 12],
  ['2021-03-01', 5, [0, 1, 2, 3, 4], 14],
  ['2019-03-01', 6, [0, 1, 2, 3, 4, 5], 19],
])(
  'a full 2026, after starting on %s in a %d-day week, earns 18 sick days and its leave',
  (startDate, workWeek, weekdays, leave) => {
    const options = { job: { startDate, ...opening('2026-01-01', 0, 0).job }, terms: { workWeek } };
    expect(
      balances(days('2026-01-01', '2026-12-31', weekdays), options, '2026-12-31'),
    ).toMatchObject({
      sick: { left: 18, estimated: false },
      vacation: { left: leave },
    });
  },
);

test('13 days in a month earn 13 / 21.667 of a day and a half', () => {
  const logged = days('2027-01-01', '2027-01-31', [0, 1, 2]);
  expect(balances(logged, opening('2027-01-01', 4, null), '2027-01-31')).toMatchObject({
    sick: { opening: 4, accrued: 0.9, used: 0, left: 4.9 },
    vacation: null,
  });
});

test('sick days stop at 90, and accrue again once some are used', () => {
  const logged = [
    ...days('2026-11-01', '2026-12-31'),
    absence('sick', '2027-01-03', '2027-01-07'),
    ...days('2027-01-10', '2027-01-31'),
  ];
  const leftOn = (date) => balances(logged, opening('2026-11-01', 89, null), date).sick.left;
  expect(['2026-12-31', '2027-01-31'].map(leftOn)).toEqual([90, 86.5]);
});

test('time before the log is counted as full work, and says so', () => {
  const options = { job: { startDate: '2026-01-01' } };
  expect(balances(['2027-01-04 08:00 16:00'], options, '2026-12-31')).toMatchObject({
    sick: { left: 18, estimated: true },
    vacation: { left: 12, estimated: true },
  });
});

test('a typed balance pays as far as it goes', () => {
  const records = worker(
    [absence('vacation', '2027-01-03', '2027-01-06', hundred)],
    opening('2027-01-01', null, 2.5),
  );
  expect(slipOf(records).absences).toMatchObject([
    { amount: 25_000, inputs: { daysBeyondBalance: 1.5 } },
  ]);
});

test('days left unpaid are not taken again from those earned later', () => {
  const logged = [
    absence('vacation', '2027-01-03', '2027-01-07', hundred),
    ...days('2027-01-10', '2027-03-04'),
    absence('vacation', '2027-03-07', '2027-03-09', hundred),
  ];
  const options = opening('2027-01-01', null, 1);
  // By 7 March, 45 days have earned 45 / 240 of 16.
  expect(slipOf(worker(logged, options), '2027-03').absences).toMatchObject([{ amount: 30_000 }]);
  expect(balances(logged, options, '2027-03-09').vacation).toMatchObject({
    accrued: 3,
    used: 4,
    left: 0,
  });
});
