import { dateAt, payMonthOf, payslipOf, totalsOf, untilNow } from '@shiftpay/engine';
import type { RecordSet, Shift } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { currentMonth, useBooks } from '../../books/books';
import { t } from '../../messages';
import { hours, joined, money, monthName, ownText } from '../../messages/format';
import { Card, Row, Stack, Stat } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLiveClock } from './useLiveClock';

/** What every workplace has paid so far this month, apart from what is only planned. */
export function MonthCard({ running }: { running: Shift | undefined }): ReactElement {
  const books = useBooks();
  const { records, now } = books;
  const { worked, slips, planned } = useMemo(() => {
    const slipsOf = (all: RecordSet) =>
      records.workplaces.map((workplace) =>
        payslipOf(all, workplace.id, payMonthOf(workplace, dateAt(now)), now),
      );
    const soFar = untilNow(records, now);
    const earned = slipsOf(soFar);
    return {
      worked: soFar,
      slips: earned,
      planned: totalsOf(slipsOf(records)).gross - totalsOf(earned).gross,
    };
  }, [records, now]);
  const ticking = useLiveClock(worked, running).reading?.payslip;
  const live = slips.map((slip) =>
    slip.workplaceId === ticking?.workplaceId && slip.month === ticking.month ? ticking : slip,
  );
  const { gross, net, paidSeconds } = totalsOf(live);
  const paying = live.filter(({ empty }) => !empty);
  const onHero = running === undefined;
  const [ink, muted] = onHero ? (['onHero', 'heroMuted'] as const) : (['text', 'muted'] as const);

  return (
    <Card color={onHero ? 'hero' : 'card'}>
      <Stack gap={0}>
        <Text color={muted}>
          {joined(
            t('home.earned', { month: monthName(currentMonth(books)) }),
            paying.length > 1 && t('home.allJobs'),
          )}
        </Text>
        <Text variant={onHero ? 'hero' : 'figure'} color={ink} testID="month-gross">
          {money(gross)}
        </Text>
      </Stack>
      <Row wrap gap={24}>
        <Stat onHero={onHero} label={t('payslip.net')} value={money(net)} testID="month-net" />
        <Stat onHero={onHero} label={t('payslip.hours')} value={hours(paidSeconds)} />
        {planned > 0 ? (
          <Stat
            onHero={onHero}
            label={t('home.forecast')}
            value={money(gross + planned)}
            testID="month-forecast"
          />
        ) : null}
      </Row>
      {records.workplaces.length > 1 && paying.length > 0 ? (
        <Stack>
          {paying.map((slip) => (
            <Row key={slip.workplaceId} spread>
              <Text variant="small" color={muted}>
                {ownText(slip.workplaceName)}
              </Text>
              <Text variant="label" color={ink}>
                {money(slip.gross)}
              </Text>
            </Row>
          ))}
        </Stack>
      ) : null}
    </Card>
  );
}
