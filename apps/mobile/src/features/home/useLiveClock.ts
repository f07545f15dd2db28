import { liveClock, type ClockReading } from '@shiftpay/engine';
import type { Instant, RecordSet, Shift } from '@shiftpay/records';
import { useEffect, useMemo, useState } from 'react';

import { useBooks } from '../../books/books';
import { currentInstant } from '../../platform/clock';

/** Renders only its own component again each second. */
export function useLiveClock(
  records: RecordSet,
  running: Shift | undefined,
): { now: Instant; reading: ClockReading | undefined } {
  const written = useBooks().now;
  const [ticked, setTicked] = useState<{ after: Instant; now: Instant }>();
  const ticks = running !== undefined;
  useEffect(() => {
    if (!ticks) return undefined;
    // More often than it changes, so that no second is skipped.
    const timer = setInterval(() => {
      const now = currentInstant();
      setTicked((last) =>
        last?.now === now && last.after === written ? last : { after: written, now },
      );
    }, 250);
    return () => clearInterval(timer);
  }, [ticks, written]);
  const now = ticked?.after === written ? ticked.now : written;
  const tick = useMemo(() => running && liveClock(records, running), [records, running]);
  return { now, reading: useMemo(() => tick?.(now), [tick, now]) };
}
