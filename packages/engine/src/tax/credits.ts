import type { TaxTable } from '../law/taxTables';
import { exact, fractionOf, greatest, least, percentOf } from '../money/exact';
import { chargeOf, shareOf, type Charge } from './charge';
import type { Residence, TaxedPeriod } from './taxedPeriod';

function pointsCredit({ creditPoints: points }: TaxedPeriod, { creditPoint }: TaxTable): Charge {
  const value = fractionOf(exact(creditPoint), points * 4, 4);
  return chargeOf('pointsCredit', 'creditPoints', value, { points, pointValue: creditPoint });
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

function settlementCredit({ rate, pay, ceiling }: Residence): Charge {
  return shareOf('settlementCredit', 'settlementCredit', least(pay, ceiling), rate);
}

/** Shift pay is the top slice of pay, so it is the first to pass the ceiling. */
function shiftCredit({ months, taxablePay, shiftPay }: TaxedPeriod, table: TaxTable): Charge {
  const { rate, cap, incomeCeiling } = table.shiftCredit;
  const counted = greatest(0n, shiftPay - greatest(0n, taxablePay - exact(incomeCeiling * months)));
  const { value, figure } = shareOf('shiftCredit', 'shiftCredit', counted, rate);
  return chargeOf('shiftCredit', 'shiftCredit', least(value, exact(cap * months)), figure.inputs);
}

/** Uncapped here: income tax floors the total at zero. */
export function creditsFor(period: TaxedPeriod, table: TaxTable): Charge[] {
  const credits = [pointsCredit(period, table), pensionCredit(period, table)];
  for (const residence of period.residences) credits.push(settlementCredit(residence));
  if (period.shiftPay > 0n) credits.push(shiftCredit(period, table));
  return credits;
}
