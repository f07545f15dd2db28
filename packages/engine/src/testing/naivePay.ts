// The pay rules read literally, a minute at a time.
import { DAY, HOUR, MINUTE, holidays, sky, weekday, zonedOffset } from './almanac';

const face = (instant) => instant + zonedOffset(instant);
const dayOf = (instant) => Math.floor(face(instant) / DAY);
const within = (time, from, to) =>
  from < to ? time >= from && time < to : time >= from || time < to;

function isRest(instant, rest) {
  const day = dayOf(instant);
  const bySky = (restDay, end = sky.exit(restDay)) =>
    sky.entry(restDay) <= instant && instant < end;
  if ([day, day + 1].some((near) => holidays.has(near) && bySky(near))) return true;
  if (rest.mode === 'fixed')
    return within(weekday(day) * DAY + (face(instant) % DAY), rest.start, rest.end);
  return [day - 1, day, day + 1].some(
    (near) =>
      weekday(near) === 6 &&
      bySky(near, rest.mode === '36h' ? sky.entry(near) + 36 * HOUR : undefined),
  );
}

function workDaysOf({ shifts, terms }) {
  const days = [];
  for (const { start, end, breakMinutes } of shifts) {
    const middle = (start + end) / 2;
    const last = days.at(-1);
    const gap = last && start - last.end;
    const joins =
      last &&
      start - last.start < DAY &&
      (gap <= 3 * HOUR || (gap < 8 * HOUR && dayOf(middle) === last.day));
    if (!joins) days.push({ day: dayOf(start), start, minutes: [] });
    days.at(-1).end = end;
    for (let minute = start; minute < end; minute += MINUTE) {
      const onBreak = minute >= middle - breakMinutes * 30 && minute < middle + breakMinutes * 30;
      if (terms.paidBreaks || !onBreak) days.at(-1).minutes.push(minute);
    }
  }
  return days;
}

/** For each pay month, its seconds by percentage and its unrounded gross in agorot. */
export function naivePay(log) {
  const {
    hourlyRate,
    dailyStandard = 8.6 * HOUR,
    eveStandard = 7 * HOUR,
    weeklyStandard = 42 * HOUR,
    shortWeekday,
    nightSupplement,
    restRate = 15_000,
    restOvertime,
    weeklyRest = { mode: 'sky' },
    travelAmount = 0,
  } = log.terms;
  const isMinor = (day) =>
    log.birthDate !== null &&
    day * DAY * 1000 < Date.parse(log.birthDate.replace(/^\d+/, (year) => Number(year) + 18));
  const restDay =
    weeklyRest.mode === 'fixed' && weeklyRest.start % DAY === 0 ? weeklyRest.start / DAY : 6;
  const months = {};
  const regularByWeek = {};
  const travelled = new Set();
  for (const { day, minutes } of workDaysOf(log)) {
    const date = new Date(day * DAY * 1000);
    if (log.payMonthStart > 1 && date.getUTCDate() >= log.payMonthStart)
      date.setUTCMonth(date.getUTCMonth() + 1, 1);
    const month = (months[date.toISOString().slice(0, 7)] ??= { seconds: {}, gross: 0 });
    if (!travelled.has(day)) month.gross += travelAmount;
    travelled.add(day);

    const night =
      minutes.filter((minute) => within(face(minute) % DAY, 22 * HOUR, 6 * HOUR)).length >= 120;
    const eve = weekday(day + 1) === restDay || holidays.has(day + 1);
    const standard = Math.min(
      ...[
        dailyStandard,
        night && 7 * HOUR,
        eve && eveStandard,
        weekday(day) === shortWeekday && 7.6 * HOUR,
        isMinor(day) && 8 * HOUR,
      ].filter(Boolean),
    );
    const sunday = day - weekday(day);
    const week = weeklyStandard === null ? Infinity : isMinor(sunday) ? 40 * HOUR : weeklyStandard;
    regularByWeek[sunday] ??= 0;
    let [regular, overtime] = [0, 0];
    for (const minute of minutes) {
      let percent = 100;
      if (regular < standard && regularByWeek[sunday] < week) {
        regular += MINUTE;
        regularByWeek[sunday] += MINUTE;
      } else percent = overtime++ < 120 ? 125 : 150;
      const base =
        nightSupplement && within(face(minute) % DAY, nightSupplement.start, nightSupplement.end)
          ? 1 + nightSupplement.rate / 10_000
          : 1;
      // The sun does not keep to whole minutes.
      const step = isRest(minute, weeklyRest) === isRest(minute + 59, weeklyRest) ? MINUTE : 1;
      for (let second = minute; second < minute + MINUTE; second += step) {
        const stacked =
          restOvertime === 'added' ? percent + restRate / 100 - 100 : (percent * restRate) / 10_000;
        const paid = isRest(second, weeklyRest) ? stacked : percent;
        month.seconds[paid] = (month.seconds[paid] ?? 0) + step;
        month.gross += (step * hourlyRate * base * paid) / 100 / HOUR;
      }
    }
  }
  return months;
}
