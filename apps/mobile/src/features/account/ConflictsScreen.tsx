import type { StoredRecord } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { attempt, useBooks } from '../../books/books';
import { t } from '../../messages';
import { Button } from '../../ui/Button';
import { List, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/ListRow';
import { Empty } from '../../ui/notices';
import { Loading, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { editedText, versionText } from './versionText';

/** The next ones show as these are settled. */
const SHOWN = 20;

export function ConflictsScreen(): ReactElement {
  const { records, copies, loadedFrom, store, now } = useBooks();
  if (loadedFrom !== 0) return <Loading />;
  const live = (Object.values(records) as (StoredRecord | StoredRecord[])[]).flat();
  return (
    <Screen>
      {copies.length === 0 ? (
        <Empty icon="checked" text={t('conflicts.none')} />
      ) : (
        <Text>{t('conflicts.explained')}</Text>
      )}
      {copies.slice(0, SHOWN).map((copy) => {
        const versions = { drop: live.find(({ id }) => id === copy.record.id), take: copy.record };
        return (
          <List key={copy.id} title={t(`conflicts.kind.${copy.record.kind}`)}>
            {(['drop', 'take'] as const).map((choice) => (
              <Tappable key={choice}>
                <Stack gap={6}>
                  <Text variant="label" color="muted">
                    {t(`conflicts.${choice}.title`)} {editedText(versions[choice])}
                  </Text>
                  <Text>{versionText(versions[choice], now)}</Text>
                  <Button
                    tone="quiet"
                    label={t(`conflicts.${choice}`)}
                    onPress={() => attempt(store.settleCopy(copy, choice))}
                  />
                </Stack>
              </Tappable>
            ))}
          </List>
        );
      })}
    </Screen>
  );
}
