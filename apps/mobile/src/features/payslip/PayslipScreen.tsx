import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  hourKindOf,
  payslipOf,
  totalOf,
  yearOf,
  type Figure,
  type Payslip,
} from '@shiftpay/engine';
import type { Workplace } from '@shiftpay/records';
import { useMemo, useState, type ReactElement } from 'react';

import { currentMonth, isLoaded, useBooks } from '../../books/books';
import { shareWorkbook, sharing } from '../../files/sharing';
import { t } from '../../messages';
import { dateRange, dateText, hours, joined, money } from '../../messages/format';
import { useRoutes, type TabRoutes } from '../../navigation/routes';
import { Balances } from '../../pay/Balances';
import {
  deductedLines,
  earnedLines,
  isHours,
  lawText,
  lineLabel,
  warningText,
  workingText,
} from '../../pay/lineText';
import { LocationNotice } from '../../pay/LocationNotice';
import { QuestionCard } from '../../pay/QuestionCard';
import { Dot } from '../../pay/SegmentBar';
import { slipFor, useChecks, verdictOf } from '../../pay/useChecks';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { shareDocument } from '../../documents';
import { Button } from '../../ui/Button';
import { Card, Columns, List, Row, Stack, Stat } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { MonthSwitcher } from '../../ui/MonthSwitcher';
import { Empty, lookOf } from '../../ui/notices';
import { Loading, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LineSheet } from './LineSheet';
import { payslipDocument, slipNotes } from './payslipDocument';

function Line({ figure, slip }: { figure: Figure; slip: Payslip }): ReactElement {
  const [open, setOpen] = useState(false);
  const working = workingText(figure);
  return (
    <>
      <Tappable onPress={() => setOpen(true)}>
        <Row spread>
          <Row>
            {isHours(figure) ? <Dot color={hourKindOf(figure)} /> : null}
            <Text>{lineLabel(figure)}</Text>
          </Row>
          <Text variant="strong" testID={figure.id}>
            {money(figure.amount)}
          </Text>
        </Row>
        {working ? <Text variant="small">{working}</Text> : null}
      </Tappable>
      {open ? <LineSheet figure={figure} slip={slip} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

function VerdictRow({ slip: { workplaceId, month } }: { slip: Payslip }): ReactElement | null {
  const routes = useRoutes();
  const typed = slipFor(useBooks().records, workplaceId, month);
  const check = useChecks(month).get(typed?.id ?? '');
  if (!typed) return null;
  const { mood, title } = check
    ? verdictOf(check)
    : ({ mood: 'info', title: t('check.checking') } as const);
  return (
    <List>
      <ListRow
        strong
        {...lookOf(mood)}
        title={title}
        onPress={() => routes.navigate('Check', { workplaceId, month })}
      />
    </List>
  );
}

function Slip({ slip, workplace }: { slip: Payslip; workplace: Workplace }): ReactElement {
  const routes = useRoutes();
  const lines = (figures: Figure[]) =>
    figures.map((figure, index) => <Line key={index} figure={figure} slip={slip} />);
  const deducted = deductedLines(slip);
  return (
    <>
      <Card color="hero">
        <Stack gap={0}>
          <Text color="heroMuted">
            {joined(
              t('payslip.net'),
              workplace.payMonthStart > 1 && dateRange(slip.period.from, slip.period.to),
            )}
          </Text>
          <Text variant="hero" color="onHero" testID="net">
            {money(slip.net)}
          </Text>
        </Stack>
        <Row wrap gap={24}>
          <Stat onHero label={t('payslip.gross')} value={money(slip.gross)} testID="gross" />
          <Stat onHero label={t('payslip.hours')} value={hours(slip.paidSeconds)} />
          <Stat
            onHero
            label={t('pdf.daysWorked')}
            value={String(slip.daysWorked)}
            testID="days-worked"
          />
        </Row>
      </Card>
      {slip.locationMissing ? <LocationNotice /> : null}
      <VerdictRow slip={slip} />
      <List title={t('payslip.earnedHint')}>
        {lines(earnedLines(slip))}
        <ListRow strong title={t('payslip.gross')} value={money(slip.gross)} />
      </List>
      <List title={t('payslip.deducted')}>
        {lines(deducted)}
        <ListRow
          strong
          title={t('payslip.allDeducted')}
          value={money(totalOf(deducted))}
          testID="deducted"
        />
      </List>
      <QuestionCard workplace={workplace} month={slip.month} />
      <List title={t('payslip.warnings')}>
        {slip.warnings.map((warning, index) => {
          const [id] = warning.shiftIds;
          return (
            <ListRow
              key={index}
              icon="info"
              title={warningText(warning)}
              subtitle={joined(dateText(warning.date), warning.law && lawText(warning.law))}
              onPress={id === undefined ? undefined : () => routes.navigate('ShiftEdit', { id })}
            />
          );
        })}
      </List>
      <Balances workplaceId={workplace.id} date={slip.period.to} />
    </>
  );
}

export function PayslipScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Payslip'>): ReactElement | null {
  const books = useBooks();
  const { records, workplace, now } = books;
  const routes = useRoutes();
  const month = route.params?.month ?? currentMonth(books);
  const ready = isLoaded(books, month);
  const slip = useMemo(
    () => (workplace && ready ? payslipOf(records, workplace.id, month, now) : null),
    [records, workplace, ready, month, now],
  );
  if (!workplace) return null;
  const paid = slip && !slip.empty ? slip : null;

  const footer = paid && (
    <Columns align="stretch">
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
        onPress={() => sharing(() => shareDocument(payslipDocument(paid)))}
      />
    </Columns>
  );
  return (
    <Screen footer={footer}>
      <WorkplaceSwitcher />
      <MonthSwitcher month={month} onChange={(next) => navigation.setParams({ month: next })} />
      {paid ? (
        <Slip slip={paid} workplace={workplace} />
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
    </Screen>
  );
}
