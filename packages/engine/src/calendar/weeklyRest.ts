import type { Seconds, WeeklyRest } from '@shiftpay/records';

import { DAY, HOUR, SATURDAY } from '../time/days';
import { sharedSeconds } from '../time/interval';

export const LAWFUL_WEEKLY_REST = 36 * HOUR;

const WEEK = 7 * DAY;

export function fixedRestLength({ start, end }: { start: Seconds; end: Seconds }): Seconds {
  return (end - start + WEEK) % WEEK;
}

/** The weekday that the window covers most; Saturday wins a tie. */
export function restWeekday(rest: WeeklyRest): number {
  if (rest.mode !== 'fixed') return SATURDAY;
  const window = { start: rest.start, end: rest.start + fixedRestLength(rest) };
  let best = { weekday: SATURDAY, covered: 0 };
  for (let day = Math.floor(window.start / DAY); day * DAY < window.end; day++) {
    const covered = sharedSeconds(window, day * DAY, (day + 1) * DAY);
    if (covered > best.covered || (covered === best.covered && day % 7 === SATURDAY)) {
      best = { weekday: day % 7, covered };
    }
  }
  return best.weekday;
}
