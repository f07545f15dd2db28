import { circumstances, deductionMethods, grossFaults, grossMethods } from './testing/employers';
import { meanestClock, meanestWay, payroll } from './testing/payroll';
import { namingRates, simulator } from './testing/simulation';

const times = (count, make) => Array.from({ length: count }, make);
const details = ['gross', 'hours', 'whole'];
const methods = Object.keys({ ...grossMethods, ...deductionMethods });
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);

test.each(methods)('%s is recognised, and accuses nobody', (method) => {
  const { simulate } = simulator(1);
  const checks = times(10, () =>
    simulate([method], method in deductionMethods ? 'whole' : 'hours').check(),
  );
  const verdict = method === 'clocksDiffer' ? 'unexplained' : 'explained';
  expect(checks.map((check) => check.verdict)).toEqual(times(10, () => verdict));
  const named = checks.filter(({ findings, equallyLikely }) =>
    [findings[0].id, ...equallyLikely.flat()].includes(method),
  );
  expect(named.length).toBeGreaterThanOrEqual(9);
});

test('no mix of lawful methods is called underpaid, down to the meanest, however little is typed', () => {
  const { simulate, pick } = simulator(2);
  const verdicts = times(150, (_, index) => {
    const mix = index % 3 ? methods.filter(() => pick([true, false])) : ['meanest'];
    return simulate(mix, pick(details), { every: false }).check().verdict;
  });
  expect(new Set(verdicts)).toEqual(new Set(['matches', 'explained', 'unexplained']));
});

test.each(Object.keys(circumstances))(
  'where %s is wrong, a lawful employer is accused neither before nor after the answer',
  (question) => {
    const { simulate, pick } = simulator(5);
    const accused = times(20, () => {
      const mix = Object.keys(grossMethods).filter(() => pick([true, false, false]));
      const month = simulate([question, ...mix], pick(details), { every: false });
      const check = pick([month.check, month.checkFirstMonth]);
      const asked = check({});
      const answered = check(
        Object.fromEntries(asked.questions.map((one) => [one, one !== question])),
      );
      return [asked, answered].some(({ verdict }) => verdict === 'underpaid') ? [mix] : [];
    });
    expect(accused.flat()).toEqual([]);
  },
);

test('every shortfall past the tolerances is underpaid, by the right amount', () => {
  const { simulate, pick } = simulator(3);
  const besides = Object.keys(grossMethods).filter((method) => method !== 'clocksDiffer');
  let short = 0;
  for (let count = 0; count < 180; count++) {
    const faults = [...new Set(times(pick([1, 2]), () => pick(Object.keys(grossFaults))))];
    const causes = [...faults, ...(pick([true, false]) ? [pick(besides)] : [])];
    const { job, slip, check } = simulate(causes, pick(details), { every: causes.length === 1 });
    const lowest = payroll(job, meanestWay(job)).gross;
    const leeway = 300 * (job.shifts.filter(({ day }) => day >= job.first).length + 1);
    const apart = Math.min(
      ...[undefined, 'split', 'later'].map((lastNight) =>
        Math.abs(
          total(Object.values(payroll(job, { lastNight }).seconds)) -
            total(slip.hours.map(({ seconds }) => seconds)),
        ),
      ),
    );
    // The clocks cannot be to blame when every hour is on the slip, or when too many are off.
    const clocks = slip.hours.length === 0 || (apart > 18 * slip.hours.length && apart <= leeway);
    const floor = clocks ? payroll(job, meanestWay(job, meanestClock(job))).gross : lowest;
    const { verdict, shortfall } = check();
    // The two calculators round apart by a few agorot.
    if (slip.gross < floor - 210) {
      short++;
      expect([count, causes, verdict]).toEqual([count, causes, 'underpaid']);
      expect(Math.abs(shortfall - (lowest - slip.gross))).toBeLessThan(10);
    } else if (slip.gross > lowest - 190) {
      expect([count, causes, verdict]).not.toEqual([count, causes, 'underpaid']);
    }
  }
  expect(short).toBeGreaterThan(90);
});

test('each fault is named first on at least 95% of slips with hours by rate', () => {
  expect(namingRates(4, 40).filter(({ share }) => share < 0.95)).toEqual([]);
});
