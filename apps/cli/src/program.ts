import { Command, CommanderError } from 'commander';

import { version } from '../../../package.json';
import { harmlessLines, printMessages, Refusal, type Host } from './terminal';

/** Gives the exit code. */
export async function run(args: readonly string[], host: Host): Promise<number> {
  const program = new Command('shiftpay')
    .description('Payslips for hourly work in Israel, from a timesheet or a backup file.')
    .version(version)
    .exitOverride()
    .configureOutput({
      writeOut: host.out,
      writeErr: host.err,
      outputError: (text, write) => write(harmlessLines(text.replace(/^error:/, 'shiftpay:'))),
    });

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const message = error instanceof Error ? error.message : String(error);
    printMessages(host, error instanceof Refusal ? error.lines : message.split('\n'));
    return 1;
  }
}
