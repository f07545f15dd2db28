import {
  decimalHoursText,
  hourKindOf,
  hoursText,
  inputUnits,
  MINUTE,
  sources,
  stopwatchText,
  totalOf,
  withheldLines,
  type Figure,
  type HoursLine,
  type InputName,
  type Payslip,
  type RatedShift,
  type SourceId,
  type Warning,
} from '@shiftpay/engine';
import type { Agorot, Seconds } from '@shiftpay/records';

import { t } from '../messages';
import { inOrder, joined, money, ownText, percent } from '../messages/format';
import { hoursByRate, inWholeMinutes } from './hourParts';

export const exactHours = (seconds: Seconds): string =>
  seconds % MINUTE === 0 ? hoursText(seconds) : stopwatchText(seconds);

/** Employers print decimal hours, so both are shown. */
const bothHours = (seconds: Seconds): string =>
  `${exactHours(seconds)} (${decimalHoursText(seconds)})`;

const unitTexts = { agorot: money, seconds: bothHours, basisPoints: percent, count: String };

export const isHours = (figure: Figure): figure is HoursLine => figure.id === 'hours';

/** A step that lowers its line. */
const isCredit = ({ id }: Figure): boolean => id.endsWith('Credit') || id === 'taxPaidEarlier';

export const signedAmount = (step: Figure): Agorot => (isCredit(step) ? -step.amount : step.amount);

export function lineLabel(figure: Figure): string {
  if (!isHours(figure)) return figure.label ? ownText(figure.label) : t(`figures.${figure.id}`);
  return `${t(`kinds.${hourKindOf(figure)}`)} ${percent(figure.payRate)}`;
}

export function inputsOf({ inputs }: Figure): [label: string, value: string][] {
  return (Object.entries(inputs) as [InputName, number][]).map(([name, value]) => [
    t(`inputs.${name}`),
    unitTexts[inputUnits[name]](value),
  ]);
}

/** Brackets, less credits and what earlier months paid. */
function incomeTaxWorking({ parts = [], inputs: { months } }: Figure): string {
  const earlier = parts.find(({ id }) => id === 'taxPaidEarlier');
  return joined(
    t(months ? 'working.taxToDate' : 'working.tax', {
      brackets: money(totalOf(parts.filter((part) => !isCredit(part)))),
      credits: money(totalOf(parts.filter((part) => isCredit(part) && part !== earlier))),
    }),
    earlier && t('working.paidEarlier', { amount: money(earlier.amount) }),
  );
}

/** A line's arithmetic in a few words, where it has any. */
export function workingText(figure: Figure): string {
  const { days, dayAmount, daysBeyondBalance, passPrice, payRate = 10_000 } = figure.inputs;
  const { base, rate, points, pointValue, tips, wageFromTips } = figure.inputs;
  if (isHours(figure)) {
    return joined(
      t('working.hours', {
        hours: bothHours(figure.seconds),
        rate: money(figure.hourlyRate),
      }),
      figure.supplement > 0 && t('working.supplement', { rate: percent(figure.supplement) }),
    );
  }
  if (figure.parts) {
    const steps = figure.parts.reduce((sum, part) => sum + signedAmount(part), 0);
    return joined(
      figure.id === 'incomeTax'
        ? incomeTaxWorking(figure)
        : figure.parts.map(workingText).join(' + '),
      figure.amount > 0 && steps !== figure.amount && t('working.rounded'),
      daysBeyondBalance !== undefined && `${t('inputs.daysBeyondBalance')}: ${daysBeyondBalance}`,
    );
  }
  if (days !== undefined && dayAmount !== undefined) {
    const amount =
      payRate === 10_000
        ? money(dayAmount)
        : t('working.share', { rate: percent(payRate), base: money(dayAmount) });
    return joined(
      t('working.days', { count: days, amount }),
      passPrice !== undefined && t('working.pass'),
    );
  }
  if (tips !== undefined && wageFromTips !== undefined)
    return t('working.tips', { tips: money(tips), wage: money(wageFromTips) });
  if (points !== undefined && pointValue !== undefined)
    return inOrder(`${points} × ${money(pointValue)}`);
  return base !== undefined && rate !== undefined
    ? t('working.share', { rate: percent(rate), base: money(base) })
    : '';
}

export function earnedLines({ hours, absences, travel, additions }: Payslip): Figure[] {
  return [...hours, ...absences, ...travel, ...additions];
}

export function deductedLines(slip: Payslip): Figure[] {
  return [
    ...withheldLines(slip).filter(({ id, amount }) => id !== 'studyFund' || amount > 0),
    ...slip.deductions,
  ];
}

export function lawText(id: SourceId): string {
  return sources[id].settled ? t(`law.${id}`) : t('law.unsettled', { source: t(`law.${id}`) });
}

export function warningText({ id, measure }: Warning): string {
  const text: (value: number) => string =
    measure?.unit === 'seconds' ? hoursText : unitTexts[measure?.unit ?? 'count'];
  return t(`warnings.${id}`, {
    found: text(measure?.found ?? 0),
    limit: text(measure?.limit ?? 0),
  });
}

export function ratesText(rated: RatedShift): string {
  return joined(
    ...inWholeMinutes(hoursByRate(rated)).map(({ rate, seconds }) =>
      inOrder(`${hoursText(seconds)} × ${percent(rate)}`),
    ),
  );
}
