import { dateOfDay, weekdayOf } from '@shiftpay/engine';
import type { IsoDate } from '@shiftpay/records';

import { cellOf, type DataRow } from './dataRows';
import { weekdayNamed } from './dateWords';
import { readMoment } from './moment';
import { dayNear, type Period } from './period';
import { readDate, type DateOrder, type WrittenDate } from './writtenDate';

export interface DateReading {
  order: DateOrder;
  /** False when nothing in the file tells, and Israel's day-first order was taken. */
  settled: boolean;
  /** A date that the order changes: as the file has it, and as it was read. */
  example: { text: string; date: IsoDate | null };
}

/** Every date votes, by being possible in one order only, or by the weekday beside it. */
export class DateOrderVote {
  private leadOfDayFirst = 0;
  private example: { text: string; date: WrittenDate; period: Period | null } | null = null;

  count(row: DataRow): void {
    for (const role of ['date', 'start', 'end', 'endDate'] as const) {
      const text = cellOf(row, role);
      const date = readMoment(text)?.date ?? (role === 'date' ? readDate(text) : null);
      if (!date?.swappable || (date.year === null && !row.period)) continue;
      const ofStart = role === 'date' || role === 'start';
      const weekday = date.weekday ?? (ofStart ? weekdayNamed(cellOf(row, 'weekday')) : null);
      const [dayFirst, monthFirst] = (['dayFirst', 'monthFirst'] as const).map((order) =>
        dayNear(date, order, row.period),
      );
      const fit = (day: number | null = null) =>
        day === null ? 0 : 1 + Number(weekdayOf(day) === weekday);
      this.leadOfDayFirst += Math.sign(fit(dayFirst) - fit(monthFirst));
      if (dayFirst !== monthFirst) this.example ??= { text, date, period: row.period };
    }
  }

  /** Null when no date in the file depends on the order. */
  result(chosen?: DateOrder): DateReading | null {
    if (!this.example) return null;
    const order = chosen ?? (this.leadOfDayFirst < 0 ? 'monthFirst' : 'dayFirst');
    const day = dayNear(this.example.date, order, this.example.period);
    return {
      order,
      settled: chosen !== undefined || this.leadOfDayFirst !== 0,
      example: { text: this.example.text, date: day === null ? null : dateOfDay(day) },
    };
  }
}
