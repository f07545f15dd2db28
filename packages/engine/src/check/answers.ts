import { wasEntered } from '../terms/changes';
import type { Inquiry } from './inquiry';
import type { Answers } from './slipCheck';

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
