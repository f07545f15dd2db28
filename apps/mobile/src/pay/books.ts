import type { Instant, RecordSet, StoredRecord, Workplace } from '@shiftpay/records';
import { createContext, useContext, useEffect, useState } from 'react';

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

export function useNow(everySeconds: number): Instant {
  const [now, setNow] = useState(currentInstant);
  useEffect(() => {
    const timer = setInterval(() => setNow(currentInstant()), everySeconds * 1000);
    return () => clearInterval(timer);
  }, [everySeconds]);
  return now;
}
