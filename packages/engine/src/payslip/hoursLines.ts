import type { Segment, WorkDay } from '../hours/workDay';
import type { SourceId } from '../law/sources';
import { WHOLE, payFor, rounded, type Exact } from '../money/exact';
import type { HoursLine } from './payslip';

const standardSources = {
  daily: 'dailyStandard',
  night: 'nightWork',
  eve: 'dailyStandard',
  shortDay: 'dailyStandard',
  youth: 'youthHours',
} as const satisfies Record<WorkDay['standardReason'], SourceId>;

interface OpenLine extends HoursLine {
  law: SourceId[];
}

function cite(line: OpenLine, source: SourceId): void {
  if (!line.law.includes(source)) line.law.push(source);
}

function citeSources(line: OpenLine, { tier, rest, supplement }: Segment, workDay: WorkDay): void {
  if (rest) {
    const { reason } = rest;
    if (reason === 'weeklyRest') cite(line, 'restDayPay');
    else if (reason === 'marked') cite(line, 'agreement');
    else cite(line, reason === 'independence' ? 'independenceDay' : 'holidayWork');
  }
  if (tier !== 'regular') {
    cite(line, 'overtime');
    if (workDay.regularSeconds < workDay.standard) cite(line, 'weeklyOvertime');
    if (rest) cite(line, 'restDayOvertime');
  }
  if (supplement > 0) cite(line, 'supplementInBase');
}

function lineFor(lines: OpenLine[], segment: Segment): OpenLine {
  const { tier, payRate, hourlyRate, supplement } = segment;
  const rest = segment.rest !== null;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as OpenLine;
    if (
      line.payRate === payRate &&
      line.hourlyRate === hourlyRate &&
      line.supplement === supplement &&
      line.tier === tier &&
      line.rest === rest
    ) {
      return line;
    }
  }
  const line: OpenLine = {
    id: 'hours',
    tier,
    rest,
    payRate,
    hourlyRate,
    supplement,
    seconds: 0,
    amount: 0,
    inputs: {},
    law: [],
    shiftIds: [],
  };
  lines.push(line);
  return line;
}

function inPayslipOrder(a: HoursLine, b: HoursLine): number {
  return (
    Number(a.rest) - Number(b.rest) ||
    a.payRate - b.payRate ||
    a.hourlyRate - b.hourlyRate ||
    a.supplement - b.supplement
  );
}

/** Adds up whole seconds for each line, and multiplies once. */
export function hoursLines(workDays: readonly WorkDay[]): {
  lines: HoursLine[];
  total: Exact;
  /** Regular time at 100%, with its supplements. */
  regular: Exact;
} {
  const lines: OpenLine[] = [];
  workDays.forEach((workDay) => {
    const standardSource = standardSources[workDay.standardReason];
    workDay.shifts.forEach(({ shift, segments }) =>
      segments.forEach((segment) => {
        const line = lineFor(lines, segment);
        line.seconds += segment.end - segment.start;
        if (line.shiftIds.length === 0 || line.shiftIds[line.shiftIds.length - 1] !== shift.id)
          line.shiftIds.push(shift.id);
        if (segment.payRate !== WHOLE || segment.rest || segment.supplement > 0)
          citeSources(line, segment, workDay);
        cite(line, standardSource);
      }),
    );
  });
  let total = 0n;
  let regular = 0n;
  for (const line of lines) {
    const { seconds, hourlyRate, supplement, payRate } = line;
    const pay = payFor(seconds * hourlyRate, supplement, payRate);
    line.amount = rounded(pay);
    line.inputs =
      supplement > 0
        ? { seconds, hourlyRate, supplement, payRate }
        : { seconds, hourlyRate, payRate };
    total += pay;
    if (line.tier === 'regular')
      regular += payRate === WHOLE ? pay : payFor(seconds * hourlyRate, supplement, WHOLE);
  }
  return { lines: lines.sort(inPayslipOrder), total, regular };
}
