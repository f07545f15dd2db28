import type { Agorot, BasisPoints, IsoDate, Month, Seconds, Terms } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { Tier, WorkDay } from '../hours/workDay';
import type { Warning } from '../rights/warning';
import type { DeductionInput, Deductions } from '../tax/deductionInput';

/** One hourly rate, percentage and kind. */
export interface HoursLine extends Figure {
  id: 'hours';
  tier: Tier;
  rest: boolean;
  payRate: BasisPoints;
  hourlyRate: Agorot;
  supplement: BasisPoints;
  seconds: Seconds;
  shiftIds: string[];
}

/** One workplace's month. Every total is the sum of its rounded lines. */
export interface Payslip extends Deductions {
  workplaceId: string;
  workplaceName: string;
  month: Month;
  period: { from: IsoDate; to: IsoDate };
  /** The monthly terms: those of the last work day. */
  terms: Terms;
  /** Nothing is logged, and every amount is zero. */
  empty: boolean;

  workDays: WorkDay[];
  paidSeconds: Seconds;
  daysWorked: number;

  hours: HoursLine[];
  absences: Figure[];
  travel: Figure[];
  /** Shift additions, recurring additions and tips. */
  additions: Figure[];
  gross: Agorot;

  /** What comes off net besides tax, insurance, pension and study fund. */
  deductions: Figure[];
  net: Agorot;

  futureShifts: number;
  hasRunningShift: boolean;
  /** A Sabbath or holiday may touch this month's shifts, and there is no location to place it. */
  locationMissing: boolean;
  warnings: Warning[];

  /** What the deductions were computed from. */
  basis: DeductionInput;
}

export function totalOf(figures: readonly Figure[]): Agorot {
  return figures.reduce((total, { amount }) => total + amount, 0);
}

/** The deductions that the law or a fund takes, in a payslip's order. */
export function withheldLines(deductions: Deductions): Figure[] {
  const { incomeTax, nationalInsurance, healthTax, pension, studyFund } = deductions;
  return [incomeTax, nationalInsurance, healthTax, pension, studyFund];
}
