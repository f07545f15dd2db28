import type { Agorot, Instant, Month, RecordSet, Terms, Workplace } from '@shiftpay/records';

import { workplaceIn } from '../hours/job';
import { shiftsIn, type Segment } from '../hours/workDay';
import type { Payslip } from '../payslip/payslip';
import { payslipOf } from '../payslip/payslips';
import { changeFrom, wasEntered, withTerms } from '../terms/changes';
import { weeklyRests } from '../terms/startingPoints';
import { HOUR, SATURDAY, weekdayOf } from '../time/days';
import { dayAt, timeOfDayAt } from '../time/jerusalem';

const answers = {
  restDay: {
    saturday: { weeklyRest: weeklyRests.sky },
    friday: { weeklyRest: weeklyRests.friday },
    sunday: { weeklyRest: weeklyRests.sunday },
  },
  restEnd: {
    sky: { weeklyRest: weeklyRests.sky },
    hours36: { weeklyRest: weeklyRests.hours36 },
    guarding: { weeklyRest: weeklyRests.guarding },
  },
  restOvertime: { multiplied: { restOvertime: 'multiplied' }, added: { restOvertime: 'added' } },
  secondJob: { main: { taxRole: 'main' }, second: { taxRole: 'second' } },
  pensionBase: { gross: { pensionBase: 'gross' }, regular: { pensionBase: 'regular' } },
} as const satisfies Record<string, Record<string, Partial<Terms>>>;

type QuestionId = keyof typeof answers;
type AnswerId = { [Id in QuestionId]: keyof (typeof answers)[Id] }[QuestionId];

export interface Answer {
  id: AnswerId;
  set: Partial<Terms>;
  /** The month's gross or net under this answer. */
  amount: Agorot;
}

/** Something only the worker's contract can settle, asked once, when it first changes a figure. */
export interface Question {
  id: QuestionId;
  workplaceId: string;
  changes: 'gross' | 'net';
  /** The first is what the app assumes meanwhile. */
  answers: Answer[];
}

/** Another job that paid this month is taxed as the main one, and is larger or was named as such. */
function mayBeSecondJob(records: RecordSet, slip: Payslip, now: Instant): boolean {
  return records.workplaces.some((other) => {
    if (other.id === slip.workplaceId) return false;
    const { gross, terms } = payslipOf(records, other.id, slip.month, now);
    const larger = gross > slip.gross || (gross === slip.gross && other.id < slip.workplaceId);
    return gross > 0 && terms.taxRole === 'main' && (larger || wasEntered(other.terms, 'taxRole'));
  });
}

/** In summer 36 hours reach an ordinary Sunday morning, which is no reason to ask. */
function isSaturdayNight({ start, rest }: Segment): boolean {
  const weekday = weekdayOf(dayAt(start));
  return !rest && (weekday === SATURDAY || (weekday === 0 && timeOfDayAt(start) < 4 * HOUR));
}

function openQuestions(
  records: RecordSet,
  workplace: Workplace,
  slip: Payslip,
  now: Instant,
): QuestionId[] {
  const open = (id: QuestionId, term?: keyof Terms) =>
    !workplace.dismissed.includes(id) && !(term && wasEntered(workplace.terms, term));
  const segments = shiftsIn(slip.workDays).flatMap((rated) => rated.segments);
  const asked: Record<QuestionId, boolean> = {
    restDay:
      open('restDay', 'weeklyRest') && segments.some(({ rest }) => rest?.reason === 'weeklyRest'),
    restEnd:
      open('restEnd') &&
      slip.terms.weeklyRest.mode === 'sky' &&
      !slip.locationMissing &&
      segments.some(isSaturdayNight),
    restOvertime:
      open('restOvertime', 'restOvertime') &&
      segments.some(({ rest, tier }) => rest && tier !== 'regular'),
    secondJob: open('secondJob', 'taxRole') && mayBeSecondJob(records, slip, now),
    pensionBase:
      open('pensionBase', 'pensionBase') &&
      slip.pension.amount > 0 &&
      slip.basis.regularPay < slip.basis.gross,
  };
  return (Object.keys(asked) as QuestionId[]).filter((id) => asked[id]);
}

/** Most pressing first. An answer can change the amounts of the rest, so show one at a time. */
export function questionsFor(
  records: RecordSet,
  workplaceId: string,
  month: Month,
  now: Instant,
): Question[] {
  const slip = payslipOf(records, workplaceId, month, now);
  if (slip.empty) return [];
  return openQuestions(records, workplaceIn(records, workplaceId), slip, now)
    .map((id): Question => {
      const changes = id === 'secondJob' || id === 'pensionBase' ? 'net' : 'gross';
      const options = Object.entries(answers[id]) as [AnswerId, Partial<Terms>][];
      const amountUnder = (set: Partial<Terms>) =>
        payslipOf(withTerms(records, workplaceId, set), workplaceId, month, now)[changes];
      return {
        id,
        workplaceId,
        changes,
        answers: options.map(([answer, set]) => ({ id: answer, set, amount: amountUnder(set) })),
      };
    })
    .filter((question) => question.answers.some(({ amount }) => amount !== slip[question.changes]));
}

/** Puts a question or proposal aside for good. */
export function dismiss(workplace: Workplace, key: string): Workplace {
  return { ...workplace, dismissed: [...new Set([...workplace.dismissed, key])] };
}

/** The answer becomes a term that always held. Null is "I don't know". */
export function answerQuestion(
  workplace: Workplace,
  id: QuestionId,
  answer: Answer | null,
): Workplace {
  const terms = answer ? changeFrom(workplace.terms, answer.set, null) : workplace.terms;
  return dismiss({ ...workplace, terms }, id);
}
