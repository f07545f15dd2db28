import type { Agorot, IsoDate, Month, TaxTerms, Terms } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { Exact } from '../money/exact';
import type { TaxedPeriod } from './taxedPeriod';

/** The months of the same tax year before this one, for year-to-date tax. */
export interface EarlierMonths {
  period: TaxedPeriod;
  incomeTaxPaid: Agorot;
}

export interface DeductionInput {
  month: Month;
  gross: Exact;
  /** Regular time at 100%, wage supplements and paid absences. */
  regularPay: Exact;
  /** The same two amounts, counting only pay from the pension's start date. */
  pensionable: { gross: Exact; regularPay: Exact };
  /** Pay for second and third shifts, for the industrial shift credit. */
  shiftPay: Exact;
  /** The main job's gross this month, for insurance coordination. */
  mainJobGross: Exact;
  terms: Terms;
  taxTerms: TaxTerms;
  birthDate: IsoDate | null;
  /** Null taxes the month alone. */
  earlier: EarlierMonths | null;
}

export interface Deductions {
  ratesYear: number;
  /** Gross, and any employer's study-fund deposit past the exempt ceiling. */
  taxablePay: Exact;
  /** Negative only when year-to-date tax gives back an earlier month's excess. */
  incomeTax: Figure;
  nationalInsurance: Figure;
  healthTax: Figure;
  pension: Figure;
  studyFund: Figure;
}
