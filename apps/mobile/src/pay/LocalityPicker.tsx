import { localityByCode, nearestLocality, searchLocalities } from '@shiftpay/engine';
import { useState, type ReactElement } from 'react';

import { t } from '../messages/he';
import { takeLocationFix } from '../platform/location';
import { Button, Field, Tappable } from '../ui/controls';
import { Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { useBooks } from './books';

export function LocalityPicker(): ReactElement {
  const {
    records: { settings },
    save,
  } = useBooks();
  const [typed, setTyped] = useState('');
  const [failed, setFailed] = useState(false);
  const choose = async (cityCode: string, locationMode: 'gps' | 'city'): Promise<void> => {
    if (await save({ ...settings, cityCode, locationMode })) setTyped('');
  };
  const locate = async (): Promise<void> => {
    const fix = await takeLocationFix();
    const found = fix.status === 'found' ? nearestLocality(fix.lat, fix.lon) : undefined;
    setFailed(!found);
    if (found) await choose(found.code, 'gps');
  };
  return (
    <Card>
      <Text variant="title">{t.location.title}</Text>
      {settings.cityCode ? (
        <Text variant="strong" testID="locality">
          {localityByCode(settings.cityCode)?.nameHe}
        </Text>
      ) : null}
      <Field
        label={t.location.search}
        value={typed}
        onChangeText={setTyped}
        error={failed ? t.location.failed : undefined}
      />
      {(typed ? searchLocalities(typed).slice(0, 6) : []).map(({ code, nameHe }) => (
        <Tappable key={code} onPress={() => void choose(code, 'city')}>
          <Text>{nameHe}</Text>
        </Tappable>
      ))}
      <Button quiet label={t.location.gps} onPress={locate} />
    </Card>
  );
}
