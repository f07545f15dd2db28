import { HOUR, payslipOf, slipLines, type SlipLine } from '@shiftpay/engine';
import { unsaved, type EmployerSlip } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { remove, save, useBooks } from '../../books/books';
import { FormScreen, TextInput } from '../../forms/inputs';
import { amount, between, duration, hourlyRate, shown, signedAmount } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { monthText, percent } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { slipFor, slipIdOf } from '../../pay/useChecks';
import { Button } from '../../ui/Button';
import { confirmDelete } from '../../ui/dialog';
import { Group } from '../../ui/Group';
import { Card, Columns, List } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { lineName } from './checkTexts';

const USUAL_RATES = [10_000, 12_500, 15_000, 17_500, 18_750, 20_000, 22_500];
const monthsHours = duration(between(0, 744 * HOUR));
const notationOf = (line: SlipLine) =>
  line === 'net' || line === 'incomeTax' ? signedAmount : amount;
const earned: SlipLine[] = ['travel', 'additions'];
const deducted = slipLines.filter((line) => !earned.includes(line));

function inPairs(fields: ReactElement[]): ReactElement[] {
  return fields.flatMap((field, index) =>
    index % 2 === 1
      ? []
      : [
          <Columns key={index}>
            {field}
            {fields[index + 1] ?? <></>}
          </Columns>,
        ],
  );
}

export function SlipEditScreen({
  route: { params },
  navigation,
}: ScreenProps<'SlipEdit'>): ReactElement {
  const { workplaceId, month } = params;
  const { records, store, now } = useBooks();
  const [stored] = useState(() => slipFor(records, workplaceId, month));
  const [rates] = useState(() => {
    const ours = payslipOf(records, workplaceId, month, now).hours.map(({ payRate }) =>
      Math.round(payRate),
    );
    return [
      ...new Set([
        ...USUAL_RATES,
        ...ours.filter((rate) => rate <= 50_000),
        ...(stored?.hours.map(({ rate }) => rate) ?? []),
      ]),
    ]
      .sort((a, b) => a - b)
      .slice(0, 20);
  });
  const initial: Record<string, string> = {
    gross: shown(amount, stored?.gross),
    hourlyRate: shown(hourlyRate, stored?.hourlyRate),
    ...Object.fromEntries(
      rates.map((rate) => [
        `at${rate}`,
        shown(monthsHours, stored?.hours.find((line) => line.rate === rate)?.seconds),
      ]),
    ),
    ...Object.fromEntries(slipLines.map((line) => [line, shown(notationOf(line), stored?.[line])])),
  };
  const draft = useDraft(initial, (values, { read, optional }): EmployerSlip => ({
    ...unsaved,
    kind: 'employerSlip',
    id: stored?.id ?? slipIdOf(workplaceId, month),
    workplaceId,
    month,
    gross: read('gross', amount) ?? 0,
    hourlyRate: optional('hourlyRate', hourlyRate),
    hours: rates.flatMap((rate) => {
      const kept = stored?.hours.find((line) => line.rate === rate);
      // Decimal hours show to the minute, and must not be rounded by an edit to another field.
      const seconds =
        values[`at${rate}`] === initial[`at${rate}`]
          ? kept?.seconds
          : optional(`at${rate}`, monthsHours);
      return seconds ? [{ rate, seconds, amount: null }] : [];
    }),
    ...(Object.fromEntries(
      slipLines.map((line) => [line, optional(line, notationOf(line))]),
    ) as Pick<EmployerSlip, SlipLine>),
    answers: stored?.answers ?? {},
  }));

  const submit = draft.submit(
    async (slip) =>
      (await save(store, [slip])) && draft.leave(() => navigation.popTo('Check', params)),
  );
  const removeSlip = async (slip: EmployerSlip): Promise<void> => {
    if (
      (await confirmDelete(t('check.removeQuestion'))) &&
      (await remove(store, [slip], t('check.removed')))
    )
      draft.leave(() => navigation.popToTop());
  };
  const group = (id: 'hours' | 'earned' | 'deducted', names: string[], fields: ReactElement[]) => {
    const typedCount = names.filter((name) => draft.values[name]).length;
    return (
      <Group
        title={t(`check.group.${id}`)}
        summary={
          typedCount > 0 ? t('check.typed', { count: typedCount }) : t(`check.group.${id}.why`)
        }
        startsOpen={names.some((name) => initial[name])}
        hasError={draft.showsError(...names)}
      >
        <Text variant="small">{t(`check.group.${id}.how`)}</Text>
        {inPairs(fields)}
      </Group>
    );
  };
  const lineFields = (lines: SlipLine[]) =>
    lines.map((line) => (
      <TextInput key={line} name={line} label={lineName(line)} notation={notationOf(line)} />
    ));

  return (
    <FormScreen
      draft={draft}
      onSubmit={submit}
      footer={<Button icon="search" label={t('check.run')} onPress={submit} />}
    >
      <Card>
        <Text>{t('check.intro', { month: monthText(month) })}</Text>
        <TextInput name="gross" label={t('check.gross')} notation={amount} autoFocus={!stored} />
      </Card>
      <List title={t('check.sharper')}>
        {group(
          'hours',
          [...rates.map((rate) => `at${rate}`), 'hourlyRate'],
          [
            ...rates.map((rate) => (
              <TextInput
                key={rate}
                name={`at${rate}`}
                label={t('check.hoursAt', { rate: percent(rate) })}
                notation={monthsHours}
              />
            )),
            <TextInput
              key="rate"
              name="hourlyRate"
              label={lineName('hourlyRate')}
              notation={hourlyRate}
            />,
          ],
        )}
        {group('earned', earned, lineFields(earned))}
        {group('deducted', deducted, lineFields(deducted))}
      </List>
      {stored ? (
        <Button
          tone="danger"
          icon="trash"
          label={t('check.remove')}
          onPress={() => removeSlip(stored)}
        />
      ) : null}
    </FormScreen>
  );
}
