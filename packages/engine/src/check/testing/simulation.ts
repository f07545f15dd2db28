import { newShift } from '@shiftpay/records';

import { JOB, LATER, worker } from '../../testing/worker';
import { checkSlip } from '../checkSlip';
import { allConfirmed } from '../doubts';
import { dateOf, hourOn, lowestLawful, payroll, weekday, withhold } from './payroll';

const rosters = [
  {
    days: [1, 2, 3, 4, 5, 6],
    hours: [
      [8, 17],
      [7, 16],
    ],
    saturday: [22, 30],
  },
  {
    days: [0, 1, 2, 3, 4],
    hours: [
      [8, 17],
      [8, 18.5],
      [7, 15],
      [9, 19],
    ],
  },
  {
    days: [0, 1, 2, 3, 4, 5],
    hours: [
      [7, 15],
      [6, 14.5],
      [7, 16],
    ],
  },
  {
    days: [0, 1, 3, 5, 6],
    hours: [
      [22, 30],
      [20, 30],
      [21, 31],
    ],
  },
  {
    days: [0, 1, 2, 3, 4, 6],
    hours: [
      [22, 30],
      [22, 31],
    ],
  },
  {
    days: [1, 2, 4, 5, 6],
    hours: [
      [12, 21],
      [15, 23],
      [14, 25],
      [11, 20],
    ],
  },
  {
    days: [0, 2, 3, 4, 5],
    hours: [
      [7, 11, 15, 21],
      [8, 13, 17, 22],
      [9, 17],
    ],
  },
];

/** The employer's way under each cause, given a source of random numbers. */
export const faults = {
  missingShift: (job, pick) => ({
    missing: pick(job.shifts.filter(({ day }) => day >= job.first)),
  }),
  lowerRate: (job, pick) => ({
    rate: job.raise ? job.rate : job.rate - pick([100, 150, 237, 400]),
  }),
  dailyOvertime: () => ({ noOvertime: true }),
  weeklyOvertime: () => ({ noWeekly: true }),
  nightStandard: () => ({ noNights: true }),
  eveStandard: () => ({ noEves: true }),
  missedSabbath: () => ({ missedSabbath: true }),
  missedHoliday: () => ({ missedHoliday: true }),
  breaksNotTaken: (_, pick) => ({ breaks: pick([30, 30, 45, 60]) }),
  minutesAsDecimals: () => ({ decimals: true }),
  missingTravel: () => ({ noTravel: true }),
};

const leeway = [-1800, -1260, -600, -240, 0, 300, 900, 1800];
export const methods = {
  addedRestRates: () => ({ added: true }),
  skyEdges: (_, pick) => {
    const byWeek = [0, 1, 2].map(() => [pick(leeway), pick(leeway)]);
    return { edges: (day) => byWeek[Math.floor((day + 2) / 7) % 3] };
  },
  independenceHours: (_, pick) => ({ independence: pick(['clock', 'midnight']) }),
  nineHourDay: () => ({ nineHours: true }),
  separateDays: () => ({ separateDays: true }),
  saturdayNight: () => ({ saturdayNight: true }),
  lastNight: (_, pick) => ({ lastNight: pick(['split', 'later']) }),
  clocksDiffer: (_, pick) => {
    const cuts = [0, 1, 2, 3, 4, 5, 6].map(() => pick([60, 120, 180, 300]));
    return { slowClock: (start) => cuts[start % 7] };
  },
  pensionOnRegularPay: () => ({ regularPension: true }),
  yearToDateTax: () => ({ yearToDate: true }),
  wholeShekels: () => ({ wholeShekels: true }),
  creditPoints: (_, pick) => ({ points: pick([0, 1, 2.75, 3.25]) }),
};

const lookAlikes = [
  { edges: () => [1800, -1800] },
  { saturdayNight: true },
  { lastNight: 'later' },
  { independence: 'clock' },
  { independence: 'midnight' },
];

function randomJob(pick, month) {
  const first = Date.parse(`${month}-01`) / 86_400_000;
  const end = first + new Date(Date.UTC(2026, Number(month.slice(5)), 0)).getUTCDate();
  const roster = pick(rosters);
  const [jitter, pause] = [
    pick([[0], [0, 0.25, 0.5, 0.75], [0.1, 0.35, 0.6, 0.9]]),
    pick([0, 0, 30]),
  ];
  const shifts = [];
  for (let day = first - 4; day < end; day++) {
    if (!roster.days.includes(weekday(day)) || pick([0, 0, 0, 0, 0, 0, 0, 0, 0, 1])) continue;
    const hours = (weekday(day) === 6 && roster.saturday) || pick(roster.hours);
    for (let index = 0; index < hours.length; index += 2) {
      shifts.push({
        day,
        start: hourOn(day, hours[index]),
        end: hourOn(day, hours[index + 1] + pick(jitter)),
        pause: hours.length > 2 ? 0 : pause,
      });
    }
  }
  const rate = pick([3540, 3800, 4000, 4250, 4733, 5200]);
  return {
    month,
    first,
    end,
    shifts,
    rate,
    raise: pick([null, null, { day: first + pick([0, 14]), rate: rate + 300 }]),
    fare: pick([0, 1600, 2260]),
  };
}

