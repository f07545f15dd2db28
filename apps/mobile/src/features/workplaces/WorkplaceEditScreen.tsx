import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import {
  changeFrom,
  dateAt,
  defaultTerms,
  isFirstSetting,
  monthOf,
  termsOn,
} from '@shiftpay/engine';
import { limits, newWorkplace, type Terms } from '@shiftpay/records';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { t } from '../../messages/he';
import type { StackRoutes } from '../../navigation/routes';
import { currentInstant, useBooks } from '../../pay/books';
import { typedDate } from '../../pay/typedDate';
import { Button, Choice, Field } from '../../ui/controls';
import { Card, Screen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RecurringItems } from './RecurringItems';
import { RemoveWorkplace } from './RemoveWorkplace';
import { readTerm, termText, type TypedTerm } from './termsForm';

type ChosenTerm = keyof typeof t.workplace.choices;

const [, ...furtherFields] = Object.keys(t.workplace.fields) as TypedTerm[];

export function WorkplaceEditScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'WorkplaceEdit'>): ReactElement {
  const { records, save, select } = useBooks();
  const stored = records.workplaces.find(({ id }) => id === route.params.id);
  const [today] = useState(() => dateAt(currentInstant()));
  const terms = stored ? termsOn(stored, today) : defaultTerms;
  const [name, setName] = useState(stored?.name ?? '');
  const [texts, setTexts] = useState<Partial<Record<TypedTerm, string>>>(
    stored ? {} : { hourlyRate: '' },
  );
  const [chosen, setChosen] = useState<Partial<Terms>>({});
  const [when, setWhen] = useState({ mode: 'month', date: '' });
  const [unfolded, setUnfolded] = useState(Boolean(stored));
  const [tried, setTried] = useState(false);

  const typed = Object.entries(texts).map(
    ([key, text]) => [key, readTerm(key as TypedTerm, text)] as const,
  );
  const changed = [...typed, ...Object.entries(chosen)].filter(
    ([key, value]) => value !== terms[key as keyof Terms],
  );
  const asksWhen =
    stored && changed.some(([key]) => !isFirstSetting(stored.terms, key as keyof Terms));
  const from =
    !asksWhen || when.mode === 'always'
      ? null
      : when.mode === 'month'
        ? `${monthOf(today)}-01`
        : (typedDate(when.date) ?? undefined);

  const submit = async (): Promise<void> => {
    setTried(true);
    if (name.trim() === '' || from === undefined || typed.some(([, value]) => value === undefined))
      return;
    const base =
      stored ??
      newWorkplace({ id: randomUUID(), name, createdAt: currentInstant() * 1000, terms: [] });
    if (
      !(await save({
        ...base,
        name: name.trim(),
        terms: changeFrom<Terms>(base.terms, Object.fromEntries(changed), from),
      }))
    )
      return;
    select(base.id);
    // The first workplace replaces onboarding, and this screen with it.
    if (records.workplaces.length > 0) navigation.goBack();
  };
  const field = (key: TypedTerm): ReactElement => {
    const text = texts[key] ?? termText(terms, key);
    const error = tried && readTerm(key, text) === undefined ? t.problems.number : undefined;
    return (
      <Field
        key={key}
        label={t.workplace.fields[key]}
        inputMode="decimal"
        value={text}
        error={error}
        onChangeText={(next) => setTexts({ ...texts, [key]: next })}
      />
    );
  };
  return (
    <Screen>
      <Card>
        <Field
          label={t.workplace.name}
          value={name}
          onChangeText={setName}
          maxLength={limits.nameLength}
          error={tried && !name.trim() ? t.problems.name : undefined}
        />
        {field('hourlyRate')}
      </Card>
      {unfolded ? (
        <Card>
          {furtherFields.map(field)}
          <Choice
            options={t.workplace.capped}
            value={(chosen.pensionCapped ?? terms.pensionCapped) ? 'capped' : 'whole'}
            onChange={(value) => setChosen({ ...chosen, pensionCapped: value === 'capped' })}
          />
          {(Object.keys(t.workplace.choices) as ChosenTerm[]).map((key) => (
            <Choice<string>
              key={key}
              options={t.workplace.choices[key]}
              value={chosen[key] ?? terms[key]}
              onChange={(value) => setChosen({ ...chosen, [key]: value })}
            />
          ))}
        </Card>
      ) : (
        <Button quiet label={t.workplace.more} onPress={() => setUnfolded(true)} />
      )}
      {asksWhen ? (
        <Card>
          <Text variant="strong">{t.workplace.from}</Text>
          <Choice
            options={t.workplace.when}
            value={when.mode}
            onChange={(mode) => setWhen({ ...when, mode })}
          />
          {when.mode === 'date' ? (
            <Field
              label={t.shift.date}
              value={when.date}
              onChangeText={(date) => setWhen({ ...when, date })}
              error={tried && from === undefined ? t.problems.date : undefined}
            />
          ) : null}
        </Card>
      ) : null}
      <Button label={t.save} onPress={submit} />
      {stored ? <RecurringItems workplaceId={stored.id} /> : null}
      {stored ? (
        <RemoveWorkplace
          workplace={stored}
          onRemoved={() => records.workplaces.length > 1 && navigation.goBack()}
        />
      ) : null}
    </Screen>
  );
}
