import { datesBetween, dayOfDate, suggestSkipped } from '@shiftpay/engine';
import { limits, type Absence, type IsoDate, type RecordSet } from '@shiftpay/records';

import { amount, between, date, decimal, shown } from '../../forms/notations';
import type { Fields } from '../../forms/reading';
import { t } from '../../messages';

export const recuperationDays = decimal(between(0.01, 100));

export function formOf({ workplaceId, type, from, to, days, fullPay, dayAmount }: Absence) {
  return {
    workplaceId,
    type,
    fullPay,
    from: date.show(from),
    to: date.show(to),
    days: shown(recuperationDays, days),
    dayAmount: shown(amount, dayAmount),
    /** The worker's own word on whether a date was a work day. */
    due: {} as Record<IsoDate, boolean>,
  };
}

export function readAbsence(
  form: ReturnType<typeof formOf>,
  { read, optional, fail }: Fields,
  base: Absence,
  records: RecordSet,
): Absence | undefined {
  const { workplaceId, type, fullPay, due } = form;
  const from = read('from', date);
  const to = type === 'recuperation' ? from : read('to', date);
  const days = type === 'recuperation' ? (read('days', recuperationDays) ?? null) : null;
  const dayAmount = optional('dayAmount', amount);
  if (
    from === undefined ||
    to === undefined ||
    !records.workplaces.some(({ id }) => id === workplaceId)
  )
    return undefined;
  if (to < from) return fail('to', t('problems.endBeforeStart'));
  if (dayOfDate(to) - dayOfDate(from) >= limits.absenceDays)
    return fail('to', t('problems.absenceTooLong'));
  const suggested = suggestSkipped(records, { workplaceId, type, from, to });
  const settled = (day: IsoDate) =>
    base.updatedAt > 0 && base.type === type && day >= base.from && day <= base.to;
  const skipped = datesBetween(from, to).filter(
    (day) => !(due[day] ?? !(settled(day) ? base.skipped : suggested).includes(day)),
  );
  return {
    ...base,
    workplaceId,
    type,
    from,
    to,
    skipped,
    days,
    dayAmount,
    fullPay: fullPay && type === 'sick',
  };
}
