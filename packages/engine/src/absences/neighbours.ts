import type { Absence, RecordSet, Shift } from '@shiftpay/records';
import { limits } from '@shiftpay/records/limits';

import { datesBetween, dayOfDate } from '../time/days';
import { dateAt } from '../time/jerusalem';
import { absenceDates, isAbsentOn, suggestSkipped } from './absenceDates';

const othersBeside = ({ absences }: RecordSet, { id, workplaceId }: Absence): Absence[] =>
  absences.filter((other) => other.workplaceId === workplaceId && other.id !== id);

/** The shifts that would be paid beside an absence. A worked holiday can earn both. */
export function shiftsDuring({ shifts }: RecordSet, absence: Absence): Shift[] {
  if (absence.type === 'holiday') return [];
  return shifts.filter(
    ({ workplaceId, start }) =>
      workplaceId === absence.workplaceId && isAbsentOn(absence, dateAt(start)),
  );
}

/** The absences that share dates with this one, once they have given those dates up. */
export function givingWayTo(records: RecordSet, absence: Absence): Absence[] {
  return othersBeside(records, absence).flatMap((other) => {
    const dates = absenceDates(other);
    const shared = dates.filter((date) => isAbsentOn(absence, date));
    if (shared.length === 0) return [];
    const skipped = [...other.skipped, ...shared].sort();
    return [shared.length < dates.length ? { ...other, skipped } : { ...other, deleted: true }];
  });
}

const LONGEST_GAP = 7;

/**
 * Sick leave, stretched over the other sick leave that no work day parts from it, and those records.
 * Apart, each would start again with an unpaid day.
 */
export function asOneIllness(
  records: RecordSet,
  absence: Absence,
): { whole: Absence; absorbed: Absence[] } {
  let whole = absence;
  const absorbed: Absence[] = [];
  for (const other of othersBeside(records, absence)) {
    const gap = Math.max(
      dayOfDate(other.from) - dayOfDate(whole.to),
      dayOfDate(whole.from) - dayOfDate(other.to),
    );
    if (absence.type !== 'sick' || other.type !== 'sick' || gap > LONGEST_GAP) continue;
    const span = {
      ...whole,
      from: other.from < whole.from ? other.from : whole.from,
      to: other.to > whole.to ? other.to : whole.to,
    };
    const both = [whole, other];
    const dates = datesBetween(span.from, span.to);
    const daysOff = suggestSkipped(records, span);
    const unbroken = dates.every(
      (date) => daysOff.includes(date) || both.some(({ from, to }) => from <= date && date <= to),
    );
    if (!unbroken || dates.length > limits.absenceDays) continue;
    whole = {
      ...span,
      skipped: dates.filter((date) => !both.some((part) => isAbsentOn(part, date))),
      dayAmount: whole.dayAmount ?? other.dayAmount,
      fullPay: whole.fullPay || other.fullPay,
    };
    absorbed.push(other);
  }
  return { whole, absorbed };
}
