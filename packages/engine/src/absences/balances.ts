import type { Absence, Instant, IsoDate, RecordSet, Workplace } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { annualLeave } from '../law/labour';
import { ledgerOf, type Ledger } from '../payslip/ledger';
import {
  addMonths,
  dateOfDay,
  dayFrom,
  dayOfDate,
  firstDayOf,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
} from '../time/days';
import type { Interval } from '../time/interval';
import { firstIndex } from '../time/firstIndex';
import { dayAt, instantOn } from '../time/jerusalem';
import { absenceDates } from './absenceDates';

export type LeaveType = 'sick' | 'vacation';

/** In days, to two decimals. */
export interface Balance {
  since: IsoDate;
  opening: number;
  accrued: number;
  used: number;
  left: number;
  /** Time before the first logged shift was counted as full work, with no leave taken. */
  estimated: boolean;
}

/** Sick Pay Law §4. */
const SICK = { aMonth: 1.5, cap: 90, fullMonth: { 5: 65 / 3, 6: 25 } };

/** A log that starts later than this after the opening is taken to leave work out. */
const UNLOGGED_DAYS = 31;

function openingOf(
  { openingBalance, startDate }: Workplace,
  type: LeaveType,
): { since: IsoDate; days: number; typed: boolean } | null {
  const days = openingBalance?.[type] ?? null;
  if (openingBalance && days !== null) return { since: openingBalance.date, days, typed: true };
  return startDate === null ? null : { since: startDate, days: 0, typed: false };
}

/** Counts distinct days in a range. */
function counter(days: Iterable<Day>): (from: Day, to: Day) => number {
  const sorted = [...new Set(days)].sort((a, b) => a - b);
  const indexOf = (day: Day) => firstIndex(sorted, (other) => other >= day);
  return (from, to) => indexOf(to) - indexOf(from);
}

const hundredths = (days: number): number => Math.round(days * 100) / 100;

/** The balance as a day opens, or null before the opening. */
type Account = (until: Day) => Balance | null;

function openAccount({ job, workDays, absences }: Ledger, type: LeaveType): Account {
  const opening = openingOf(job.workplace, type);
  if (!opening) return () => null;
  const since = dayOfDate(opening.since);
  const daysOf = (list: Absence[]) => list.flatMap(absenceDates).map(dayOfDate);
  const taken = counter(daysOf(absences.filter((absence) => absence.type === type)));
  const logged = workDays.map(({ day }) => day).concat(daysOf(absences));
  const logStarts = workDays[0]?.day ?? dayAt(job.now);
  const estimated = logStarts - since > UNLOGGED_DAYS;
  for (let day = since; estimated && day < logStarts; day++) {
    if (weekdayOf(day) < job.termsOn(day).workWeek) logged.push(day);
  }
  const worked = counter(logged);

  // Sick days accrue by the month and vacation by the calendar year.
  const periodEnd = (day: Day): Day =>
    type === 'sick'
      ? firstDayOf(addMonths(monthOf(dateOfDay(day)), 1))
      : dayFrom(yearOf(dateOfDay(day)) + 1, 1, 1);
  const accruedBy = (to: Day, { from, before }: { from: Day; before: number }): number => {
    const { workWeek } = job.termsOn(from);
    if (type === 'sick') {
      const earned = SICK.aMonth * Math.min(1, worked(from, to) / SICK.fullMonth[workWeek]);
      return Math.max(
        before,
        Math.min(before + earned, SICK.cap - opening.days + taken(since, to)),
      );
    }
    const serviceYear = Math.max(
      1,
      yearOf(dateOfDay(from)) - yearOf(job.workplace.startDate ?? opening.since) + 1,
    );
    return (
      before +
      annualLeave({
        serviceYear,
        workWeek,
        wholeYear: to - from >= 365,
        daysWorked: worked(from, to),
      }).workDays
    );
  };
  let last = { from: since, end: periodEnd(since), before: 0 };
  const periods = [last];

  return (until) => {
    if (until < since) return null;
    while (last.end < until) {
      last = { from: last.end, end: periodEnd(last.end), before: accruedBy(last.end, last) };
      periods.push(last);
    }
    const accrued = accruedBy(
      until,
      periods[firstIndex(periods, ({ end }) => end >= until)] ?? last,
    );
    const used = taken(since, until);
    const left = hundredths(opening.days + accrued - used);
    return {
      since: opening.since,
      opening: opening.days,
      accrued: hundredths(accrued),
      used,
      left,
      estimated,
    };
  };
}

const accounts = new WeakMap<Ledger['absences'], Partial<Record<LeaveType, Account>>>();

/** Opened once for a ledger, however many of its months ask. */
function balanceBefore(ledger: Ledger, type: LeaveType, until: Day): Balance | null {
  const opened = accounts.get(ledger.absences) ?? {};
  accounts.set(ledger.absences, opened);
  return (opened[type] ??= openAccount(ledger, type))(until);
}

/** Only a balance that the worker typed can leave a day unpaid; an unknown one is taken as enough. */
export function daysCovered(ledger: Ledger, type: LeaveType, from: Day): number {
  if (!openingOf(ledger.job.workplace, type)?.typed) return Infinity;
  return Math.max(0, balanceBefore(ledger, type, from)?.left ?? Infinity);
}

/** The shifts to load for `balancesOn`, or null when no balance is known. */
export function balanceRange(workplace: Workplace, date: IsoDate): Interval | null {
  const [since] = [openingOf(workplace, 'sick'), openingOf(workplace, 'vacation')]
    .flatMap((opening) => opening?.since ?? [])
    .sort();
  if (since === undefined) return null;
  return { start: instantOn(dayOfDate(since) - 1, 0), end: instantOn(dayOfDate(date) + 1, 0) };
}

/** Sick and vacation days in hand at the end of `date`. */
export function balancesOn(
  records: RecordSet,
  workplaceId: string,
  date: IsoDate,
  now: Instant,
): Record<LeaveType, Balance | null> {
  const range = balanceRange(workplaceIn(records, workplaceId), date);
  if (!range) return { sick: null, vacation: null };
  const ledger = ledgerOf(records, workplaceId, range, now);
  const until = dayOfDate(date) + 1;
  return {
    sick: balanceBefore(ledger, 'sick', until),
    vacation: balanceBefore(ledger, 'vacation', until),
  };
}
