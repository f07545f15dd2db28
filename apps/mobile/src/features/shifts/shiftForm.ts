import { dateAt, dateOfNext, instantsOf, parseTimeRange, timeOfDayAt } from '@shiftpay/engine';
import {
  limits,
  shiftProblem,
  type Break,
  type Instant,
  type IsoDate,
  type Seconds,
  type Shift,
  type ShiftProblem,
} from '@shiftpay/records';

import { amount, between, date, hourlyRate, shown, timeOfDay, whole } from '../../forms/notations';
import type { Fields } from '../../forms/reading';
import { t } from '../../messages';

export const breakLength = whole(between(0, limits.shiftSeconds / 60));

const typedTime = (instant: Instant | null): string =>
  shown(timeOfDay, instant === null ? null : timeOfDayAt(instant));

export function formOf(shift: Shift) {
  const { start, end } = shift;
  const inferred = end === null || dateOfNext(start, timeOfDayAt(end)) === dateAt(end);
  return {
    workplaceId: shift.workplaceId,
    date: date.show(dateAt(start)),
    start: typedTime(start),
    end: typedTime(end),
    endDate: inferred ? '' : date.show(dateAt(end)),
    /** Which pass of autumn's repeated hour a retyped time means. */
    startPass: '',
    endPass: '',
    breakMinutes: shown(breakLength, shift.breakMinutes || null),
    breaks: shift.breaks.map((pause, stored) => ({
      start: typedTime(pause.start),
      end: typedTime(pause.end),
      paid: pause.paid,
      stored,
    })),
    additions: shift.additions.map((addition) => ({
      label: addition.label,
      amount: amount.show(Math.abs(addition.amount)),
      effect: addition.amount < 0 ? 'deduction' : 'addition',
    })),
    tips: shown(amount, shift.tips || null),
    cashTips: shown(amount, shift.cashTips || null),
    hourlyRate: shown(hourlyRate, shift.hourlyRate),
    workDay: shift.workDay,
    note: shift.note,
  };
}

export type ShiftForm = ReturnType<typeof formOf>;

/** A range typed into the start field gives both times. */
export function typedRange(text: string): { start: Seconds; end: Seconds } | null {
  const range = parseTimeRange(text);
  return range.ok && /[^\d\s:.]/.test(text) ? range.value : null;
}

function readTimes(
  form: ShiftForm,
  fields: Fields,
  stored: Shift | undefined,
): Pick<Shift, 'start' | 'end'> | undefined {
  const instantOf = (
    edge: 'start' | 'end',
    on: IsoDate,
    time: Seconds,
    after: Instant,
  ): Instant | undefined => {
    const all = instantsOf(on, time);
    if (all.length === 0) return fields.fail(edge, t('problems.skipped'));
    const later = all.filter((at) => at > after);
    if (later.length < 2) return later[0] ?? all[0];
    const pass = form[`${edge}Pass`];
    if (pass !== '') return later[Number(pass === 'second')];
    return (
      later.find((at) => at === stored?.[edge]) ?? fields.fail(`${edge}Pass`, t('shift.repeated'))
    );
  };

  const range = typedRange(form.start);
  const day = fields.read('date', date);
  const from = range?.start ?? fields.read('start', timeOfDay);
  const keepsRunning = stored?.end === null && !range && form.end.trim() === '';
  const to = keepsRunning ? null : (range?.end ?? fields.read('end', timeOfDay));
  const lastDay = fields.optional('endDate', date);
  const start =
    day === undefined || from === undefined ? undefined : instantOf('start', day, from, 0);
  if (start === undefined || to === undefined) return undefined;
  const end = to === null ? null : instantOf('end', lastDay ?? dateOfNext(start, to), to, start);
  if (end && end > limits.lastInstant) return fields.fail('end', t('problems.date'));
  return end === undefined ? undefined : { start, end };
}

/** A break left open ends with the shift. */
function readBreaks(
  form: ShiftForm,
  { read, fail }: Fields,
  stored: Shift | undefined,
  { start, end }: Pick<Shift, 'start' | 'end'>,
): Break[] {
  const sameDate = stored && dateAt(stored.start) === dateAt(start);
  /** The first such time from `from` on. One that was not retyped keeps its instant. */
  const instantFrom = (
    name: string,
    from: Instant,
    recorded: Instant | null | undefined,
  ): Instant => {
    const time = read(name, timeOfDay);
    if (sameDate && recorded && timeOfDayAt(recorded) === time) return recorded;
    if (time === undefined || time === timeOfDayAt(from)) return from;
    return (
      instantsOf(dateOfNext(from, time), time).find((at) => at > from) ??
      fail(name, t('problems.skipped')) ??
      from
    );
  };
  return form.breaks
    .flatMap((row, index) => {
      if (row.start + row.end === '') return [];
      const recorded = stored?.breaks[row.stored];
      const from = instantFrom(`breaks.${index}.start`, start, recorded?.start);
      const open = row.end.trim() === '' && recorded?.end === null;
      return [
        {
          start: from,
          end: open ? end : instantFrom(`breaks.${index}.end`, from, recorded?.end),
          paid: row.paid,
        },
      ];
    })
    .sort((a, b) => a.start - b.start);
}

export function readTips({ optional, fail }: Fields): Pick<Shift, 'tips' | 'cashTips'> {
  const [tips, cashTips] = [optional('tips', amount) ?? 0, optional('cashTips', amount) ?? 0];
  if (cashTips > tips) fail('cashTips', t('problems.cashOverTips'));
  return { tips, cashTips };
}

const problemFields: Record<ShiftProblem, string> = {
  endBeforeStart: 'end',
  tooLong: 'endDate',
  breakTooLong: 'breakMinutes',
  breakGivenTwice: 'breakMinutes',
  breakOutsideShift: 'breaks.0.start',
  breaksOverlap: 'breaks.0.start',
  cashOverTips: 'cashTips',
};

export function readShift(
  form: ShiftForm,
  fields: Fields,
  base: Shift,
  stored: Shift | undefined,
  now: Instant,
): Shift | undefined {
  const times = readTimes(form, fields, stored);
  const details = {
    workplaceId: form.workplaceId,
    breakMinutes: fields.optional('breakMinutes', breakLength) ?? 0,
    additions: form.additions.flatMap((row, index) =>
      row.label + row.amount === ''
        ? []
        : [
            {
              label: row.label.trim(),
              amount:
                (fields.read(`additions.${index}.amount`, amount) ?? 0) *
                (row.effect === 'deduction' ? -1 : 1),
            },
          ],
    ),
    hourlyRate: fields.optional('hourlyRate', hourlyRate),
    workDay: form.workDay,
    note: form.note,
    ...readTips(fields),
  };
  if (!times) return undefined;
  if (times.end === null && times.start > now && times.start !== stored?.start)
    return fields.fail('start', t('problems.startsLater'));
  const shift = {
    ...base,
    ...details,
    ...times,
    breaks: readBreaks(form, fields, stored, times),
    plannedEnd: times.end === null ? base.plannedEnd : null,
  };
  const problem = shiftProblem(shift);
  return problem ? fields.fail(problemFields[problem], t(`problems.${problem}`)) : shift;
}
