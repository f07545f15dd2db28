import { searchSettlements, settlementsIn, type Settlement } from '@shiftpay/engine';
import type { Month } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextInput } from '../../forms/inputs';
import { amount } from '../../forms/notations';
import type { Draft } from '../../forms/useDraft';
import { t } from '../../messages';
import { percent } from '../../messages/format';
import { Chip, chipRow } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Columns } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { settlementRate, type TaxForm } from './taxForm';

const SHOWN = 8;

export function SettlementFields({
  draft: { form, values },
  month,
}: {
  draft: Pick<Draft<TaxForm, unknown>, 'form' | 'values'>;
  month: Month;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const chosen = settlementsIn(month).get(values.settlementKey);
  const found = typed.trim() ? searchSettlements(typed, month).slice(0, SHOWN) : null;
  const choose = ({ key, rate, annualCeiling }: Settlement): void => {
    const filled = {
      settlementKey: key,
      settlementRate: settlementRate.show(rate),
      settlementCeiling: amount.show(annualCeiling),
    };
    for (const [name, text] of Object.entries(filled))
      form.setValue(name as keyof typeof filled, text, { shouldDirty: true, shouldValidate: true });
    setTyped('');
  };
  return (
    <>
      <Field
        label={t('tax.searchSettlement')}
        value={typed}
        onChangeText={setTyped}
        hint={found?.length === 0 ? t('tax.notListed') : undefined}
      />
      {found ? (
        <View style={chipRow}>
          {found.map((place) => (
            <Chip
              key={place.key}
              label={`${place.name} ${percent(place.rate)}`}
              onPress={() => choose(place)}
            />
          ))}
        </View>
      ) : null}
      {chosen ? <Text variant="strong">{chosen.name}</Text> : null}
      <Columns>
        <TextInput
          name="settlementRate"
          label={t('tax.settlementRate')}
          notation={settlementRate}
        />
        <TextInput name="settlementCeiling" label={t('tax.settlementCeiling')} notation={amount} />
      </Columns>
      <Text variant="small">{t(`tax.condition.${chosen?.list ?? 'listed'}`)}</Text>
    </>
  );
}
