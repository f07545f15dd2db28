import { totalOf } from '../payslip/payslip';
import { HOURS_ROUNDING, sameAmount } from './evidence';
import type { Inquiry } from './inquiry';
import type { ComparedLine } from './slipCheck';

/** Each line that the worker typed, beside ours. */
export function compareLines({ payslip, evidence, recompute }: Inquiry): ComparedLine[] {
  const { hours } = evidence;
  const ours = recompute([]);
  const rates = hours
    ? [...new Set([...ours.hours.keys(), ...hours.keys()])].sort((a, b) => a - b)
    : [];
  const amounts = {
    travel: ours.travel,
    additions: ours.additions,
    gross: payslip.gross,
    incomeTax: payslip.incomeTax.amount,
    nationalInsurance: payslip.nationalInsurance.amount,
    healthTax: payslip.healthTax.amount,
    pension: payslip.pension.amount,
    deductions: totalOf(payslip.deductions),
    net: payslip.net,
  };
  return [
    ...rates.map((rate): ComparedLine => {
      const line = { ours: ours.hours.get(rate) ?? 0, theirs: hours?.get(rate) ?? 0 };
      return {
        line: 'hours',
        rate,
        ...line,
        same: Math.abs(line.ours - line.theirs) <= HOURS_ROUNDING,
      };
    }),
    ...(Object.keys(amounts) as (keyof typeof amounts)[]).flatMap((line) => {
      const theirs = evidence[line];
      return theirs === null
        ? []
        : [{ line, ours: amounts[line], theirs, same: sameAmount(amounts[line], theirs) }];
    }),
  ];
}
