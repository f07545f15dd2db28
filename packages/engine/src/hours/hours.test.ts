import { clashesWith, weeklyRests } from '..';
import {
  LATER,
  absence,
  at,
  changed,
  grossOf,
  hours,
  hoursByPercent,
  january,
  marked,
  shift,
  slipOf,
  worker,
} from '../testing/worker';

const pause = (from, to, paid = false) => ({ start: at(from), end: at(to), paid });
const lunch = (paid) =>
  shift('2027-01-05 08:00 16:00', {
    breaks: [pause('2027-01-05 12:00', '2027-01-05 13:00', paid)],
  });
const forty = january([3, 4, 5, 6, 7], '06:00 14:00');
const fortySix = [...forty, '2027-01-08 06:00 12:00'];
const teenager = { birthDate: '2009-05-01' };
const terms = (set) => ({ terms: set });

test.each([
  ['a break is unpaid', [lunch(false)], {}, { 100: 7 }],
  ['a break marked paid is paid', [lunch(true)], {}, { 100: 8 }],
  [
    'a workplace can pay every break',
    [lunch(false), '2027-01-06 08:00 16:00 30'],
    terms({ paidBreaks: true }),
    { 100: 16 },
  ],
  [
    'a gap of 3 hours joins across midnight',
    ['2027-01-04 17:00 22:00', '2027-01-05 01:00 05:00'],
    {},
    { 100: 7, 125: 2 },
  ],
  [
    'a longer gap across midnight does not',
    ['2027-01-04 17:00 22:00', '2027-01-05 01:01 05:01'],
    {},
    { 100: 9 },
  ],
  [
    'the worker can join two shifts',
    ['2027-01-04 17:00 22:00', shift('2027-01-05 02:00 06:00', { workDay: 'join' })],
    {},
    { 100: 7, 125: 2 },
  ],
  [
    'the worker can part two shifts',
    ['2027-01-05 07:00 12:00', shift('2027-01-05 13:00 18:00', { workDay: 'separate' })],
    {},
    { 100: 10 },
  ],
  [
    'an unpaid break is no night time',
    [shift('2027-01-05 15:30 00:00', { breaks: [pause('2027-01-05 22:30', '2027-01-05 23:00')] })],
    {},
    { 100: 8 },
  ],
  [
    'the night can be defined',
    ['2027-01-05 14:00 22:00'],
    terms({ nightStart: hours(20), nightStandard: hours(6) }),
    { 100: 6, 125: 2 },
  ],
  [
    'the first overtime tier can be shortened',
    ['2027-01-05 22:00 08:00'],
    terms({ firstOvertimeSpan: hours(1) }),
    { 100: 7, 125: 1, 150: 2 },
  ],
  ['or left out', ['2027-01-05 22:00 08:00'], terms({ firstOvertimeSpan: 0 }), { 100: 7, 150: 3 }],
  [
    'with no eve standard Friday is a plain day',
    ['2027-01-08 06:00 14:00'],
    terms({ eveStandard: null }),
    { 100: 8 },
  ],
  [
    'with no weekly standard overtime is daily only',
    fortySix,
    terms({ weeklyStandard: null }),
    { 100: 46 },
  ],
  [
    "the weekly standard is Sunday's",
    fortySix,
    changed({ weeklyStandard: hours(40) }, '2027-01-04'),
    { 100: 42, 125: 2, 150: 2 },
  ],
  [
    'daily overtime does not use up the week',
    [...january([3, 4, 5, 6, 7], '22:00 06:00'), '2027-01-09 22:00 05:00'],
    {},
    { 100: 42, 125: 5 },
  ],
  [
    'nor does a paid absence',
    [absence('vacation', '2027-01-03'), ...fortySix.slice(1)],
    {},
    { 100: 38 },
  ],
  [
    'a week runs on across the new year',
    [...[27, 28, 29, 30, 31].map((day) => `2026-12-${day} 06:00 14:00`), '2027-01-01 06:00 12:00'],
    {},
    { 100: 2, 125: 2, 150: 2 },
  ],
  ['under 18 a day has 8 hours', ['2027-01-05 08:00 17:00'], teenager, { 100: 8, 125: 1 }],
  ['under 18 a week has 40', fortySix, teenager, { 100: 40, 125: 2, 150: 4 }],
  [
    'the 18th birthday has the adult standard',
    january([12, 13], '08:00 16:30'),
    { birthDate: '2009-01-13' },
    { 100: 16.5, 125: 0.5 },
  ],
  [
    'a Friday rest makes Thursday the eve',
    january([7, 8, 9], '07:00 15:00'),
    terms({ weeklyRest: weeklyRests.friday }),
    { 100: 15, 125: 1, 150: 8 },
  ],
  [
    'a Sunday rest makes Saturday the eve',
    january([8, 9, 10], '07:00 15:00'),
    terms({ weeklyRest: weeklyRests.sunday }),
    { 100: 15, 125: 1, 150: 8 },
  ],
  [
    'a weekly rest that moves in midweek holds from that date',
    january([4, 5, 6], '07:00 15:00'),
    changed({ weeklyRest: { mode: 'fixed', start: hours(72), end: hours(96) } }, '2027-01-05'),
    { 100: 15, 125: 1, 150: 8 },
  ],
  [
    '36 hours take in Saturday night',
    ['2027-01-09 21:00 04:00'],
    terms({ weeklyRest: weeklyRests.hours36 }),
    { 150: 7 },
  ],
  [
    'the rest-day rate can be better',
    ['2027-01-09 08:00 14:00'],
    terms({ restRate: 20_000 }),
    { 200: 6 },
  ],
  [
    'a marked date runs from midnight to midnight',
    [marked('2027-01-05', 20_000), ...january([4, 5], '22:00 04:00')],
    {},
    { 100: 6, 200: 6 },
  ],
  [
    'a marked Sabbath pays once, at the better rate',
    [marked('2027-01-09', 20_000), '2027-01-09 08:00 14:00'],
    {},
    { 200: 6 },
  ],
  [
    'with no location the Sabbath is not priced',
    ['2027-01-09 08:00 14:00'],
    { settings: { cityCode: null } },
    { 100: 6 },
  ],
])('%s', (_, logged, options, expected) => {
  expect(hoursByPercent(slipOf(worker(logged, options)))).toEqual(expected);
});

