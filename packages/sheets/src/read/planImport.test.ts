import { newWorkplace } from '@shiftpay/records';

import { read } from '../testing/reading';
import { matchWorkplaces, planImport } from '.';

const job = (id: string, name: string) =>
  newWorkplace({ id, name, terms: [{ from: null, set: { hourlyRate: 4000 } }] });
const rowsOf = async (...rows: string[]) =>
  (await read(['workplace,date,start,end', ...rows].join('\n'))).shifts;
const tenDays = Array.from({ length: 10 }, (_, index) => `Cafe,2027-01-${10 + index},8:00,16:00`);

let count = 0;
const newId = () => `id-${count++}`;

test('importing twice adds nothing', async () => {
  const rows = await rowsOf(...tenDays);
  const first = planImport(rows, [], () => 'cafe', newId);
  expect(first.fresh).toHaveLength(10);
  const second = planImport(rows, first.fresh, () => 'cafe', newId);
  expect(second.fresh).toHaveLength(0);
  expect(second.alreadyThere).toHaveLength(10);
});

test('overlaps are counted, and shifts that only touch are not', async () => {
  const old = planImport(await rowsOf('A,2027-01-05,8,16'), [], () => 'a', newId).fresh;
  const rows = await rowsOf('A,2027-01-05,15,18', 'A,2027-01-05,18,20', 'A,2027-01-05,6,8');
  expect(planImport(rows, old, () => 'a', newId).overlapping).toBe(1);
});

test('a name finds its workplace, or the one that took its shifts last time', async () => {
  const rows = await rowsOf('CAFE,2027-01-05,8,16', 'Gate,2027-01-06,8,16', 'Bar,2027-01-07,8,16');
  const earlier = planImport(rows.slice(1, 2), [], () => 'guard', newId).fresh;
  const matches = matchWorkplaces(rows, [job('cafe', 'Cafe'), job('guard', 'שמירה')], earlier);
  expect(Object.fromEntries(matches)).toEqual({ CAFE: 'cafe', Gate: 'guard', Bar: null });
});

test('a file with no names goes to the only workplace', async () => {
  const matches = matchWorkplaces(await rowsOf(',2027-01-05,8,16'), [job('cafe', 'Cafe')], []);
  expect(matches.get('')).toBe('cafe');
});
