import type { Month, RecordSet, Workplace } from '@shiftpay/records';

import { exact, fractionOf } from '../money/exact';
import type { EarlierMonths } from '../tax/deductionInput';
import { noMonths, withMonth } from '../tax/taxedPeriod';
import { taxTermsIn } from '../terms/inForce';
import { addMonths, monthNumberOf, monthOf, monthsBetween, yearOf } from '../time/days';
import type { Payslip } from './payslip';

export const yearOpens: EarlierMonths = { period: noMonths, incomeTaxPaid: 0 };

/** Typed totals are spread evenly over their months, from January or from the start date. */
function typedTotals(
  { taxProfile }: RecordSet,
  { startDate }: Workplace,
  { through, gross, pension, incomeTax }: NonNullable<Workplace['openingTotals']>,
): EarlierMonths {
  const employed = startDate === null ? Infinity : monthsBetween(monthOf(startDate), through) + 1;
  const count = Math.max(1, Math.min(monthNumberOf(through), employed));
  let period = noMonths;
  for (let back = 0; back < count; back++) {
    const month = addMonths(through, -back);
    const partOf = (total: number) =>
      fractionOf(exact(total), back + 1, count) - fractionOf(exact(total), back, count);
    period = withMonth(period, month, taxTermsIn(taxProfile, month), {
      taxablePay: partOf(gross),
      pension: partOf(pension),
      shiftPay: 0n,
    });
  }
  return { period, incomeTaxPaid: incomeTax };
}

/** The tax year so far as `next` opens, given the payslip before it and that one's own year so far. */
export function yearAfter(
  records: RecordSet,
  workplace: Workplace,
  earlier: EarlierMonths,
  slip: Payslip,
  next: Month,
): EarlierMonths {
  if (yearOf(slip.month) !== yearOf(next)) return yearOpens;
  if (workplace.openingTotals?.through === slip.month) {
    return typedTotals(records, workplace, workplace.openingTotals);
  }
  // The year's count starts with the first month that has pay.
  if (slip.empty && earlier.period.months === 0) return earlier;
  return {
    period: withMonth(earlier.period, slip.month, slip.basis.taxTerms, {
      taxablePay: slip.taxablePay,
      pension: exact(slip.pension.amount),
      shiftPay: slip.basis.shiftPay,
    }),
    incomeTaxPaid: earlier.incomeTaxPaid + slip.incomeTax.amount,
  };
}
