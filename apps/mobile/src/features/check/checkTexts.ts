import type { ComparedLine, Finding, SlipCheck, SlipLine } from '@shiftpay/engine';

import { t } from '../../messages';
import { hours, money, monthText, percent, shortDate } from '../../messages/format';

export function lineName(line: SlipLine | 'gross' | 'hours' | 'hourlyRate'): string {
  if (line === 'hourlyRate') return t('terms.hourlyRate');
  return line === 'incomeTax' ||
    line === 'nationalInsurance' ||
    line === 'healthTax' ||
    line === 'pension'
    ? t(`figures.${line}`)
    : t(`check.line.${line}`);
}

export function comparedCells(
  compared: ComparedLine,
): [name: string, ours: string, theirs: string] {
  return compared.line === 'hours'
    ? [
        t('check.hoursAt', { rate: percent(compared.rate) }),
        hours(compared.ours),
        hours(compared.theirs),
      ]
    : [lineName(compared.line), money(compared.ours), money(compared.theirs)];
}

export function findingTitle({ id, value = 0 }: Pick<Finding, 'id' | 'value'>): string {
  return t(`findings.${id}`, { value, rate: money(value) });
}

const MOST_DATES = 8;

export function findingDates({ shifts, id }: Finding): string {
  const concerned = id === 'missingShift' ? shifts.filter(({ after }) => after === null) : shifts;
  const dates = [...new Set(concerned.map(({ before }) => before.workDay.date))].map(shortDate);
  return dates.length > MOST_DATES
    ? t('count.shifts', { count: concerned.length })
    : dates.join(', ');
}

/** Lawful methods are no matter for the employer, but for the points, which a form puts right. */
export function worthAsking({ findings }: SlipCheck): Finding[] {
  return findings.filter(
    ({ kind, id }) =>
      kind === 'fault' || id === 'creditPoints' || (kind === 'open' && id !== 'paidMore'),
  );
}

export function messageToEmployer(check: SlipCheck): string {
  const { payslip, lines, shortfall, equallyLikely } = check;
  const points = worthAsking(check).map((finding) => {
    const anyShiftFits = finding.id === 'missingShift' && equallyLikely.flat().includes(finding.id);
    const details = [
      !anyShiftFits && findingDates(finding),
      finding.amount > 0 && money(finding.amount),
    ]
      .filter(Boolean)
      .join('; ');
    return `• ${findingTitle(finding)}${details && ` (${details})`}`;
  });
  return [
    t('message.opening', { month: monthText(payslip.month) }),
    t('message.figures', {
      ours: money(payslip.gross),
      hours: hours(payslip.paidSeconds),
      theirs: money(lines.find(({ line }) => line === 'gross')?.theirs ?? 0),
    }),
    [t('message.points'), ...points].join('\n'),
    shortfall > 0 && t('message.shortfall', { amount: money(shortfall) }),
    t('message.closing'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
