import {
  decimalHoursText,
  hourKindOf,
  hoursText,
  inputUnits,
  percentText,
  withheldLines,
  type Figure,
  type HoursLine,
  type InputName,
  type Payslip,
} from '@shiftpay/engine';

import { inOrder, money } from '../../messages/format';
import { t } from '../../messages/he';

const unitTexts = {
  agorot: money,
  seconds: (seconds: number) => inOrder(`${hoursText(seconds)} (${decimalHoursText(seconds)})`),
  basisPoints: (rate: number) => inOrder(`${percentText(rate)}%`),
  count: String,
};

const isHours = (figure: Figure): figure is HoursLine => figure.id === 'hours';

export function lineLabel(figure: Figure): string {
  if (!isHours(figure)) return figure.label || t.figures[figure.id];
  return `${t.kinds[hourKindOf(figure)]} ${unitTexts.basisPoints(figure.payRate)} · ${unitTexts.seconds(figure.seconds)}`;
}

export function inputsText({ inputs }: Figure): string {
  return (Object.entries(inputs) as [InputName, number][])
    .map(([name, value]) => `${t.inputs[name]}: ${unitTexts[inputUnits[name]](value)}`)
    .join(' · ');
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
