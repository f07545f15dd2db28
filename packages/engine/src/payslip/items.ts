import type { IsoDate, RecurringItem } from '@shiftpay/records';

import type { Figure } from '../figures/figure';
import { eachShift, type WorkDay } from '../hours/workDay';

export interface ItemLines {
  additions: Figure[];
  deductions: Figure[];
}

export const NO_ITEMS: ItemLines = { additions: [], deductions: [] };

/** Shift additions, one line for each label and sign. */
export function shiftItemLines(workDays: readonly WorkDay[]): ItemLines {
  const lines = new Map<string, Figure & { shiftIds: string[] }>();
  eachShift(workDays, ({ shift }) => {
    if (shift.additions.length === 0) return;
    for (const { label, amount } of shift.additions) {
      if (amount === 0) continue;
      const id = amount > 0 ? 'addition' : 'shiftDeduction';
      const line: Figure & { shiftIds: string[] } = lines.get(id + label) ?? {
        id,
        label,
        amount: 0,
        inputs: {},
        law: ['agreement'],
        shiftIds: [],
      };
      line.amount += Math.abs(amount);
      if (line.shiftIds[line.shiftIds.length - 1] !== shift.id) line.shiftIds.push(shift.id);
      lines.set(id + label, line);
    }
  });
  const all = [...lines.values()];
  return {
    additions: all.filter(({ id }) => id === 'addition'),
    deductions: all.filter(({ id }) => id !== 'addition'),
  };
}

/** A daily item counts the dates worked; a monthly one counts once in any month that it touches. */
export function recurringLines(
  items: readonly RecurringItem[],
  dates: readonly WorkDay[],
  period: { from: IsoDate; to: IsoDate },
): ItemLines {
  const lines: ItemLines = { additions: [], deductions: [] };
  for (const { label, amount, effect, period: each, activeFrom, activeTo } of items) {
    const touches = (from: IsoDate, to: IsoDate) =>
      to >= activeFrom && (activeTo === null || from <= activeTo);
    const count =
      each === 'daily'
        ? dates.filter(({ date }) => touches(date, date)).length
        : Number(touches(period.from, period.to));
    if (count * amount === 0) continue;
    lines[effect === 'addition' ? 'additions' : 'deductions'].push({
      id: effect === 'addition' ? 'recurringAddition' : 'recurringDeduction',
      label,
      amount: count * amount,
      inputs: each === 'daily' ? { days: count, dayAmount: amount } : {},
      law: ['agreement'],
    });
  }
  return lines;
}
