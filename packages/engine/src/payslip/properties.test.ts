import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { everyPayslip, liveClock, payslipOf, shiftRangeFor, totalOf, withheldLines } from '..';
import { fullLogs, plainLogs, recordsOf } from '../testing/arbitraries';
import { naivePay } from '../testing/naivePay';
import { JOB, LATER, secondsByPercent, slipOf } from '../testing/worker';
import { touching } from './ledger';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 60 });
const slipsOf = (log) => [...everyPayslip(recordsOf(log), LATER)];
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const earnedLines = (slip) => [...slip.hours, ...slip.absences, ...slip.travel, ...slip.additions];
const linesOf = (slip) =>
  JSON.stringify([earnedLines(slip), withheldLines(slip), slip.deductions, slip.warnings]);

test('hours and gross are those of a naive calculator', () => {
  holds(plainLogs, (log) => {
    const naive = naivePay(log);
    const slips = slipsOf(log);
    expect(slips.map(({ month }) => month)).toEqual(Object.keys(naive));
    for (const slip of slips) {
      expect(secondsByPercent(slip)).toEqual(naive[slip.month].seconds);
      expect(Math.abs(slip.gross - naive[slip.month].gross)).toBeLessThan(
        slip.hours.length * 0.501,
      );
    }
  });
});

test('every paid second is rated exactly once', () => {
  holds(fullLogs, (log) => {
    const slips = slipsOf(log);
    const rated = slips.flatMap(({ workDays }) => workDays.flatMap(({ shifts }) => shifts));
    const paidOf = ({ start, end, breakMinutes }) =>
      end - start - (log.terms.paidBreaks ? 0 : breakMinutes * 60);
    for (const shift of log.shifts) {
      const segments = rated
        .filter((one) => one.shift.id === shift.id)
        .flatMap((one) => one.segments);
      const edges = [shift.start, ...segments.flatMap(({ start, end }) => [start, end]), shift.end];
      expect([edges, sum(segments.map(({ start, end }) => end - start))]).toEqual([
        [...edges].sort(),
        paidOf(shift),
      ]);
    }
    expect(sum(slips.flatMap(({ hours }) => hours.map(({ seconds }) => seconds)))).toBe(
      sum(log.shifts.map(paidOf)),
    );
  });
});

test('cutting a shift without breaks in two changes nothing', () => {
  holds(plainLogs, fc.integer({ min: 1, max: 99 }), (log, percent) => {
    const slips = slipsOf(log);
    // The halves of a shift that joins another by its midpoint, or past the 24th hour, may fall apart.
    const alone = (index) =>
      log.shifts[index].start - (log.shifts[index - 1]?.end ?? 0) >= 8 * 3600;
    const shifts = log.shifts.flatMap((shift, index) => {
      const cut = shift.start + Math.floor(((shift.end - shift.start) * percent) / 100);
      return shift.breakMinutes === 0 && alone(index)
        ? [
            { ...shift, end: cut },
            { ...shift, id: `${shift.id}b`, start: cut },
          ]
        : shift;
    });
    const figures = (slip) => [secondsByPercent(slip), slip.gross, slip.net];
    expect(slipsOf({ ...log, shifts }).map(figures)).toEqual(slips.map(figures));
  });
});

test('the order of records changes nothing', () => {
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  holds(
    fullLogs.chain((log) => fc.tuple(fc.constant(log), shuffled(log.shifts), shuffled(log.others))),
    ([log, shifts, others]) => {
      expect(slipsOf({ ...log, shifts, others }).map(linesOf)).toEqual(slipsOf(log).map(linesOf));
    },
  );
});

test('a higher rate never pays less gross', () => {
  holds(fullLogs, fc.constantFrom(1, 1, 50, 5000), (log, more) => {
    const before = slipsOf(log);
    const after = slipsOf({
      ...log,
      terms: { ...log.terms, hourlyRate: log.terms.hourlyRate + more },
    });
    after.forEach(({ gross }, index) => expect(gross).toBeGreaterThanOrEqual(before[index].gross));
  });
});

test('the shown lines add up', () => {
  holds(fullLogs, (log) => {
    for (const slip of slipsOf(log)) {
      const taken = [...withheldLines(slip), ...slip.deductions];
      expect(
        [...earnedLines(slip), ...taken].filter(({ amount }) => !Number.isInteger(amount)),
      ).toEqual([]);
      expect([totalOf(earnedLines(slip)), slip.gross - totalOf(taken)]).toEqual([
        slip.gross,
        slip.net,
      ]);
    }
  });
});

test("the device's zone changes nothing", () => {
  const entryPoints = [require.resolve('../testing/printFigures')];
  const [{ text }] = buildSync({
    entryPoints,
    bundle: true,
    write: false,
    platform: 'node',
  }).outputFiles;
  const [home, ...abroad] = ['Asia/Jerusalem', 'America/Los_Angeles', 'Pacific/Auckland'].map(
    (TZ) =>
      JSON.parse(execFileSync(process.execPath, { input: text, env: { TZ }, encoding: 'utf8' })),
  );
  expect(home.figures.length).toBeGreaterThan(30);
  for (const { offset, figures } of abroad) {
    expect(offset).not.toBe(home.offset);
    expect(figures).toEqual(home.figures);
  }
});

test('a month priced from its own range of shifts is the month of the whole history', () => {
  holds(fullLogs, (log) => {
    const records = recordsOf(log);
    for (const slip of slipsOf(log)) {
      const shifts = touching(records.shifts, shiftRangeFor(records, slip.month));
      expect(linesOf(slipOf({ ...records, shifts }, slip.month))).toBe(linesOf(slip));
    }
  });
});

test('a tick of the clock gives the payslip of that moment', () => {
  holds(fullLogs, fc.nat(), fc.nat(40 * 3600), (log, index, elapsed) => {
    fc.pre(log.shifts.length > 0);
    const running = { ...log.shifts[index % log.shifts.length], end: null, breakMinutes: 0 };
    const records = recordsOf({
      ...log,
      shifts: log.shifts.map((shift) => (shift.id === running.id ? running : shift)),
    });
    const now = running.start + elapsed;
    const { payslip } = liveClock(records, running)(now);
    const { gross, net } = payslipOf(records, JOB, payslip.month, now);
    expect([payslip.gross, payslip.net]).toEqual([gross, net]);
  });
});
