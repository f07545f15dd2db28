import fc from 'fast-check';
import { getTimezoneOffset } from 'date-fns-tz';

import {
  amountText,
  clockText,
  dateOfNext,
  decimalHoursText,
  decimalText,
  hoursText,
  instantsOf,
  parseHours,
  parseHundredths,
  parseTimeOfDay,
  parseTimeRange,
  utcOffsetAt,
} from '..';
import { zonedOffset } from '../testing/almanac';
import { at, hours } from '../testing/worker';

test("Israel's clock rule agrees with the time-zone database for every hour of 2013-2060", () => {
  const wrong = [];
  const offsetAt = (instant) =>
    getTimezoneOffset('Asia/Jerusalem', new Date(instant * 1000)) / 1000;
  const first = Date.UTC(2013, 0, 1) / 1000;
  for (let week = first; week < Date.UTC(2061, 0, 1) / 1000; week += hours(168)) {
    // The database is asked hour by hour only in the weeks in which its offset changes.
    const steady =
      offsetAt(week - hours(24)) === offsetAt(week + hours(192)) ? offsetAt(week) : null;
    for (let instant = week; instant < week + hours(168); instant += 3600) {
      const expected = steady ?? zonedOffset(instant);
      if (utcOffsetAt(instant) !== expected) wrong.push(instant);
    }
  }
  expect(wrong).toEqual([]);
});

test('a skipped time has no instant and a repeated one has two', () => {
  expect(instantsOf('2027-03-26', hours(2.5))).toEqual([]);
  expect(instantsOf('2027-10-31', hours(1.5))).toEqual([
    Date.parse('2027-10-30T22:30Z') / 1000,
    Date.parse('2027-10-30T23:30Z') / 1000,
  ]);
});

test.each([
  ['2027-01-04 18:00', 1.25, '2027-01-05'],
  ['2027-01-04 08:00', 16, '2027-01-04'],
  ['2027-01-04 08:00', 8, '2027-01-05'],
  ['2027-10-31 01:45', 1.25, '2027-10-31'],
])('an end with no date after %s, at hour %d, is on %s', (start, hour, date) => {
  expect(dateOfNext(at(start), hours(hour))).toBe(date);
});

test.each([
  '2200-0600',
  '22-6',
  '22:00–06:00',
  '22.00 - 6.00',
  '22 6',
  '22 עד 6',
  '10pm to 6 AM',
  '\u200f22:00-06:00',
])('reads %s', (text) => {
  expect(parseTimeRange(text)).toEqual({ ok: true, value: { start: hours(22), end: hours(6) } });
});

test.each(['25-6', '22:60-6', '22', '1-2-3', 'x-y'])('refuses the range %s', (text) => {
  expect(parseTimeRange(text)).toEqual({ ok: false, problem: 'notATime' });
});

test.each(['7:30', '7.5', '7,5', '07:30:00'])('%s is seven and a half hours', (text) => {
  expect(parseHours(text)).toEqual({ ok: true, value: 27_000 });
});

test('50 minutes show as 0:50 and 0.83', () => {
  expect([hoursText(3000), decimalHoursText(3000)]).toEqual(['0:50', '0.83']);
});

test.each([
  ['35.40', 3540],
  ['35,40', 3540],
  ['35,4', 3540],
  ['₪ 40', 4000],
  ['40 ש"ח', 4000],
  ['1,234', 123_400],
  ['1,234.5', 123_450],
  ['1.234,50', 123_450],
  ['2 975,00', 297_500],
  ['.5', 50],
  ['50-', -5000],
  ['−50', -5000],
])('the amount %s is %d agorot', (text, value) => {
  expect(parseHundredths(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'empty'],
  ['1.234', 'ambiguousSeparator'],
  ['35.4051', 'tooManyDecimals'],
  ['1e3', 'notANumber'],
  ['1,2,3', 'notANumber'],
  ['-', 'notANumber'],
])('the amount "%s" is refused as %s', (text, problem) => {
  expect(parseHundredths(text)).toEqual({ ok: false, problem });
});

test('what is shown reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.nat(86_399), (amount, time) => {
      expect(parseHundredths(amountText(amount)).value).toBe(amount);
      expect(parseHundredths(decimalText(amount)).value).toBe(amount);
      expect(parseTimeOfDay(clockText(time, { seconds: true })).value).toBe(time);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any typed text gives whole numbers or a refusal', () => {
  const nearMiss = fc.string({
    unit: fc.constantFrom(...'0123456789:.,- apm₪–\u200f'),
    maxLength: 14,
  });
  const long = nearMiss.map((text) => text.repeat(2000));
  fc.assert(
    fc.property(
      fc.oneof(
        { weight: 40, arbitrary: nearMiss },
        { weight: 10, arbitrary: fc.string({ unit: 'binary' }) },
        long,
      ),
      (text) => {
        for (const parse of [parseHundredths, parseHours, parseTimeOfDay, parseTimeRange]) {
          const { ok, value, problem } = parse(text);
          const numbers = typeof value === 'object' ? Object.values(value) : [value];
          expect(ok ? numbers.every(Number.isSafeInteger) : typeof problem === 'string').toBe(true);
        }
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
