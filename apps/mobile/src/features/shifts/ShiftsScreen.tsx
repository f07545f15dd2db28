import { everyPayslip } from '@shiftpay/engine';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLoaded, useBooks } from '../../books/books';
import { shareCsv, sharing } from '../../files/sharing';
import { t } from '../../messages';
import { useRoutes } from '../../navigation/routes';
import { LocationNotice } from '../../pay/LocationNotice';
import { workplaceOptions } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { LaterInOnePiece } from '../../ui/Later';
import { Columns } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { Loading, TabScreen, contentPadding } from '../../ui/Screen';
import { ListItemRow } from './ListItemRow';
import { listOf, type ListItem } from './listItems';

const ROWS_A_STEP = 20;

const styles = StyleSheet.create({ filter: { paddingHorizontal: 16, paddingVertical: 4 } });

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

  const named = several && filter === '';
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <ListItemRow
        item={item}
        named={named}
        planned={item.kind === 'shift' && (item.priced.rated.shift.end ?? 0) > now}
      />
    ),
    [named, now],
  );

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
    <Columns>
      <Button icon="add" label={t('shift.add')} onPress={() => routes.navigate('ShiftEdit', {})} />
      {items.length > 0 ? (
        <Button tone="quiet" icon="share" label={t('shift.exportCsv')} onPress={exportCsv} />
      ) : null}
    </Columns>
  );

  return (
    <TabScreen fixed header={t('screens.Shifts')} footer={footer}>
      {several ? (
        <View style={styles.filter}>
          <Choice
            bare
            label={t('shift.filter')}
            options={[['', t('shift.all')], ...workplaceOptions(records.workplaces)]}
            value={filter}
            onChange={choose}
          />
        </View>
      ) : null}
      <LaterInOnePiece>
        <FlashList
          key={filter}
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
            items.some((item) => item.kind === 'month' && item.locationMissing) ? (
              <LocationNotice />
            ) : null
          }
          drawDistance={250}
          renderItem={renderItem}
        />
      </LaterInOnePiece>
    </TabScreen>
  );
}
