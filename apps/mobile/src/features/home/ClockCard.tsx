import {
  HOUR,
  MINUTE,
  dateAt,
  expectedEnd,
  isOnBreak,
  nextRateChange,
  seemsForgotten,
  stopwatchText,
  usualShiftsOf,
} from '@shiftpay/engine';
import { limits, type Instant, type Shift } from '@shiftpay/records';
import { useMemo, useState, type ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { switchBreak } from '../../books/clocking';
import { t } from '../../messages';
import {
  inOrder,
  joined,
  money,
  ownText,
  percent,
  shortDayText,
  timeText,
} from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { SegmentBar } from '../../pay/SegmentBar';
import { Button } from '../../ui/Button';
import { Card, Columns, Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useClockOut } from './useClockOut';
import { useLiveClock } from './useLiveClock';

const EARLIER_MINUTES = [5, 10, 15, 30];

function StartedEarlier({
  running,
  onClose,
}: {
  running: Shift;
  onClose: () => void;
}): ReactElement {
  const { store } = useBooks();
  const routes = useRoutes();
  const step = 5 * MINUTE;
  const move = (start: Instant) => {
    onClose();
    return save(store, [{ ...running, start }], t('clock.moved', { time: timeText(start) }));
  };
  const other = (): void => {
    onClose();
    routes.navigate('ShiftEdit', { id: running.id });
  };
  return (
    <Sheet title={t('clock.whenStarted')} onClose={onClose}>
      <Columns>
        {EARLIER_MINUTES.map(
          (minutes) => Math.ceil(running.start / step) * step - minutes * MINUTE,
        ).map((start) => (
          <Button key={start} tone="quiet" label={timeText(start)} onPress={() => move(start)} />
        ))}
      </Columns>
      <Button tone="plain" label={t('clock.otherTime')} onPress={other} />
    </Sheet>
  );
}

export function ClockCard({
  running,
  alone,
}: {
  running: Shift;
  alone: boolean;
}): ReactElement | null {
  const { records, store, now: lately } = useBooks();
  const routes = useRoutes();
  const stop = useClockOut();
  const [moving, setMoving] = useState(false);
  const { now, reading } = useLiveClock(records, running);
  const change = useMemo(
    () => nextRateChange(records, running, Math.max(lately, running.start)),
    [records, running, lately],
  );
  const expected = useMemo(
    () => expectedEnd(running, usualShiftsOf(records, running.workplaceId, running.start)),
    [records, running],
  );
  if (!reading) return null;

  const { reminderHours } = records.settings;
  const onBreak = isOnBreak(running);
  const forgotten = seemsForgotten(running, expected, now);
  const reminds = reminderHours !== null && now - running.start >= reminderHours * HOUR;
  const edit = () => routes.navigate('ShiftEdit', { id: running.id });
  const since = t('clock.since', {
    time: forgotten
      ? `${shortDayText(dateAt(running.start))} ${timeText(running.start)}`
      : timeText(running.start),
  });

  return (
    <Card color="hero">
      <Stack gap={0}>
        <Row spread>
          <Text color="heroMuted">
            {joined(
              t(onBreak ? 'clock.onBreak' : 'clock.soFar'),
              records.workplaces.length > 1 && ownText(reading.payslip.workplaceName),
            )}
          </Text>
          <Text variant="title" color="onHero">
            {inOrder(stopwatchText(reading.rated.paidSeconds))}
          </Text>
        </Row>
        <Text variant="hero" color="onHero" testID="pay-so-far">
          {money(reading.gross)}
        </Text>
        <SegmentBar onHero priced={reading} />
        <Row spread>
          <Text variant="small" color="heroMuted">
            {since}
          </Text>
          {change && change.at >= now && !forgotten ? (
            <Text variant="small" color="onHero">
              {t('clock.nextRate', {
                rate: percent(change.payRate * (1 + change.supplement / 10_000)),
                time: timeText(change.at),
              })}
            </Text>
          ) : null}
        </Row>
      </Stack>
      {forgotten || reminds ? (
        <Text variant="strong" color="onHero" role="alert">
          {forgotten ? t('clock.forgotten') : t('clock.reminder', { hours: reminderHours ?? 0 })}
        </Text>
      ) : null}
      {forgotten && expected !== null && expected < now ? (
        <Button
          tone="light"
          label={t('clock.endedAt', { time: timeText(expected) })}
          onPress={() => stop(running, expected)}
        />
      ) : null}
      <Columns>
        {running.breakMinutes === 0 &&
        !forgotten &&
        (onBreak || running.breaks.length < limits.breaksPerShift) ? (
          <Button
            tone="onHero"
            label={t(onBreak ? 'clock.endBreak' : 'clock.startBreak')}
            onPress={() => switchBreak(store, running)}
          />
        ) : null}
        {forgotten || !alone || now - running.start > HOUR ? (
          <Button
            tone="onHero"
            label={t(forgotten ? 'clock.otherTime' : 'clock.edit')}
            onPress={edit}
          />
        ) : (
          <Button tone="onHero" label={t('clock.startedEarlier')} onPress={() => setMoving(true)} />
        )}
      </Columns>
      {alone ? null : <Button tone="light" label={t('clock.out')} onPress={() => stop(running)} />}
      {moving ? <StartedEarlier running={running} onClose={() => setMoving(false)} /> : null}
    </Card>
  );
}
