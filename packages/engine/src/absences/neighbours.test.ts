import { newAbsence, newWorkplace, toRecordSet } from '@shiftpay/records';

import { asOneIllness, givingWayTo } from './neighbours';

const absence = (type, from, to, workplaceId = 'cafe') =>
  newAbsence({
    id: `${type}${from}`,
    workplaceId,
    type,
    from: `2027-01-${from}`,
    to: `2027-01-${to}`,
  });
const having = (...absences) =>
  toRecordSet([newWorkplace({ id: 'cafe', name: 'Cafe', terms: [] }), ...absences]);

test('a sick day between two others makes one illness, and a work day parts two', () => {
  const records = having(absence('sick', 11, 11), absence('sick', 13, 14), absence('sick', 18, 19));
  const { whole, absorbed } = asOneIllness(records, absence('sick', 17, 17));
  expect(whole).toMatchObject({
    from: '2027-01-13',
    to: '2027-01-19',
    skipped: ['2027-01-15', '2027-01-16'],
  });
  expect(absorbed.map(({ id }) => id)).toEqual(['sick13', 'sick18']);
});

test("an absence that loses every date is deleted, and another workplace's is left alone", () => {
  const records = having(
    absence('vacation', 10, 12),
    absence('holiday', 13, 13),
    absence('reserve', 12, 12, 'shop'),
  );
  expect(givingWayTo(records, absence('sick', 12, 14))).toMatchObject([
    { id: 'vacation10', skipped: ['2027-01-12'], deleted: false },
    { id: 'holiday13', deleted: true },
  ]);
});
