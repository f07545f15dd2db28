import { dateAt, payslipOf, taxTermsIn, totalsOf } from '@shiftpay/engine';
import { limits, taxTermsSchema, type TaxProfile } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { currentMonth, save, useBooks } from '../../books/books';
import { ChoiceInput, FormScreen, TextInput, ToggleInput } from '../../forms/inputs';
import { month as monthNotation } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { inOrder, joined, money, monthName, monthText } from '../../messages/format';
import { Button, IconButton } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Card, List, Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { PointsHelper } from './PointsHelper';
import { SettlementFields } from './SettlementFields';
import { birthDate, formOf, points, readProfile } from './taxForm';

export function TaxProfileScreen(): ReactElement {
  const books = useBooks();
  const { records, store, now } = books;
  const { taxProfile } = records;
  const [month, today] = [currentMonth(books), dateAt(now)];
  const draft = useDraft(formOf(taxProfile, month), (form, fields) =>
    readProfile(form, fields, taxProfile, month, today),
  );
  const { form, values, result } = draft;

  const netWith = (profile: TaxProfile) =>
    totalsOf(
      records.workplaces.map(({ id }) =>
        payslipOf({ ...records, taxProfile: profile }, id, month, now),
      ),
    ).net;
  const [before, after] = [netWith(taxProfile), netWith(result?.profile ?? taxProfile)];
  const setPoints = (value: number) =>
    form.setValue('creditPoints', points.show(Math.max(0, Math.min(limits.creditPoints, value))), {
      shouldDirty: true,
      shouldValidate: true,
    });
  const step = (by: number) =>
    setPoints(Math.round(4 * (Number(values.creditPoints.replace(',', '.')) || 0)) / 4 + by);
  const submit = draft.submit(
    async ({ profile }) => (await save(store, [profile], t('tax.saved'))) && draft.leave(),
  );

  const footer = (
    <>
      <Row spread>
        <Text variant="small">{t('tax.netIn', { month: monthName(month) })}</Text>
        <Text variant="strong" testID="net-effect">
          {joined(
            money(after),
            after !== before && inOrder(`${after > before ? '+' : ''}${money(after - before)}`),
          )}
        </Text>
      </Row>
      <Button label={t('save')} onPress={submit} />
    </>
  );
  return (
    <FormScreen draft={draft} onSubmit={submit} footer={footer}>
      <Card>
        <Row gap={0}>
          <Stack grow>
            <TextInput
              name="creditPoints"
              label={t('tax.points')}
              hint={t('tax.pointsHint')}
              notation={points}
            />
          </Stack>
          <IconButton icon="minus" label={t('tax.less')} onPress={() => step(-0.25)} />
          <IconButton icon="add" label={t('tax.more')} onPress={() => step(0.25)} />
        </Row>
        <ToggleInput
          name="pensionCredit"
          label={t('figures.pensionCredit')}
          hint={t('tax.pensionCreditHint')}
        />
        <ToggleInput name="settled" label={t('tax.settlement')} />
        {values.settled ? <SettlementFields draft={draft} month={month} /> : null}
      </Card>
      {result?.dated || values.when !== 'month' ? (
        <Card>
          <ChoiceInput
            name="when"
            label={t('fromWhen.title')}
            options={[
              ['month', t('fromWhen.thisMonth')],
              ['other', t('fromWhen.otherMonth')],
              ['always', t('fromWhen.always')],
            ]}
          />
          {values.when === 'other' ? (
            <TextInput name="fromMonth" label={t('fromWhen.whichMonth')} notation={monthNotation} />
          ) : null}
        </Card>
      ) : null}
      <List>
        <Group title={t('points.title')} summary={t('points.summary')}>
          <PointsHelper month={month} onUse={setPoints} />
        </Group>
        <Group
          title={t('tax.age')}
          summary={joined(values.birthDate, t(`tax.class.${values.insuranceClass}`))}
          hasError={draft.showsError('birthDate')}
        >
          <TextInput
            name="birthDate"
            label={t('tax.birthDate')}
            hint={t('tax.birthDateHint')}
            notation={birthDate(today)}
          />
          <ChoiceInput
            name="insuranceClass"
            label={t('tax.class')}
            options={taxTermsSchema.shape.insuranceClass.options.map((name) => [
              name,
              t(`tax.class.${name}`),
            ])}
          />
        </Group>
      </List>
      <List title={t('workplace.history')}>
        {taxProfile.terms.map(
          ({ from }) =>
            from && (
              <ListRow
                key={from}
                title={t('workplace.since', { date: monthText(from.slice(0, 7)) })}
                subtitle={`${t('tax.points')}: ${taxTermsIn(taxProfile, from.slice(0, 7)).creditPoints}`}
              />
            ),
        )}
      </List>
    </FormScreen>
  );
}
