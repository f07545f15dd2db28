import type { Terms } from '@shiftpay/records';

import { pricedShifts } from '../payslip/preview';
import { wasEntered } from '../terms/changes';
import type { Inquiry } from './inquiry';
import { inOrder, isFault, type Cause, type Outcome } from './recompute';
import type { Answers, Finding, OpenId, ShiftChange } from './slipCheck';

export function openFinding(id: OpenId, amount: number): Finding {
  return { id, kind: 'open', amount, shifts: [] };
}

export function kindOf(
  { kind, question }: Pick<Cause, 'kind' | 'question'>,
  answers: Answers,
): Finding['kind'] {
  if (kind !== 'fault') return 'lawful';
  return question && answers[question] === false ? 'log' : 'fault';
}

function changedShifts(before: Outcome, after: Outcome): ShiftChange[] {
  const theirs = new Map(
    pricedShifts(after.earnings().workDays).map((priced) => [priced.rated.shift.id, priced]),
  );
  return pricedShifts(before.earnings().workDays)
    .map((priced) => ({ before: priced, after: theirs.get(priced.rated.shift.id) ?? null }))
    .filter((change) => change.after?.gross !== change.before.gross)
    .sort((a, b) => Number(b.after === null) - Number(a.after === null));
}

/** Prices each cause on top of those before it, lawful ones first, and lists faults first. */
export function findingsOf(
  { recompute, ledger }: Inquiry,
  causes: readonly Cause[],
  answers: Answers,
): Finding[] {
  return inOrder(causes)
    .map((cause, index, all): Finding => {
      const before = recompute(all.slice(0, index));
      const after = recompute(all.slice(0, index + 1));
      const { id, value, terms, question } = cause;
      const amount = before.gross - after.gross;
      const entered =
        cause.kind === 'floor' ||
        Object.keys(terms ?? {}).some((name) =>
          wasEntered(ledger.job.workplace.terms, name as keyof Terms),
        );
      return {
        id,
        kind: kindOf(cause, answers),
        amount,
        shifts: changedShifts(before, after),
        value,
        question,
        ...(!isFault(cause) && {
          adopt: cause.job ? undefined : terms,
          belowEnteredTerm: amount > 0 && entered,
        }),
      };
    })
    .sort((a, b) => Number(b.kind === 'fault') - Number(a.kind === 'fault') || b.amount - a.amount);
}
