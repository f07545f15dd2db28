import { changeFrom, isFirstSetting, termsOn } from '..';

const first = [{ from: null, set: { hourlyRate: 4000 } }];
const raised = changeFrom(first, { hourlyRate: 4400, paidBreaks: true }, '2027-03-01');
const ratesUnder = (terms) =>
  ['2013-01-01', '2027-02-28', '2027-03-01'].map((date) => termsOn({ terms }, date).hourlyRate);

test('a change holds from its date until the next, and the first reaches back without limit', () => {
  expect(ratesUnder(changeFrom(raised, { hourlyRate: 4200 }, '2027-02-01'))).toEqual([
    4000, 4200, 4400,
  ]);
});

test('"always" corrects one term everywhere, and leaves the others dated', () => {
  expect(changeFrom(raised, { hourlyRate: 4500 }, null)).toEqual([
    { from: null, set: { hourlyRate: 4500 } },
    { from: '2027-03-01', set: { paidBreaks: true } },
  ]);
});

test('only a term that was blank is set without asking from when', () => {
  const keys = ['travelAmount', 'hourlyRate', 'dailyStandard', 'paidBreaks'];
  expect(keys.map((key) => isFirstSetting(raised, key))).toEqual([true, false, false, false]);
});
