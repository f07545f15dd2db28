import { newShift } from '@shiftpay/records';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx } from 'hucre/xlsx';

import { essentials, seeded, shifts } from '../testing/arbitraries';
import { nightPayslip } from '../testing/nightPayslip';
import { at, read } from '../testing/reading';
import { payWorkbook } from './payWorkbook';

const times = { start: at('2027-01-05T20:00+02:00'), end: at('2027-01-06T06:00+02:00') };
const night = {
  workplace: 'Cafe',
  shift: newShift({ id: 'a', workplaceId: 'cafe', ...times, note: '=1+1' }),
  paidSeconds: 36_000,
  gross: 44_000,
  hours: nightPayslip.hours,
};

test('dates and amounts are numbers, text is text, and the sheets run right to left', async () => {
  const file = await payWorkbook([night], [nightPayslip]);
  const [shiftSheet, payslipSheet] = (await readXlsx(file)).sheets;
  const [name, date, , , ...rest] = shiftSheet!.rows[1]!;
  expect([name, date]).toEqual(['Cafe', new Date('2027-01-05T00:00Z')]);
  expect(rest).toEqual([0, 10, 7, 2, 1, 440, '=1+1']);

  const [headers, values] = payslipSheet!.rows;
  expect(
    Object.fromEntries(headers!.map((header, index) => [header, values![index]])),
  ).toMatchObject({
    'שעות בתעריף 125%': 2,
    ברוטו: 440,
    'ביטוח לאומי': 4.58,
    'נטו משוער': 394.81,
  });

  const xml = strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml']!);
  expect(xml).toMatch(/rightToLeft="(1|true)"/);
  expect(xml).toMatch(/fitToPage="(1|true)"/);
  expect(xml).not.toContain('<f>');
});

test('export then import gives the same times, breaks and notes', async () => {
  await fc.assert(
    fc.asyncProperty(shifts, async (list) => {
      const rows = list.map((shift) => ({ ...night, shift }));
      const sheet = await read(await payWorkbook(rows, [nightPayslip]));
      expect(sheet.problems).toEqual([]);
      expect(essentials(sheet.shifts)).toEqual(essentials(list));
    }),
    seeded(80),
  );
}, 60_000);
