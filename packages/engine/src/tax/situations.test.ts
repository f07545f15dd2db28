import { changeFrom, decimalText } from '..';
import { JOB, earned, january, slipOf, worker, workplace } from '../testing/worker';

const noPension = (options = {}) => ({ ...options, terms: { pensionRate: 0, ...options.terms } });
const slipOn = (month, shekels, options) =>
  slipOf(worker([earned(month, shekels)], noPension(options)), month);
const shown = (...figures) => figures.map(({ amount }) => decimalText(amount)).join(' ');
const taxIn = (records, ...months) =>
  shown(...months.map((month) => slipOf(records, month).incomeTax));

test.each([
  ['2025-06', 20_000, '2995.00', 2025],
  ['2026-06', 20_000, '2681.50', 2026],
  ['2027-06', 20_000, '2681.50', 2026],
  ['2019-06', 20_000, '2995.00', 2024],
  ['2026-06', 70_000, '23070.80', 2026],
])('in %s, %d is taxed %s at the rates of %d', (month, gross, tax, ratesYear) => {
  const slip = slipOn(month, gross);
  expect([shown(slip.incomeTax), slip.ratesYear]).toEqual([tax, ratesYear]);
});

const insured = (insuranceClass) => ({ tax: { insuranceClass } });

test.each([
  ['2024-12', {}, '203.55 357.08'],
  ['2025-01', {}, '251.69 370.83'],
  ['2025-02', {}, '251.69 371.07'],
  ['2026-06', {}, '240.90 367.56'],
  ['2026-06', { birthDate: '2008-06-02' }, '0.00 0.00'],
  ['2026-07', { birthDate: '2008-06-02' }, '240.90 367.56'],
  ['2026-06', { birthDate: '1958-01-01' }, '165.56 367.56'],
  ['2026-06', { birthDate: '1956-01-01' }, '0.00 0.00'],
  ['2026-06', insured('womanPastRetirementAge'), '171.92 367.56'],
  ['2026-06', insured('disabilityPension'), '0.00 367.56'],
  ['2026-06', insured('oldAgePension'), '0.00 0.00'],
])('insurance and health tax on 10,000 in %s, for %j', (month, options, expected) => {
  const slip = slipOn(month, 10_000, options);
  expect(shown(slip.nationalInsurance, slip.healthTax)).toBe(expected);
});

test.each([
  [{ taxRole: 'second' }, '1410.00 210.00 155.10'],
  [{ taxRole: 'coordinated', coordinatedTaxRate: 1000 }, '300.00 210.00 155.10'],
  // The main job's 6,000 leaves 1,703 of the reduced band.
  [
    { taxRole: 'coordinated', coordinatedTaxRate: 1000, insuranceCoordinated: true },
    '300.00 108.50 122.06',
  ],
])('a second job of 3,000 with %j', (terms, expected) => {
  const second = workplace({ pensionRate: 0, ...terms }, { id: 'second' });
  const records = worker([earned('2026-06', 6000, JOB), second, earned('2026-06', 3000, 'second')]);
  const slip = slipOf(records, '2026-06', 'second');
  expect(shown(slip.incomeTax, slip.nationalInsurance, slip.healthTax)).toBe(expected);
});

test('the pension credit can be switched off, and pension can stop at the average wage', () => {
  const terms = { pensionRate: 600, pensionCapped: true };
  expect(shown(slipOn('2026-06', 10_000, { terms, tax: { pensionCredit: false } }).incomeTax)).toBe(
    '575.10',
  );
  expect(shown(slipOn('2026-06', 20_000, { terms }).pension)).toBe('826.14');
});

test("a study fund comes off net, and the employer's part is taxed past 15,712", () => {
  const slip = slipOn('2026-06', 20_000, {
    terms: { studyFundRate: 250, studyFundEmployerRate: 750 },
  });
  // 7.5% of 4,288 is 321.60 more taxable pay.
  expect(shown(slip.studyFund, slip.incomeTax, slip.nationalInsurance, slip.healthTax)).toBe(
    '500.00 2781.20 963.41 901.19',
  );
  expect(slip.net).toBe(1_485_420);
});

