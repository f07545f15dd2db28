// An employer's payroll, written apart from the engine's. A `way` is how this employer does things.
import { HOUR, holidays, hourOn, sky, weekday } from '../../testing/almanac';

const keepsHoliday = (day, way) =>
  holidays.has(day) && (!way.ownHolidays || holidays.get(day) === 'independence');
const isRestDay = (day, way) => weekday(day) === (way.restDay ?? 6);

function restSpans(day, way) {
  const paysRest = (one) => isRestDay(one, way) && !way.missesSabbath?.(one);
  const paysHoliday = (one) => keepsHoliday(one, way) && !way.missesHoliday?.(one);
  const byDate = (one) => [hourOn(one, 0), hourOn(one, 24)];
  const bySky = (one) => {
    const [entry, exit] = way.edges?.(one) ?? [0, 0];
    // Between two rest days in a row there is no edge to move.
    const follows = paysHoliday(one - 1) || (way.restDay === undefined && paysRest(one - 1));
    return [sky.entry(one) + (follows ? -HOUR : entry), sky.exit(one) + exit];
  };
  const ofHoliday = (one) => {
    const hours = holidays.get(one) === 'independence' && way.independence;
    if (hours === 'clock') return [hourOn(one - 1, 20), hourOn(one, 20)];
    return hours === 'midnight' ? byDate(one) : bySky(one);
  };
  const near = [day, day + 1];
  return [
    ...near.filter(paysRest).map(way.restDay === undefined ? bySky : byDate),
    ...near.filter(paysHoliday).map(ofHoliday),
  ];
}

function paidParts(shift, way) {
  const { start, end, pause } = shift;
  const minutes = pause || (way.breaks && end - start > 6 * HOUR ? way.breaks : 0);
  const lost = way.decimals ? Math.floor(((end - start - minutes * 60) % HOUR) / 60) * 24 : 0;
  const [late, early] = way.clock?.(shift) ?? [0, 0];
  const [from, to] = [start + late, end - lost - early];
  const middle = Math.floor((from + to) / 2);
  return minutes
    ? [
        [from, middle - minutes * 30],
        [middle + minutes * 30, to],
      ]
    : [[from, to]];
}

function workDays(shifts, way) {
  const days = [];
  for (const shift of shifts.filter((one) => one !== way.missing)) {
    const last = days.at(-1);
    const gap = last && shift.start - last.end;
    const split = last?.day === shift.day && gap < 8 * HOUR && !way.separateDays;
    if (!(last && (gap <= 3 * HOUR || split)))
      days.push({ day: shift.day, start: shift.start, parts: [] });
    days.at(-1).parts.push(...paidParts(shift, way));
    days.at(-1).end = shift.end;
  }
  return days;
}

function standardOf({ day, parts }, way, minor) {
  if (way.noOvertime) return Infinity;
  const atNight = [day - 1, day]
    .flatMap((eve) =>
      parts.map(([start, end]) =>
        Math.max(0, Math.min(end, hourOn(eve, 30)) - Math.max(start, hourOn(eve, 22))),
      ),
    )
    .reduce((a, b) => a + b);
  if (atNight >= 2 * HOUR && !way.noNights) return 7 * HOUR;
  if ((isRestDay(day + 1, way) || keepsHoliday(day + 1, way)) && !way.noEves) return 7 * HOUR;
  return (minor ? 8 : way.nineHours ? 9 : 8.6) * HOUR;
}

/** From when an employer may count a Saturday's shift in the next week. */
export const saturdayNights = [
  (day) => Math.min(sky.exit(day), hourOn(day, 20)),
  (day) => Math.min(sky.exit(day) - HOUR / 2, hourOn(day, 18)),
  (day) => sky.exit(day),
];

/** In hundredths of an hour, as payslips print them. */
export const printed = (seconds) => Math.round(seconds / 36) * 36;

