import { weeklyRests } from '..';
import { absence, hours, january, shift, slipOf, worker, workplace } from '../testing/worker';

const seventeen = { birthDate: '2009-05-01' };
const rate = (hourlyRate) => ({ terms: { hourlyRate } });
const forty = january([3, 4, 5, 6, 7], '07:00 15:00');
const nights = (count) => january([3, 4, 5, 6, 10, 11, 12, 13, 14].slice(0, count), '23:00 05:00');

function warningsOf(logged, options, month) {
  return slipOf(worker(logged, options), month).warnings.map(({ id, law, measure }) =>
    measure ? [id, law, measure.found, measure.limit] : [id, law],
  );
}

test.each(
  [
    [['belowMinimumWage', 'minimumWage', 3500, 3540], forty, rate(3500)],
    [['belowMinimumWage', 'youthWage', 3000, 3092], forty, { ...rate(3000), ...seventeen }],
    [['longDay', 'overtimePermit', hours(13), hours(12)], ['2027-01-05 06:00 19:00']],
    [
      ['shortRestBetweenDays', 'restBetweenDays', hours(6.5), hours(8)],
      ['2026-12-31 15:00 23:30', '2027-01-01 06:00 12:00'],
    ],
    // The whole week's overtime, though Thursday had passed the limit.
    [
      ['weeklyOvertime', 'overtimePermit', hours(24), hours(16)],
      [...january([3, 4, 5, 6, 7], '06:00 18:00'), '2027-01-08 06:00 12:00'],
    ],
    [['tooManyNights', 'nightLimit', 8, 7], nights(9)],
    [
      ['shortWeeklyRest', 'weeklyRest36', hours(24), hours(36)],
      forty,
      { terms: { weeklyRest: weeklyRests.friday } },
    ],
    [['youthLongDay', 'youthHours', hours(9), hours(8)], ['2027-01-04 08:00 17:00'], seventeen],
    [['youthNight', 'youthHours', hours(1), 0], ['2027-01-04 18:00 23:00'], seventeen],
    [
      ['youthNight', 'youthHours', hours(1), 0],
      ['2027-01-04 18:00 21:00'],
      { birthDate: '2011-05-01' },
    ],
    [['youthRestDay', 'youthHours'], ['2027-01-09 10:00 12:00'], seventeen],
    [
      ['youthLongWeek', 'youthHours', hours(42), hours(40)],
      [...forty, '2027-01-08 08:00 10:00'],
      seventeen,
    ],
    [
      ['absenceOnWorkDay', null],
      [...forty, absence('sick', '2027-01-07', '2027-01-08')],
    ],
  ].map(([expected, logged, options = {}]) => ({ expected, logged, options })),
)('warns of $expected', ({ expected, logged, options }) => {
  expect(warningsOf(logged, options)).toEqual([expected]);
});

test.each([
  ['the minimum wage itself', forty, rate(3540)],
  ['12 hours and a break', ['2027-01-05 06:00 19:00 60'], {}],
  ['8 hours between days', ['2027-01-04 14:00 22:00', '2027-01-05 06:00 12:00'], {}],
  ['seven nights in a fortnight', [...nights(7), '2027-01-17 23:00 05:00'], {}],
  ['a worked holiday with holiday pay', [...forty, absence('holiday', '2027-01-07')], {}],
  [
    'a date that an absence skips',
    [...forty, absence('sick', '2027-01-07', '2027-01-08', { skipped: ['2027-01-07'] })],
    {},
  ],
])('does not warn of %s', (_, logged, options) => {
  expect(warningsOf(logged, options)).toEqual([]);
});

test("the minimum wage is that of the shift's date and the worker's age on it", () => {
  const spring = worker(['2026-03-31 08:00 12:00', '2026-04-05 08:00 12:00'], {
    ...rate(3500),
    job: { payMonthStart: 21 },
  });
  expect(slipOf(spring, '2026-04').warnings).toMatchObject([
    { date: '2026-04-05', shiftIds: [expect.any(String)] },
  ]);
  const birthday = worker(forty, { ...rate(3100), birthDate: '2009-01-06' });
  expect(slipOf(birthday).warnings).toMatchObject([
    { date: '2027-01-06', shiftIds: forty.slice(3).map(({ id }) => id) },
  ]);
});

test('an overlap with another workplace names both shifts, and trims neither', () => {
  const both = [
    shift('2027-01-05 08:00 16:00'),
    shift('2027-01-05 15:00 18:00', { workplaceId: 'other' }),
  ];
  expect(slipOf(worker([...both, workplace({}, { id: 'other' })]))).toMatchObject({
    paidSeconds: hours(8),
    warnings: [{ id: 'overlap', shiftIds: both.map(({ id }) => id) }],
  });
});

test('a date has one overlap warning, however many of its shifts overlap', () => {
  const own = ['06:00 09:00', '19:00 22:00'].map((times) => shift(`2027-01-05 ${times}`));
  const other = shift('2027-01-05 08:00 20:00', { workplaceId: 'other' });
  const { warnings } = slipOf(worker([...own, other, workplace({}, { id: 'other' })]));
  expect(warnings.map(({ id, shiftIds }) => [id, new Set(shiftIds)])).toEqual([
    ['overlap', new Set([...own, other].map(({ id }) => id))],
  ]);
});
