import type { TaxTerms, Terms } from '@shiftpay/records';

import { HOUR, MINUTE } from '../time/days';

// Stored records hold only what the worker entered, so changing a default here reprices the past.

export const defaultTerms: Terms = {
  hourlyRate: 0,
  workWeek: 5,
  dailyStandard: 8 * HOUR + 36 * MINUTE,
  firstOvertimeSpan: 2 * HOUR,
  eveStandard: 7 * HOUR,
  weeklyStandard: 42 * HOUR,
  shortWeekday: null,
  paidBreaks: false,
  nightStart: 22 * HOUR,
  nightEnd: 6 * HOUR,
  nightMinimum: 2 * HOUR,
  nightStandard: 7 * HOUR,
  eveningSupplement: null,
  nightSupplement: null,
  restRate: 15_000,
  restOvertime: 'multiplied',
  weeklyRest: { mode: 'sky' },
  restEntryShift: 0,
  restExitShift: 0,
  religiousHolidays: true,
  independenceDay: 'sky',
  joinSplitDays: true,
  saturdayNight: 'sameWeek',
  lastNight: 'whole',
  wholeShekels: false,
  travelMode: 'daily',
  travelAmount: 0,
  travelPassCap: null,
  tipsMode: 'onTop',
  pensionRate: null,
  pensionBase: 'gross',
  pensionCapped: false,
  studyFundRate: 0,
  studyFundEmployerRate: 0,
  taxRole: 'main',
  coordinatedTaxRate: 0,
  insuranceCoordinated: false,
  shiftCredit: false,
  yearToDateTax: false,
};

export const defaultTaxTerms: TaxTerms = {
  creditPoints: 2.25,
  settlement: null,
  pensionCredit: true,
  insuranceClass: 'byAge',
};
