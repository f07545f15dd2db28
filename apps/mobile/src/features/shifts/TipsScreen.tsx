import type { ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { FormScreen } from '../../forms/inputs';
import { amount, shown } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/layout';
import { TipsFields } from './ShiftDetails';
import { readTips } from './shiftForm';
import { ShiftPreview } from './ShiftPreview';

/** Follows a clock-out, which is saved already. */
export function TipsScreen({ route }: ScreenProps<'Tips'>): ReactElement {
  const { records, store } = useBooks();
  const shift = records.shifts.find(({ id }) => id === route.params.id);
  const draft = useDraft(
    { tips: shown(amount, shift?.tips || null), cashTips: shown(amount, shift?.cashTips || null) },
    (_, fields) => shift && { ...shift, ...readTips(fields) },
  );
  const submit = draft.submit(
    async (tipped) => (await save(store, [tipped], t('shift.saved'))) && draft.leave(),
  );
  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <Card>
        <TipsFields autoFocus />
      </Card>
      {draft.result ? <ShiftPreview shift={draft.result} /> : null}
    </FormScreen>
  );
}
