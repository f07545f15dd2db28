import type { Instant, RecordSet, StoredRecord, Workplace } from '@shiftpay/records';
import { createContext, useContext, useCallback, useSyncExternalStore } from 'react';

export interface Books {
  records: RecordSet;
  /** The workplace in view. Missing only before the first one is added. */
  workplace: Workplace | undefined;
  select: (workplaceId: string) => void;
  /** False when the write failed, which the shell has then shown. */
  save: (record: StoredRecord) => Promise<boolean>;
}

export const BooksContext = createContext<Books | null>(null);

export function useBooks(): Books {
  const books = useContext(BooksContext);
  if (!books) throw new Error('The store is not open');
  return books;
}

export const currentInstant = (): Instant => Math.floor(Date.now() / 1000);

/** Read afresh on every render, so that a shift just ended is never taken for a future one. */
export function useNow(everySeconds: number): Instant {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, everySeconds * 1000);
      return () => clearInterval(timer);
    },
    [everySeconds],
  );
  return useSyncExternalStore(subscribe, currentInstant);
}
