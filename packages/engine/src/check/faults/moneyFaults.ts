import type { Agorot } from '@shiftpay/records';

import { shiftsIn } from '../../hours/workDay';
import { payFor, rounded } from '../../money/exact';
import { totalOf } from '../../payslip/payslip';
import { sameAmount, worthOfTheirHours } from '../evidence';
import type { Inquiry } from '../inquiry';
import type { Cause, Outcome } from '../recompute';
import { lostAsDecimal } from './timeFaults';

/** The month's totals are misread, not each shift's. The slip may print the hours either way. */
export function linesAsDecimals(misread: 'inPrint' | 'inPay'): Cause {
  const afterwards = (outcome: Outcome): Outcome => {
    const hours = new Map(outcome.hours);
    let { gross, seconds } = outcome;
    for (const line of outcome.earnings().hours) {
      const lost = lostAsDecimal(line.seconds);
      gross -= rounded(payFor(lost * line.hourlyRate, line.supplement, line.payRate));
      if (misread === 'inPay') continue;
      hours.set(line.payRate, (hours.get(line.payRate) ?? 0) - lost);
      seconds -= lost;
    }
    return { ...outcome, gross, hours, seconds };
  };
  return { id: 'minutesAsDecimals', kind: 'fault', form: misread, afterwards };
}

function paidAtRate(hourlyRate: Agorot): Cause {
  return { id: 'lowerRate', kind: 'fault', value: hourlyRate, terms: { hourlyRate } };
}

const ratesIn = ({ payslip }: Inquiry): Agorot[] =>
  payslip.hours.map(({ hourlyRate }) => hourlyRate);

/** The rate that the slip names, or else the workplace's earlier ones; and the usual one for a one-off. */
export function knownRates(inquiry: Inquiry): Cause[] {
  const { ledger, payslip, evidence } = inquiry;
  const earlier = ledger.job.workplace.terms
    .filter(({ from }) => from === null || from <= payslip.period.to)
    .flatMap(({ set }) => set.hourlyRate ?? [])
    .reverse()
    .slice(0, 4);
  const causes = [...new Set(evidence.hourlyRate === null ? earlier : [evidence.hourlyRate])]
    .filter((rate) => rate < Math.max(...ratesIn(inquiry)))
    .map(paidAtRate);
  if (
    shiftsIn(payslip.workDays).some(
      ({ shift }) => (shift.hourlyRate ?? 0) > payslip.terms.hourlyRate,
    )
  ) {
    causes.push({
      id: 'lowerRate',
      kind: 'fault',
      form: 'noOneOff',
      value: payslip.terms.hourlyRate,
      shifts: (all) => all.map((shift) => ({ ...shift, hourlyRate: null })),
    });
  }
  return causes;
}

/** Some rate fits any gross, so one is tried only when it is round, exact, or shown by the lines. */
export function impliedRates(inquiry: Inquiry, causes: readonly Cause[]): Cause[] {
  const { evidence, recompute } = inquiry;
  const outcome = recompute(causes);
  const { hours, absences } = outcome.earnings();
  const guessed = evidence.hoursPay === null;
  const lines = [...hours, ...(guessed ? absences : [])].filter(({ inputs }) => inputs.hourlyRate);
  const pay = totalOf(lines);
  const payAtOne = lines.reduce(
    (sum, { amount, inputs }) => sum + amount / (inputs.hourlyRate ?? 1),
    0,
  );
  if (evidence.hourlyRate !== null || payAtOne === 0) return [];
  const exact = (evidence.hoursPay ?? pay + evidence.gross - outcome.gross) / payAtOne;
  const onTheirHours = (exact * pay) / (pay + worthOfTheirHours(evidence, outcome));
  const precise = [exact, onTheirHours]
    .filter((rate) => !guessed || Math.abs(rate - Math.round(rate)) * payAtOne <= 5)
    .map(Math.round);
  return [...new Set([Math.round(onTheirHours / 50) * 50, ...precise])]
    .filter((rate) => rate > 0 && rate < Math.max(...ratesIn(inquiry)))
    .map((rate) => ({ ...paidAtRate(rate), guessed }));
}

/** A line paid as the slip shows it, or left out if it was not typed. */
export function paidAsTyped({ evidence, payslip }: Inquiry, line: 'travel' | 'additions'): Cause {
  const paid = evidence[line] ?? 0;
  const { travelMode, travelPassCap } = payslip.terms;
  const mayBePass =
    line === 'travel' && paid > 0 && travelMode === 'daily' && travelPassCap === null;
  return {
    id: line === 'travel' ? 'missingTravel' : 'missingAdditions',
    kind: 'fault',
    value: paid,
    question: mayBePass ? 'dailyTravel' : undefined,
    afterwards: (outcome) =>
      outcome[line] <= paid
        ? outcome
        : { ...outcome, [line]: paid, gross: outcome.gross - outcome[line] + paid },
  };
}

const itemLines = ['travel', 'additions'] as const;

/** Lines that the slip may pay short, or leave out. */
export function unpaidLines(inquiry: Inquiry): Cause[][] {
  return itemLines
    .filter((line) => inquiry.recompute([])[line] > (inquiry.evidence[line] ?? 0))
    .map((line) => [paidAsTyped(inquiry, line)]);
}

/** The faults that the slip's own lines state, whether or not they account for its gross. */
export function statedFaults(inquiry: Inquiry, causes: readonly Cause[]): Cause[] {
  const { evidence, recompute } = inquiry;
  const ours = recompute(causes);
  const short = itemLines.filter(
    (line) => !sameAmount(ours[line], evidence[line]) && ours[line] > (evidence[line] ?? 0),
  );
  const rate = evidence.hourlyRate ?? Infinity;
  return [
    ...(ours.seconds > 0 && rate < Math.min(...ratesIn(inquiry)) ? [paidAtRate(rate)] : []),
    ...short.map((line) => paidAsTyped(inquiry, line)),
  ];
}

export function isStated({ evidence }: Inquiry, { id }: Cause): boolean {
  return (
    (id === 'missingTravel' && evidence.travel !== null) ||
    (id === 'missingAdditions' && evidence.additions !== null) ||
    (id === 'lowerRate' && evidence.hourlyRate !== null)
  );
}
