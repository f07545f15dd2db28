import { dateAt, monthOf, taxTermsIn, termsOn } from '@shiftpay/engine';
import type { Instant, StoredRecord } from '@shiftpay/records';

import { t } from '../../messages';
import {
  clockRange,
  dateRange,
  dateText,
  joined,
  money,
  monthText,
  ownText,
  percent,
  shortDayText,
  timeText,
} from '../../messages/format';
import { localityText } from '../../pay/LocalityPicker';

const moment = (at: Instant): string => `${shortDayText(dateAt(at))} ${timeText(at)}`;

/** Enough of a record to tell two versions of it apart. */
export function versionText(record: StoredRecord | undefined, now: Instant): string {
  if (!record || record.deleted) return t('conflicts.deleted');
  switch (record.kind) {
    case 'shift': {
      const { start, end, breaks, breakMinutes, tips, additions, hourlyRate, note } = record;
      const minutes =
        breakMinutes +
        Math.round(
          breaks.reduce((sum, pause) => sum + (pause.end ?? pause.start) - pause.start, 0) / 60,
        );
      return joined(
        t('conflicts.span', {
          start: moment(start),
          end: end === null ? t('shift.running') : moment(end),
        }),
        minutes > 0 && t('shift.withBreak', { minutes }),
        tips > 0 && `${t('figures.tips')} ${money(tips)}`,
        hourlyRate !== null && t('settings.anHour', { rate: money(hourlyRate) }),
        ...additions.map(({ label, amount }) => `${ownText(label)} ${money(amount)}`),
        note && ownText(note),
      );
    }
    case 'workplace': {
      const { hourlyRate, travelAmount } = termsOn(record, dateAt(now));
      return joined(
        ownText(record.name),
        t('settings.anHour', { rate: money(hourlyRate) }),
        `${t('groups.travel')} ${money(travelAmount)}`,
      );
    }
    case 'absence':
      return joined(
        t(`absence.${record.type}`),
        dateRange(record.from, record.to),
        record.dayAmount !== null && money(record.dayAmount),
      );
    case 'recurringItem':
      return joined(
        ownText(record.label),
        t(`item.${record.effect}`),
        money(record.amount),
        t(`item.${record.period}`),
      );
    case 'markedDate':
      return joined(dateText(record.date), ownText(record.label), percent(record.rate));
    case 'usualShift':
      return joined(ownText(record.name), clockRange(record.start, record.end));
    case 'employerSlip':
      return joined(monthText(record.month), `${t('payslip.gross')} ${money(record.gross)}`);
    case 'taxProfile':
      return joined(
        `${t('tax.points')}: ${taxTermsIn(record, monthOf(dateAt(now))).creditPoints}`,
        record.birthDate && dateText(record.birthDate),
      );
    case 'settings':
      return joined(
        localityText(record.cityCode),
        t(`sabbath.${record.sabbathEnd}`),
        record.reminderHours !== null && t('reminder.after', { hours: record.reminderHours }),
      );
  }
}

export function editedText(record: StoredRecord | undefined): string {
  return record ? t('conflicts.edited', { time: moment(Math.floor(record.updatedAt / 1000)) }) : '';
}
