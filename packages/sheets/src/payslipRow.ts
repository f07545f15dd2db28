import type { Agorot, BasisPoints, Month, Seconds } from '@shiftpay/records';

/** With the hours, these add up to gross. */
export const earningLines = ['absences', 'tips', 'travel', 'additions'] as const;

/** Gross less these is net. */
export const deductionLines = [
  'incomeTax',
  'nationalInsurance',
  'healthTax',
  'pension',
  'studyFund',
  'deductions',
] as const;

export const amountLines = [...earningLines, 'gross', ...deductionLines, 'net'] as const;
export type AmountLine = (typeof amountLines)[number];

export interface RatedHours {
  rate: BasisPoints;
  seconds: Seconds;
}

/** A payslip with one amount for each kind of line: what the workbook and the command show. */
export interface PayslipRow extends Record<AmountLine, Agorot> {
  workplace: string;
  month: Month;
  ratesYear: number;
  hours: readonly (RatedHours & { amount: Agorot })[];
}
