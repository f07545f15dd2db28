import { liveClock, nextRateChange, previewShift, toggleBreak, weeklyRests } from '..';
import { LATER, at, hours, january, shift, worker } from '../testing/worker';

const forty = january([3, 4, 5, 6, 7], '06:00 14:00');

test('a running clock pays to the second, and so does its month', () => {
  const running = shift('2027-01-05 08:00');
  const tick = liveClock(worker(['2027-01-04 08:00 16:00', running]), running);
  expect(tick(running.start + 90)).toMatchObject({
    gross: 100,
    payslip: { gross: 32_100, hasRunningShift: true },
  });
});

test('it pays nothing when the clock is set back, and stops after 31 days', () => {
  const running = shift('2027-01-05 08:00');
  const tick = liveClock(worker([running]), running);
  expect(tick(running.start - 600).gross).toBe(0);
  expect(tick(running.start + hours(24 * 40)).rated.paidSeconds).toBe(hours(24 * 31));
});

test.each([
  ['daily overtime', [], '2027-01-05 08:00', '2027-01-05 16:36', 12_500],
  ["a night's overtime", [], '2027-01-05 20:00', '2027-01-06 03:00', 12_500],
  ['weekly overtime', forty, '2027-01-08 06:00', '2027-01-08 08:00', 12_500],
  ['the start of the rest', [], '2027-01-08 14:00', '2027-01-08 16:00', 15_000],
  ['the end of the rest', [], '2027-01-09 23:00', '2027-01-10 04:00', 10_000],
])('the next change of rate is %s', (_, before, start, change, payRate) => {
  const running = shift(start);
  const records = worker([...before, running], { terms: { weeklyRest: weeklyRests.guarding } });
  expect(nextRateChange(records, running, running.start + 90)).toMatchObject({
    at: at(change),
    payRate,
  });
});

test('on a break no change of rate is foreseen', () => {
  const running = toggleBreak(shift('2027-01-05 08:00'), at('2027-01-05 12:00'));
  expect(nextRateChange(worker([running]), running, at('2027-01-05 12:10'))).toBeNull();
});

test('a draft is priced in its week, in place of its saved self', () => {
  const saved = shift('2027-01-08 06:00 07:00');
  const draft = { ...saved, end: at('2027-01-08 12:00') };
  // 2 h at 40, 2 at 50 and 2 at 60.
  expect(previewShift(worker([...forty, saved]), draft, LATER)).toMatchObject({
    gross: 30_000,
    warnings: [],
  });
});
