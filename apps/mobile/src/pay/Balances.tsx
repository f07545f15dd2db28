import { balancesOn } from '@shiftpay/engine';
import type { IsoDate } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { useBooks } from '../books/books';
import { t } from '../messages';
import { dateText, inOrder, joined } from '../messages/format';
import { List } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

/** Sick and vacation days in hand. Nothing shows until the workplace has a start date or an opening balance. */
export function Balances({
  workplaceId,
  date,
}: {
  workplaceId: string;
  date: IsoDate;
}): ReactElement {
  const { records, loadedFrom, now } = useBooks();
  const balances = useMemo(
    () => (loadedFrom === 0 ? balancesOn(records, workplaceId, date, now) : null),
    [records, loadedFrom, workplaceId, date, now],
  );
  return (
    <List title={t('balances.title', { date: dateText(date) })}>
      {(['sick', 'vacation'] as const).map((type) => {
        const balance = balances?.[type];
        if (!balance) return null;
        const { opening, accrued, used, left, estimated } = balance;
        return (
          <ListRow
            key={type}
            testID={`balance-${type}`}
            title={t(`balances.${type}`)}
            value={inOrder(String(left))}
            subtitle={joined(
              t('balances.working', { opening, accrued, used }),
              estimated && t('balances.estimated'),
            )}
          />
        );
      })}
    </List>
  );
}
