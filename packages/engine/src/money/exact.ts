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
/** Shifting these out leaves a divisor of one machine word, which divides several times faster. */
const TWOS = 26n;
const ODD_SCALE = SCALE >> TWOS;

export function exact(amount: Agorot): Exact {
  return amount === 0 ? 0n : BigInt(amount) * SCALE;
}

export function percentOf(amount: Exact, rate: BasisPoints): Exact {
  return amount === 0n || rate === 0 ? 0n : (amount * BigInt(rate)) / BIG_WHOLE;
}

/** Both arguments are integers. */
export function fractionOf(amount: Exact, numerator: number, denominator: number): Exact {
  return (amount * BigInt(numerator)) / BigInt(denominator);
}

/** Half away from zero. */
export function rounded(amount: Exact): Agorot {
  if (amount > 0n) return Number(((amount + HALF) >> TWOS) / ODD_SCALE);
  return amount === 0n ? 0 : 0 - rounded(-amount);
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
const payUnits = new Map<number, Exact>();

/**
 * The pay for `agorotSeconds`, an hourly rate times its seconds, raised by a supplement and then
 * by a pay rate. Stacked rates can end in a quarter of a basis point.
 */
export function payFor(
  agorotSeconds: number,
  supplement: BasisPoints,
  payRate: BasisPoints,
): Exact {
  const factor = (WHOLE + supplement) * payRate * 4;
  let unit = payUnits.get(factor);
  if (unit === undefined) payUnits.set(factor, (unit = BigInt(factor) * PAY_UNIT));
  return BigInt(agorotSeconds) * unit;
}
