import type { BasisPoints, IsoDate } from '@shiftpay/records';

import { addDays, datesBetween } from '../time/days';
import data from './otherDays.json';

export type Tradition =
  'civic' | 'muslim' | 'druze' | 'christianWestern' | 'christianOrthodox' | 'christianArmenian';

type OtherDayId =
  | 'election'
  | 'newYear'
  | 'christmas'
  | 'epiphany'
  | 'goodFriday'
  | 'easterMonday'
  | 'ascension'
  | 'whitMonday'
  | 'nabiAlKhidr'
  | 'nabiShuayb'
  | 'nabiSabalan'
  | 'eidAlAdha'
  | 'eidAlFitr'
  | 'hijriNewYear'
  | 'prophetsBirthday';

/** A day that may earn its own percentage. It counts only once the worker marks it. */
export interface SuggestedDates {
  tradition: Tradition;
  id: OtherDayId;
  dates: IsoDate[];
  rate: BasisPoints;
  /** It follows the sighting of the moon, and can move by a day or two. */
  estimated: boolean;
}

/** Those that start between two dates, in order. */
export function suggestedDates(from: IsoDate, to: IsoDate): SuggestedDates[] {
  return data.days
    .flatMap(({ tradition, id, days, estimated, starts }) =>
      starts
        .split(' ')
        .filter((start) => start >= from && start <= to)
        .map((start) => ({
          tradition: tradition as Tradition,
          id: id as OtherDayId,
          dates: datesBetween(start, addDays(start, days - 1)),
          rate: id === 'election' ? 20_000 : 15_000,
          estimated,
        })),
    )
    .sort((a, b) => ((a.dates[0] ?? '') < (b.dates[0] ?? '') ? -1 : 1));
}
