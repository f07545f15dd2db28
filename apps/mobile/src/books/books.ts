import { dateAt, firstDayOf, instantOn, payMonthOf, shiftRangeFor } from '@shiftpay/engine';
import type { Instant, Month, RecordSet, StoredRecord, Workplace } from '@shiftpay/records';
import { createContext, useContext } from 'react';

import type { Account } from '../backup/account';
import { t } from '../messages';
import type { Contents } from '../store/contents';
import type { Store } from '../store/store';
import { clearFailure, showFailure, toast } from '../ui/toast';

/** What every screen works from. */
export interface Books extends Contents {
  store: Store;
  /** Null in a build with no server. */
  account: Account | null;
  /** Moves with each write, and otherwise once a minute. */
  now: Instant;
  /** The workplace in view. Missing only before the first one is added. */
  workplace: Workplace | undefined;
}

export const BooksContext = createContext<Books | null>(null);

export function useBooks(): Books {
  const books = useContext(BooksContext);
  if (!books) throw new Error('The store is not open');
  return books;
}

/** False when the write failed, which the worker has then been told. */
export function attempt(write: Promise<unknown>): Promise<boolean> {
  return write.then(
    () => (clearFailure(), true),
    () => (showFailure(t('saveFailed')), false),
  );
}

/** With a message, it is said afterwards, with an offer to undo. */
export function save(
  store: Store,
  records: readonly StoredRecord[],
  message?: string,
): Promise<boolean> {
  return attempt(
    store.save(records).then((undo) => {
      if (message)
        toast({
          text: message,
          undo: async () => (await attempt(undo())) && toast({ text: t('undone') }),
        });
    }),
  );
}

export function remove(
  store: Store,
  records: readonly StoredRecord[],
  message: string,
): Promise<boolean> {
  return save(
    store,
    records.map((record) => ({ ...record, deleted: true })),
    message,
  );
}

export function currentMonth({ workplace, now }: Pick<Books, 'workplace' | 'now'>): Month {
  return payMonthOf(workplace ?? { payMonthStart: 1 }, dateAt(now));
}

/** Sabbath and holiday pay is then missing from its figures. */
export function lacksLocality({ settings }: RecordSet, workplace: Workplace | undefined): boolean {
  return (workplace?.cityCode ?? settings.cityCode) === null;
}

/** Old years load just after launch, and until then a figure that needs them is not shown. */
export function isLoaded(
  { records, loadedFrom }: Pick<Books, 'records' | 'loadedFrom'>,
  month: Month,
): boolean {
  return (
    loadedFrom === 0 ||
    (instantOn(firstDayOf(month), 0) >= loadedFrom &&
      shiftRangeFor(records, month).start >= loadedFrom)
  );
}
