import { checkSlip, type SlipCheck } from '@shiftpay/engine';
import type { EmployerSlip, Month, RecordSet } from '@shiftpay/records';
import { useEffect, useState } from 'react';

import { useBooks } from '../books/books';
import { t } from '../messages';
import { money } from '../messages/format';
import { currentInstant, nextTask } from '../platform/clock';
import type { Mood } from '../ui/notices';

/** Two phones that type one month write one record. */
export const slipIdOf = (workplaceId: string, month: Month): string =>
  `${workplaceId.slice(0, 56)}-${month}`;

export function slipFor(
  { employerSlips }: RecordSet,
  workplaceId: string,
  month: Month,
): EmployerSlip | undefined {
  return employerSlips.find((slip) => slip.workplaceId === workplaceId && slip.month === month);
}

/** The checks of the slips whose month starts so, by id. They run after the screen has drawn, one at a time. */
export function useChecks(monthOrYear: string): ReadonlyMap<string, SlipCheck> {
  const { records, loadedFrom } = useBooks();
  const [done, setDone] = useState({ records, checks: new Map<string, SlipCheck>() });
  useEffect(() => {
    let current = loadedFrom === 0;
    const slips = records.employerSlips.filter(
      ({ month, workplaceId }) =>
        month.startsWith(monthOrYear) && records.workplaces.some(({ id }) => id === workplaceId),
    );
    const checks = new Map<string, SlipCheck>();
    void (async () => {
      for (const slip of slips) {
        await nextTask();
        if (!current) return;
        checks.set(slip.id, checkSlip(records, slip, currentInstant()));
      }
      if (slips.length > 0) setDone({ records, checks });
    })();
    return () => void (current = false);
  }, [records, loadedFrom, monthOrYear]);
  return done.records === records ? done.checks : new Map();
}

interface ShownVerdict {
  mood: Mood;
  title: string;
}

export function verdictOf({ verdict, questions, shortfall, findings }: SlipCheck): ShownVerdict {
  if (verdict === null) return { mood: 'info', title: t('verdicts.blocked') };
  if (verdict === 'underpaid')
    return { mood: 'bad', title: t('verdicts.underpaid', { amount: money(shortfall) }) };
  if (questions.length > 0) return { mood: 'ask', title: t('verdicts.asking') };
  if (
    verdict === 'explained' &&
    findings.some(({ id, amount }) => id === 'creditPoints' && amount > 0)
  )
    return { mood: 'warn', title: t('verdicts.fewerPoints') };
  return { mood: verdict === 'unexplained' ? 'warn' : 'good', title: t(`verdicts.${verdict}`) };
}

/** Null while nothing is typed from that month's payslip. */
export function useVerdict(workplaceId: string, month: Month): ShownVerdict | null {
  const typed = slipFor(useBooks().records, workplaceId, month);
  const check = useChecks(month).get(typed?.id ?? '');
  if (!typed) return null;
  return check ? verdictOf(check) : { mood: 'info', title: t('check.checking') };
}
