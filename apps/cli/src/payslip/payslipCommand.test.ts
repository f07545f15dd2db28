import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { run } from '../program';

const folder = mkdtempSync(join(tmpdir(), 'shiftpay-'));
const file = join(folder, 'hours.csv');
writeFileSync(
  file,
  'workplace,date,start,end,break minutes,hours,gross,note\nCafe,2027-01-05,20:00,06:00,0,,,\n',
);
afterAll(() => rmSync(folder, { recursive: true }));

async function payslip(...options) {
  const result = { out: '', err: '' };
  const host = {
    out: (text) => (result.out += text),
    err: (text) => (result.err += text),
    webRoot: '',
  };
  const code = await run(['payslip', file, '--rate', '40', '--json', ...options], host);
  return { ...result, code };
}

test.each(['5000', 'Tel Aviv', 'תל אביב יפו'])('prices a ten-hour night in %s', async (city) => {
  const { out, code } = await payslip('--city', city);
  expect(code).toBe(0);
  expect(JSON.parse(out)).toMatchObject([
    {
      workplace: 'Cafe',
      month: '2027-01',
      ratesYear: 2026,
      hours: [
        { percent: 100, seconds: 25200, amount: '280.00' },
        { percent: 125, seconds: 7200, amount: '100.00' },
        { percent: 150, seconds: 3600, amount: '60.00' },
      ],
      gross: '440.00',
      net: '394.81',
      warnings: [],
    },
  ]);
});

test.each([
  ['--city', 'Atlantis'],
  ['--city', 'Kefar'],
  ['--settlement', '5000'],
])('refuses %s %s', async (flag, text) => {
  expect(await payslip('--city', '5000', flag, text)).toEqual({
    code: 1,
    out: '',
    err: expect.stringContaining(flag),
  });
});
