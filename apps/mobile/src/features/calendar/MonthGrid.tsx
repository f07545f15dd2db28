import { dayOfDate, weekdayOf } from '@shiftpay/engine';
import type { Instant, IsoDate } from '@shiftpay/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../messages';
import { weekdayLetter } from '../../messages/format';
import { usePaint } from '../../ui/paint';
import { Text } from '../../ui/Text';
import { COLUMN, DayCell, Mark, RestEdge } from './DayCell';
import { faceOf } from './dayFace';
import type { CalendarDay } from './monthDays';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: 18 },
  line: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6 },
  key: { justifyContent: 'center', alignItems: 'center', gap: 8 },
  weekday: { width: COLUMN },
});

const Weekdays = memo(function Weekdays(): ReactElement {
  return (
    <View aria-hidden style={styles.line}>
      {[0, 1, 2, 3, 4, 5, 6].map((weekday) => (
        <Text key={weekday} variant="tiny" align="center" style={styles.weekday}>
          {weekdayLetter(weekday)}
        </Text>
      ))}
    </View>
  );
});

const padded = (text: string): string => `\u00a0${text}\u00a0`;

const Key = memo(function Key({ otherJobs }: { otherJobs: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.line, styles.key]}>
      <Mark look="worked" text={padded(t('screens.ShiftEdit'))} />
      <Mark look="planned" text={padded(t('shift.planned'))} />
      {otherJobs ? <Mark look="elsewhere" text={padded(t('calendar.elsewhere'))} /> : null}
      <RestEdge enters text={padded(t('calendar.entry'))} />
      <RestEdge enters={false} text={padded(t('calendar.exit'))} />
    </View>
  );
});

interface Props {
  days: readonly CalendarDay[];
  workplaceId: string;
  now: Instant;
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
  const { ground } = usePaint();
  const blanks = weekdayOf(dayOfDate(days[0]?.date ?? today));
  const faced = days.map((day) => ({ day, face: faceOf(day, workplaceId, now) }));
  return (
    <View style={[styles.grid, ground.card]}>
      <Weekdays />
      <View style={{ width: `${(100 * blanks) / 7}%` }} />
      {faced.map(({ day: { date, resting }, face }, index) => (
        <DayCell
          // By place in the grid, so that a Friday's cell is the next month's Friday too.
          key={blanks + index}
          date={date}
          resting={resting}
          today={date === today}
          selected={date === selected}
          onPress={onPress}
          {...face}
        />
      ))}
      <Key otherJobs={faced.some(({ face }) => face.look === 'elsewhere')} />
    </View>
  );
}
