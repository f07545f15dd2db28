import type { Figure } from '../figures/figure';
import { taxTableFor, type TaxTable } from '../law/taxTables';
import { exact, greatest, least, percentOf, roundedToShekel, type Exact } from '../money/exact';
import { fullYears, yearOf } from '../time/days';
import { shareOf, type Charge } from './charge';
import type { DeductionInput, Deductions } from './deductionInput';
import { incomeTax } from './incomeTax';
import { insurance } from './insurance';

const MANDATORY_PENSION = { rate: 600, fromAge: 20 };

function pensionOf(
  { terms, pensionable }: DeductionInput,
  age: number | null,
  table: TaxTable,
): Charge {
  const pay = terms.pensionBase === 'gross' ? pensionable.gross : pensionable.regularPay;
  const usual = age !== null && age < MANDATORY_PENSION.fromAge ? 0 : MANDATORY_PENSION.rate;
  const base = terms.pensionCapped ? least(pay, exact(table.averageWage)) : pay;
  return shareOf('pension', 'pension', base, terms.pensionRate ?? usual);
}

/** The employer's study-fund deposit is taxed where it passes the exempt rate or ceiling. */
function taxedDeposit(base: Exact, { terms }: DeductionInput, table: TaxTable): Exact {
  if (terms.studyFundEmployerRate === 0) return 0n;
  const exempt = percentOf(least(base, exact(table.studyFundCeiling)), table.studyFundExemptRate);
  return greatest(0n, percentOf(base, terms.studyFundEmployerRate) - exempt);
}

export function deductionsFor(input: DeductionInput): Deductions {
  const { month, terms, birthDate } = input;
  const table = taxTableFor(month);
  const age = birthDate === null ? null : fullYears(birthDate, `${month}-01`);
  const fundBase = terms.pensionBase === 'gross' ? input.gross : input.regularPay;
  const taxablePay = input.gross + taxedDeposit(fundBase, input, table);
  const pension = pensionOf(input, age, table);
  const { nationalInsurance, healthTax } = insurance(input, age, table, taxablePay);
  const shown = ({ value, figure }: Charge): Figure =>
    terms.wholeShekels ? { ...figure, amount: roundedToShekel(value) } : figure;
  return {
    ratesYear: yearOf(table.from),
    taxablePay,
    incomeTax: shown(incomeTax(input, table, taxablePay, pension.value)),
    nationalInsurance: shown(nationalInsurance),
    healthTax: shown(healthTax),
    pension: shown(pension),
    studyFund: shown(shareOf('studyFund', 'agreement', fundBase, terms.studyFundRate)),
  };
}
