import { HEADER, needed, NIGHT, payslip, payslips, refusal, shiftpay } from '../testing/shiftpay';

/** Shifts at the same times on these days of January 2027. */
const january = (days: number[], times: string) =>
  days.map((day) => `Job,2027-01-${day},${times}\n`).join('');
const words = (options: string) =>
  options.split(/(--[a-z-]+)/).flatMap((word) => word.trim() || []);

test.each(['5000', 'Tel Aviv', 'תל אביב יפו'])('prices a ten-hour night in %s', async (city) => {
  expect(await payslips(NIGHT, '--rate', '40', '--city', city)).toMatchObject([
    {
      workplace: 'Cafe',
      month: '2027-01',
      ratesYear: 2026,
      hours: [
        { percent: 100, seconds: 25200, amount: '280.00' },
        { percent: 125, seconds: 7200, amount: '100.00' },
        { percent: 150, seconds: 3600, amount: '60.00' },
      ],
      travel: '0.00',
      additions: '0.00',
      gross: '440.00',
      incomeTax: '0.00',
      nationalInsurance: '4.58',
      healthTax: '14.21',
      pension: '26.40',
      deductions: '0.00',
      net: '394.81',
      warnings: [],
    },
  ]);
});

const tables = january([3, 5, 6, 7, 10, 12, 13, 14, 17, 19, 20, 21, 24, 26, 27, 28, 31], '17,23');

test.each([
  [
    'a guard',
    january([4, 5, 11, 12, 18, 19, 25, 26, 2, 9, 16, 23, 30], '22,6') +
      january([1, 8, 15, 22, 29], '19,7'),
    '--rate 42 --rest-window fri 16:00-sun 04:00 --sabbath-overtime added',
    { gross: '9334.50' },
  ],
  [
    'a second job',
    january([7, 14, 21, 28], '7,15'),
    '--rate 45 --second-job --pension 0',
    { gross: '1440.00', net: '587.95' },
  ],
  ['waiting tables', tables, '--rate 44@2027-01-15 --rate 40', { gross: '4296.00' }],
  [
    'tips that fund the wage',
    tables,
    '--rate 40 --rate 44@2027-01-15 --tips 350 --tips-mode fund-wage',
    { gross: '5950.00' },
  ],
  [
    'a carer',
    january([2, 3, 4, 5, 6, 9, 10, 16, 17, 18, 19, 22, 23, 24, 25, 26, 27, 30, 31], '7,15'),
    '--rate 40 --rest-window fri 00:00-fri 24:00 --sick 2027-01-11..2027-01-13',
    { gross: '6560.00' },
  ],
  [
    'a worker of 17',
    january([3, 4, 5, 6, 7, 10, 11, 12, 13, 14, 17, 18, 19, 20], '15,20'),
    '--rate 31 --born 2009-05-01',
    { net: '2170.00' },
  ],
])('the month of %s', async (_, rows, options, expected) => {
  expect(await payslips(HEADER + rows, '--city', '5000', ...words(options))).toMatchObject([
    expected,
  ]);
});

test.each([
  ['--travel-daily 22,60', { travel: '22.60', gross: '462.60' }],
  ['--travel-daily 30 --travel-pass 25', { travel: '25.00' }],
  ['--travel-monthly 200', { gross: '640.00' }],
  ['--pension-base regular', { pension: '16.80' }],
  ['--pension 7', { pension: '30.80' }],
  ['--pension-start 2027-02-01', { pension: '0.00' }],
  ['--month-start 3', { month: '2027-02' }],
  ['--monthly-addition 60 --monthly-deduction 15', { gross: '500.00', deductions: '15.00' }],
  ['--coordinated-rate 10 --no-pension-credit', { incomeTax: '44.00' }],
  ['--vacation 2027-01-12', { absences: '280.00' }],
  ['--sick 2027-01-12', { absences: '0.00' }],
  ['--sick 2027-01-12 --sick-full-pay', { absences: '280.00' }],
  ['--recuperation 2@2027-01-31 --recuperation-day 450', { gross: '1340.00' }],
])('the night with %s', async (options, expected) => {
  expect(await payslips(NIGHT, ...needed, ...words(options))).toMatchObject([expected]);
});

// 7,000 is taxed at 10%, and a point is worth 242.
test.each([
  ['--points 0', '700.00'],
  ['--points 1', '458.00'],
  ['--points 0 --settlement 2600', '0.00'],
  ['--points 0 --settlement אילת', '0.00'],
  ['--points 0 --settlement-rate 7 --settlement-ceiling 60000', '350.00'],
])('tax on 7,000 with %s', async (options, incomeTax) => {
  const terms = words(`--rate 1000 --city 5000 --pension 0 ${options}`);
  expect(await payslips(HEADER + january([5], '8,15'), ...terms)).toMatchObject([{ incomeTax }]);
});

// On 9 January night falls at about 17:34, and Rabbeinu Tam is at about 18:05.
test.each([
  ['--sabbath-end nightfall', '10.00'],
  ['--sabbath-end rabbeinu-tam', '15.00'],
  ['--rest-window 36h', '15.00'],
  ['--rest-window 36h --rest-rate 200', '20.00'],
])('a quarter of an hour on Saturday evening with %s', async (options, gross) => {
  const sheet = HEADER + january([9], '17:45,18:00');
  expect(await payslips(sheet, ...needed, ...words(options))).toMatchObject([{ gross }]);
});

test('a rate below the minimum wage is warned of', async () => {
  const [{ warnings }] = await payslips(NIGHT, '--rate', '20', '--city', '5000');
  expect(warnings).toEqual([expect.stringContaining('below the minimum wage (20.00 against')]);
});

test.each([
  ['--city Atlantis', '--city'],
  ['--city Kefar', 'one locality'],
  ['--settlement 5000', '--settlement'],
  ['--settlement-rate 7', '--settlement-ceiling'],
  ['--rate 41', 'twice'],
  ['--rate 10001', 'up to 10,000.00'],
  ['--month 2027-13', 'a month such as'],
  ['--points 2.3', 'steps of 0.25'],
  ['--rest-window weekend', 'sky, 36h'],
  ['--travel-daily 1 --travel-monthly 1', 'cannot be used with'],
  ['--born 2029-05-01', 'before the first shift'],
  ['--sick 2026-01-01..2027-06-01', 'a year apart'],
  ['--sick 2027-01-11..2027-01-13 --vacation 2027-01-13', '2027-01-13 is in two absences'],
  ['--rat 40', 'Did you mean'],
])('refuses %s', async (options, cause) => {
  expect(await payslip(NIGHT, ...needed, ...words(options))).toEqual(refusal(cause));
});

test.each([[[]], [['payslip']], [['check']], [['serve']]])(
  '%j --help has examples',
  async (command) => {
    expect(await shiftpay(...command, '--help')).toEqual({
      code: 0,
      out: expect.stringMatching(/Examples:\n +shiftpay /),
      err: '',
    });
  },
);
