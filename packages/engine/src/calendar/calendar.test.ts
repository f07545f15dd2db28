import {
  addDays,
  datesBetween,
  dayNameOn,
  payslipOf,
  restWeekday,
  restWindowsOn,
  searchLocalities,
  suggestedDates,
  weeklyRests,
} from '..';
import { holidayDates, holidayIds } from '../testing/holidayDates';
import { skyTimes } from '../testing/skyTimes';
import { JOB, at, hours, shift, worker } from '../testing/worker';

const utc = (date, time) => Date.parse(`${date}T${time}Z`) / 1000;

function spanOf(dates, options) {
  const windows = dates.flatMap((date) => restWindowsOn(worker([], options), JOB, date));
  return [
    Math.min(...windows.map(({ start }) => start)),
    Math.max(...windows.map(({ end }) => end)),
  ];
}

test.each(skyTimes)('sky times of %s', (row) => {
  const [cityCode, days, entry, nightfall, rabbeinuTam] = row.split(' ');
  const dates = days.split(',');
  for (const [sabbathEnd, exit] of Object.entries({ nightfall, rabbeinuTam })) {
    const [start, end] = spanOf(dates, { settings: { cityCode, sabbathEnd } });
    expect(Math.abs(start - utc(addDays(dates[0], -1), entry))).toBeLessThanOrEqual(10);
    expect(Math.abs(end - utc(dates.at(-1), exit))).toBeLessThanOrEqual(10);
  }
});

test.each([
  ['earliest entry', '2026-12-05', 'start', [false, true]],
  ['latest exit', '2026-06-27', 'end', [true, false]],
])("everywhere, a shift across the year's %s is cut at it", (_, date, edge, rests) => {
  const localities = searchLocalities('');
  expect(localities.length).toBeGreaterThan(1000);
  for (const { code } of localities) {
    const options = { settings: { cityCode: code } };
    const cut = restWindowsOn(worker([], options), JOB, date)[0][edge];
    const across = shift(`${date} 12:00 13:00`, { start: cut - 30, end: cut + 30 });
    const [workDay] = payslipOf(worker([across], options), JOB, date.slice(0, 7), cut).workDays;
    expect(workDay.shifts[0].segments.map(({ rest }) => rest !== null)).toEqual(rests);
    expect(workDay.shifts[0].segments[0].end).toBe(cut);
  }
});

test.each(Object.entries(holidayDates))('the nine holidays of %s, and no others', (year, days) => {
  const found = datesBetween(`${year}-01-01`, `${year}-12-31`)
    .filter((date) => holidayIds.includes(dayNameOn(date)))
    .map((date) => [date.slice(5), dayNameOn(date)]);
  expect(found).toEqual(days.split(' ').map((day, index) => [day, holidayIds[index]]));
});

test('every year has nine holidays, in whatever order its days are asked for', () => {
  const dates = datesBetween('2013-01-01', '2099-12-31');
  const isHoliday = (date) => holidayIds.includes(dayNameOn(date));
  const forwards = dates.filter(isHoliday);
  expect(forwards).toHaveLength(87 * 9);
  expect(dates.reverse().filter(isHoliday).reverse()).toEqual(forwards);
});

test.each([
  ['2027-04-25', 'cholHamoedPesach'],
  ['2027-03-23', 'purim'],
  ['2027-05-11', 'memorialDay'],
])('%s shows the name %s', (date, name) => {
  expect(dayNameOn(date)).toBe(name);
});

test('with no location, Independence Day goes by the clock', () => {
  expect(spanOf(['2027-05-12'], { settings: { cityCode: null } })).toEqual([
    at('2027-05-11 20:00'),
    at('2027-05-12 20:00'),
  ]);
});

test('dropping the religious holidays keeps Independence Day', () => {
  const records = worker([], { terms: { religiousHolidays: false } });
  expect(restWindowsOn(records, JOB, '2027-04-22')).toEqual([]);
  expect(restWindowsOn(records, JOB, '2027-05-12')).toMatchObject([{ reason: 'independence' }]);
});

test('36 hours run from the entry', () => {
  const [start, end] = spanOf(['2027-01-09'], { terms: { weeklyRest: weeklyRests.hours36 } });
  expect(start).toBe(spanOf(['2027-01-09'])[0]);
  expect(end - start).toBe(hours(36));
});

test('a fixed window keeps its clock times when the clocks go back, with no location', () => {
  expect(
    spanOf(['2027-10-31'], {
      terms: { weeklyRest: weeklyRests.guarding },
      settings: { cityCode: null },
    }),
  ).toEqual([at('2027-10-29 16:00'), at('2027-10-31 04:00')]);
});

test("a workplace's own location and edited minutes move the entry", () => {
  const [jerusalem] = spanOf(['2027-01-09'], { settings: { cityCode: '3000' } });
  expect(spanOf(['2027-01-09'], { job: { cityCode: '3000' } })[0]).toBe(jerusalem);
  expect(spanOf(['2027-01-09'], { settings: { cityCode: '3000', candleMinutes: 30 } })[0]).toBe(
    jerusalem + 600,
  );
});

test.each([
  ['guarding', 6],
  ['friday', 5],
  ['sunday', 0],
])('the rest day of %s is weekday %d', (name, weekday) => {
  expect(restWeekday(weeklyRests[name])).toBe(weekday);
});

test("the Knesset's election day is suggested at 200%, and a lunar feast as an estimate", () => {
  expect(suggestedDates('2026-10-01', '2026-10-31')).toMatchObject([
    { id: 'election', dates: ['2026-10-27'], rate: 20_000 },
  ]);
  expect(suggestedDates('2026-03-20', '2026-03-20')).toMatchObject([
    { id: 'eidAlFitr', dates: ['2026-03-20', '2026-03-21', '2026-03-22'], estimated: true },
  ]);
});
