import type { Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { t } from '../../messages/he';
import { useBooks } from '../../pay/books';
import { ConfirmedButton } from '../../ui/ConfirmedButton';

export function RemoveWorkplace({
  workplace,
  onRemoved,
}: {
  workplace: Workplace;
  onRemoved: () => void;
}): ReactElement {
  const { records, save } = useBooks();
  const own = ({ workplaceId }: { workplaceId: string }): boolean => workplaceId === workplace.id;
  const shifts = records.shifts.filter(own);
  const remove = async (): Promise<void> => {
    // The workplace goes last, so that a failure never leaves shifts without one.
    for (const record of [...shifts, ...records.recurringItems.filter(own), workplace]) {
      if (!(await save({ ...record, deleted: true }))) return;
    }
    onRemoved();
  };
  return (
    <ConfirmedButton
      label={t.workplace.remove}
      question={t.workplace.removeQuestion(shifts.length)}
      onConfirm={remove}
    />
  );
}
