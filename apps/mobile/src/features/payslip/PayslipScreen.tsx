import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { payslipOf, yearOf, type Payslip } from '@shiftpay/engine';
import type { Month, Workplace } from '@shiftpay/records';
import { useMemo, useState, type ReactElement } from 'react';

import { currentMonth, isLoaded, useBooks } from '../../books/books';
import { shareDocument } from '../../documents';
import { shareWorkbook, sharing } from '../../files/sharing';
import { t } from '../../messages';
import { dateRange, hours, joined, money } from '../../messages/format';
import { useRoutes, type TabRoutes } from '../../navigation/routes';
import { HeroCard } from '../../pay/HeroCard';
import { slipFor } from '../../pay/useChecks';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Later } from '../../ui/Later';
import { Columns, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { MonthSwitcher } from '../../ui/MonthSwitcher';
import { Empty } from '../../ui/notices';
import { Loading, TabScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { payslipDocument, slipNotes } from './payslipDocument';
import { SlipLines } from './SlipLines';

function Totals({ slip, workplace }: { slip: Payslip; workplace: Workplace }): ReactElement {
  return (
    <HeroCard
      label={joined(
        t('payslip.net'),
        workplace.payMonthStart > 1 && dateRange(slip.period.from, slip.period.to),
      )}
      amount={slip.net}
      testID="net"
      stats={[
        { label: t('payslip.gross'), value: money(slip.gross), testID: 'gross' },
        { label: t('payslip.hours'), value: hours(slip.paidSeconds) },
        { label: t('pdf.daysWorked'), value: String(slip.daysWorked), testID: 'days-worked' },
      ]}
    >
      {slip.futureShifts > 0 ? (
        <Text variant="small" color="heroMuted">
          {t('payslip.future', { count: slip.futureShifts })}
        </Text>
      ) : null}
    </HeroCard>
  );
}

export function PayslipScreen({
  route: { params },
}: BottomTabScreenProps<TabRoutes, 'Payslip'>): ReactElement | null {
  const books = useBooks();
  const { records, workplace, now } = books;
  const routes = useRoutes();
  // A month stepped to here holds until another screen asks for one.
  const [stepped, setStepped] = useState({ since: params, month: params?.month });
  const month = (stepped.since === params ? stepped : params)?.month ?? currentMonth(books);
  const setMonth = (next: Month): void => setStepped({ since: params, month: next });
  const ready = isLoaded(books, month);
  const slip = useMemo(
    () => (workplace && ready ? payslipOf(records, workplace.id, month, now) : null),
    [records, workplace, ready, month, now],
  );
  if (!workplace) return null;
  const paid = slip && !slip.empty ? slip : null;

  const footer = paid && (
    <Columns>
      <Button
        icon="search"
        label={t('check.start')}
        onPress={() =>
          routes.navigate(slipFor(records, workplace.id, month) ? 'Check' : 'SlipEdit', {
            workplaceId: workplace.id,
            month,
          })
        }
      />
      <Button
        tone="quiet"
        icon="share"
        label={t('pdf.export')}
        onPress={() => sharing(() => shareDocument(payslipDocument(paid, records.absences)))}
      />
    </Columns>
  );
  return (
    <TabScreen footer={footer} header={<MonthSwitcher month={month} onChange={setMonth} />}>
      <WorkplaceSwitcher />
      {paid ? <Totals slip={paid} workplace={workplace} /> : null}
      <Later>
        {paid ? (
          <SlipLines slip={paid} workplace={workplace} />
        ) : slip ? (
          <Empty icon="receipt" text={t('payslip.empty')} />
        ) : (
          <Loading />
        )}
        <List>
          <ListRow
            icon="chart"
            title={t('year.open', { year: yearOf(month) })}
            onPress={() => routes.navigate('Year', { year: yearOf(month) })}
          />
          {paid ? (
            <ListRow
              icon="sheet"
              end="share"
              title={t('payslip.exportXlsx')}
              onPress={() => sharing(() => shareWorkbook([paid], month))}
            />
          ) : null}
        </List>
        {paid ? <Text variant="small">{slipNotes(paid).join(' ')}</Text> : null}
        <Text variant="small" testID="disclaimer">
          {t('disclaimer')}
        </Text>
      </Later>
    </TabScreen>
  );
}
