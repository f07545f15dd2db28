import type { Absence, Instant, IsoDate, RecordSet, Workplace } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { ledgerOf, type Ledger } from '../payslip/ledger';
import { dayOfDate, weekdayOf, type Day } from '../time/days';
import type { Interval } from '../time/interval';
import { firstIndex } from '../time/firstIndex';
import { dayAt, instantOn } from '../time/jerusalem';
import { absenceDates } from './absenceDates';
import { sickAccrual, vacationAccrual } from './accrual';

type LeaveType = 'sick' | 'vacation';

/** In days, to two decimals. */
interface Balance {
  since: IsoDate;
  opening: number;
  accrued: number;
  used: number;
  left: number;
  /** Time before the first logged shift was counted as full work, with no leave taken. */
  estimated: boolean;
}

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

export const inHundredths = (days: number): number => Math.round(days * 100) / 100;

const daysOf = (absence: Absence): Day[] => absenceDates(absence).map(dayOfDate);

interface Account {
  /** The balance as a day opens, or null before the opening. */
  balanceBefore: (day: Day) => Balance | null;
  /** How much of each day taken the balance paid for. */
  covered: ReadonlyMap<Day, number>;
}

function openAccount({ job, workDays, absences }: Ledger, type: LeaveType): Account | null {
  const opening = openingOf(job.workplace, type);
  if (!opening) return null;
  const since = dayOfDate(opening.since);
  const earning = workDays.map(({ day }) => day);
  const logStarts = earning.find((day) => day >= since) ?? dayAt(job.now);
  const estimated = logStarts - since > UNLOGGED_DAYS;
  for (let day = since; estimated && day < logStarts; day++) {
    if (weekdayOf(day) < job.termsOn(day).workWeek) earning.push(day);
  }

  const totals: { day: Day; used: number }[] = [];
  const usedBefore = (until: Day) =>
    totals[firstIndex(totals, ({ day }) => day >= until) - 1]?.used ?? 0;
  const days = earning.concat(absences.flatMap(daysOf));
  const accruedBefore =
    type === 'sick'
      ? sickAccrual(job, since, days, (day) => opening.days - usedBefore(day))
      : vacationAccrual(job, since, days);
  const balanceBefore = (day: Day): Balance | null => {
    if (day < since) return null;
    const accrued = inHundredths(accruedBefore(day));
    const used = inHundredths(usedBefore(day));
    const left = inHundredths(opening.days + accrued - used);
    return { since: opening.since, opening: opening.days, accrued, used, left, estimated };
  };

  // A day that the balance left unpaid takes nothing from the days earned later.
  const covered = new Map<Day, number>();
  let next = since;
  for (const absence of absences.filter((one) => one.type === type)) {
    const taken = daysOf(absence).filter((day) => day >= next);
    const inHand = opening.typed ? (balanceBefore(taken[0] ?? since)?.left ?? 0) : Infinity;
    taken.forEach((day, index) => {
      const share = Math.max(0, Math.min(1, inHand - index));
      covered.set(day, share);
      totals.push({ day, used: usedBefore(day) + share });
      next = day + 1;
    });
  }
  return { balanceBefore, covered };
}

const accounts = new WeakMap<Ledger['absences'], Partial<Record<LeaveType, Account | null>>>();

/** Opened once for a ledger, however many of its months and ticks ask. */
function accountOf(ledger: Ledger, type: LeaveType): Account | null {
  const opened = accounts.get(ledger.absences) ?? {};
  accounts.set(ledger.absences, opened);
  return (opened[type] ??= openAccount(ledger, type));
}

/** Only a balance that the worker typed can leave a day unpaid; an unknown one is taken as enough. */
export function shareCovered(ledger: Ledger, type: LeaveType, date: IsoDate): number {
  if (!openingOf(ledger.job.workplace, type)?.typed) return 1;
  return accountOf(ledger, type)?.covered.get(dayOfDate(date)) ?? 1;
}

/** Null when no balance is known. */
function balanceRange(workplace: Workplace, date: IsoDate): Interval | null {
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
  const balanceOf = (type: LeaveType) =>
    accountOf(ledger, type)?.balanceBefore(dayOfDate(date) + 1) ?? null;
  return { sick: balanceOf('sick'), vacation: balanceOf('vacation') };
}
