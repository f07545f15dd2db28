import {
  amountText,
  decimalHoursText,
  decimalText,
  hoursText,
  percentText,
  yearOf,
} from '@shiftpay/engine';
import {
  amountLines,
  deductionLines,
  earningLines,
  type AmountLine,
  type PayslipRow,
} from '@shiftpay/sheets/payslip-row';

import { harmless } from '../terminal';

export interface PrintedPayslip extends PayslipRow {
  warnings: readonly string[];
}

export const labels: Record<AmountLine, string> = {
  absences: 'Paid absences',
  tips: 'Tips',
  travel: 'Travel',
  additions: 'Additions',
  gross: 'Gross',
  incomeTax: 'Income tax',
  nationalInsurance: 'National insurance',
  healthTax: 'Health tax',
  pension: 'Pension',
  studyFund: 'Study fund',
  deductions: 'Other deductions',
  net: 'Estimated net',
};

const shownWhenZero: AmountLine[] = ['incomeTax', 'nationalInsurance', 'healthTax', 'pension'];
export const DISCLAIMER = 'An estimate, not an official payslip or tax advice.';
const [LABEL_WIDTH, HOURS_WIDTH, AMOUNT_WIDTH] = [20, 18, 14];

export function payslipJson(payslip: PrintedPayslip): object {
  const { workplace, month, ratesYear, warnings } = payslip;
  const hours = payslip.hours.map(({ rate, seconds, amount }) => ({
    percent: rate / 100,
    seconds,
    amount: decimalText(amount),
  }));
  const amounts = amountLines.map((line) => [line, decimalText(payslip[line])]);
  return { workplace, month, ratesYear, hours, ...Object.fromEntries(amounts), warnings };
}

function row(label: string, amount: number, hours = ''): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${hours.padStart(HOURS_WIDTH)}${amountText(amount).padStart(AMOUNT_WIDTH)}`;
}

function table(payslip: PrintedPayslip): string {
  const { workplace, month, ratesYear } = payslip;
  const rows = (lines: readonly AmountLine[], sign: number) =>
    lines
      .filter((line) => payslip[line] !== 0 || shownWhenZero.includes(line))
      .map((line) => row(labels[line], sign * payslip[line]));
  const rule = `  ${'-'.repeat(LABEL_WIDTH + HOURS_WIDTH + AMOUNT_WIDTH)}`;
  const rates = ratesYear === yearOf(month) ? '' : ` (rates of ${ratesYear})`;
  return [
    // The name comes last, where Hebrew cannot reorder the figures.
    `${month}${rates}: ${harmless(workplace)}`,
    ...payslip.hours.map(({ rate, seconds, amount }) =>
      row(
        `Hours at ${percentText(rate)}%`,
        amount,
        `${hoursText(seconds)} (${decimalHoursText(seconds)})`,
      ),
    ),
    ...rows(earningLines, 1),
    rule,
    row(labels.gross, payslip.gross),
    ...rows(deductionLines, -1),
    rule,
    row(labels.net, payslip.net),
    ...payslip.warnings.map((warning) => `  ! ${harmless(warning)}`),
  ].join('\n');
}

export function payslipTables(payslips: readonly PrintedPayslip[]): string {
  return `${[...payslips.map(table), DISCLAIMER].join('\n\n')}\n`;
}
