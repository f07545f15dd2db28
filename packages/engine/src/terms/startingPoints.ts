import type { Terms, WeeklyRest } from '@shiftpay/records';

import { DAY, HOUR } from '../time/days';
import { defaultTerms } from './defaults';

export const weeklyRests = {
  sky: { mode: 'sky' },
  hours36: { mode: '36h' },
  guarding: { mode: 'fixed', start: 5 * DAY + 16 * HOUR, end: 4 * HOUR },
  friday: { mode: 'fixed', start: 5 * DAY, end: 6 * DAY },
  sunday: { mode: 'fixed', start: 0, end: DAY },
} as const satisfies Record<string, WeeklyRest>;

const { workWeek, dailyStandard, weeklyRest, tipsMode } = defaultTerms;
const general = { workWeek, dailyStandard, weeklyRest, tipsMode };

/** Terms that are usual in a kind of job. Each sets the same four, so one replaces another. */
export const startingPoints = {
  general,
  sixDayWeek: { ...general, workWeek: 6, dailyStandard: 8 * HOUR },
  guarding: { ...general, weeklyRest: weeklyRests.guarding },
  restaurant: { ...general, tipsMode: 'fundWage' },
} as const satisfies Record<string, Partial<Terms>>;

export type StartingPoint = keyof typeof startingPoints;
