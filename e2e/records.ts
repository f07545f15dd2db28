import { defaultSettings, newAbsence, newShift, newWorkplace, unsaved } from '@shiftpay/records';

import { jerusalem } from './app';

const saved = { updatedAt: 1 };
export const telAviv = { ...defaultSettings, ...saved, cityCode: '5000' };

export const workplace = (id = 'cafe', name = 'קפה', set = {}, more = {}) =>
  newWorkplace({
    ...saved,
    id,
    name,
    terms: [{ from: null, set: { hourlyRate: 4000, ...set } }],
    ...more,
  });

/** `2027-01-05 22:00`, and the length in hours. Null is a running clock. */
export function shift(time, hours, more = {}) {
  const start = jerusalem(time).getTime() / 1000;
  return newShift({
    ...saved,
    id: `shift-${start}`,
    workplaceId: 'cafe',
    start,
    end: hours === null ? null : start + hours * 3600,
    ...more,
  });
}

export const shiftsOn = (month, days, time, hours, more = {}) =>
  days.map((day) => shift(`${month}-${String(day).padStart(2, '0')} ${time}`, hours, more));

export const employerSlip = (month, gross, more = {}) => ({
  ...unsaved,
  ...saved,
  kind: 'employerSlip',
  id: `cafe-${month}`,
  workplaceId: 'cafe',
  month,
  gross,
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
  ...more,
});

/** All of 2026 and January 2027 at one job, with two sick days. */
export function busyYear(name) {
  const roster = [
    ['07:00', 8],
    ['07:00', 10],
    null,
    ['22:00', 8],
    ['15:00', 8],
    ['12:00', 8],
    null,
  ];
  const shifts = Array.from(
    { length: 396 },
    (_, index) => new Date(Date.UTC(2026, 0, 1 + index)),
  ).flatMap((day, index) => {
    const [time, hours] = roster[day.getUTCDay()] ?? [];
    const date = day.toISOString().slice(0, 10);
    const off =
      index % 11 === 5 ||
      (day.getUTCMonth() % 4 === 2 && index % 2 === 0) ||
      /2027-01-1[01]/.test(date);
    return time && !off ? [shift(`${date} ${time}`, hours)] : [];
  });
  return [
    telAviv,
    workplace(
      'cafe',
      name,
      {
        hourlyRate: 4600,
        travelAmount: 1600,
        weeklyRest: { mode: 'sky' },
        pensionBase: 'gross',
        restOvertime: 'multiplied',
      },
      { startDate: '2026-01-01' },
    ),
    newAbsence({
      ...saved,
      id: 'flu',
      workplaceId: 'cafe',
      type: 'sick',
      from: '2027-01-10',
      to: '2027-01-11',
    }),
    ...shifts,
  ];
}
