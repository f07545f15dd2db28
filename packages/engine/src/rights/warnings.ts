import { isAbsentOn } from '../absences/absenceDates';
import { eachShift, type RatedShift, type WorkDay } from '../hours/workDay';
import { minimumHourlyWage } from '../law/labour';
import { absencesIn, type Ledger } from '../payslip/ledger';
import { daysIn, periodOf, type PayDays } from '../payslip/payMonth';
import { dayOfDate, fullYears } from '../time/days';
import { hourWarnings, warningOn } from './hourLimits';
import type { Warning } from './warning';

function overlappingIds({ shifts }: WorkDay): string[] {
  const ids = new Set<string>();
  for (const { shift, overlaps } of shifts) if (overlaps) ids.add(shift.id).add(overlaps);
  return [...ids];
}

/** One for a work day, given its first pair. */
function overlapWarning(workDay: WorkDay, shiftId: string, partnerId: string): Warning {
  const shiftIds = workDay.shifts.length === 1 ? [shiftId, partnerId] : overlappingIds(workDay);
  return { id: 'overlap', law: null, date: workDay.date, shiftIds, measure: null };
}

/** A worked holiday can earn holiday pay too, so it is no slip in the log. */
function absenceWarnings(ledger: Ledger, workDays: WorkDay[], payDays: PayDays): Warning[] {
  if (ledger.absences.length === 0) return [];
  const clashing = new Set<WorkDay>();
  for (const absence of absencesIn(ledger, periodOf(payDays))) {
    if (absence.type === 'holiday') continue;
    const span = { first: dayOfDate(absence.from), end: dayOfDate(absence.to) + 1 };
    for (const workDay of daysIn(workDays, span)) {
      if (isAbsentOn(absence, workDay.date)) clashing.add(workDay);
    }
  }
  return [...clashing].map((workDay) => warningOn('absenceOnWorkDay', null, [workDay]));
}

/** One warning for each rate and minimum, with all of its shifts. */
function warnOfWage(
  warnings: Warning[],
  { records, job }: Ledger,
  { day, date }: WorkDay,
  { shift, hourlyRate: found }: RatedShift,
): void {
  const { birthDate } = records.taxProfile;
  const age = birthDate !== null && day < job.adultFrom ? fullYears(birthDate, date) : null;
  const limit = minimumHourlyWage(date, age) ?? 0;
  if (found >= limit) return;
  const same = warnings.find(({ measure }) => measure?.found === found && measure.limit === limit);
  if (same) same.shiftIds.push(shift.id);
  else {
    warnings.push({
      id: 'belowMinimumWage',
      law: age === null ? 'minimumWage' : 'youthWage',
      date,
      shiftIds: [shift.id],
      measure: { unit: 'agorot', found, limit },
    });
  }
}

export function warningsFor(ledger: Ledger, payDays: PayDays): Warning[] {
  const workDays = daysIn(ledger.workDays, payDays);
  // The minimum only rises, and is highest for adults.
  const safeRate = minimumHourlyWage(workDays[workDays.length - 1]?.date ?? '', null) ?? 0;
  const overlaps: Warning[] = [];
  const wages: Warning[] = [];
  let overlapping: WorkDay | undefined;
  eachShift(workDays, (rated, workDay) => {
    if (rated.hourlyRate < safeRate) warnOfWage(wages, ledger, workDay, rated);
    if (rated.overlaps === null || workDay === overlapping) return;
    overlapping = workDay;
    overlaps.push(overlapWarning(workDay, rated.shift.id, rated.overlaps));
  });
  return overlaps.concat(
    absenceWarnings(ledger, workDays, payDays),
    wages,
    hourWarnings(ledger, payDays),
  );
}
