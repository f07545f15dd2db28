import type { Workplace } from '@shiftpay/records';

import { totalOf, type Payslip } from '../payslip/payslip';
import {
  fits,
  hoursFit,
  moneyFits,
  sameTotalHours,
  worthOfTheirHours,
  type Evidence,
} from './evidence';
import {
  decimalLines,
  knownRates,
  otherPayMonth,
  paidAtRate,
  ratingFaults,
  timeFaults,
  unpaidLines,
} from './faults';
import { combinations } from './lawfulMethods';
import { fitsWithMovedEdges, nearestEdges, type LawfulRange } from './lawfulRange';
import type { Cause, Outcome, Recomputer } from './recompute';
import type { TypedSlip } from './slipCheck';

export interface Inquiry {
  workplace: Workplace;
  payslip: Payslip;
  typed: TypedSlip;
  evidence: Evidence;
  recompute: Recomputer;
  lawful: LawfulRange;
}

/** Keeps a check quick when nothing fits. Smaller sets are tried first, so only unlikely ones are cut. */
const MOST_RECOMPUTINGS = 220;
const MOST_CAUSES = 3;

/** The sets of the least size for which `complete` finds something. */
function smallest(sets: readonly Cause[][], complete: (set: Cause[]) => Cause[][]): Cause[][] {
  let found: Cause[][] = [];
  for (const set of sets) {
    if (set.length > (found[0]?.length ?? Infinity)) break;
    found = [...found, ...complete(set)].sort((a, b) => a.length - b.length);
  }
  return found.filter(({ length }) => length === found[0]?.length);
}

export function lawfulCauses({ evidence, recompute, lawful }: Inquiry): Cause[][] {
  const exact = smallest(lawful.sets, (set) => (fits(evidence, [recompute(set)]) ? [set] : []));
  const size = exact[0]?.length ?? Infinity;
  const moved = lawful.sets.find(
    (set) => set.length + 1 < size && fitsWithMovedEdges(evidence, recompute, lawful.corners, set),
  );
  return moved ? [[...moved, nearestEdges(evidence, recompute, moved)]] : exact;
}

/** Some rate fits any gross, so one is believed only when it is round, exact, or shown by the lines. */
function impliedRate({ evidence, recompute }: Inquiry, set: Cause[]): Cause[] {
  const outcome = recompute(set);
  const { hours } = outcome.earnings;
  const pay = totalOf(hours);
  const payAtOne = hours.reduce((sum, { amount, hourlyRate }) => sum + amount / hourlyRate, 0);
  if (evidence.hourlyRate !== null || payAtOne === 0) return [];
  const exact = (evidence.hoursPay ?? pay + evidence.gross - outcome.gross) / payAtOne;
  const onTheirHours = (exact * pay) / (pay + worthOfTheirHours(evidence, outcome));
  const round = Math.round(exact / 50) * 50;
  const precise = [exact, onTheirHours]
    .filter(
      (rate) => evidence.hoursPay !== null || Math.abs(rate - Math.round(rate)) * payAtOne <= 5,
    )
    .map(Math.round);
  const highest = Math.max(...hours.map(({ hourlyRate }) => hourlyRate));
  return [...new Set([round, ...precise])]
    .filter((rate) => rate > 0 && rate < highest)
    .map(paidAtRate);
}

const signature = ({ hours, gross }: Outcome): string => `${gross} ${[...hours].join()}`;

/** Sets that lose about the hours that the slip lacks. */
function timeSets(inquiry: Inquiry, payMonths: Cause[]): Cause[][] {
  const { evidence, recompute, payslip, lawful } = inquiry;
  const lostBy = (cause: Cause) => ({
    cause,
    lost: payslip.paidSeconds - recompute([cause]).seconds,
  });
  const moved = lawful.methods
    .flat()
    .map(lostBy)
    .filter(({ lost }) => lost !== 0);
  const all = [...timeFaults(payslip), ...moved];
  const enough = (lost: number) => sameTotalHours(evidence, payslip.paidSeconds - lost);
  const singles = [...all, ...payMonths.map(lostBy)]
    .filter(({ lost }) => enough(lost))
    .map(({ cause }) => [cause]);
  const pairs = all.flatMap((first, index) =>
    all
      .slice(index + 1)
      .filter(({ cause }) => cause.id !== first.cause.id || cause.id === 'missingShift')
      // A missing shift takes its own deducted break or decimals with it.
      .filter(({ cause, lost }) =>
        cause.id === first.cause.id
          ? enough(first.lost + lost)
          : Math.abs(payslip.paidSeconds - first.lost - lost - evidence.seconds) <= 3700,
      )
      .map(({ cause }) => [first.cause, cause]),
  );
  const likelyPairs = pairs
    .slice(0, MOST_RECOMPUTINGS / 4)
    .filter((pair) => sameTotalHours(evidence, recompute(pair).seconds));
  return [...(enough(0) ? [[]] : []), ...singles, [decimalLines[0] as Cause], ...likelyPairs];
}

