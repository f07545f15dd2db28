import type { IsoDate } from '@shiftpay/records';

import { LAWFUL_WEEKLY_REST, fixedRestLength } from '../calendar/weeklyRest';
import { paidSecondsBetween } from '../hours/dailyWindows';
import { REST_BETWEEN_DAYS } from '../hours/groupDays';
import { YOUTH_DAY, YOUTH_WEEK } from '../hours/standards';
import type { WorkDay } from '../hours/workDay';
import { minimumHourlyWage } from '../law/labour';
import type { SourceId } from '../law/sources';
import { absencesIn, type Ledger } from '../payslip/ledger';
import { daysIn, periodOf, type PayDays } from '../payslip/payMonth';
import { HOUR, dayOfDate, fullYears } from '../time/days';
import type { Warning, WarningId } from './warning';

const LONGEST_DAY = 12 * HOUR;
const WEEKLY_OVERTIME = 16 * HOUR;
const NIGHTS = { limit: 7, inDays: 14 };

function idsOf(workDays: readonly WorkDay[]): string[] {
  const ids: string[] = [];
  for (const { shifts } of workDays) for (const { shift } of shifts) ids.push(shift.id);
  return ids;
}

function timeWarning(
  id: WarningId,
  law: SourceId,
  found: number,
  limit: number,
  days: [WorkDay, ...WorkDay[]],
): Warning {
  return {
    id,
    law,
    date: days[0].date,
    shiftIds: idsOf(days),
    measure: { unit: 'seconds', found, limit },
  };
}

function logWarnings(ledger: Ledger, workDays: WorkDay[], payDays: PayDays): Warning[] {
  const warnings: Warning[] = [];
  const away = absencesIn(ledger, periodOf(payDays))
    .filter(({ type }) => type !== 'holiday' && type !== 'recuperation')
    .map((absence) => ({
      first: dayOfDate(absence.from),
      last: dayOfDate(absence.to),
      skipped: absence.skipped,
    }));
  workDays.forEach((workDay) => {
    const { day, date, shifts } = workDay;
    let shiftIds: string[] | undefined;
    shifts.forEach(({ shift, overlaps }) => {
      if (overlaps)
        shiftIds = shiftIds
          ? [...new Set([...shiftIds, shift.id, overlaps.id])]
          : [shift.id, overlaps.id];
    });
    if (shiftIds) warnings.push({ id: 'overlap', law: null, date, shiftIds, measure: null });
    if (
      away.length > 0 &&
      away.some(
        ({ first, last, skipped }) => first <= day && day <= last && !skipped.includes(date),
      )
    ) {
      warnings.push({
        id: 'absenceOnWorkDay',
        law: null,
        date,
        shiftIds: idsOf([workDay]),
        measure: null,
      });
    }
  });
  return warnings;
}

/** One warning for each rate and minimum, with all of its shifts. */
function wageWarnings({ records, job }: Ledger, workDays: WorkDay[]): Warning[] {
  const warnings = new Map<string, Warning>();
  const { birthDate } = records.taxProfile;
  // The minimum only rises, and is highest for adults.
  const highest = minimumHourlyWage(workDays[workDays.length - 1]?.date ?? '', null) ?? 0;
  const mayBeLow = ({ shifts, terms }: WorkDay) =>
    shifts.some(({ shift }) => (shift.hourlyRate ?? terms.hourlyRate) < highest);
  for (const { day, date, shifts, terms } of workDays.filter(mayBeLow)) {
    const age = birthDate !== null && day < job.adultFrom ? fullYears(birthDate, date) : null;
    const limit = minimumHourlyWage(date, age) ?? 0;
    for (const { shift } of shifts) {
      const found = shift.hourlyRate ?? terms.hourlyRate;
      if (found >= limit) continue;
      const warning: Warning = warnings.get(`${found}/${limit}`) ?? {
        id: 'belowMinimumWage',
        date,
        shiftIds: [],
        measure: { unit: 'agorot', found, limit },
        law: age === null ? 'minimumWage' : 'youthWage',
      };
      warning.shiftIds.push(shift.id);
      warnings.set(`${found}/${limit}`, warning);
    }
  }
  return [...warnings.values()];
}

