import type { Instant, RecordSet } from '@shiftpay/records';

import { shiftsIn } from '../hours/workDay';
import type { Payslip } from '../payslip/payslip';
import type { WarningId } from '../rights/warning';
import { answersFor } from './answers';
import { compareLines } from './compareLines';
import { inquiryInto } from './inquiry';
import { judgeDeductions } from './judgeDeductions';
import { judgeGross } from './judgeGross';
import type { Outcome } from './recompute';
import { slipLines, type Finding, type SlipCheck, type TypedSlip, type Verdict } from './slipCheck';

function blockOf(payslip: Payslip, now: Instant): SlipCheck['blocked'] {
  const shifts = shiftsIn(payslip.workDays).map(({ shift }) => shift);
  const warned = (about: WarningId) =>
    payslip.warnings.flatMap(({ id, shiftIds }) => (id === about ? shiftIds : []));
  const concerned = {
    runningShift: shifts.filter(({ end }) => end === null).map(({ id }) => id),
    overlap: warned('overlap'),
    absenceOnWorkDay: warned('absenceOnWorkDay'),
    futureShift: shifts.filter(({ end }) => end !== null && end > now).map(({ id }) => id),
  };
  for (const reason of ['runningShift', 'overlap', 'absenceOnWorkDay', 'futureShift'] as const) {
    if (concerned[reason].length > 0) return { reason, shiftIds: [...new Set(concerned[reason])] };
  }
  if (payslip.empty) return { reason: 'nothingLogged', shiftIds: [] };
  return payslip.locationMissing ? { reason: 'noLocation', shiftIds: [] } : null;
}

function verdictOf(findings: readonly Finding[], shortfall: number, asking: boolean): Verdict {
  if (shortfall > 0) return 'underpaid';
  if (asking || findings.some(({ kind }) => kind === 'fault' || kind === 'open'))
    return 'unexplained';
  return findings.length > 0 ? 'explained' : 'matches';
}

function worthTyping(
  typed: TypedSlip,
  ours: Outcome,
  ofGross: readonly Finding[],
  ofDeductions: readonly Finding[],
): SlipCheck['typeNext'] {
  const unsure = (findings: readonly Finding[]) =>
    findings.some(({ kind }) => kind === 'open' || kind === 'fault');
  const blank = slipLines.filter((line) => typed[line] === null);
  const earned = (line: string): line is 'travel' | 'additions' =>
    line === 'travel' || line === 'additions';
  const unknown = ofGross.some(({ kind }) => kind === 'open');
  return [
    ...(unsure(ofGross) && typed.hours.length === 0 ? (['hours'] as const) : []),
    ...(unknown && typed.hourlyRate === null ? (['hourlyRate'] as const) : []),
    ...blank.filter((line) =>
      earned(line)
        ? unknown && (line === 'travel' || ours[line] > 0)
        : ofDeductions.some(({ kind }) => kind === 'open'),
    ),
  ];
}

/** Holds an employer's payslip against the log. */
export function checkSlip(records: RecordSet, typed: TypedSlip, now: Instant): SlipCheck {
  const inquiry = inquiryInto(records, typed, now);
  const { payslip, recompute } = inquiry;
  const lines = compareLines(inquiry);
  const blocked = blockOf(payslip, now);
  if (blocked) {
    return {
      payslip,
      lines,
      blocked,
      verdict: null,
      lowestLawful: 0,
      shortfall: 0,
      findings: [],
      equallyLikely: [],
      questions: [],
      typeNext: [],
    };
  }

  const answers = answersFor(inquiry);
  const { causes, findings: ofGross, questions, ...gross } = judgeGross(inquiry, answers);
  const deducted = judgeDeductions(inquiry, recompute(causes), answers);
  const waiting = deducted.flatMap(({ question }) =>
    question && answers[question] === undefined ? [question] : [],
  );
  const ofDeductions = deducted.filter(({ question }) => !question || !waiting.includes(question));
  const findings = [...ofGross, ...ofDeductions];
  return {
    ...gross,
    payslip,
    lines,
    blocked,
    verdict: verdictOf(findings, gross.shortfall, questions.length + waiting.length > 0),
    findings,
    questions: [...questions, ...waiting],
    typeNext: worthTyping(typed, recompute([]), ofGross, ofDeductions),
  };
}
