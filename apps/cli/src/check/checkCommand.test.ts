import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { run } from '../program';

const folder = mkdtempSync(join(tmpdir(), 'shiftpay-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function check(slip, { rows = '2027-01-05,20:00,06:00', json = true } = {}) {
  const [hours, slipFile] = [join(folder, 'hours.csv'), join(folder, 'slip.json')];
  writeFileSync(hours, `date,start,end\n${rows}\n`);
  writeFileSync(
    slipFile,
    typeof slip === 'string' ? slip : JSON.stringify({ month: '2027-01', ...slip }),
  );
  const result = { out: '', err: '' };
  const host = {
    out: (text) => (result.out += text),
    err: (text) => (result.err += text),
    webRoot: '',
  };
  const code = await run(
    [
      'check',
      hours,
      '--slip',
      slipFile,
      '--rate',
      '40',
      '--city',
      '5000',
      ...(json ? ['--json'] : []),
    ],
    host,
  );
  return { ...result, code };
}

test('a right payslip matches', async () => {
  const { out, code } = await check({ gross: 440, net: '394.81' });
  expect([code, JSON.parse(out)]).toMatchObject([
    0,
    { verdict: 'matches', shortfall: '0.00', findings: [] },
  ]);
});

test('ten hours at the plain rate are 40 short', async () => {
  const slip = { gross: '400.00', hours: [{ percent: 100, seconds: 36_000 }] };
  expect(JSON.parse((await check(slip)).out)).toMatchObject({
    verdict: 'underpaid',
    shortfall: '40.00',
    findings: [{ cause: 'dailyOvertime', dates: ['2027-01-05'] }],
  });
  expect((await check(slip, { json: false })).out).toContain(
    'daily overtime is not paid in full (40.00) 2027-01-05',
  );
});

test.each([
  ['{"month": ', 'not JSON'],
  ['[]', 'expected one payslip'],
  [{}, 'gross is missing'],
  [{ gross: 'lots' }, 'gross is "lots"'],
  [{ gross: -1 }, 'gross is out of range'],
  [{ gross: 1, month: '1/27' }, 'write the month'],
  [{ gross: 1, hours: [7] }, 'hours[0] needs'],
  [{ gross: 1, month: '2026-01' }, 'nothing is logged'],
])('refuses %j', async (slip, message) => {
  expect(await check(slip)).toEqual({ code: 1, out: '', err: expect.stringContaining(message) });
});

test('an overlap is pointed to in place of a verdict', async () => {
  const { code, err } = await check(
    { gross: 1 },
    { rows: '2027-01-05,08:00,16:00\n2027-01-05,15:00,18:00' },
  );
  expect([code, err]).toEqual([1, expect.stringContaining('shifts overlap 2027-01-05')]);
});
