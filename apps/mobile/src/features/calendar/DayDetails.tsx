import { previewShift } from '@shiftpay/engine';
import type { ReactElement } from 'react';

import { useBooks } from '../../books/books';
import { t } from '../../messages';
import { dateRange, dayText, joined, ownText } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { List } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { dayNotes } from './dayFace';
import type { CalendarDay } from './monthDays';

export function DayDetails({ day }: { day: CalendarDay }): ReactElement {
  const { records, now } = useBooks();
  const routes = useRoutes();
  const { date, shifts, absences } = day;
  return (
    <List title={joined(dayText(date), ...dayNotes(day))}>
      {shifts.map((shift) => {
        const workplace = records.workplaces.find(({ id }) => id === shift.workplaceId);
        if (!workplace) return null;
        return (
          <Tappable key={shift.id} onPress={() => routes.navigate('ShiftEdit', { id: shift.id })}>
            <ShiftSummary
              priced={previewShift(records, shift, now)}
              planned={(shift.end ?? 0) > now}
              workplace={records.workplaces.length > 1 ? ownText(workplace.name) : undefined}
            />
          </Tappable>
        );
      })}
      {absences.map(({ id, type, from, to }) => (
        <ListRow
          key={id}
          icon="absence"
          title={t(`absence.${type}`)}
          subtitle={dateRange(from, to)}
          onPress={() => routes.navigate('AbsenceEdit', { id })}
        />
      ))}
      <ListRow
        icon="add"
        color="accent"
        end={null}
        title={t('shift.add')}
        onPress={() => routes.navigate('ShiftEdit', { date })}
      />
      <ListRow
        icon="absence"
        color="accent"
        end={null}
        title={t('absence.add')}
        onPress={() => routes.navigate('AbsenceEdit', { date })}
      />
    </List>
  );
}
