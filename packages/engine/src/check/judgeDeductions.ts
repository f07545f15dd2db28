import type { Agorot, Month, Terms } from '@shiftpay/records';
import { limits } from '@shiftpay/records/limits';

import { taxTableFor } from '../law/taxTables';
import { exact, least } from '../money/exact';
import { totalOf, withheldLines, type Payslip } from '../payslip/payslip';
import { payslipOf } from '../payslip/payslips';
import type { DeductionInput, Deductions } from '../tax/deductionInput';
import { deductionsFor } from '../tax/deductions';
import { withTerms } from '../terms/changes';
import { addMonths, fullYears } from '../time/days';
import { sameAmount, type Evidence } from './evidence';
import { kindOf, openFinding } from './findings';
import type { Inquiry } from './inquiry';
import type { Cause, Outcome } from './recompute';
import { combinations } from './sets';
import type { Answers, Finding, LawfulId } from './slipCheck';

interface Variant extends Pick<Cause, 'id' | 'kind' | 'question' | 'terms' | 'value'> {
  input?: Partial<DeductionInput>;
}

/** Two calculations that round to the agora at different steps. */
const ROUNDED_APART: Agorot = 2;

const withheldNames = ['incomeTax', 'nationalInsurance', 'healthTax', 'pension'] as const;

/** Deductions are judged on the gross that the employer paid, so that one fault is not told twice. */
function onTheirGross(
  { payslip: { basis, gross }, evidence: typed }: Inquiry,
  paid: Outcome,
): DeductionInput {
  if (typed.gross === gross) return basis;
  const theirs = exact(typed.gross);
  const regularPay = least(paid.earnings().regularPay, theirs);
  const whole = basis.pensionable.gross === basis.gross;
  return {
    ...basis,
    gross: theirs,
    regularPay,
    pensionable: whole ? { gross: theirs, regularPay } : basis.pensionable,
  };
}

/** No source at hand says how the month of an 18th birthday is insured, so it is never held against anyone. */
function isExempt({ basis: { birthDate, month }, nationalInsurance }: Payslip): boolean {
  const ageIn = (one: Month) => birthDate && fullYears(birthDate, `${one}-01`);
  return (
    nationalInsurance.amount === 0 && !(ageIn(month) === 17 && ageIn(addMonths(month, 1)) === 18)
  );
}

function variantsFor({ ledger: { records, job }, payslip }: Inquiry): Variant[][] {
  const { terms, workplaceId, month, basis } = payslip;
  const method = (id: LawfulId, set: Partial<Terms>): Variant => ({
    id,
    kind: 'method',
    terms: set,
  });
  const yearSoFar = payslipOf(
    withTerms(records, workplaceId, { yearToDateTax: true }),
    workplaceId,
    month,
    job.now,
  ).basis.earlier;
  const asAdult: Variant['input'] = {
    birthDate: null,
    taxTerms: { ...basis.taxTerms, insuranceClass: 'byAge' },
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
      { id: 'topRateTax', kind: 'fault', question: 'mainJob', terms: { taxRole: 'second' } },
      {
        id: 'topRateTax',
        kind: 'fault',
        question: 'mainJob',
        terms: { taxRole: 'second', insuranceCoordinated: true },
      },
    ],
    isExempt(payslip) ? [{ id: 'insuranceNotOwed', kind: 'fault', input: asAdult }] : [],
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

function isWholeShekels(typed: Evidence, ours: Deductions): boolean {
  const lines = withheldNames.flatMap((name) =>
    typed[name] === null ? [] : [{ theirs: typed[name], ours: ours[name].amount }],
  );
  return (
    lines.every(({ theirs }) => theirs % 100 === 0) &&
    lines.some((line) => Math.abs(line.theirs - line.ours) > ROUNDED_APART)
  );
}

export function judgeDeductions(inquiry: Inquiry, paid: Outcome, answers: Answers): Finding[] {
  const { evidence: typed, payslip } = inquiry;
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
    const input = apply(base, variants);
    const withPoints = (creditPoints: number) => ({
      taxTerms: { ...input.taxTerms, creditPoints },
    });
    const none = deductionsFor({ ...input, ...withPoints(0) });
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
    return { id: 'creditPoints', kind: 'method', value, input: withPoints(value) };
  };
  const sets = combinations(variantsFor(inquiry));
  // Some mix comes within rounding of almost any net, so a net with no lines must be met exactly.
  const netAlone = withheldNames.every((name) => typed[name] === null);
  const found = [...sets, ...sets.map((set) => [...set, otherPoints(set)])]
    .sort((a, b) => a.length - b.length)
    .find((set) => {
      const deductions = deductionsFor(apply(base, set));
      const guess = netAlone && (set.length > 1 || set[0]?.id === 'creditPoints');
      return guess
        ? Math.abs(taken(deductions) - (theirTotal ?? 0)) <= ROUNDED_APART
        : fits(deductions);
    });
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
