import { dateAt, taxTermsIn, termsOn } from '@shiftpay/engine';
import type { ReactElement, ReactNode } from 'react';

import { currentMonth, useBooks } from '../../books/books';
import { eraseEverything } from '../../files/eraseEverything';
import { restoreBackupFile, saveBackupFile } from '../../files/backupFile';
import { t } from '../../messages';
import { joined, money, ownText } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { LanguageChoice } from '../../pay/LanguageChoice';
import { localityText } from '../../pay/LocalityPicker';
import { Later } from '../../ui/Later';
import { Heading, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { TabScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** `backup` is the account feature's rows, which the shell puts in. */
export function SettingsScreen({ backup }: { backup: ReactNode }): ReactElement {
  const books = useBooks();
  const {
    records: { workplaces, settings, taxProfile },
    store,
    account,
    now,
  } = books;
  const routes = useRoutes();
  const erase = () =>
    account?.state.value.user ? routes.navigate('Account') : eraseEverything(store);
  return (
    <TabScreen header={t('screens.Settings')}>
      <List title={t('settings.workplaces')}>
        {workplaces.map((workplace) => (
          <ListRow
            key={workplace.id}
            icon="work"
            title={ownText(workplace.name)}
            subtitle={t('settings.anHour', {
              rate: money(termsOn(workplace, dateAt(now)).hourlyRate),
            })}
            onPress={() => routes.navigate('WorkplaceEdit', { id: workplace.id })}
          />
        ))}
        <ListRow
          icon="add"
          color="accent"
          end={null}
          title={t('workplace.add')}
          onPress={() => routes.navigate('WorkplaceEdit', {})}
        />
      </List>
      <Later>
        <List title={t('settings.calculation')}>
          <ListRow
            icon="tax"
            title={t('screens.TaxProfile')}
            subtitle={`${t('tax.points')}: ${taxTermsIn(taxProfile, currentMonth(books)).creditPoints}`}
            onPress={() => routes.navigate('TaxProfile')}
          />
          <ListRow
            icon="place"
            title={t('screens.Sabbath')}
            subtitle={joined(
              localityText(settings.cityCode) || t('location.unset'),
              t(`sabbath.${settings.sabbathEnd}`),
            )}
            onPress={() => routes.navigate('Sabbath')}
          />
          <ListRow
            icon="bell"
            title={t('screens.Reminder')}
            subtitle={
              settings.reminderHours === null
                ? t('off')
                : t('reminder.after', { hours: settings.reminderHours })
            }
            onPress={() => routes.navigate('Reminder')}
          />
        </List>
        {backup}
        <List title={t('settings.files')}>
          <ListRow
            icon="sheet"
            title={t('screens.Import')}
            subtitle={t('import.summary')}
            onPress={() => routes.navigate('Import')}
          />
          <ListRow
            icon="download"
            end={null}
            title={t('backupFile.save')}
            subtitle={t('backupFile.summary')}
            onPress={() => saveBackupFile(store)}
          />
          <ListRow
            icon="upload"
            end={null}
            title={t('backupFile.restore')}
            onPress={() => restoreBackupFile(store)}
          />
        </List>
        <Heading>{t('settings.language')}</Heading>
        <LanguageChoice />
        <List>
          <ListRow
            icon="info"
            title={t('screens.About')}
            onPress={() => routes.navigate('About')}
          />
          <ListRow
            icon="trash"
            color="danger"
            end={null}
            title={t('erase.action')}
            onPress={erase}
          />
        </List>
        <Text variant="small">{t('disclaimer')}</Text>
      </Later>
    </TabScreen>
  );
}
