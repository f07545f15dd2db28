import { dateAt, hoursText, payMonthOf, payslipOf } from '@shiftpay/engine';
import { newShift } from '@shiftpay/records';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { money, ownText } from '../../messages/format';
import { t } from '../../messages/he';
import { useRoutes } from '../../navigation/routes';
import { currentInstant, useBooks, useNow } from '../../pay/books';
import { QuestionCard } from '../../pay/QuestionCard';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/controls';
import { Card, Screen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ClockCard } from './ClockCard';

export function HomeScreen(): ReactElement | null {
  const { records, workplace, save } = useBooks();
  const routes = useRoutes();
  const now = useNow(10);
  if (!workplace) return null;
  const month = payMonthOf(workplace, dateAt(now));
  const slip = payslipOf(records, workplace.id, month, now);
  const running = records.shifts.filter(({ end }) => end === null);
  const clockIn = (): Promise<boolean> =>
    save(
      newShift({ id: randomUUID(), workplaceId: workplace.id, start: currentInstant(), end: null }),
    );
  return (
    <Screen>
      <WorkplaceSwitcher />
      {running.map((shift) => (
        <ClockCard key={shift.id} running={shift} />
      ))}
      <Card hero={running.length === 0}>
        <Text color={running.length === 0 ? 'onHero' : 'text'}>
          {ownText(workplace.name)} · {t.month(month)} · {t.payslip.gross}
        </Text>
        <Text variant="hero" color={running.length === 0 ? 'onHero' : 'text'} testID="month-gross">
          {money(slip.gross)}
        </Text>
        <Text color={running.length === 0 ? 'onHero' : 'text'}>
          {t.payslip.net} {money(slip.net)} · {hoursText(slip.paidSeconds)} {t.payslip.hours}
        </Text>
      </Card>
      {records.settings.cityCode === null ? <Text color="danger">{t.location.missing}</Text> : null}
      {records.shifts.length === 0 ? <Text>{t.home.empty}</Text> : null}
      {running.length === 0 ? <Button label={t.home.clockIn} onPress={clockIn} /> : null}
      <Button quiet label={t.home.add} onPress={() => routes.navigate('ShiftEdit', {})} />
      <QuestionCard workplace={workplace} month={month} now={now} />
    </Screen>
  );
}
