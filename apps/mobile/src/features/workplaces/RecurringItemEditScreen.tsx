import { dateAt, monthOf } from '@shiftpay/engine';
import { unsaved, type RecurringItem } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { ChoiceInput, FormScreen, TextInput } from '../../forms/inputs';
import { amount, date, name, shown } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { confirmDelete } from '../../ui/dialog';
import { Card } from '../../ui/layout';

export function RecurringItemEditScreen({
  route: { params },
}: ScreenProps<'RecurringItemEdit'>): ReactElement {
  const { records, store, now } = useBooks();
  const [stored] = useState(() => records.recurringItems.find(({ id }) => id === params.id));
  const [id] = useState(() => stored?.id ?? store.newId());
  const initial = {
    label: stored?.label ?? '',
    amount: shown(amount, stored?.amount),
    effect: stored?.effect ?? 'addition',
    period: stored?.period ?? 'monthly',
    activeFrom: date.show(stored?.activeFrom ?? `${monthOf(dateAt(now))}-01`),
    activeTo: shown(date, stored?.activeTo),
  };
  const draft = useDraft(
    initial,
    ({ effect, period }, { read, optional, fail }): RecurringItem | undefined => {
      const [activeFrom = '', activeTo] = [read('activeFrom', date), optional('activeTo', date)];
      if (activeTo !== null && activeTo < activeFrom)
        return fail('activeTo', t('problems.endBeforeStart'));
      return {
        ...unsaved,
        kind: 'recurringItem',
        id,
        workplaceId: params.workplaceId,
        label: read('label', name) ?? '',
        amount: read('amount', amount) ?? 0,
        effect,
        period,
        activeFrom,
        activeTo,
      };
    },
  );
  const submit = draft.submit(
    async (item) => (await save(store, [item], t('item.saved'))) && draft.leave(),
  );
  const removeItem = async (item: RecurringItem): Promise<void> => {
    if (
      (await confirmDelete(t('item.removeQuestion'), t('item.removeBody'))) &&
      (await remove(store, [item], t('item.removed')))
    )
      draft.leave();
  };

  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <Card>
        <TextInput name="label" label={t('item.label')} />
        <TextInput name="amount" label={t('item.amount')} notation={amount} />
        <ChoiceInput
          bare
          name="effect"
          label={t('item.effect')}
          options={[
            ['addition', t('item.addition')],
            ['deduction', t('item.deduction')],
          ]}
        />
        <ChoiceInput
          bare
          name="period"
          label={t('item.period')}
          options={[
            ['monthly', t('item.monthly')],
            ['daily', t('item.daily')],
          ]}
        />
        <TextInput name="activeFrom" label={t('absence.from')} notation={date} />
        <TextInput
          name="activeTo"
          label={t('absence.to')}
          hint={t('item.endHint')}
          notation={date}
        />
      </Card>
      {stored ? (
        <Button
          tone="danger"
          icon="trash"
          label={t('item.remove')}
          onPress={() => removeItem(stored)}
        />
      ) : null}
    </FormScreen>
  );
}
