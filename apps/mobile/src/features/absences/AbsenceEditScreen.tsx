import { absenceDates, dateAt, datesBetween } from '@shiftpay/engine';
import { newAbsence } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { DayInput } from '../../forms/DayInput';
import { ChoiceInput, FormScreen, TextInput, ToggleInput } from '../../forms/inputs';
import { amount } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dayText } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { Balances } from '../../pay/Balances';
import { WorkplaceInput } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { confirmDelete } from '../../ui/dialog';
import { Group } from '../../ui/Group';
import { Later } from '../../ui/Later';
import { Card, List } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { formOf, readAbsence, recuperationDays } from './absenceForm';
import { AbsencePay } from './AbsencePay';
import { confirmAbsence } from './confirmAbsence';

const types = ['sick', 'vacation', 'holiday', 'reserve', 'recuperation'] as const;

export function AbsenceEditScreen({ route: { params } }: ScreenProps<'AbsenceEdit'>): ReactElement {
  const { records, workplace: inView, store, now } = useBooks();
  const [base] = useState(() => {
    const from = params.date ?? dateAt(now);
    return (
      records.absences.find(({ id }) => id === params.id) ??
      newAbsence({ id: store.newId(), workplaceId: inView?.id ?? '', type: 'sick', from, to: from })
    );
  });
  const draft = useDraft(formOf(base), (form, fields) => readAbsence(form, fields, base, records));
  const { form, values, result } = draft;
  const workplace = records.workplaces.find(({ id }) => id === values.workplaceId);

  const submit = draft.submit(async (absence) => {
    const changed = await confirmAbsence(store, absence);
    if (changed && (await save(store, changed, t('absence.saved')))) draft.leave();
  });
  const removeAbsence = async (): Promise<void> => {
    if (
      (await confirmDelete(t('absence.removeQuestion'))) &&
      (await remove(store, [base], t('absence.removed')))
    )
      draft.leave();
  };

  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <WorkplaceInput />
      <Card>
        <ChoiceInput
          bare
          name="type"
          label={t('absence.type')}
          options={types.map((type) => [type, t(`absence.${type}`)])}
        />
        <DayInput name="from" label={t(values.type === 'recuperation' ? 'date' : 'absence.from')} />
        {values.type === 'recuperation' ? (
          <TextInput
            name="days"
            label={t('absence.recuperationDays')}
            notation={recuperationDays}
          />
        ) : (
          <DayInput name="to" label={t('absence.to')} />
        )}
      </Card>
      <Later>
        {result && workplace ? <AbsencePay absence={result} workplace={workplace} /> : null}
        <List>
          {result && result.type !== 'recuperation' ? (
            <Group
              title={t('absence.workDays')}
              summary={t('count.days', { count: absenceDates(result).length })}
            >
              {datesBetween(result.from, result.to).map((day) => (
                <Toggle
                  key={day}
                  label={dayText(day)}
                  value={!result.skipped.includes(day)}
                  onChange={(due) =>
                    form.setValue('due', { ...values.due, [day]: due }, { shouldDirty: true })
                  }
                />
              ))}
            </Group>
          ) : null}
          <Group
            title={t('absence.pay')}
            summary={values.dayAmount ? `₪${values.dayAmount}` : t('absence.byLaw')}
            hasError={draft.showsError('dayAmount')}
          >
            <TextInput
              name="dayAmount"
              label={t('absence.dayAmount')}
              hint={t('absence.dayAmountHint')}
              notation={amount}
            />
            {values.type === 'sick' ? (
              <ToggleInput name="fullPay" label={t('absence.fullPay')} />
            ) : null}
          </Group>
        </List>
        {workplace ? <Balances workplaceId={workplace.id} date={dateAt(now)} /> : null}
        {workplace && !workplace.startDate && !workplace.openingBalance ? (
          <Text variant="small">{t('balances.unknown')}</Text>
        ) : null}
        {base.updatedAt > 0 ? (
          <Button tone="danger" icon="trash" label={t('absence.remove')} onPress={removeAbsence} />
        ) : null}
      </Later>
    </FormScreen>
  );
}
