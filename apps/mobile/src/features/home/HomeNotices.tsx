import { DAY } from '@shiftpay/engine';
import { isSample } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { attempt, lacksLocality, remove, useBooks } from '../../books/books';
import { saveBackupFile } from '../../files/backupFile';
import { t } from '../../messages';
import { useRoutes } from '../../navigation/routes';
import { LocationNotice } from '../../pay/LocationNotice';
import { recordsOfWorkplace } from '../../store/workplaces';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';

/** What cannot wait: shown above the figures that it bears on. */
export function UrgentNotices(): ReactElement {
  const { records, workplace, copies, device, unreadable, store } = useBooks();
  const routes = useRoutes();
  const sample = records.workplaces.find(isSample);
  return (
    <>
      {sample ? (
        <Notice text={t('sample.notice')}>
          <Button
            tone="quiet"
            label={t('sample.remove')}
            onPress={async () =>
              remove(store, await recordsOfWorkplace(store, sample.id), t('sample.removed'))
            }
          />
        </Notice>
      ) : null}
      {copies.length > 0 ? (
        <Notice mood="warn" text={t('conflicts.notice', { count: copies.length })}>
          <Button label={t('conflicts.open')} onPress={() => routes.navigate('Conflicts')} />
        </Notice>
      ) : null}
      {device.accountNotice ? (
        <Notice mood="warn" text={t(`account.${device.accountNotice}`)}>
          <Button label={t('screens.Account')} onPress={() => routes.navigate('Account')} />
        </Notice>
      ) : null}
      {unreadable > 0 ? <Notice mood="bad" text={t('unreadable', { count: unreadable })} /> : null}
      {lacksLocality(records, workplace) ? <LocationNotice /> : null}
    </>
  );
}

const MONTH = 30 * DAY;

/** Once there is a month of shifts that no backup holds. */
export function BackupReminder(): ReactElement | null {
  const { records, device, store, now } = useBooks();
  const since = (device.backupRemindedAt ?? 0) / 1000;
  const due = useMemo(
    () =>
      now - since > MONTH &&
      records.shifts.some(
        (shift) => shift.start < now - MONTH && shift.start > since - DAY && !isSample(shift),
      ),
    [records, since, now],
  );
  if (!due || device.backupEnabled) return null;
  return (
    <Notice text={t('backupFile.reminder')}>
      <Columns>
        <Button tone="quiet" label={t('backupFile.save')} onPress={() => saveBackupFile(store)} />
        <Button
          tone="plain"
          label={t('notNow')}
          onPress={() => attempt(store.setDevice({ backupRemindedAt: Date.now() }))}
        />
      </Columns>
    </Notice>
  );
}
