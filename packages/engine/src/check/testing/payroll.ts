// An employer's payroll, written apart from the engine's. Only the sun's times are taken from it.
import { restWindowsOn } from '../../hours/job';
import { JOB, at, worker } from '../../testing/worker';

const HOUR = 3600;
const sky = worker([]);

function remembered(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key);
}

/** Days are counted from 1970. */
export const dateOf = (day) => new Date(day * 86_400_000).toISOString().slice(0, 10);
export const weekday = (day) => (day + 4) % 7;
const noonOf = remembered((day) => at(`${dateOf(day)} 12:00`));
const midnightOf = remembered((day) => at(`${dateOf(day)} 00:00`));
const sixOf = remembered((day) => at(`${dateOf(day)} 06:00`));
export const hourOn = (day, hour) => noonOf(day) + Math.round((hour - 12) * HOUR);
const restDay = remembered((day) =>
  restWindowsOn(sky, JOB, dateOf(day)).filter(
    ({ start, end }) => start < noonOf(day) && noonOf(day) < end,
  ),
);

function restSpans(day, way) {
  return [day, day + 1].flatMap((near) =>
    restDay(near)
      .filter(({ reason }) => !(reason === 'weeklyRest' ? way.missedSabbath : way.missedHoliday))
      .map(({ start, end, reason }) => {
        if (reason === 'independence' && way.independence === 'clock')
          return [hourOn(near - 1, 20), hourOn(near, 20)];
        if (reason === 'independence' && way.independence === 'midnight')
          return [midnightOf(near), midnightOf(near + 1)];
        const [entry, exit] = way.edges?.(near) ?? [0, 0];
        // Between two rest days in a row there is no edge to move.
        return [restDay(near - 1).length > 0 ? start - HOUR : start + entry, end + exit];
      }),
  );
}

function paidParts({ start, end, pause }, way) {
  const minutes = pause || (way.breaks && end - start > 6 * HOUR ? way.breaks : 0);
  const lost = way.decimals ? Math.floor(((end - start - minutes * 60) % HOUR) / 60) * 24 : 0;
  const stop = end - lost - (way.slowClock?.(start) ?? 0);
  const middle = Math.floor((start + stop) / 2);
  return minutes
    ? [
        [start, middle - minutes * 30],
        [middle + minutes * 30, stop],
      ]
    : [[start, stop]];
}

function workDays(shifts, way) {
  const days = [];
  for (const shift of shifts.filter((one) => one !== way.missing)) {
    const last = days.at(-1);
    const gap = last && shift.start - last.parts.at(-1)[1];
    const split = last?.day === shift.day && gap < 8 * HOUR && !way.separateDays;
    if (last && (gap <= 3 * HOUR || split)) last.parts.push(...paidParts(shift, way));
    else days.push({ day: shift.day, parts: paidParts(shift, way) });
  }
  return days;
}

function standardOf({ day, parts }, way) {
  if (way.noOvertime) return Infinity;
  const atNight = [
    [hourOn(day - 1, 22), sixOf(day)],
    [hourOn(day, 22), sixOf(day + 1)],
  ]
    .flatMap(([from, to]) =>
      parts.map(([start, end]) => Math.max(0, Math.min(end, to) - Math.max(start, from))),
    )
    .reduce((a, b) => a + b);
  if (atNight >= 2 * HOUR && !way.noNights) return 7 * HOUR;
  if (restDay(day + 1).length > 0 && !way.noEves) return 7 * HOUR;
  return way.nineHours ? 9 * HOUR : 8.6 * HOUR;
}

/** Hours by percentage, travel and gross, in agorot, for the days from `first` until `end`. */
export function payroll({ shifts, first, end, rate, raise, fare }, way) {
  const seconds = {};
  const regularByWeek = {};
  const dates = new Set();
  let [pay, regularPay] = [0, 0];
  for (const workDay of workDays(shifts, way)) {
    const { day, parts } = workDay;
    const saturdayNight = way.saturdayNight && weekday(day) === 6 && parts[0][0] >= hourOn(day, 20);
    const week = day - weekday(day) + (saturdayNight ? 7 : 0);
    const length = parts.reduce((sum, [from, to]) => sum + to - from, 0);
    const weekLeft =
      way.noWeekly || way.noOvertime ? Infinity : 42 * HOUR - (regularByWeek[week] ?? 0);
    const regular = Math.min(length, standardOf(workDay, way), weekLeft);
    regularByWeek[week] = (regularByWeek[week] ?? 0) + regular;

    const midnight = midnightOf(day + 1);
    const lastNight =
      [first, end].includes(day + 1) && parts.at(-1)[1] > midnight ? way.lastNight : undefined;
    const inMonth = (paidOn) => paidOn >= first && paidOn < end;
    if (inMonth(lastNight === 'later' ? day + 1 : day))
      dates.add(lastNight === 'later' ? -day : day);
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
        worked += cut - start;
        if (
          cut === start ||
          !inMonth(
            lastNight === 'later' || (lastNight === 'split' && start >= midnight) ? day + 1 : day,
          )
        )
          return;
        seconds[percent] = (seconds[percent] ?? 0) + cut - start;
        pay += ((cut - start) * hourly * percent) / 360_000;
        if (overtime === 100) regularPay += ((cut - start) * hourly) / HOUR;
      });
    }
  }
  const travel = way.noTravel ? 0 : dates.size * fare;
  return { seconds, travel, regularPay, gross: Math.round(pay) + travel };
}

/** By the tables of 2026, for pay under 19,000 a month. `before` is the year's one earlier month. */
export function withhold({ gross, regularPay }, way, before) {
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
  const pension = 0.06 * (way.regularPension ? regularPay : gross);
  const lines = {
    incomeTax: way.yearToDate
      ? tax(gross + before, pension + 0.06 * before, 2) - tax(before, 0.06 * before, 1)
      : tax(gross, pension, 1),
    nationalInsurance: band(gross, 0, 770_300, 0.0104) + band(gross, 770_300, Infinity, 0.07),
    healthTax: band(gross, 0, 770_300, 0.0323) + band(gross, 770_300, Infinity, 0.0517),
    pension,
  };
  const unit = way.wholeShekels ? 100 : 1;
  return Object.fromEntries(
    Object.entries(lines).map(([name, amount]) => [name, Math.round(amount / unit) * unit]),
  );
}

/** The least that any mix of the lawful methods pays, and the same with five minutes off each shift. */
export function lowestLawful(job) {
  const choices = {
    nineHours: [true, false],
    separateDays: [true, false],
    saturdayNight: [true, false],
    lastNight: [undefined, 'split', 'later'],
    independence: job.month === '2026-04' ? [undefined, 'clock', 'midnight'] : [undefined],
  };
  const ways = Object.entries(choices).reduce(
    (all, [name, values]) =>
      all.flatMap((way) => values.map((value) => ({ ...way, [name]: value }))),
    [{ added: true, edges: () => [1800, -1800] }],
  );
  const [way, gross] = ways
    .map((one) => [one, payroll(job, one).gross])
    .sort((a, b) => a[1] - b[1])[0];
  const cameLate = {
    ...job,
    shifts: job.shifts.map((shift) => ({ ...shift, start: shift.start + 300 })),
  };
  return {
    gross,
    withSlowClock: Math.min(
      payroll(job, { ...way, slowClock: () => 300 }).gross,
      payroll(cameLate, way).gross,
    ),
  };
}
