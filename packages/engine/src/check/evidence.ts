import type { Agorot, BasisPoints, Seconds } from '@shiftpay/records';

import { WHOLE } from '../money/exact';
import { HOUR, MINUTE } from '../time/days';
import type { Outcome } from './recompute';
import { PAYROLL_ROUNDING, type TypedSlip } from './slipCheck';

/** Payslips print hours to the minute or the hundredth, and Sabbath times to the minute. */
export const HOURS_ROUNDING: Seconds = 2 * MINUTE;

/** What the employer's payslip says, ready to be held against an outcome. */
export interface Evidence extends Omit<TypedSlip, 'hours'> {
  /** Null when the worker typed no hours. */
  hours: Map<BasisPoints, Seconds> | null;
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
  return hours === null || Math.abs(seconds - total) <= MINUTE * (hours.size + 1);
}

function within(value: number, values: readonly number[], leeway: number): boolean {
  return value >= Math.min(...values) - leeway && value <= Math.max(...values) + leeway;
}

/** A rest window's edge moves hours between rates, but never into or out of the first overtime hours. */
function sameFirstOvertime(
  hours: Map<BasisPoints, Seconds>,
  outcomes: readonly Outcome[],
): boolean {
  const lines = outcomes.flatMap(({ earnings }) => earnings.hours);
  const rates = [
    ...new Set(lines.filter(({ tier }) => tier === 'overtime125').map(({ payRate }) => payRate)),
  ];
  if (lines.some(({ tier, payRate }) => tier !== 'overtime125' && rates.includes(payRate)))
    return true;
  const total = (all: Map<BasisPoints, Seconds>) =>
    rates.reduce((sum, rate) => sum + (all.get(rate) ?? 0), 0);
  return within(
    total(hours),
    outcomes.map((outcome) => total(outcome.hours)),
    HOURS_ROUNDING * rates.length,
  );
}

/** With several outcomes, hours that lie anywhere between them fit. */
export function hoursFit(evidence: Evidence, outcomes: readonly Outcome[]): boolean {
  const { hours } = evidence;
  if (hours === null) return true;
  if (!outcomes.some(({ seconds }) => sameTotalHours(evidence, seconds))) return false;
  if (outcomes.length > 1 && !sameFirstOvertime(hours, outcomes)) return false;
  const rates = [...hours.keys(), ...outcomes.flatMap((outcome) => [...outcome.hours.keys()])];
  return rates.every((rate) =>
    within(
      hours.get(rate) ?? 0,
      outcomes.map((outcome) => outcome.hours.get(rate) ?? 0),
      HOURS_ROUNDING,
    ),
  );
}

/** Roughly what the employer's own hours add to the outcome's gross. Never shown. */
export function worthOfTheirHours({ hours }: Evidence, outcome: Outcome): Agorot {
  if (hours === null) return 0;
  const weigh = (all: Map<BasisPoints, Seconds>) =>
    [...all].reduce((sum, [rate, seconds]) => sum + rate * seconds, 0) / (WHOLE * HOUR);
  const pay = outcome.earnings.hours.reduce((sum, { amount }) => sum + amount, 0);
  const ours = weigh(outcome.hours);
  return ours === 0 ? 0 : ((weigh(hours) - ours) * pay) / ours;
}

export function sameAmount(ours: Agorot, theirs: Agorot | null): boolean {
  return theirs === null || Math.abs(ours - theirs) <= PAYROLL_ROUNDING;
}

export function moneyFits(evidence: Evidence, outcomes: readonly [Outcome, ...Outcome[]]): boolean {
  const [first] = outcomes;
  const grosses =
    evidence.hours === null
      ? outcomes.map(({ gross }) => gross)
      : [first.gross + worthOfTheirHours(evidence, first)];
  // Where tips fund the wage, or hours were rounded only in print, gross does not follow the hours.
  const grossFits =
    within(evidence.gross, grosses, PAYROLL_ROUNDING) || sameAmount(first.gross, evidence.gross);
  return (
    grossFits &&
    sameAmount(first.travel, evidence.travel) &&
    sameAmount(first.additions, evidence.additions)
  );
}

export function fits(evidence: Evidence, outcomes: readonly [Outcome, ...Outcome[]]): boolean {
  return hoursFit(evidence, outcomes) && moneyFits(evidence, outcomes);
}
