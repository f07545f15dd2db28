import type { Agorot, BasisPoints, Seconds } from '@shiftpay/records';

import { MINUTE } from '../time/days';
import type { Outcome } from './recompute';
import { PAYROLL_ROUNDING, type TypedSlip } from './slipCheck';

/** Payslips print hours to the minute or the hundredth, and Sabbath times to the minute. */
export const HOURS_ROUNDING: Seconds = 2 * MINUTE;

type HoursByRate = ReadonlyMap<BasisPoints, Seconds>;

/** What the employer's payslip says, ready to be held against an outcome. */
export interface Evidence extends Omit<TypedSlip, 'hours'> {
  /** Null when the worker typed no hours. */
  hours: HoursByRate | null;
  seconds: Seconds;
  /** The sum of the hours lines, when each has its amount. */
  hoursPay: Agorot | null;
}

export function evidenceOf(typed: TypedSlip): Evidence {
  const hours = new Map<BasisPoints, Seconds>();
  let seconds = 0;
  let hoursPay: Agorot | null = typed.hours.length > 0 ? 0 : null;
  for (const line of typed.hours) {
    hours.set(line.rate, (hours.get(line.rate) ?? 0) + line.seconds);
    seconds += line.seconds;
    hoursPay = hoursPay === null || line.amount === null ? null : hoursPay + line.amount;
  }
  return { ...typed, hours: hours.size > 0 ? hours : null, seconds, hoursPay };
}

export function sameTotalHours({ hours, seconds }: Evidence, total: Seconds): boolean {
  return hours === null || Math.abs(seconds - total) <= MINUTE * hours.size;
}

/** False for no values. */
export function within(value: number, values: readonly number[], leeway: number): boolean {
  return value >= Math.min(...values) - leeway && value <= Math.max(...values) + leeway;
}

/** How far apart two sets of hours are, line by line. */
export function hoursGap(hours: HoursByRate, outcome: Outcome): Seconds {
  let gap = outcome.seconds;
  hours.forEach((seconds, rate) => {
    const ours = outcome.hours.get(rate) ?? 0;
    gap += Math.abs(seconds - ours) - ours;
  });
  return gap;
}

/** A rest window's edge moves hours between rates, but never into or out of the first overtime hours. */
export function sameFirstOvertime({ hours }: Evidence, outcome: Outcome): boolean {
  // At other rest-day rates, a percentage does not tell its tier.
  if (hours === null || outcome.restRate !== 15_000) return true;
  const total = (all: HoursByRate) =>
    [12_500, 17_500, 18_750].reduce((sum, rate) => sum + (all.get(rate) ?? 0), 0);
  return Math.abs(total(hours) - total(outcome.hours)) <= 2 * HOURS_ROUNDING;
}

/** With several outcomes, hours that lie anywhere between them fit. */
export function hoursFit(evidence: Evidence, ...outcomes: Outcome[]): boolean {
  const { hours } = evidence;
  if (hours === null) return true;
  if (!outcomes.some(({ seconds }) => sameTotalHours(evidence, seconds))) return false;
  const lineFits = (rate: BasisPoints) =>
    within(
      hours.get(rate) ?? 0,
      outcomes.map((outcome) => outcome.hours.get(rate) ?? 0),
      HOURS_ROUNDING,
    );
  return [{ hours }, ...outcomes].every((one) => [...one.hours.keys()].every(lineFits));
}

/** Roughly what the employer's own hours add to the outcome's gross. Never shown. */
export function worthOfTheirHours({ hours }: Evidence, outcome: Outcome): Agorot {
  if (hours === null) return 0;
  const weigh = (all: HoursByRate) =>
    [...all].reduce((sum, [rate, seconds]) => sum + rate * seconds, 0);
  const ours = weigh(outcome.hours);
  return ours === 0 ? 0 : ((weigh(hours) - ours) * outcome.hoursPay) / ours;
}

export function sameAmount(ours: Agorot, theirs: Agorot | null): boolean {
  return theirs === null || Math.abs(ours - theirs) <= PAYROLL_ROUNDING;
}

export function itemsFit(evidence: Evidence, { travel, additions }: Outcome): boolean {
  return sameAmount(travel, evidence.travel) && sameAmount(additions, evidence.additions);
}

/** Where tips fund the wage, or hours were rounded only in print, gross does not follow the hours. */
export function moneyFits(evidence: Evidence, outcome: Outcome): boolean {
  return (
    itemsFit(evidence, outcome) &&
    (sameAmount(outcome.gross, evidence.gross) ||
      sameAmount(outcome.gross + worthOfTheirHours(evidence, outcome), evidence.gross))
  );
}
