import {
  HOUR,
  liveClock,
  nextRateChange,
  percentText,
  shiftEnd,
  stopwatchText,
} from '@shiftpay/engine';
import { limits, type Instant, type Shift } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { inOrder, money, timeText } from '../../messages/format';
import { t } from '../../messages/he';
import { useRoutes } from '../../navigation/routes';
import { currentInstant, useBooks, useNow } from '../../pay/books';
import { Button } from '../../ui/controls';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';

const FORGOTTEN_AFTER = 16 * HOUR;

/** Now, but after everything already recorded, in case the device's clock was set back. */
function nextInstant({ start, breaks }: Shift): Instant {
  const recorded = Math.max(start + 1, ...breaks.map((pause) => pause.end ?? pause.start));
  return Math.max(recorded, Math.min(currentInstant(), start + limits.shiftSeconds));
}

export function ClockCard({ running }: { running: Shift }): ReactElement {
  const { records, save } = useBooks();
  const routes = useRoutes();
  const now = shiftEnd(running, useNow(1));
  const minute = Math.max(running.start, now - (now % 60));
  const tick = useMemo(() => liveClock(records, running), [records, running]);
  const change = useMemo(
    () => nextRateChange(records, running, minute),
    [records, running, minute],
  );
  const { gross, rated } = tick(now);
  const onBreak = running.breaks.some(({ end }) => end === null);
  const forgotten = now - running.start > FORGOTTEN_AFTER;
  const closedAt = (at: Instant): Shift['breaks'] =>
    running.breaks.map((pause) => ({ ...pause, end: pause.end ?? at }));
  const toggleBreak = (): Promise<boolean> => {
    const at = nextInstant(running);
    return save({
      ...running,
      breaks: onBreak ? closedAt(at) : [...running.breaks, { start: at, end: null, paid: false }],
    });
  };
  const clockOut = (): Promise<boolean> => {
    const end = nextInstant(running);
    return save({ ...running, end, breaks: closedAt(end) });
  };
  return (
    <Card hero>
      <Text color="onHero">
        {onBreak ? t.home.onBreak : t.home.soFar} · {inOrder(stopwatchText(rated.paidSeconds))}
      </Text>
      <Text variant="hero" color="onHero" testID="pay-so-far">
        {money(gross)}
      </Text>
      {forgotten ? (
        <Text variant="strong" color="onHero">
          {t.home.forgotten}
        </Text>
      ) : null}
      {change && !forgotten ? (
        <Text color="onHero">
          {t.home.nextRate(percentText(change.payRate), timeText(change.at))}
        </Text>
      ) : null}
      <Button quiet label={t.home.clockOut} onPress={clockOut} />
      {running.breakMinutes === 0 ? (
        <Button quiet label={onBreak ? t.home.endBreak : t.home.startBreak} onPress={toggleBreak} />
      ) : null}
      <Button
        quiet
        label={t.home.edit}
        onPress={() => routes.navigate('ShiftEdit', { id: running.id })}
      />
    </Card>
  );
}
