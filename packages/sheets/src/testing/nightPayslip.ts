import type { PayslipRow } from '../payslipRow';

/** Ten hours on a Tuesday night at 40 an hour. */
export const nightPayslip: PayslipRow = {
  workplace: 'Cafe',
  month: '2027-01',
  ratesYear: 2026,
  hours: [
    { rate: 10_000, seconds: 25_200, amount: 28_000 },
    { rate: 12_500, seconds: 7200, amount: 10_000 },
    { rate: 15_000, seconds: 3600, amount: 6000 },
  ],
  absences: 0,
  tips: 0,
  travel: 0,
  additions: 0,
  gross: 44_000,
  incomeTax: 0,
  nationalInsurance: 458,
  healthTax: 1421,
  pension: 2640,
  studyFund: 0,
  deductions: 0,
  net: 39_481,
};
