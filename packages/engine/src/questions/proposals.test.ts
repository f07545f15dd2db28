import { proposalsFor } from '..';
import { JOB, LATER, absence, at, roster, shiftsOn, worker } from '../testing/worker';

const proposed = (logged, job, month, now = LATER) =>
  proposalsFor(worker(logged, { job }), JOB, month, now);

describe('holiday pay', () => {
  // Rosh Hashana's second day is Sunday 3 October and Yom Kippur Monday the 11th. The rest are Saturdays.
  const weekdays = roster('2027-08-01', '2027-09-30', '08:00 14:00', [0, 1, 6]);
  const holidays = (...given) => proposed(...given).map(({ holiday }) => holiday);
  const veteran = { startDate: '2027-01-01' };

  test('is an average day, for a usual work day that is not the rest day', () => {
    expect(proposed(weekdays, veteran, '2027-10')).toMatchObject([
      { holiday: 'roshHashana2', amount: 24_000, absence: { type: 'holiday', from: '2027-10-03' } },
      { holiday: 'yomKippur', amount: 24_000 },
    ]);
    expect(
      holidays(roster('2027-08-01', '2027-09-30', '08:00 14:00', [1, 2]), veteran, '2027-10'),
    ).toEqual(['yomKippur']);
  });

  test('needs three whole months of service', () => {
    expect(holidays(weekdays, { startDate: '2027-07-11' }, '2027-10')).toEqual(['yomKippur']);
    expect(holidays(weekdays, { startDate: '2027-07-12' }, '2027-10')).toEqual([]);
  });

  test('is not proposed ahead of time, once confirmed, or once declined', () => {
    expect(holidays(weekdays, veteran, '2027-10', at('2027-10-10 12:00'))).toEqual([
      'roshHashana2',
    ]);
    expect(
      holidays(
        [...weekdays, absence('holiday', '2027-10-03')],
        { ...veteran, dismissed: ['holiday:2027-10-11'] },
        '2027-10',
      ),
    ).toEqual([]);
  });
});

describe('recuperation', () => {
  /** 13 days of 7 hours: half of a full job. */
  const halfJob = (month) =>
    shiftsOn(month, [1, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21, 23, 25], '07:00 14:00');

  test.each([
    ['2026-08-01', '2027', 2.5, 112_875],
    ['2023-01-01', '2027', 3.5, 158_025],
    // Less the half of a day that the law withheld from half a job.
    ['2024-01-01', '2025', 2, 83_600],
  ])('after starting on %s, half a job earns in %s %d days', (startDate, year, days, amount) => {
    expect(proposed(halfJob(`${year}-07`), { startDate }, `${year}-08`)).toMatchObject([
      { absence: { type: 'recuperation', days }, amount },
    ]);
  });

  test('waits for a whole year and for the summer, and comes once a year', () => {
    const paid = absence('recuperation', '2027-06-30', '2027-06-30', { days: 3 });
    expect(proposed(halfJob('2027-07'), { startDate: '2026-09-01' }, '2027-08')).toEqual([]);
    expect(proposed(halfJob('2027-01'), { startDate: '2020-01-01' }, '2027-02')).toEqual([]);
    expect(proposed([...halfJob('2027-07'), paid], { startDate: '2020-01-01' }, '2027-08')).toEqual(
      [],
    );
  });
});
