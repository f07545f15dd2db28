import { yearSummary } from '..';
import { LATER, at, earned, employerSlip, shiftsOn, worker, workplace } from '../testing/worker';

const yearOf = (logged, now = LATER) =>
  yearSummary(worker(logged, { terms: { hourlyRate: 10_000, pensionRate: 0 } }), 2026, now);
const uneven = [
  ...shiftsOn('2026-01', [4, 5, 6, 7, 11, 12, 13, 14, 18, 19], '08:00 16:00'),
  ...shiftsOn('2026-03', [2], '08:00 16:00'),
];

test('uneven months earn a refund, counted over the logged months alone', () => {
  const year = yearOf(uneven);
  // January's 8,000 pays 701.00 + 138.60 - 544.50. Both months' 8,800 pay 880.00 - 1,089.00: nothing.
  expect(year.tax).toEqual({ months: 2, withheld: 29_510, due: 0, refund: 29_510 });
  expect(year).toMatchObject({ gross: 880_000, effectiveRate: { gross: 10_000 } });
});

test('a month that has only begun is not taken for a lean one', () => {
  expect(yearOf(uneven, at('2026-03-03 09:00'))).toMatchObject({
    gross: 880_000,
    tax: { months: 1, refund: 0 },
  });
  expect(yearOf(uneven, at('2026-01-06 07:00'))).toMatchObject({ gross: 160_000, tax: null });
});

test('even months earn none', () => {
  expect(yearOf([earned('2026-01', 12_000), earned('2026-02', 12_000)]).tax.refund).toBe(0);
});

test.each([
  // 9,000 owes 435.10, and the first job's 6,000 paid 55.50.
  ['second', 141_000 + 5550 - 43_510],
  ['main', 5550 - 43_510],
])('another job of 3,000, taxed as the %s one, is settled with the first', (taxRole, refund) => {
  const other = workplace({ taxRole, pensionRate: 0 }, { id: 'other' });
  expect(
    yearOf([earned('2026-01', 6000), other, earned('2026-01', 3000, 'other')]).tax,
  ).toMatchObject({ months: 1, refund });
});

test("tax typed from a real payslip is set against that payslip's gross", () => {
  const refundWith = (lines) =>
    yearOf([earned('2026-01', 10_000), employerSlip({ month: '2026-01', ...lines })]).tax.refund;
  // A bonus that is not in the log, rightly taxed; and no credit points.
  expect(refundWith({ gross: 1_200_000, incomeTax: 97_150 })).toBe(0);
  expect(refundWith({ gross: 1_000_000, incomeTax: 111_960 })).toBe(54_450);
});
