import { dateAt, isFree, likelyShifts, usualShiftsOf, type Placed } from '@shiftpay/engine';
import type { Workplace } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { clockIn } from '../../books/clocking';
import { t } from '../../messages';
import { ownText } from '../../messages/format';
import { shiftFrom, usualText } from '../../pay/usuals';
import { List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

const MOST_SUGGESTED = 3;

export function OneTap({ workplace }: { workplace: Workplace }): ReactElement {
  const { records, store, now } = useBooks();
  const likely = useMemo(
    () =>
      likelyShifts(records, usualShiftsOf(records, workplace.id, now), now).slice(
        0,
        MOST_SUGGESTED,
      ),
    [records, workplace.id, now],
  );
  // The row stays for a moment after its shift is saved, and a second tap must not log it twice.
  const log = (placed: Placed) =>
    isFree(placed, store.contents.value.records.shifts, now) &&
    save(store, [shiftFrom(store, placed)], t('shift.saved'));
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
          onPress={() => log(placed)}
        />
      ))}
    </List>
  );
}
