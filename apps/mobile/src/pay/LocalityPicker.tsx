import { localityByCode, nearestLocality, searchLocalities } from '@shiftpay/engine';
import type { Settings } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../messages';
import { localityName } from '../messages/format';
import { takeLocationFix } from '../platform/location';
import { Button, IconButton } from '../ui/Button';
import { Chip, chipRow } from '../ui/Choice';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

const SHOWN = 8;

export function localityText(cityCode: string | null): string {
  const locality = cityCode === null ? undefined : localityByCode(cityCode);
  return locality ? localityName(locality) : '';
}

interface Props {
  cityCode: string | null;
  onChange: (cityCode: string, mode: Settings['locationMode']) => void;
  onClear?: () => void;
}

/** A GPS fix only picks a locality, which is shown so that it can be corrected. */
export function LocalityPicker({ cityCode, onChange, onClear }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string>();
  const found = typed.trim() ? searchLocalities(typed).slice(0, SHOWN) : null;

  const choose: Props['onChange'] = (code, mode) => {
    setTyped('');
    setFailure(undefined);
    onChange(code, mode);
  };
  const locate = async (): Promise<void> => {
    const fix = await takeLocationFix();
    const near = fix.status === 'found' && nearestLocality(fix.lat, fix.lon);
    if (near) choose(near.code, 'gps');
    else setFailure(t(`location.${fix.status === 'found' ? 'abroad' : fix.status}`));
  };

  return (
    <>
      {cityCode ? (
        <Row>
          <Icon name="checked" color="good" />
          <Text variant="strong" grow testID="locality">
            {localityText(cityCode)}
          </Text>
          {onClear ? (
            <IconButton icon="close" label={t('location.clear')} onPress={onClear} />
          ) : null}
        </Row>
      ) : null}
      <Field
        label={t('location.search')}
        value={typed}
        onChangeText={setTyped}
        error={found ? undefined : failure}
        hint={found?.length === 0 ? t('location.none') : undefined}
      />
      {found ? (
        <View style={chipRow}>
          {found.map((place) => (
            <Chip
              key={place.code}
              label={localityName(place)}
              onPress={() => choose(place.code, 'city')}
            />
          ))}
        </View>
      ) : (
        <Button tone="quiet" icon="place" label={t('location.gps')} onPress={locate} />
      )}
    </>
  );
}
