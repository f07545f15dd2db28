import type { BasisPoints } from '@shiftpay/records';

import type { Figure, FigureId } from '../figures/figure';
import type { SourceId } from '../law/sources';
import { percentOf, rounded, type Exact } from '../money/exact';

/** A figure with its unrounded amount, for the next step to use. */
export interface Charge {
  value: Exact;
  figure: Figure;
}

export function shareOf(id: FigureId, source: SourceId, base: Exact, rate: BasisPoints): Charge {
  const value = percentOf(base, rate);
  const inputs = { base: rounded(base), rate };
  const law = [source];
  const figure = { id, amount: rounded(value), inputs, law };
  return { value, figure };
}

export function valueOf(charges: readonly Charge[]): Exact {
  return charges.reduce((sum, { value }) => sum + value, 0n);
}

/** The steps worth showing. */
export function partsOf(charges: readonly Charge[]): Figure[] {
  return charges.filter(({ value }) => value !== 0n).map(({ figure }) => figure);
}
