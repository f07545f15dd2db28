import { hoursText, percentText, type RatedShift } from '@shiftpay/engine';

import { inOrder } from '../messages/format';

/** A shift's hours at each percentage, in the order worked. */
export function ratesText({ segments }: RatedShift): string {
  const byRate = new Map<number, number>();
  for (const { start, end, payRate } of segments)
    byRate.set(payRate, (byRate.get(payRate) ?? 0) + end - start);
  return Array.from(byRate, ([rate, seconds]) =>
    inOrder(`${hoursText(seconds)} × ${percentText(rate)}%`),
  ).join(' · ');
}
