// An employer's way under each cause, given the job and a way to pick at random.
import { dayFromDate, dateOf, holidays, weekday } from '../../testing/almanac';
import { meanestClock, meanestWay, saturdayNights } from './payroll';

const daysOf = ({ first, end }) => Array.from({ length: end - first }, (_, index) => first + index);

/** All such days, or one of the month's. */
function some(job, pick, isSuch) {
  const one = pick(daysOf(job).filter(isSuch));
  return pick([() => true, (day) => day === one]);
}

export const grossFaults = {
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
  missedSabbath: (job, pick) => ({ missesSabbath: some(job, pick, (day) => weekday(day) === 6) }),
  missedHoliday: (job, pick) => ({ missesHoliday: some(job, pick, (day) => holidays.has(day)) }),
  breaksNotTaken: (_, pick) => ({ breaks: pick([30, 30, 45, 60]) }),
  minutesAsDecimals: () => ({ decimals: true }),
  missingTravel: () => ({ mostTravel: 0 }),
};

export const deductionFaults = {
  insuranceNotOwed: () => ({ insuresMinor: true }),
  topRateTax: () => ({ secondJob: true }),
};

const leeway = [-1800, -1260, -600, -240, 0, 300, 900, 1800];

export const grossMethods = {
  addedRestRates: () => ({ added: true }),
  skyEdges: (_, pick) => {
    const byWeek = [0, 1, 2].map(() => [pick(leeway), pick(leeway)]);
    return { edges: (day) => byWeek[Math.floor((day + 2) / 7) % 3] };
  },
  independenceHours: (_, pick) => ({ independence: pick(['clock', 'midnight']) }),
  nineHourDay: () => ({ nineHours: true }),
  separateDays: () => ({ separateDays: true }),
  saturdayNight: (_, pick) => ({ saturdayNight: pick(saturdayNights) }),
  lastNight: (_, pick) => ({ lastNight: pick(['split', 'later']) }),
  clocksDiffer: (job, pick) => {
    const cuts = new Map(
      job.shifts.map((shift) => {
        const [less, late] = [pick([-120, 0, 60, 120, 180, 300]), pick([0, 0.5, 1])];
        return [shift, [less * late, less * (1 - late)]];
      }),
    );
    return { clock: (shift) => cuts.get(shift) };
  },
};

export const deductionMethods = {
  pensionOnRegularPay: () => ({ regularPension: true }),
  yearToDateTax: () => ({ yearToDate: true }),
  wholeShekels: () => ({ wholeShekels: true }),
  creditPoints: (_, pick) => ({ points: pick([0, 1, 2.75, 3.25]) }),
};

/** A lawful employer whom the log or a default misdescribes, by the question that brings it out. */
export const circumstances = {
  noBreaks: grossFaults.breaksNotTaken,
  restDay: (_, pick) => ({ restDay: pick([0, 5]), ownHolidays: pick([true, false]) }),
  payMonth: ({ first }, pick) => {
    const daysIn = pick([5, 10, 15, 19, 20, 23, 25, 27]);
    return {
      period: { first: dayFromDate(dateOf(first - 1).slice(0, 7)) + daysIn, end: first + daysIn },
    };
  },
  dailyTravel: (_, pick) => ({ mostTravel: pick([9900, 13_900, 22_500, 23_600, 31_500]) }),
};

export const ways = {
  ...grossFaults,
  ...deductionFaults,
  ...grossMethods,
  ...deductionMethods,
  ...circumstances,
  meanest: (job, pick) => meanestWay(job, pick([{}, meanestClock(job)])),
};
