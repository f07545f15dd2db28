import { cleanTyped, dateOfDay, dayFrom, twoDigits } from '@shiftpay/engine';
import { limits, type IsoDate } from '@shiftpay/records';

/** Reads `5.1.2027` or `05/01/27`, day first. Null for anything else. */
export function typedDate(text: string): IsoDate | null {
  const [, day, month, year] = (
    /^(\d\d?)[./-](\d\d?)[./-](?:20)?(\d\d)$/.exec(cleanTyped(text)) ?? []
  ).map(Number);
  if (!day || !month || !year) return null;
  const date = `${2000 + year}-${twoDigits(month)}-${twoDigits(day)}`;
  const real = dateOfDay(dayFrom(2000 + year, month, day)) === date;
  return real && date >= limits.firstDate && date <= limits.lastDate ? date : null;
}
