import { everyPayslip } from '@shiftpay/engine';
import { toRecordSet } from '@shiftpay/records';
import fc from 'fast-check';

import { everyKind } from '../testing/everyKind';
import { readBackupFile } from './readBackupFile';
import { writeBackupFile } from './writeBackupFile';

const night = everyKind.find(({ id }) => id === 'night');
const cents = fc.nat(50_000);
const shifts = fc.array(
  fc.record({
    day: fc.nat(200),
    length: fc.integer({ min: 7201, max: 100_000 }),
    paid: fc.boolean(),
    tips: cents,
    deleted: fc.boolean(),
    hourlyRate: fc.option(fc.integer({ min: 1, max: 20_000 })),
    workDay: fc.constantFrom('auto', 'join', 'separate'),
    additions: fc.array(
      fc.record({
        label: fc.string({ unit: 'binary', maxLength: 9 }),
        amount: fc.integer({ min: -9000, max: 9000 }),
      }),
      { maxLength: 2 },
    ),
  }),
  { maxLength: 40 },
);

test('a backup file restores to identical payslips', () => {
  const payslips = (records) => [...everyPayslip(toRecordSet(records), 1_900_000_000)];
  fc.assert(
    fc.property(shifts, (drawn) => {
      const records = [
        ...everyKind,
        ...drawn.map(({ day, length, paid, ...more }, index) => {
          const start = night.start + day * 40_000;
          return {
            ...night,
            ...more,
            id: `s${index}`,
            start,
            end: start + length,
            breaks: [{ start: start + 3600, end: start + 7200, paid }],
          };
        }),
      ];
      const restored = readBackupFile(
        new TextEncoder().encode(writeBackupFile(records, new Date(0))),
      );
      expect(payslips(restored.value.records)).toEqual(payslips(records));
    }),
    { seed: 8, numRuns: 40 },
  );
});
