import {
  expectedEnd,
  likelyShifts,
  repeatRotation,
  seemsForgotten,
  startPlanned,
  stopClock,
  usualShiftsOf,
} from '..';
import { JOB, absence, at, hours, shift, shiftsOn, worker } from '../testing/worker';

const now = at('2027-01-20 07:00');
const records = worker([
  ...shiftsOn('2027-01', [5, 12], '22:00 06:00'),
  ...shiftsOn('2027-01', [3, 10], '07:00 15:00 30'),
  shift('2027-01-17 06:56 15:07 30'),
]);
const usuals = usualShiftsOf(records, JOB, now);

test('usual shifts are learned, the commonest first, however the clock wandered', () => {
  expect(usuals).toMatchObject([
    { start: hours(7), end: hours(15), breakMinutes: 30 },
    { start: hours(22), end: hours(6) },
  ]);
});

test('a hidden one is not learned again', () => {
  const hidden = {
    workplaceId: JOB,
    start: hours(7),
    end: hours(15),
    breakMinutes: 0,
    hidden: true,
  };
  expect(usualShiftsOf({ ...records, usualShifts: [hidden] }, JOB, now)).toMatchObject([
    { start: hours(22) },
  ]);
});

test("on Wednesday morning the likely shift is Tuesday's night", () => {
  expect(likelyShifts(records, usuals, now)[0].placed).toMatchObject({
    start: at('2027-01-19 22:00'),
    end: at('2027-01-20 06:00'),
  });
});

test('a week repeats by the clock face, around taken times and absences', () => {
  const logged = worker([
    shift('2027-03-16 22:00 06:00'),
    shift('2027-04-06 23:00 01:00'),
    absence('vacation', '2027-03-23'),
  ]);
  expect(
    repeatRotation(
      logged,
      { workplaceId: JOB, from: '2027-03-14', days: 7, until: '2027-04-10' },
      now,
    ),
  ).toMatchObject([{ start: at('2027-03-30 22:00'), end: at('2027-03-31 06:00') }]);
});

test('a clock-in takes the place of a planned shift, but not of one that is nearly over', () => {
  const planned = shift('2027-01-20 08:00 16:00');
  expect(startPlanned([planned], JOB, at('2027-01-20 07:50'))).toMatchObject({
    id: planned.id,
    end: null,
    plannedEnd: planned.end,
  });
  expect(startPlanned([planned], JOB, at('2027-01-20 15:50'))).toBeUndefined();
});

test('a forgotten clock offers the usual end, and drops later breaks', () => {
  const running = shift('2027-01-20 07:05', {
    breaks: [{ start: at('2027-01-20 18:00'), end: null, paid: false }],
  });
  const end = expectedEnd(running, usuals);
  expect(end).toBe(at('2027-01-20 15:00'));
  expect([18, 20].map((hour) => seemsForgotten(running, end, at(`2027-01-20 ${hour}:00`)))).toEqual(
    [false, true],
  );
  expect(stopClock(running, end).breaks).toEqual([]);
});
