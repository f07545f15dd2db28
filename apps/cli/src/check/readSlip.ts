import {
  parsed,
  parseHours,
  parseHundredths,
  refused,
  slipLines,
  type Parsed,
  type TypedSlip,
} from '@shiftpay/engine';
import { employerSlipSchema } from '@shiftpay/records';
import { decodeText } from '@shiftpay/sheets/read';

import { readInput } from '../input/readInput';
import { Refusal } from '../terminal';

const MAX_BYTES = 1024 * 1024;
const MOST_PROBLEMS = 20;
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

function parseJson(file: string, text: string): unknown {
  if (text.trim() === '') throw new Refusal(`${file}: the file is empty`);
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/\s+/g, ' ');
    const position = /at position (\d+)/.exec(cause)?.[1];
    const line = position ? `, line ${text.slice(0, Number(position)).split('\n').length}` : '';
    throw new Refusal(`${file}${line}: this is not JSON (${cause})`);
  }
}

async function readObject(file: string): Promise<Fields> {
  const bytes = await readInput(file, MAX_BYTES);
  if (!bytes) throw new Refusal(`${file}: the file is over 1 MB, which no payslip is`);
  const text = decodeText(bytes);
  const [slip, second] = text === null ? [] : [parseJson(file, text)].flat();
  if (isObject(slip) && second === undefined) return slip;
  throw new Refusal(`${file}: expected one payslip, as {"month": "2027-01", "gross": "440.00"}`);
}

const wholeSeconds = (text: string): Parsed<number, string> =>
  /^\d{1,7}$/.test(text.trim()) ? parsed(Number(text)) : refused('notSeconds');

const notations = {
  amount: { parse: parseHundredths, example: '"1234.50"' },
  percent: { parse: parseHundredths, example: '125' },
  hours: { parse: parseHours, example: '"7:30"' },
  seconds: { parse: wholeSeconds, example: '27000' },
};

/** Null for a field that was left out. */
function numberAt(place: string, value: unknown, notation: keyof typeof notations): number | null {
  if (value === undefined || value === null || value === '') return null;
  const { parse, example } = notations[notation];
  // A script's sum, such as 0.1 + 0.2, has digits that nobody meant.
  const given = typeof value === 'number' ? Number(value.toFixed(6)) : value;
  const result = typeof given === 'object' ? null : parse(String(given));
  if (result?.ok) return result.value;
  const shown = typeof given === 'object' ? 'not a number' : JSON.stringify(given).slice(0, 40);
  throw new Refusal(`${place} is ${shown}; write it as ${example}`);
}

function hoursLine(place: string, line: unknown): TypedSlip['hours'][number] {
  const fields = isObject(line) ? line : {};
  const rate = numberAt(`${place}.percent`, fields.percent, 'percent');
  const seconds =
    numberAt(`${place}.seconds`, fields.seconds, 'seconds') ??
    numberAt(`${place}.hours`, fields.hours, 'hours');
  if (rate === null || seconds === null) {
    throw new Refusal(
      `${place} needs a percent and its seconds, as {"percent": 125, "seconds": 7200}`,
    );
  }
  return { rate, seconds, amount: numberAt(`${place}.amount`, fields.amount, 'amount') };
}

function rangeProblem({ path, code }: { path: PropertyKey[]; code: string }): string {
  const [name, index, field] = path.map(String);
  if (name === 'month') return 'write the month as "2027-01"';
  if (field === 'rate') return `hours[${index}].percent is out of range; write 125% as 125`;
  const place = field ? `${name}[${index}].${field}` : name;
  return `${place} is out of range${code === 'too_small' ? '; write it as a positive amount' : ''}`;
}

interface ReadSlip {
  slip: Omit<TypedSlip, 'workplaceId'>;
  workplace: string | undefined;
  /** Fields that were not understood. */
  ignored: string[];
}

export async function readSlip(file: string): Promise<ReadSlip> {
  const fields = await readObject(file);
  const missing = ['month', 'gross'].find((name) => (fields[name] ?? '') === '');
  if (missing) throw new Refusal(`${file}: ${missing} is missing`);

  const amounts = ['gross', 'hourlyRate', ...slipLines];
  const { data, error } = slipSchema.safeParse({
    month: fields.month,
    hours: [fields.hours ?? []].flat().map((line, at) => hoursLine(`${file}: hours[${at}]`, line)),
    answers: {},
    ...Object.fromEntries(
      amounts.map((name) => [name, numberAt(`${file}: ${name}`, fields[name], 'amount')]),
    ),
  });
  if (error)
    throw new Refusal(
      ...error.issues.slice(0, MOST_PROBLEMS).map((issue) => `${file}: ${rangeProblem(issue)}`),
    );

  const known = ['month', 'hours', ...amounts, ...UNUSED];
  return {
    slip: data,
    workplace: typeof fields.workplace === 'string' ? fields.workplace : undefined,
    ignored: Object.keys(fields).filter((name) => !known.includes(name)),
  };
}
