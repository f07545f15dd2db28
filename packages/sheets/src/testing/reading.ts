import { formatInTimeZone } from 'date-fns-tz';

import { fileTables, readTimesheet, type ReadOptions, type Timesheet } from '../read';

export const utf8 = (text: string) => new TextEncoder().encode(text);
export const at = (iso: string) => Date.parse(iso) / 1000;

/** The timesheet, or the reason why the file was refused. */
export async function outcome(file: string | Uint8Array, options?: ReadOptions) {
  const tables = await fileTables(typeof file === 'string' ? utf8(file) : file);
  if (!tables.ok) return tables.problem;
  const sheet = await readTimesheet(tables.value, options);
  return sheet.ok ? sheet.value : sheet.problem;
}

export async function read(file: string | Uint8Array, options?: ReadOptions): Promise<Timesheet> {
  const sheet = await outcome(file, options);
  if (typeof sheet === 'string') throw new Error(`Refused: ${sheet}`);
  return sheet;
}

const clock = (instant: number) =>
  formatInTimeZone(instant * 1000, 'Asia/Jerusalem', 'yyyy-MM-dd HH:mm:ss').replace(/:00$/, '');

/** Each shift as `START > END`, then each bad row as `line N: CODE`. */
export async function summary(file: string | Uint8Array, options?: ReadOptions) {
  const { shifts, problems } = await read(file, options);
  return [
    ...shifts.map(({ start, end }) => `${clock(start)} > ${clock(end)}`),
    ...problems.map(({ line, code }) => `line ${line}: ${code}`),
  ];
}
