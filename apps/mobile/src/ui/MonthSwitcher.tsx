import { addMonths, monthFrom, monthOf, yearOf } from '@shiftpay/engine';
import { limits, type Month } from '@shiftpay/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { t } from '../messages';
import { monthName, monthText } from '../messages/format';
import { IconButton } from './Button';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { common } from './paint';
import { Sheet } from './Sheet';
import { Text } from './Text';

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', marginEnd: -12 },
  title: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 4 },
});

const inRange = (month: Month): boolean =>
  month >= monthOf(limits.firstDate) && month <= monthOf(limits.lastDate);

function Steps({
  unit,
  month,
  onChange,
  children,
}: {
  unit: 'month' | 'year';
  month: Month;
  onChange: (month: Month) => void;
  children: ReactNode;
}): ReactElement {
  const [before, after] = [
    addMonths(month, unit === 'year' ? -12 : -1),
    addMonths(month, unit === 'year' ? 12 : 1),
  ];
  return (
    <View style={styles.steps}>
      <View style={common.fill}>{children}</View>
      <IconButton
        icon="back"
        label={t(`dates.previous.${unit}`)}
        disabled={!inRange(before)}
        onPress={() => onChange(before)}
      />
      <IconButton
        icon="forward"
        label={t(`dates.next.${unit}`)}
        disabled={!inRange(after)}
        onPress={() => onChange(after)}
      />
    </View>
  );
}

export function YearSwitcher({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactElement {
  return (
    <Steps unit="year" month={monthFrom(year, 1)} onChange={(month) => onChange(yearOf(month))}>
      <Text variant="header">{year}</Text>
    </Steps>
  );
}

export function MonthSwitcher({
  month,
  onChange,
}: {
  month: Month;
  onChange: (month: Month) => void;
}): ReactElement {
  const [year, setYear] = useState<number | null>(null);
  const pick = (picked: Month): void => {
    setYear(null);
    onChange(picked);
  };
  return (
    <Steps unit="month" month={month} onChange={onChange}>
      <Pressable
        role="button"
        onPress={() => setYear(yearOf(month))}
        style={({ pressed }) => [styles.title, pressed && common.pressed]}
      >
        <Text variant="header">{monthText(month)}</Text>
        <Icon name="down" color="muted" size={18} />
      </Pressable>
      {year === null ? null : (
        <Sheet title={t('dates.pickMonth')} onClose={() => setYear(null)}>
          <YearSwitcher year={year} onChange={setYear} />
          <Choice
            bare
            label={t('dates.pickMonth')}
            value={month}
            onChange={pick}
            options={Array.from({ length: 12 }, (_, index) => monthFrom(year, index + 1)).map(
              (one) => [one, monthName(one)],
            )}
          />
        </Sheet>
      )}
    </Steps>
  );
}
