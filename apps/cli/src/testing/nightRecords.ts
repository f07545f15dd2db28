import { defaultSettings, newShift, newWorkplace } from '@shiftpay/records';

const start = Date.parse('2027-01-05T20:00+02:00') / 1000;
export const nightShift = newShift({
  id: 'night',
  workplaceId: 'cafe',
  start,
  end: start + 36_000,
});

/** What the app holds for the shift in `NIGHT`. */
export const nightRecords = [
  { ...defaultSettings, cityCode: '5000' },
  newWorkplace({ id: 'cafe', name: 'Cafe', terms: [{ from: null, set: { hourlyRate: 4000 } }] }),
  nightShift,
];
