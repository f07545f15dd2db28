import { addMonths, monthFrom, monthOf, yearOf } from '@shiftpay/engine';
import { limits, type Month } from '@shiftpay/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../messages';
import { monthName, monthText } from '../messages/format';
import { Button, IconButton } from './Button';
import { Choice } from './Choice';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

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
    <Row>
      <IconButton
        icon="back"
        label={t(`dates.previous.${unit}`)}
        disabled={!inRange(before)}
        onPress={() => onChange(before)}
      />
      <View style={{ flex: 1 }}>{children}</View>
      <IconButton
        icon="forward"
        label={t(`dates.next.${unit}`)}
        disabled={!inRange(after)}
        onPress={() => onChange(after)}
      />
    </Row>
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
      <Text variant="title" align="center">
        {year}
      </Text>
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
      <Button tone="plain" label={monthText(month)} onPress={() => setYear(yearOf(month))} />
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
