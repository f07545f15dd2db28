import type { Month } from '@shiftpay/records';

import { addMonths, monthsBetween, yearOf } from '../time/days';

/** How the worker lives with their children. `sole`: the other parent is dead or unregistered. */
export type Parenting = 'married' | 'single' | 'partnered' | 'sole' | 'apart' | 'paysSupport';

export interface PointFacts {
  woman: boolean;
  aged16or17: boolean;
  parenting: Parenting;
  childBirthYears: readonly number[];
  disabledChildren: number;
  /** A mother may move one point from a child's year of birth to the next. */
  birthPointDeferred: boolean;
  service: { kind: 'army' | 'national'; months: number; endedIn: Month } | null;
  studies: { kind: 'bachelor' | 'master' | 'vocational'; years: number; endedIn: number } | null;
  immigratedIn: Month | null;
  /** In the year before the tax year. */
  combatReserveDays: number;
}

type PointReason =
  | 'resident'
  | 'woman'
  | 'youth'
  | 'child'
  | 'deferredPoint'
  | 'singleParent'
  | 'childSupport'
  | 'disabledChild'
  | 'service'
  | 'studies'
  | 'immigrant'
  | 'combatReserve';

interface PointSource {
  reason: PointReason;
  points: number;
  /** Of the child that earns it. */
  birthYear?: number;
}

type Steps = readonly (readonly [upTo: number, points: number])[];

const stepOf = (steps: Steps, at: number): number =>
  at < 0 ? 0 : (steps.find(([upTo]) => at <= upTo)?.[1] ?? 0);

/** Income Tax Ordinance §40 and §66, from 2024, by the age that the child turns in the tax year. */
const SMALL_CHILD: Steps = [
  [0, 2.5],
  [2, 4.5],
  [3, 3.5],
  [5, 2.5],
];
const MAIN_PARENT: Steps = [...SMALL_CHILD, [17, 2], [18, 0.5]];
const OTHER_PARENT: Steps = [...SMALL_CHILD, [17, 1]];

/** §35, by whole months since arrival. */
const IMMIGRANT: Steps = [
  [11, 1],
  [29, 3],
  [41, 2],
  [53, 1],
];
const IMMIGRANT_BEFORE_2022: Steps = [
  [17, 3],
  [29, 2],
  [41, 1],
];

function familyPoints(facts: PointFacts, year: number): PointSource[] {
  const { woman, parenting, childBirthYears } = facts;
  const apart = parenting === 'apart' || parenting === 'paysSupport';
  const main = parenting === 'married' ? woman : !apart;
  const children = childBirthYears.map((birthYear): PointSource => ({
    reason: 'child',
    birthYear,
    points:
      (main ? stepOf(MAIN_PARENT, year - birthYear) : 0) +
      (!main || parenting === 'sole' ? stepOf(OTHER_PARENT, year - birthYear) : 0),
  }));
  const bornIn = (birthYear: number) => childBirthYears.filter((born) => born === birthYear).length;
  const isParent = childBirthYears.some((born) => born <= year && year - born <= 18);
  return [
    ...children,
    {
      reason: 'deferredPoint',
      points: woman && facts.birthPointDeferred ? bornIn(year - 1) - bornIn(year) : 0,
    },
    {
      reason: 'singleParent',
      points: Number(isParent && (parenting === 'single' || parenting === 'sole')),
    },
    { reason: 'childSupport', points: Number(isParent && parenting === 'paysSupport') },
    { reason: 'disabledChild', points: 2 * facts.disabledChildren },
  ];
}

/** §39A: for 36 months from the month after discharge. */
function servicePoints({ service, woman }: PointFacts, month: Month): number {
  if (!service || service.months < 12) return 0;
  const since = monthsBetween(service.endedIn, month);
  const fullService = service.kind === 'national' ? 24 : woman ? 22 : 23;
  if (since < 1 || since > 36) return 0;
  return service.months >= fullService ? 2 : 1;
}

/** §40C and §40D: from the tax year after the studies. Those who finished before 2023 had one year. */
function studyPoints({ studies }: PointFacts, year: number): number {
  if (!studies) return 0;
  const master = studies.kind === 'master';
  const years = studies.endedIn < 2023 ? 1 : Math.min(studies.years, master ? 2 : 3);
  if (year <= studies.endedIn || year > studies.endedIn + years) return 0;
  return master ? 0.5 : 1;
}

function immigrantPoints({ immigratedIn }: PointFacts, month: Month): number {
  if (immigratedIn === null) return 0;
  return stepOf(
    yearOf(immigratedIn) < 2022 ? IMMIGRANT_BEFORE_2022 : IMMIGRANT,
    monthsBetween(immigratedIn, month),
  );
}

/** §39B, from 2026. */
function reservePoints({ combatReserveDays: days }: PointFacts, year: number): number {
  const rising = (from: number, points: number) =>
    Math.min(4, points + Math.floor((days - from) / 5) / 4);
  if (year < 2026) return 0;
  if (year >= 2028) return days < 20 ? 0 : rising(20, 0.75);
  return days >= 50
    ? rising(50, 1)
    : stepOf(
        [
          [29, 0],
          [39, 0.5],
          [49, 0.75],
        ],
        days,
      );
}

/** Where each of a resident's points comes from in a month. */
export function pointSources(facts: PointFacts, month: Month): PointSource[] {
  const year = yearOf(month);
  const sources: PointSource[] = [
    { reason: 'resident', points: 2.25 },
    { reason: 'woman', points: facts.woman ? 0.5 : 0 },
    { reason: 'youth', points: Number(facts.aged16or17) },
    ...familyPoints(facts, year),
    { reason: 'service', points: servicePoints(facts, month) },
    { reason: 'studies', points: studyPoints(facts, year) },
    { reason: 'immigrant', points: immigrantPoints(facts, month) },
    { reason: 'combatReserve', points: reservePoints(facts, year) },
  ];
  return sources.filter(({ points }) => points !== 0);
}

export function suggestedPoints(facts: PointFacts, month: Month): number {
  return pointSources(facts, month).reduce((sum, { points }) => sum + points, 0);
}

/** The first month within a year in which the same facts give another total. */
export function nextPointsChange(facts: PointFacts, month: Month): Month | undefined {
  const now = suggestedPoints(facts, month);
  return Array.from({ length: 12 }, (_, index) => addMonths(month, index + 1)).find(
    (later) => suggestedPoints(facts, later) !== now,
  );
}
