import {
  nextPointsChange,
  pointSources,
  suggestedPoints,
  yearOf,
  type Parenting,
  type PointFacts,
} from '@shiftpay/engine';
import { limits, type Month } from '@shiftpay/records';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { ChoiceInput, TextInput, ToggleInput } from '../../forms/inputs';
import { between, month as monthNotation, whole, type Notation } from '../../forms/notations';
import { readForm, type Fields } from '../../forms/reading';
import { t } from '../../messages';
import { inOrder, monthText } from '../../messages/format';
import { Button } from '../../ui/Button';
import { Card, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

const parentings: Parenting[] = ['married', 'single', 'partnered', 'sole', 'paysSupport', 'apart'];
const count = (most: number) => whole(between(0, most));
const year = whole(between(1990, 2060));

const birthYears: Notation<number[]> = {
  keypad: 'punctuated',
  show: (years) => years.join(' '),
  read(text) {
    const years = text.split(/\D+/).filter(Boolean).map(Number);
    return years.every((born) => born >= 1950 && born <= 2060)
      ? { value: years }
      : { error: t('points.birthYearsHint') };
  },
};

const blank = {
  woman: false,
  aged16or17: false,
  birthYears: '',
  parenting: 'married' as Parenting,
  disabledChildren: '',
  birthPointDeferred: false,
  service: 'none' as 'none' | 'army' | 'national',
  serviceMonths: '',
  serviceEnded: '',
  studies: 'none' as 'none' | 'bachelor' | 'master' | 'vocational',
  studyYears: '',
  studiesEnded: '',
  immigratedIn: '',
  reserveDays: '',
};

function readFacts(
  { woman, aged16or17, parenting, birthPointDeferred, service, studies }: typeof blank,
  { read, optional }: Fields,
): PointFacts {
  return {
    woman,
    aged16or17,
    parenting,
    birthPointDeferred,
    childBirthYears: optional('birthYears', birthYears) ?? [],
    disabledChildren: optional('disabledChildren', count(20)) ?? 0,
    service:
      service === 'none'
        ? null
        : {
            kind: service,
            months: read('serviceMonths', count(600)) ?? 0,
            endedIn: read('serviceEnded', monthNotation) ?? '',
          },
    studies:
      studies === 'none'
        ? null
        : {
            kind: studies,
            years: read('studyYears', count(15)) ?? 0,
            endedIn: read('studiesEnded', year) ?? 0,
          },
    immigratedIn: optional('immigratedIn', monthNotation),
    combatReserveDays: optional('reserveDays', count(366)) ?? 0,
  };
}

/** Its answers are personal, and are never stored: only the total is. */
export function PointsHelper({
  month,
  onUse,
}: {
  month: Month;
  onUse: (points: number) => void;
}): ReactElement {
  const form = useForm({ defaultValues: blank });
  const values = useWatch({ control: form.control }) as typeof blank;
  const { result: facts, errors } = readForm(values, readFacts);
  const typed = (
    name:
      | 'birthYears'
      | 'disabledChildren'
      | 'serviceMonths'
      | 'serviceEnded'
      | 'studyYears'
      | 'studiesEnded'
      | 'immigratedIn'
      | 'reserveDays',
    hint?: string,
  ) => (
    <TextInput
      name={name}
      label={t(`points.${name}`)}
      keypad="punctuated"
      hint={errors[name] ?? hint}
    />
  );
  const total = facts && Math.min(limits.creditPoints, suggestedPoints(facts, month));
  const changes = facts && nextPointsChange(facts, month);
  return (
    <FormProvider {...form}>
      <Text variant="small">{t('points.private')}</Text>
      <ToggleInput name="woman" label={t('points.woman')} />
      <ToggleInput name="aged16or17" label={t('points.youth')} />
      {typed('birthYears', t('points.birthYearsHint'))}
      {values.birthYears ? (
        <>
          <ChoiceInput
            name="parenting"
            label={t('points.parenting')}
            options={parentings.map((way) => [way, t(`points.parenting.${way}`)])}
          />
          {typed('disabledChildren')}
          {values.woman && facts?.childBirthYears.some((born) => yearOf(month) - born <= 1) ? (
            <ToggleInput name="birthPointDeferred" label={t('points.deferredPoint')} />
          ) : null}
        </>
      ) : null}
      <ChoiceInput
        name="service"
        label={t('points.service')}
        options={[
          ['none', t('no')],
          ['army', t('points.army')],
          ['national', t('points.national')],
        ]}
      />
      {values.service === 'none' ? null : (
        <>
          {typed('serviceMonths')}
          {typed('serviceEnded')}
        </>
      )}
      <ChoiceInput
        name="studies"
        label={t('points.studies')}
        options={[
          ['none', t('no')],
          ...(['bachelor', 'master', 'vocational'] as const).map(
            (kind) => [kind, t(`points.${kind}`)] as const,
          ),
        ]}
      />
      {values.studies === 'none' ? null : (
        <>
          {typed('studyYears')}
          {typed('studiesEnded')}
        </>
      )}
      {typed('immigratedIn', t('points.immigrantHint'))}
      {typed('reserveDays')}
      {facts && total !== undefined ? (
        <Card color="ground">
          <Stack>
            {pointSources(facts, month).map(({ reason, points, birthYear = 0 }, index) => (
              <Row key={index} spread>
                <Text>{t(`points.${reason}`, { year: birthYear })}</Text>
                <Text variant="strong">{inOrder(String(points))}</Text>
              </Row>
            ))}
          </Stack>
          {changes ? (
            <Text variant="small">
              {t('points.changes', {
                month: monthText(changes),
                points: suggestedPoints(facts, changes),
              })}
            </Text>
          ) : null}
          <Button label={t('points.use', { points: total })} onPress={() => onUse(total)} />
        </Card>
      ) : null}
    </FormProvider>
  );
}
