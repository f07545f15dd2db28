import assert from 'node:assert/strict';

import { shiftSchema } from '@shiftpay/records';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';

import { shiftOf } from '../../read';
import { damaged } from '../arbitraries';
import { outcome, utf8 } from '../reading';
import { fuzz, huge } from './fuzzing';

const rows = [
  ['ינואר 2027', '01/01/2027 - 31/01/2027'],
  ['workplace', 'date', 'start', 'end', 'break', 'break start', 'break end', 'hours', 'note'],
  ['Cafe', '05/01/2027', '20:00', '06:00', '30', '', '', '9.5', 'a'],
  ['Cafe', '2027-10-31', '01:30+02:00', '2027-11-01 8:00 AM', '', '3:00', '3:30', '', ''],
  ['Cafe', 'ה - 14', '8', '16', '0.30', '', '', '', ''],
];

async function storableOrRefused(file: Uint8Array) {
  const sheet = await outcome(file);
  const shifts = typeof sheet === 'string' ? [] : sheet.shifts;
  const invalid = shifts.filter((one) => !shiftSchema.safeParse(shiftOf(one, 'a', 'b')).success);
  assert.deepEqual(invalid, []);
}

const part = fc.constantFrom(...'0129:./-+ TZ', '00', '24', '31', '2013', '2060', '9999', 'pm');
const cell = fc.oneof(fc.string({ unit: part, maxLength: 9 }), fc.constantFrom(...rows.flat()));
const oddCells = fc.tuple(fc.nat(8), cell).map(([column, text]) => {
  const change = (row: string[]) => row.map((old, at) => (at === column ? text : old));
  return utf8(rows.map((row, line) => (line === 1 ? row : change(row))).join('\n'));
});

/** Why the file was refused, or its first bad row. */
async function faultIn(text: string) {
  const sheet = await outcome(text);
  if (typeof sheet === 'string') return sheet;
  const [first] = sheet.problems;
  return first ? `line ${first.line}: ${first.code}` : 'none';
}

const HEADER = 'date,start,end\n';
const SIDE_BY_SIDE = `${'date,in,out,'.repeat(33)}\n`;

async function main() {
  const workbook = new Uint8Array(await writeXlsx({ sheets: [{ name: 'a', rows }] }));
  const parts = unzipSync(workbook);
  const SHEET = 'xl/worksheets/sheet1.xml';
  const damagedInside = damaged(parts[SHEET]!).map((sheet) =>
    zipSync({ ...parts, [SHEET]: sheet }),
  );

  await fuzz(fc.uint8Array({ maxLength: 300 }), 200, storableOrRefused);
  await fuzz(damaged(utf8(rows.join('\n'))), 800, storableOrRefused);
  await fuzz(oddCells, 1500, storableOrRefused);
  await fuzz(damagedInside, 150, storableOrRefused);
  await fuzz(damaged(workbook), 200, storableOrRefused);

  // Each of these can cost a careless reader many times its size.
  assert.equal(
    await faultIn(`${HEADER}"${huge(`${'a"'.repeat(500)}a\n`)}`),
    'line 2: unreadableRow',
  );
  assert.equal(await faultIn(HEADER + huge('\r')), 'tooManyRows');
  assert.equal(await faultIn(huge(`8:00${' 1'.repeat(500)}\n`)), 'noColumns');
  assert.equal(await faultIn(huge(`${'a\u2028'.repeat(500)}\n`)), 'noColumns');
  assert.equal(await faultIn(SIDE_BY_SIDE + '1/1/27,8,9\n'.repeat(99_000)), 'tooManyRows');
  assert.equal(await faultIn(huge(`${SIDE_BY_SIDE}1/1/27,8,9\n`)), 'tooManyRows');
}

void main();