test.each([
  ['a holiday on the Sabbath pays once', '2027-10-16 08:00 14:00', {}, { 150: 6 }],
  ["a holiday's eve has 7 hours", '2027-04-21 07:00 15:00', {}, { 100: 7, 125: 1 }],
  ['so has Memorial Day', '2027-05-11 07:00 15:00', {}, { 100: 7, 125: 1 }],
  [
    'a dropped holiday has no eve',
    '2027-04-21 07:00 15:00',
    { religiousHolidays: false },
    { 100: 8 },
  ],
  [
    'holidays keep their windows under a fixed rest',
    '2027-04-22 07:00 14:00',
    { weeklyRest: weeklyRests.sunday },
    { 150: 7 },
  ],
  [
    'Independence Day can go by the date',
    '2027-05-11 21:00 03:00',
    { independenceDay: 'midnight' },
    { 100: 3, 150: 3 },
  ],
])('%s', (_, text, set, expected) => {
  expect(hoursByPercent(slipOf(worker([text], terms(set)), text.slice(0, 7)))).toEqual(expected);
});

const supplements = {
  eveningSupplement: { start: hours(16), end: hours(23), rate: 1000 },
  nightSupplement: { start: hours(22), end: hours(6), rate: 2500 },
};

test.each([
  ['2 h at 40, 6 at 44', '2027-01-04 14:00 22:00', {}, '344.00'],
  ['1 h at 44 and 2 at 50: the better of two', '2027-01-04 21:00 00:00', {}, '144.00'],
  ['7 h at 50 and one at 62.50', '2027-01-04 22:00 06:00', {}, '412.50'],
  ['2 h at 50 from the night before, 4 at 40', '2027-01-05 04:00 10:00', {}, '260.00'],
  ['7 h at 75 and one at 93.75', '2027-01-08 22:00 06:00', {}, '618.75'],
  ['7 h at 75 and one at 87.50', '2027-01-08 22:00 06:00', { restOvertime: 'added' }, '612.50'],
  ['7 h at 50 and 2 at 62.50, as the clocks go back', '2027-10-30 22:00 06:00', {}, '475.00'],
])('supplements raise the base: %s', (_, text, set, gross) => {
  expect(grossOf([text], terms({ ...supplements, ...set }), text.slice(0, 7))).toBe(gross);
});

test('a one-off rate prices its own shift, overtime included', () => {
  const logged = ['2027-01-05 07:00 12:00', shift('2027-01-05 13:00 18:00', { hourlyRate: 6000 })];
  // 5 h at 40, 3.6 at 60 and 1.4 at 75.
  expect(grossOf(logged)).toBe('521.00');
});

test('a night is priced by the terms of the date on which it starts', () => {
  expect(grossOf(['2027-01-14 23:00 05:00'], changed({ hourlyRate: 4400 }, '2027-01-15'))).toBe(
    '240.00',
  );
});

test('shifts clash across workplaces, but not when one starts as the other ends', () => {
  const saved = [shift('2027-01-05 08:00 16:00', { workplaceId: 'other' })];
  const clashes = (times) =>
    clashesWith(shift(`2027-01-05 ${times}`), saved, LATER).map(({ duplicate }) => duplicate);
  expect(['15:00 18:00', '08:00 16:00', '16:00 18:00'].map(clashes)).toEqual([[false], [true], []]);
});
