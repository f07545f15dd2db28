import type { Agorot, Terms } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { WorkDay } from '../hours/workDay';

/** `dates` holds one work day for each date worked. */
export function travelLines(dates: readonly WorkDay[], monthly: Terms): Figure[] {
  if (dates.length === 0) return [];
  if (monthly.travelMode === 'monthly') {
    const amount = monthly.travelAmount;
    return amount === 0 ? [] : [{ id: 'monthlyTravel', amount, inputs: {}, law: ['travel'] }];
  }
  const daysByFare = new Map<Agorot, number>();
  dates.forEach(({ terms: { travelMode, travelAmount } }) => {
    if (travelMode === 'daily' && travelAmount > 0)
      daysByFare.set(travelAmount, (daysByFare.get(travelAmount) ?? 0) + 1);
  });
  let passLeft = monthly.travelPassCap ?? Infinity;
  return [...daysByFare].map(([dayAmount, days]): Figure => {
    const amount = Math.min(days * dayAmount, passLeft);
    passLeft -= amount;
    const passPrice = amount < days * dayAmount ? monthly.travelPassCap : null;
    const inputs = passPrice === null ? { days, dayAmount } : { days, dayAmount, passPrice };
    return { id: 'dailyTravel', amount, inputs, law: ['travel'] };
  });
}
