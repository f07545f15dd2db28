import type { Instant, IsoDate, Month, RecordSet, Workplace } from '@shiftpay/records';

import { shiftsByWorkplace, startingIn } from '../hours/ownShifts';
import { addDays, addMonths, monthFrom, yearOf } from '../time/days';
import { dateAt } from '../time/jerusalem';
import { ledgerOver } from './ledger';
import { payMonthOf } from './payMonth';
import type { Payslip } from './payslip';
import { runPayslips } from './payslips';
import { payslipRange } from './range';

export function loggedMonths(
  records: RecordSet,
  workplace: Workplace,
): { from: Month; to: Month } | null {
  let first = Infinity;
  let last = -Infinity;
  for (const { workplaceId, start } of records.shifts) {
    if (workplaceId !== workplace.id) continue;
    if (start < first) first = start;
    if (start > last) last = start;
  }
  // The last night may be paid in the month after it.
  const dates: IsoDate[] = first > last ? [] : [dateAt(first), addDays(dateAt(last), 1)];
  for (const absence of records.absences) {
    if (absence.workplaceId === workplace.id) dates.push(absence.from, absence.to);
  }
  const [from, to] = [dates.sort()[0], dates[dates.length - 1]];
  return from && to ? { from: payMonthOf(workplace, from), to: payMonthOf(workplace, to) } : null;
}

/** Every month with something logged, by workplace. Only one year's rated days are held at a time. */
export function* everyPayslip(records: RecordSet, now: Instant): Generator<Payslip> {
  const shiftsOf = shiftsByWorkplace(records.shifts, now);
  for (const workplace of records.workplaces) {
    const own = shiftsOf(workplace.id);
    const months = loggedMonths(
      { ...records, shifts: [...own.shifts.slice(0, 1), ...own.shifts.slice(-1)] },
      workplace,
    );
    if (!months) continue;
    for (let from = months.from; from <= months.to;) {
      // A typed balance needs every shift since its date, which each year would rate again.
      const yearEnd = workplace.openingBalance ? months.to : monthFrom(yearOf(from), 12);
      const to = yearEnd < months.to ? yearEnd : months.to;
      const shifts = startingIn(own, payslipRange(records, workplace, from, to));
      const ledger = ledgerOver(records, workplace.id, shifts, now);
      for (const { slip } of runPayslips(ledger, from, to)) if (!slip.empty) yield slip;
      from = addMonths(to, 1);
    }
  }
}
