import { newWorkplace, type Settings } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { attempt, save, useBooks } from '../../books/books';
import { restoreBackupFile } from '../../files/backupFile';
import { FormScreen, TextInput } from '../../forms/inputs';
import { hourlyRate, name } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { useRoutes } from '../../navigation/routes';
import { LocalityPicker } from '../../pay/LocalityPicker';
import { Button } from '../../ui/Button';
import { Card, Heading, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { sampleMonth } from './sampleMonth';

export function SetupScreen(): ReactElement {
  const {
    records: { settings },
    store,
    account,
    now,
  } = useBooks();
  const routes = useRoutes();
  const [id] = useState(store.newId);
  const draft = useDraft({ name: '', hourlyRate: '' }, (_, { read }) => ({
    name: read('name', name) ?? '',
    set: { hourlyRate: read('hourlyRate', hourlyRate) },
  }));
  const submit = draft.submit((typed) =>
    save(store, [
      newWorkplace({
        id,
        name: typed.name,
        createdAt: now * 1000,
        terms: [{ from: null, set: typed.set }],
      }),
    ]),
  );
  const locate = (cityCode: string, locationMode: Settings['locationMode']) =>
    void attempt(store.saveAsDefault({ ...settings, cityCode, locationMode }));

  return (
    <FormScreen
      draft={draft}
      onSubmit={submit}
      footer={<Button label={t('setup.start')} onPress={submit} />}
    >
      <Card>
        <TextInput name="name" label={t('workplace.name')} />
        <TextInput name="hourlyRate" label={t('terms.hourlyRate')} notation={hourlyRate} />
        <Button
          tone="plain"
          label={t('setup.moreTerms')}
          onPress={() => routes.navigate('WorkplaceEdit', draft.values)}
        />
      </Card>
      <Heading>{t('location.title')}</Heading>
      <Card>
        {settings.cityCode === null ? <Text variant="small">{t('location.why')}</Text> : null}
        <LocalityPicker cityCode={settings.cityCode} onChange={locate} />
      </Card>
      <List title={t('setup.otherWays')}>
        <ListRow
          icon="play"
          title={t('sample.offer')}
          onPress={() => save(store, sampleMonth(now))}
        />
        {account ? (
          <ListRow
            icon="cloud"
            title={t('restore.fromAccount')}
            onPress={() => routes.navigate('Account')}
          />
        ) : null}
        <ListRow
          icon="upload"
          title={t('backupFile.restore')}
          onPress={() => restoreBackupFile(store)}
        />
      </List>
    </FormScreen>
  );
}
