import {
  HOUR,
  parseHours,
  parseHundredths,
  slipLines,
  type Parsed,
  type TypedSlip,
} from '@shiftpay/engine';
import { employerSlipSchema } from '@shiftpay/records';
import { decodeText } from '@shiftpay/sheets/read';

import { readInput } from '../input/readInput';
import { Refusal } from '../terminal';

const MAX_BYTES = 1024 * 1024;
const slipSchema = employerSlipSchema.omit({
  id: true,
  schemaVersion: true,
  updatedAt: true,
  deleted: true,
  kind: true,
  workplaceId: true,
});
/** What `payslip --json` also prints, and a check has no use for. */
const UNUSED = ['workplace', 'ratesYear', 'absences', 'tips', 'studyFund', 'warnings'];

type Fields = Record<string, unknown>;
const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

async function readObject(file: string): Promise<Fields> {
  const bytes = await readInput(file, MAX_BYTES);
  if (!bytes) throw new Refusal(`${file}: the file is over 1 MB, which no payslip is`);
  let json: unknown;
  try {
    json = JSON.parse(decodeText(bytes) ?? '');
  } catch (error) {
    throw new Refusal(`${file}: this is not JSON (${(error as Error).message})`);
  }
  const [slip, second] = [json].flat();
  if (!isObject(slip) || second !== undefined)
    throw new Refusal(`${file}: expected one payslip, as {"month": "2027-01", "gross": "440.00"}`);
  return slip;
}

export interface ReadSlip {
  slip: Omit<TypedSlip, 'workplaceId'>;
  workplace: string | undefined;
  /** Fields that were not understood. */
  ignored: string[];
}

export async function readSlip(file: string): Promise<ReadSlip> {
  const fields = await readObject(file);
  const read = (
    name: string,
    value: unknown,
    parse: (text: string) => Parsed<number, string>,
    example: string,
  ): number | null => {
    if (value === undefined || value === null || value === '') return null;
    const result = typeof value === 'object' ? null : parse(String(value));
    if (!result?.ok)
      throw new Refusal(
        `${file}: ${name} is ${JSON.stringify(value).slice(0, 40)}; write it as ${example}`,
      );
    return result.value;
  };
  const amount = (name: string, value: unknown) => read(name, value, parseHundredths, '"1234.50"');
  const hoursLine = (line: unknown, index: number) => {
    const { percent, seconds, hours, amount: paid } = isObject(line) ? line : ({} as Fields);
    const length =
      seconds === undefined
        ? read(`hours[${index}].hours`, hours, parseHours, '"7:30"')
        : Number(seconds);
    if (percent === undefined || length === null || !(length <= 10_000 * HOUR))
      throw new Refusal(
        `${file}: hours[${index}] needs a percent and its seconds, as {"percent": 125, "seconds": 7200}`,
      );
    return {
      rate: amount(`hours[${index}].percent`, percent),
      seconds: length,
      amount: amount(`hours[${index}].amount`, paid),
    };
  };

  for (const name of ['month', 'gross'])
    if ((fields[name] ?? '') === '') throw new Refusal(`${file}: ${name} is missing`);
  const amounts = ['gross', 'hourlyRate', ...slipLines];
  const { data, error } = slipSchema.safeParse({
    month: fields.month,
    hours: [fields.hours ?? []].flat().map(hoursLine),
    answers: {},
    ...Object.fromEntries(amounts.map((name) => [name, amount(name, fields[name])])),
  });
  if (error) {
    throw new Refusal(
      ...error.issues.map(
        ({ path }) =>
          `${file}: ${path[0] === 'month' ? 'write the month as "2027-01"' : `${path.join('.')} is out of range`}`,
      ),
    );
  }
  const known = ['month', 'hours', ...amounts, ...UNUSED];
  return {
    slip: data,
    workplace: typeof fields.workplace === 'string' ? fields.workplace : undefined,
    ignored: Object.keys(fields).filter((name) => !known.includes(name)),
  };
}
