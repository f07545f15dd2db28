import { nextPointsChange, suggestedPoints } from './creditPoints';

const nobody = {
  woman: false,
  aged16or17: false,
  parenting: 'married',
  childBirthYears: [],
  disabledChildren: 0,
  birthPointDeferred: false,
  service: null,
  studies: null,
  immigratedIn: null,
  combatReserveDays: 0,
};

// The Tax Authority's credit-point simulator, for 2026.
test.each([
  ['man', 'married', [], 2.25],
  ['woman', 'married', [0], 5.25],
  ['woman', 'married', [1], 7.25],
  ['woman', 'married', [3], 6.25],
  ['woman', 'married', [5], 5.25],
  ['woman', 'married', [6], 4.75],
  ['woman', 'married', [18], 3.25],
  ['woman', 'married', [0, 4], 7.75],
  ['man', 'married', [6, 6], 4.25],
  ['woman', 'single', [6], 5.75],
  ['man', 'partnered', [6], 4.25],
  ['woman', 'sole', [6], 6.75],
  ['man', 'paysSupport', [6], 4.25],
  ['woman', 'sole', [1, 2], 21.75],
])('a %s, %s, with children aged %j has %d', (sex, parenting, ages, points) => {
  const facts = {
    ...nobody,
    woman: sex === 'woman',
    parenting,
    childBirthYears: ages.map((age) => 2026 - age),
  };
  expect(suggestedPoints(facts, '2026-06')).toBe(points);
});

const army = (months) => ({ service: { kind: 'army', months, endedIn: '2024-03' } });
const studied = (kind, years, endedIn) => ({ studies: { kind, years, endedIn } });

test.each([
  [{ aged16or17: true }, '2026-06', 1],
  [{ disabledChildren: 2 }, '2026-06', 4],
  [army(32), '2024-03', 0],
  [army(32), '2024-04', 2],
  [army(32), '2027-03', 2],
  [army(32), '2027-04', 0],
  [army(22), '2025-01', 1],
  [army(11), '2025-01', 0],
  [{ ...army(22), woman: true }, '2025-01', 2.5],
  [{ service: { kind: 'national', months: 23, endedIn: '2024-03' } }, '2025-01', 1],
  [studied('bachelor', 4, 2023), '2026-12', 1],
  [studied('bachelor', 4, 2023), '2027-01', 0],
  [studied('master', 2, 2025), '2025-12', 0],
  [studied('master', 2, 2025), '2027-01', 0.5],
  [studied('vocational', 1, 2024), '2026-01', 0],
  [studied('bachelor', 3, 2022), '2025-01', 0],
  [{ immigratedIn: '2025-01' }, '2025-12', 1],
  [{ immigratedIn: '2025-01' }, '2026-01', 3],
  [{ immigratedIn: '2025-01' }, '2027-07', 2],
  [{ immigratedIn: '2021-12' }, '2024-06', 1],
  [{ combatReserveDays: 29 }, '2026-01', 0],
  [{ combatReserveDays: 45 }, '2026-01', 0.75],
  [{ combatReserveDays: 64 }, '2027-01', 1.5],
  [{ combatReserveDays: 300 }, '2027-01', 4],
  [{ combatReserveDays: 25 }, '2028-01', 1],
  [{ combatReserveDays: 60 }, '2025-01', 0],
  [{ woman: true, childBirthYears: [2026], birthPointDeferred: true }, '2026-06', 2],
  [{ woman: true, childBirthYears: [2026], birthPointDeferred: true }, '2027-06', 6],
])('%j in %s adds %d to a resident', (facts, month, extra) => {
  expect(suggestedPoints({ ...nobody, ...facts }, month)).toBe(2.25 + extra);
});

test("says when a soldier's points run out", () => {
  expect(nextPointsChange({ ...nobody, ...army(32) }, '2027-01')).toBe('2027-04');
});
