// Run in a process of its own, under the time zone to be tried.
import fc from 'fast-check';

import { everyPayslip } from '..';
import { fullLogs, recordsOf } from './arbitraries';
import { LATER } from './worker';

const slips = fc
  .sample(fullLogs, { seed: 7, numRuns: 30 })
  .flatMap((log) => [...everyPayslip(recordsOf(log), LATER)]);
const figures = slips.map(({ period, gross, net, warnings, workDays }) => [
  period,
  gross,
  net,
  warnings.length,
  workDays.map(({ date }) => date),
]);
process.stdout.write(JSON.stringify({ offset: new Date(0).getTimezoneOffset(), figures }));
