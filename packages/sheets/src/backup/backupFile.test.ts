import { readFileSync } from 'node:fs';

import { collectionOf, newShift, newWorkplace, SAMPLE_ID_PREFIX } from '@shiftpay/records';
import { encode } from 'iconv-lite/web';

import { everyKind } from '../testing/everyKind';
import { utf8 } from '../testing/reading';
import { checksumOf } from './format';
import { readBackupFile } from './readBackupFile';
import { writeBackupFile } from './writeBackupFile';

const savedAt = new Date('2027-01-06T08:00:00Z');
const text = writeBackupFile(everyKind, savedAt);
const whole = { ok: true, value: { savedAt, records: everyKind } };

const changed = (change: object) => JSON.stringify({ ...JSON.parse(text), ...change });
const holding = (records: object[]) => changed({ records, checksum: checksumOf(records) });

test('every kind of record comes back as it was, tombstones too', () => {
  expect(new Set(everyKind.map(({ kind }) => kind))).toEqual(new Set(Object.keys(collectionOf)));
  expect(readBackupFile(utf8(text))).toEqual(whole);
});

// Never regenerate this file: workers keep theirs for years.
test('a file saved in format 1 opens', () => {
  const file = readFileSync(`${__dirname}/../testing/backup-v1.json`);
  expect(readBackupFile(file)).toMatchObject(whole);
});

test('the sample month stays out', () => {
  const id = `${SAMPLE_ID_PREFIX}job`;
  const sample = [
    newWorkplace({ id, name: 'a', terms: [{ from: null, set: { hourlyRate: 1 } }] }),
    newShift({ id: 'typed', workplaceId: id, start: 1_799_172_000, end: null }),
  ];
  expect(writeBackupFile([...everyKind, ...sample], savedAt)).toBe(text);
});

test('an editor may indent it or save it as UTF-16', () => {
  const indented = JSON.stringify(JSON.parse(text), null, 2);
  expect(readBackupFile(encode(indented, 'utf16le', { addBOM: true }))).toEqual(whole);
});

test.each([
  ['cut short', text.slice(0, -20), 'damagedBackup'],
  ['with a digit changed', text.replace('4400', '4500'), 'damagedBackup'],
  ['with an impossible record', holding([{ ...everyKind[2], name: '' }]), 'damagedBackup'],
  ['with one record twice', holding([everyKind[2]!, everyKind[2]!]), 'damagedBackup'],
  ['with its version spoiled', changed({ version: '1' }), 'damagedBackup'],
  ['of a newer format', changed({ version: 2, records: 'anything' }), 'newerBackup'],
  ['with newer records', holding([{ schemaVersion: 2 }]), 'newerBackup'],
  ['of other JSON', '{"shifts":[]}', 'notABackup'],
  ['of CSV', 'date,start,end', 'notABackup'],
])('a file %s is refused', (_, file, problem) => {
  expect(readBackupFile(utf8(file))).toEqual({ ok: false, problem });
});

test('brackets and quotes in a note are only text', () => {
  const note = `\\"${'[{'.repeat(249)}`;
  const records = [newShift({ id: 'a', workplaceId: 'b', start: 1_799_172_000, end: null, note })];
  expect(readBackupFile(utf8(holding(records)))).toEqual({ ok: true, value: { savedAt, records } });
});
