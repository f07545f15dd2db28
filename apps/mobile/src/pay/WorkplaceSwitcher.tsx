import type { ReactElement } from 'react';

import { Choice } from '../ui/controls';
import { useBooks } from './books';

export function WorkplaceSwitcher({
  value,
  onChange,
}: {
  value?: string;
  onChange?: (id: string) => void;
}): ReactElement | null {
  const { records, workplace, select } = useBooks();
  if (records.workplaces.length < 2) return null;
  const options = Object.fromEntries(records.workplaces.map(({ id, name }) => [id, name]));
  return (
    <Choice options={options} value={value ?? workplace?.id ?? ''} onChange={onChange ?? select} />
  );
}
