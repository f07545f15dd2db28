import type { Agorot } from '@shiftpay/records';

import { doubtsAbout, type Answers } from './doubts';
import { hoursFit, sameAmount, sameTotalHours } from './evidence';
import { shiftsPaidIn } from './faults';
import { findingsOf, openFinding } from './findings';
import { grossWithSlowClocks } from './lawfulRange';
import type { Cause } from './recompute';
import { faultyCauses, lawfulCauses, type Inquiry } from './searchCauses';
import {
  CLOCKS_MAY_DIFFER,
  PAYROLL_ROUNDING,
  type CheckQuestion,
  type Finding,
  type FindingId,
} from './slipCheck';

export interface GrossJudgement {
  causes: Cause[];
  findings: Finding[];
  equallyLikely: FindingId[][];
  questions: CheckQuestion[];
  lowestLawful: Agorot;
  shortfall: Agorot;
}

/** Another shift that would leave the same figures counts as another cause; another break length does not. */
function rivalsOf([best = [], ...others]: readonly Cause[][]): FindingId[][] {
  const name = (set: Cause[]) =>
    set
      .map(({ id, form }) => (id === 'missingShift' ? form : id))
      .sort()
      .join();
  const rivals = others
    .filter((set) => name(set) !== name(best))
    .map((set) => set.map(({ id }) => id).sort());
  return [...new Map(rivals.map((ids) => [ids.join(), ids])).values()];
}

/** Whether the slip's own lines show these faults, as against a total that happens to fit. */
function isShown({ evidence }: Inquiry, causes: readonly Cause[]): boolean {
  const itemised: Partial<Record<FindingId, number | null>> = {
    missingTravel: evidence.travel,
    missingAdditions: evidence.additions,
    lowerRate: evidence.hourlyRate,
  };
  return (
    causes.length > 0 &&
    (evidence.hours !== null ||
      causes.every(({ id, lawful }) => lawful || typeof itemised[id] === 'number'))
  );
}

/** Whether the hours may be off only because two clocks differ. */
function clocksMayDiffer(inquiry: Inquiry, causes: readonly Cause[]): boolean {
  const { evidence, recompute, payslip, lawful } = inquiry;
  if (evidence.hours === null) return !isShown(inquiry, causes);
  const totals = lawful.sets.map((set) => recompute(set).seconds);
  if (causes.length > 0 && totals.some((total) => sameTotalHours(evidence, total))) return false;
  if (lawful.sets.some((set) => hoursFit(evidence, [recompute(set)]))) return false;
  const leeway = CLOCKS_MAY_DIFFER * (shiftsPaidIn(payslip).length + 0.5);
  return totals.some((total) => Math.abs(total - evidence.seconds) <= leeway);
}

export function judgeGross(inquiry: Inquiry, answers: Answers): GrossJudgement {
  const { evidence, recompute, payslip, lawful } = inquiry;
  const less = payslip.gross - evidence.gross;
  const lawfulSets = lawfulCauses(inquiry);
  const [method] = lawfulSets;
  if (method) {
    const findings = findingsOf(inquiry, method, answers);
    if (method.length === 0 && !sameAmount(payslip.gross, evidence.gross))
      findings.push(openFinding('clocksDiffer', less));
    return {
      causes: method,
      findings,
      equallyLikely: rivalsOf(lawfulSets),
      questions: [],
      lowestLawful: recompute(lawful.lowest).gross,
      shortfall: 0,
    };
  }

  const sets = faultyCauses(inquiry, answers.payMonth !== true);
  const [causes = []] = sets;
  const shown = isShown(inquiry, causes);
  const raised = new Set(sets.flat().flatMap(({ question }) => question ?? []));
  // Lines that show the cause rule the other doubts out.
  const doubts = [...doubtsAbout(inquiry, answers)].filter(
    ([question]) => less > PAYROLL_ROUNDING && (!shown || raised.has(question)),
  );
  const open = [...new Set([...raised, ...doubts.map(([question]) => question)])].filter(
    (question) => answers[question] === undefined,
  );

  const floor = [...lawful.lowest, ...doubts.map(([, cause]) => cause)];
  const conceded = causes.filter(({ question }) => question && answers[question] !== true);
  const lowestLawful = Math.min(recompute(floor).gross, recompute(conceded).gross);
  const clocks = clocksMayDiffer(inquiry, causes);
  const withClocks = (set: Cause[]) =>
    (clocks ? grossWithSlowClocks(recompute, set) : recompute(set).gross) - PAYROLL_ROUNDING;
  const underpaid = evidence.gross < Math.min(withClocks(floor), lowestLawful - PAYROLL_ROUNDING);
  const shortUnlessDoubted = evidence.gross < withClocks(lawful.lowest);
  const questions = open.filter(
    (question) => shortUnlessDoubted || (shown && raised.has(question)),
  );

  // A cause that only happens to fit a bare total is not offered while the log could still explain it.
  const settled = ({ question }: Finding) =>
    shown ? !question || answers[question] !== undefined : questions.length === 0 && underpaid;
  const findings = findingsOf(inquiry, causes, answers).filter(settled);
  if (findings.length === 0 && (underpaid || questions.length === 0)) {
    const slowClocks = clocks && Math.abs(less) <= payslip.gross - withClocks([]);
    const id = underpaid
      ? 'unknownCause'
      : slowClocks || (clocks && evidence.hours !== null && less > 0)
        ? 'clocksDiffer'
        : less < -PAYROLL_ROUNDING
          ? 'paidMore'
          : 'linesDiffer';
    findings.push(openFinding(id, less));
  } else if (clocks && !underpaid && questions.length === 0) {
    findings.push(openFinding('clocksDiffer', less));
  }
  const named = findings.some(({ kind }) => kind !== 'open');
  return {
    causes,
    findings,
    equallyLikely: named ? rivalsOf(sets) : [],
    questions,
    lowestLawful,
    shortfall: underpaid ? lowestLawful - evidence.gross : 0,
  };
}
