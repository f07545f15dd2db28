import { addMonths, dateAt, likelyShifts, payslipOf, usualShiftsOf } from '@shiftpay/engine';
import type { Workplace } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { currentMonth, isLoaded, save, useBooks } from '../../books/books';
import { clockIn, runningShifts } from '../../books/clocking';
import { t } from '../../messages';
import { dayText, money, monthName, ownText, timeRange } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { QuestionCard } from '../../pay/QuestionCard';
import { slipFor } from '../../pay/useChecks';
import { shiftFrom, usualText } from '../../pay/usuals';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Columns, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Empty, Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { ClockCard, useClockOut } from './ClockCard';
import { BackupReminder, UrgentNotices } from './HomeNotices';
import { MonthCard } from './MonthCard';

const MOST_SUGGESTED = 3;

function OneTap({ workplace }: { workplace: Workplace }): ReactElement {
  const { records, store, now } = useBooks();
  const likely = useMemo(
    () =>
      likelyShifts(records, usualShiftsOf(records, workplace.id, now), now).slice(
        0,
        MOST_SUGGESTED,
      ),
    [records, workplace.id, now],
  );
  return (
    <List title={t('home.oneTap')}>
      {records.workplaces
        .filter(({ id }) => id !== workplace.id)
        .map(({ id, name }) => (
          <ListRow
            key={id}
            icon="play"
            end={null}
            title={t('clock.inAt', { workplace: ownText(name) })}
            onPress={() => clockIn(store, id)}
          />
        ))}
      {likely.map(({ usual, placed }) => (
        <ListRow
          key={`${usual.start} ${usual.end}`}
          icon="add"
          end={null}
          title={t(dateAt(placed.start) === dateAt(now) ? 'home.logToday' : 'home.logLastNight', {
            shift: usualText(usual),
          })}
          subtitle={
            usual.breakMinutes > 0
              ? t('shift.withBreak', { minutes: usual.breakMinutes })
              : undefined
          }
          onPress={() => save(store, [shiftFrom(store, placed)], t('shift.saved'))}
        />
      ))}
    </List>
  );
}

function AroundNow({ workplace }: { workplace: Workplace }): ReactElement {
  const books = useBooks();
  const { records, now } = books;
  const routes = useRoutes();
  const month = addMonths(currentMonth(books), -1);
  const ready = isLoaded(books, month);
  const last = useMemo(
    () => (ready ? payslipOf(records, workplace.id, month, now) : null),
    [ready, records, workplace.id, month, now],
  );
  const [next] = useMemo(
    () =>
      records.shifts
        .filter(({ end, workplaceId }) => end !== null && end > now && workplaceId === workplace.id)
        .sort((a, b) => a.start - b.start),
    [records, workplace.id, now],
  );
  return (
    <List>
      {next?.end ? (
        <ListRow
          icon="calendar"
          title={t('home.nextShift')}
          subtitle={`${dayText(dateAt(next.start))} · ${timeRange({ start: next.start, end: next.end })}`}
          onPress={() => routes.navigate('ShiftEdit', { id: next.id })}
        />
      ) : null}
      {last && !last.empty ? (
        <ListRow
          icon="receipt"
          title={t('home.lastPayslip', { month: monthName(month) })}
          value={money(last.gross)}
          subtitle={slipFor(records, workplace.id, month) ? undefined : t('home.unchecked')}
          onPress={() => routes.navigate('Tabs', { screen: 'Payslip', params: { month } })}
        />
      ) : null}
    </List>
  );
}

export function HomeScreen(): ReactElement | null {
  const books = useBooks();
  const { records, workplace, store, loadedFrom } = books;
  const routes = useRoutes();
  const stop = useClockOut();
  const running = useMemo(() => runningShifts(records), [records]);
  if (!workplace) return null;
  const [first, second] = running;

  const footer = (
    <>
      {first ? null : (
        <Button icon="play" label={t('clock.in')} onPress={() => clockIn(store, workplace.id)} />
      )}
      {first && !second ? (
        <Button icon="stop" label={t('clock.out')} onPress={() => stop(first)} />
      ) : null}
      <Columns align="stretch">
        <Button
          tone="quiet"
          icon="add"
          label={t('shift.add')}
          onPress={() => routes.navigate('ShiftEdit', {})}
        />
        <Button
          tone="quiet"
          icon="absence"
          label={t('absence.add')}
          onPress={() => routes.navigate('AbsenceEdit', {})}
        />
      </Columns>
    </>
  );
  return (
    <Screen footer={footer}>
      <WorkplaceSwitcher />
      <UrgentNotices />
      {second ? <Notice mood="warn" text={t('clock.twoRunning')} /> : null}
      {running.map((shift) => (
        <ClockCard key={shift.id} running={shift} alone={!second} />
      ))}
      <MonthCard running={first} />
      {first ? null : <OneTap workplace={workplace} />}
      {records.shifts.length + records.absences.length === 0 && loadedFrom === 0 ? (
        <Empty icon="clock" text={t('home.empty')}>
          <Button
            tone="plain"
            label={t('import.offer')}
            onPress={() => routes.navigate('Import')}
          />
        </Empty>
      ) : null}
      <QuestionCard workplace={workplace} month={currentMonth(books)} />
      <AroundNow workplace={workplace} />
      <BackupReminder />
    </Screen>
  );
}
