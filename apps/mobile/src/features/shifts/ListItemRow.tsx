import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../messages';
import { dateRange, hours, joined, money, monthText, ownText } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { Row } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { usePaint } from '../../ui/paint';
import { Text } from '../../ui/Text';
import type { ListItem } from './listItems';

const styles = StyleSheet.create({
  month: { paddingTop: 12, paddingBottom: 8, paddingHorizontal: 4 },
  card: { marginBottom: 6, borderRadius: 14, overflow: 'hidden' },
});

interface Props {
  item: ListItem;
  /** Says which workplace it is of. */
  named: boolean;
  planned: boolean;
}

export const ListItemRow = memo(function ListItemRow({
  item,
  named,
  planned,
}: Props): ReactElement {
  const { ground } = usePaint();
  const routes = useRoutes();
  if (item.kind === 'month') {
    return (
      <View style={styles.month}>
        <Row spread>
          <Text variant="strong" role="heading">
            {monthText(item.month)}
          </Text>
          <Text variant="small">
            {joined(t('shift.hours', { hours: hours(item.paidSeconds) }), money(item.gross))}
          </Text>
        </Row>
      </View>
    );
  }
  const workplace = named ? ownText(item.workplace) : undefined;
  return (
    <View style={[styles.card, ground.card]}>
      {item.kind === 'shift' ? (
        <Tappable
          testID="shift-row"
          onPress={() => routes.navigate('ShiftEdit', { id: item.priced.rated.shift.id })}
        >
          <ShiftSummary priced={item.priced} planned={planned} workplace={workplace} />
        </Tappable>
      ) : (
        <ListRow
          strong
          icon="absence"
          end={null}
          title={t(`absence.${item.absence.type}`)}
          value={money(item.line.amount)}
          subtitle={joined(dateRange(item.absence.from, item.absence.to), workplace)}
          onPress={() => routes.navigate('AbsenceEdit', { id: item.absence.id })}
        />
      )}
    </View>
  );
});
