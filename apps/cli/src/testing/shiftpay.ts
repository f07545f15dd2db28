import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { run } from '../program';

const folder = mkdtempSync(join(tmpdir(), 'shiftpay-'));
afterAll(() => rmSync(folder, { recursive: true }));

export const HEADER = 'workplace,date,start,end,break minutes,hours,gross,note\n';
/** Ten hours that pay 440.00 at 40 an hour. */
export const NIGHT = `${HEADER}Cafe,2027-01-05,20:00,06:00,0,,,\n`;
export const needed = ['--rate', '40', '--city', '5000'];

export function saved(name: string, content: string | Uint8Array): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

export async function shiftpay(...args: string[]) {
  const printed = { out: '', err: '' };
  const code = await run(args, {
    out: (text) => void (printed.out += text),
    err: (text) => void (printed.err += text.replaceAll(join(folder, '/'), '')),
    webRoot: '',
  });
  return { ...printed, code };
}

export const payslip = (content: string | Uint8Array, ...options: string[]) =>
  shiftpay('payslip', saved('hours', content), '--json', ...options);

export async function payslips(content: string | Uint8Array, ...options: string[]) {
  const { out, err, code } = await payslip(content, ...options);
  if (code !== 0) throw new Error(err);
  return JSON.parse(out);
}

export const refusal = (cause: string) => ({
  code: 1,
  out: '',
  err: expect.stringContaining(cause),
});
