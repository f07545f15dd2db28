import { dateAt, decimalText, monthOf, parseHundredths } from '@shiftpay/engine';
import { limits, recurringItemSchema, unsaved } from '@shiftpay/records';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { dateText, money } from '../../messages/format';
import { t } from '../../messages/he';
import { currentInstant, useBooks } from '../../pay/books';
import { typedDate } from '../../pay/typedDate';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Button, Choice, Field, Tappable } from '../../ui/controls';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';

type ItemForm = Record<
  'id' | 'label' | 'amount' | 'effect' | 'period' | 'activeFrom' | 'activeTo',
  string
>;

const fieldProblems = {
  label: t.problems.name,
  amount: t.problems.number,
  activeFrom: t.problems.date,
  activeTo: t.recurring.badEnd,
};

/** Each item is its own record, so it is saved apart from the workplace's form. */
export function RecurringItems({ workplaceId }: { workplaceId: string }): ReactElement {
  const { records, save } = useBooks();
  const [form, setForm] = useState<ItemForm | null>(null);
  const [wrong, setWrong] = useState<PropertyKey[]>([]);
  const items = records.recurringItems.filter((item) => item.workplaceId === workplaceId);
  const stored = items.find(({ id }) => id === form?.id);
  const open = (next: ItemForm | null): void => {
    setWrong([]);
    setForm(next);
  };
  const add = (): void =>
    open({
      id: randomUUID(),
      label: '',
      amount: '',
      effect: 'addition',
      period: 'monthly',
      activeFrom: dateText(`${monthOf(dateAt(currentInstant()))}-01`),
      activeTo: '',
    });
  const submit = async (typed: ItemForm): Promise<void> => {
    const amount = parseHundredths(typed.amount);
    const { data, error } = recurringItemSchema.safeParse({
      ...unsaved,
      ...typed,
      kind: 'recurringItem',
      workplaceId,
      label: typed.label.trim(),
      amount: amount.ok ? amount.value : undefined,
      activeFrom: typedDate(typed.activeFrom),
      activeTo: typed.activeTo.trim() ? (typedDate(typed.activeTo) ?? undefined) : null,
    });
    setWrong(error?.issues.flatMap(({ path }) => path) ?? []);
    if (data && (await save(data))) open(null);
  };
  return (
    <Card>
      <Text variant="title">{t.recurring.title}</Text>
      {items.map((item) => (
        <Tappable
          key={item.id}
          onPress={() =>
            open({
              ...item,
              amount: decimalText(item.amount),
              activeFrom: dateText(item.activeFrom),
              activeTo: dateText(item.activeTo ?? ''),
            })
          }
        >
          <Text>
            {item.label} · {t.recurring.effects[item.effect]} {money(item.amount)}{' '}
            {t.recurring.periods[item.period]}
          </Text>
        </Tappable>
      ))}
      {form ? (
        <>
          {(['label', 'amount', 'activeFrom', 'activeTo'] as const).map((name) => (
            <Field
              key={name}
              label={t.recurring[name]}
              value={form[name]}
              maxLength={limits.nameLength}
              error={wrong.includes(name) ? fieldProblems[name] : undefined}
              onChangeText={(text) => setForm({ ...form, [name]: text })}
            />
          ))}
          <Choice
            options={t.recurring.effects}
            value={form.effect}
            onChange={(effect) => setForm({ ...form, effect })}
          />
          <Choice
            options={t.recurring.periods}
            value={form.period}
            onChange={(period) => setForm({ ...form, period })}
          />
          <Button label={t.recurring.save} onPress={() => submit(form)} />
          <Button quiet label={t.cancel} onPress={() => open(null)} />
          {stored ? (
            <ConfirmedButton
              label={t.recurring.remove}
              question={t.recurring.removeQuestion}
              onConfirm={async () => (await save({ ...stored, deleted: true })) && open(null)}
            />
          ) : null}
        </>
      ) : (
        <Button quiet label={t.recurring.add} onPress={add} />
      )}
    </Card>
  );
}