function recordsOf({ shifts, rate, raise, fare }) {
  const terms = [
    { from: null, set: { hourlyRate: rate, travelAmount: fare } },
    ...(raise ? [{ from: dateOf(raise.day), set: { hourlyRate: raise.rate } }] : []),
  ];
  return worker(
    shifts.map(({ start, end, pause }) =>
      newShift({ id: `s${start}`, workplaceId: JOB, start, end, breakMinutes: pause }),
    ),
    { job: { terms } },
  );
}

function slipOf(job, way, detail) {
  const paid = payroll(job, way);
  const before = payroll({ ...job, first: job.first - 4, end: job.first }, {}).gross;
  const blank = { incomeTax: null, nationalInsurance: null, healthTax: null, pension: null };
  return {
    workplaceId: JOB,
    month: job.month,
    gross: paid.gross,
    hourlyRate: null,
    additions: null,
    deductions: null,
    net: null,
    answers: {},
    // In hundredths of an hour, as payslips print them.
    hours:
      detail === 'gross'
        ? []
        : Object.entries(paid.seconds).map(([percent, seconds]) => ({
            rate: Number(percent) * 100,
            seconds: Math.round(seconds / 36) * 36,
            amount: null,
          })),
    travel: detail === 'whole' ? paid.travel : null,
    ...(detail === 'whole' ? withhold(paid, way, before) : blank),
  };
}

/** Months in which each of `causes` changes the slip, with what the check made of them. */
export function simulator(seed) {
  let state = seed;
  const pick = (items) =>
    items[Math.floor(((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * items.length)];
  const differs = (a, b) =>
    Object.keys(a).some(
      (line) =>
        typeof a[line] === 'number' && Math.abs(a[line] - b[line]) > (line === 'gross' ? 200 : 300),
    );

  function simulate(causes, detail, { every = true } = {}) {
    const months =
      causes.includes('independenceHours') && every
        ? ['04']
        : causes.includes('yearToDateTax')
          ? ['02']
          : ['01', '02', '04', '05', '06', '07', '09', '12'];
    const job = randomJob(pick, `2026-${pick(months)}`);
    const ways = causes.map((cause) => (faults[cause] ?? methods[cause])(job, pick));
    const way = Object.assign({}, ...ways);
    const without = (left) =>
      slipOf(job, Object.assign({}, ...ways.filter((one) => one !== left)), 'whole');
    if (
      every &&
      !ways.every((one) => one.wholeShekels || differs(slipOf(job, way, 'whole'), without(one)))
    )
      return simulate(causes, detail);
    // A fault whose slip is the very one that a lawful method prints is no fault that anyone could see.
    const sameAs = (lawful) =>
      JSON.stringify(payroll(job, lawful).seconds) === JSON.stringify(payroll(job, way).seconds) &&
      payroll(job, lawful).gross === payroll(job, way).gross;
    if (every && causes.every((cause) => cause in faults) && lookAlikes.some(sameAs))
      return simulate(causes, detail);
    const slip = slipOf(job, way, detail);
    const records = recordsOf(job);
    const { seconds } = payroll(job, {});
    return {
      causes,
      detail,
      slip,
      records,
      shifts: job.shifts.filter(({ day }) => day >= job.first).length,
      loggedSeconds: Object.values(seconds).reduce((a, b) => a + b, 0),
      lowest: () => lowestLawful(job),
      check: (answers = allConfirmed) => checkSlip(records, { ...slip, answers }, LATER),
    };
  }
  return { simulate, pick };
}

/** For each fault, the share of single-fault slips with hours by rate that name it first. */
export function namingRates(seed, slipsEach) {
  const { simulate, pick } = simulator(seed);
  return Object.keys(faults).map((cause) => {
    const named = Array.from(
      { length: slipsEach },
      () => simulate([cause], pick(['hours', 'whole'])).check().findings[0]?.id,
    );
    return { cause, share: named.filter((id) => id === cause).length / slipsEach };
  });
}
