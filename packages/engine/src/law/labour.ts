import type { Agorot, BasisPoints, IsoDate, Seconds } from '@shiftpay/records';

import { WHOLE } from '../money/exact';
import { HOUR } from '../time/days';
import { inForceOn } from './dated';

/** National Insurance Institute's table, hourly. Youth: under 16, 16 and 17. */
const minimumWages = [
  { from: '2018-04-01', adult: 2912, youth: null },
  { from: '2023-04-01', adult: 3061, youth: [2254, 2415, 2673] },
  { from: '2024-04-01', adult: 3230, youth: [2379, 2549, 2821] },
  { from: '2025-04-01', adult: 3432, youth: [2528, 2709, 2997] },
  { from: '2026-04-01', adult: 3540, youth: [2607, 2794, 3092] },
];

/** Null where the figure is not known. A null age is an adult. */
export function minimumHourlyWage(date: IsoDate, age: number | null): Agorot | null {
  const wage = inForceOn(minimumWages, date);
  return (age === null || age >= 18 ? wage?.adult : wage?.youth?.[Math.max(0, age - 15)]) ?? null;
}

/** The private sector's extension orders. */
const recuperationRates = [
  { from: '2023-01-01', rate: 41_800 },
  { from: '2026-01-01', rate: 45_150 },
];

export function recuperationDayRate(date: IsoDate): Agorot {
  return inForceOn(recuperationRates, date)?.rate ?? 37_800;
}

export function recuperationDays(serviceYear: number): number {
  return 5 + [2, 4, 11, 16, 20].filter((year) => serviceYear >= year).length;
}

/** In 2024 and 2025 the law withheld a day of recuperation, or half of one from low pay. */
const withholdingPayLimits: Record<string, Agorot> = { 2024: 600_000, 2025: 615_000 };

export function recuperationDaysWithheld(
  date: IsoDate,
  share: BasisPoints,
  monthlyPay: Agorot,
): number {
  const limit = withholdingPayLimits[date.slice(0, 4)];
  if (limit === undefined) return 0;
  return (share / WHOLE) * (monthlyPay * WHOLE <= limit * share ? 0.5 : 1);
}

export function jobShare(monthlySeconds: Seconds): BasisPoints {
  return Math.min(WHOLE, Math.round((monthlySeconds * WHOLE) / (182 * HOUR)));
}

export const MOST_SICK_DAYS = 90;

/** Sick Pay Law §4. A full month earns in full, however few work days it has. */
export function sickDaysEarned(daysWorked: number, fullMonth: number, workWeek: 5 | 6): number {
  const share = daysWorked >= fullMonth ? 1 : daysWorked / (workWeek === 5 ? 65 / 3 : 25);
  return 1.5 * Math.min(1, share);
}

/** Annual Leave Law §3. It counts calendar days; each full week of them holds its days off. */
export function annualLeave(year: {
  serviceYear: number;
  workWeek: 5 | 6;
  wholeYear: boolean;
  daysWorked: number;
}): { calendarDays: number; workDays: number } {
  const { serviceYear, workWeek, wholeYear, daysWorked } = year;
  const full = serviceYear <= 5 ? 16 : serviceYear === 6 ? 18 : Math.min(28, serviceYear + 14);
  const calendarDays = Math.min(full, Math.floor((full * daysWorked) / (wholeYear ? 200 : 240)));
  const workDays = Math.floor(calendarDays / 7) * workWeek + Math.min(calendarDays % 7, workWeek);
  return { calendarDays, workDays };
}

/** Whole weeks count as seven days, and each day over as 1.4, up to seven. */
export function reservePaidDays(serviceDays: number): number {
  const over = serviceDays % 7;
  return serviceDays - over + Math.min(7, (over * 14) / 10);
}

/** National Insurance Institute. Only 2026 is known, so other years take it too. */
const reserveLimits = [{ from: '2026-01-01', floor: 32_876, ceiling: 173_033 }] as const;

export function reserveDayLimits(date: IsoDate): { floor: Agorot; ceiling: Agorot } {
  return inForceOn(reserveLimits, date) ?? reserveLimits[0];
}
