import { addMonths, dateAt, payslipOf, type Payslip } from '@shiftpay/engine';
import type { Workplace } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { currentMonth, isLoaded, useBooks } from '../../books/books';
import { t } from '../../messages';
import { joined, money, monthName, shortDayText, timeRange } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { lawText, warningText } from '../../pay/lineText';
import { useVerdict } from '../../pay/useChecks';
import { List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { lookOf } from '../../ui/notices';

function LastPayslip({ workplaceId, month, gross }: Payslip): ReactElement {
  const routes = useRoutes();
  const verdict = useVerdict(workplaceId, month);
  return (
    <ListRow
      icon={verdict ? lookOf(verdict.mood).icon : 'receipt'}
      title={t('home.lastPayslip', { month: monthName(month) })}
      value={money(gross)}
      subtitle={verdict?.title ?? t('home.unchecked')}
      onPress={() => routes.navigate('Tabs', { screen: 'Payslip', params: { month } })}
    />
  );
}

/** The next shift, last month's payslip, and a wage that is below the minimum. */
export function AroundNow({ workplace }: { workplace: Workplace }): ReactElement {
  const books = useBooks();
  const { records, now } = books;
  const routes = useRoutes();
  const month = currentMonth(books);
  const ready = isLoaded(books, addMonths(month, -1));
  const { last, underpaid, next } = useMemo(
    () => ({
      last: ready ? payslipOf(records, workplace.id, addMonths(month, -1), now) : null,
      underpaid: payslipOf(records, workplace.id, month, now).warnings.find(
        ({ id }) => id === 'belowMinimumWage',
      ),
      next: records.shifts
        .filter(({ start, workplaceId }) => start > now && workplaceId === workplace.id)
        .sort((a, b) => a.start - b.start)[0],
    }),
    [ready, records, workplace.id, month, now],
  );
  return (
    <List>
      {underpaid ? (
        <ListRow
          icon="info"
          title={warningText(underpaid)}
          subtitle={underpaid.law ? lawText(underpaid.law) : undefined}
          onPress={() => routes.navigate('WorkplaceEdit', { id: workplace.id })}
        />
      ) : null}
      {next?.end ? (
        <ListRow
          icon="calendar"
          title={t('home.nextShift')}
          subtitle={joined(
            shortDayText(dateAt(next.start)),
            timeRange({ start: next.start, end: next.end }),
          )}
          onPress={() => routes.navigate('ShiftEdit', { id: next.id })}
        />
      ) : null}
      {last && !last.empty ? <LastPayslip {...last} /> : null}
    </List>
  );
}
