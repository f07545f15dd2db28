import { yearSummary } from '..';
import { LATER, shiftsOn, worker } from '../testing/worker';

test('uneven months earn a refund, counted over the logged months alone', () => {
  const shifts = [
    ...shiftsOn('2026-01', [4, 5, 6, 7, 11, 12, 13, 14, 18, 19], '08:00 16:00'),
    ...shiftsOn('2026-03', [2], '08:00 16:00'),
  ];
  const year = yearSummary(
    worker(shifts, { terms: { hourlyRate: 10_000, pensionRate: 0 } }),
    2026,
    LATER,
  );
  // January's 8,000 pays 701.00 + 138.60 - 544.50. Both months' 8,800 pay 880.00 - 1,089.00: nothing.
  expect(year.tax).toEqual({ months: 2, withheld: 29_510, due: 0, refund: 29_510 });
  expect(year).toMatchObject({ gross: 880_000, effectiveRate: { gross: 10_000 } });
});
