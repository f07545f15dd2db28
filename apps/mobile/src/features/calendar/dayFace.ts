import { HOUR, timeOfDayAt } from '@shiftpay/engine';
import type { Instant, Shift } from '@shiftpay/records';

import { t } from '../../messages';
import { dayText, inOrder, timeText } from '../../messages/format';
import type { CalendarDay } from './monthDays';

/** What a calendar cell shows. A cell is narrow, so its `label` says it all in full. */
export interface DayFace {
  label: string;
  mark: string;
  look: 'worked' | 'planned' | 'elsewhere' | 'away';
  name: string;
  edgeTime: string;
  enters: boolean;
}

export function dayNotes({ name, entry, exit }: CalendarDay): string[] {
  return [
    name && t(`days.${name}`),
    entry && t('shift.rest.entry', { time: timeText(entry) }),
    exit && t('shift.rest.exit', { time: timeText(exit) }),
  ].filter((note) => typeof note === 'string');
}

/** `22–6` for whole hours. Otherwise there is room only for the start. */
function briefTimes({ start, end }: Shift): string {
  const [from, to] = [timeOfDayAt(start) / HOUR, timeOfDayAt(end ?? start) / HOUR];
  return end !== null && Number.isInteger(from) && Number.isInteger(to)
    ? `${from}–${to}`
    : timeText(start);
}

function lookOf(shift: Shift | undefined, workplaceId: string, now: Instant): DayFace['look'] {
  if (!shift) return 'away';
  if (shift.workplaceId !== workplaceId) return 'elsewhere';
  return shift.start > now ? 'planned' : 'worked';
}

export function faceOf(day: CalendarDay, workplaceId: string, now: Instant): DayFace {
  const { date, shifts, name, entry, exit } = day;
  const [absence] = day.absences;
  const shift = shifts.find((one) => one.workplaceId === workplaceId) ?? shifts[0];
  const edge = entry ?? exit;
  const said = [
    dayText(date),
    ...shifts.map(({ start }) => t('calendar.shiftAt', { time: timeText(start) })),
    absence && t(`absence.${absence.type}`),
    ...dayNotes(day),
  ];
  const away = absence ? t(`absence.short.${absence.type}`) : '';
  return {
    label: said.filter(Boolean).join(', '),
    mark: shift ? inOrder(`${briefTimes(shift)}${shifts.length > 1 ? '+' : ''}`) : away,
    look: lookOf(shift, workplaceId, now),
    name: name ? t(`days.short.${name}`) : '',
    edgeTime: edge ? timeText(edge) : '',
    enters: entry !== undefined,
  };
}
