import type { Agorot, Terms } from '@shiftpay/records';

import { WHOLE, exact, greatest, payFor, rounded, type Exact } from '../money/exact';
import type { RatedShift, Segment } from './workDay';

/** Adds up whole numbers at each rate, and multiplies once. */
export function wageOf(shifts: readonly RatedShift[]): Exact {
  const sums: { supplement: number; payRate: number; agorotSeconds: number }[] = [];
  const add = ({ start, end, hourlyRate, supplement, payRate }: Segment): void => {
    let sum = sums.find((other) => other.payRate === payRate && other.supplement === supplement);
    if (!sum) sums.push((sum = { supplement, payRate, agorotSeconds: 0 }));
    sum.agorotSeconds += (end - start) * hourlyRate;
  };
  shifts.forEach(({ segments }) => segments.forEach(add));
  return sums.reduce(
    (wage, { agorotSeconds, supplement, payRate }) =>
      wage + payFor(agorotSeconds, supplement, payRate),
    0n,
  );
}

/** Every paid second at the plain rate: the part that tips may fund. Premiums are owed on top. */
function plainWageOf({ hourlyRate, paidSeconds }: RatedShift): Exact {
  return payFor(paidSeconds * hourlyRate, 0, WHOLE);
}

/** One shift's wage, tips and additions. A month's total comes from its payslip, never from these. */
export function shiftGross(rated: RatedShift, terms: Terms): Agorot {
  const { tips, additions } = rated.shift;
  const funded = terms.tipsMode === 'onTop' ? 0n : plainWageOf(rated);
  const added = additions.reduce((sum, { amount }) => sum + Math.max(0, amount), 0);
  return rounded(wageOf([rated]) + greatest(0n, exact(tips) - funded)) + added;
}
