import { totalOf, type Figure, type Payslip } from '@shiftpay/engine';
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

export function payslipRowOf(slip: Payslip): PayslipRow {
  const isTips = ({ id }: Figure): boolean => id === 'tips' || id === 'tipsAboveWage';
  const rates = [...new Set(slip.hours.map(({ payRate }) => payRate))].sort((a, b) => a - b);
  return {
    workplace: slip.workplaceName,
    month: slip.month,
    ratesYear: slip.ratesYear,
    hours: rates.map((rate) => {
      const lines = slip.hours.filter(({ payRate }) => payRate === rate);
      return {
        rate,
        seconds: lines.reduce((sum, { seconds }) => sum + seconds, 0),
        amount: totalOf(lines),
      };
    }),
    absences: totalOf(slip.absences),
    tips: totalOf(slip.additions.filter(isTips)),
    travel: totalOf(slip.travel),
    additions: totalOf(slip.additions.filter((line) => !isTips(line))),
    gross: slip.gross,
    incomeTax: slip.incomeTax.amount,
    nationalInsurance: slip.nationalInsurance.amount,
    healthTax: slip.healthTax.amount,
    pension: slip.pension.amount,
    studyFund: slip.studyFund.amount,
    deductions: totalOf(slip.deductions),
    net: slip.net,
  };
}
