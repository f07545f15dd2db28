import fc from 'fast-check';

import { fileLimits } from '../../limits';
import { seeded } from '../arbitraries';
import { utf8 } from '../reading';

export function fuzz<Input>(
  inputs: fc.Arbitrary<Input>,
  runs: number,
  check: (input: Input) => unknown,
) {
  const property = fc.asyncProperty(inputs, async (input) => void (await check(input)));
  return fc.assert(property, { ...seeded(runs), interruptAfterTimeLimit: 4000 });
}

/** Repeated to just under the size limit of a timesheet. */
export const huge = (text: string) =>
  text.repeat((0.95 * fileLimits.timesheetBytes) / utf8(text).length);
