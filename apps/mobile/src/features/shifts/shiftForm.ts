import {
  dateAt,
  dateOfNext,
  decimalText,
  instantsOf,
  parseTimeOfDay,
  timeOfDayAt,
} from '@shiftpay/engine';
import { shiftProblem, type Instant, type IsoDate, type Shift } from '@shiftpay/records';

import { dateText } from '../../messages/format';
import { t } from '../../messages/he';
import { typedDate } from '../../pay/typedDate';
import { readAdditions, readBreaks, typedTime, type PairRow } from './shiftRows';

export type TextName = 'date' | 'start' | 'end' | 'endDate' | 'breakMinutes' | 'note' | 'pass';
export type ShiftForm = Record<TextName, string> & Record<'breaks' | 'additions', PairRow[]>;
export type FormErrors = Partial<Record<keyof ShiftForm, string>>;

export function formOf({ start, end, breakMinutes, breaks, additions, note }: Shift): ShiftForm {
  const inferred = end === null || dateOfNext(start, timeOfDayAt(end)) === dateAt(end);
  return {
    date: dateText(dateAt(start)),
    start: typedTime(start),
    end: end === null ? '' : typedTime(end),
    endDate: inferred ? '' : dateText(dateAt(end)),
    breakMinutes: breakMinutes ? String(breakMinutes) : '',
    breaks: breaks.map((pause, index) => ({
      texts: [typedTime(pause.start), pause.end === null ? '' : typedTime(pause.end)],
      index,
    })),
    additions: additions.map(({ label, amount }) => ({ texts: [label, decimalText(amount)] })),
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
  const additions = readAdditions(form.additions);
  if (!additions) errors.additions = t.problems.number;
  const breaks = readBreaks(form.breaks, base, start, end ?? null);
  if (!breaks) errors.breaks = t.problems.time;
  if (!/^\d{0,5}$/.test(form.breakMinutes.trim())) errors.breakMinutes = t.problems.number;
  if (end === undefined || !additions || !breaks || Object.keys(errors).length > 0)
    return { shift: null, errors };

  const breakMinutes = Number(form.breakMinutes);
  const shift: Shift = {
    ...base,
    start,
    end,
    breakMinutes,
    breaks,
    additions,
    note: form.note,
  };
  const problem = shiftProblem(shift);
  if (!problem) return { shift, errors };
  return {
    shift: null,
    errors: {
      [problem === 'breakTooLong'
        ? 'breakMinutes'
        : problem.startsWith('break')
          ? 'breaks'
          : 'end']: t.problems[problem],
    },
  };
}
