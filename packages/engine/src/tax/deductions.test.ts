import { defaultTaxTerms, defaultTerms, totalOf, withheldLines } from '..';
import { exact } from '../money/exact';
import { taxExamples } from '../testing/taxExamples';
import { deductionsFor } from './deductions';
import { noMonths, withMonth } from './taxedPeriod';

const money = (shekels = 0) => exact(Math.round(shekels * 100));

test.each(taxExamples)('$name', (example) => {
  const { year, months = 1, gross, creditPoints = 0, settlement, expected } = example;
  const taxTerms = {
    ...defaultTaxTerms,
    creditPoints,
    settlement: settlement
      ? { key: null, rate: Math.round(settlement.rate * 10_000), annualCeiling: 1e8 }
      : null,
  };
  // A whole year's pay is put in its last month, with the months before it empty.
  let period = noMonths;
  while (period.months < months - 1) period = withMonth(period, `${year}-01`, taxTerms, noMonths);
  const deposit = money(example.pensionDeposit);
  const found = deductionsFor({
    month: `${year}-12`,
    gross: money(gross),
    regularPay: money(gross),
    pensionable: { gross: deposit, regularPay: deposit },
    shiftPay: 0n,
    mainJobGross: 0n,
    terms: {
      ...defaultTerms,
      pensionRate: 10_000,
      studyFundRate: Math.round(((example.studyFundDeposit ?? 0) / gross) * 10_000),
      taxRole: example.secondJob ? 'second' : 'main',
    },
    taxTerms,
    birthDate: example.insuranceClass ? `${year - 68}-01-01` : null,
    earlier: { period, incomeTaxPaid: 0 },
  });
  const part = (id) => totalOf((found.incomeTax.parts ?? []).filter((figure) => figure.id === id));
  const ours = {
    incomeTax: found.incomeTax.amount,
    taxBeforeCredits: part('band'),
    pensionCredit: part('pensionCredit'),
    settlementCredit: part('settlementCredit'),
    ni: found.nationalInsurance.amount,
    health: found.healthTax.amount,
    niPlusHealth: found.nationalInsurance.amount + found.healthTax.amount,
    net: gross * 100 - totalOf(withheldLines(found)),
  };
  // The sources round a total once, where a payslip rounds each line.
  for (const [name, shekels] of Object.entries(expected)) {
    const allowed = name === 'net' || name === 'niPlusHealth' ? 1 : 0;
    expect(Math.abs(ours[name] - Math.round(shekels * 100))).toBeLessThanOrEqual(allowed);
  }
});
