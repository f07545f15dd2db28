import { dateAt } from '@shiftpay/engine';
import { useMemo, type ReactElement } from 'react';

import { currentMonth, useBooks } from '../../books/books';
import { runningShifts } from '../../books/clocking';
import { t } from '../../messages';
import { dayText } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { QuestionCard } from '../../pay/QuestionCard';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Later } from '../../ui/Later';
import { Columns } from '../../ui/layout';
import { Empty, Notice } from '../../ui/notices';
import { TabScreen } from '../../ui/Screen';
import { AroundNow } from './AroundNow';
import { ClockButton } from './ClockButton';
import { ClockCard } from './ClockCard';
import { BackupReminder, UrgentNotices } from './HomeNotices';
import { MonthCard } from './MonthCard';
import { OneTap } from './OneTap';

export function HomeScreen(): ReactElement | null {
  const books = useBooks();
  const { records, workplace, loadedFrom } = books;
  const routes = useRoutes();
  const running = useMemo(() => runningShifts(records), [records]);
  if (!workplace) return null;
  const [first, second] = running;

  const footer = (
    <>
      {second ? null : <ClockButton running={first} workplaceId={workplace.id} />}
      <Columns>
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
    <TabScreen header={dayText(dateAt(books.now))} footer={footer}>
      <WorkplaceSwitcher />
      <UrgentNotices />
      {second ? <Notice mood="warn" text={t('clock.twoRunning')} /> : null}
      {running.map((shift) => (
        <ClockCard key={shift.id} running={shift} alone={!second} />
      ))}
      <MonthCard running={first} />
      <Later>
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
      </Later>
    </TabScreen>
  );
}
