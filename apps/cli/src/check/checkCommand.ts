import { checkSlip, dateAt, type CheckQuestion, type SlipCheck } from '@shiftpay/engine';
import { limits, type RecordSet, type Workplace } from '@shiftpay/records';
import type { Command } from 'commander';

import { addInputOptions, type InputOptions } from '../input/inputOptions';
import { loadRecords, namesOf, workplacesNamed } from '../input/loadRecords';
import { Refusal, jsonText, printMessages, type Host } from '../terminal';
import { checkJson, checkText } from './checkOutput';
import { blockTexts } from './findingTexts';
import { readSlip } from './readSlip';

const EXAMPLES = `
SLIP.json has the month, the gross, and any other field that "payslip --json" prints:
  { "month": "2027-01", "gross": "400.00", "hours": [{ "percent": 100, "seconds": 36000 }] }

Examples:
  shiftpay check hours.csv --slip slip.json --rate 40 --city 5000
  shiftpay check shiftpay-backup.json --slip slip.json --workplace Cafe --json`;

type CheckOptions = InputOptions & { slip: string; absencePayOwed?: true };

/** Nobody can be asked, so the file and options are the facts. An absence's pay is only our estimate. */
const FACTS: Record<Exclude<CheckQuestion, 'absencePay'>, true> = {
  noBreaks: true,
  restDay: true,
  payMonth: true,
  dailyTravel: true,
  mainJob: true,
};

function workplaceOfSlip(file: string, all: readonly Workplace[], name?: string): Workplace {
  const [found, other] = all.length > 1 && name ? workplacesNamed(name, all, file) : all;
  if (found && !other) return found;
  throw new Refusal(`${file}: say whose payslip it is, with --workplace: ${namesOf(all)}`);
}

function blockText({ blocked }: SlipCheck, { shifts }: RecordSet): string {
  if (!blocked) return '';
  const dates = shifts
    .filter(({ id }) => blocked.shiftIds.includes(id))
    .map(({ start }) => ` ${dateAt(start)}`);
  return `${blockTexts[blocked.reason]}${[...new Set(dates)].join()}`;
}

async function printCheck(file: string, command: Command, host: Host): Promise<void> {
  const options = command.opts<CheckOptions>();
  const { slip, workplace, ignored } = await readSlip(options.slip);
  if ((options.month ?? slip.month) !== slip.month) {
    throw new Refusal(
      `${options.slip}: it is for ${slip.month}, and --month says ${options.month}`,
    );
  }
  printMessages(
    host,
    ignored.map((name) => `${options.slip}: "${name}" is not a payslip field; left out`),
  );

  const { records, workplaces, isTimesheet } = await loadRecords(file, command, host);
  const workplaceId = workplaceOfSlip(file, workplaces, workplace).id;
  // A timesheet's rows are taken as worked. Only the app plans shifts ahead.
  const now = isTimesheet ? limits.lastInstant : Math.floor(Date.now() / 1000);
  const answers = { ...FACTS, ...(options.absencePayOwed && { absencePay: true }) };
  const check = checkSlip(records, { ...slip, workplaceId, answers }, now);
  if (check.verdict === null) {
    throw new Refusal(`${file}: no verdict for ${slip.month}: ${blockText(check, records)}`);
  }
  host.out(options.json ? jsonText(checkJson(check)) : checkText(check, check.verdict));
}

export function addCheckCommand(program: Command, host: Host): void {
  const command = program
    .command('check')
    .description("compare an employer's payslip with the shifts")
    .requiredOption('--slip <file>', "the employer's payslip, as JSON")
    .option('--absence-pay-owed', "take the estimate of the absences' pay as owed")
    .addHelpText('after', EXAMPLES);
  addInputOptions(command).action((file: string) => printCheck(file, command, host));
}
