import type { StoredRecord } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { attempt, useBooks } from '../../books/books';
import { t } from '../../messages';
import { useRoutes } from '../../navigation/routes';
import { nextTask } from '../../platform/clock';
import type { Undo } from '../../store/store';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Meter } from '../../ui/graphics';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Loading, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { ImportPreview } from './ImportPreview';
import { ReadingChoices } from './ReadingChoices';
import { useTimesheet } from './useTimesheet';

export function ImportScreen(): ReactElement {
  const { store } = useBooks();
  const routes = useRoutes();
  const { reading, progress, openFile, openText, choose, close } = useTimesheet(store);
  const [pasted, setPasted] = useState('');
  const [outcome, setOutcome] = useState<'saving' | { count: number; undo: Undo } | null>(null);

  const commit = async (records: StoredRecord[], count: number): Promise<boolean> => {
    setOutcome('saving');
    await nextTask();
    const saved = await attempt(store.save(records).then((undo) => setOutcome({ count, undo })));
    if (saved) close();
    else setOutcome(null);
    return saved;
  };
  const takeBack = async (undo: Undo): Promise<void> => {
    if (!(await attempt(undo()))) return;
    setOutcome(null);
    toast({ text: t('undone') });
  };

  if (outcome === 'saving')
    return (
      <Screen>
        <Text align="center">{t('import.saving')}</Text>
        <Loading />
      </Screen>
    );
  if (outcome) {
    return (
      <Screen
        footer={
          <Button
            label={t('import.toShifts')}
            onPress={() => routes.popTo('Tabs', { screen: 'Shifts' })}
          />
        }
      >
        <Notice mood="good" title={t('repeat.added', { count: outcome.count })} />
        <Button tone="quiet" label={t('import.undo')} onPress={() => takeBack(outcome.undo)} />
      </Screen>
    );
  }
  if (progress !== null)
    return (
      <Screen>
        <Card>
          <Text>{t('import.reading')}</Text>
          <Meter label={t('import.reading')} share={progress} />
        </Card>
      </Screen>
    );
  if (reading) {
    const choices = (
      <>
        <ReadingChoices reading={reading} choose={choose} />
        <Button tone="plain" label={t('import.other')} onPress={close} />
      </>
    );
    if (!reading.sheet)
      return (
        <Screen>
          <Notice mood="ask" text={t('import.point')} />
          {choices}
        </Screen>
      );
    return (
      <ImportPreview
        key={JSON.stringify(reading.choices)}
        reader={reading.reader}
        sheet={reading.sheet}
        onImport={commit}
      >
        {choices}
      </ImportPreview>
    );
  }
  return (
    <Screen>
      <Card>
        <Text>{t('import.intro')}</Text>
        <Button icon="upload" label={t('import.pick')} onPress={() => void openFile()} />
        <Text variant="small">{t('import.limits')}</Text>
      </Card>
      <Card>
        <Field
          multiline
          numberOfLines={5}
          label={t('import.paste')}
          value={pasted}
          onChangeText={setPasted}
        />
        <Button
          tone="quiet"
          label={t('import.readPasted')}
          disabled={pasted.trim() === ''}
          onPress={() => openText(pasted)}
        />
      </Card>
    </Screen>
  );
}
