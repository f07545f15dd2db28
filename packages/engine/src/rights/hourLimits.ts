import type { IsoDate, Seconds } from '@shiftpay/records';

import { LAWFUL_WEEKLY_REST, fixedRestLength } from '../calendar/weeklyRest';
import { paidSecondsBetween } from '../hours/dailyWindows';
import { REST_BETWEEN_DAYS } from '../hours/groupDays';
import { YOUTH_DAY, YOUTH_WEEK } from '../hours/standards';
import { shiftIdsIn, type WorkDay } from '../hours/workDay';
import type { SourceId } from '../law/sources';
import type { Ledger } from '../payslip/ledger';
import { daysIn, indexOfDay, type PayDays } from '../payslip/payMonth';
import { HOUR, fullYears, type Day } from '../time/days';
import type { Warning, WarningId } from './warning';

const LONGEST_DAY = 12 * HOUR;
const WEEKLY_OVERTIME = 16 * HOUR;
const NIGHTS = { limit: 7, inDays: 14 };

/** The work days to report on, as indexes with `to` left out. Earlier days only set the scene. */
interface Stretch {
  workDays: readonly WorkDay[];
  from: number;
  to: number;
}

export function warningOn(
  id: WarningId,
  law: SourceId | null,
  days: readonly [WorkDay, ...WorkDay[]],
  measure: Warning['measure'] = null,
): Warning {
  return { id, law, date: days[0].date, shiftIds: shiftIdsIn(days), measure };
}

const time = (found: Seconds, limit: Seconds): Warning['measure'] => ({
  unit: 'seconds',
  found,
  limit,
});

function dayWarnings({ workDays, from, to }: Stretch): Warning[] {
  const warnings: Warning[] = [];
  let before = from > 0 ? workDays[from - 1] : undefined;
  for (let index = from; index < to; index++) {
    const workDay = workDays[index] as WorkDay;
    const { paidSeconds } = workDay;
    if (paidSeconds > LONGEST_DAY) {
      const length = time(paidSeconds, LONGEST_DAY);
      warnings.push(warningOn('longDay', 'overtimePermit', [workDay], length));
    }
    const gap = before ? workDay.start - before.end : Infinity;
    if (gap < REST_BETWEEN_DAYS && gap >= 0 && before) {
      const rest = time(gap, REST_BETWEEN_DAYS);
      warnings.push(warningOn('shortRestBetweenDays', 'restBetweenDays', [workDay, before], rest));
    }
    before = workDay;
  }
  return warnings;
}

const weeklyLimits = {
  weeklyOvertime: {
    law: 'overtimePermit',
    limit: WEEKLY_OVERTIME,
    counted: ({ paidSeconds, regularSeconds }: WorkDay) => paidSeconds - regularSeconds,
  },
  youthLongWeek: {
    law: 'youthHours',
    limit: YOUTH_WEEK,
    counted: ({ paidSeconds }: WorkDay) => paidSeconds,
  },
} as const;

/** One warning a week, with the week's total and the days that lie past the limit. */
function weekWarnings(id: keyof typeof weeklyLimits, { workDays, from, to }: Stretch): Warning[] {
  const { law, limit, counted } = weeklyLimits[id];
  const warnings: Warning[] = [];
  let index = from;
  while (index > 0 && workDays[index - 1]?.week === workDays[from]?.week) index--;
  while (index < to) {
    const { week } = workDays[index] as WorkDay;
    let total = 0;
    let past: [WorkDay, ...WorkDay[]] | undefined;
    for (; index < to; index++) {
      const workDay = workDays[index] as WorkDay;
      if (workDay.week !== week) break;
      const seconds = counted(workDay);
      total += seconds;
      if (total <= limit || index < from || seconds === 0) continue;
      if (past) past.push(workDay);
      else past = [workDay];
    }
    if (past) warnings.push(warningOn(id, law, past, time(total, limit)));
  }
  return warnings;
}

/** At most one warning a fortnight. */
function nightWarnings({ workDays, to }: Stretch, first: Day): Warning[] {
  const warnings: Warning[] = [];
  const { limit, inDays } = NIGHTS;
  const since = indexOfDay(workDays, first + 1 - inDays);
  const nights = workDays.slice(since, to).filter(({ night }) => night);
  let quietUntil = first;
  for (let index = limit; index < nights.length; index++) {
    const workDay = nights[index] as WorkDay;
    const { day } = workDay;
    if (day < quietUntil || (nights[index - limit] as WorkDay).day <= day - inDays) continue;
    quietUntil = day + inDays;
    const earlier = daysIn(nights.slice(0, index), { first: day + 1 - inDays, end: day + 1 });
    const measure = { unit: 'count', found: earlier.length + 1, limit } as const;
    warnings.push(warningOn('tooManyNights', 'nightLimit', [workDay, ...earlier], measure));
  }
  return warnings;
}

function youthWarnings(birthDate: IsoDate, workDay: WorkDay): Warning[] {
  const warnings: Warning[] = [];
  const warn = (id: WarningId, measure?: Warning['measure']) =>
    warnings.push(warningOn(id, 'youthHours', [workDay], measure));
  if (workDay.paidSeconds > YOUTH_DAY) warn('youthLongDay', time(workDay.paidSeconds, YOUTH_DAY));
  const [from, to] = fullYears(birthDate, workDay.date) < 16 ? [20, 8] : [22, 6];
  const atNight = paidSecondsBetween(workDay, from * HOUR, to * HOUR);
  if (atNight > 0) warn('youthNight', time(atNight, 0));
  if (
    workDay.shifts.some(({ segments }) =>
      segments.some(({ rest }) => rest?.reason === 'weeklyRest'),
    )
  ) {
    warn('youthRestDay');
  }
  return warnings;
}

function weeklyRestWarnings({ date, terms: { weeklyRest } }: WorkDay): Warning[] {
  const found = weeklyRest.mode === 'fixed' ? fixedRestLength(weeklyRest) : Infinity;
  if (found >= LAWFUL_WEEKLY_REST) return [];
  const measure = time(found, LAWFUL_WEEKLY_REST);
  return [{ id: 'shortWeeklyRest', law: 'weeklyRest36', date, shiftIds: [], measure }];
}

/** Limits on time. Each is reported on the day that passes it. */
export function hourWarnings(
  { records, job, workDays }: Ledger,
  { first, end }: PayDays,
): Warning[] {
  const stretch = { workDays, from: indexOfDay(workDays, first), to: indexOfDay(workDays, end) };
  if (stretch.from === stretch.to) return [];
  const warnings = dayWarnings(stretch).concat(
    weekWarnings('weeklyOvertime', stretch),
    nightWarnings(stretch, first),
    weeklyRestWarnings(workDays[stretch.to - 1] as WorkDay),
  );
  const { birthDate } = records.taxProfile;
  if (birthDate === null || job.adultFrom <= first) return warnings;
  const young = { ...stretch, to: indexOfDay(workDays, Math.min(end, job.adultFrom)) };
  return warnings.concat(
    workDays.slice(young.from, young.to).flatMap((workDay) => youthWarnings(birthDate, workDay)),
    weekWarnings('youthLongWeek', young),
  );
}
