import fc from 'fast-check';

import {
  amount,
  between,
  date,
  dateBetween,
  duration,
  hourlyRate,
  month,
  timeOfDay,
} from './notations';

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 20)));

test.each([
  [date, '5.1.2027', '2027-01-05'],
  [date, '3/2', '2027-02-03'],
  [date, '28.12', '2026-12-28'],
  [date, '\u200f05/01/27 ', '2027-01-05'],
  [date, '2027-01-05', '2027-01-05'],
  [dateBetween('1920-01-01', '2027-01-20'), '1.5.85', '1985-05-01'],
  [month, '3/2026', '2026-03'],
  [hourlyRate, '₪ 35,4', 3540],
  [duration(between(0, 86_400)), '7,5', 27_000],
])('reads %#: %j', (notation, text, value) => {
  expect(notation.read(text)).toEqual({ value });
});

test.each([
  [date, '30.2.2027', '5.1.2027'],
  [date, '1.1.2012', '1.1.2013'],
  [month, '3', '3.2026'],
  [hourlyRate, '10001', '10,000.00'],
  [amount, '1.234', 'אלפים'],
])('refuses %#, and says how to fix it', (notation, text, help) => {
  expect(notation.read(text)).toEqual({ error: expect.stringContaining(help) });
});

test('any text is refused, or gives a value that reads back from how it is shown', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9.,:/ -]{0,11}$/),
    fc.stringMatching(/^[0-3]?[0-9][./][01]?[0-9][./][0-9]{2}$/),
  );
  fc.assert(
    fc.property(fc.constantFrom(date, month, amount, timeOfDay), text, (notation, typed) => {
      const read = notation.read(typed);
      expect('value' in read ? notation.read(notation.show(read.value)) : read.error).toEqual(
        'value' in read ? read : expect.stringMatching(/\S/),
      );
    }),
    { seed: 9, numRuns: 3000 },
  );
});
