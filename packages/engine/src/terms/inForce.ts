import type {
  DatedChange,
  IsoDate,
  Month,
  TaxProfile,
  TaxTerms,
  Terms,
  Workplace,
} from '@shiftpay/records';

import { dayOfDate, firstDayOf, type Day } from '../time/days';
import { defaultTaxTerms, defaultTerms } from './defaults';

/** Resolves a list of changes once; records are immutable, so the list is its own cache key. */
function timeline<Values extends object>(
  defaults: Values,
): (changes: readonly DatedChange<Values>[]) => (day: Day) => Values {
  const resolved = new WeakMap<object, (day: Day) => Values>();
  return (changes) => {
    let lookUp = resolved.get(changes);
    if (!lookUp) {
      let values = defaults;
      const newestFirst = changes
        .map(({ from, set }) => {
          const entered = Object.entries(set).filter(([, value]) => value !== undefined);
          values = { ...values, ...Object.fromEntries(entered) };
          return { from: from === null ? -Infinity : dayOfDate(from), values };
        })
        .reverse();
      lookUp = (day) => {
        let index = 0;
        while ((newestFirst[index]?.from ?? day) > day) index++;
        return newestFirst[index]?.values ?? defaults;
      };
      resolved.set(changes, lookUp);
    }
    return lookUp;
  };
}

export const termsTimeline = timeline(defaultTerms);
const taxTimeline = timeline(defaultTaxTerms);

export function termsOn(workplace: Pick<Workplace, 'terms'>, date: IsoDate): Terms {
  return termsTimeline(workplace.terms)(dayOfDate(date));
}

export function taxTermsIn(profile: Pick<TaxProfile, 'terms'>, month: Month): TaxTerms {
  return taxTimeline(profile.terms)(firstDayOf(month));
}
