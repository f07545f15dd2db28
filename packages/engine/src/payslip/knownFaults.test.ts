// Faults that users of other time trackers report.
import {
  decimalText,
  hoursText,
  instantsOf,
  liveClock,
  parseHundredths,
  seemsForgotten,
  stopClock,
  toggleBreak,
} from '..';
import {
  at,
  changed,
  grossOf,
  hours,
  january,
  shift,
  slipOf,
  worker,
  workplace,
} from '../testing/worker';

const raise = changed({ hourlyRate: 4400 }, '2027-01-15');
const shorter = changed({ dailyStandard: hours(8) }, '2027-02-01');
const typedRate = (text) => ({ terms: { hourlyRate: parseHundredths(text).value } });

test.each([
  ['the clocks go forward', '2027-03-25 22:00 06:00', {}, '7:00 280.00'],
  ['the clocks go back', '2027-10-30 22:00 06:00', {}, '9:00 380.00'],
  ['an end after midnight', '2027-01-04 18:00 01:15', {}, '7:15 292.50'],
  ['the month before a raise', '2026-12-14 08:00 16:00', raise, '8:00 320.00'],
  ['the day before a raise', '2027-01-14 08:00 16:00', raise, '8:00 320.00'],
  ['after a raise', '2027-01-17 08:00 16:00', raise, '8:00 352.00'],
  ['before new contract hours', '2027-01-05 08:00 18:00', shorter, '10:00 414.00'],
  ['after new contract hours', '2027-02-02 08:00 18:00', shorter, '10:00 420.00'],
  ['50 minutes', '2027-01-04 08:00 08:50', {}, '0:50 33.33'],
  ['a rate with a point', '2027-01-04 08:00 16:00', typedRate('35.40'), '8:00 283.20'],
  ['a rate with a comma', '2027-01-04 08:00 16:00', typedRate('35,40'), '8:00 283.20'],
])('%s', (_, text, options, expected) => {
  const { paidSeconds, gross } = slipOf(worker([text], options), text.slice(0, 7));
  expect(`${hoursText(paidSeconds)} ${decimalText(gross)}`).toBe(expected);
});

test('02:30 on the night that the clocks go forward is not moved to another time', () => {
  expect(instantsOf('2027-03-26', hours(2.5))).toEqual([]);
});

test('two shifts in a day share its overtime and one travel day', () => {
  const logged = ['2027-01-05 07:00 12:00', '2027-01-05 13:00 18:00'];
  expect(grossOf(logged)).toBe('414.00');
  expect(grossOf(logged, { terms: { travelAmount: 1000 } })).toBe('424.00');
});

test('overtime is weekly too', () => {
  expect(grossOf([...january([3, 4, 5, 6, 7], '06:00 14:00'), '2027-01-08 06:00 12:00'])).toBe(
    '1900.00',
  );
});

test("a moved shift takes its new workplace's rate", () => {
  const moved = { ...shift('2027-01-05 08:00 16:00'), workplaceId: 'other' };
  const records = worker([moved, workplace({ hourlyRate: 5000 }, { id: 'other' })]);
  expect([slipOf(records).gross, slipOf(records, '2027-01', 'other').gross]).toEqual([0, 40_000]);
});

test('an open break stops the pay', () => {
  const running = toggleBreak(shift('2027-01-05 08:00'), at('2027-01-05 12:00'));
  expect(liveClock(worker([running]), running)(at('2027-01-05 12:30')).gross).toBe(16_000);
});

test('a clock left running overnight is noticed, and can be stopped in the past', () => {
  const running = shift('2027-01-05 08:00');
  expect(seemsForgotten(running, null, at('2027-01-06 08:00'))).toBe(true);
  expect(grossOf([stopClock(running, at('2027-01-05 16:00'))])).toBe('320.00');
});
