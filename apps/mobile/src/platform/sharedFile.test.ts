import { fileNameOf } from './sharedFile';

test.each([
  ['תלוש 2027-01 <b>"קפה" & co</b>', 'תלוש-2027-01-b-קפה-co-b.pdf'],
  ['../../a%2Fb#c?', 'a-2Fb-c.pdf'],
  ['***', 'shiftpay.pdf'],
  ['א'.repeat(300), `${'א'.repeat(60)}.pdf`],
])('names the file of %s safely', (name, expected) => {
  expect(fileNameOf({ name, type: 'pdf' })).toBe(expected);
});
