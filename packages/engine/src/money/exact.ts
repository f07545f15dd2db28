import type { Agorot, BasisPoints } from '@shiftpay/records';

/**
 * An unrounded amount in fixed point. The scale divides by an hour's seconds, a year's months and
 * five percentages in a row, so no figure loses anything before its one rounding.
 */
export type Exact = bigint;

export const WHOLE: BasisPoints = 10_000;

const BIG_WHOLE = 10_000n;
const SCALE = 3600n * 12n * 100_000_000_000_000_000_000n;
const HALF = SCALE / 2n;

export function exact(amount: Agorot): Exact {
  return BigInt(amount) * SCALE;
}

export function percentOf(amount: Exact, rate: BasisPoints): Exact {
  return (amount * BigInt(rate)) / BIG_WHOLE;
}

/** Both arguments are integers. */
export function fractionOf(amount: Exact, numerator: number, denominator: number): Exact {
  return (amount * BigInt(numerator)) / BigInt(denominator);
}

/** Half away from zero. */
export function rounded(amount: Exact): Agorot {
  if (amount === 0n) return 0;
  return Number((amount < 0n ? amount - HALF : amount + HALF) / SCALE);
}

export function roundedToShekel(amount: Exact): Agorot {
  return rounded(amount / 100n) * 100;
}

export function least(a: Exact, b: Exact): Exact {
  return a < b ? a : b;
}

export function greatest(a: Exact, b: Exact): Exact {
  return a > b ? a : b;
}

const PAY_UNIT = SCALE / (3600n * 4n * BIG_WHOLE * BIG_WHOLE);

/**
 * The pay for `agorotSeconds`, an hourly rate times its seconds, raised by a supplement and then
 * by a pay rate. Stacked rates can end in a quarter of a basis point.
 */
export function payFor(
  agorotSeconds: number,
  supplement: BasisPoints,
  payRate: BasisPoints,
): Exact {
  return BigInt(agorotSeconds) * BigInt((WHOLE + supplement) * payRate * 4) * PAY_UNIT;
}
