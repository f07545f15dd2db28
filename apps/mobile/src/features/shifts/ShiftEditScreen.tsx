import { dayOfDate, instantOn, usualShiftsOf, type Usual } from '@shiftpay/engine';
import { newShift } from '@shiftpay/records';
import { useMemo, useState, type ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { earnsTips } from '../../books/clocking';
import { DayInput } from '../../forms/DayInput';
import { ChoiceInput, FormScreen, TextInput } from '../../forms/inputs';
import { shown, timeOfDay } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import type { ScreenProps } from '../../navigation/routes';
import { usualText } from '../../pay/usuals';
import { WorkplaceInput } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Chip, ChipStrip } from '../../ui/Choice';
import { confirmDelete } from '../../ui/dialog';
import { Later } from '../../ui/Later';
import { Card, Columns } from '../../ui/layout';
import { confirmShift } from './confirmShift';
import { ShiftDetails } from './ShiftDetails';
import { breakLength, formOf, readShift, typedRange } from './shiftForm';
import { ShiftPreview } from './ShiftPreview';

export function ShiftEditScreen({ route: { params } }: ScreenProps<'ShiftEdit'>): ReactElement {
  const { records, workplace, store, now } = useBooks();
  const [stored] = useState(() => records.shifts.find(({ id }) => id === params.id));
  const [base] = useState(
    () =>
      stored ??
      newShift({
        id: store.newId(),
        workplaceId: workplace?.id ?? '',
        start: params.date ? instantOn(dayOfDate(params.date), 0) : now,
        end: null,
      }),
  );
  const draft = useDraft({ ...formOf(base), ...(!stored && { start: '' }) }, (form, fields) =>
    readShift(form, fields, base, stored, now),
  );
  const { form, values, result, errors } = draft;
  const usuals = useMemo(
    () => (stored ? [] : usualShiftsOf(records, values.workplaceId, now)),
    [stored, records, values.workplaceId, now],
  );

  const fill = (name: 'start' | 'end' | 'breakMinutes', text: string) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const fillTimes = (times: Pick<Usual, 'start' | 'end'> | null): void => {
    for (const edge of ['start', 'end'] as const)
      if (times) fill(edge, timeOfDay.show(times[edge]));
  };
  const fillUsual = (usual: Usual): void => {
    fillTimes(usual);
    fill('breakMinutes', shown(breakLength, usual.breakMinutes || null));
  };

  const submit = draft.submit(async (typed) => {
    const shift = await confirmShift(store, typed, stored);
    if (shift && (await save(store, [shift], t('shift.saved')))) draft.leave();
  });
  const removeShift = async (): Promise<void> => {
    if (
      (await confirmDelete(t('shift.removeQuestion'))) &&
      (await remove(store, [base], t('shift.removed')))
    )
      draft.leave();
  };

  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <WorkplaceInput />
      <Card>
        <DayInput name="date" label={t('date')} />
        {usuals.length > 0 ? (
          <ChipStrip>
            {usuals.map((usual, index) => (
              <Chip key={index} label={usualText(usual)} onPress={() => fillUsual(usual)} />
            ))}
          </ChipStrip>
        ) : null}
        <Columns>
          <TextInput
            name="start"
            label={t('shift.start')}
            hint={stored ? undefined : t('shift.rangeHint')}
            notation={timeOfDay}
            autoFocus={!stored && usuals.length === 0}
            onBlur={() => fillTimes(typedRange(values.start))}
          />
          <TextInput
            name="end"
            label={t('shift.end')}
            hint={stored?.end === null ? t('shift.keepsRunning') : undefined}
            notation={timeOfDay}
          />
        </Columns>
        {(['start', 'end'] as const).map((edge) =>
          errors[`${edge}Pass`] || values[`${edge}Pass`] ? (
            <ChoiceInput
              key={edge}
              name={`${edge}Pass`}
              label={`${t(`shift.${edge}`)}: ${t('shift.repeated')}`}
              options={[
                ['first', t('shift.firstPass')],
                ['second', t('shift.secondPass')],
              ]}
            />
          ) : null,
        )}
        {values.breaks.length === 0 || values.breakMinutes ? (
          <TextInput
            name="breakMinutes"
            label={t('shift.breakMinutes')}
            notation={breakLength}
            keypad="whole"
          />
        ) : null}
      </Card>
      <Later>
        {result ? <ShiftPreview shift={result} /> : null}
        <ShiftDetails draft={draft} tipped={earnsTips(records, base)} />
        {stored ? (
          <Button tone="danger" icon="trash" label={t('shift.remove')} onPress={removeShift} />
        ) : null}
      </Later>
    </FormScreen>
  );
}
