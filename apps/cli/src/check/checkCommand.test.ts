import { writeBackupFile } from '@shiftpay/sheets/backup';
import fc from 'fast-check';

import { nightRecords } from '../testing/nightRecords';
import { needed, NIGHT, payslip, refusal, saved, shiftpay } from '../testing/shiftpay';

const slipFile = (slip: string | object) =>
  saved(
    'slip.json',
    typeof slip === 'string' ? slip : JSON.stringify({ month: '2027-01', ...slip }),
  );

function check(slip: string | object, { rows = '', json = true, options = [] } = {}) {
  const files = [saved('hours.csv', NIGHT + rows), '--slip', slipFile(slip)];
  return shiftpay('check', ...files, ...needed, ...options, ...(json ? ['--json'] : []));
}

const verdictOf = ({ out, err }: { out: string; err: string }) => err || JSON.parse(out).verdict;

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

test("the output of payslip --json is a slip, and so are a script's unrounded sums", async () => {
  expect(verdictOf(await check((await payslip(NIGHT, ...needed)).out))).toBe('matches');
  expect(verdictOf(await check({ gross: 440, pension: 26.400000000000002 }))).toBe('matches');
});

describe("the estimate of an absence's pay", () => {
  const options = ['--vacation', '2027-01-12'];

  test('accuses nobody: the worker may have had no days left', async () => {
    expect(JSON.parse((await check({ gross: 440 }, { options })).out)).toMatchObject({
      verdict: 'unexplained',
      shortfall: '0.00',
      findings: [],
      questions: ['absencePay'],
    });
    expect((await check({ gross: 440 }, { options, json: false })).out).toContain(
      'add --absence-pay-owed',
    );
  });

  test('neither hides nor adds to what is short in the hours', async () => {
    const slip = { gross: 400, hours: [{ percent: 100, seconds: 36_000 }] };
    expect(JSON.parse((await check(slip, { options })).out)).toMatchObject({
      verdict: 'underpaid',
      shortfall: '40.00',
    });
  });

  test('counts once it is confirmed', async () => {
    const confirmed = { options: [...options, '--absence-pay-owed'] };
    expect(verdictOf(await check({ gross: 440 }, confirmed))).toBe('underpaid');
  });
});

test('a pension on regular pay is explained', async () => {
  expect(verdictOf(await check({ gross: 440, pension: '16.80' }))).toBe('explained');
});

test('among several workplaces, the slip names its own', async () => {
  const rows = 'Café B,2027-01-07,08:00,10:00';
  expect(verdictOf(await check({ gross: 80, workplace: 'CAFE\u0301 B ' }, { rows }))).toBe(
    'matches',
  );
  expect(await check({ gross: 80, workplace: 'Bar' }, { rows })).toEqual(
    refusal('no workplace "Bar"'),
  );
  expect(await check({ gross: 80 }, { rows })).toEqual(refusal('with --workplace'));
});

test('a backup file is checked by its own terms, once its shifts are past', async () => {
  const backup = saved('backup.json', writeBackupFile(nightRecords, new Date(0)));
  const checkOn = (date: string) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));
    return shiftpay('check', backup, '--slip', slipFile({ gross: 400 }), '--json').finally(() =>
      clock.mockRestore(),
    );
  };
  expect(verdictOf(await checkOn('2027-02-01'))).toBe('underpaid');
  expect(await checkOn('2027-01-01')).toEqual(refusal('in the future'));
});

test('any JSON in any field gives a verdict, or a refusal that names the file', async () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.nat(500), fc.double());
  const line = fc.dictionary(fc.constantFrom('percent', 'seconds', 'hours', 'amount'), value);
  const field = fc.constantFrom('month', 'gross', 'hourlyRate', 'hours', 'incomeTax', 'net');
  const fields = fc.dictionary(field, fc.oneof(value, fc.array(line)), { maxKeys: 2 });
  await fc.assert(
    fc.asyncProperty(fields, async (slip) => {
      const { code, out, err } = await check({ gross: 440, ...slip });
      expect(code === 0 ? out : err).toMatch(/"verdict": "|^shiftpay: slip\.json: /);
    }),
    { seed: 6, numRuns: 200, interruptAfterTimeLimit: 4000 },
  );
});

test.each([
  ['{"month": ', 'not JSON'],
  ['{\n"month": "2027-01",\n}', 'slip.json, line 3: this is not JSON'],
  ['', 'the file is empty'],
  [{ gross: 1, pension: '-26.40' }, 'write it as a positive amount'],
  [{ gross: 1, hours: [{ percent: 100, seconds: null }] }, 'hours[0] needs'],
  [{ gross: 1, hours: [{ percent: 1.25, seconds: 60 }] }, 'write 125% as 125'],
  ['[]', 'expected one payslip'],
  [{}, 'gross is missing'],
  [{ gross: 'lots' }, 'gross is "lots"'],
  [{ gross: -1 }, 'gross is out of range'],
  [{ gross: 1, month: '1/27' }, 'write the month'],
  [{ gross: 1, hours: [7] }, 'hours[0] needs'],
  [{ gross: 1, month: '2026-01' }, 'nothing is logged'],
])('refuses %j', async (slip, message) => {
  expect(await check(slip)).toEqual(refusal(message));
});

test('an overlap is pointed to in place of a verdict', async () => {
  const { code, err } = await check({ gross: 1 }, { rows: 'Cafe,2027-01-05,15:00,21:00' });
  expect([code, err]).toEqual([1, expect.stringContaining('shifts overlap 2027-01-05')]);
});
