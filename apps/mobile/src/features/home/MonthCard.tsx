import { dateAt, payMonthOf, payslipOf, totalsOf, untilNow } from '@shiftpay/engine';
import type { Agorot, RecordSet, Shift } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { currentMonth, useBooks } from '../../books/books';
import { t } from '../../messages';
import { hours, joined, money, monthName, ownText } from '../../messages/format';
import { HeroCard } from '../../pay/HeroCard';
import { Meter } from '../../ui/graphics';
import { Row, Stack } from '../../ui/layout';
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

  const line = (label: string, amount: Agorot, testID: string): ReactElement => (
    <Row key={testID} spread>
      <Text variant="small" color={muted}>
        {label}
      </Text>
      <Text variant="label" color={ink} testID={testID}>
        {money(amount)}
      </Text>
    </Row>
  );

  return (
    <HeroCard
      quiet={!onHero}
      label={joined(
        t('home.earned', { month: monthName(currentMonth(books)) }),
        paying.length > 1 && t('home.allJobs'),
      )}
      amount={gross}
      testID="month-gross"
      stats={[
        { label: t('payslip.net'), value: money(net), testID: 'month-net' },
        { label: t('payslip.hours'), value: hours(paidSeconds) },
      ]}
    >
      {records.workplaces.length > 1 && paying.length > 0 ? (
        <Stack>
          {paying.map((slip) =>
            line(ownText(slip.workplaceName), slip.gross, `gross-${slip.workplaceId}`),
          )}
        </Stack>
      ) : null}
      {planned > 0 ? (
        <Stack gap={6}>
          <Meter onHero={onHero} label={t('home.forecast')} share={gross / (gross + planned)} />
          {line(t('home.forecast'), gross + planned, 'month-forecast')}
        </Stack>
      ) : null}
    </HeroCard>
  );
}
