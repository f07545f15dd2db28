import { HOUR, isOnBreak } from '@shiftpay/engine';
import type { Shift } from '@shiftpay/records';

import { t } from '../../messages';
import { ownText, timeText } from '../../messages/format';
import type { ClockNotice, Reminder } from '../../platform/notifications';

type CommonPart = Pick<ClockNotice, 'shiftId' | 'body' | 'actions'>;

function commonPart({ id, start }: Shift, workplace: string): CommonPart {
  return {
    shiftId: id,
    body: t('notices.since', { workplace: ownText(workplace), time: timeText(start) }),
    actions: [{ id: 'clockOut', title: t('clock.out') }],
  };
}

export function runningClockNotice(running: Shift, workplace: string): ClockNotice {
  const common = commonPart(running, workplace);
  const id = isOnBreak(running) ? 'endBreak' : 'startBreak';
  // A shift has typed break minutes or timed breaks, never both.
  const breaks: ClockNotice['actions'] =
    running.breakMinutes > 0 ? [] : [{ id, title: t(`clock.${id}`) }];
  return {
    ...common,
    title: t(isOnBreak(running) ? 'clock.onBreak' : 'shift.running'),
    channelName: t('shift.running'),
    actions: [...common.actions, ...breaks],
  };
}

export function clockReminder(running: Shift, workplace: string, hours: number): Reminder {
  return {
    ...commonPart(running, workplace),
    title: t('clock.reminder', { hours }),
    channelName: t('screens.Reminder'),
    at: running.start + Math.round(hours * HOUR),
  };
}
