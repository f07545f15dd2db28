import { HOUR, isOnBreak } from '@shiftpay/engine';
import type { Shift } from '@shiftpay/records';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useBooks } from '../../books/books';
import { clockIn, clockOut, earnsTips, runningShifts, switchBreak } from '../../books/clocking';
import { t } from '../../messages';
import { timeText } from '../../messages/format';
import { onForeground } from '../../platform/foreground';
import {
  askNotificationPermission,
  notificationPermission,
  onNoticeResponse,
  setReminder,
  setRunningClockNotice,
  type NoticeResponse,
} from '../../platform/notifications';
import { onClockInShortcut, setClockInShortcuts } from '../../platform/shortcuts';

async function showClock(
  running: Shift | undefined,
  workplace: string,
  reminderHours: number | null,
  isCurrent: () => boolean,
): Promise<unknown> {
  if (!running) return Promise.all([setRunningClockNotice(null), setReminder(null)]);
  if ((await notificationPermission()) !== 'granted' || !isCurrent()) return undefined;
  const clockOutAction = { id: 'clockOut', title: t('clock.out') } as const;
  const breakAction = isOnBreak(running) ? 'endBreak' : 'startBreak';
  const common = {
    shiftId: running.id,
    body: t('notices.since', { workplace, time: timeText(running.start) }),
  };
  return Promise.all([
    setRunningClockNotice({
      ...common,
      title: t(isOnBreak(running) ? 'clock.onBreak' : 'shift.running'),
      channelName: t('shift.running'),
      actions:
        running.breakMinutes > 0
          ? [clockOutAction]
          : [clockOutAction, { id: breakAction, title: t(`clock.${breakAction}`) }],
    }),
    setReminder(
      reminderHours === null
        ? null
        : {
            ...common,
            title: t('clock.reminder', { hours: reminderHours }),
            channelName: t('screens.Reminder'),
            actions: [clockOutAction],
            at: running.start + Math.round(reminderHours * HOUR),
          },
    ),
  ]);
}

/** Keeps the notification, the reminder and the icon's shortcuts true to the records, and acts on them. */
export function useClockOutsideApp(askForTips: (shiftId: string) => void): void {
  const { records, store, workplace } = useBooks();
  const {
    workplaces,
    settings: { reminderHours },
  } = records;
  const [running] = useMemo(() => runningShifts(records), [records]);
  const name = workplaces.find(({ id }) => id === running?.workplaceId)?.name ?? '';
  const [permissionChecks, recheck] = useState(0);
  useEffect(() => onForeground(() => recheck((count) => count + 1)), []);

  // The phone is asked when a clock first starts, and never at a launch.
  const [runningAtLaunch] = useState(running?.id);
  const startedId = running?.id === runningAtLaunch ? undefined : running?.id;
  useEffect(() => {
    if (startedId === undefined) return;
    notificationPermission()
      .then((permission) =>
        permission === 'undetermined'
          ? askNotificationPermission().then(() => recheck((count) => count + 1))
          : undefined,
      )
      .catch(() => undefined);
  }, [startedId]);

  // The clock itself is stored and shown whatever becomes of these, so their failures are not told.
  useEffect(() => {
    let current = true;
    showClock(running, name, reminderHours, () => current).catch(() => undefined);
    return () => void (current = false);
  }, [running, name, reminderHours, permissionChecks]);

  const shortcuts = JSON.stringify(
    workplaces.map(({ id, name: title }) => ({
      workplaceId: id,
      title: t('clock.inAt', { workplace: title }),
    })),
  );
  useEffect(
    () =>
      void setClockInShortcuts(
        JSON.parse(shortcuts) as Parameters<typeof setClockInShortcuts>[0],
      ).catch(() => undefined),
    [shortcuts],
  );

  const respond = useEffectEvent(async ({ action, shiftId }: NoticeResponse) => {
    const shift = runningShifts(records).find(({ id }) => id === shiftId);
    if (!shift || action === 'open') return;
    if (action !== 'clockOut') {
      if (isOnBreak(shift) === (action === 'endBreak')) await switchBreak(store, shift);
    } else if ((await clockOut(store, shift)) && earnsTips(records, shift)) {
      askForTips(shift.id);
    }
  });
  const startFromIcon = useEffectEvent((workplaceId = workplace?.id) => {
    if (workplaceId && workplaces.some(({ id }) => id === workplaceId))
      void clockIn(store, workplaceId);
  });
  useEffect(() => onNoticeResponse((response) => void respond(response)), []);
  useEffect(() => onClockInShortcut((workplaceId) => startFromIcon(workplaceId)), []);
}
