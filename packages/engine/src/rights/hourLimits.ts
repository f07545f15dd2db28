import type { IsoDate, Seconds } from '@shiftpay/records';

import { LAWFUL_WEEKLY_REST, fixedRestLength } from '../calendar/weeklyRest';
import { paidSecondsBetween } from '../hours/dailyWindows';
import { REST_BETWEEN_DAYS } from '../hours/groupDays';
import { YOUTH_DAY, YOUTH_WEEK } from '../hours/standards';
import { shiftsIn, type WorkDay } from '../hours/workDay';
import type { SourceId } from '../law/sources';
import type { Ledger } from '../payslip/ledger';
import { daysIn, type PayDays } from '../payslip/payMonth';
import { HOUR, fullYears, type Day } from '../time/days';
import type { Warning, WarningId } from './warning';

const LONGEST_DAY = 12 * HOUR;
const WEEKLY_OVERTIME = 16 * HOUR;
const NIGHTS = { limit: 7, inDays: 14 };

export function warningOn(
  id: WarningId,
  law: SourceId | null,
  days: readonly [WorkDay, ...WorkDay[]],
  measure: Warning['measure'] = null,
): Warning {
  const shiftIds = shiftsIn(days).map(({ shift }) => shift.id);
  return { id, law, date: days[0].date, shiftIds, measure };
}

const time = (found: Seconds, limit: Seconds): Warning['measure'] => ({
  unit: 'seconds',
  found,
  limit,
});

function dayWarnings(days: readonly WorkDay[], first: Day): Warning[] {
  const warnings: Warning[] = [];
  let before: WorkDay | undefined;
  days.forEach((workDay) => {
    const { day, paidSeconds, start } = workDay;
    if (day >= first && paidSeconds > LONGEST_DAY) {
      warnings.push(
        warningOn('longDay', 'overtimePermit', [workDay], time(paidSeconds, LONGEST_DAY)),
      );
    }
    if (day >= first && before && start >= before.end && start < before.end + REST_BETWEEN_DAYS) {
      const rest = time(start - before.end, REST_BETWEEN_DAYS);
      warnings.push(warningOn('shortRestBetweenDays', 'restBetweenDays', [workDay, before], rest));
    }
    before = workDay;
  });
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
function weekWarnings(
  id: keyof typeof weeklyLimits,
  days: readonly WorkDay[],
  first: Day,
): Warning[] {
  const { law, limit, counted } = weeklyLimits[id];
  const warnings: Warning[] = [];
  let total = 0;
  let past: [WorkDay, ...WorkDay[]] | null = null;
  days.forEach((workDay, index) => {
    total += counted(workDay);
    if (total > limit && workDay.day >= first && counted(workDay) > 0) {
      past = past ? [...past, workDay] : [workDay];
    }
    if (index + 1 < days.length && days[index + 1]?.week === workDay.week) return;
    if (past) warnings.push(warningOn(id, law, past, time(total, limit)));
    total = 0;
    past = null;
  });
  return warnings;
}

/** At most one warning a fortnight. */
function nightWarnings(days: readonly WorkDay[], first: Day): Warning[] {
  const warnings: Warning[] = [];
  const nights = days.filter(({ night }) => night);
  let oldest = 0;
  let from = first;
  nights.forEach((workDay, index) => {
    while ((nights[oldest] ?? workDay).day <= workDay.day - NIGHTS.inDays) oldest++;
    const found = index - oldest + 1;
    if (found <= NIGHTS.limit || workDay.day < from) return;
    from = workDay.day + NIGHTS.inDays;
    warnings.push(
      warningOn('tooManyNights', 'nightLimit', [workDay, ...nights.slice(oldest, index)], {
        unit: 'count',
        found,
        limit: NIGHTS.limit,
      }),
    );
  });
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

/** Limits on time. Each is reported on the day that passes it, so earlier days only set the scene. */
export function hourWarnings(
  { records, job, workDays }: Ledger,
  { first, end }: PayDays,
): Warning[] {
  const days = daysIn(workDays, { first: first - NIGHTS.inDays, end });
  const last = days[days.length - 1];
  if (!last || last.day < first) return [];
  const warnings = dayWarnings(days, first).concat(
    weekWarnings('weeklyOvertime', days, first),
    nightWarnings(days, first),
    weeklyRestWarnings(last),
  );
  const { birthDate } = records.taxProfile;
  if (birthDate === null || job.adultFrom <= first) return warnings;
  const young = days.filter(({ day }) => day < job.adultFrom);
  return warnings.concat(
    young.flatMap((workDay) => (workDay.day < first ? [] : youthWarnings(birthDate, workDay))),
    weekWarnings('youthLongWeek', young, first),
  );
}
