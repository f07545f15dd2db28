import { yearSummary, type YearSummary } from '@shiftpay/engine';
import { useMemo, useState, type ReactElement } from 'react';

import { useBooks } from '../../books/books';
import { shareWorkbook, sharing } from '../../files/sharing';
import { t } from '../../messages';
import { hours, joined, money, monthName } from '../../messages/format';
import { useRoutes, type ScreenProps } from '../../navigation/routes';
import { HeroCard } from '../../pay/HeroCard';
import { LocationNotice } from '../../pay/LocationNotice';
import { useChecks, verdictOf } from '../../pay/useChecks';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Later } from '../../ui/Later';
import { List, Row } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { YearSwitcher } from '../../ui/MonthSwitcher';
import { Empty, lookOf } from '../../ui/notices';
import { Loading, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { YearChart } from './YearChart';

function Summary({ year, summary }: { year: number; summary: YearSummary }): ReactElement {
  const { employerSlips } = useBooks().records;
  const routes = useRoutes();
  const checks = useChecks(String(year));
  const { gross, net, paidSeconds, months, effectiveRate, tax } = summary;
  const owed = employerSlips.reduce(
    (sum, { id, answers }) => sum + (answers.repaid ? 0 : (checks.get(id)?.shortfall ?? 0)),
    0,
  );
  return (
    <>
      <HeroCard
        label={t('year.gross')}
        amount={gross}
        testID="year-gross"
        stats={[
          { label: t('payslip.net'), value: money(net) },
          { label: t('payslip.hours'), value: hours(paidSeconds) },
        ]}
      />
      {months.some(({ slips }) => slips.some((slip) => slip.locationMissing)) ? (
        <LocationNotice />
      ) : null}
      <YearChart months={months} />
      <List>
        {effectiveRate ? (
          <ListRow
            title={t('year.effectiveRate')}
            value={money(effectiveRate.gross)}
            subtitle={t('year.effectiveNet', { amount: money(effectiveRate.net) })}
          />
        ) : null}
        {checks.size > 0 ? (
          <ListRow
            title={t('year.owed')}
            value={money(owed)}
            testID="year-owed"
            subtitle={t('year.owedWhy', { count: checks.size })}
          />
        ) : null}
        {tax ? (
          <ListRow
            title={t(tax.refund < 0 ? 'year.taxDue' : 'year.refund')}
            value={money(Math.abs(tax.refund))}
            testID="year-refund"
            subtitle={t('year.refundWhy', {
              months: tax.months,
              withheld: money(tax.withheld),
              due: money(tax.due),
            })}
          />
        ) : null}
      </List>
      <List title={t('year.months')}>
        {months
          .filter(({ slips }) => slips.length > 0)
          .map((month) => (
            <Tappable
              key={month.month}
              onPress={() =>
                routes.popTo('Tabs', { screen: 'Payslip', params: { month: month.month } })
              }
            >
              <Row spread>
                <Text variant="strong">{monthName(month.month)}</Text>
                <Text variant="strong">{money(month.gross)}</Text>
              </Row>
              <Text variant="small">
                {joined(
                  `${t('payslip.net')} ${money(month.net)}`,
                  t('shift.hours', { hours: hours(month.paidSeconds) }),
                )}
              </Text>
              {[...checks]
                .filter(([, check]) => check.payslip.month === month.month)
                .map(([id, check]) => {
                  const { mood, title } = verdictOf(check);
                  const { icon, color } = lookOf(mood);
                  return (
                    <Row key={id} gap={6}>
                      <Icon name={icon} color={color} size={16} />
                      <Text variant="label" color={color}>
                        {title}
                      </Text>
                    </Row>
                  );
                })}
            </Tappable>
          ))}
      </List>
      <Text variant="small">{t('disclaimer')}</Text>
    </>
  );
}

export function YearScreen({ route }: ScreenProps<'Year'>): ReactElement {
  const { records, loadedFrom, now } = useBooks();
  const [year, setYear] = useState(route.params.year);
  const summary = useMemo(
    () => (loadedFrom === 0 ? yearSummary(records, year, now) : null),
    [records, loadedFrom, year, now],
  );
  const slips = summary?.months.flatMap((month) => month.slips) ?? [];
  return (
    <Screen
      footer={
        slips.length > 0 && (
          <Button
            tone="quiet"
            icon="sheet"
            label={t('year.exportXlsx')}
            onPress={() => sharing(() => shareWorkbook(slips, String(year)))}
          />
        )
      }
    >
      <YearSwitcher year={year} onChange={setYear} />
      {!summary ? (
        <Loading />
      ) : slips.length === 0 ? (
        <Empty icon="chart" text={t('year.empty')} />
      ) : (
        <Later>
          <Summary year={year} summary={summary} />
        </Later>
      )}
    </Screen>
  );
}
