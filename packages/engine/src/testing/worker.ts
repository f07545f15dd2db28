import {
  defaultSettings,
  defaultTaxProfile,
  newAbsence,
  newShift,
  newWorkplace,
  toRecordSet,
  unsaved,
} from '@shiftpay/records';

import {
  changeFrom,
  dateOfNext,
  datesBetween,
  decimalText,
  instantsOf,
  parseTimeOfDay,
  payslipOf,
} from '..';

export const JOB = 'job';
export const hours = (count) => Math.round(count * 3600);
export const LATER = Date.UTC(2060, 0, 1) / 1000;

/** `2027-01-05 08:00` in Jerusalem. */
export function at(text) {
  const [date, time] = text.split(' ');
  return instantsOf(date, parseTimeOfDay(time).value)[0];
}

/** `2027-01-05 20:00 06:00 30`: date, start, end and break minutes. */
export function shift(text, more = {}) {
  const [date, from, to, breakMinutes = 0] = text.split(' ');
  const start = at(`${date} ${from}`);
  const end = to ? at(`${dateOfNext(start, parseTimeOfDay(to).value)} ${to}`) : null;
  const id = `${more.workplaceId ?? JOB}-${start}-${end}`;
  return newShift({
    id,
    workplaceId: JOB,
    start,
    end,
    breakMinutes: Number(breakMinutes),
    ...more,
  });
}

export const shiftsOn = (month, days, times, more = {}) =>
  days.map((day) => shift(`${month}-${String(day).padStart(2, '0')} ${times}`, more));

export const january = (days, times, more) => shiftsOn('2027-01', days, times, more);

/** A shift on each of these weekdays between two dates. 0 is Sunday. */
export const roster = (from, to, times, weekdays = [0, 1, 2, 3, 4], more = {}) =>
  datesBetween(from, to)
    .filter((date) => weekdays.includes(new Date(date).getUTCDay()))
    .map((date) => shift(`${date} ${times}`, more));

/** A month with this gross, in shekels, and next to no hours. */
export const earned = (month, shekels, workplaceId = JOB) =>
  shift(`${month}-15 10:00 10:01`, {
    workplaceId,
    hourlyRate: 0,
    additions: [{ label: '', amount: shekels * 100 }],
  });

export const marked = (date, rate) => ({
  ...unsaved,
  id: `mark-${date}-${rate}`,
  kind: 'markedDate',
  workplaceId: JOB,
  date,
  label: '',
  rate,
});

export const recurring = (effect, period, amount, activeFrom = '2013-01-01', activeTo = null) => ({
  ...unsaved,
  id: `${effect}-${period}-${amount}`,
  kind: 'recurringItem',
  workplaceId: JOB,
  label: effect,
  effect,
  period,
  amount,
  activeFrom,
  activeTo,
});

export const employerSlip = (lines) => ({
  ...unsaved,
  id: `slip-${lines.month}`,
  kind: 'employerSlip',
  workplaceId: JOB,
  month: '2027-01',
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
  ...lines,
});

export const absence = (type, from, to = from, more = {}) =>
  newAbsence({ id: `${type}-${from}`, workplaceId: JOB, type, from, to, ...more });

export const workplace = (terms = {}, more = {}) =>
  newWorkplace({
    id: JOB,
    name: 'Cafe',
    terms: [{ from: null, set: { hourlyRate: 4000, ...terms } }],
    ...more,
  });

/** Options for `worker`: terms that change on a date. */
export const changed = (set, from, before = {}) => ({
  job: { terms: changeFrom(workplace(before).terms, set, from) },
});

/** A worker in Tel Aviv with one workplace at 40 an hour, unless told otherwise. */
export function worker(logged, { terms, job, settings, tax, birthDate = null } = {}) {
  return toRecordSet([
    workplace(terms, job),
    { ...defaultSettings, cityCode: '5000', ...settings },
    { ...defaultTaxProfile, birthDate, terms: [{ from: null, set: tax ?? {} }] },
    ...logged.map((record) => (typeof record === 'string' ? shift(record) : record)),
  ]);
}

export const slipOf = (records, month = '2027-01', id = JOB) =>
  payslipOf(records, id, month, LATER);

export const grossOf = (logged, options, month) =>
  decimalText(slipOf(worker(logged, options), month).gross);

export function secondsByPercent(slip) {
  const seconds = {};
  for (const line of slip.hours) {
    seconds[line.payRate / 100] = (seconds[line.payRate / 100] ?? 0) + line.seconds;
  }
  return seconds;
}

export const hoursByPercent = (slip) =>
  Object.fromEntries(
    Object.entries(secondsByPercent(slip)).map(([percent, seconds]) => [percent, seconds / 3600]),
  );

/** Yes to each of the check's questions. */
export const allConfirmed = {
  noBreaks: true,
  restDay: true,
  payMonth: true,
  dailyTravel: true,
  absencePay: true,
  mainJob: true,
};
