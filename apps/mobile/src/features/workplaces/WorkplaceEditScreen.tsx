import {
  dateAt,
  defaultTerms,
  payMonthOf,
  payPeriodOf,
  startingPoints,
  termsOn,
  type StartingPoint,
} from '@shiftpay/engine';
import { newWorkplace, type IsoDate, type Workplace } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { attempt, remove, save, useBooks } from '../../books/books';
import { FormScreen, TextInput } from '../../forms/inputs';
import { name } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dateText } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { LocalityPicker } from '../../pay/LocalityPicker';
import { recordsOfWorkplace } from '../../store/workplaces';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { confirmDelete } from '../../ui/dialog';
import { Later } from '../../ui/Later';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { showFailure } from '../../ui/toast';
import { flatten } from './flatWorkplace';
import { FromWhenSheet } from './FromWhenSheet';
import { TermGroups, TermInput } from './TermGroups';
import { rateField, type FieldName } from './workplaceFields';
import { changesTo, laterChanges, readTerms, textsOf, withChanges } from './workplaceForm';
import { WorkplaceRecords } from './WorkplaceRecords';

const starts = Object.keys(startingPoints) as StartingPoint[];
const startingFields: FieldName[] = [
  'workWeek',
  'dailyStandard',
  'tipsMode',
  'restMode',
  'restStartDay',
  'restStartTime',
  'restEndDay',
  'restEndTime',
];

export function WorkplaceEditScreen({
  route: { params },
}: ScreenProps<'WorkplaceEdit'>): ReactElement {
  const { records, store, now } = useBooks();
  const today = dateAt(now);
  const stored = records.workplaces.find(({ id }) => id === params.id);
  const [{ blank, before }] = useState(() => ({
    blank: newWorkplace({ id: store.newId(), name: '', createdAt: now * 1000, terms: [] }),
    before: stored ? termsOn(stored, today) : defaultTerms,
  }));
  const base = stored ?? blank;
  const initial = {
    ...textsOf(base, before),
    ...(!stored && { hourlyRate: params.hourlyRate ?? '' }),
    name: params.name ?? base.name,
    cityCode: base.cityCode,
  };
  const draft = useDraft(initial, (values, fields) => {
    const { undated, terms } = readTerms(values, fields, flatten(base, before));
    return {
      workplace: {
        ...base,
        ...undated,
        name: fields.read('name', name) ?? '',
        cityCode: values.cityCode,
      },
      changes: changesTo(base, before, terms),
    };
  });
  const { form, values, result } = draft;
  const [askingWhen, setAskingWhen] = useState(false);

  // The first workplace replaces onboarding, and the last one brings it back: there is then no screen to return to.
  const leaveUnless = (alone: boolean) => draft.leave(alone ? () => undefined : undefined);
  const write = async (workplace: Workplace): Promise<void> => {
    setAskingWhen(false);
    if (!(await save(store, [workplace], stored && t('workplace.saved')))) return;
    leaveUnless(records.workplaces.length === 0);
    if (!stored) await attempt(store.setDevice({ workplaceId: workplace.id }));
  };
  const submit = draft.submit(({ workplace, changes }) =>
    Object.keys(changes.dated).length > 0
      ? setAskingWhen(true)
      : write(withChanges(workplace, changes, null)),
  );
  const removeWorkplace = async (): Promise<void> => {
    const all = await recordsOfWorkplace(store, base.id);
    const count = all.filter(({ kind }) => kind === 'shift').length;
    const agreed = await confirmDelete(
      t('workplace.removeQuestion'),
      count > 0 ? t('workplace.removeShifts', { count }) : undefined,
    );
    if (agreed && (await remove(store, all, t('workplace.removed'))))
      leaveUnless(records.workplaces.length === 1);
  };
  const removeChange = async (from: IsoDate): Promise<void> => {
    if (draft.dirty) return showFailure(t('workplace.saveFirst'));
    const agreed = await confirmDelete(t('workplace.removeChange', { date: dateText(from) }));
    if (
      agreed &&
      (await save(
        store,
        [{ ...base, terms: base.terms.filter((change) => change.from !== from) }],
        t('workplace.saved'),
      ))
    )
      draft.leave();
  };

  const textsAt = (start: StartingPoint) =>
    textsOf(blank, { ...defaultTerms, ...startingPoints[start] });
  const startFrom = (start: StartingPoint): void => {
    for (const field of startingFields)
      form.setValue(field, textsAt(start)[field], { shouldDirty: true });
  };
  const setCity = (cityCode: string | null) =>
    form.setValue('cityCode', cityCode, { shouldDirty: true });
  const ownLocation = (
    <>
      <Text variant="small">{t('workplace.ownLocation')}</Text>
      <LocalityPicker cityCode={values.cityCode} onChange={setCity} onClear={() => setCity(null)} />
    </>
  );

  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <Card>
        <TextInput name="name" label={t('workplace.name')} />
        <TermInput name="hourlyRate" field={rateField} />
        <Choice
          label={t('workplace.kind')}
          options={starts.map((start) => [start, t(`starts.${start}`)])}
          onChange={startFrom}
          value={
            starts.find((start) =>
              startingFields.every((field) => values[field] === textsAt(start)[field]),
            ) ?? ''
          }
        />
      </Card>
      <Later>
        <TermGroups
          texts={values}
          usual={textsAt('general')}
          showsError={draft.showsError}
          extras={{ rest: ownLocation }}
        />
        {stored ? <WorkplaceRecords workplace={stored} onRemoveChange={removeChange} /> : null}
        {stored ? (
          <Button
            tone="danger"
            icon="trash"
            label={t('workplace.remove')}
            onPress={removeWorkplace}
          />
        ) : null}
      </Later>
      {askingWhen && result ? (
        <FromWhenSheet
          today={today}
          monthStart={payPeriodOf(result.workplace, payMonthOf(result.workplace, today)).from}
          changesAfter={(from) => laterChanges(result.workplace, result.changes, from, today)}
          onChoose={(...dates) => write(withChanges(result.workplace, result.changes, ...dates))}
          onClose={() => setAskingWhen(false)}
        />
      ) : null}
    </FormScreen>
  );
}
