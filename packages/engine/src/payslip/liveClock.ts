import type { BasisPoints, Instant, RecordSet, Shift } from '@shiftpay/records';

import type { OwnShifts } from '../hours/ownShifts';
import { rateDays } from '../hours/rateDays';
import { hourKindOf, type HourKind, type WorkDay } from '../hours/workDay';
import { HOUR } from '../time/days';
import { assemblePayslip, type TaxContext } from './assemble';
import { payMonthOf } from './payMonth';
import type { Payslip } from './payslip';
import { ledgerFor, runPayslips } from './payslips';
import { findShift, monthOfShift, type PricedShift } from './preview';

interface RateChange {
  at: Instant;
  payRate: BasisPoints;
  supplement: BasisPoints;
  kind: HourKind;
}

export interface ClockReading extends PricedShift {
  /** The month that the running shift is paid in. */
  payslip: Payslip;
}

function shiftsOf(workDays: readonly WorkDay[]): OwnShifts {
  const rated = workDays.flatMap(({ shifts }) => shifts);
  return {
    shifts: rated.map(({ shift }) => shift),
    partners: rated.map(({ overlaps }) => overlaps),
  };
}

/**
 * Does once what does not depend on the time, and returns the tick: it rates again only the
 * running shift's week.
 */
export function liveClock(records: RecordSet, running: Shift): (now: Instant) => ClockReading {
  const near = monthOfShift(records, running);
  const first = ledgerFor(records, running.workplaceId, near, near, running.start);
  const { workDay } = findShift(first.workDays, running.id);
  const month = payMonthOf(first.job.workplace, workDay.date);
  const ledger = ledgerFor(records, running.workplaceId, month, month, running.start);
  const { context } = runPayslips(ledger, month, month).next().value as { context: TaxContext };
  const settled = ledger.workDays.filter(({ week }) => week < workDay.week);
  const open = shiftsOf(ledger.workDays.slice(settled.length));
  return (now) => {
    const job = { ...ledger.job, now };
    const workDays = settled.concat(rateDays(job, open));
    const payslip = assemblePayslip({ ...ledger, job, workDays }, month, context);
    return { ...findShift(workDays, running.id), payslip };
  };
}

const LOOK_AHEAD = 16 * HOUR;
const STEP = HOUR / 4;

/**
 * When a running shift's rate next changes if work goes on without a break, or null on a break.
 * It holds until that moment, so a ticking clock need not ask each second.
 */
export function nextRateChange(
  records: RecordSet,
  running: Shift,
  now: Instant,
): RateChange | null {
  if (running.breaks.some(({ end }) => end === null)) return null;
  const month = monthOfShift(records, running);
  const { job, workDays } = ledgerFor(records, running.workplaceId, month, month, now);
  const { week } = findShift(workDays, running.id).workDay;
  const shifts = shiftsOf(workDays.filter((workDay) => workDay.week === week));
  const segmentsUntil = (end: Instant) =>
    findShift(rateDays({ ...job, now: end }, shifts), running.id).rated.segments;
  const current = segmentsUntil(now + 1).slice(-1)[0];
  // Looking far ahead would make a day shift a night and move its standard, so look in steps.
  for (let until = now + STEP; current && until <= now + LOOK_AHEAD; until += STEP) {
    const next = segmentsUntil(until).find(
      ({ end, payRate, supplement }) =>
        end > now && (payRate !== current.payRate || supplement !== current.supplement),
    );
    if (next) {
      const { payRate, supplement } = next;
      return { at: Math.max(next.start, now), payRate, supplement, kind: hourKindOf(next) };
    }
  }
  return null;
}
