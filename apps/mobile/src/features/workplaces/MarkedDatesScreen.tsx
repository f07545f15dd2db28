import {
  addDays,
  dateAt,
  suggestedDates,
  type SuggestedDates,
  type Tradition,
} from '@shiftpay/engine';
import { markedDateSchema, unsaved, type MarkedDate } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { FormScreen, TextInput } from '../../forms/inputs';
import { date, percentage } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dateRange, dateText, joined, ownText, percent } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Card, Columns, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const traditions: Tradition[] = [
  'civic',
  'muslim',
  'druze',
  'christianWestern',
  'christianOrthodox',
  'christianArmenian',
];
const rate = percentage(markedDateSchema.shape.rate);

export function MarkedDatesScreen({
  route: {
    params: { workplaceId },
  },
}: ScreenProps<'MarkedDates'>): ReactElement {
  const { records, store, now } = useBooks();
  const marked = records.markedDates
    .filter((mark) => mark.workplaceId === workplaceId)
    .sort((a, b) => (a.date < b.date ? 1 : -1));
  const markOn = (day: string) => marked.find((one) => one.date === day);
  const mark = (given: Pick<MarkedDate, 'date' | 'label' | 'rate'>): MarkedDate => ({
    ...unsaved,
    kind: 'markedDate',
    id: markOn(given.date)?.id ?? store.newId(),
    workplaceId,
    ...given,
  });
  const suggestions = suggestedDates(addDays(dateAt(now), -120), addDays(dateAt(now), 365)).filter(
    ({ dates }) => !dates.every(markOn),
  );

  const draft = useDraft({ date: '', rate: '150', label: '' }, ({ label }, { read }) => ({
    date: read('date', date) ?? '',
    rate: read('rate', rate) ?? 0,
    label: label.trim(),
  }));
  const submit = draft.submit(
    async (given) => (await save(store, [mark(given)], t('marked.saved'))) && draft.form.reset(),
  );
  const confirm = (found: SuggestedDates) =>
    save(
      store,
      found.dates.map((day) =>
        mark({ date: day, rate: found.rate, label: t(`otherDays.${found.id}`) }),
      ),
      t('marked.saved'),
    );

  return (
    <FormScreen draft={draft} onSubmit={submit} footer={null}>
      <Card>
        <Text variant="small">{t('marked.explained')}</Text>
        <Columns>
          <TextInput name="date" label={t('date')} notation={date} />
          <TextInput name="rate" label={t('marked.rate')} notation={rate} />
        </Columns>
        <TextInput name="label" label={t('item.label')} />
        <Button icon="add" label={t('marked.add')} onPress={submit} />
      </Card>
      <List title={t('marked.marked')}>
        {marked.map((one) => (
          <ListRow
            key={one.id}
            end="trash"
            title={joined(dateText(one.date), one.label && ownText(one.label))}
            value={percent(one.rate)}
            onPress={() => remove(store, [one], t('marked.removed'))}
          />
        ))}
      </List>
      <List title={t('marked.suggestions')}>
        {traditions.map((tradition) => {
          const own = suggestions.filter((found) => found.tradition === tradition);
          return (
            own.length > 0 && (
              <Group key={tradition} title={t(`traditions.${tradition}`)}>
                {own.map((found) => (
                  <ListRow
                    key={found.id + found.dates.join()}
                    end="add"
                    title={t(`otherDays.${found.id}`)}
                    value={percent(found.rate)}
                    onPress={() => confirm(found)}
                    subtitle={joined(
                      dateRange(found.dates[0] ?? '', found.dates[found.dates.length - 1] ?? ''),
                      found.estimated && t('marked.estimated'),
                      found.id === 'election' && t('marked.practice'),
                    )}
                  />
                ))}
              </Group>
            )
          );
        })}
      </List>
    </FormScreen>
  );
}
