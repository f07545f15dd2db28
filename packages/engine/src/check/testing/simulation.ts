import { newShift } from '@shiftpay/records';

import { dateOf, dayFromDate, hourOn, weekday } from '../../testing/almanac';
import { JOB, LATER, allConfirmed, employerSlip, worker } from '../../testing/worker';
import { checkSlip } from '../checkSlip';
import { deductionFaults, grossFaults, ways } from './employers';
import { looksLawful } from './lookAlikes';
import { payroll, printed, withhold } from './payroll';

/** Weekdays from Sunday, the hours to pick from (a split day has two pairs), and Saturday's own. */
const rosters = [
  ['123456', '8-17 7-16', '22-30 19-28'],
  ['01234', '8-17 8-18.5 7-15 9-19'],
  ['012345', '7-15 6-14.5 7-16'],
  ['01356', '22-30 20-30 21-31 19-31'],
  ['012346', '22-30 22-31'],
  ['12456', '12-21 15-23 14-25 11-20'],
  ['02345', '7-11-15-21 8-13-17-22 9-17'],
  ['013456', '16-24 17-26 4-12', '17-25 18-26'],
  ['256', '10-16 12-22'],
];

const monthsFor = { independenceHours: [4], yearToDateTax: [2], missedHoliday: [4, 5, 9] };

function randomJob(pick, causes) {
  const number = pick(monthsFor[causes[0]] ?? [1, 2, 3, 4, 5, 6, 7, 9, 10, 12]);
  const [before, first, end] = [-2, -1, 0].map((by) =>
    dayFromDate(new Date(Date.UTC(2026, number + by)).toISOString()),
  );
  const [days, usual, saturday = usual] = pick(rosters);
  const jitter = pick([[0], [0, 0.25, 0.5, 0.75], [0.1, 0.35, 0.6, 0.9]]);
  const pause = pick([0, 0, 30]);
  const shifts = [];
  for (let day = before; day < end; day++) {
    if (!days.includes(weekday(day)) || pick([0, 0, 0, 0, 0, 0, 0, 0, 0, 1])) continue;
    const hours = pick((weekday(day) === 6 ? saturday : usual).split(' '))
      .split('-')
      .map(Number);
    for (let index = 0; index < hours.length; index += 2) {
      const [start, stop] = [
        hourOn(day, hours[index]),
        hourOn(day, hours[index + 1] + pick(jitter)),
      ];
      // Two shifts are never so close that they could be one day's.
      if (index === 0 && start < (shifts.at(-1)?.end ?? 0) + 4 * 3600) break;
      shifts.push({ day, start, end: stop, pause: hours.length > 2 ? 0 : pause });
    }
  }
  const rate = pick([3540, 3800, 4000, 4250, 4733, 5200]);
  return {
    month: dateOf(first).slice(0, 7),
    before,
    first,
    end,
    shifts,
    rate,
    raise: pick([null, null, { day: first + pick([0, 14]), rate: rate + 300 }]),
    fare: pick([0, 1600, 2260]),
    minor: causes.includes('insuranceNotOwed') || pick([0, 0, 0, 0, 0, 0, 0, 1]) === 1,
  };
}

function recordsOf({ shifts, rate, raise, fare, minor }, loggedFrom) {
  const terms = [
    { from: null, set: { hourlyRate: rate, travelAmount: fare } },
    ...(raise ? [{ from: dateOf(raise.day), set: { hourlyRate: raise.rate } }] : []),
  ];
  return worker(
    shifts
      .filter(({ day }) => day >= loggedFrom)
      .map(({ start, end, pause }) =>
        newShift({ id: `s${start}`, workplaceId: JOB, start, end, breakMinutes: pause }),
      ),
    { job: { terms }, birthDate: minor ? '2009-06-01' : null },
  );
}

function slipOf(job, way, detail) {
  const paid = payroll(job, way);
  const hours = Object.entries(paid.seconds).map(([percent, seconds]) => ({
    rate: Number(percent) * 100,
    seconds: printed(seconds),
    amount: null,
  }));
  const before =
    way.yearToDate && payroll(job, { period: { first: job.before, end: job.first } }).gross;
  return employerSlip({
    month: job.month,
    gross: paid.gross,
    ...(detail !== 'gross' && { hours }),
    ...(detail === 'whole' && {
      travel: paid.travel,
      ...withhold(paid, way, { before, minor: job.minor }),
    }),
  });
}

const differs = (a, b) =>
  Object.keys(a).some((line) => typeof a[line] === 'number' && Math.abs(a[line] - b[line]) > 300);

/**
 * Makes months with an employer's slip, of which `detail` is typed: gross, hours, or the whole.
 * With `every`, each of the causes changes the slip.
 */
export function simulator(seed) {
  let state = (seed * 7919) % 2_147_483_647;
  const pick = (items) =>
    items[Math.floor(((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * items.length)];

  function simulate(causes, detail, { every = true } = {}) {
    const job = randomJob(pick, causes);
    const parts = causes.map((cause) => ways[cause](job, pick));
    const wayOf = (some) => Object.assign({ paysAsPrinted: job.shifts.length % 2 === 0 }, ...some);
    const way = wayOf(parts);
    const matters = (part) =>
      part.wholeShekels
        ? !job.minor
        : differs(
            slipOf(job, way, 'whole'),
            slipOf(job, wayOf(parts.filter((one) => one !== part)), 'whole'),
          );
    if (every && !parts.every(matters)) return simulate(causes, detail);
    const slip = slipOf(job, way, detail);
    const records = recordsOf(job, job.before);
    return {
      job,
      slip,
      looksLawful: () => looksLawful(job, way, parts[0]),
      check: (answers = allConfirmed) => checkSlip(records, { ...slip, answers }, LATER),
      /** For a worker who began to log in this month. */
      checkFirstMonth: (answers) =>
        checkSlip(recordsOf(job, job.first), { ...slip, answers }, LATER),
    };
  }
  return { simulate, pick };
}

/**
 * For each fault, the share of slips with hours by rate that name it first. A slip that a lawful
 * method prints as well must be called lawful, so those are counted apart, as `lookAlikes`.
 */
export function namingRates(seed, slipsEach) {
  const { simulate, pick } = simulator(seed);
  return Object.keys({ ...grossFaults, ...deductionFaults }).map((cause) => {
    let [named, lookAlikes] = [0, 0];
    for (let count = 0; count < slipsEach; count++) {
      const month = simulate([cause], cause in grossFaults ? pick(['hours', 'whole']) : 'whole');
      const { verdict, findings } = month.check();
      if (findings[0]?.id === cause) named++;
      else if (verdict === 'explained' && month.looksLawful()) lookAlikes++;
    }
    return { cause, share: named / (slipsEach - lookAlikes), lookAlikes };
  });
}
