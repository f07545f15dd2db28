import { searchSettlements, settlementsIn } from '..';

test("each year has its booklet's whole list, with Eilat, and from 2026 the eastern line", () => {
  const sizes = ['2024-06', '2025-06', '2026-06', '2027-06'].map(
    (month) => settlementsIn(month).size,
  );
  expect(sizes).toEqual([482 + 1, 485 + 1, 491 + 1 + 64, 491 + 1 + 64]);
});

test('Eilat and the eastern line are found with their own terms', () => {
  expect(searchSettlements('אילת', '2026-06')[0]).toMatchObject({
    list: 'eilat',
    rate: 1000,
    annualCeiling: 26_856_000,
  });
  expect(searchSettlements('אבני חפץ', '2026-06')).toMatchObject([
    { list: 'easternLine', rate: 700, annualCeiling: 14_664_000 },
  ]);
  expect(searchSettlements('אבני חפץ', '2025-06')).toEqual([]);
});

test.each([
  ['קרית שמונה', '2800'],
  ['בית יתיר', '3745'],
  ['מצדות יהודה', '3745'],
])('%s is found under any spelling or name', (typed, key) => {
  expect(searchSettlements(typed, '2026-06')).toMatchObject([{ key }]);
});
