import type { Figure } from '../figures/figure';
import { plainWageOf } from '../hours/wages';
import type { WorkDay } from '../hours/workDay';
import { exact, least, rounded, type Exact } from '../money/exact';
import type { ItemLines } from './items';

/**
 * The hours lines always show the whole wage. Tips that fund it add only what they bring above it,
 * and cash already taken home comes off net.
 */
export function tipLines(workDays: readonly WorkDay[]): ItemLines & { total: Exact } {
  const onTop = { tips: 0, shiftIds: [] as string[] };
  const funding = { tips: 0, shiftIds: [] as string[] };
  const cash = { tips: 0, shiftIds: [] as string[] };
  const count = (pot: typeof cash, tips: number, shiftId: string): void => {
    if (tips === 0) return;
    pot.tips += tips;
    pot.shiftIds.push(shiftId);
  };
  let wage = 0n;
  let funded = 0n;
  let pooledWage = 0n;
  let pooledTips = 0;
  for (const { shifts, terms } of workDays) {
    for (const rated of shifts) {
      const { id, tips, cashTips } = rated.shift;
      count(cash, cashTips, id);
      count(terms.tipsMode === 'onTop' ? onTop : funding, tips, id);
      if (terms.tipsMode === 'onTop') continue;
      const plainWage = plainWageOf(rated, terms);
      wage += plainWage;
      if (terms.tipsMode === 'fundWage') {
        funded += least(plainWage, exact(tips));
      } else {
        pooledWage += plainWage;
        pooledTips += tips;
      }
    }
  }
  funded += least(pooledWage, exact(pooledTips));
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
        employerTopUp: rounded(wage - funded),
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
