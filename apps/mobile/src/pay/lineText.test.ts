import { HOUR, dayOfDate, instantOn, payslipOf } from '@shiftpay/engine';
import { newAbsence, newShift, newWorkplace, toRecordSet } from '@shiftpay/records';

import { setLanguage } from '../messages';
import { deductedLines, earnedLines, workingText } from './lineText';

const workplaceId = 'cafe';
const set = { hourlyRate: 4000, travelAmount: 2000, travelPassCap: 5000 };
const shifts = ['04', '05', '06'].map((day) => {
  const start = instantOn(dayOfDate(`2026-01-${day}`), 8 * HOUR);
  return newShift({ id: day, workplaceId, start, end: start + 8 * HOUR });
});
const records = toRecordSet([
  newWorkplace({ id: workplaceId, name: 'Cafe', terms: [{ from: null, set }], createdAt: 0 }),
  newAbsence({
    id: 'flu',
    workplaceId,
    type: 'sick',
    from: '2026-01-11',
    to: '2026-01-13',
    dayAmount: 30_000,
  }),
  ...shifts,
]);

// Gross is 960 for hours, 300 for sick days and 50 for travel. Credits are 2.25 x 242, and 35% of 78.60.
test.each([
  ['hours', '24:00 (24.00) hours at ₪40.00'],
  ['sickPay', '1 day at 0% of ₪300.00 + 2 days at 50% of ₪300.00'],
  ['dailyTravel', '3 days at ₪20.00 · capped at a monthly pass'],
  ['incomeTax', '₪131.00 by the brackets, less credits of ₪572.01'],
  ['nationalInsurance', '1.04% of ₪1,310.00'],
])('the working of %s leads to its amount', (id, text) => {
  setLanguage('en');
  const slip = payslipOf(records, workplaceId, '2026-01', 0);
  const line = [...earnedLines(slip), ...deductedLines(slip)].find((figure) => figure.id === id);
  expect(workingText(line).replace(/[\u2066-\u2069]/g, '')).toBe(text);
});
