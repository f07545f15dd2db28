import {
  defaultSettings,
  defaultTaxProfile,
  newAbsence,
  newShift,
  newWorkplace,
  unsaved,
  type StoredRecord,
} from '@shiftpay/records';

const workplaceId = 'cafe';
const saved = { ...unsaved, updatedAt: 1_799_200_000_000 };
/** Tuesday 5 January 2027, 20:00. */
const start = 1_799_172_000;
const HOUR = 3600;

/** A record of each kind, and a tombstone. `backup-v1.json` was saved from these. */
export const everyKind: StoredRecord[] = [
  { ...defaultSettings, ...saved, cityCode: '5000' },
  { ...defaultTaxProfile, ...saved, birthDate: '1990-05-01' },
  newWorkplace({
    ...saved,
    id: workplaceId,
    name: 'קפה',
    terms: [
      { from: null, set: { hourlyRate: 4000 } },
      { from: '2027-02-01', set: { hourlyRate: 4400 } },
    ],
  }),
  newShift({
    ...saved,
    id: 'night',
    workplaceId,
    start,
    end: start + 10 * HOUR,
    breaks: [{ start: start + HOUR, end: start + 2 * HOUR, paid: true }],
    additions: [{ label: 'בונוס', amount: 5000 }],
    note: 'סה"כ, 2\n=1+1',
  }),
  newShift({ ...saved, id: 'gone', workplaceId, start, end: start + HOUR, deleted: true }),
  newAbsence({
    ...saved,
    id: 'flu',
    workplaceId,
    type: 'sick',
    from: '2027-01-11',
    to: '2027-01-11',
  }),
  {
    ...saved,
    id: 'meals',
    kind: 'recurringItem',
    workplaceId,
    label: 'ארוחות',
    amount: 1000,
    effect: 'deduction',
    period: 'daily',
    activeFrom: '2027-01-01',
    activeTo: null,
  },
  {
    ...saved,
    id: 'election',
    kind: 'markedDate',
    workplaceId,
    date: '2026-10-27',
    label: 'בחירות',
    rate: 20_000,
  },
  {
    ...saved,
    id: 'usual',
    kind: 'usualShift',
    workplaceId,
    name: 'לילה',
    start: 20 * HOUR,
    end: 6 * HOUR,
    breakMinutes: 0,
    hidden: false,
  },
  {
    ...saved,
    id: 'slip',
    kind: 'employerSlip',
    workplaceId,
    month: '2027-01',
    gross: 49_000,
    hourlyRate: null,
    hours: [],
    travel: null,
    additions: null,
    incomeTax: null,
    nationalInsurance: null,
    healthTax: null,
    pension: null,
    deductions: null,
    net: null,
    answers: {},
  },
];
