import { isAbsentOn } from '../absences/absenceDates';
import { eachShift, type RatedShift, type WorkDay } from '../hours/workDay';
import { minimumHourlyWage } from '../law/labour';
import { absencesIn, type Ledger } from '../payslip/ledger';
import { daysIn, periodOf, type PayDays } from '../payslip/payMonth';
import { dayOfDate, fullYears } from '../time/days';
import { hourWarnings, warningOn } from './hourLimits';
import type { Warning } from './warning';

/** One warning for each date, with each shift that overlaps followed by its partner. */
function warnOfOverlap(warnings: Warning[], { date }: WorkDay, shiftIds: string[]): void {
  const last = warnings.length > 0 ? warnings[warnings.length - 1] : undefined;
  if (last?.date === date) last.shiftIds.push(...shiftIds);
  else warnings.push({ id: 'overlap', law: null, date, shiftIds, measure: null });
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
  eachShift(workDays, (rated, workDay) => {
    if (rated.hourlyRate < safeRate) warnOfWage(wages, ledger, workDay, rated);
    if (rated.overlaps !== null) warnOfOverlap(overlaps, workDay, [rated.shift.id, rated.overlaps]);
  });
  return overlaps.concat(
    absenceWarnings(ledger, workDays, payDays),
    wages,
    hourWarnings(ledger, payDays),
  );
}
