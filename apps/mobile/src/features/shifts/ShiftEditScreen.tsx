import {
  addDays,
  clashesWith,
  dateAt,
  dayOfDate,
  instantOn,
  shiftEnd,
  usualShiftsOf,
  type Usual,
} from '@shiftpay/engine';
import { limits, newShift, type Shift } from '@shiftpay/records';
import { useMemo, useState, type ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { earnsTips } from '../../books/clocking';
import { ChoiceInput, FormScreen, TextInput } from '../../forms/inputs';
import { date, shown, timeOfDay } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dayText, shortDayText, timeRange } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { usualText } from '../../pay/usuals';
import { WorkplaceInput } from '../../pay/WorkplaceSwitcher';
import { currentInstant } from '../../platform/clock';
import type { Store } from '../../store/store';
import { Button, IconButton } from '../../ui/Button';
import { Chip, ChipStrip } from '../../ui/Choice';
import { ask, confirmDelete } from '../../ui/dialog';
import { Card, Columns, Row, Stack } from '../../ui/layout';
import { ShiftDetails } from './ShiftDetails';
import { breakLength, formOf, readShift, typedRange } from './shiftForm';
import { ShiftPreview } from './ShiftPreview';

/** The shift to save, or null if the worker goes back to editing. */
async function confirmed(
  store: Store,
  shift: Shift,
  stored: Shift | undefined,
): Promise<Shift | null> {
  const now = currentInstant();
  const { records, loadedFrom } = store.contents.value;
  const { shifts } = shift.start - limits.shiftSeconds > loadedFrom ? records : await store.whole();
  const clashes = clashesWith(shift, shifts, now);
  const moved = shift.start !== stored?.start || shift.end !== stored.end;
  const veryLong = moved && shiftEnd(shift, now) - shift.start > limits.usualShiftSeconds;
  const checked = { ...shift, overlapAcknowledged: clashes.length > 0 };
  if (!veryLong && (clashes.length === 0 || (!moved && stored.overlapAcknowledged))) return checked;

  const others = clashes
    .slice(0, 5)
    .map(
      ({ shift: other }) =>
        `${shortDayText(dateAt(other.start))} ${timeRange({ start: other.start, end: shiftEnd(other, now) })}`,
    );
  const title = t(
    clashes.some(({ duplicate }) => duplicate)
      ? 'shift.duplicate'
      : clashes.length > 0
        ? 'shift.overlaps'
        : 'shift.veryLong',
  );
  const body =
    clashes.length > 0
      ? [...others, t('shift.bothCount'), veryLong ? t('shift.veryLong') : ''].join('\n').trim()
      : undefined;
  return (
    (await ask({ title, body, choices: [['save', t('shift.saveAnyway')]], cancel: t('edit') })) &&
    checked
  );
}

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

  const fill = (name: 'date' | 'start' | 'end' | 'breakMinutes', text: string) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const fillTimes = (times: Pick<Usual, 'start' | 'end'> | null): void => {
    for (const edge of ['start', 'end'] as const)
      if (times) fill(edge, timeOfDay.show(times[edge]));
  };
  const fillUsual = (usual: Usual): void => {
    fillTimes(usual);
    fill('breakMinutes', shown(breakLength, usual.breakMinutes || null));
  };
  const typedDay = date.read(values.date);
  const day = 'value' in typedDay ? typedDay.value : null;
  const step = (days: number) => fill('date', date.show(addDays(day ?? dateAt(now), days)));

  const submit = draft.submit(async (typed) => {
    const shift = await confirmed(store, typed, stored);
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
    <FormScreen draft={draft} footer={<Button label={t('save')} onPress={submit} />}>
      <WorkplaceInput />
      <Card>
        <Row gap={0}>
          <Stack grow>
            <TextInput
              name="date"
              label={t('date')}
              hint={day ? dayText(day) : undefined}
              notation={date}
            />
          </Stack>
          <IconButton icon="back" label={t('dates.previous.day')} onPress={() => step(-1)} />
          <IconButton icon="forward" label={t('dates.next.day')} onPress={() => step(1)} />
        </Row>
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
      {result ? <ShiftPreview shift={result} /> : null}
      <ShiftDetails draft={draft} tipped={earnsTips(records, base)} />
      {stored ? (
        <Button tone="danger" icon="trash" label={t('shift.remove')} onPress={removeShift} />
      ) : null}
    </FormScreen>
  );
}
