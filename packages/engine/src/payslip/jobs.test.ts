import { weeklyRests } from '..';
import { absence, changed, grossOf, january, slipOf, worker, workplace } from '../testing/worker';

test('a guard with a second job', () => {
  const records = worker(
    [
      ...january([4, 5, 11, 12, 18, 19, 25, 26, 2, 9, 16, 23, 30], '22:00 06:00'),
      ...january([1, 8, 15, 22, 29], '19:00 07:00'),
      workplace({ hourlyRate: 4500, taxRole: 'second', pensionRate: 0 }, { id: 'second' }),
      ...january([7, 14, 21, 28], '07:00 15:00', { workplaceId: 'second' }),
    ],
    { terms: { hourlyRate: 4200, weeklyRest: weeklyRests.guarding, restOvertime: 'added' } },
  );
  expect(slipOf(records).gross).toBe(933_450);
  const { gross, net } = slipOf(records, '2027-01', 'second');
  expect([gross, gross - net]).toEqual([144_000, 85_205]);
});

test('waiting tables, with a raise and then tips that fund the wage', () => {
  const days = [3, 5, 6, 7, 10, 12, 13, 14, 17, 19, 20, 21, 24, 26, 27, 28, 31];
  const raise = changed({ hourlyRate: 4400 }, '2027-01-15', { tipsMode: 'fundWage' });
  expect(grossOf(january(days, '17:00 23:00'), raise)).toBe('4296.00');
  expect(grossOf(january(days, '17:00 23:00', { tips: 35_000 }), raise)).toBe('5950.00');
});

test('a carer who rests on Fridays and was sick for three days', () => {
  const days = [2, 3, 4, 5, 6, 9, 10, 16, 17, 18, 19, 22, 23, 24, 25, 26, 27, 30, 31];
  const logged = [...january(days, '07:00 15:00'), absence('sick', '2027-01-11', '2027-01-13')];
  expect(grossOf(logged, { terms: { weeklyRest: weeklyRests.friday } })).toBe('6560.00');
});

test('at 17 there is no insurance and no pension', () => {
  const logged = january([3, 4, 5, 6, 7, 10, 11, 12, 13, 14, 17, 18, 19, 20], '15:00 20:00');
  expect(slipOf(worker(logged, { terms: { hourlyRate: 3100 }, birthDate: '2009-05-01' })).net).toBe(
    217_000,
  );
});
