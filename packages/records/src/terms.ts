import * as z from 'zod';

import { amount, hourlyRate, payRate, share, spanOfDay, timeOfDay, timeOfWeek } from './units';

const weeklyRest = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('sky') }),
  z.object({ mode: z.literal('36h') }),
  z
    .object({ mode: z.literal('fixed'), start: timeOfWeek, end: timeOfWeek })
    .refine(({ start, end }) => start !== end, 'emptyWindow'),
]);

/** Raises the hourly base by `rate` between two clock times. */
const supplement = z.object({ start: timeOfDay, end: timeOfDay, rate: share }).nullable();

const edgeShift = z.int().min(-7200).max(7200);

export const termsSchema = z.object({
  hourlyRate,

  workWeek: z.literal([5, 6]),
  dailyStandard: spanOfDay.min(3600),
  /** How much of a day's overtime is paid at 125% before 150% begins. */
  firstOvertimeSpan: spanOfDay,
  eveStandard: spanOfDay.min(3600).nullable(),
  weeklyStandard: z.int().min(3600).max(604_800).nullable(),
  /** 0 is Sunday. */
  shortWeekday: z.int().min(0).max(6).nullable(),
  paidBreaks: z.boolean(),

  nightStart: timeOfDay,
  nightEnd: timeOfDay,
  nightMinimum: spanOfDay.min(60),
  nightStandard: spanOfDay.min(3600),
  eveningSupplement: supplement,
  nightSupplement: supplement,

  restRate: payRate,
  restOvertime: z.enum(['multiplied', 'added']),
  weeklyRest,
  /** Seconds by which the employer's sky windows start and end later than ours. */
  restEntryShift: edgeShift,
  restExitShift: edgeShift,
  religiousHolidays: z.boolean(),
  independenceDay: z.enum(['sky', 'clock', 'midnight']),

  /** Off: shifts more than three hours apart are always separate work days. */
  joinSplitDays: z.boolean(),
  saturdayNight: z.enum(['sameWeek', 'nextWeek']),
  /** How the night that crosses into the next pay month is paid. */
  lastNight: z.enum(['whole', 'split', 'nextMonth']),
  wholeShekels: z.boolean(),

  travelMode: z.enum(['daily', 'monthly']),
  travelAmount: amount,
  travelPassCap: amount.nullable(),
  /** Tips that fund the wage are set against each shift's wage, or against the month's. */
  tipsMode: z.enum(['onTop', 'fundWage', 'fundMonthlyWage']),

  /** Null follows the worker's age: 6%, or nothing before 20. */
  pensionRate: share.nullable(),
  pensionBase: z.enum(['gross', 'regular']),
  pensionCapped: z.boolean(),
  studyFundRate: share,
  studyFundEmployerRate: share,

  taxRole: z.enum(['main', 'second', 'coordinated']),
  /** The rate on the coordination certificate. */
  coordinatedTaxRate: share,
  /** The main job's unused reduced insurance band moves to this one. */
  insuranceCoordinated: z.boolean(),
  shiftCredit: z.boolean(),
  yearToDateTax: z.boolean(),
});

export type Terms = z.infer<typeof termsSchema>;
export type WeeklyRest = Terms['weeklyRest'];
export type Supplement = NonNullable<Terms['nightSupplement']>;
