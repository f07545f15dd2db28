import {
  LATER,
  absence,
  allConfirmed,
  at,
  changed,
  employerSlip,
  hours,
  roster,
  shift,
  shiftsOn,
  worker,
} from '../testing/worker';
import { checkSlip } from './checkSlip';

const byRate = (all) =>
  Object.entries(all).map(([percent, count]) => ({
    rate: Number(percent) * 100,
    seconds: hours(count),
    amount: null,
  }));
const check = (records, slip, answers = {}) =>
  checkSlip(records, employerSlip({ answers, ...slip }), LATER);
const ids = ({ findings }) => findings.map(({ id }) => id);

/** Ten days of 8 hours at 40: 3,200.00. */
const tenDays = shiftsOn('2027-01', [4, 5, 6, 7, 11, 12, 13, 14, 25, 26], '08:00 16:00');
const plain = worker(tenDays);

test.each([
  [320_000, 'matches'],
  [319_800, 'matches'],
  [319_000, 'unexplained'],
  [330_000, 'unexplained'],
])('a gross of %d: %s', (gross, verdict) => {
  expect(check(plain, { gross }, allConfirmed).verdict).toBe(verdict);
});

test('breaks are a question until the worker answers, and then a fault or a gap in the log', () => {
  const slip = { gross: 300_000, hours: byRate({ 100: 75 }) };
  expect(check(plain, slip)).toMatchObject({
    verdict: 'unexplained',
    questions: ['noBreaks'],
    findings: [],
    shortfall: 0,
  });
  expect(check(plain, { ...slip, answers: { noBreaks: true } })).toMatchObject({
    verdict: 'underpaid',
    shortfall: 20_000,
    findings: [{ id: 'breaksNotTaken', value: 30, amount: 20_000 }],
  });
  expect(check(plain, { ...slip, answers: { noBreaks: false } })).toMatchObject({
    verdict: 'explained',
    findings: [{ kind: 'log' }],
  });
});

test('a bare short gross asks before it accuses', () => {
  const asked = check(plain, { gross: 291_234 });
  expect(asked).toMatchObject({ verdict: 'unexplained', questions: ['noBreaks', 'payMonth'] });
  expect(
    check(plain, { gross: 291_234, answers: { noBreaks: true, payMonth: true } }),
  ).toMatchObject({
    verdict: 'underpaid',
    shortfall: 28_766,
    findings: [{ id: 'unknownCause' }],
    typeNext: ['hours', 'hourlyRate', 'travel'],
  });
});

test('the right hours at less pay, after a raise, may be another pay month', () => {
  // January has 21 such days, and so has 18 December to 17 January: 10 at 40 and 11 at 44.
  const shifts = roster('2026-12-01', '2027-01-31', '08:00 16:00');
  const raised = worker(shifts, changed({ hourlyRate: 4400 }, '2027-01-01'));
  expect(check(raised, { gross: 707_200, hours: byRate({ 100: 168 }) })).toMatchObject({
    verdict: 'unexplained',
    questions: ['payMonth'],
  });
});

test('a missing shift among equals says that others fit too', () => {
  const found = check(plain, { gross: 288_000, hours: byRate({ 100: 72 }) }, allConfirmed);
  expect(found).toMatchObject({
    verdict: 'underpaid',
    shortfall: 32_000,
    equallyLikely: [['missingShift']],
  });
  expect(found.findings[0].shifts).toMatchObject([{ before: { gross: 32_000 }, after: null }]);
});

test('an old rate and unpaid travel are found together', () => {
  const terms = [
    { from: null, set: { hourlyRate: 4000, travelAmount: 2000 } },
    { from: '2027-01-10', set: { hourlyRate: 4400 } },
  ];
  const found = check(worker(tenDays, { job: { terms } }), {
    gross: 320_000,
    hours: byRate({ 100: 80 }),
    travel: 0,
  });
  expect(found).toMatchObject({
    verdict: 'underpaid',
    shortfall: 39_200,
    findings: [
      { id: 'missingTravel', amount: 20_000 },
      { id: 'lowerRate', amount: 19_200, value: 4000 },
    ],
  });
});

test('travel paid short may be a monthly pass', () => {
  const found = check(worker(tenDays, { terms: { travelAmount: 2000 } }), {
    gross: 335_000,
    travel: 15_000,
  });
  expect(found).toMatchObject({ verdict: 'unexplained', questions: ['dailyTravel'] });
});

test('five minutes a shift is the clocks, and six is not', () => {
  const cut = (minutes) =>
    check(
      plain,
      {
        gross: 320_000 - Math.round((minutes * 4000) / 6),
        hours: byRate({ 100: 80 - minutes / 6 }),
      },
      allConfirmed,
    );
  expect(cut(5).verdict).toBe('unexplained');
  expect(ids(cut(5))).toContain('clocksDiffer');
  expect(cut(6)).toMatchObject({ verdict: 'underpaid', shortfall: 4000 });
});

test('the legal rate under a better one that the worker entered is explained', () => {
  const sabbath = worker([shift('2027-01-09 08:00 14:00')], { terms: { restRate: 20_000 } });
  expect(check(sabbath, { gross: 36_000 })).toMatchObject({
    verdict: 'explained',
    findings: [
      { id: 'legalRestRate', amount: 12_000, belowEnteredTerm: true, adopt: { restRate: 15_000 } },
    ],
  });
});

test("the app's own estimate of a day's leave is asked about", () => {
  const records = worker([...tenDays, absence('vacation', '2027-01-18')]);
  expect(check(records, { gross: 348_700, hours: byRate({ 100: 80 }) }).questions).toContain(
    'absencePay',
  );
});

test('insurance from a 17-year-old is a finding', () => {
  const found = check(worker(tenDays, { birthDate: '2009-05-01' }), {
    gross: 320_000,
    nationalInsurance: 3328,
    healthTax: 10_336,
  });
  expect(found).toMatchObject({
    verdict: 'unexplained',
    findings: [{ id: 'insuranceNotOwed', kind: 'fault', amount: 13_664 }],
  });
});

test('top-rate tax asks whether this is the main job', () => {
  const slip = { gross: 320_000, incomeTax: 150_400 };
  expect(check(plain, slip)).toMatchObject({ questions: ['mainJob'], findings: [] });
  expect(check(plain, { ...slip, answers: { mainJob: true } }).findings).toMatchObject([
    { id: 'topRateTax', kind: 'fault' },
  ]);
  expect(check(plain, { ...slip, answers: { mainJob: false } })).toMatchObject({
    verdict: 'explained',
    findings: [{ adopt: { taxRole: 'second' } }],
  });
});

test('says how many points the employer uses', () => {
  // 320.00 of tax, less 67.20 for the pension, less one point of 242.00.
  expect(check(plain, { gross: 320_000, incomeTax: 1080 })).toMatchObject({
    verdict: 'explained',
    findings: [{ id: 'creditPoints', value: 1 }],
  });
});

test.each([
  ['overlap', [...tenDays, shift('2027-01-04 15:00 18:00')], LATER],
  ['runningShift', [...tenDays, shift('2027-01-27 08:00')], at('2027-01-27 09:00')],
  ['futureShift', tenDays, at('2027-01-20 09:00')],
  ['nothingLogged', [], LATER],
])('there is no verdict with %s', (reason, shifts, now) => {
  expect(checkSlip(worker(shifts), employerSlip({ gross: 1000 }), now)).toMatchObject({
    verdict: null,
    blocked: { reason },
  });
});
