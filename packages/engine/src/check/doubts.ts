import type { RecordSet } from '@shiftpay/records';

import { totalOf } from '../payslip/payslip';
import { wasEntered } from '../terms/changes';
import { breaksDeducted, otherPayMonth, paidOnly, ratingFaults } from './faults';
import { cheapest } from './lawfulRange';
import type { Cause } from './recompute';
import type { Inquiry } from './searchCauses';
import type { CheckQuestion, TypedSlip } from './slipCheck';

/** True confirms the log or the default. */
export type Answers = Partial<Record<CheckQuestion, boolean>>;

export const allConfirmed: Required<Answers> = {
  noBreaks: true,
  restDay: true,
  payMonth: true,
  dailyTravel: true,
  absencePay: true,
  mainJob: true,
};

/** A term that the worker entered is an answer, and one about the job holds for its other months. */
export function answersFor(
  records: RecordSet,
  typed: TypedSlip,
  { workplace }: Pick<Inquiry, 'workplace'>,
): Answers {
  const answers: Answers = {};
  const others = records.employerSlips.filter(({ workplaceId }) => workplaceId === workplace.id);
  for (const question of ['restDay', 'payMonth', 'dailyTravel', 'mainJob'] as const) {
    if (others.some((slip) => slip.answers[question] === true)) answers[question] = true;
  }
  return {
    ...answers,
    ...typed.answers,
    ...(wasEntered(workplace.terms, 'weeklyRest') && { restDay: true }),
    ...(wasEntered(workplace.terms, 'taxRole') && { mainJob: true }),
    ...(workplace.payMonthStart !== 1 && { payMonth: true }),
  };
}

/** The most that each wrong default, or gap in the log, could take off the lowest lawful gross. */
export function doubtsAbout(
  { workplace, payslip, typed, recompute, lawful }: Inquiry,
  answers: Answers,
): Map<CheckQuestion, Cause> {
  const { terms, absences } = payslip;
  const estimated = totalOf(absences);
  const worstCases: Record<Exclude<CheckQuestion, 'mainJob'>, () => Cause[]> = {
    noBreaks: () => [breaksDeducted(60)],
    restDay: () =>
      ratingFaults()
        .flat()
        .filter(({ question }) => question === 'restDay'),
    dailyTravel: () =>
      terms.travelMode === 'daily' && terms.travelPassCap === null && typed.travel !== 0
        ? [paidOnly('travel', typed.travel ?? 0)]
        : [],
    absencePay: () => [
      {
        id: 'unknownCause',
        lawful: true,
        afterwards: (outcome) => ({ ...outcome, gross: outcome.gross - estimated }),
      },
    ],
    payMonth: () => [11, 16, 21, 24, 25, 26, 28].map((day) => otherPayMonth(workplace.id, day)),
  };
  const doubts = new Map<CheckQuestion, Cause>();
  for (const [question, worstCase] of Object.entries(worstCases) as [
    CheckQuestion,
    () => Cause[],
  ][]) {
    if (answers[question] === true) continue;
    const [cause] = cheapest(recompute, [
      lawful.lowest,
      ...worstCase().map((one) => [...lawful.lowest, one]),
    ]).slice(lawful.lowest.length);
    if (cause) doubts.set(question, cause);
  }
  return doubts;
}
