import {
  allPayslips,
  overlapsAmong,
  pricedShifts,
  type Payslip,
  type PricedShift,
} from '@shiftpay/engine';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { money, ownText } from '../../messages/format';
import { t } from '../../messages/he';
import { useRoutes } from '../../navigation/routes';
import { useBooks, useNow } from '../../pay/books';
import { ExportButton } from '../../pay/ExportButton';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { shareFile } from '../../platform/share';
import { Choice, Tappable } from '../../ui/controls';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

async function exportCsv(slips: Payslip[]): Promise<void> {
  const { shiftsCsv } = await import('@shiftpay/sheets/csv');
  const rows = slips.flatMap(({ workplaceName: workplace, workDays }) =>
    pricedShifts(workDays).map(({ rated: { shift, paidSeconds }, gross }) => ({
      workplace,
      shift,
      paidSeconds,
      gross,
    })),
  );
  await shareFile({ name: t.screens.Shifts, type: 'csv', content: shiftsCsv(rows) });
}

export function ShiftsScreen(): ReactElement {
  const { records } = useBooks();
  const routes = useRoutes();
  const now = useNow(60);
  const [filter, setFilter] = useState('all');
  const { slips, items, overlapping } = useMemo(() => {
    const slips = allPayslips(records, now)
      .filter(({ workplaceId }) => filter === 'all' || workplaceId === filter)
      .sort((a, b) => b.month.localeCompare(a.month));
    const items = slips.flatMap((slip): (Payslip | PricedShift)[] => [
      slip,
      ...pricedShifts(slip.workDays).reverse(),
    ]);
    return { slips, items, overlapping: overlapsAmong(records.shifts, now) };
  }, [records, now, filter]);
  const filters = Object.fromEntries([
    ['all', t.shift.all],
    ...records.workplaces.map(({ id, name }) => [id, name] as const),
  ]);
  return (
    <FlashList
      data={items}
      contentContainerStyle={{ padding: 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={(item) => ('rated' in item ? 'shift' : 'month')}
      ListEmptyComponent={<Text>{t.home.empty}</Text>}
      ListHeaderComponent={
        <View style={{ gap: 8 }}>
          {records.workplaces.length > 1 ? (
            <Choice options={filters} value={filter} onChange={setFilter} />
          ) : null}
          {slips.some((slip) => slip.locationMissing) ? (
            <Text color="danger">{t.location.missing}</Text>
          ) : null}
          {items.length > 0 ? (
            <ExportButton label={t.shift.exportCsv} make={() => exportCsv(slips)} />
          ) : null}
        </View>
      }
      renderItem={({ item }) => (
        <View style={{ paddingTop: 'rated' in item ? 8 : 20 }}>
          {'rated' in item ? (
            <Tappable onPress={() => routes.navigate('ShiftEdit', { id: item.rated.shift.id })}>
              <Card>
                <ShiftSummary priced={item} overlap={overlapping.has(item.rated.shift.id)} />
              </Card>
            </Tappable>
          ) : (
            <Row spread>
              <Text variant="strong">
                {t.month(item.month)} · {ownText(item.workplaceName)}
              </Text>
              <Text variant="strong">{money(item.gross)}</Text>
            </Row>
          )}
        </View>
      )}
    />
  );
}
