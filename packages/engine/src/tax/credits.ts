import { settlementsIn } from '../law/settlements';
import type { TaxTable } from '../law/taxTables';
import { exact, fractionOf, greatest, least, percentOf, rounded, type Exact } from '../money/exact';
import { shareOf, type Charge } from './charge';
import type { DeductionInput } from './deductionInput';

/** The months being taxed together: one, or the year so far. */
export interface TaxedPeriod {
  months: number;
  taxablePay: Exact;
  pension: Exact;
  shiftPay: Exact;
  creditPoints: number;
}

function pointsCredit({ creditPoints: points }: TaxedPeriod, { creditPoint }: TaxTable): Charge {
  const value = fractionOf(exact(creditPoint), points * 4, 4);
  const inputs = { points, pointValue: creditPoint };
  return {
    value,
    figure: { id: 'pointsCredit', amount: rounded(value), inputs, law: ['creditPoints'] },
  };
}

function pensionCredit({ months, taxablePay, pension }: TaxedPeriod, table: TaxTable): Charge {
  const { rate, incomeShare, incomeCeiling, leastDeposit } = table.pensionCredit;
  const allowed = percentOf(least(taxablePay, exact(incomeCeiling * months)), incomeShare);
  return shareOf(
    'pensionCredit',
    'pensionCredit',
    least(pension, greatest(exact(leastDeposit * months), allowed)),
    rate,
  );
}

function settlementCredit(
  { months, taxablePay }: TaxedPeriod,
  { taxTerms, month }: DeductionInput,
): Charge {
  const typed = taxTerms.settlement;
  const listed = typed?.key ? settlementsIn(month).get(typed.key) : undefined;
  const ceiling = fractionOf(exact(typed?.annualCeiling ?? listed?.annualCeiling ?? 0), months, 12);
  return shareOf(
    'settlementCredit',
    'settlementCredit',
    least(taxablePay, ceiling),
    typed?.rate ?? listed?.rate ?? 0,
  );
}

/** Shift pay is the top slice of pay, so it is the first to pass the ceiling. */
function shiftCredit({ months, taxablePay, shiftPay }: TaxedPeriod, table: TaxTable): Charge {
  const { rate, cap, incomeCeiling } = table.shiftCredit;
  const counted = greatest(0n, shiftPay - greatest(0n, taxablePay - exact(incomeCeiling * months)));
  const { value, figure } = shareOf('shiftCredit', 'shiftCredit', counted, rate);
  const capped = least(value, exact(cap * months));
  return { value: capped, figure: { ...figure, amount: rounded(capped) } };
}

/** Uncapped here: income tax floors the total at zero. */
export function creditsFor(period: TaxedPeriod, input: DeductionInput, table: TaxTable): Charge[] {
  const credits = [pointsCredit(period, table)];
  if (input.taxTerms.pensionCredit) credits.push(pensionCredit(period, table));
  if (input.taxTerms.settlement) credits.push(settlementCredit(period, input));
  if (period.shiftPay > 0n) credits.push(shiftCredit(period, table));
  return credits;
}
