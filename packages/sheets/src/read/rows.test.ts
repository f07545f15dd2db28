import { breakSeconds } from '../testing/arbitraries';
import { at, outcome, read, summary } from '../testing/reading';

const sheet = (...rows: string[]) =>
  ['date,start,end,break minutes,hours,note', ...rows].join('\n');

describe('dates', () => {
  test.each([
    '2027-01-05',
    '2027/1/5',
    '20270105',
    '05/01/2027',
    '5.1.27',
    '5-1-2027',
    '05-Jan-27',
    '"Tuesday, January 5th, 2027"',
    "יום ג' 5 בינואר 2027",
    '2027-01-05 00:00:00',
    '46392',
  ])('%s', async (date) => {
    expect(await summary(sheet(`${date},8:00,16:00`))).toEqual([
      '2027-01-05 08:00 > 2027-01-05 16:00',
    ]);
  });

  test('day first when nothing tells, and it says so', async () => {
    expect((await read(sheet('01/02/2027,8,16'))).dates).toEqual({
      order: 'dayFirst',
      settled: false,
      example: { text: '01/02/2027', date: '2027-02-01' },
    });
  });

  test('one date settles the whole file', async () => {
    const [first] = await summary(sheet('01/02/2027,8,16', '01/13/2027,8,16'));
    expect(first).toBe('2027-01-02 08:00 > 2027-01-02 16:00');
  });

  test('so does a weekday', async () => {
    const { dates } = await read('day,date,in,out\nTue,01/05/2027,8,16');
    expect(dates).toMatchObject({ order: 'monthFirst', settled: true });
  });

  test('the worker can switch the order', async () => {
    const [first] = await summary(sheet('01/02/2027,8,16'), { dateOrder: 'monthFirst' });
    expect(first).toBe('2027-01-02 08:00 > 2027-01-02 16:00');
  });

  test('a file in both orders has bad rows', async () => {
    const file = sheet('13/01/2027,8,16', '01/14/2027,8,16');
    expect(await summary(file)).toContain('line 3: notADate');
  });
});

describe('dates that lean on the title', () => {
  const under = async (title: string, ...dates: string[]) => {
    const lines = await summary(`${title}\n${sheet(...dates.map((date) => `${date},8:00,16:00`))}`);
    return lines.map((line) => line.replace(/ 08:00.*|^line \d+: /, ''));
  };

  test.each([
    [
      'דוח שעות לחודש ינואר 2027',
      ['30/12', '5.1', '01.02'],
      ['2026-12-30', '2027-01-05', '2027-02-01'],
    ],
    ['סיכום שעות 2027', ['5/1', '25/12'], ['2027-01-05', '2027-12-25']],
    ['January 2027', ['1/5', '1/13'], ['2027-01-05', '2027-01-13']],
    ['חודש 01/2027,הופק ב-03/02/2027', ['ג - 05', '31'], ['2027-01-05', '2027-01-31']],
    ['21/12/2026 - 20/01/2027', ['21', '31', '5'], ['2026-12-21', '2026-12-31', '2027-01-05']],
  ])('%s', async (title, dates, expected) => {
    expect(await under(title, ...dates)).toEqual(expected);
  });

  test.each([
    ['the day that it was printed', 'הופק ב-03/02/2027', ['5/1'], 'noYear'],
    ['a month far from the date', 'ינואר 2027', ['15/9'], 'noYear'],
    ['a weekday that does not fit', 'ינואר 2027', ['א - 05'], 'notADate'],
    ['a day that the month lacks', 'פברואר 2027', ['30'], 'notADate'],
    ['a year over days alone', 'שעות 2027', ['5'], 'notADate'],
    ['days that run into another month', 'ינואר 2027', ['28', '31', '2'], 'notADate'],
  ])('%s settles nothing', async (_, title, dates, code) => {
    expect(await under(title, ...dates)).toEqual(dates.map(() => code));
  });

  test('a total that looks like a year is no title', async () => {
    const file = `ינואר 2027\n${sheet('סה"כ ינואר,,,,2040', '1/2,8:00,16:00')}`;
    expect(await summary(file)).toEqual(['2027-02-01 08:00 > 2027-02-01 16:00']);
  });
});

