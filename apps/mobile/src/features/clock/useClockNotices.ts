import type { Shift } from '@shiftpay/records';
import { useEffect, useMemo, useReducer, useState } from 'react';

import { useBooks } from '../../books/books';
import { runningShifts } from '../../books/clocking';
import { onForeground } from '../../platform/foreground';
import {
  askNotificationPermission,
  notificationPermission,
  setReminder,
  setRunningClockNotice,
} from '../../platform/notifications';
import { clockReminder, runningClockNotice } from './clockNotices';

/** The clock is stored and shown whatever becomes of its notifications. */
const ignoreFailure = (): void => {};

async function showClock(
  running: Shift | undefined,
  workplace: string,
  reminderHours: number | null,
  isCurrent: () => boolean,
): Promise<unknown> {
  if (!running) return Promise.all([setRunningClockNotice(null), setReminder(null)]);
  if ((await notificationPermission()) !== 'granted' || !isCurrent()) return undefined;
  return Promise.all([
    setRunningClockNotice(runningClockNotice(running, workplace)),
    setReminder(reminderHours === null ? null : clockReminder(running, workplace, reminderHours)),
  ]);
}

/** Keeps the running clock's notification and its reminder true to the records. */
export function useClockNotices(): void {
  const { records } = useBooks();
  const { reminderHours } = records.settings;
  const [running] = useMemo(() => runningShifts(records), [records]);
  const name = records.workplaces.find(({ id }) => id === running?.workplaceId)?.name ?? '';
  const [permissionChecks, recheck] = useReducer((count: number) => count + 1, 0);
  useEffect(() => onForeground(recheck), []);

  // The phone is asked when a clock starts, and never at a launch.
  const [runningAtLaunch] = useState(running?.id);
  const startedId = running?.id === runningAtLaunch ? undefined : running?.id;
  useEffect(() => {
    if (startedId === undefined) return;
    notificationPermission()
      .then((permission) =>
        permission === 'undetermined' ? askNotificationPermission().then(recheck) : undefined,
      )
      .catch(ignoreFailure);
  }, [startedId]);

  useEffect(() => {
    let current = true;
    showClock(running, name, reminderHours, () => current).catch(ignoreFailure);
    return () => void (current = false);
  }, [running, name, reminderHours, permissionChecks]);
}
