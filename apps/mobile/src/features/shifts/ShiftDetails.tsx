import { limits } from '@shiftpay/records';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { ChoiceInput, TextInput, ToggleInput } from '../../forms/inputs';
import { amount, date, hourlyRate, timeOfDay } from '../../forms/notations';
import type { Draft } from '../../forms/useDraft';
import { t } from '../../messages';
import { joined } from '../../messages/format';
import { Button, IconButton } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Columns, List, Row, Stack } from '../../ui/layout';
import type { ShiftForm } from './shiftForm';

export function TipsFields({ autoFocus = false }: { autoFocus?: boolean }): ReactElement {
  return (
    <>
      <TextInput name="tips" label={t('tips.total')} notation={amount} autoFocus={autoFocus} />
      <TextInput
        name="cashTips"
        label={t('tips.cash')}
        hint={t('tips.cashHint')}
        notation={amount}
      />
    </>
  );
}

function Breaks(): ReactElement {
  const { fields, append, remove } = useFieldArray<ShiftForm, 'breaks'>({ name: 'breaks' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Stack key={id}>
          <Columns>
            <TextInput
              name={`breaks.${index}.start`}
              label={t('shift.breakStart')}
              notation={timeOfDay}
            />
            <TextInput
              name={`breaks.${index}.end`}
              label={t('shift.breakEnd')}
              notation={timeOfDay}
            />
          </Columns>
          <Row>
            <Stack grow>
              <ToggleInput name={`breaks.${index}.paid`} label={t('shift.breakPaid')} />
            </Stack>
            <IconButton
              icon="trash"
              color="danger"
              label={t('shift.removeBreak')}
              onPress={() => remove(index)}
            />
          </Row>
        </Stack>
      ))}
      <Button
        tone="quiet"
        icon="add"
        label={t('shift.addBreak')}
        disabled={fields.length >= limits.breaksPerShift}
        onPress={() => append({ start: '', end: '', paid: false, stored: -1 })}
      />
    </>
  );
}

function Additions(): ReactElement {
  const { fields, append, remove } = useFieldArray<ShiftForm, 'additions'>({ name: 'additions' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Stack key={id} gap={8}>
          <Columns>
            <TextInput name={`additions.${index}.label`} label={t('item.label')} />
            <TextInput
              name={`additions.${index}.amount`}
              label={t('item.amount')}
              notation={amount}
            />
          </Columns>
          <Row spread>
            <ChoiceInput
              bare
              name={`additions.${index}.effect`}
              label={t('item.effect')}
              options={[
                ['addition', t('item.addition')],
                ['deduction', t('item.deduction')],
              ]}
            />
            <IconButton
              icon="trash"
              color="danger"
              label={t('item.remove')}
              onPress={() => remove(index)}
            />
          </Row>
        </Stack>
      ))}
      <Button
        tone="quiet"
        icon="add"
        label={t('item.add')}
        disabled={fields.length >= limits.additionsPerShift}
        onPress={() => append({ label: '', amount: '', effect: 'addition' })}
      />
    </>
  );
}

/** What most shifts do not need, folded. */
export function ShiftDetails({
  draft: { values, showsError },
  tipped,
}: {
  draft: Pick<Draft<ShiftForm, unknown>, 'values' | 'showsError'>;
  tipped: boolean;
}): ReactElement {
  const count = ({ length }: readonly unknown[]) => (length === 0 ? t('none') : String(length));
  const workDays = (['auto', 'join', 'separate'] as const).map(
    (way) => [way, t(`shift.workDay.${way}`)] as const,
  );
  return (
    <List>
      <Group
        title={t('shift.timedBreaks')}
        summary={count(values.breaks)}
        hasError={showsError('breaks')}
      >
        <Breaks />
      </Group>
      <Group
        title={t('figures.tips')}
        summary={values.tips ? `₪${values.tips}` : t('none')}
        startsOpen={tipped}
        hasError={showsError('tips', 'cashTips')}
      >
        <TipsFields />
      </Group>
      <Group
        title={t('shift.additions')}
        summary={count(values.additions)}
        hasError={showsError('additions')}
      >
        <Additions />
      </Group>
      <Group title={t('shift.note')} summary={values.note.slice(0, 60) || t('none')}>
        <TextInput
          name="note"
          label={t('shift.note')}
          multiline
          maxLength={limits.noteLength}
          hint={t('shift.noteLimit', { count: limits.noteLength })}
        />
      </Group>
      <Group
        title={t('shift.more')}
        hasError={showsError('endDate', 'hourlyRate')}
        summary={
          joined(
            values.endDate,
            values.hourlyRate && `₪${values.hourlyRate}`,
            values.workDay !== 'auto' && t(`shift.workDay.${values.workDay}`),
          ) || t('shift.moreSummary')
        }
      >
        <TextInput
          name="endDate"
          label={t('shift.endDate')}
          hint={t('shift.endDateHint')}
          notation={date}
        />
        <TextInput name="hourlyRate" label={t('shift.ownRate')} notation={hourlyRate} />
        <ChoiceInput
          name="workDay"
          label={t('shift.workDay')}
          hint={t('shift.workDayHint')}
          options={workDays}
        />
      </Group>
    </List>
  );
}
