import type { Agorot, Seconds, Shift } from '@shiftpay/records';

/** A shift with the figures that the engine gave it. */
export interface ShiftRow {
  workplace: string;
  shift: Shift;
  paidSeconds: Seconds;
  gross: Agorot;
}

export const shiftHeaders = {
  workplace: 'מקום עבודה',
  date: 'תאריך',
  start: 'התחלה',
  end: 'סיום',
  breakMinutes: 'דקות הפסקה',
  hours: 'שעות',
  gross: 'ברוטו',
  note: 'הערה',
} as const;

/** Unpaid breaks that have ended. Two decimals are enough to get every second back. */
export function breakMinutesOf({
  breaks,
  breakMinutes,
}: Pick<Shift, 'breaks' | 'breakMinutes'>): number {
  const seconds = breaks.reduce(
    (sum, { start, end, paid }) => (paid || end === null ? sum : sum + end - start),
    0,
  );
  return breakMinutes + Math.round((seconds * 100) / 60) / 100;
}
