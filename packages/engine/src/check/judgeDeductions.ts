import type { Agorot, Instant, RecordSet, Terms } from '@shiftpay/records';
import { limits } from '@shiftpay/records/limits';

import { taxTableFor } from '../law/taxTables';
import { exact, least } from '../money/exact';
import { totalOf, withheldLines } from '../payslip/payslip';
import { payslipOf } from '../payslip/payslips';
import type { DeductionInput, Deductions } from '../tax/deductionInput';
import { deductionsFor } from '../tax/deductions';
import { withTerms } from '../terms/changes';
import type { Answers } from './doubts';
import { sameAmount } from './evidence';
import { kindOf, openFinding } from './findings';
import { combinations } from './lawfulMethods';
import type { Cause, Outcome } from './recompute';
import type { Inquiry } from './searchCauses';
import type { Finding, LawfulId, TypedSlip } from './slipCheck';

interface Variant extends Pick<Cause, 'id' | 'lawful' | 'question' | 'terms' | 'value'> {
  input?: Partial<DeductionInput>;
}

const withheldNames = ['incomeTax', 'nationalInsurance', 'healthTax', 'pension'] as const;

/** Deductions are judged on the gross that the employer paid, so that one fault is not told twice. */
function onTheirGross(
  { payslip: { basis, gross }, typed }: Inquiry,
  { earnings }: Outcome,
): DeductionInput {
  if (typed.gross === gross) return basis;
  const theirs = exact(typed.gross);
  const regularPay = least(earnings.regularPay, theirs);
  const whole = basis.pensionable.gross === basis.gross;
  return {
    ...basis,
    gross: theirs,
    regularPay,
    pensionable: whole ? { gross: theirs, regularPay } : basis.pensionable,
  };
}

function variantsFor(records: RecordSet, { payslip }: Inquiry, now: Instant): Variant[][] {
  const { terms, workplaceId, month, basis } = payslip;
  const method = (id: LawfulId, set: Partial<Terms>): Variant => ({ id, lawful: true, terms: set });
  const yearSoFar = payslipOf(
    withTerms(records, workplaceId, { yearToDateTax: true }),
    workplaceId,
    month,
    now,
  ).basis.earlier;
  const asAdult = {
    birthDate: null,
    terms: { ...terms, pensionRate: terms.pensionRate ?? payslip.pension.inputs.rate ?? 0 },
  };
  return [
    [
      terms.pensionBase === 'gross'
        ? method('pensionOnRegularPay', { pensionBase: 'regular' })
        : method('pensionOnGross', { pensionBase: 'gross' }),
      method('noPension', { pensionRate: 0 }),
    ],
    [method('pensionCapped', { pensionCapped: true })],
    [
      { ...method('yearToDateTax', { yearToDateTax: true }), input: { earlier: yearSoFar } },
      { id: 'topRateTax', lawful: false, question: 'mainJob', terms: { taxRole: 'second' } },
      {
        id: 'topRateTax',
        lawful: false,
        question: 'mainJob',
        terms: { taxRole: 'second', insuranceCoordinated: true },
      },
    ],
    basis.birthDate === null || payslip.healthTax.amount > 0
      ? []
      : [{ id: 'insuranceNotOwed', lawful: false, input: asAdult }],
  ];
}

function apply(base: DeductionInput, variants: readonly Variant[]): DeductionInput {
  const input = variants.reduce((sofar, variant) => ({ ...sofar, ...variant.input }), base);
  return {
    ...input,
    terms: variants.reduce((sofar, { terms }) => ({ ...sofar, ...terms }), input.terms),
  };
}

const taken = (deductions: Deductions): Agorot => totalOf(withheldLines(deductions));

function isWholeShekels(typed: TypedSlip, ours: Deductions): boolean {
  const lines = withheldNames.flatMap((name) =>
    typed[name] === null ? [] : [{ theirs: typed[name], ours: ours[name].amount }],
  );
  return (
    lines.every(({ theirs }) => theirs % 100 === 0) &&
    lines.some((line) => Math.abs(line.theirs - line.ours) > 2)
  );
}

export function judgeDeductions(
  records: RecordSet,
  inquiry: Inquiry,
  paid: Outcome,
  answers: Answers,
  now: Instant,
): Finding[] {
  const { typed, payslip } = inquiry;
  const base = onTheirGross(inquiry, paid);
  const ours = deductionsFor(base);
  const otherDeductions = typed.deductions ?? totalOf(payslip.deductions);
  const theirTotal = typed.net === null ? null : typed.gross - otherDeductions - typed.net;
  const fits = (found: Deductions) =>
    withheldNames.every((name) => sameAmount(found[name].amount, typed[name])) &&
    sameAmount(taken(found), theirTotal);
  const other = otherDeductions - totalOf(payslip.deductions);
  const unexplained = sameAmount(other, 0) ? [] : [openFinding('deductionsDiffer', other)];

  if (fits(ours)) {
    const rounding: Finding = {
      id: 'wholeShekels',
      kind: 'lawful',
      amount: 0,
      shifts: [],
      adopt: { wholeShekels: true },
    };
    return isWholeShekels(typed, ours) && !payslip.terms.wholeShekels
      ? [rounding, ...unexplained]
      : unexplained;
  }

  /** The points that would bring the tax to the employer's figure. */
  const otherPoints = (variants: Variant[]): Variant => {
    const withPoints = (creditPoints: number) => ({ taxTerms: { ...base.taxTerms, creditPoints } });
    const none = deductionsFor({ ...apply(base, variants), ...withPoints(0) });
    const credit =
      typed.incomeTax === null
        ? taken(none) - (theirTotal ?? 0)
        : none.incomeTax.amount - typed.incomeTax;
    const quarters = (4 * credit) / taxTableFor(payslip.month).creditPoint;
    const value = Math.max(
      0,
      Math.min(
        limits.creditPoints,
        (typed.incomeTax === 0 ? Math.ceil(quarters) : Math.round(quarters)) / 4,
      ),
    );
    return { id: 'creditPoints', lawful: true, value, input: withPoints(value) };
  };
  const sets = combinations(variantsFor(records, inquiry, now));
  const found = [...sets, ...sets.map((set) => [...set, otherPoints(set)])]
    .sort((a, b) => a.length - b.length)
    .find((set) => fits(deductionsFor(apply(base, set))));
  if (!found) {
    const typedMore = withheldNames.reduce(
      (sum, name) => sum + (typed[name] ?? ours[name].amount) - ours[name].amount,
      0,
    );
    return [
      openFinding(
        'deductionsDiffer',
        other + (theirTotal === null ? typedMore : theirTotal - taken(ours)),
      ),
    ];
  }

  const takenWith = (count: number) => taken(deductionsFor(apply(base, found.slice(0, count))));
  const findings = found.map((variant, index): Finding => {
    const { id, value, question, terms } = variant;
    const kind = kindOf(variant, answers);
    return {
      id,
      kind,
      amount: takenWith(index + 1) - takenWith(index),
      shifts: [],
      value,
      question,
      adopt: kind === 'fault' ? undefined : terms,
    };
  });
  return [...findings, ...unexplained];
}
