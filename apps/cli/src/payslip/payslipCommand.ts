import type { Command } from 'commander';

import { addInputOptions, type InputOptions } from '../input/inputOptions';
import { loadRecords } from '../input/loadRecords';
import { jsonText, printMessages, type Host } from '../terminal';
import { payslipJson, payslipTables } from './payslipOutput';
import { printedPayslips } from './printedPayslips';

const EXAMPLES = `
Examples:
  shiftpay payslip hours.csv --rate 40 --city 5000
  shiftpay payslip hours.xlsx --rate 40 --rate 44@2027-01-15 --city Haifa --json
  shiftpay payslip guard.csv --rate 42 --city 5000 --rest-window "fri 16:00-sun 04:00"
  shiftpay payslip shiftpay-backup.json --month 2027-01`;

export function addPayslipCommand(program: Command, host: Host): void {
  const command = program
    .command('payslip')
    .description('print a payslip for each workplace and month')
    .addHelpText('after', EXAMPLES);
  addInputOptions(command).action(async (file: string, { month, json }: InputOptions) => {
    const payslips = printedPayslips(await loadRecords(file, command, host), month);
    if (payslips.length === 0) {
      printMessages(host, [`${file}: nothing is logged${month ? ` in ${month}` : ''}`]);
    }
    if (json) host.out(jsonText(payslips.map(payslipJson)));
    else if (payslips.length > 0) host.out(payslipTables(payslips));
  });
}
