import type { BasisPoints, Month, TaxTerms } from '@shiftpay/records';

import { settlementsIn } from '../law/settlements';
import { exact, fractionOf, type Exact } from '../money/exact';

export interface TaxedPay {
  taxablePay: Exact;
  pension: Exact;
  /** Pay for second and third shifts, for the industrial shift credit. */
  shiftPay: Exact;
}

/** The months lived in eligible settlements of one rate. */
export interface Residence {
  rate: BasisPoints;
  pay: Exact;
  ceiling: Exact;
}

/** Months that are taxed together. Each earns the credits of its own tax profile. */
export interface TaxedPeriod extends TaxedPay {
  months: number;
  creditPoints: number;
  residences: readonly Residence[];
}

export const noMonths: TaxedPeriod = {
  months: 0,
  taxablePay: 0n,
  pension: 0n,
  shiftPay: 0n,
  creditPoints: 0,
  residences: [],
};

function withResidence(
  residences: readonly Residence[],
  month: Month,
  typed: NonNullable<TaxTerms['settlement']>,
  pay: Exact,
): Residence[] {
  const listed = typed.key === null ? undefined : settlementsIn(month).get(typed.key);
  const rate = typed.rate ?? listed?.rate ?? 0;
  const ceiling = fractionOf(exact(typed.annualCeiling ?? listed?.annualCeiling ?? 0), 1, 12);
  const same = residences.find((residence) => residence.rate === rate);
  return [
    ...residences.filter((residence) => residence !== same),
    { rate, pay: pay + (same?.pay ?? 0n), ceiling: ceiling + (same?.ceiling ?? 0n) },
  ];
}

export function withMonth(
  period: TaxedPeriod,
  month: Month,
  { creditPoints, pensionCredit, settlement }: TaxTerms,
  { taxablePay, pension, shiftPay }: TaxedPay,
): TaxedPeriod {
  return {
    months: period.months + 1,
    taxablePay: period.taxablePay + taxablePay,
    pension: period.pension + (pensionCredit ? pension : 0n),
    shiftPay: period.shiftPay + shiftPay,
    creditPoints: period.creditPoints + creditPoints,
    residences: settlement
      ? withResidence(period.residences, month, settlement, taxablePay)
      : period.residences,
  };
}
