import { attempt } from '../books/books';
import { t } from '../messages';
import { deleteSharedFiles } from '../platform/share';
import type { Store } from '../store/store';
import { confirmDelete } from '../ui/dialog';
import { toast } from '../ui/toast';

/** The phone's records, and the files that sharing left behind. There is no undo. */
export async function eraseEverything(store: Store): Promise<void> {
  const body =
    store.contents.value.device.lastBackupAt === null
      ? t('erase.body')
      : `${t('erase.body')} ${t('erase.cloudStays')}`;
  if (!(await confirmDelete(t('erase.question'), body, t('erase.word')))) return;
  if (await attempt(store.wipe().then(deleteSharedFiles))) toast({ text: t('erase.done') });
}
