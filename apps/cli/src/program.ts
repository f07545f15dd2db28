import { Command, CommanderError } from 'commander';

import { version } from '../../../package.json';
import { addCheckCommand } from './check/checkCommand';
import { addPayslipCommand } from './payslip/payslipCommand';
import { addServeCommand } from './serveCommand';
import { harmlessLines, printMessages, Refusal, type Host } from './terminal';

const EXAMPLES = `
Examples:
  shiftpay payslip hours.csv --rate 40 --city "Tel Aviv"
  shiftpay payslip shiftpay-backup.json --month 2027-01 --json
  shiftpay check hours.csv --slip slip.json --rate 40 --city 5000
  PORT=8080 shiftpay serve

Each command has its own --help. Every figure is an estimate, not an official payslip.`;

/** Gives the exit code. */
export async function run(args: readonly string[], host: Host): Promise<number> {
  const program = new Command('shiftpay')
    .description('Payslips for hourly work in Israel, from a timesheet or a backup file.')
    .version(version)
    .addHelpText('after', EXAMPLES)
    .exitOverride()
    .configureOutput({
      writeOut: host.out,
      writeErr: host.err,
      outputError: (text, write) => write(harmlessLines(text.replace(/^error:/, 'shiftpay:'))),
    });
  addPayslipCommand(program, host);
  addCheckCommand(program, host);
  addServeCommand(program, host);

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
