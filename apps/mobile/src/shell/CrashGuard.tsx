import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { saveBackupFile } from '../files/backupFile';
import { t } from '../messages';
import type { Store } from '../store/store';
import { Button } from '../ui/Button';
import { Notice } from '../ui/notices';
import { ToastSlot } from '../ui/toast';
import { Column } from './Column';

export function Failure({
  text,
  store,
  onRetry,
}: {
  text: string;
  store?: Store;
  onRetry: () => void;
}): ReactElement {
  return (
    <Column>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16 }}>
        <Notice mood="warn" title={t('crash.title')} text={text}>
          <Button label={t('retry')} onPress={onRetry} />
          {store ? (
            <Button
              tone="quiet"
              icon="download"
              label={t('backupFile.save')}
              onPress={() => saveBackupFile(store)}
            />
          ) : null}
        </Notice>
      </ScrollView>
      <ToastSlot />
    </Column>
  );
}

/** Whatever breaks a screen, the records can still be taken out. */
export class CrashGuard extends Component<
  { store: Store; children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Failure
        text={t('crash.body')}
        store={this.props.store}
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