describe('times', () => {
  test.each([
    ['8:00 PM', '6:00 a.m.', '2027-01-05 20:00 > 2027-01-06 06:00'],
    ['12:00 AM', '12:00 PM', '2027-01-05 00:00 > 2027-01-05 12:00'],
    ['0800', '1630', '2027-01-05 08:00 > 2027-01-05 16:30'],
    ['8.30', '16.45', '2027-01-05 08:30 > 2027-01-05 16:45'],
    ['16:00', '24:00', '2027-01-05 16:00 > 2027-01-06 00:00'],
    ['16', '0', '2027-01-05 16:00 > 2027-01-06 00:00'],
    ['08:00:15', '*16:00:45', '2027-01-05 08:00:15 > 2027-01-05 16:00:45'],
    ['0.333333333', '0.6875', '2027-01-05 08:00 > 2027-01-05 16:30'],
    ['08:00', '2027-01-07 08:00', '2027-01-05 08:00 > 2027-01-07 08:00'],
    ['08:00', '09:00 06/01/2027', '2027-01-05 08:00 > 2027-01-06 09:00'],
    ['08:00', '08:00', '2027-01-05 08:00 > 2027-01-06 08:00'],
  ])('%s to %s', async (start, end, expected) => {
    expect(await summary(sheet(`2027-01-05,${start},${end}`))).toEqual([expected]);
  });

  test('a night is as long as the time that passed when the clocks change', async () => {
    const { shifts } = await read(sheet('2027-03-25,22:00,06:00', '2027-10-30,22:00,06:00'));
    expect(shifts.map(({ start, end }) => (end - start) / 3600)).toEqual([7, 9]);
  });

  test('the repeated autumn hour is the first, with a notice', async () => {
    const { shifts, notices } = await read(sheet('2027-10-31,01:30,08:00'));
    expect(shifts[0]!.start).toBe(at('2027-10-31T01:30+03:00'));
    expect(notices).toEqual([{ sheet: null, line: 2, code: 'repeatedHour', value: '01:30' }]);
  });

  test('a second pair of times is a second shift', async () => {
    const file =
      'תאריך,כניסה 1,יציאה 1,כניסה 2,יציאה 2\n5/1/27,7:00,12:00,13:00,18:00\n6/1/27,7,12,,';
    expect(await summary(file)).toEqual([
      '2027-01-05 07:00 > 2027-01-05 12:00',
      '2027-01-05 13:00 > 2027-01-05 18:00',
      '2027-01-06 07:00 > 2027-01-06 12:00',
    ]);
  });
});

describe('breaks', () => {
  test.each([
    ['break minutes', '30', 30],
    ['Break (min)', '30.0', 30],
    ['דקות הפסקה', '0:45', 45],
    ['Break (hours)', '"0,33"', 20],
    ['הפסקה', '0.5', 30],
    ['הפסקה', '45', 45],
    ['הפסקה', '0.25', 15],
    ['הפסקה', '0.45', 45],
    ['Break (hours)', '1.3', 90],
    ['הפסקה', '0.020833', 30],
    ['הפסקה', 'חצי שעה', 30],
    ['break minutes', '3.0E+01', 30],
    ['Breaks', '0.5h (12:00 to 12:30)', 30],
    ['Lunch allowance', '35', 0],
    ['הפסקה ללא תשלום', "20 דק'", 20],
    ['Paid break', '15', 0],
    ['Hours excl. breaks', '8', 0],
  ])('%s: %s', async (header, cell, minutes) => {
    const { shifts } = await read(`date,start,end,${header}\n2027-01-05,8,16,${cell}`);
    expect(shifts[0]!.breakMinutes).toBe(minutes);
  });

  test('0.30 is decimal beside a break that can only be', async () => {
    const { shifts } = await read('date,in,out,break\n5/1/27,8,16,0.30\n6/1/27,8,16,0.75');
    expect(shifts.map(({ breakMinutes }) => breakMinutes)).toEqual([18, 45]);
  });

  test("the column's total does not turn hours into minutes", async () => {
    const { shifts } = await read('date,in,out,break\n5/1/27,8,16,1\nTotal,,,22');
    expect(shifts[0]!.breakMinutes).toBe(60);
  });

  test.each([
    ['in,lunch out,lunch in,out', '22:00,1:00,1:30,7:00', [1800]],
    [
      'in,break 1 start,break 1 end,break 2 start,break 2 end,out',
      '8,10,10:15,13,13:30,17',
      [2700],
    ],
    ['כניסה,יציאה להפסקה,כניסה מהפסקה,יציאה', '8,12:00,12:20,17', [1200]],
    ['in,out,in,out,break minutes', '8:00,8:20,9:00,17:00,30', [0, 1800]],
    ['in,out,in,out,break start,break end', '7,13,14,18,15:00,15:10', [0, 600]],
  ])('%s', async (headers, cells, seconds) => {
    const { shifts } = await read(`date,${headers}\n2027-01-05,${cells}`);
    expect(shifts.map(breakSeconds)).toEqual(seconds);
  });

  test('a break with its own times keeps its place', async () => {
    const { shifts } = await read('date,in,out,break start,break end\n2027-01-05,22,6,1:00,1:30');
    expect(shifts[0]!.breaks).toEqual([
      { start: at('2027-01-06T01:00+02:00'), end: at('2027-01-06T01:30+02:00'), paid: false },
    ]);
  });
});