test.each([
  [{ key: '2600', rate: null, annualCeiling: null }, '681.50'],
  [{ key: null, rate: 1000, annualCeiling: 12_000_000 }, '1681.50'],
  [{ key: '2600', rate: 2000, annualCeiling: null }, '0.00'],
  [{ key: '5000', rate: null, annualCeiling: null }, '2681.50'],
])('the settlement %j leaves %s of tax on 20,000', (settlement, tax) => {
  expect(shown(slipOn('2026-06', 20_000, { tax: { settlement } }).incomeTax)).toBe(tax);
});

const twelveDays = [3, 4, 5, 6, 10, 11, 12, 13, 17, 18, 19, 20];

test.each([
  ['15% of two evenings', 100, 2, '14:00 22:00', 24_000],
  ['15% of two nights', 100, 2, '23:00 05:00', 18_000],
  ['nothing for an evening under 7 hours', 100, 2, '15:00 21:00', undefined],
  ['only what lies under 11,920: 2,080 less 560', 130, 2, '14:00 22:00', 22_800],
  ['at most 1,045', 100, 12, '14:00 22:00', 104_500],
])('the shift credit is %s', (_, rate, count, times, credit) => {
  const logged = [
    ...january(twelveDays.slice(0, -count), '06:00 14:00'),
    ...january(twelveDays.slice(-count), times),
  ];
  const creditUnder = (shiftCredit) =>
    slipOf(worker(logged, { terms: { hourlyRate: rate * 100, shiftCredit } })).incomeTax.parts.find(
      ({ id }) => id === 'shiftCredit',
    )?.amount;
  expect([true, false].map(creditUnder)).toEqual([credit, undefined]);
});

function withTaxFrom(records, from, set) {
  const terms = changeFrom(records.taxProfile.terms, set, from);
  return { ...records, taxProfile: { ...records.taxProfile, terms } };
}

test('the tax profile is dated by month', () => {
  const records = worker([earned('2026-01', 12_000), earned('2026-02', 12_000)], noPension());
  expect(
    taxIn(withTaxFrom(records, '2026-02-01', { creditPoints: 3.25 }), '2026-01', '2026-02'),
  ).toBe('971.50 729.50');
});

describe('year-to-date tax', () => {
  const paid = (months, { terms, ...options } = {}) =>
    worker(
      Object.entries(months).map(([month, gross]) => earned(month, gross)),
      noPension({ ...options, terms: { yearToDateTax: true, ...terms } }),
    );

  test('gives back after a lean month, counts an empty one, and starts again in January', () => {
    const records = paid({
      '2026-01': 12_000,
      '2026-02': 4000,
      '2026-04': 9000,
      '2027-01': 12_000,
    });
    // Two months' 16,000 owe 590.20, and four months' 25,000 owe 322.00.
    expect(taxIn(records, '2026-01', '2026-02', '2026-03', '2026-04', '2027-01')).toBe(
      '971.50 -381.30 0.00 -268.20 971.50',
    );
  });

  test('gives no points for the months before the first pay', () => {
    expect(taxIn(paid({ '2026-06': 12_000 }), '2026-06')).toBe('971.50');
  });

  test('takes typed totals in place of the months that they cover', () => {
    const openingTotals = {
      through: '2026-04',
      gross: 5_700_000,
      pension: 330_000,
      incomeTax: 420_000,
    };
    const records = paid(
      { '2026-04': 3000, '2026-05': 14_069 },
      { job: { openingTotals }, terms: { pensionRate: 600 }, tax: { creditPoints: 2.75 } },
    );
    // A published payslip has 5,278 on these five months' 71,069.
    expect(taxIn(records, '2026-05')).toBe('1078.05');
  });

  test('counts typed totals from the start date', () => {
    const openingTotals = { through: '2026-04', gross: 2_000_000, pension: 0, incomeTax: 115_020 };
    const records = paid(
      { '2026-05': 10_000 },
      { job: { openingTotals, startDate: '2026-03-10' } },
    );
    expect(taxIn(records, '2026-05')).toBe('575.10');
  });

  test('credits a settlement only for the months lived there', () => {
    const months = { '2026-01': 12_000, '2026-02': 12_000 };
    const settlement = { key: '400', rate: null, annualCeiling: null };
    const movedIn = withTaxFrom(paid(months), '2026-02-01', { settlement });
    const movedOut = withTaxFrom(paid(months, { tax: { settlement } }), '2026-02-01', {
      settlement: null,
    });
    expect(taxIn(movedIn, '2026-01', '2026-02')).toBe('971.50 131.50');
    expect(taxIn(movedOut, '2026-01', '2026-02')).toBe('131.50 971.50');
  });
});
