import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx, type WriteOptions } from 'hucre/xlsx';

import { outcome, read, summary } from '../testing/reading';

const columns = [{ numFmt: 'dd/mm/yyyy' }, { numFmt: 'h:mm' }, { numFmt: 'h:mm' }];
const header = ['תאריך', 'כניסה', 'יציאה'];
/** Excel's serial numbers: 46392 is 5 January 2027. */
const january = { name: 'ינואר', columns, rows: [['שעות'], header, [46392, 20 / 24, 6 / 24]] };
const NIGHT = '2027-01-05 20:00 > 2027-01-06 06:00';

const workbook = async (options: WriteOptions) => new Uint8Array(await writeXlsx(options));

test('date and time cells', async () => {
  expect(await summary(await workbook({ sheets: [january] }))).toEqual([NIGHT]);
});

test('the same numbers with no format', async () => {
  const sheets = [{ name: 'a', rows: january.rows }];
  expect(await summary(await workbook({ sheets }))).toEqual([NIGHT]);
});

test("an old Mac's calendar, which starts in 1904", async () => {
  const sheets = [{ ...january, rows: [header, [46392 - 1462, 20 / 24, 6 / 24]] }];
  expect(await summary(await workbook({ sheets, dateSystem: '1904' }))).toEqual([NIGHT]);
});

test('every shown sheet with a header is read, and a bad row names its sheet', async () => {
  const file = await workbook({
    sheets: [
      { name: 'סיכום', rows: [['סה"כ', 10]] },
      january,
      { name: 'פברואר', rows: [header, ['30/02/2027', '8:00', '16:00']] },
      { name: 'ישן', hidden: true, rows: [header, ['1/1/2026', '8:00', '16:00']] },
    ],
  });
  const { shifts, problems } = await read(file);
  expect(shifts).toHaveLength(1);
  expect(problems).toEqual([{ sheet: 'פברואר', line: 2, code: 'notADate', value: '30/02/2027' }]);
});

test("a sheet's name gives its dates their year", async () => {
  const sheets = [{ name: 'ינואר 2027', rows: [header, ['5/1', '20:00', '6:00']] }];
  expect(await summary(await workbook({ sheets }))).toEqual([NIGHT]);
});

test("a stray cell in the sheet's last column", async () => {
  const parts = unzipSync(await workbook({ sheets: [january] }));
  const path = 'xl/worksheets/sheet1.xml';
  const stray = '<row r="9000"><c r="XFD9000"><v>1</v></c></row></sheetData>';
  parts[path] = strToU8(strFromU8(parts[path]!).replace('</sheetData>', stray));
  expect(await summary(zipSync(parts))).toEqual([NIGHT]);
});

test('a date merged down over two shifts', async () => {
  const rows = [header, ['5/1/27', '7:00', '12:00'], [null, '13:00', '18:00']];
  const merges = [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }];
  expect(await summary(await workbook({ sheets: [{ name: 'a', rows, merges }] }))).toEqual([
    '2027-01-05 07:00 > 2027-01-05 12:00',
    '2027-01-05 13:00 > 2027-01-05 18:00',
  ]);
});

test('a small file that unpacks past the limit', async () => {
  const parts = unzipSync(await workbook({ sheets: [january] }));
  const file = zipSync({ ...parts, 'xl/sharedStrings.xml': strToU8(' '.repeat(21 << 20)) });
  expect(file.length).toBeLessThan(100_000);
  expect(await outcome(file)).toBe('tooLargeUnpacked');
});

test('a workbook with a password', async () => {
  const file = await workbook({ sheets: [january], encryption: { password: 'x', spinCount: 1 } });
  expect(await outcome(file)).toBe('unreadableWorkbook');
});
