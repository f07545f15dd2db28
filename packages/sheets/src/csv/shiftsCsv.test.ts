import { newShift, type Shift } from '@shiftpay/records';
import fc from 'fast-check';
import Papa from 'papaparse';

import { essentials, seeded, shifts } from '../testing/arbitraries';
import { at, read } from '../testing/reading';
import { shiftsCsv } from './shiftsCsv';

function rowOf(start: string, end: string | null, more: Partial<Shift> = {}) {
  const times = { start: at(start), end: end === null ? null : at(end) };
  const shift = newShift({ id: 'a', workplaceId: 'cafe', ...times, ...more });
  return { workplace: 'קפה', shift, paidSeconds: 36_000, gross: 144_000 };
}
const night = (more?: Partial<Shift>) =>
  rowOf('2027-01-05T20:00+02:00', '2027-01-06T06:00+02:00', more);
const fields = (csv: string) => Papa.parse<string[]>(csv, { skipEmptyLines: true }).data[1]!;

test('a byte-order mark, Hebrew headers and plain numbers', () => {
  expect(shiftsCsv([night({ breakMinutes: 30 })])).toBe(
    '\ufeffמקום עבודה,תאריך,התחלה,סיום,דקות הפסקה,שעות,ברוטו,הערה\r\n' +
      'קפה,2027-01-05,20:00,06:00,30,10.00,1440.00,\r\n',
  );
});

test.each([
  ['2027-01-05T08:00:07+02:00', '2027-01-05T16:00+02:00', '08:00:07', '16:00'],
  ['2027-01-05T08:00+02:00', '2027-01-06T08:00+02:00', '08:00', '2027-01-06 08:00'],
  ['2027-03-25T08:00+02:00', '2027-03-26T08:30+03:00', '08:00', '2027-03-26 08:30'],
  ['2027-10-30T20:00+03:00', '2027-10-31T01:30+02:00', '20:00', '01:30+02:00'],
  ['2027-01-05T08:00+02:00', null, '08:00', ''],
])('%s to %s', (start, end, startText, endText) => {
  expect(fields(shiftsCsv([rowOf(start, end)])).slice(2, 4)).toEqual([startText, endText]);
});

test.each([
  ['סה"כ, 2\n=1+1', 'סה"כ, 2\n=1+1'],
  ['=1+1\nmore', "'=1+1\nmore"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['-5', "'-5"],
  ["'=1", "''=1"],
  ["'quoted'", "'quoted'"],
])('the note %j stays text, and imports back unchanged', async (note, written) => {
  const csv = shiftsCsv([night({ note })]);
  expect(fields(csv)).toHaveLength(8);
  expect(fields(csv)[7]).toBe(written);
  expect((await read(csv)).shifts[0]!.note).toBe(note);
});

test('export then import gives the same times, breaks and notes', async () => {
  const workplaces = fc.constantFrom('קפה', '=cmd', '<b>"קפה" & co</b>', 'Total', 'a;b');
  await fc.assert(
    fc.asyncProperty(shifts, workplaces, async (list, workplace) => {
      const rows = list.map((shift) => ({ workplace, shift, paidSeconds: 1, gross: 1 }));
      const sheet = await read(shiftsCsv(rows));
      expect(sheet.problems).toEqual([]);
      expect(essentials(sheet.shifts)).toEqual(essentials(list));
      expect(sheet.shifts[0]!.workplace).toBe(workplace);
    }),
    seeded(400),
  );
});
