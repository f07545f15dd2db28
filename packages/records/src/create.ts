import type { Absence } from './absence';
import { SCHEMA_VERSION } from './envelope';
import type { Shift } from './shift';
import type { Settings, TaxProfile } from './worker';
import type { Workplace } from './workplace';

type Given<Whole, Needed extends keyof Whole> = Pick<Whole, Needed> & Partial<Whole>;

/** The envelope of a record that has never been saved. The store stamps it. */
export const unsaved = { schemaVersion: SCHEMA_VERSION, updatedAt: 0, deleted: false } as const;

export const defaultSettings: Settings = {
  ...unsaved,
  id: 'settings',
  kind: 'settings',
  sabbathEnd: 'nightfall',
  locationMode: 'city',
  cityCode: null,
  candleMinutes: null,
  reminderHours: 12,
};

export const defaultTaxProfile: TaxProfile = {
  ...unsaved,
  id: 'tax-profile',
  kind: 'taxProfile',
  birthDate: null,
  terms: [{ from: null, set: {} }],
};

export function newWorkplace(given: Given<Workplace, 'id' | 'name' | 'terms'>): Workplace {
  return {
    ...unsaved,
    kind: 'workplace',
    createdAt: 0,
    cityCode: null,
    payMonthStart: 1,
    startDate: null,
    pensionStart: null,
    openingBalance: null,
    openingTotals: null,
    dismissed: [],
    ...given,
  };
}

export function newShift(given: Given<Shift, 'id' | 'workplaceId' | 'start' | 'end'>): Shift {
  return {
    schemaVersion: SCHEMA_VERSION,
    updatedAt: 0,
    deleted: false,
    kind: 'shift',
    breaks: [],
    breakMinutes: 0,
    additions: [],
    note: '',
    overlapAcknowledged: false,
    workDay: 'auto',
    hourlyRate: null,
    tips: 0,
    cashTips: 0,
    plannedEnd: null,
    ...given,
  };
}

export function newAbsence(
  given: Given<Absence, 'id' | 'workplaceId' | 'type' | 'from' | 'to'>,
): Absence {
  return {
    ...unsaved,
    kind: 'absence',
    skipped: [],
    days: null,
    fullPay: false,
    dayAmount: null,
    ...given,
  };
}
