import { itemsFit, moneyFits, worthOfTheirHours } from './evidence';
import {
  impliedRates,
  knownRates,
  linesAsDecimals,
  statedFaults,
  unpaidLines,
} from './faults/moneyFaults';
import { ratingFaults } from './faults/ratingFaults';
import { timeFaults } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import type { LawfulRange } from './lawfulRange';
import { otherPayMonths } from './payMonths';
import { isFault, type Cause } from './recompute';
import { searchHours, type HoursMatch } from './searchHours';
import { combinations, smallest, sortedBy } from './sets';
import { PAYROLL_ROUNDING, type Answers } from './slipCheck';

export interface Explanation {
  /** The smallest sets of causes that fit, the likeliest first. */
  sets: Cause[][];
  hours: HoursMatch;
  /** Whether they give the slip's gross too. */
  gross: boolean;
}

/** Trying a rate rates the month again. */
const MOST_REPRICED = 6;

/** These sets, each with the fewest further causes that bring it to the slip's amounts. */
function withMoney(inquiry: Inquiry, lawful: LawfulRange, sets: Cause[][]): Cause[][] {
  const fits = (set: Cause[]) => moneyFits(inquiry.evidence, inquiry.recompute(set));
  const rates = knownRates(inquiry);
  const extras = combinations([
    ...lawful.ofMoney.map((method) => [method]),
    ...unpaidLines(inquiry),
    [linesAsDecimals('inPay')],
  ]);
  const ofSize = (size: number) =>
    extras
      .filter(({ length }) => length === size)
      .flatMap((extra) => sets.map((set) => [...set, ...extra]));
  for (let size = 0; size <= 3; size++) {
    const atOtherRates = ofSize(size - 1)
      .slice(0, MOST_REPRICED)
      .flatMap((set) => [...rates, ...impliedRates(inquiry, set)].map((rate) => [rate, ...set]));
    const found = [...ofSize(size), ...atOtherRates].filter(fits);
    if (found.length > 0) return found;
  }
  return [];
}

/** Among many sets some would fit a bare gross by chance, so only the plainest are tried, and closely. */
function fromGrossAlone(inquiry: Inquiry, lawful: LawfulRange): Cause[][] {
  const { evidence, recompute, payslip } = inquiry;
  const lowers = (cause: Cause) => recompute([cause]).gross < payslip.gross;
  const lists = [knownRates(inquiry), ...unpaidLines(inquiry), ...ratingFaults(payslip)].map(
    (forms) => forms.filter(lowers),
  );
  const singles = [
    ...lists.flat(),
    ...timeFaults(payslip).map(({ cause }) => cause),
    linesAsDecimals('inPay'),
  ];
  const added = lawful.choices
    .flat()
    .filter((method) => method.id === 'addedRestRates' && lowers(method));
  const sets = [
    ...combinations([added, singles]),
    ...combinations(
      lists.map((forms) => forms.filter(({ isolated }) => !isolated)),
      2,
    ).filter(({ length }) => length === 2),
  ];
  return smallest(
    sets.filter((set) => {
      const outcome = recompute(set);
      return (
        set.some(isFault) &&
        itemsFit(evidence, outcome) &&
        Math.abs(outcome.gross - evidence.gross) <= PAYROLL_ROUNDING / 2
      );
    }),
  );
}

/** What the worker has owned up to comes first, then fewer faults, then the closer gross. */
function likeliestFirst(
  { evidence, recompute }: Inquiry,
  answers: Answers,
  sets: Cause[][],
): Cause[][] {
  const miss = (set: Cause[]) => {
    const short = recompute(set).gross - evidence.gross;
    return Math.round(
      Math.min(Math.abs(short), Math.abs(short + worthOfTheirHours(evidence, recompute(set)))) / 50,
    );
  };
  const measures: ((set: Cause[]) => number)[] = [
    (set) => -set.filter(({ question }) => question && answers[question] === false).length,
    (set) => set.filter(isFault).length,
    (set) => set.filter(({ guessed }) => guessed).length,
    miss,
  ];
  return measures.reduceRight((sorted, measure) => sortedBy(sorted, measure), sets);
}

/** Why a slip that no lawful method gives differs from the log, as far as that can be told. */
export function explain(inquiry: Inquiry, lawful: LawfulRange, answers: Answers): Explanation {
  const { sets, hours } = inquiry.evidence.hours
    ? searchHours(inquiry, lawful, answers.payMonth ? [] : otherPayMonths(inquiry))
    : { sets: [[]], hours: 'none' as const };
  let whole: Cause[][] = [];
  if (!inquiry.evidence.hours) whole = fromGrossAlone(inquiry, lawful);
  else if (hours !== 'none') whole = withMoney(inquiry, lawful, sets);
  const gross = whole.length > 0;
  const found = gross ? whole : sets.map((set) => [...set, ...statedFaults(inquiry, set)]);
  return { sets: likeliestFirst(inquiry, answers, found), hours, gross };
}
