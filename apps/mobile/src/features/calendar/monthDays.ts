import {
  absenceDates,
  addMonths,
  dateAt,
  dateOfDay,
  datesBetween,
  dayNameOn,
  firstDayOf,
  instantOn,
  restWindowsOn,
  type HolidayId,
  type ObservanceId,
} from '@shiftpay/engine';
import type { Absence, Instant, IsoDate, Month, RecordSet, Shift } from '@shiftpay/records';

export interface CalendarDay {
  date: IsoDate;
  /** At every workplace, in order. */
  shifts: Shift[];
  absences: Absence[];
  name: HolidayId | ObservanceId | undefined;
  /** At the workplace in view: whether noon earns a premium, and when a rest day enters or leaves. */
  resting: boolean;
  entry: Instant | undefined;
  exit: Instant | undefined;
}

export function monthDays(records: RecordSet, workplaceId: string, month: Month): CalendarDay[] {
  const [first, end] = [firstDayOf(month), firstDayOf(addMonths(month, 1))];
  const [opens, closes] = [instantOn(first, 0), instantOn(end, 0)];
  const shifts = records.shifts
    .filter(({ start }) => start >= opens && start < closes)
    .sort((a, b) => a.start - b.start);
  const absences = records.absences.filter(({ from, to }) => from <= `${month}-31` && to >= month);
  return datesBetween(dateOfDay(first), dateOfDay(end - 1)).map((date, index) => {
    const windows = restWindowsOn(records, workplaceId, date);
    const inside = (at: Instant) => windows.some((window) => window.start < at && at < window.end);
    const edge = (name: 'start' | 'end') =>
      windows.map((window) => window[name]).find((at) => dateAt(at) === date && !inside(at));
    return {
      date,
      shifts: shifts.filter(({ start }) => dateAt(start) === date),
      absences: absences.filter((absence) => absenceDates(absence).includes(date)),
      name: dayNameOn(date),
      resting: inside(instantOn(first + index, 12 * 3600)),
      entry: edge('start'),
      exit: edge('end'),
    };
  });
}
