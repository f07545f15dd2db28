import {
  clockText,
  dateAt,
  dateOfNext,
  decimalText,
  instantsOf,
  parseHundredths,
  parseTimeOfDay,
  timeOfDayAt,
} from '@shiftpay/engine';
import { limits, shiftProblem, type Instant, type IsoDate, type Shift } from '@shiftpay/records';

import { dateText } from '../../messages/format';
import { t } from '../../messages/he';
import { typedDate } from '../../pay/typedDate';

export type ShiftForm = Record<
  'date' | 'start' | 'end' | 'endDate' | 'breakMinutes' | 'addition' | 'note' | 'pass',
  string
>;
export type FormErrors = Partial<ShiftForm>;

const typedTime = (instant: Instant): string => clockText(timeOfDayAt(instant), { seconds: true });

export function formOf({ start, end, breakMinutes, additions, note }: Shift): ShiftForm {
  const inferred = end === null || dateOfNext(start, timeOfDayAt(end)) === dateAt(end);
  return {
    date: dateText(dateAt(start)),
    start: typedTime(start),
    end: end === null ? '' : typedTime(end),
    endDate: inferred ? '' : dateText(dateAt(end)),
    breakMinutes: breakMinutes ? String(breakMinutes) : '',
    addition: additions[0] ? decimalText(additions[0].amount) : '',
    note,
    pass: '',
  };
}

/** The shift that the form describes, or what is wrong with it. Only a running shift may have no end. */
export function readForm(
  form: ShiftForm,
  base: Shift,
  running: boolean,
): { shift: Shift | null; errors: FormErrors } {
  const errors: FormErrors = {};
  const instant = (field: 'start' | 'end', date: IsoDate, after: Instant): Instant | undefined => {
    const time = parseTimeOfDay(form[field]);
    const all = time.ok ? instantsOf(date, time.value) : [];
    if (all.length === 0) errors[field] = time.ok ? t.problems.skipped : t.problems.time;
    const found =
      all.length > 1 && all.some((at) => at > after) ? all.filter((at) => at > after) : all;
    const kept = found.find((at) => at === base[field]);
    if (found.length < 2) return found[0];
    if (form.pass === '' && kept === undefined) errors.pass = t.shift.repeated;
    return kept ?? found[form.pass === 'second' ? 1 : 0];
  };
  const date = typedDate(form.date);
  if (!date) return { shift: null, errors: { date: t.problems.date } };
  const start = instant('start', date, 0);
  if (start === undefined) return { shift: null, errors };
  const endTime = parseTimeOfDay(form.end);
  const endDate = form.endDate.trim()
    ? typedDate(form.endDate)
    : dateOfNext(start, endTime.ok ? endTime.value : 0);
  if (!endDate) return { shift: null, errors: { endDate: t.problems.date } };
  const end = running && form.end.trim() === '' ? null : instant('end', endDate, start);
  const addition = parseHundredths(form.addition.trim() || '0');
  if (!addition.ok || Math.abs(addition.value) > limits.amount) errors.addition = t.problems.number;
  if (!/^\d{0,5}$/.test(form.breakMinutes.trim())) errors.breakMinutes = t.problems.number;
  if (end === undefined || !addition.ok || Object.keys(errors).length > 0)
    return { shift: null, errors };

  const breakMinutes = Number(form.breakMinutes);
  const shift: Shift = {
    ...base,
    start,
    end,
    breakMinutes,
    breaks:
      breakMinutes > 0 ? [] : base.breaks.map((pause) => ({ ...pause, end: pause.end ?? end })),
    additions:
      addition.value === 0 ? [] : [{ label: t.shift.additionLabel, amount: addition.value }],
    note: form.note,
  };
  const problem = shiftProblem(shift);
  if (!problem) return { shift, errors };
  return {
    shift: null,
    errors: { [problem.startsWith('break') ? 'breakMinutes' : 'end']: t.problems[problem] },
  };
}
