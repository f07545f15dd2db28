import type { Agorot, Terms } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import type { WorkDay } from '../hours/workDay';
import { firstIndex } from '../time/firstIndex';

const law = ['travel'] as const;

/** Terms seldom change and never come back, so each run of days under them is found by halving. */
function daysByFare(dates: readonly WorkDay[]): Map<Agorot, number> {
  const days = new Map<Agorot, number>();
  for (let left = dates; left[0];) {
    const { terms } = left[0];
    const run = firstIndex(left, (workDay) => workDay.terms !== terms);
    const fare = terms.travelMode === 'daily' ? terms.travelAmount : 0;
    if (fare > 0) days.set(fare, (days.get(fare) ?? 0) + run);
    left = left.slice(run);
  }
  return days;
}

/** `dates` holds one work day for each date worked. */
export function travelLines(dates: readonly WorkDay[], monthly: Terms): Figure[] {
  if (dates.length === 0) return [];
  if (monthly.travelMode === 'monthly') {
    const amount = monthly.travelAmount;
    return amount === 0 ? [] : [{ id: 'monthlyTravel', amount, inputs: {}, law }];
  }
  const lines: Figure[] = [];
  let passLeft = monthly.travelPassCap ?? Infinity;
  daysByFare(dates).forEach((days, dayAmount) => {
    const amount = Math.min(days * dayAmount, passLeft);
    passLeft -= amount;
    const passPrice = amount < days * dayAmount ? monthly.travelPassCap : null;
    const inputs = passPrice === null ? { days, dayAmount } : { days, dayAmount, passPrice };
    lines.push({ id: 'dailyTravel', amount, inputs, law });
  });
  return lines;
}
