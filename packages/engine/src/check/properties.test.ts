// The simulated months have plain terms. These have every term, with absences, tips and additions.
import fc from 'fast-check';

import { checkSlip, dateAt, everyPayslip, withTerms } from '..';
import { fullLogs, recordsOf } from '../testing/arbitraries';
import { JOB, LATER, employerSlip, hours, slipOf } from '../testing/worker';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 30 });
const oneOf = fc.constantFrom;

/** With no overlap and no shift on a day of absence, which would leave the month without a verdict. */
const workers = fullLogs.map((log) => {
  const records = recordsOf({ ...log, shifts: log.shifts.filter(({ id }) => id !== 'twice') });
  const worked = records.shifts.map(({ start }) => dateAt(start));
  const absences = records.absences.map((one) => ({
    ...one,
    skipped: [...one.skipped, ...worked],
  }));
  return { ...records, absences };
});

const lawfulTerms = fc.record(
  {
    restOvertime: oneOf('added'),
    restEntryShift: oneOf(-1800, 600, 1800),
    restExitShift: oneOf(-1800, -300, 1800),
    independenceDay: oneOf('clock', 'midnight'),
    dailyStandard: oneOf(hours(9)),
    joinSplitDays: oneOf(false),
    saturdayNight: oneOf('nextWeek', 'sameWeek'),
    lastNight: oneOf('split', 'nextMonth', 'whole'),
    restRate: oneOf(15_000),
    nightSupplement: oneOf(null),
    paidBreaks: oneOf(false),
  },
  { requiredKeys: [] },
);

function typedFrom({ month, gross, hours: lines }, withHours) {
  const byRate = lines.map(({ payRate, seconds }) => ({ rate: payRate, seconds, amount: null }));
  return employerSlip({ month, gross, hours: withHours ? byRate : [] });
}

test('under any terms, an employer who uses lawful methods is not accused', () => {
  holds(workers, lawfulTerms, fc.boolean(), (records, terms, withHours) => {
    for (const { month } of everyPayslip(records, LATER)) {
      const typed = typedFrom(slipOf(withTerms(records, JOB, terms), month), withHours);
      const { verdict, findings } = checkSlip(records, typed, LATER);
      expect(['matches', 'explained', 'unexplained']).toContain(verdict);
      expect(findings.filter(({ kind }) => kind === 'fault').map(({ id }) => id)).toEqual([]);
    }
  });
});
