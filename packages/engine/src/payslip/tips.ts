import type { Figure } from '../figures/figure';
import { eachShift, type WorkDay } from '../hours/workDay';
import { WHOLE, exact, payFor, rounded, type Exact } from '../money/exact';
import { HOUR } from '../time/days';
import { NO_ITEMS, type ItemLines } from './items';

interface TipLines extends ItemLines {
  total: Exact;
}

export const NO_TIPS: TipLines = { ...NO_ITEMS, total: 0n };

/**
 * The hours lines always show the whole wage. Tips that fund it add only what they bring above it,
 * and cash already taken home comes off net.
 */
export function tipLines(workDays: readonly WorkDay[]): TipLines {
  const onTop = { tips: 0, shiftIds: [] as string[] };
  const funding = { tips: 0, shiftIds: [] as string[] };
  const cash = { tips: 0, shiftIds: [] as string[] };
  const count = (pot: typeof cash, tips: number, shiftId: string): void => {
    if (tips === 0) return;
    pot.tips += tips;
    pot.shiftIds.push(shiftId);
  };
  // In agorot times seconds: whole numbers, and so exact.
  let wage = 0;
  let fundedEachShift = 0;
  const pooled = { wage: 0, tips: 0 };
  eachShift(workDays, ({ shift, hourlyRate, paidSeconds }, { terms }) => {
    const { id, tips, cashTips } = shift;
    if (tips === 0 && terms.tipsMode === 'onTop') return;
    count(cash, cashTips, id);
    count(terms.tipsMode === 'onTop' ? onTop : funding, tips, id);
    if (terms.tipsMode === 'onTop') return;
    const plainWage = paidSeconds * hourlyRate;
    wage += plainWage;
    if (terms.tipsMode === 'fundWage') {
      fundedEachShift += Math.min(plainWage, tips * HOUR);
    } else {
      pooled.wage += plainWage;
      pooled.tips += tips * HOUR;
    }
  });

  const funded = payFor(fundedEachShift + Math.min(pooled.wage, pooled.tips), 0, WHOLE);
  const aboveWage = exact(funding.tips) - funded;

  const plainLine = (id: 'tips' | 'cashTips', { tips, shiftIds }: typeof cash): Figure[] =>
    tips === 0 ? [] : [{ id, amount: tips, inputs: {}, law: ['tips'], shiftIds }];
  const additions = plainLine('tips', onTop);
  if (funding.tips > 0) {
    additions.push({
      id: 'tipsAboveWage',
      amount: rounded(aboveWage),
      inputs: {
        tips: funding.tips,
        wageFromTips: rounded(funded),
        employerTopUp: rounded(payFor(wage, 0, WHOLE) - funded),
      },
      law: ['tips'],
      shiftIds: funding.shiftIds,
    });
  }
  return {
    additions,
    deductions: plainLine('cashTips', cash),
    total: exact(onTop.tips) + aboveWage,
  };
}
