import { DAY, sameTimes, usualShiftsOf } from '@shiftpay/engine';
import { unsaved, usualShiftSchema, type UsualShift } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { FormScreen, TextInput } from '../../forms/inputs';
import { shown, timeOfDay, whole } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Columns } from '../../ui/layout';

const breakLength = whole(usualShiftSchema.shape.breakMinutes);

export function UsualShiftEditScreen({
  route: {
    params: { workplaceId, start, end },
  },
}: ScreenProps<'UsualShiftEdit'>): ReactElement {
  const { records, store, now } = useBooks();
  const [base] = useState((): UsualShift => {
    const usual = usualShiftsOf(records, workplaceId, now).find(
      (one) => one.start === start && one.end === end,
    );
    return (
      usual?.stored ?? {
        ...unsaved,
        kind: 'usualShift',
        id: store.newId(),
        workplaceId,
        name: '',
        start: start ?? 0,
        end: end ?? 0,
        breakMinutes: usual?.breakMinutes ?? 0,
        hidden: false,
      }
    );
  });
  const draft = useDraft(
    {
      name: base.name,
      start: shown(timeOfDay, start),
      end: shown(timeOfDay, end),
      breakMinutes: shown(breakLength, base.breakMinutes || null),
    },
    ({ name }, { read, optional, fail }) => {
      const [from, to, breakMinutes] = [
        read('start', timeOfDay),
        read('end', timeOfDay),
        optional('breakMinutes', breakLength) ?? 0,
      ];
      if (from === undefined || to === undefined) return undefined;
      if (breakMinutes * 60 >= ((to - from + DAY) % DAY || DAY))
        return fail('breakMinutes', t('problems.breakTooLong'));
      return { ...base, name: name.trim(), start: from, end: to, breakMinutes };
    },
  );

  const write = async (usuals: UsualShift[], message: string) =>
    (await save(store, usuals, message)) && draft.leave();
  // Old times that are still in the log would be learned again, so they are kept hidden.
  const submit = draft.submit((usual) =>
    write(
      start === undefined || sameTimes(usual, base)
        ? [usual]
        : [usual, { ...base, id: store.newId(), hidden: true }],
      t('calendar.usualSaved'),
    ),
  );
  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <Card>
        <Columns>
          <TextInput
            name="start"
            label={t('shift.start')}
            notation={timeOfDay}
            autoFocus={start === undefined}
          />
          <TextInput name="end" label={t('shift.end')} notation={timeOfDay} />
        </Columns>
        <TextInput
          name="breakMinutes"
          label={t('shift.breakMinutes')}
          notation={breakLength}
          keypad="whole"
        />
        <TextInput name="name" label={t('calendar.usualName')} hint={t('calendar.usualHint')} />
      </Card>
      {start === undefined ? null : (
        <Button
          tone="danger"
          icon="trash"
          label={t('calendar.hideUsual')}
          onPress={() => write([{ ...base, hidden: true }], t('calendar.usualHidden'))}
        />
      )}
    </FormScreen>
  );
}
