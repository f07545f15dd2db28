import { isAbsentOn } from '../absences/absenceDates';
import { eachShift, type WorkDay } from '../hours/workDay';
import { minimumHourlyWage } from '../law/labour';
import { absencesIn, type Ledger } from '../payslip/ledger';
import { daysIn, periodOf, type PayDays } from '../payslip/payMonth';
import { dayOfDate, fullYears } from '../time/days';
import { hourWarnings, warningOn } from './hourLimits';
import type { Warning } from './warning';

/** One for each work day. */
function overlapWarnings(workDays: WorkDay[]): Warning[] {
  const warnings: Warning[] = [];
  let warned: WorkDay | undefined;
  eachShift(workDays, ({ shift, overlaps }, workDay) => {
    if (overlaps === null || workDay === warned) return;
    warned = workDay;
    const shiftIds = workDay.shifts.length === 1 ? [shift.id, overlaps] : overlappingIds(workDay);
    warnings.push({ id: 'overlap', law: null, date: workDay.date, shiftIds, measure: null });
  });
  return warnings;
}

function overlappingIds({ shifts }: WorkDay): string[] {
  const ids = new Set<string>();
  for (const { shift, overlaps } of shifts) if (overlaps) ids.add(shift.id).add(overlaps);
  return [...ids];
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
function wageWarnings({ records, job }: Ledger, workDays: WorkDay[]): Warning[] {
  const warnings: Warning[] = [];
  const { birthDate } = records.taxProfile;
  // The minimum only rises, and is highest for adults.
  const highest = minimumHourlyWage(workDays[workDays.length - 1]?.date ?? '', null) ?? 0;
  eachShift(workDays, ({ shift }, { day, date, terms }) => {
    const found = shift.hourlyRate ?? terms.hourlyRate;
    if (found >= highest) return;
    const age = birthDate !== null && day < job.adultFrom ? fullYears(birthDate, date) : null;
    const limit = minimumHourlyWage(date, age) ?? 0;
    if (found >= limit) return;
    const same = warnings.find(
      ({ measure }) => measure?.found === found && measure.limit === limit,
    );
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
  });
  return warnings;
}

export function warningsFor(ledger: Ledger, payDays: PayDays): Warning[] {
  const workDays = daysIn(ledger.workDays, payDays);
  return overlapWarnings(workDays).concat(
    absenceWarnings(ledger, workDays, payDays),
    wageWarnings(ledger, workDays),
    hourWarnings(ledger, payDays),
  );
}
