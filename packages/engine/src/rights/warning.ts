import type { Agorot, IsoDate, Seconds } from '@shiftpay/records';

import type { SourceId } from '../law/sources';

export type WarningId =
  | 'overlap'
  | 'absenceOnWorkDay'
  | 'belowMinimumWage'
  | 'longDay'
  | 'shortRestBetweenDays'
  | 'weeklyOvertime'
  | 'tooManyNights'
  | 'shortWeeklyRest'
  | 'youthLongDay'
  | 'youthLongWeek'
  | 'youthNight'
  | 'youthRestDay';

/** Something worth a look. It never blocks a shift or trims its pay. */
export interface Warning {
  id: WarningId;
  /** The first date concerned. */
  date: IsoDate;
  shiftIds: string[];
  /** What was found and the legal limit, both in `unit`. Null where no amount is at stake. */
  measure: {
    unit: 'agorot' | 'seconds' | 'count';
    found: Agorot | Seconds;
    limit: Agorot | Seconds;
  } | null;
  /** Null for a slip in the log, as against a right. */
  law: SourceId | null;
}
