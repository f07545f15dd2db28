import { totalOf } from '../payslip/payslip';
import { wasEntered } from '../terms/changes';
import { clocksLeeway } from './clocks';
import type { Explanation } from './explain';
import { isStated, paidAsTyped } from './faults/moneyFaults';
import { breaksDeducted } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import { cheapest } from './lawfulRange';
import { leanestPayMonth } from './payMonths';
import { isFault, type Cause } from './recompute';
import type { Answers, CheckQuestion } from './slipCheck';

export const allConfirmed: Required<Answers> = {
  noBreaks: true,
  restDay: true,
  payMonth: true,
  dailyTravel: true,
  absencePay: true,
  mainJob: true,
};

/** A term that the worker entered is an answer, and one about the job holds for its other months. */
export function answersFor({ ledger: { records, job }, evidence }: Inquiry): Answers {
  const { workplace } = job;
  const answers: Answers = {};
  const others = records.employerSlips.filter(({ workplaceId }) => workplaceId === workplace.id);
  for (const question of ['restDay', 'payMonth', 'dailyTravel', 'mainJob'] as const) {
    if (others.some((slip) => slip.answers[question] === true)) answers[question] = true;
  }
  return {
    ...answers,
    ...evidence.answers,
    ...(wasEntered(workplace.terms, 'weeklyRest') && { restDay: true }),
    ...(wasEntered(workplace.terms, 'taxRole') && { mainJob: true }),
    ...(workplace.payMonthStart !== 1 && { payMonth: true }),
  };
}

/** Someone who rests on another day may have no Sabbath, no Friday eve and other holidays. */
function otherRestDay({ recompute }: Inquiry): Cause[] {
  const noWindows: Cause = {
    id: 'missedSabbath',
    kind: 'fault',
    form: 'andHolidays',
    ignoresWindow: ({ reason }) => reason !== 'independence' && reason !== 'marked',
  };
  const noEves: Cause = { id: 'eveStandard', kind: 'fault', terms: { eveStandard: null } };
  return cheapest(recompute, [[noWindows, noEves], [noWindows]]);
}

interface Doubt {
  question: CheckQuestion;
  /** The most that a wrong default, or a gap in the log, could take off gross. */
  causes: Cause[];
}

/** What the worker has not confirmed, and the slip's lines do not rule out. */
export function doubtsAbout(
  inquiry: Inquiry,
  { sets, hours, gross }: Explanation,
  answers: Answers,
): Doubt[] {
  const { payslip, evidence, recompute } = inquiry;
  const { terms, absences } = payslip;
  const faults = sets.flat().filter(isFault);
  const allStated = gross && faults.length > 0 && faults.every((fault) => isStated(inquiry, fault));
  const hoursKnown = hours === 'exact' || allStated;
  const grossKnown =
    gross && (hours !== 'none' || allStated) && !sets[0]?.some(({ guessed }) => guessed);
  const everyHourPaid = evidence.seconds >= payslip.paidSeconds - clocksLeeway(inquiry);
  const mayBePass =
    terms.travelMode === 'daily' && terms.travelPassCap === null && evidence.travel !== 0;
  const unpaidAbsences: Cause = {
    id: 'unknownCause',
    kind: 'method',
    afterwards: (outcome) => ({ ...outcome, gross: outcome.gross - totalOf(absences) }),
  };
  const worstCases: [CheckQuestion, open: boolean, () => Cause[]][] = [
    ['noBreaks', !hoursKnown && !everyHourPaid, () => [breaksDeducted(60)]],
    ['restDay', !hoursKnown, () => otherRestDay(inquiry)],
    ['dailyTravel', !grossKnown && mayBePass, () => [paidAsTyped(inquiry, 'travel')]],
    ['absencePay', !grossKnown, () => [unpaidAbsences]],
    [
      'payMonth',
      !hoursKnown || faults.some(({ isolated }) => isolated),
      () => leanestPayMonth(inquiry),
    ],
  ];
  return worstCases
    .filter(([question]) => answers[question] !== true)
    .map(([question, open, worstCase]) => {
      const found = sets.map((set) => set.filter((cause) => cause.question === question));
      const raised = found.filter(({ length }) => length > 0);
      const possible = [...raised, ...(open ? [worstCase()] : [])].filter(
        (causes) => raised.length > 0 || recompute(causes).gross < payslip.gross,
      );
      return { question, causes: possible.length > 0 ? cheapest(recompute, possible) : [] };
    })
    .filter(({ causes }) => causes.length > 0);
}
