import { clashesWith, dateAt, monthOf, placeOn, usualShiftsOf, type Usual } from '@shiftpay/engine';
import type { IsoDate, Shift } from '@shiftpay/records';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isLoaded, lacksLocality, remove, save, useBooks } from '../../books/books';
import { t } from '../../messages';
import { useRoutes } from '../../navigation/routes';
import { LocationNotice } from '../../pay/LocationNotice';
import { shiftFrom, usualText } from '../../pay/usuals';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { currentInstant } from '../../platform/clock';
import { haptic } from '../../platform/haptics';
import { queue } from '../../store/queue';
import type { Store } from '../../store/store';
import { Button } from '../../ui/Button';
import { Chip, ChipStrip } from '../../ui/Choice';
import { Later } from '../../ui/Later';
import { List, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { MonthSwitcher } from '../../ui/MonthSwitcher';
import { Loading, TabScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { showFailure } from '../../ui/toast';
import { DayDetails } from './DayDetails';
import { monthDays } from './monthDays';
import { MonthGrid } from './MonthGrid';

/** Each tap must see what the one before it wrote. */
const inTurn = queue();

const hasOnlyTimes = ({ breaks, additions, note, tips }: Shift): boolean =>
  breaks.length + additions.length + note.length + tips === 0;

/** A second tap takes the same shift away again, unless more was typed into it. */
function toggleOn(store: Store, usual: Usual, date: IsoDate): Promise<unknown> {
  const placed = placeOn(usual, date);
  const [clash] = clashesWith(
    { id: '', ...placed },
    store.contents.value.records.shifts,
    currentInstant(),
  );
  haptic(clash && !clash.duplicate ? 'error' : 'selection');
  if (!clash) return save(store, [shiftFrom(store, placed)]);
  if (clash.duplicate && clash.shift.workplaceId === usual.workplaceId && hasOnlyTimes(clash.shift))
    return remove(store, [clash.shift], t('shift.removed'));
  return Promise.resolve(showFailure(t('calendar.taken')));
}

const keyOf = ({ workplaceId, start, end }: Usual): string => `${workplaceId} ${start} ${end}`;

export function CalendarScreen(): ReactElement {
  const books = useBooks();
  const { records, store, now } = books;
  const workplaceId = books.workplace?.id ?? '';
  const routes = useRoutes();
  const today = dateAt(now);
  const [month, setMonth] = useState(monthOf(today));
  const [selected, setSelected] = useState(today);
  const [placing, setPlacing] = useState<{ usual: Usual; among: Usual[] } | null>(null);
  const ready = workplaceId !== '' && isLoaded(books, month);
  const days = useMemo(
    () => (ready ? monthDays(records, workplaceId, month) : []),
    [ready, records, workplaceId, month],
  );
  const learned = useMemo(
    () => usualShiftsOf(records, workplaceId, now),
    [records, workplaceId, now],
  );
  // Placing shifts changes which is commonest, and the choices must not move under the thumb.
  const brush = placing?.usual.workplaceId === workplaceId ? placing.usual : null;
  const usuals = brush && placing ? placing.among : learned;
  const press = useCallback(
    (date: IsoDate) =>
      brush ? void inTurn(() => toggleOn(store, brush, date)) : setSelected(date),
    [brush, store],
  );
  const day = days.find(({ date }) => date === selected);

  const edit = (usual?: Usual): void => {
    setPlacing(null);
    routes.navigate('UsualShiftEdit', { workplaceId, start: usual?.start, end: usual?.end });
  };
  const footer = (
    <>
      <Row>
        <Text variant="small" grow>
          {t(
            brush
              ? 'calendar.tapDays'
              : usuals.length > 0
                ? 'calendar.pickUsual'
                : 'calendar.noUsual',
          )}
        </Text>
        {brush ? (
          <View>
            <Button tone="plain" label={t('form.done')} onPress={() => setPlacing(null)} />
          </View>
        ) : null}
      </Row>
      <ChipStrip>
        <View
          role="radiogroup"
          aria-label={t('calendar.usuals')}
          style={{ flexDirection: 'row', gap: 8, display: usuals.length > 0 ? 'flex' : 'none' }}
        >
          {usuals.map((usual, index) => {
            const chosen = brush !== null && keyOf(usual) === keyOf(brush);
            return (
              <Chip
                key={index}
                label={usualText(usual)}
                chosen={chosen}
                onPress={() => setPlacing(chosen ? null : { usual, among: usuals })}
              />
            );
          })}
        </View>
        <Chip icon="add" label={t('calendar.newUsual')} onPress={() => edit()} />
      </ChipStrip>
    </>
  );

  return (
    <TabScreen footer={footer} header={<MonthSwitcher month={month} onChange={setMonth} />}>
      <WorkplaceSwitcher />
      <Later>
        {ready ? (
          <MonthGrid
            days={days}
            workplaceId={workplaceId}
            now={now}
            today={today}
            selected={brush ? null : selected}
            onPress={press}
          />
        ) : (
          <Loading />
        )}
        {lacksLocality(records, books.workplace) ? <LocationNotice /> : null}
        {day && !brush ? <DayDetails day={day} /> : null}
        <List>
          <ListRow
            icon="repeat"
            title={t('screens.Repeat')}
            onPress={() => routes.navigate('Repeat', { workplaceId })}
          />
          {usuals.map((usual, index) => (
            <ListRow
              key={index}
              icon="edit"
              title={t('calendar.editUsual', { shift: usualText(usual) })}
              onPress={() => edit(usual)}
            />
          ))}
        </List>
      </Later>
    </TabScreen>
  );
}
