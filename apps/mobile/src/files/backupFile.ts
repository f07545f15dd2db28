import { dateAt } from '@shiftpay/engine';
import { isSample } from '@shiftpay/records';
import { fileLimits } from '@shiftpay/sheets/limits';

import { attempt, remove } from '../books/books';
import { t } from '../messages';
import { dateText, ownText } from '../messages/format';
import { currentInstant } from '../platform/clock';
import { pickFile } from '../platform/pickFile';
import { shareFile } from '../platform/share';
import type { Store } from '../store/store';
import { reviveWorkplaces } from '../store/workplaces';
import { ask, confirmDelete } from '../ui/dialog';
import { showFailure, toast } from '../ui/toast';
import { sharing } from './sharing';

export const loadReader = () => import('./reader');

export function saveBackupFile(store: Store): Promise<boolean> {
  return sharing(async () => {
    const { writeBackupFile } = await import('@shiftpay/sheets/backup');
    const content = writeBackupFile(await store.everyRecord(), new Date());
    await shareFile({ name: `shiftpay-backup-${dateAt(currentInstant())}`, type: 'json', content });
    // A full disk must not turn a file that was shared into a failure.
    await store.setDevice({ backupRemindedAt: Date.now() }).catch(() => undefined);
  });
}

/** A workplace typed in on a new phone, before the old ones came back, is a double of one of them. */
export async function offerToRemoveUnused(
  store: Store,
  idsBefore: readonly string[],
): Promise<void> {
  const { workplaces, shifts, absences } = await store.whole();
  const [only, other] = workplaces.filter(({ id }) => idsBefore.includes(id));
  if (
    !only ||
    other ||
    workplaces.length === 1 ||
    isSample(only) ||
    [...shifts, ...absences].some(({ workplaceId }) => workplaceId === only.id)
  )
    return;
  if (
    await confirmDelete(t('restore.unused', { name: ownText(only.name) }), t('restore.unusedBody'))
  )
    await remove(store, [only], t('workplace.removed'));
}

export const workplaceIds = ({ contents }: Store): string[] =>
  contents.value.records.workplaces.map(({ id }) => id);

export async function restoreFromBytes(store: Store, bytes: Uint8Array): Promise<void> {
  const backup = (await loadReader()).readBackupFile(bytes);
  if (!backup.ok) return showFailure(t(`fileProblems.${backup.problem}`));
  const { savedAt, records } = backup.value;
  const count = records.filter(({ kind, deleted }) => kind === 'shift' && !deleted).length;
  const title = t('restore.fileQuestion', {
    date: dateText(dateAt(Math.floor(savedAt.getTime() / 1000))),
  });
  if (
    !(await ask({
      title,
      body: `${t('count.shifts', { count })}. ${t('restore.merges')}`,
      choices: [['restore', t('restore.action')]],
    }))
  )
    return;
  const before = workplaceIds(store);
  const restore = async (): Promise<void> => {
    const changed = await store.restoreFile(records);
    await reviveWorkplaces(store);
    toast({ text: changed === 0 ? t('restore.nothingNew') : t('restore.done', { count }) });
  };
  if (await attempt(restore())) await offerToRemoveUnused(store, before);
}

export async function restoreBackupFile(store: Store): Promise<void> {
  try {
    const file = await pickFile();
    if (file && file.size > fileLimits.backupBytes) showFailure(t('fileProblems.backupTooLarge'));
    else if (file) await restoreFromBytes(store, await file.bytes());
  } catch {
    showFailure(t('fileProblems.unopened'));
  }
}
