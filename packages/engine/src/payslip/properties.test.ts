import { newShift } from '@shiftpay/records';
import fc from 'fast-check';

import { totalOf, weeklyRests, withheldLines } from '..';
import { JOB, at, secondsByPercent, slipOf, worker } from '../testing/worker';

const settings = { seed: 7, numRuns: 150 };
const SUNDAY = at('2027-01-03 00:00');
const DAY_MINUTES = 1440;

/** Three weeks with at most one shift a date, in minutes from Sunday, and 8 hours between days. */
const plans = fc
  .array(fc.option(fc.tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 2, max: 900 }))), {
    minLength: 21,
    maxLength: 21,
  })
  .map((days) => {
    const plan = [];
    days.forEach((day, index) => {
      const start = day && index * DAY_MINUTES + day[0];
      if (day && start >= (plan.at(-1)?.[1] ?? -480) + 480) plan.push([start, start + day[1]]);
    });
    return plan;
  });

const shiftsOf = (plan) =>
  plan.map(([from, to]) =>
    newShift({
      id: `s${from}`,
      workplaceId: JOB,
      start: SUNDAY + from * 60,
      end: SUNDAY + to * 60,
    }),
  );
const price = (plan, terms) => slipOf(worker(shiftsOf(plan), { terms }));

/** Minute by minute, for a rest from Friday 16:00 to Sunday 04:00. */
function naiveSeconds(plan) {
  const seconds = {};
  const regularByWeek = [0, 0, 0];
  for (const [from, to] of plan) {
    const minutes = Array.from({ length: to - from }, (_, index) => from + index);
    const day = Math.floor(from / DAY_MINUTES);
    const week = Math.floor(day / 7);
    const night = minutes.filter((minute) => (minute + 120) % DAY_MINUTES < 480).length >= 120;
    const standard = night || day % 7 === 5 ? 420 : 516;
    let [regular, overtime] = [0, 0];
    for (const minute of minutes) {
      let percent = 100;
      if (regular < standard && regularByWeek[week] < 2520) {
        regular++;
        regularByWeek[week]++;
      } else percent = overtime++ < 120 ? 125 : 150;
      const ofWeek = minute % (7 * DAY_MINUTES);
      if (ofWeek >= 5 * DAY_MINUTES + 960 || ofWeek < 240) percent *= 1.5;
      seconds[percent] = (seconds[percent] ?? 0) + 60;
    }
  }
  return seconds;
}

test('every second is rated once, as a naive calculator rates it', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      expect(secondsByPercent(price(plan, { weeklyRest: weeklyRests.guarding }))).toEqual(
        naiveSeconds(plan),
      );
    }),
    settings,
  );
});

test('neither the order of records nor cutting shifts in two changes the pay', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const cut = plan.flatMap(([from, to]) => [
        [from, (from + to) >> 1],
        [(from + to) >> 1, to],
      ]);
      const { gross, net } = price(plan);
      expect(price(cut.reverse())).toMatchObject({ gross, net });
    }),
    settings,
  );
});

test('a higher rate never pays less, and the shown lines add up', () => {
  fc.assert(
    fc.property(plans, fc.integer({ min: 1, max: 999_999 }), (plan, hourlyRate) => {
      const slip = price(plan, { hourlyRate, travelAmount: 2260 });
      expect(
        price(plan, { hourlyRate: hourlyRate + 1, travelAmount: 2260 }).gross,
      ).toBeGreaterThanOrEqual(slip.gross);
      expect(totalOf([...slip.hours, ...slip.travel]) - totalOf(withheldLines(slip))).toBe(
        slip.net,
      );
    }),
    settings,
  );
});
