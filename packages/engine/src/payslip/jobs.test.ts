import { changeFrom, decimalText, liveClock, nextRateChange, weeklyRests } from '..';
import { annualLeave, reservePaidDays } from '../law/labour';
import {
  absence,
  at,
  grossOf,
  hours,
  hoursByPercent,
  shift,
  shiftsOn,
  slipOf,
  worker,
  workplace,
} from '../testing/worker';

const january = (days, times, more) => shiftsOn('2027-01', days, times, more);
const changed = (set, from) => ({ job: { terms: changeFrom(workplace().terms, set, from) } });

test('a guard with a second job', () => {
  const records = worker(
    [
      ...january([4, 5, 11, 12, 18, 19, 25, 26, 2, 9, 16, 23, 30], '22:00 06:00'),
      ...january([1, 8, 15, 22, 29], '19:00 07:00'),
      workplace({ hourlyRate: 4500, taxRole: 'second', pensionRate: 0 }, { id: 'second' }),
      ...january([7, 14, 21, 28], '07:00 15:00', { workplaceId: 'second' }),
    ],
    { terms: { hourlyRate: 4200, weeklyRest: weeklyRests.guarding, restOvertime: 'added' } },
  );
  expect(slipOf(records).gross).toBe(933_450);
  const { gross, net } = slipOf(records, '2027-01', 'second');
  expect([gross, gross - net]).toEqual([144_000, 85_205]);
});

test('waiting tables, with a raise and then tips that fund the wage', () => {
  const days = [3, 5, 6, 7, 10, 12, 13, 14, 17, 19, 20, 21, 24, 26, 27, 28, 31];
  const terms = changeFrom(
    workplace({ tipsMode: 'fundWage' }).terms,
    { hourlyRate: 4400 },
    '2027-01-15',
  );
  expect(grossOf(january(days, '17:00 23:00'), { job: { terms } })).toBe('4296.00');
  expect(grossOf(january(days, '17:00 23:00', { tips: 35_000 }), { job: { terms } })).toBe(
    '5950.00',
  );
});

test('a carer who rests on Fridays and was sick for three days', () => {
  const days = [2, 3, 4, 5, 6, 9, 10, 16, 17, 18, 19, 22, 23, 24, 25, 26, 27, 30, 31];
  const logged = [...january(days, '07:00 15:00'), absence('sick', '2027-01-11', '2027-01-13')];
  expect(grossOf(logged, { terms: { weeklyRest: weeklyRests.friday } })).toBe('6560.00');
});

test('at 17 there is no insurance and no pension', () => {
  const logged = january([3, 4, 5, 6, 7, 10, 11, 12, 13, 14, 17, 18, 19, 20], '15:00 20:00');
  expect(slipOf(worker(logged, { terms: { hourlyRate: 3100 }, birthDate: '2009-05-01' })).net).toBe(
    217_000,
  );
});

test('a raise or new hours never reprice the past', () => {
  const raise = changed({ hourlyRate: 4400 }, '2027-01-15');
  expect(grossOf(['2027-01-14 08:00 16:00'], raise)).toBe('320.00');
  expect(grossOf(['2027-01-17 08:00 16:00'], raise)).toBe('352.00');
  const shorter = changed({ dailyStandard: hours(8) }, '2027-02-01');
  expect(grossOf(['2027-01-05 08:00 18:00'], shorter)).toBe('414.00');
  expect(grossOf(['2027-02-02 08:00 18:00'], shorter, '2027-02')).toBe('420.00');
});

test('an end after midnight, and 50 minutes', () => {
  expect(grossOf(['2027-01-04 18:00 01:15'])).toBe('292.50');
  expect(grossOf(['2027-01-04 08:00 08:50'])).toBe('33.33');
});

test('the short day has a standard of 7:36', () => {
  expect(
    hoursByPercent(slipOf(worker(['2027-01-07 08:00 16:36'], { terms: { shortWeekday: 4 } }))),
  ).toEqual({ 100: 7.6, 125: 1 });
});

test('a sick note skips the days off and keeps its place on the ladder', () => {
  const note = absence('sick', '2027-01-05', '2027-01-11', {
    skipped: ['2027-01-08', '2027-01-09'],
    dayAmount: 10_000,
  });
  expect(grossOf([note])).toBe('300.00');
});

test('a typed balance limits paid vacation', () => {
  const job = { openingBalance: { date: '2027-01-01', sick: null, vacation: 2 } };
  expect(
    grossOf([absence('vacation', '2027-01-03', '2027-01-06', { dayAmount: 10_000 })], { job }),
  ).toBe('200.00');
});

test.each([
  [8, 5, true, 150, 16, 12],
  [1, 5, false, 120, 8, 6],
  [1, 5, false, 110, 7, 5],
  [6, 6, true, 85, 7, 6],
  [10, 6, false, 90, 9, 8],
])(
  'annual leave in year %d of a %d-day week',
  (serviceYear, workWeek, wholeYear, daysWorked, calendarDays, workDays) => {
    expect(annualLeave({ serviceYear, workWeek, wholeYear, daysWorked })).toEqual({
      calendarDays,
      workDays,
    });
  },
);

test('20 and 21 days of reserve duty both pay 21', () => {
  expect([20, 21].map(reservePaidDays)).toEqual([21, 21]);
});

test('warns of a low rate and a long day, and still pays', () => {
  const slip = slipOf(worker(['2027-01-05 06:00 19:00'], { terms: { hourlyRate: 3500 } }));
  expect(slip.warnings.map(({ id, measure }) => [id, measure.limit])).toEqual([
    ['belowMinimumWage', 3540],
    ['longDay', hours(12)],
  ]);
  expect(slip.paidSeconds).toBe(hours(13));
});

test('a running clock pays to the second and knows its next rate', () => {
  const running = shift('2027-01-05 08:00');
  const records = worker([running]);
  expect(decimalText(liveClock(records, running)(running.start + 90).gross)).toBe('1.00');
  expect(nextRateChange(records, running, running.start + 90)).toMatchObject({
    at: at('2027-01-05 16:36'),
    payRate: 12_500,
  });
});
