import {
  limits,
  newAbsence,
  newWorkplace,
  unsaved,
  type Absence,
  type StoredRecord,
} from '@shiftpay/records';

import { Refusal } from '../terminal';
import type { TimesheetOptions } from './inputOptions';
import { workplaceTerms } from './optionTerms';

function absencesOf(workplaceId: string, options: TimesheetOptions): Absence[] {
  const { sick, vacation, paidHoliday: holiday, reserve } = options;
  const ranges = { sick, vacation, holiday, reserve };
  const away = (['sick', 'vacation', 'holiday', 'reserve'] as const)
    .flatMap((type) =>
      (ranges[type] ?? []).map((range) => ({
        type,
        ...range,
        fullPay: type === 'sick' && options.sickFullPay === true,
      })),
    )
    .sort((a, b) => (a.from < b.from ? -1 : 1));
  const twice = away.find(({ from }, index) => from <= (away[index - 1]?.to ?? ''));
  if (twice) throw new Refusal(`${twice.from} is in two absences`);

  const recuperation = (options.recuperation ?? []).map(({ date, days }) => ({
    type: 'recuperation' as const,
    from: date,
    to: date,
    days,
    dayAmount: options.recuperationDay ?? null,
  }));
  return [...away, ...recuperation].map((absence, index) =>
    newAbsence({ id: `${workplaceId}-absence-${index}`, workplaceId, ...absence }),
  );
}

function monthlyItems(workplaceId: string, options: TimesheetOptions): StoredRecord[] {
  const amounts = { addition: options.monthlyAddition, deduction: options.monthlyDeduction };
  return (['addition', 'deduction'] as const).flatMap((effect): StoredRecord[] => {
    const amount = amounts[effect];
    if (!amount) return [];
    const id = `${workplaceId}-${effect}`;
    const always = { period: 'monthly', activeFrom: limits.firstDate, activeTo: null } as const;
    return [
      {
        ...unsaved,
        ...always,
        id,
        kind: 'recurringItem',
        workplaceId,
        label: effect,
        effect,
        amount,
      },
    ];
  });
}

/** A workplace, with everything that the options say of it. */
export function workplaceRecords(
  { id: workplaceId, name, createdAt }: { id: string; name: string; createdAt: number },
  options: TimesheetOptions,
): StoredRecord[] {
  const markedDates = (options.markedDate ?? []).map((marked): StoredRecord => {
    const id = `${workplaceId}-${marked.date}`;
    return { ...unsaved, id, kind: 'markedDate', workplaceId, label: '', ...marked };
  });
  const workplace = newWorkplace({
    id: workplaceId,
    name,
    createdAt,
    terms: workplaceTerms(options),
    payMonthStart: options.monthStart ?? 1,
    startDate: options.started ?? null,
    pensionStart: options.pensionStart ?? null,
  });
  return [
    workplace,
    ...absencesOf(workplaceId, options),
    ...monthlyItems(workplaceId, options),
    ...markedDates,
  ];
}
