import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { t } from '../messages/he';
import { BooksContext, type Books } from '../pay/books';
import type { Store } from '../store/store';
import { Notice } from '../ui/Notice';
import { Navigator } from './Navigator';

export function OpenApp({ store }: { store: Store }): ReactElement {
  const [{ records, unreadable }, setContents] = useState(store.contents.value);
  const [selected, select] = useState('');
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const subscription = store.contents.subscribe(setContents);
    return () => subscription.unsubscribe();
  }, [store]);
  const books = useMemo(
    (): Books => ({
      records,
      workplace: records.workplaces.find(({ id }) => id === selected) ?? records.workplaces[0],
      select,
      save: async (record) => {
        const saved = await store.save(record).then(
          () => true,
          () => false,
        );
        setFailed(!saved);
        return saved;
      },
    }),
    [records, selected, store],
  );
  return (
    <BooksContext.Provider value={books}>
      {failed ? <Notice text={t.saveFailed} /> : null}
      {unreadable > 0 ? <Notice text={t.unreadable(unreadable)} /> : null}
      <Navigator />
    </BooksContext.Provider>
  );
}
