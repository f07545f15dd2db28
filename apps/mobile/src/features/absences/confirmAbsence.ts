import { asOneIllness, givingWayTo, shiftsDuring } from '@shiftpay/engine';
import type { Absence, StoredRecord } from '@shiftpay/records';

import { t } from '../../messages';
import { dateRange, joined } from '../../messages/format';
import type { Store } from '../../store/store';
import { ask } from '../../ui/dialog';

const listed = (absences: readonly Absence[]): string =>
  absences
    .map(({ type, from, to }) => joined(t(`absence.${type}`), dateRange(from, to)))
    .join('\n');

const deleted = (records: readonly StoredRecord[]): StoredRecord[] =>
  records.map((record) => ({ ...record, deleted: true }));

/** Asks about what is already logged on and beside its dates. Gives all to save, or null if the worker goes back to editing. */
export async function confirmAbsence(store: Store, typed: Absence): Promise<StoredRecord[] | null> {
  const records = await store.whole();
  const cancel = t('edit');

  const illness = asOneIllness(records, typed);
  const joining =
    illness.absorbed.length > 0 &&
    (await ask({
      title: t('absence.sameIllness'),
      body: `${listed(illness.absorbed)}\n${t('absence.sameIllnessWhy')}`,
      choices: [
        ['join', t('absence.join')],
        ['apart', t('absence.apart'), 'quiet'],
      ],
      cancel,
    }));
  if (joining === null) return null;
  const { whole, absorbed } = joining === 'join' ? illness : { whole: typed, absorbed: [] };

  const givingWay = givingWayTo(records, whole).filter(
    ({ id }) => !absorbed.some((part) => part.id === id),
  );
  const replacing =
    givingWay.length > 0 &&
    (await ask({
      title: t('absence.overlaps'),
      body: listed(givingWay),
      choices: [['replace', t('absence.replace', { type: t(`absence.${whole.type}`) })]],
      cancel,
    }));
  if (replacing === null) return null;

  const shifts = shiftsDuring(records, whole);
  const removing =
    shifts.length > 0 &&
    (await ask({
      title: t('absence.hasShifts'),
      body: t('absence.hasShiftsWhy'),
      choices: [
        [
          'remove',
          t('absence.removeShifts', { shifts: t('count.shifts', { count: shifts.length }) }),
        ],
        ['keep', t('absence.keepShifts'), 'quiet'],
      ],
      cancel,
    }));
  if (removing === null) return null;
  return [
    whole,
    ...deleted(absorbed),
    ...givingWay,
    ...deleted(removing === 'remove' ? shifts : []),
  ];
}
