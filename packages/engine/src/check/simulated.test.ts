import { faults, methods, namingRates, simulator } from './testing/simulation';

const times = (count, make) => Array.from({ length: count }, make);
const deductionMethods = ['pensionOnRegularPay', 'yearToDateTax', 'wholeShekels', 'creditPoints'];

test.each(Object.keys(methods))('%s is recognised, and accuses nobody', (method) => {
  const { simulate } = simulator(1);
  const checks = times(15, () =>
    simulate([method], deductionMethods.includes(method) ? 'whole' : 'hours').check(),
  );
  const verdict = method === 'clocksDiffer' ? 'unexplained' : 'explained';
  expect(checks.map((check) => check.verdict)).toEqual(times(15, () => verdict));
  const named = checks.filter(({ findings }) => findings[0].id === method);
  expect(named.length).toBeGreaterThanOrEqual(11);
});

test('no mix of lawful methods is called underpaid, however little is typed', () => {
  const { simulate, pick } = simulator(2);
  const verdicts = times(250, () => {
    const mix = Object.keys(methods).filter(() => pick([true, false]));
    return simulate(mix, pick(['gross', 'hours', 'whole']), { every: false }).check().verdict;
  });
  expect(new Set(verdicts)).toEqual(new Set(['matches', 'explained', 'unexplained']));
});

test('every shortfall past the tolerances is underpaid, by the right amount', () => {
  const { simulate, pick } = simulator(3);
  let short = 0;
  for (let count = 0; count < 250; count++) {
    const causes = [...new Set(times(pick([1, 2]), () => pick(Object.keys(faults))))];
    const month = simulate(causes, pick(['gross', 'hours', 'whole']), {
      every: causes.length === 1,
    });
    const { slip, loggedSeconds } = month;
    const lowest = month.lowest();
    const lacking = loggedSeconds - slip.hours.reduce((sum, { seconds }) => sum + seconds, 0);
    // With every hour on the slip, the clocks cannot be to blame. The calculators round apart by agorot.
    const floor = Math.abs(lacking) < 100 ? lowest.gross : lowest.withSlowClock;
    const check = month.check();
    if (slip.gross < floor - 210) {
      short++;
      expect([causes, check.verdict]).toEqual([causes, 'underpaid']);
      expect(Math.abs(check.shortfall - (lowest.gross - slip.gross))).toBeLessThan(10);
    } else if (slip.gross > lowest.gross - 190) {
      expect([causes, check.verdict]).not.toEqual([causes, 'underpaid']);
    }
  }
  expect(short).toBeGreaterThan(150);
});

test('each fault is named first on at least 95% of slips with hours by rate', () => {
  expect(namingRates(4, 40).filter(({ share }) => share < 0.95)).toEqual([]);
});