function withHours(inquiry: Inquiry, payMonths: Cause[]): Cause[][] {
  const { evidence, recompute, workplace, payslip, typed, lawful } = inquiry;
  const limit = recompute.count() + MOST_RECOMPUTINGS;
  const ours = recompute([]);
  const bearing = (causes: Cause[]) =>
    causes.filter(
      (cause) =>
        signature(recompute([cause])) !== signature(ours) &&
        recompute([cause]).seconds === ours.seconds,
    );
  const movers = combinations([...ratingFaults(), ...lawful.methods].map(bearing), MOST_CAUSES);
  // Shifts that are alike are tried once. Alone, each is tried, so that a tie is seen.
  const times = timeSets(inquiry, payMonths);
  const distinct = [
    ...new Map([...times].reverse().map((set) => [signature(recompute(set)), set])).values(),
  ].reverse();
  const sets = movers
    .flatMap((moving) =>
      (moving.length === 0 ? times : distinct).map((time) => [...moving, ...time]),
    )
    .filter(({ length }) => length <= MOST_CAUSES)
    .sort((a, b) => a.length - b.length);
  const money = combinations([...unpaidLines(payslip, ours, typed), [decimalLines[1] as Cause]]);
  const rates = knownRates(workplace, payslip, typed);

  const found = smallest(sets, (set) => {
    if (recompute.count() > limit || !hoursFit(evidence, [recompute(set)])) return [];
    return money
      .map((unpaid) => [...set, ...unpaid])
      .flatMap((causes) => [
        causes,
        ...[...rates, ...impliedRate(inquiry, causes)].map((rate) => [rate, ...causes]),
      ])
      .filter((causes) => moneyFits(evidence, [recompute(causes)]));
  });
  if (found.length > 0) return found;

  const small = sets
    .filter(({ length }) => length <= 1)
    .flatMap((set) => [
      ...money.map((unpaid) => [...set, ...unpaid]),
      ...rates.map((rate) => [rate, ...set]),
    ]);
  const moved = small.find((set) => fitsWithMovedEdges(evidence, recompute, lawful.corners, set));
  return moved ? [[nearestEdges(evidence, recompute, moved), ...moved]] : [];
}

/** Among many sets some would fit a bare gross by chance, so only the plainest are tried. */
function withoutHours({
  evidence,
  recompute,
  workplace,
  payslip,
  typed,
  lawful,
}: Inquiry): Cause[][] {
  const ours = recompute([]);
  const lowers = (cause: Cause) => recompute([cause]).gross < ours.gross;
  const wholesale = [
    knownRates(workplace, payslip, typed),
    ...unpaidLines(payslip, ours, typed),
    ...ratingFaults(),
  ].map((forms) => forms.filter(lowers));
  const singles = [
    ...wholesale.flat(),
    ...timeFaults(payslip).map(({ cause }) => cause),
    decimalLines[0] as Cause,
  ].map((cause) => [cause]);
  const added = lawful.methods
    .flat()
    .filter(({ id }) => id === 'addedRestRates')
    .filter(lowers);
  const pairs = [
    ...added.flatMap((method) => singles.map((set) => [method, ...set])),
    ...combinations(wholesale, 2).filter(({ length }) => length === 2),
  ];
  return smallest([...singles, ...pairs], (set) => (fits(evidence, [recompute(set)]) ? [set] : []));
}

/** The smallest sets of causes, with a fault among them, that reproduce the employer's figures. */
export function faultyCauses(inquiry: Inquiry, payMonthInDoubt: boolean): Cause[][] {
  const { evidence, workplace, recompute } = inquiry;
  const payMonths = payMonthInDoubt
    ? Array.from({ length: 27 }, (_, index) => otherPayMonth(workplace.id, index + 2))
    : [];
  const found = evidence.hours ? withHours(inquiry, payMonths) : withoutHours(inquiry);
  const miss = (set: Cause[]) => Math.round(Math.abs(recompute(set).gross - evidence.gross) / 50);
  const byRate = (set: Cause[]) => Number(set.some(({ id }) => id === 'lowerRate'));
  return found
    .filter((set) => set.some(({ lawful }) => !lawful))
    .sort((a, b) => miss(a) - miss(b) || byRate(a) - byRate(b));
}
