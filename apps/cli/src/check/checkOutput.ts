import {
  amountText,
  decimalText,
  hoursText,
  percentText,
  type ComparedLine,
  type Finding,
  type SlipCheck,
  type Verdict,
} from '@shiftpay/engine';

import { DISCLAIMER, labels } from '../payslip/payslipOutput';
import { harmless } from '../terminal';
import { ABSENCE_PAY_QUESTION, findingText, verdictTexts } from './findingTexts';

const datesOf = ({ shifts }: Finding): string[] => [
  ...new Set(shifts.map(({ before }) => before.workDay.date)),
];

export function checkJson({
  verdict,
  shortfall,
  lowestLawful,
  findings,
  equallyLikely,
  questions,
  typeNext,
  payslip,
}: SlipCheck): object {
  return {
    verdict,
    shortfall: decimalText(shortfall),
    findings: findings.map((finding) => ({
      cause: finding.id,
      kind: finding.kind,
      amount: decimalText(finding.amount),
      dates: datesOf(finding),
      text: findingText(finding),
    })),
    equallyLikely,
    questions,
    typeNext,
    expectedGross: decimalText(payslip.gross),
    lowestLawfulGross: decimalText(lowestLawful),
  };
}

const row = (label: string, ours: string, theirs: string, mark = ''): string =>
  `  ${label.padEnd(20)}${ours.padStart(12)}${theirs.padStart(12)}${mark}`;

function comparedRow(compared: ComparedLine): string {
  const [label, text] =
    compared.line === 'hours'
      ? [`Hours at ${percentText(compared.rate)}%`, hoursText]
      : [labels[compared.line], amountText];
  return row(label, text(compared.ours), text(compared.theirs), compared.same ? '' : '  differs');
}

export function checkText(check: SlipCheck, verdict: Verdict): string {
  const { payslip, lines, findings, shortfall, equallyLikely, questions, typeNext } = check;
  return [
    `${payslip.month}: ${harmless(payslip.workplaceName)}`,
    row('', 'Expected', 'Payslip'),
    ...lines.map(comparedRow),
    '',
    verdictTexts[verdict],
    ...(shortfall > 0
      ? [`Gross is ${amountText(shortfall)} below the least that any lawful method gives.`]
      : []),
    ...findings.map(
      (finding) =>
        `  - ${findingText(finding)} (${amountText(Math.abs(finding.amount))})${datesOf(finding)
          .map((date) => ` ${date}`)
          .join()}`,
    ),
    ...(equallyLikely.length > 0
      ? [`These fit as well: ${equallyLikely.map((ids) => ids.join(' with ')).join('; ')}`]
      : []),
    ...(questions.includes('absencePay') ? ABSENCE_PAY_QUESTION : []),
    ...(typeNext.length > 0 ? [`To narrow it down, add to the slip: ${typeNext.join(', ')}`] : []),
    '',
    `${DISCLAIMER}\n`,
  ].join('\n');
}
