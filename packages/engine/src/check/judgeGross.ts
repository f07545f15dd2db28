import type { Agorot } from '@shiftpay/records';

import { clocksLeeway, grossWithSlowClocks } from './clocks';
import { doubtsAbout } from './doubts';
import { sameAmount } from './evidence';
import { explain, type Explanation } from './explain';
import { isStated } from './faults/moneyFaults';
import { findingsOf, openFinding } from './findings';
import type { Inquiry } from './inquiry';
import { lawfulCauses } from './lawfulCauses';
import { lawfulRange, totalHoursUnder, type LawfulRange } from './lawfulRange';
import { isFault, type Cause } from './recompute';
import { distinctBy } from './sets';
import {
  PAYROLL_ROUNDING,
  type Answers,
  type FindingId,
  type OpenId,
  type SlipCheck,
} from './slipCheck';

type GrossJudgement = Pick<
  SlipCheck,
  'findings' | 'equallyLikely' | 'questions' | 'lowestLawful' | 'shortfall'
> & {
  causes: Cause[];
};

/** Another shift that would leave the same figures counts as another cause; another break length does not. */
function rivalsOf(sets: readonly Cause[][]): FindingId[][] {
  const name = (set: Cause[]) =>
    set
      .map(({ id, form }) => (id === 'missingShift' ? form : id))
      .sort()
      .join();
  const rivals = distinctBy(sets, name).slice(1);
  return distinctBy(
    rivals.map((set) => set.map(({ id }) => id).sort()),
    String,
  );
}

/** Half a minute, to which a line of hours is rounded at worst. */
const LINE_ROUNDING = 30;

/** Whether the slip's hours may be off only because two clocks differ. */
function clocksMayDiffer(inquiry: Inquiry, lawful: LawfulRange, found: Explanation): boolean {
  const { evidence, recompute } = inquiry;
  if (evidence.hours === null) {
    return (
      !found.gross || found.sets.flat().some((cause) => isFault(cause) && !isStated(inquiry, cause))
    );
  }
  const apart = Math.min(
    ...lawful.sets.map((set) => Math.abs(totalHoursUnder(recompute, set) - evidence.seconds)),
  );
  return (
    apart <= clocksLeeway(inquiry) &&
    (found.hours !== 'exact' || apart > LINE_ROUNDING * evidence.hours.size)
  );
}

/** Among all the larger sets of causes, some would fit a lawful slip by chance. */
const MOST_BELIEVED = 3;

function judgeUnlawful(inquiry: Inquiry, lawful: LawfulRange, answers: Answers): GrossJudgement {
  const { evidence, recompute } = inquiry;
  const found = explain(inquiry, lawful, answers);
  const [causes = []] = found.sets;
  const doubts = doubtsAbout(inquiry, lawful, found, answers);
  const conceded = doubts.flatMap((doubt) => doubt.causes);
  const clocks = clocksMayDiffer(inquiry, lawful, found);

  const lowest = lawful.lowestWith([]);
  const isBelow = (gross: Agorot) => evidence.gross < gross - PAYROLL_ROUNDING;
  const isShort = (given: Cause[], onAnyClock: boolean) =>
    isBelow(recompute(lawful.lowestWith(given)).gross) &&
    (!onAnyClock ||
      isBelow(grossWithSlowClocks(inquiry, (clock) => lawful.lowestWith([...given, ...clock]))));
  const shortByTheLog = isShort([], clocks);
  const underpaid =
    shortByTheLog &&
    (conceded.length === 0 || isShort(conceded, clocks || found.hours !== 'exact'));
  const lowestLawful = recompute(underpaid ? lawful.lowestWith(conceded) : lowest).gross;

  const reproduced = found.hours === 'exact' && found.gross;
  const raised = found.sets.flat().map(({ question }) => question);
  const questions = doubts
    .map(({ question }) => question)
    .filter((question) => answers[question] === undefined)
    .filter((question) => shortByTheLog || (reproduced && raised.includes(question)));

  // Travel can be short lawfully: a night that is paid in the next slip takes its fare with it.
  const isShown = (cause: Cause): boolean =>
    isStated(inquiry, cause) && recompute([...lowest, cause]).gross < recompute(lowest).gross;
  // A fault that the lines do not show is named only once no doubt is left.
  const isNamed = (cause: Cause): boolean => {
    const { question, isolated, guessed } = cause;
    if (question && answers[question] !== true) return answers[question] === false;
    if (isolated && doubts.some((doubt) => doubt.question === 'payMonth')) return false;
    if (isShown(cause) || (underpaid && questions.length === 0)) return true;
    if (!isFault(cause)) return found.hours !== 'none';
    if (guessed) return reproduced && causes.length === 1 && doubts.length === 0;
    return reproduced && causes.length <= MOST_BELIEVED;
  };
  const named = causes.filter(isNamed);
  const findings = findingsOf(inquiry, named, answers);

  const left = recompute(named).gross - evidence.gross;
  const accounted = found.gross && named.length === causes.length;
  const whatIsLeft = (): OpenId | null => {
    if (underpaid && !findings.some(({ kind }) => kind === 'fault')) return 'unknownCause';
    if (questions.length > 0) return null;
    if (accounted)
      return found.hours === 'near' || (clocks && !underpaid) || named.length === 0
        ? 'clocksDiffer'
        : null;
    const slowClocks = () =>
      recompute(named).gross - grossWithSlowClocks(inquiry, (clock) => [...named, ...clock]);
    if (clocks && Math.abs(left) <= slowClocks() + PAYROLL_ROUNDING) return 'clocksDiffer';
    if (left < -PAYROLL_ROUNDING) return 'paidMore';
    return underpaid && left > PAYROLL_ROUNDING ? 'unknownCause' : 'linesDiffer';
  };
  const open = whatIsLeft();
  return {
    causes,
    findings: open ? [...findings, openFinding(open, left)] : findings,
    equallyLikely: named.some(isFault) ? rivalsOf(found.sets) : [],
    questions,
    lowestLawful,
    shortfall: underpaid ? lowestLawful - evidence.gross : 0,
  };
}

export function judgeGross(inquiry: Inquiry, answers: Answers): GrossJudgement {
  const { evidence, recompute, payslip } = inquiry;
  const lawful = lawfulRange(inquiry);
  const sets = lawfulCauses(inquiry, lawful);
  const [causes] = sets;
  if (!causes) return judgeUnlawful(inquiry, lawful, answers);
  const findings =
    causes.length === 0 && !sameAmount(payslip.gross, evidence.gross)
      ? [openFinding('clocksDiffer', payslip.gross - evidence.gross)]
      : findingsOf(inquiry, causes, answers);
  const lowestLawful = recompute(lawful.lowestWith([])).gross;
  return {
    causes,
    findings,
    equallyLikely: rivalsOf(sets),
    questions: [],
    lowestLawful,
    shortfall: 0,
  };
}
