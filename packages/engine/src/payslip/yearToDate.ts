import type { Month, RecordSet, Workplace } from '@shiftpay/records';

import { exact } from '../money/exact';
import type { EarlierMonths } from '../tax/deductionInput';
import { taxTermsIn } from '../terms/inForce';
import { addMonths, monthFrom, monthOf, yearOf } from '../time/days';
import type { Payslip } from './payslip';

const noMonths: EarlierMonths = {
  count: 0,
  taxablePay: 0n,
  pension: 0n,
  shiftPay: 0n,
  creditPoints: 0,
  incomeTaxPaid: 0,
};

function typedTotals(
  records: RecordSet,
  { startDate }: Workplace,
  totals: NonNullable<Workplace['openingTotals']>,
): EarlierMonths {
  const earlier = {
    ...noMonths,
    taxablePay: exact(totals.gross),
    pension: exact(totals.pension),
    incomeTaxPaid: totals.incomeTax,
  };
  const january = monthFrom(yearOf(totals.through), 1);
  const first = startDate !== null && monthOf(startDate) > january ? monthOf(startDate) : january;
  for (let month = first; month <= totals.through; month = addMonths(month, 1)) {
    earlier.count++;
    earlier.creditPoints += taxTermsIn(records.taxProfile, month).creditPoints;
  }
  return earlier;
}

/** The tax year so far as `month` opens, given the payslip before it and what that one was given. */
export function earlierMonths(
  records: RecordSet,
  workplace: Workplace,
  month: Month,
  previous: { slip: Payslip; earlier: EarlierMonths } | null,
): EarlierMonths {
  if (!previous || yearOf(previous.slip.month) !== yearOf(month)) return noMonths;
  const { slip, earlier } = previous;
  if (workplace.openingTotals?.through === slip.month) {
    return typedTotals(records, workplace, workplace.openingTotals);
  }
  // The year's count starts with the first month that has pay.
  if (slip.empty && earlier.count === 0) return earlier;
  return {
    count: earlier.count + 1,
    taxablePay: earlier.taxablePay + slip.taxablePay,
    pension: earlier.pension + exact(slip.pension.amount),
    shiftPay: earlier.shiftPay + slip.basis.shiftPay,
    creditPoints: earlier.creditPoints + slip.basis.taxTerms.creditPoints,
    incomeTaxPaid: earlier.incomeTaxPaid + slip.incomeTax.amount,
  };
}
