import type { Shift } from '@shiftpay/records';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBooks } from '../../books/books';
import { clockIn } from '../../books/clocking';
import { t } from '../../messages';
import { Button } from '../../ui/Button';
import { useClockOut } from './useClockOut';

const DOUBLE_TAP_MS = 700;

/** In and out share one place, so it rests after a tap: a double tap would otherwise undo itself. */
export function ClockButton({
  running,
  workplaceId,
}: {
  running: Shift | undefined;
  workplaceId: string;
}): ReactElement {
  const { store } = useBooks();
  const stop = useClockOut();
  const [resting, setResting] = useState(false);
  useEffect(() => {
    if (!resting) return undefined;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);
  const press = (): Promise<void> => {
    setResting(true);
    return running ? stop(running) : clockIn(store, workplaceId);
  };
  return (
    <View style={{ pointerEvents: resting ? 'none' : 'auto' }}>
      <Button
        icon={running ? 'stop' : 'play'}
        label={t(running ? 'clock.out' : 'clock.in')}
        onPress={press}
      />
    </View>
  );
}
