import { addDays, termsOn } from '@shiftpay/engine';
import type { Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { useBooks } from '../../books/books';
import { t } from '../../messages';
import { dateText, joined, money, ownText } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { allFields } from './workplaceFields';
import { differences, textsOf } from './workplaceForm';

/** What a saved workplace has besides its form: recurring items, marked dates, and its dated changes. */
export function WorkplaceRecords({
  workplace,
  onRemoveChange,
}: {
  workplace: Workplace;
  onRemoveChange: (from: string) => unknown;
}): ReactElement {
  const { records } = useBooks();
  const routes = useRoutes();
  const workplaceId = workplace.id;
  const marked = records.markedDates.filter((mark) => mark.workplaceId === workplaceId);
  const textsOn = (date: string) => textsOf(workplace, termsOn(workplace, date));
  return (
    <>
      <List title={t('item.recurring')}>
        {records.recurringItems
          .filter((item) => item.workplaceId === workplaceId)
          .map(({ id, label, amount, effect, period, activeTo }) => (
            <ListRow
              key={id}
              title={ownText(label)}
              value={money(effect === 'deduction' ? -amount : amount)}
              subtitle={joined(
                t(`item.${period}`),
                activeTo && t('item.until', { date: dateText(activeTo) }),
              )}
              onPress={() => routes.navigate('RecurringItemEdit', { workplaceId, id })}
            />
          ))}
        <ListRow
          icon="add"
          color="accent"
          end={null}
          title={t('item.add')}
          onPress={() => routes.navigate('RecurringItemEdit', { workplaceId })}
        />
      </List>
      <List>
        <ListRow
          title={t('screens.MarkedDates')}
          subtitle={
            marked.length > 0 ? t('count.days', { count: marked.length }) : t('marked.summary')
          }
          onPress={() => routes.navigate('MarkedDates', { workplaceId })}
        />
      </List>
      <List title={t('workplace.history')}>
        {workplace.terms.map(
          ({ from }) =>
            from && (
              <ListRow
                key={from}
                end="trash"
                title={t('workplace.since', { date: dateText(from) })}
                subtitle={joined(
                  ...differences(allFields, textsOn(from), textsOn(addDays(from, -1))),
                )}
                onPress={() => onRemoveChange(from)}
              />
            ),
        )}
      </List>
    </>
  );
}
