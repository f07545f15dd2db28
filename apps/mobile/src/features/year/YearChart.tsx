import type { YearSummary } from '@shiftpay/engine';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../messages';
import { hours, money, monthName } from '../../messages/format';
import { Choice } from '../../ui/Choice';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const measures = {
  gross: ['payslip.gross', money],
  net: ['payslip.net', money],
  paidSeconds: ['payslip.hours', hours],
} as const;
type Measure = keyof typeof measures;
const HEIGHT = 120;

export function YearChart({ months }: Pick<YearSummary, 'months'>): ReactElement {
  const theme = useTheme();
  const [measure, setMeasure] = useState<Measure>('gross');
  const text: (value: number) => string = measures[measure][1];
  const top = Math.max(1, ...months.map((month) => month[measure]));
  return (
    <Card>
      <Choice
        bare
        label={t('year.chart')}
        value={measure}
        onChange={setMeasure}
        options={(Object.keys(measures) as Measure[]).map((name) => [name, t(measures[name][0])])}
      />
      <View
        role="img"
        aria-label={months
          .map((month) => `${monthName(month.month)} ${text(month[measure])}`)
          .join(', ')}
      >
        <Text variant="tiny">{text(top)}</Text>
        <View style={{ flexDirection: 'row', gap: 5, borderTopWidth: 1, borderColor: theme.line }}>
          {months.map((month, index) => (
            <View key={month.month} style={{ flex: 1, gap: 4 }}>
              <View style={{ height: HEIGHT, justifyContent: 'flex-end' }}>
                <View
                  style={{
                    height: Math.max(2, (HEIGHT * month[measure]) / top),
                    borderTopLeftRadius: 5,
                    borderTopRightRadius: 5,
                    backgroundColor: month[measure] > 0 ? theme.regular : theme.line,
                  }}
                />
              </View>
              <Text variant="tiny" align="center" maxScale={1.3}>
                {index + 1}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
