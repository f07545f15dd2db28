import { limits } from '@shiftpay/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../messages/he';
import { Button, Field } from '../../ui/controls';
import { Text } from '../../ui/Text';
import type { PairRow } from './shiftRows';

interface Props {
  labels: string[];
  addLabel: string;
  limit: number;
  rows: PairRow[];
  error?: string;
  onChange: (rows: PairRow[]) => void;
}

export function PairRows({ labels, addLabel, limit, rows, error, onChange }: Props): ReactElement {
  const type = (row: PairRow, side: number, text: string): void => {
    const texts: PairRow['texts'] = side === 0 ? [text, row.texts[1]] : [row.texts[0], text];
    onChange(rows.map((other) => (other === row ? { ...row, texts } : other)));
  };
  return (
    <>
      {rows.map((row, position) => (
        <View key={position} style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 8 }}>
          {labels.map((label, side) => (
            <View key={label} style={{ flex: 1 }}>
              <Field
                label={label}
                value={row.texts[side]}
                maxLength={limits.nameLength}
                onChangeText={(text) => type(row, side, text)}
              />
            </View>
          ))}
          <Button
            quiet
            label={t.shift.removeRow}
            onPress={() => onChange(rows.filter((other) => other !== row))}
          />
        </View>
      ))}
      {error ? <Text color="danger">{error}</Text> : null}
      {rows.length < limit ? (
        <Button quiet label={addLabel} onPress={() => onChange([...rows, { texts: ['', ''] }])} />
      ) : null}
    </>
  );
}
