import { dateAt } from '@shiftpay/engine';
import { useEffect, type ReactElement } from 'react';

import type { Account } from '../../backup/account';
import { attempt, useBooks } from '../../books/books';
import { t } from '../../messages';
import { dateText, inOrder, joined, ownText, timeText } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { onForeground } from '../../platform/foreground';
import { List } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { showFailure, toast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { useObserved } from '../../ui/useObserved';

export function BackupToggle({ account }: { account: Account }): ReactElement {
  const { backupEnabled, lastBackupAt } = useBooks().device;
  const { user, pending, rejected } = useObserved(account.state);
  const routes = useRoutes();
  const on = backupEnabled && user !== null;
  const at = Math.floor((lastBackupAt ?? 0) / 1000);
  const last =
    lastBackupAt === null
      ? t('backup.never')
      : t('backup.last', { date: dateText(dateAt(at)), time: timeText(at) });
  const status = on
    ? joined(
        t(pending ? 'backup.pending' : 'backup.done'),
        last,
        rejected > 0 && t('backup.rejected', { count: rejected }),
      )
    : t(user ? 'backup.consent' : 'backup.needsSignIn');
  return (
    <Toggle
      label={t('backup.toggle')}
      hint={status}
      value={on}
      onChange={(enabled) =>
        user ? void attempt(account.setBackup(enabled)) : routes.navigate('Account')
      }
    />
  );
}

function AccountRow({ account }: { account: Account }): ReactElement {
  const { user } = useObserved(account.state);
  const routes = useRoutes();
  return (
    <ListRow
      icon="account"
      title={t('screens.Account')}
      subtitle={user ? inOrder(user.email ?? '') : t('account.optional')}
      onPress={() => routes.navigate('Account')}
    />
  );
}

/** The account's part of Settings. */
export function BackupRows(): ReactElement {
  const { account } = useBooks();
  return (
    <List title={t('backup.title')}>
      {account ? (
        <Tappable>
          <BackupToggle account={account} />
        </Tappable>
      ) : (
        <ListRow icon="cloud" title={t('backup.noServer')} subtitle={t('backup.noServerBody')} />
      )}
      {account ? <AccountRow account={account} /> : null}
    </List>
  );
}

/** Backs up when the app comes back into view, and says when a workplace was brought back. */
export function useBackupInBackground(account: Account | null): void {
  useEffect(() => {
    if (!account) return undefined;
    account.start().catch(() => showFailure(t('account.deleteRefused')));
    let told = account.state.value.revived;
    const subscription = account.state.subscribe(({ revived }) => {
      if (revived !== told)
        toast({ text: t('backup.revived', { names: ownText(revived.join(', ')) }) });
      told = revived;
    });
    const stopListening = onForeground(account.backUpSoon);
    return () => {
      subscription.unsubscribe();
      stopListening();
    };
  }, [account]);
}
