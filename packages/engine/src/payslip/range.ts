import type { Month, RecordSet, Workplace } from '@shiftpay/records';

import { firstHolidayFrom } from '../calendar/holidays';
import { addMonths, dayOfDate, monthFrom, monthNumberOf, yearOf, type Day } from '../time/days';
import type { Interval } from '../time/interval';
import { instantOn } from '../time/jerusalem';
import { payDaysOf, payMonthOf, periodOf } from './payMonth';

/** The records other than shifts, which the store always holds. */
type SmallRecords = Omit<RecordSet, 'shifts'>;

/** Covers the month's whole first week, the fortnight in which nights are counted, and a joined day before that. */
const DAYS_BEFORE = 16;
/** A month's last work day can take in shifts of the next date. */
const DAYS_AFTER = 2;

export const AVERAGED_MONTHS = 3;
export const RESERVE_MONTHS = 6;

export function usesYearToDate(workplace: Workplace): boolean {
  return workplace.terms.some(({ set }) => set.yearToDateTax === true);
}

export function firstMonthNeeded(workplace: Workplace, month: Month): Month {
  return usesYearToDate(workplace) ? monthFrom(yearOf(month), 1) : month;
}

function firstDayNeeded(records: SmallRecords, workplace: Workplace, from: Month, to: Month): Day {
  const month = firstMonthNeeded(workplace, from);
  let { first } = payDaysOf(workplace, month);
  const period = periodOf({ first, end: payDaysOf(workplace, to).end });
  const { openingBalance } = workplace;
  for (const { workplaceId, type, from: starts, to: ends } of records.absences) {
    if (workplaceId !== workplace.id || starts > period.to || ends < period.from) continue;
    const averagedFrom =
      type === 'reserve'
        ? addMonths(payMonthOf(workplace, starts), -RESERVE_MONTHS)
        : addMonths(month, 1 - AVERAGED_MONTHS);
    first = Math.min(first, payDaysOf(workplace, averagedFrom).first);
    if (
      (type === 'sick' || type === 'vacation') &&
      openingBalance &&
      openingBalance[type] !== null
    ) {
      first = Math.min(first, dayOfDate(openingBalance.date));
    }
  }
  return first;
}

export function rangeOfDays(first: Day, end: Day): Interval {
  return { start: instantOn(first - DAYS_BEFORE, 0), end: instantOn(end + DAYS_AFTER, 0) };
}

/** The shifts that one workplace's payslips need. */
export function payslipRange(
  records: SmallRecords,
  workplace: Workplace,
  from: Month,
  to: Month,
): Interval {
  return rangeOfDays(firstDayNeeded(records, workplace, from, to), payDaysOf(workplace, to).end);
}

export function isRecuperationSeason(month: Month): boolean {
  return monthNumberOf(month) >= 6 && monthNumberOf(month) <= 9;
}

/** A proposal is priced on the average day, so a month that may have one needs more history. */
export function proposalRange(workplace: Workplace, month: Month): Interval | null {
  const { first, end } = payDaysOf(workplace, month);
  const possible =
    (workplace.startDate !== null && isRecuperationSeason(month)) ||
    firstHolidayFrom(first).day < end;
  const averagedFrom = payDaysOf(workplace, addMonths(month, -AVERAGED_MONTHS)).first;
  return possible ? rangeOfDays(averagedFrom, end) : null;
}

/**
 * The shifts to load for the payslips, questions and proposals of these months at every workplace:
 * all that touch this range. More does no harm.
 */
export function shiftRangeFor(records: SmallRecords, from: Month, to: Month = from): Interval {
  const calendar = { payMonthStart: 1 };
  const range = rangeOfDays(payDaysOf(calendar, from).first, payDaysOf(calendar, to).end);
  // A coordinated job's year to date reads the main job's months too.
  const earliest =
    records.workplaces.map((workplace) => firstMonthNeeded(workplace, from)).sort()[0] ?? from;
  for (const workplace of records.workplaces) {
    range.start = Math.min(range.start, payslipRange(records, workplace, earliest, to).start);
    for (
      let month = from;
      month <= to && month < addMonths(from, AVERAGED_MONTHS);
      month = addMonths(month, 1)
    ) {
      range.start = Math.min(range.start, proposalRange(workplace, month)?.start ?? Infinity);
    }
  }
  return range;
}
