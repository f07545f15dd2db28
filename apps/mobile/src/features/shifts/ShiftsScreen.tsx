import { everyPayslip } from '@shiftpay/engine';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isLoaded, useBooks } from '../../books/books';
import { shareCsv, sharing } from '../../files/sharing';
import { t } from '../../messages';
import { dateRange, hours, joined, money, monthText, ownText } from '../../messages/format';
import { useRoutes, type Routes } from '../../navigation/routes';
import { LocationNotice } from '../../pay/LocationNotice';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { workplaceOptions } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Columns, Row, Stack } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { Empty } from '../../ui/notices';
import { Loading, Screen, contentPadding } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { listOf, type ListItem } from './listItems';

const ROWS_A_STEP = 40;

const Item = memo(function Item({
  item,
  named,
  planned,
  routes,
}: {
  item: ListItem;
  named: boolean;
  planned: boolean;
  routes: Routes;
}): ReactElement {
  const { card } = useTheme();
  if (item.kind === 'month') {
    return (
      <View style={{ paddingTop: 14, paddingBottom: 8, paddingHorizontal: 4 }}>
        <Row spread>
          <Text variant="title" role="heading">
            {monthText(item.month)}
          </Text>
          <Text color="muted">
            {joined(t('shift.hours', { hours: hours(item.paidSeconds) }), money(item.gross))}
          </Text>
        </Row>
      </View>
    );
  }
  const workplace = named ? ownText(item.workplace) : undefined;
  return (
    <View style={{ marginBottom: 6, borderRadius: 14, overflow: 'hidden', backgroundColor: card }}>
      {item.kind === 'shift' ? (
        <Tappable
          testID="shift-row"
          onPress={() => routes.navigate('ShiftEdit', { id: item.priced.rated.shift.id })}
        >
          <ShiftSummary
            priced={item.priced}

            planned={planned}
            workplace={workplace}
          />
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

export function ShiftsScreen(): ReactElement {
  const { records, loadedFrom, store, now } = useBooks();
  const routes = useRoutes();
  const [chosen, setChosen] = useState('');
  const [rows, setRows] = useState(ROWS_A_STEP);
  const filter = records.workplaces.some(({ id }) => id === chosen) ? chosen : '';
  // Only a running shift's pay moves with the time.
  const pricedAt = useMemo(() => records.shifts.some(({ end }) => end === null), [records])
    ? now
    : 0;
  const list = useMemo(
    () =>
      listOf(
        records,
        records.workplaces.filter(({ id }) => filter === '' || id === filter),
        pricedAt,
        (month) => isLoaded({ records, loadedFrom }, month),
      ),
    [records, loadedFrom, filter, pricedAt],
  );
  const items = list(rows);
  const several = records.workplaces.length > 1;

  const choose = (workplaceId: string): void => {
    setChosen(workplaceId);
    setRows(ROWS_A_STEP);
  };
  const exportCsv = () =>
    sharing(async () =>
      shareCsv(
        [...everyPayslip(await store.whole(), now)].filter(
          ({ workplaceId }) => filter === '' || workplaceId === filter,
        ),
      ),
    );
  const footer = (
    <Columns align="stretch">
      <Button icon="add" label={t('shift.add')} onPress={() => routes.navigate('ShiftEdit', {})} />
      {items.length > 0 ? (
        <Button tone="quiet" icon="share" label={t('shift.exportCsv')} onPress={exportCsv} />
      ) : null}
    </Columns>
  );

  return (
    <Screen fixed footer={footer}>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setRows(items.length + ROWS_A_STEP)}
        onEndReachedThreshold={2}
        ListEmptyComponent={
          loadedFrom === 0 ? <Empty icon="list" text={t('home.empty')} /> : <Loading />
        }
        ListHeaderComponent={
          <Stack gap={8}>
            {several ? (
              <Choice
                bare
                label={t('shift.filter')}
                options={[['', t('shift.all')], ...workplaceOptions(records.workplaces)]}
                value={filter}
                onChange={choose}
              />
            ) : null}
            {items.some((item) => item.kind === 'month' && item.locationMissing) ? (
              <LocationNotice />
            ) : null}
          </Stack>
        }
        renderItem={({ item }) => (
          <Item
            item={item}
            routes={routes}
            named={several && filter === ''}
            planned={item.kind === 'shift' && (item.priced.rated.shift.end ?? 0) > now}
          />
        )}
      />
    </Screen>
  );
}
