import {
  changeFrom,
  dateAt,
  monthOf,
  parseHundredths,
  taxTermsIn,
  wasEntered,
} from '@shiftpay/engine';
import { taxTermsSchema } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';

import { t } from '../../messages/he';
import { useRoutes } from '../../navigation/routes';
import { useBooks, useNow } from '../../pay/books';
import { LocalityPicker } from '../../pay/LocalityPicker';
import { Button, Choice, Field } from '../../ui/controls';
import { Card, Screen } from '../../ui/layout';
import { Text } from '../../ui/Text';

function CreditPoints(): ReactElement {
  const {
    records: { taxProfile },
    save,
  } = useBooks();
  const month = monthOf(dateAt(useNow(60)));
  const [text, setText] = useState<string | null>(null);
  const typed = parseHundredths(text ?? '');
  const creditPoints = typed.ok
    ? taxTermsSchema.shape.creditPoints.safeParse(typed.value / 100).data
    : undefined;
  const dated = wasEntered(taxProfile.terms, 'creditPoints');
  const submit = async (): Promise<void> => {
    const terms = changeFrom(taxProfile.terms, { creditPoints }, dated ? `${month}-01` : null);
    if (await save({ ...taxProfile, terms })) setText(null);
  };
  return (
    <Card>
      <Field
        label={t.settings.points}
        inputMode="decimal"
        value={text ?? String(taxTermsIn(taxProfile, month).creditPoints)}
        onChangeText={setText}
        error={text !== null && creditPoints === undefined ? t.problems.points : undefined}
      />
      {creditPoints === undefined ? null : (
        <Button label={dated ? t.settings.pointsFrom(t.month(month)) : t.save} onPress={submit} />
      )}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const {
    records: { workplaces, settings },
    save,
  } = useBooks();
  const routes = useRoutes();
  return (
    <Screen>
      <Card>
        <Text variant="title">{t.workplace.title}</Text>
        {workplaces.map(({ id, name }) => (
          <Button
            key={id}
            quiet
            label={name}
            onPress={() => routes.navigate('WorkplaceEdit', { id })}
          />
        ))}
        <Button label={t.workplace.add} onPress={() => routes.navigate('WorkplaceEdit', {})} />
      </Card>
      <Card>
        <Text variant="title">{t.settings.sabbathEnd}</Text>
        <Choice
          options={t.settings.ends}
          value={settings.sabbathEnd}
          onChange={(sabbathEnd) => void save({ ...settings, sabbathEnd })}
        />
      </Card>
      <LocalityPicker />
      <CreditPoints />
      <Text variant="small">{t.disclaimer}</Text>
      <Text variant="small">{t.settings.credits}</Text>
    </Screen>
  );
}