describe('bad rows', () => {
  test.each([
    ['2027-02-30,8:00,16:00', 'notADate'],
    ['soon,8:00,16:00', 'notADate'],
    ['05/01,8:00,16:00', 'noYear'],
    [',8:00,16:00', 'noDate'],
    ['2012-12-31,8:00,16:00', 'dateOutOfRange'],
    ['2027-01-05,,16:00', 'noStart'],
    ['2027-01-05,8:00,', 'noEnd'],
    ['2027-01-05,25:00,16:00', 'notATime'],
    ['2027-01-05,8.5,16', 'notATime'],
    ['2027-01-05,16,0.3', 'notATime'],
    [`2027-01-05,${'0'.repeat(9000)}x,16`, 'notATime'],
    ['2027-01-05,morning,evening', 'notATime'],
    ['2027-03-26,02:30,08:00', 'skippedHour'],
    ['2027-01-05,8:00,2027-01-04 16:00', 'endBeforeStart'],
    ['2027-01-05,8:00,2027-03-04 16:00', 'tooLong'],
    ['2027-01-05,8:00,16:00,-5', 'notABreak'],
    ['2027-01-05,8:00,9:00,60', 'breakTooLong'],
    [`2027-01-05,8:00,9:00,,,${'א'.repeat(501)}`, 'noteTooLong'],
    ['"2027-01-05,8,16', 'unreadableRow'],
    ['2027-01-05;8:00;16:00', 'unreadableRow'],
    ['2027-01-05,8:00,9:00,,,"open\n2027-01-07,8:00,9:00', 'unreadableRow'],
  ])('%#: %s', async (row, code) => {
    const file = sheet('2027-01-03,8:00,16:00,,,"two\nlines"', '', '2027-01-04,8:00,16:00', row);
    expect((await summary(file)).slice(2)).toEqual([`line 6: ${code}`]);
  });
});

describe('notices', () => {
  test.each([
    [['2027-01-05,8:00,16:00,30,5'], 'hoursDiffer', 1],
    [['2027-01-05,,,,8'], 'hoursOnly', 0],
    [['2027-01-05,8:00,8:00'], 'fullDay', 1],
    [['2027-01-05,8:00,2027-01-09 8:00'], 'veryLong', 1],
    [['2027-01-05,8:00,16:00', '5/1/27,8,16'], 'repeatedRow', 1],
  ])('%j', async (rows, code, shiftCount) => {
    const { shifts, notices } = await read(sheet(...rows));
    expect(notices.map((notice) => notice.code)).toEqual([code]);
    expect(shifts).toHaveLength(shiftCount);
  });
});

describe('whole files', () => {
  test.each([
    ['nothing', '', 'empty'],
    ['a PDF', '%PDF-1.7\n', 'notATable'],
    ['a cut workbook', 'PK\x03\x04 and no more', 'unreadableWorkbook'],
    ['a web page named .xls', '<html><table><tr><td>date', 'unreadableWorkbook'],
    ['one endless line', sheet('"a"b,'.repeat(50_000)), 'notATable'],
    ['past 20 MB', new Uint8Array(20 * 1024 * 1024 + 1), 'tooLarge'],
    ['past 100,000 rows', sheet('2027-01-05,8,16\n'.repeat(100_200)), 'tooManyRows'],
  ])('%s', async (_, file, problem) => {
    expect(await outcome(file)).toBe(problem);
  });

  test('notes of many lines stay whole all through a long file', async () => {
    const note = Array(100).fill('a, b').join('\n');
    const dates = Array.from({ length: 1500 }, (_, day) => new Date(Date.UTC(2020, 0, 1 + day)));
    const rows = dates.map((date) => `\ufeff${date.toJSON().slice(0, 10)},8:00,16:00,,,"${note}"`);
    const { shifts, problems } = await read(sheet(...rows));
    expect(problems).toEqual([]);
    expect(shifts).toMatchObject(dates.map((_, index) => ({ note, line: 2 + 100 * index })));
  });

  test('progress only goes up', async () => {
    const shares: number[] = [];
    await read(sheet('2027-01-05,,\n'.repeat(1200)), { onProgress: (at) => void shares.push(at) });
    expect(shares.length).toBeGreaterThan(2);
    expect(shares).toEqual([...shares].sort());
  });
});

test('one workplace stays one, however its name is typed or left out', async () => {
  const rows = ['Café', 'cafe\u0301 ', 'CAFÉ.', 'Ｃａｆé', 'Café\0\0', ''].map(
    (name, day) => `${name},2027-01-1${day},8,16`,
  );
  const { shifts } = await read(['job,date,in,out', ...rows].join('\n'));
  expect(shifts.map(({ workplace }) => workplace)).toEqual(Array(6).fill('Café'));
});