function youthWarnings(birthDate: IsoDate, workDay: WorkDay): Warning[] {
  const warnings: Warning[] = [];
  const law = 'youthHours';
  if (workDay.paidSeconds > YOUTH_DAY) {
    warnings.push(timeWarning('youthLongDay', law, workDay.paidSeconds, YOUTH_DAY, [workDay]));
  }
  const [from, to] = fullYears(birthDate, workDay.date) < 16 ? [20, 8] : [22, 6];
  const atNight = paidSecondsBetween(workDay, from * HOUR, to * HOUR);
  if (atNight > 0) warnings.push(timeWarning('youthNight', law, atNight, 0, [workDay]));
  if (
    workDay.shifts.some(({ segments }) =>
      segments.some(({ rest }) => rest?.reason === 'weeklyRest'),
    )
  ) {
    warnings.push({
      id: 'youthRestDay',
      law,
      date: workDay.date,
      shiftIds: idsOf([workDay]),
      measure: null,
    });
  }
  return warnings;
}

/** Limits on time. Each is reported on the day that passes it, so earlier days only set the scene. */
function hourWarnings({ records, job, workDays: all }: Ledger, { first, end }: PayDays): Warning[] {
  const warnings: Warning[] = [];
  const { birthDate } = records.taxProfile;
  let previous: WorkDay | undefined;
  let weekPaid = 0;
  let weekOvertime = 0;
  const nights: WorkDay[] = [];
  let oldestNight = 0;
  let nightsReported = -Infinity;
  for (const workDay of daysIn(all, { first: first - NIGHTS.inDays, end })) {
    const { day, paidSeconds } = workDay;
    if (workDay.week !== previous?.week) weekPaid = weekOvertime = 0;
    const overtime = paidSeconds - workDay.regularSeconds;
    weekPaid += paidSeconds;
    weekOvertime += overtime;
    if (workDay.night) nights.push(workDay);
    while ((nights[oldestNight]?.day ?? day) <= day - NIGHTS.inDays) oldestNight++;
    const before = previous;
    previous = workDay;
    if (day < first) continue;

    if (paidSeconds > LONGEST_DAY) {
      warnings.push(timeWarning('longDay', 'overtimePermit', paidSeconds, LONGEST_DAY, [workDay]));
    }
    const gap = before ? workDay.start - before.end : Infinity;
    if (before && gap >= 0 && gap < REST_BETWEEN_DAYS) {
      warnings.push(
        timeWarning('shortRestBetweenDays', 'restBetweenDays', gap, REST_BETWEEN_DAYS, [
          workDay,
          before,
        ]),
      );
    }
    if (weekOvertime > WEEKLY_OVERTIME && weekOvertime - overtime <= WEEKLY_OVERTIME) {
      warnings.push(
        timeWarning('weeklyOvertime', 'overtimePermit', weekOvertime, WEEKLY_OVERTIME, [workDay]),
      );
    }
    const found = nights.length - oldestNight;
    if (workDay.night && found > NIGHTS.limit && day >= nightsReported + NIGHTS.inDays) {
      nightsReported = day;
      warnings.push({
        id: 'tooManyNights',
        law: 'nightLimit',
        date: workDay.date,
        shiftIds: idsOf(nights.slice(oldestNight)),
        measure: { unit: 'count', found, limit: NIGHTS.limit },
      });
    }
    if (birthDate !== null && day < job.adultFrom) {
      warnings.push(...youthWarnings(birthDate, workDay));
      if (weekPaid > YOUTH_WEEK && weekPaid - paidSeconds <= YOUTH_WEEK) {
        warnings.push(timeWarning('youthLongWeek', 'youthHours', weekPaid, YOUTH_WEEK, [workDay]));
      }
    }
  }
  return warnings;
}

function weeklyRestWarnings(workDays: WorkDay[]): Warning[] {
  const last = workDays[workDays.length - 1];
  if (last?.terms.weeklyRest.mode !== 'fixed') return [];
  const found = fixedRestLength(last.terms.weeklyRest);
  if (found >= LAWFUL_WEEKLY_REST) return [];
  return [
    {
      ...timeWarning('shortWeeklyRest', 'weeklyRest36', found, LAWFUL_WEEKLY_REST, [last]),
      shiftIds: [],
    },
  ];
}

export function warningsFor(ledger: Ledger, payDays: PayDays): Warning[] {
  const workDays = daysIn(ledger.workDays, payDays);
  return logWarnings(ledger, workDays, payDays).concat(
    wageWarnings(ledger, workDays),
    hourWarnings(ledger, payDays),
    weeklyRestWarnings(workDays),
  );
}
