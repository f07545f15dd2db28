import {
  absenceDates,
  addDays,
  dateAt,
  datesBetween,
  dayOfDate,
  payMonthOf,
  payslipsOf,
  suggestSkipped,
  totalOf,
} from '@shiftpay/engine';
import {
  limits,
  newAbsence,
  type Absence,
  type IsoDate,
  type RecordSet,
  type Workplace,
} from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { ChoiceInput, FormScreen, TextInput, ToggleInput } from '../../forms/inputs';
import { amount, between, date, decimal, shown } from '../../forms/notations';
import type { Fields } from '../../forms/reading';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dayText, money } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { Balances } from '../../pay/Balances';
import { lawText, workingText } from '../../pay/lineText';
import { WorkplaceInput } from '../../pay/WorkplaceSwitcher';
import { Button, IconButton } from '../../ui/Button';
import { confirmDelete } from '../../ui/dialog';
import { Group } from '../../ui/Group';
import { Card, List, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';

const types = ['sick', 'vacation', 'holiday', 'reserve', 'recuperation'] as const;
const recuperationDays = decimal(between(0.01, 100));

function formOf({ workplaceId, type, from, to, days, fullPay, dayAmount }: Absence) {
  return {
    workplaceId,
    type,
    fullPay,
    from: date.show(from),
    to: date.show(to),
    days: shown(recuperationDays, days),
    dayAmount: shown(amount, dayAmount),
    /** The worker's own word on whether a date was a work day. */
    due: {} as Record<IsoDate, boolean>,
  };
}

function readAbsence(
  form: ReturnType<typeof formOf>,
  { read, optional, fail }: Fields,
  base: Absence,
  records: RecordSet,
): Absence | undefined {
  const { workplaceId, type, fullPay, due } = form;
  const from = read('from', date);
  const to = type === 'recuperation' ? from : read('to', date);
  const days = type === 'recuperation' ? (read('days', recuperationDays) ?? null) : null;
  const dayAmount = optional('dayAmount', amount);
  if (
    from === undefined ||
    to === undefined ||
    !records.workplaces.some(({ id }) => id === workplaceId)
  )
    return undefined;
  if (to < from) return fail('to', t('problems.endBeforeStart'));
  if (dayOfDate(to) - dayOfDate(from) >= limits.absenceDays)
    return fail('to', t('problems.absenceTooLong'));
  const suggested = suggestSkipped(records, { workplaceId, type, from, to });
  const settled = (day: IsoDate) =>
    base.updatedAt > 0 && base.type === type && day >= base.from && day <= base.to;
  const skipped = datesBetween(from, to).filter(
    (day) => !(due[day] ?? !(settled(day) ? base.skipped : suggested).includes(day)),
  );
  return {
    ...base,
    workplaceId,
    type,
    from,
    to,
    skipped,
    days,
    dayAmount,
    fullPay: fullPay && type === 'sick',
  };
}

function Worth({ absence, workplace }: { absence: Absence; workplace: Workplace }): ReactElement {
  const { records, now } = useBooks();
  const absences = [...records.absences.filter(({ id }) => id !== absence.id), absence];
  const lines = payslipsOf(
    { ...records, absences },
    workplace.id,
    payMonthOf(workplace, absence.from),
    payMonthOf(workplace, absence.to),
    now,
  )
    .flatMap((slip) => slip.absences)
    .filter(({ absenceId }) => absenceId === absence.id);
  return (
    <Card>
      <Text variant="figure" testID="absence-pay">
        {money(totalOf(lines))}
      </Text>
      <Stack>
        {lines
          .flatMap((line) => line.parts ?? [line])
          .map((part, index) => (
            <Text key={index}>{workingText(part)}</Text>
          ))}
        {lines.some(({ inputs }) => inputs.daysBeyondBalance) ? (
          <Text color="warn">{t('absence.beyondBalance')}</Text>
        ) : null}
      </Stack>
      <Text variant="small">
        {[t(`absence.rule.${absence.type}`), ...(lines[0]?.law.map(lawText) ?? [])].join(' ')}
      </Text>
    </Card>
  );
}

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

  const dayField = (name: 'from' | 'to', label: string): ReactElement => {
    const typed = date.read(values[name]);
    const day = 'value' in typed ? typed.value : null;
    const step = (days: number) =>
      form.setValue(name, date.show(addDays(day ?? dateAt(now), days)), {
        shouldDirty: true,
        shouldValidate: true,
      });
    return (
      <Row gap={0}>
        <Stack grow>
          <TextInput
            name={name}
            label={label}
            hint={day ? dayText(day) : undefined}
            notation={date}
          />
        </Stack>
        <IconButton
          icon="back"
          label={`${label}: ${t('dates.previous.day')}`}
          onPress={() => step(-1)}
        />
        <IconButton
          icon="forward"
          label={`${label}: ${t('dates.next.day')}`}
          onPress={() => step(1)}
        />
      </Row>
    );
  };
  const submit = draft.submit(
    async (absence) => (await save(store, [absence], t('absence.saved'))) && draft.leave(),
  );
  const removeAbsence = async (): Promise<void> => {
    if (
      (await confirmDelete(t('absence.removeQuestion'))) &&
      (await remove(store, [base], t('absence.removed')))
    )
      draft.leave();
  };

  return (
    <FormScreen draft={draft} footer={<Button label={t('save')} onPress={submit} />}>
      <WorkplaceInput />
      <Card>
        <ChoiceInput
          bare
          name="type"
          label={t('absence.type')}
          options={types.map((type) => [type, t(`absence.${type}`)])}
        />
        {dayField('from', t(values.type === 'recuperation' ? 'date' : 'absence.from'))}
        {values.type === 'recuperation' ? (
          <TextInput
            name="days"
            label={t('absence.recuperationDays')}
            notation={recuperationDays}
          />
        ) : (
          dayField('to', t('absence.to'))
        )}
      </Card>
      {result && workplace ? <Worth absence={result} workplace={workplace} /> : null}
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
    </FormScreen>
  );
}
