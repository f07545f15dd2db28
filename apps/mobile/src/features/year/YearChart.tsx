import { HOUR, type YearSummary } from '@shiftpay/engine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../messages';
import { hours, money, monthName } from '../../messages/format';
import { Choice } from '../../ui/Choice';
import { ColorKey } from '../../ui/graphics';
import { Card, Row } from '../../ui/layout';
import { usePaint } from '../../ui/paint';
import { Text } from '../../ui/Text';

const HEIGHT = 120;
const THOUSAND_SHEKELS = 100_000;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, gap: 2 },
  bar: { marginHorizontal: 3, borderRadius: 5, overflow: 'hidden', justifyContent: 'flex-end' },
});

/** Two digits, which is all the room that a bar has over it. */
const thousands = (amount: number): string =>
  (amount / THOUSAND_SHEKELS).toFixed(amount < 9.95 * THOUSAND_SHEKELS ? 1 : 0);

export function YearChart({ months }: Pick<YearSummary, 'months'>): ReactElement {
  const { ground } = usePaint();
  const [measure, setMeasure] = useState<'gross' | 'paidSeconds'>('gross');
  const isPay = measure === 'gross';
  const scale = HEIGHT / Math.max(1, ...months.map((month) => month[measure]));
  const said = months.map(
    ({ month, gross, paidSeconds }) =>
      `${monthName(month)} ${isPay ? money(gross) : hours(paidSeconds)}`,
  );
  return (
    <Card>
      <Choice
        bare
        label={t('year.chart')}
        value={measure}
        onChange={setMeasure}
        options={[
          ['gross', t('year.pay')],
          ['paidSeconds', t('payslip.hours')],
        ]}
      />
      <View role="img" aria-label={said.join(', ')} style={styles.chart}>
        {months.map(({ net, [measure]: value }, index) => (
          <View key={index} style={styles.month}>
            {value > 0 ? (
              <Text variant="tiny" color="text" align="center">
                {isPay ? thousands(value) : Math.round(value / HOUR)}
              </Text>
            ) : null}
            <View
              style={[
                styles.bar,
                value > 0 ? ground.regular : ground.line,
                { height: Math.max(3, value * scale) },
              ]}
            >
              {isPay ? <View style={[ground.net, { height: Math.max(0, net * scale) }]} /> : null}
            </View>
            <Text variant="tiny" align="center">
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
      {isPay ? (
        <Row wrap gap={12}>
          <ColorKey color="regular" label={t('year.grossBar')} />
          <ColorKey color="net" label={t('year.netBar')} />
        </Row>
      ) : null}
    </Card>
  );
}
