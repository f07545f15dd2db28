import { memo, useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';

import { BooksContext, type Books } from '../books/books';
import { useBackupInBackground } from '../features/account/BackupRows';
import { setLanguage, t } from '../messages';
import { currentInstant } from '../platform/clock';
import { onForeground } from '../platform/foreground';
import { DialogHost } from '../ui/dialog';
import { Later } from '../ui/Later';
import { showFailure } from '../ui/toast';
import { Column } from './Column';
import { Navigator } from './Navigator';

export type Services = Pick<Books, 'store' | 'account'>;

const MINUTE_MS = 60_000;

function snapshotOf({ contents }: Services['store']) {
  setLanguage(contents.value.device.language);
  return { ...contents.value, now: currentInstant() };
}

function LoadOldYears({ store }: Pick<Services, 'store'>): null {
  useEffect(() => void store.whole().catch(() => showFailure(t('openFailed'))), [store]);
  return null;
}

/** On the web, redrawing the column, which sets the direction, redraws every view inside it. */
const Screens = memo(function Screens(props: ComponentProps<typeof Navigator>): ReactElement {
  return (
    <Column>
      <Navigator {...props} />
      <DialogHost />
    </Column>
  );
});

export function OpenApp({ store, account }: Services): ReactElement {
  const [snapshot, setSnapshot] = useState(() => snapshotOf(store));
  const [opened] = useState(store.contents.value);
  useEffect(() => {
    const refresh = (): void => setSnapshot(snapshotOf(store));
    const subscription = store.contents.subscribe((contents) => contents !== opened && refresh());
    const timer = setInterval(refresh, MINUTE_MS);
    const stopListening = onForeground(refresh);
    return () => {
      subscription.unsubscribe();
      clearInterval(timer);
      stopListening();
    };
  }, [store, opened]);
  useBackupInBackground(account);

  const books = useMemo((): Books => {
    const { workplaces } = snapshot.records;
    return {
      ...snapshot,
      store,
      account,
      workplace: workplaces.find(({ id }) => id === snapshot.device.workplaceId) ?? workplaces[0],
    };
  }, [snapshot, store, account]);

  return (
    <BooksContext value={books}>
      <Screens
        language={snapshot.device.language}
        working={books.workplace !== undefined}
        accepted={snapshot.device.disclaimerAcceptedAt !== null}
      />
      <Later>
        <LoadOldYears store={store} />
      </Later>
    </BooksContext>
  );
}
