import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { clashesWith, previewShift } from '@shiftpay/engine';
import { limits, newShift, type Shift } from '@shiftpay/records';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { t } from '../../messages/he';
import type { StackRoutes } from '../../navigation/routes';
import { useBooks, useNow } from '../../pay/books';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Button, Choice, Field } from '../../ui/controls';
import { Card, Screen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formOf, readForm, type TextName } from './shiftForm';
import { PairRows } from './PairRows';

export function ShiftEditScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'ShiftEdit'>): ReactElement {
  const { records, workplace, save } = useBooks();
  const now = useNow(10);
  const stored = records.shifts.find(({ id }) => id === route.params.id);
  const [base, setBase] = useState(
    () =>
      stored ??
      newShift({ id: randomUUID(), workplaceId: workplace?.id ?? '', start: now, end: null }),
  );
  const [form, setForm] = useState(() => ({ ...formOf(base), ...(!stored && { start: '' }) }));
  const [stage, setStage] = useState<'typing' | 'tried' | 'doubt'>('typing');
  const { shift, errors } = readForm(form, base, stored?.end === null);
  const preview =
    shift &&
    records.workplaces.some(({ id }) => id === shift.workplaceId) &&
    previewShift(records, shift, now);
  const clashes = shift ? clashesWith(shift, records.shifts, now) : [];
  const doubts = [
    clashes.length > 0 &&
      (clashes.some(({ duplicate }) => duplicate) ? t.shift.duplicate : t.shift.overlaps),
    shift?.end && shift.end - shift.start > limits.usualShiftSeconds && t.shift.veryLong,
  ].filter(Boolean);

  const write = async (record: Shift): Promise<void> => {
    if (await save(record)) navigation.goBack();
  };
  const submit = (): unknown =>
    !shift ? setStage('tried') : doubts.length > 0 ? setStage('doubt') : write(shift);
  const field = (
    name: Exclude<TextName, 'pass'>,
    inputMode: 'decimal' | 'text' = 'decimal',
  ): ReactElement => (
    <Field
      label={t.shift[name]}
      value={form[name]}
      inputMode={inputMode}
      maxLength={limits.noteLength}
      error={stage === 'tried' ? errors[name] : undefined}
      onChangeText={(text) => setForm({ ...form, [name]: text })}
    />
  );
  return (
    <Screen>
      <WorkplaceSwitcher
        value={base.workplaceId}
        onChange={(workplaceId) => setBase({ ...base, workplaceId })}
      />
      <Card>
        {field('date', 'text')}
        {field('start')}
        {field('end')}
        {errors.pass || form.pass ? (
          <>
            <Text color="danger">{t.shift.repeated}</Text>
            <Choice
              options={t.shift.passes}
              value={form.pass}
              onChange={(pass) => setForm({ ...form, pass })}
            />
          </>
        ) : null}
        {field('breakMinutes')}
        <PairRows
          labels={t.shift.rows.breaks}
          addLabel={t.shift.addBreak}
          limit={limits.breaksPerShift}
          rows={form.breaks}
          error={stage === 'tried' ? errors.breaks : undefined}
          onChange={(breaks) => setForm({ ...form, breaks })}
        />
      </Card>
      {preview ? (
        <Card>
          <ShiftSummary priced={preview} />
          {preview.workDay.shifts.length > 1 ? <Text variant="small">{t.shift.joined}</Text> : null}
          {preview.workDay.shifts.length > 1 || base.workDay !== 'auto' ? (
            <Choice
              options={t.shift.workDay}
              value={base.workDay}
              onChange={(workDay) => setBase({ ...base, workDay })}
            />
          ) : null}
          {records.settings.cityCode === null ? (
            <Text color="danger">{t.location.missing}</Text>
          ) : null}
        </Card>
      ) : null}
      {stage === 'doubt' && shift && doubts.length > 0 ? (
        <Card>
          <Text color="danger">{doubts.join(' ')}</Text>
          <Button
            label={t.shift.saveAnyway}
            onPress={() => write({ ...shift, overlapAcknowledged: clashes.length > 0 })}
          />
          <Button quiet label={t.shift.keepEditing} onPress={() => setStage('tried')} />
        </Card>
      ) : (
        <Button label={t.save} onPress={submit} />
      )}
      <Card>
        {field('endDate', 'text')}
        <PairRows
          labels={t.shift.rows.additions}
          addLabel={t.shift.addAddition}
          limit={limits.additionsPerShift}
          rows={form.additions}
          error={stage === 'tried' ? errors.additions : undefined}
          onChange={(additions) => setForm({ ...form, additions })}
        />
        {field('note', 'text')}
      </Card>
      {stored ? (
        <ConfirmedButton
          label={t.shift.remove}
          question={t.shift.removeQuestion}
          onConfirm={() => write({ ...stored, deleted: true })}
        />
      ) : null}
    </Screen>
  );
}
