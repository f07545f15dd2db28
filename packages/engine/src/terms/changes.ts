import type { DatedChange, IsoDate, RecordSet, Terms } from '@shiftpay/records';

import { defaultTerms } from './defaults';

/**
 * Sets values from a date until each one's next change. With no date it sets them always, which
 * also drops their later changes.
 */
export function changeFrom<Values extends object>(
  changes: readonly DatedChange<Values>[],
  set: Partial<Values>,
  from: IsoDate | null,
): DatedChange<Values>[] {
  const kept = changes.map((change) => ({
    from: change.from,
    set:
      from === null
        ? (Object.fromEntries(
            Object.entries(change.set).filter(([key]) => !(key in set)),
          ) as Partial<Values>)
        : change.set,
  }));
  const sameDate = kept.find((change) => change.from === from);
  return [
    ...kept.filter((change) => change !== sameDate),
    { from, set: { ...sameDate?.set, ...set } },
  ]
    .filter((change) => change.from === null || Object.keys(change.set).length > 0)
    .sort((a, b) => ((a.from ?? '') < (b.from ?? '') ? -1 : 1));
}

/** Whether the worker ever gave this value, as against living with its default. */
export function wasEntered<Values>(
  changes: readonly DatedChange<Values>[],
  key: keyof Values,
): boolean {
  return changes.some((change) => change.set[key] !== undefined);
}

/** A term that was blank until now, such as travel pay, is set always without asking from when. */
export function isFirstSetting(changes: readonly DatedChange<Terms>[], key: keyof Terms): boolean {
  const blank = key === 'travelMode' ? !wasEntered(changes, 'travelAmount') : !defaultTerms[key];
  return blank && !wasEntered(changes, key);
}

/** The same records, had the workplace always had these terms. */
export function withTerms(records: RecordSet, workplaceId: string, set: Partial<Terms>): RecordSet {
  return {
    ...records,
    workplaces: records.workplaces.map((workplace) =>
      workplace.id === workplaceId
        ? { ...workplace, terms: changeFrom(workplace.terms, set, null) }
        : workplace,
    ),
  };
}
