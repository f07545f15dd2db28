import { shiftSchema } from '@shiftpay/records';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';

import { damaged, seeded } from '../testing/arbitraries';
import { outcome, utf8 } from '../testing/reading';
import { shiftOf } from '.';

const rows = [
  ['ינואר 2027', '01/01/2027 - 31/01/2027'],
  ['workplace', 'date', 'start', 'end', 'break', 'break start', 'break end', 'hours', 'note'],
  ['Cafe', '05/01/2027', '20:00', '06:00', '30', '', '', '9.5', 'a'],
  ['Cafe', '2027-10-31', '01:30+02:00', '2027-11-01 8:00 AM', '', '3:00', '3:30', '', ''],
  ['Cafe', 'ה - 14', '8', '16', '0.30', '', '', '', ''],
];

/** A refusal, or shifts that the store would accept. */
async function expectAnswer(file: Uint8Array) {
  const sheet = await outcome(file);
  const shifts = typeof sheet === 'string' ? [] : sheet.shifts;
  const invalid = shifts.filter((one) => !shiftSchema.safeParse(shiftOf(one, 'a', 'b')).success);
  expect(invalid).toEqual([]);
}

// A run stops itself after four seconds, and a reading that hangs fails here.
jest.setTimeout(60_000);
const capped = (runs: number) => ({ ...seeded(runs), interruptAfterTimeLimit: 4000 });

test('random bytes', () =>
  fc.assert(fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), expectAnswer), capped(200)));

test('a damaged CSV', () =>
  fc.assert(fc.asyncProperty(damaged(utf8(rows.join('\n'))), expectAnswer), capped(800)));

test('cells of date and time parts', () => {
  const part = fc.constantFrom(...'0129:./-+ TZ', '00', '24', '31', '2013', '2060', '9999', 'pm');
  const cell = fc.oneof(fc.string({ unit: part, maxLength: 9 }), fc.constantFrom(...rows.flat()));
  const changed = fc.tuple(fc.nat(8), cell).map(([column, text]) => {
    const change = (row: string[]) => row.map((old, at) => (at === column ? text : old));
    return utf8(rows.map((row, line) => (line === 1 ? row : change(row))).join('\n'));
  });
  return fc.assert(fc.asyncProperty(changed, expectAnswer), capped(1500));
});

test("damage inside a workbook's sheet", async () => {
  const parts = unzipSync(new Uint8Array(await writeXlsx({ sheets: [{ name: 'a', rows }] })));
  const path = 'xl/worksheets/sheet1.xml';
  const files = damaged(parts[path]!).map((sheet) => zipSync({ ...parts, [path]: sheet }));
  await fc.assert(fc.asyncProperty(files, expectAnswer), capped(150));
});

test('a damaged workbook', async () => {
  const file = new Uint8Array(await writeXlsx({ sheets: [{ name: 'a', rows }] }));
  await fc.assert(fc.asyncProperty(damaged(file), expectAnswer), capped(200));
});
