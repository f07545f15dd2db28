import { totalOf } from '../payslip/payslip';
import { clocksLeeway } from './clocks';
import { sameTotalHours } from './evidence';
import type { Explanation } from './explain';
import { isStated, paidAsTyped } from './faults/moneyFaults';
import { breaksDeducted } from './faults/timeFaults';
import type { Inquiry } from './inquiry';
import { cheapest, totalHoursUnder, type LawfulRange } from './lawfulRange';
import { leanestPayMonth, otherPayMonths } from './payMonths';
import { isFault, type Cause } from './recompute';
import type { Answers, CheckQuestion } from './slipCheck';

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

/** Moved edges fit a whole range of hours, and so do the many sets of three faults. */
const mayFitByChance = (causes: readonly Cause[]): boolean =>
  causes.some(({ id }) => id === 'skyEdges') || causes.filter(isFault).length > 2;

interface Doubt {
  question: CheckQuestion;
  /** The most that a wrong default, or a gap in the log, could take off gross. */
  causes: Cause[];
}

/** What the worker has not confirmed, and the slip's lines do not rule out. */
export function doubtsAbout(
  inquiry: Inquiry,
  lawful: LawfulRange,
  { sets, hours, gross }: Explanation,
  answers: Answers,
): Doubt[] {
  const { payslip, evidence, recompute } = inquiry;
  const { terms, absences } = payslip;
  const faults = sets.flat().filter(isFault);
  const allStated = gross && faults.length > 0 && faults.every((fault) => isStated(inquiry, fault));
  const hoursKnown = (hours === 'exact' && !mayFitByChance(sets[0] ?? [])) || allStated;
  const grossKnown =
    gross && (hours !== 'none' || allStated) && !sets[0]?.some(({ guessed }) => guessed);
  const mostHours = Math.max(...lawful.sets.map((set) => totalHoursUnder(recompute, set)));
  const everyHourPaid = hours !== 'none' && evidence.seconds >= mostHours - clocksLeeway(inquiry);
  const anotherMonthFits = () =>
    otherPayMonths(inquiry).some(({ lost }) =>
      sameTotalHours(evidence, payslip.paidSeconds - lost),
    );
  // A fault that shows in gross alone can come to a pass's saving by chance.
  const inGrossAlone = (fault: Cause) =>
    fault.form === 'inPay' || (fault.id === 'lowerRate' && !isStated(inquiry, fault));
  const travelKnown =
    grossKnown && ((evidence.travel ?? evidence.hoursPay) !== null || !faults.some(inGrossAlone));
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
    ['dailyTravel', !travelKnown && mayBePass, () => [paidAsTyped(inquiry, 'travel')]],
    ['absencePay', !grossKnown, () => [unpaidAbsences]],
    [
      'payMonth',
      !hoursKnown || faults.some(({ isolated }) => isolated) || (!grossKnown && anotherMonthFits()),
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
