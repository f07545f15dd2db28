import type { Terms } from '@shiftpay/records';

import { pricedShifts } from '../payslip/preview';
import { wasEntered } from '../terms/changes';
import type { Answers } from './doubts';
import type { Cause, Outcome } from './recompute';
import type { Inquiry } from './searchCauses';
import type { Finding, OpenId, ShiftChange } from './slipCheck';

export function openFinding(id: OpenId, amount: number): Finding {
  return { id, kind: 'open', amount, shifts: [] };
}

export function kindOf(
  { lawful, question }: Pick<Cause, 'lawful' | 'question'>,
  answers: Answers,
): Finding['kind'] {
  if (lawful) return 'lawful';
  return question && answers[question] === false ? 'log' : 'fault';
}

function changedShifts(before: Outcome, after: Outcome): ShiftChange[] {
  const theirs = new Map(
    pricedShifts(after.earnings.workDays).map((priced) => [priced.rated.shift.id, priced]),
  );
  return pricedShifts(before.earnings.workDays)
    .map((priced) => ({ before: priced, after: theirs.get(priced.rated.shift.id) ?? null }))
    .filter((change) => change.after?.gross !== change.before.gross)
    .sort((a, b) => Number(b.after === null) - Number(a.after === null));
}

/** Prices each cause on top of those before it, lawful ones first, and lists faults first. */
export function findingsOf(
  { recompute, workplace }: Inquiry,
  causes: readonly Cause[],
  answers: Answers,
): Finding[] {
  const inOrder = [...causes].sort((a, b) => Number(b.lawful) - Number(a.lawful));
  return inOrder
    .map((cause, index): Finding => {
      const before = recompute(inOrder.slice(0, index));
      const after = recompute(inOrder.slice(0, index + 1));
      const { id, lawful, value, terms, question } = cause;
      const amount = before.gross - after.gross;
      const entered =
        cause.records !== undefined ||
        Object.keys(terms ?? {}).some((name) => wasEntered(workplace.terms, name as keyof Terms));
      return {
        id,
        kind: kindOf(cause, answers),
        amount,
        shifts: changedShifts(before, after),
        value,
        question,
        ...(lawful && { adopt: terms, belowEnteredTerm: amount > 0 && entered }),
      };
    })
    .sort((a, b) => Number(b.kind === 'fault') - Number(a.kind === 'fault') || b.amount - a.amount);
}
