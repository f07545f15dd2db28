import type { ReactElement } from 'react';

import type { Account } from '../../backup/account';
import { codeOf } from '../../backup/api';
import { attempt, useBooks } from '../../books/books';
import { offerToRemoveUnused, workplaceIds } from '../../files/backupFile';
import { eraseEverything } from '../../files/eraseEverything';
import { t } from '../../messages';
import { inOrder } from '../../messages/format';
import { deleteSharedFiles } from '../../platform/share';
import type { Store } from '../../store/store';
import { Button } from '../../ui/Button';
import { ask, confirmDelete } from '../../ui/dialog';
import { Group } from '../../ui/Group';
import { Card, List } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { Empty, Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { showFailure, toast } from '../../ui/toast';
import { useObserved } from '../../ui/useObserved';
import { BackupToggle } from './BackupRows';
import { SignIn } from './SignIn';

async function restore(account: Account, store: Store): Promise<void> {
  const before = workplaceIds(store);
  let count: number;
  try {
    count = await account.restore();
  } catch (error) {
    return showFailure(t(codeOf(error) ? 'restore.unreachable' : 'saveFailed'));
  }
  if (count === 0 && workplaceIds(store).length === before.length) {
    await ask({
      title: t('restore.empty'),
      body: t('signIn.sameWay'),
      choices: [],
      cancel: t('close'),
    });
    return undefined;
  }
  toast({ text: t('restore.done', { count }) });
  await offerToRemoveUnused(store, before);
  if (store.contents.value.device.backupEnabled) return undefined;
  const agreed = await ask({
    title: t('backup.offer'),
    body: t('backup.consent'),
    choices: [['on', t('backup.turnOn')]],
    cancel: t('notNow'),
  });
  return void (agreed && (await attempt(account.setBackup(true))));
}

async function deleteAccount(account: Account): Promise<void> {
  if (!(await confirmDelete(t('account.deleteQuestion'), t('account.deleteBody'), t('erase.word'))))
    return;
  try {
    const { revokeAppleByHand } = await account.deleteAccount();
    deleteSharedFiles();
    toast({ text: t('erase.done') });
    if (revokeAppleByHand)
      await ask({
        title: t('erase.done'),
        body: t('account.revokeApple'),
        choices: [],
        cancel: t('close'),
      });
  } catch (error) {
    showFailure(t(codeOf(error) ? 'account.deleteRefused' : 'saveFailed'));
  }
}

function Connected({ account }: { account: Account }): ReactElement {
  const { store, device } = useBooks();
  const { user } = useObserved(account.state);
  if (device.accountNotice === 'deleted') {
    return (
      <Notice mood="warn" text={t('account.deleted')}>
        <Button label={t('account.keep')} onPress={() => attempt(account.keepLocally())} />
        <Button tone="danger" label={t('erase.action')} onPress={() => eraseEverything(store)} />
      </Notice>
    );
  }
  if (!user) {
    return (
      <>
        <Notice
          mood={device.accountNotice ? 'warn' : 'info'}
          text={t(device.accountNotice ? 'account.signedOut' : 'account.why')}
        >
          {device.accountNotice ? (
            <Button
              tone="plain"
              label={t('account.stayOut')}
              onPress={() =>
                attempt(store.setDevice({ accountNotice: null, backupEnabled: false }))
              }
            />
          ) : null}
        </Notice>
        <Card>
          <SignIn account={account} />
        </Card>
        <Text variant="small">{t('signIn.sameWay')}</Text>
      </>
    );
  }
  return (
    <>
      <List>
        <ListRow
          icon="account"
          title={t('account.signedIn')}
          subtitle={inOrder(user.email ?? '')}
        />
        <Tappable>
          <BackupToggle account={account} />
        </Tappable>
        <ListRow
          icon="download"
          end={null}
          title={t('restore.fromAccount')}
          subtitle={t('restore.merges')}
          onPress={() => restore(account, store)}
        />
      </List>
      <List>
        <Group title={t('account.link')} summary={t('account.linkWhy')}>
          <SignIn account={account} />
        </Group>
      </List>
      <Button
        tone="quiet"
        label={t('account.signOut')}
        onPress={() => attempt(account.signOut())}
      />
      <Button
        tone="danger"
        icon="trash"
        label={t('account.delete')}
        onPress={() => deleteAccount(account)}
      />
    </>
  );
}

export function AccountScreen(): ReactElement {
  const { account } = useBooks();
  return (
    <Screen>
      {account ? (
        <Connected account={account} />
      ) : (
        <Empty icon="cloud" text={t('backup.noServerBody')} />
      )}
    </Screen>
  );
}
