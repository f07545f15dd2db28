import type { BasisPoints } from '@shiftpay/records';

import type { Figure, FigureId } from '../figures/figure';
import type { SourceId } from '../law/sources';
import { percentOf, rounded, type Exact } from '../money/exact';

/** A figure with its unrounded amount, for the next step to use. */
export interface Charge {
  value: Exact;
  figure: Figure;
}

export function chargeOf(
  id: FigureId,
  source: SourceId,
  value: Exact,
  inputs: Figure['inputs'],
  parts?: Figure[],
): Charge {
  const law = [source];
  const amount = rounded(value);
  const figure = parts ? { id, amount, inputs, law, parts } : { id, amount, inputs, law };
  return { value, figure };
}

export function shareOf(id: FigureId, source: SourceId, base: Exact, rate: BasisPoints): Charge {
  return chargeOf(id, source, percentOf(base, rate), { base: rounded(base), rate });
}

/** Adds up the steps of a figure, and puts those worth showing into its `parts`. */
export function addUp(steps: readonly Charge[], parts: Figure[]): Exact {
  let sum = 0n;
  steps.forEach(({ value, figure }) => {
    if (value === 0n) return;
    sum += value;
    parts.push(figure);
  });
  return sum;
}
