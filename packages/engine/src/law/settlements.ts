import type { Agorot, BasisPoints, Month } from '@shiftpay/records';

import { plainPlaceName } from '../places/placeName';
import { yearOf } from '../time/days';
import data from './settlements.json';
import { taxTableFor } from './taxTables';

export interface Settlement {
  key: string;
  name: string;
  rate: BasisPoints;
  annualCeiling: Agorot;
  /** Eilat and the eastern line have laws, and conditions, of their own. */
  list: 'listed' | 'eilat' | 'easternLine';
}

const lists = new Map<number, Map<string, Settlement>>();

/** By key, for the year whose rates apply in `month`. A place in two lists takes the first. */
export function settlementsIn(month: Month): ReadonlyMap<string, Settlement> {
  const year = yearOf(taxTableFor(month).from);
  let list = lists.get(year);
  if (!list) {
    list = new Map();
    const groups = Object.entries(data.years).find(([name]) => Number(name) === year)?.[1] ?? [];
    for (const { places, rate, annualCeiling, ...group } of groups) {
      for (const place of places.split('|')) {
        const [key = '', name = ''] = place.split(/:(?=[^:]*$)/);
        if (!list.has(key))
          list.set(key, { key, name, rate, annualCeiling, list: group.list as Settlement['list'] });
      }
    }
    lists.set(year, list);
  }
  return list;
}

/** The Bureau of Statistics' names, where the Tax Authority prints another. */
const otherNames: Record<string, string> = data.otherNames;

export function searchSettlements(typed: string, month: Month): Settlement[] {
  const wanted = plainPlaceName(typed);
  const position = ({ key, name }: Settlement) =>
    plainPlaceName(`${name} ${otherNames[key] ?? ''}`).indexOf(wanted);
  return [...settlementsIn(month).values()]
    .filter((place) => position(place) >= 0)
    .sort((a, b) => position(a) - position(b) || a.name.length - b.name.length);
}
