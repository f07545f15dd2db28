import { addDays, dateAt } from '@shiftpay/engine';
import type { ReactElement } from 'react';

import { t } from '../messages';
import { dayText } from '../messages/format';
import { currentInstant } from '../platform/clock';
import { IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/layout';
import { TextInput, useInput } from './inputs';
import { date } from './notations';

/** A date near today: typed, picked, or reached a day at a time. */
export function DayInput({ name, label }: { name: string; label: string }): ReactElement {
  const { value, change } = useInput<string>(name);
  const typed = date.read(value);
  const day = 'value' in typed ? typed.value : null;
  const step = (days: number): void =>
    change(date.show(addDays(day ?? dateAt(currentInstant()), days)));
  return (
    <Row gap={0}>
      <Stack grow>
        <TextInput
          name={name}
          label={label}
          hint={day ? dayText(day) : undefined}
          notation={date}
        />
      </Stack>
      <IconButton icon="back" label={t('dates.previous.day', { label })} onPress={() => step(-1)} />
      <IconButton icon="forward" label={t('dates.next.day', { label })} onPress={() => step(1)} />
    </Row>
  );
}
