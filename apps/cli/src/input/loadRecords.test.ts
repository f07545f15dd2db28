import { writeBackupFile } from '@shiftpay/sheets/backup';
import { payWorkbook } from '@shiftpay/sheets/xlsx';

import { nightRecords, nightShift } from '../testing/nightRecords';
import { HEADER, needed, NIGHT, payslip, payslips, refusal, shiftpay } from '../testing/shiftpay';

const BACKUP = writeBackupFile(nightRecords, new Date(0));

test('every bad row is listed with its file, line and cause', async () => {
  const rows = 'Cafe,2027-02-30,8:00,16:00\nCafe,2027-03-26,02:30,08:00\n';
  const { err, code } = await payslip(NIGHT + rows, ...needed);
  expect([code, ...err.trim().split('\n')]).toEqual([
    1,
    expect.stringContaining('hours, line 3: "2027-02-30" is not a date'),
    expect.stringContaining('hours, line 4: the time "02:30" does not exist'),
  ]);
});

test('an assumed order of dates is told, until it is given', async () => {
  const sheet = 'date,in,out\n01/02/2027,8,16';
  expect((await payslip(sheet, ...needed)).err).toContain('"01/02/2027" as 2027-02-01');
  const { out, err } = await payslip(sheet, ...needed, '--dates', 'month-first');
  expect([JSON.parse(out)[0].month, err]).toEqual(['2027-01', '']);
});

test('--columns reads a file with no header', async () => {
  const args = [...needed, '--columns', 'skip,date,start-end'];
  expect(await payslips('x,2027-01-05,20-6', ...args)).toMatchObject([{ gross: '440.00' }]);
});

test('--workplace and --month pick among the payslips', async () => {
  const sheet = `${NIGHT}Café B,2027-01-07,20:00,23:00\nCafé B,2027-02-04,20:00,22:00\n`;
  expect(await payslips(sheet, ...needed)).toHaveLength(3);
  const only = ['--workplace', 'cafe\u0301  b', '--month', '2027-02'];
  expect(await payslips(sheet, ...needed, ...only)).toMatchObject([{ gross: '80.00' }]);
  expect(await payslip(sheet, ...needed, '--month', '2026-01')).toEqual({
    code: 0,
    out: '[]\n',
    err: 'shiftpay: hours: nothing is logged in 2026-01\n',
  });
});

test('rows that name no workplace, among several that do, are pointed out', async () => {
  const sheet = `${NIGHT}Bar,2027-01-07,20:00,23:00\n,2027-01-10,20:00,23:00`;
  expect((await payslip(sheet, ...needed)).err).toContain('hours, line 4: no workplace is named');
});

test('a backup file needs no options', async () => {
  expect(await payslips(BACKUP)).toMatchObject([{ gross: '440.00', net: '394.81' }]);
});

test("the app's workbook reads back", async () => {
  const row = { workplace: 'Cafe', shift: nightShift, paidSeconds: 36_000, gross: 0, hours: [] };
  const workbook = await payWorkbook([row], []);
  expect(await payslips(workbook, ...needed)).toMatchObject([{ gross: '440.00' }]);
});

test.each([
  [NIGHT, ['--city', '5000'], '--rate 40'],
  [NIGHT, ['--rate', '40'], '--city 5000'],
  [NIGHT, [...needed, '--workplace', 'Bar'], 'it has "Cafe"'],
  [HEADER, needed, 'no shifts'],
  ['date,hours\n2027-01-05,8', needed, 'hours alone are not enough'],
  [BACKUP, ['--rate', '50'], 'leave out --rate'],
  [BACKUP.slice(0, -9), [], 'damaged'],
  [`// my backup\n${BACKUP}`, [], 'damaged'],
])('refusal %#', async (content, args, cause) => {
  expect(await payslip(content, ...args)).toEqual(refusal(cause));
});

test('a file that is not there', async () => {
  expect(await shiftpay('payslip', 'none.csv')).toEqual(refusal('none.csv: no such file'));
});
