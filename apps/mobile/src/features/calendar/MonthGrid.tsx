import { dayOfDate, weekdayOf } from '@shiftpay/engine';
import type { IsoDate } from '@shiftpay/records';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { t } from '../../messages';
import { dayText, timeText, weekdayLetter } from '../../messages/format';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { CalendarDay } from './monthDays';

/** Seven cells share the width, so their text grows only a little. A day's label says it all in full. */
const CELL_SCALE = 1.25;
const COLUMN = `${100 / 7}%` as const;

interface CellProps {
  date: IsoDate;
  label: string;
  mark: string;
  look: 'worked' | 'planned' | 'elsewhere' | 'away';
  note: string;
  resting: boolean;
  today: boolean;
  selected: boolean;
  onPress: (date: IsoDate) => void;
}

const looks = {
  worked: ['accent', 'onAccent'],
  planned: ['tint', 'accent'],
  elsewhere: ['line', 'text'],
  away: ['warnTint', 'warn'],
} as const;

const Cell = memo(function Cell({
  date,
  label,
  mark,
  look,
  note,
  resting,
  today,
  selected,
  onPress,
}: CellProps): ReactElement {
  const theme = useTheme();
  const [ground, ink] = looks[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={`day-${date}`}
      onPress={() => onPress(date)}
      style={({ pressed }) => ({
        width: COLUMN,
        minHeight: 62,
        borderRadius: 10,
        borderWidth: 2,
        borderColor: selected ? theme.accent : theme.card,
        backgroundColor: pressed ? theme.tint : resting ? theme.restTint : theme.card,
      })}
    >
      <View
        style={{
          alignSelf: 'center',
          minWidth: 24,
          marginBottom: 1,
          borderRadius: 12,
          backgroundColor: today ? theme.text : undefined,
        }}
      >
        <Text
          variant={today ? 'label' : 'small'}
          color={today ? 'card' : 'text'}
          align="center"
          maxScale={CELL_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {mark ? (
        <View style={{ borderRadius: 6, backgroundColor: theme[ground] }}>
          <Text variant="tiny" color={ink} align="center" maxScale={CELL_SCALE}>
            {mark}
          </Text>
        </View>
      ) : null}
      {note ? (
        <Text variant="tiny" align="center" maxScale={CELL_SCALE}>
          {note}
        </Text>
      ) : null}
    </Pressable>
  );
});

export function dayNotes({ name, entry, exit }: CalendarDay): string[] {
  return [
    name && t(`days.${name}`),
    entry && t('shift.rest.entry', { time: timeText(entry) }),
    exit && t('shift.rest.exit', { time: timeText(exit) }),
  ].filter((note) => typeof note === 'string');
}

function describe(
  day: CalendarDay,
  workplaceId: string,
  now: number,
): Pick<CellProps, 'label' | 'mark' | 'look' | 'note'> {
  const {
    date,
    shifts,
    absences: [absence],
    name,
    entry,
    exit,
  } = day;
  const shift = shifts.find((one) => one.workplaceId === workplaceId) ?? shifts[0];
  const edge = entry ?? exit;
  const away = absence ? t(`absence.${absence.type}`) : '';
  return {
    label: [
      dayText(date),
      ...shifts.map(({ start }) => t('calendar.shiftAt', { time: timeText(start) })),
      away,
      ...dayNotes(day),
    ]
      .filter(Boolean)
      .join(', '),
    mark: shift
      ? `${timeText(shift.start)}${shifts.length > 1 ? '+' : ''}`
      : absence
        ? t(`absence.short.${absence.type}`)
        : '',
    look: !shift
      ? 'away'
      : shift.workplaceId !== workplaceId
        ? 'elsewhere'
        : shift.start > now
          ? 'planned'
          : 'worked',
    note: edge ? timeText(edge) : name ? t(`days.short.${name}`) : '',
  };
}

interface Props {
  days: readonly CalendarDay[];
  workplaceId: string;
  now: number;
  today: IsoDate;
  selected: IsoDate | null;
  onPress: (date: IsoDate) => void;
}

export function MonthGrid({
  days,
  workplaceId,
  now,
  today,
  selected,
  onPress,
}: Props): ReactElement {
  const blanks = weekdayOf(dayOfDate(days[0]?.date ?? today));
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 6,
        borderRadius: 18,
        backgroundColor: useTheme().card,
      }}
    >
      {[0, 1, 2, 3, 4, 5, 6].map((weekday) => (
        <View key={weekday} aria-hidden style={{ width: COLUMN, paddingVertical: 4 }}>
          <Text variant="small" align="center" maxScale={CELL_SCALE}>
            {weekdayLetter(weekday)}
          </Text>
        </View>
      ))}
      <View style={{ width: `${(100 * blanks) / 7}%` }} />
      {days.map((day, index) => (
        <Cell
          key={index}
          date={day.date}
          resting={day.resting}
          today={day.date === today}
          selected={day.date === selected}
          onPress={onPress}
          {...describe(day, workplaceId, now)}
        />
      ))}
    </View>
  );
}