/** Hours by percentage, travel and gross, in agorot. */
export function payroll({ shifts, rate, raise, fare, minor, ...job }, way) {
  const { first, end } = way.period ?? job;
  const inMonth = (day) => day >= first && day < end;
  const [seconds, amounts, regularByWeek] = [{}, {}, {}];
  const dates = new Set();
  let regularPay = 0;
  for (const workDay of workDays(
    shifts.filter(({ day }) => day > first - 10),
    way,
  )) {
    const { day, parts } = workDay;
    const saturdayNight =
      weekday(day) === 6 && workDay.start >= (way.saturdayNight?.(day) ?? Infinity);
    const week = day - weekday(day) + (saturdayNight ? 7 : 0);
    const length = parts.reduce((sum, [from, to]) => sum + to - from, 0);
    const weekLeft =
      way.noWeekly || way.noOvertime
        ? Infinity
        : (minor ? 40 : 42) * HOUR - (regularByWeek[week] ?? 0);
    const regular = Math.min(length, standardOf(workDay, way, minor), weekLeft);
    regularByWeek[week] = (regularByWeek[week] ?? 0) + regular;

    const midnight = hourOn(day, 24);
    const lastNight =
      [first, end].includes(day + 1) && workDay.end > midnight ? way.lastNight : undefined;
    if (inMonth(lastNight === 'later' ? day + 1 : day)) dates.add(day);
    const rests = restSpans(day, way);
    const hourly = way.rate ?? (raise && day >= raise.day ? raise.rate : rate);
    let worked = 0;
    for (const [from, to] of parts) {
      const cuts = [
        to,
        midnight,
        from + regular - worked,
        from + regular + 2 * HOUR - worked,
        ...rests.flat(),
      ]
        .filter((cut) => cut > from && cut <= to)
        .sort((a, b) => a - b);
      cuts.forEach((cut, index) => {
        const start = cuts[index - 1] ?? from;
        const overtime = worked < regular ? 100 : worked < regular + 2 * HOUR ? 125 : 150;
        const resting = rests.some(([entry, exit]) => entry <= start && start < exit);
        const percent = !resting ? overtime : way.added ? overtime + 50 : overtime * 1.5;
        const movedOn = lastNight === 'later' || (lastNight === 'split' && start >= midnight);
        worked += cut - start;
        if (cut === start || !inMonth(movedOn ? day + 1 : day)) return;
        seconds[percent] = (seconds[percent] ?? 0) + cut - start;
        amounts[percent] = (amounts[percent] ?? 0) + ((cut - start) * hourly * percent) / 360_000;
        if (overtime === 100) regularPay += ((cut - start) * hourly) / HOUR;
      });
    }
  }
  const pay = Object.entries(amounts).reduce(
    (sum, [percent, amount]) =>
      sum + amount * (way.paysAsPrinted ? printed(seconds[percent]) / seconds[percent] : 1),
    0,
  );
  const travel = Math.min(dates.size * fare, way.mostTravel ?? Infinity);
  return { seconds, travel, regularPay, gross: Math.round(pay) + travel };
}

/** By the tables of 2026, for pay under 19,000 a month. `before` is the year's one earlier month. */
export function withhold({ gross, regularPay }, way, { before, minor }) {
  const band = (pay, from, to, share) => Math.max(0, Math.min(pay, to) - from) * share;
  const tax = (pay, deposit, months) =>
    Math.max(
      0,
      band(pay, 0, 701_000 * months, 0.1) +
        band(pay, 701_000 * months, 1_006_000 * months, 0.14) +
        band(pay, 1_006_000 * months, Infinity, 0.2) -
        (way.points ?? 2.25) * 24_200 * months -
        0.35 * Math.min(deposit, 67_900 * months),
    );
  const pensionShare = minor ? 0 : 0.06;
  const pension = pensionShare * (way.regularPension ? regularPay : gross);
  const reducedUpTo = way.secondJob ? 0 : 770_300;
  const insurance = (reduced, full) =>
    minor && !way.insuresMinor
      ? 0
      : band(gross, 0, reducedUpTo, reduced) + band(gross, reducedUpTo, Infinity, full);
  const mainJobTax = way.yearToDate
    ? tax(gross + before, pension + pensionShare * before, 2) -
      tax(before, pensionShare * before, 1)
    : tax(gross, pension, 1);
  const lines = {
    incomeTax: way.secondJob ? 0.47 * gross : mainJobTax,
    nationalInsurance: insurance(0.0104, 0.07),
    healthTax: insurance(0.0323, 0.0517),
    pension,
  };
  const unit = way.wholeShekels ? 100 : 1;
  return Object.fromEntries(
    Object.entries(lines).map(([name, amount]) => [name, Math.round(amount / unit) * unit]),
  );
}

const cheapest = (job, ways) =>
  ways.map((way) => ({ way, gross: payroll(job, way).gross })).sort((a, b) => a.gross - b.gross)[0]
    .way;

/** The mix of lawful methods that pays least. */
export function meanestWay(job, given = {}) {
  const choices = {
    nineHours: [true, false],
    separateDays: job.shifts.some(({ day }, index) => day === job.shifts[index + 1]?.day)
      ? [true, false]
      : [false],
    saturdayNight: job.shifts.some(({ day }) => weekday(day) === 6)
      ? [undefined, ...saturdayNights]
      : [undefined],
    lastNight: [undefined, 'split', 'later'],
    independence: job.month === '2026-04' ? [undefined, 'clock', 'midnight'] : [undefined],
  };
  const ways = Object.entries(choices).reduce(
    (all, [name, values]) =>
      all.flatMap((way) => values.map((value) => ({ ...way, [name]: value }))),
    [{ ...given, added: true, edges: () => [1800, -1800] }],
  );
  return cheapest(job, ways);
}

/** Takes five minutes off whichever end of a shift is worth more. */
export function meanestClock(job) {
  const ends = [
    [300, 0],
    [0, 300],
  ].map((cut) => ({ clock: () => cut, period: { first: 0, end: Infinity } }));
  const cuts = new Map(
    job.shifts.map((shift) => [shift, cheapest({ ...job, shifts: [shift] }, ends).clock()]),
  );
  return { clock: (shift) => cuts.get(shift) };
}
