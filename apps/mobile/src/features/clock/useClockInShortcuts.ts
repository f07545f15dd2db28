import { useEffect, useEffectEvent } from 'react';

import { useBooks } from '../../books/books';
import { clockIn } from '../../books/clocking';
import { t } from '../../messages';
import { onClockInShortcut, setClockInShortcuts } from '../../platform/shortcuts';

/** Offers each workplace on the app's icon, and clocks in at the one that is chosen. */
export function useClockInShortcuts(): void {
  const { records, store, workplace } = useBooks();
  const { workplaces } = records;

  const offer = useEffectEvent(() =>
    setClockInShortcuts(
      workplaces.map(({ id, name }) => ({
        workplaceId: id,
        title: t('clock.inAt', { workplace: name }),
      })),
    ),
  );
  const offered = workplaces.map(({ id, name }) => `${id} ${name}`).join('\n');
  // A launcher without shortcuts loses nothing else, so a failure is not told.
  useEffect(() => void offer().catch(() => {}), [offered]);

  const start = useEffectEvent((workplaceId = workplace?.id) => {
    const chosen = workplaces.find(({ id }) => id === workplaceId);
    if (chosen) void clockIn(store, chosen.id);
  });
  useEffect(() => onClockInShortcut((workplaceId) => start(workplaceId)), []);
}
