import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeBackupFile } from '@shiftpay/sheets/backup';
import { Command } from 'commander';

import { everyKind } from '../../../../packages/sheets/src/testing/everyKind';
import { Refusal } from '../terminal';
import { addInputOptions } from './inputOptions';
import { loadRecords } from './loadRecords';

const folder = mkdtempSync(join(tmpdir(), 'shiftpay-'));
const file = join(folder, 'hours');
afterAll(() => rmSync(folder, { recursive: true }));

const HEADER = 'workplace,date,start,end,break minutes,hours,gross,note\n';
const NIGHT = `${HEADER}Cafe,2027-01-05,20:00,06:00,0,,,\n`;
const BACKUP = writeBackupFile(everyKind, new Date(0));
const needed = ['--rate', '40', '--city', '5000'];

async function load(content: string, ...args: string[]) {
  writeFileSync(file, content);
  const command = addInputOptions(new Command()).exitOverride();
  command.configureOutput({ writeErr() {} }).parse([file, ...args], { from: 'user' });
  let messages = '';
  const host = { out() {}, err: (text: string) => void (messages += text), webRoot: '' };
  return { ...(await loadRecords(file, command, host)), messages };
}

const refusal = (content: string, ...args: string[]) =>
  load(content, ...args).then(
    () => 'accepted',
    (error: Error) => (error instanceof Refusal ? error.lines.join('\n') : error.message),
  );

test('options become dated terms, and what was not given stays out', async () => {
  const { records, messages } = await load(
    NIGHT,
    ...['--rate', '44@2027-01-15', '--rate', '35,40', '--city', '5000', '--points', '3.25'],
    ...['--rest-window', 'fri 16:00-sun 04:00', '--weekly-standard', 'off', '--second-job'],
    ...['--travel-monthly', '200', '--sick', '2027-01-11..2027-01-13', '--tips', '350'],
  );
  expect(records.workplaces[0]!.terms).toStrictEqual([
    {
      from: null,
      set: {
        hourlyRate: 3540,
        weeklyRest: { mode: 'fixed', start: 5 * 86_400 + 16 * 3600, end: 4 * 3600 },
        weeklyStandard: null,
        religiousHolidays: true,
        travelMode: 'monthly',
        travelAmount: 20_000,
        taxRole: 'second',
      },
    },
    { from: '2027-01-15', set: { hourlyRate: 4400 } },
  ]);
  expect(records.taxProfile.terms[0]!.set.creditPoints).toBe(3.25);
  expect(records.absences).toMatchObject([{ type: 'sick', from: '2027-01-11', to: '2027-01-13' }]);
  expect(records.shifts).toMatchObject([{ start: 1_799_172_000, tips: 35_000 }]);
  expect(messages).toBe('');
});

test('every bad row is listed with its file, line and cause', async () => {
  const rows = 'Cafe,2027-02-30,8:00,16:00\nCafe,2027-03-26,02:30,08:00\n';
  expect((await refusal(NIGHT + rows, ...needed)).split('\n')).toEqual([
    expect.stringContaining(`${file}, line 3: "2027-02-30" is not a date`),
    expect.stringContaining(`${file}, line 4: the time "02:30" does not exist`),
  ]);
});

test('an assumed order of dates is told, until it is given', async () => {
  const sheet = 'date,in,out\n01/02/2027,8,16';
  expect((await load(sheet, ...needed)).messages).toContain('"01/02/2027" as 2027-02-01');
  expect((await load(sheet, ...needed, '--dates', 'month-first')).messages).toBe('');
});

test('--columns reads a file with no header', async () => {
  const args = [...needed, '--columns', 'skip,date,start-end'];
  expect((await load('x,2027-01-05,20-6', ...args)).records.shifts).toHaveLength(1);
});

test('--workplace picks one, and the others stay in the records', async () => {
  const two = `${NIGHT}Bar,2027-01-07,20:00,23:00\n`;
  const { records, workplaces } = await load(two, ...needed, '--workplace', 'bar');
  expect(workplaces.map(({ name }) => name)).toEqual(['Bar']);
  expect(records.workplaces).toHaveLength(2);
});

test('a backup file needs no options', async () => {
  expect((await load(BACKUP)).records.shifts.map(({ id }) => id)).toEqual(['night']);
});

test.each([
  [NIGHT, ['--city', '5000'], '--rate 40'],
  [NIGHT, ['--rate', '40'], '--city 5000'],
  [NIGHT, [...needed, '--rate', '41'], 'twice'],
  [NIGHT, ['--rate', '10001'], 'up to 10,000.00'],
  [NIGHT, [...needed, '--month', '2027-13'], 'a month such as'],
  [NIGHT, [...needed, '--points', '2.3'], 'steps of 0.25'],
  [NIGHT, [...needed, '--rest-window', 'weekend'], 'sky, 36h'],
  [NIGHT, [...needed, '--travel-daily', '1', '--travel-monthly', '1'], 'cannot be used with'],
  [NIGHT, [...needed, '--workplace', 'Bar'], 'it has "Cafe"'],
  [HEADER, needed, 'no shifts'],
  ['date,hours\n2027-01-05,8', needed, 'hours alone are not enough'],
  [BACKUP, ['--rate', '50'], 'leave out --rate'],
  [BACKUP.slice(0, -9), [], 'damaged'],
])('refusal %#', async (content, args, cause) => {
  expect(await refusal(content, ...args)).toContain(cause);
});
