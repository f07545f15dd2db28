import type { Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { attempt, useBooks } from '../books/books';
import { ChoiceInput } from '../forms/inputs';
import { t } from '../messages';
import { ownText } from '../messages/format';
import { Choice, type Options } from '../ui/Choice';

export function workplaceOptions(workplaces: readonly Workplace[]): Options<string> {
  return workplaces.map(({ id, name }) => [id, ownText(name)]);
}

/** Someone with one job sees neither of these. */
export function WorkplaceSwitcher(): ReactElement | null {
  const {
    records: { workplaces },
    workplace,
    store,
  } = useBooks();
  if (workplaces.length < 2) return null;
  return (
    <Choice
      bare
      label={t('screens.WorkplaceEdit')}
      options={workplaceOptions(workplaces)}
      value={workplace?.id ?? ''}
      onChange={(workplaceId) => void attempt(store.setDevice({ workplaceId }))}
    />
  );
}

export function WorkplaceInput(): ReactElement | null {
  const { workplaces } = useBooks().records;
  return workplaces.length < 2 ? null : (
    <ChoiceInput
      bare
      name="workplaceId"
      label={t('screens.WorkplaceEdit')}
      options={workplaceOptions(workplaces)}
    />
  );
}
