import { payMonthOf, payslipsOf, totalOf } from '@shiftpay/engine';
import type { Absence, Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { useBooks } from '../../books/books';
import { t } from '../../messages';
import { money } from '../../messages/format';
import { lawText, workingText } from '../../pay/lineText';
import { Card, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** What an absence would pay, were it saved. */
export function AbsencePay({
  absence,
  workplace,
}: {
  absence: Absence;
  workplace: Workplace;
}): ReactElement {
  const { records, now } = useBooks();
  const absences = [...records.absences.filter(({ id }) => id !== absence.id), absence];
  const lines = payslipsOf(
    { ...records, absences },
    workplace.id,
    payMonthOf(workplace, absence.from),
    payMonthOf(workplace, absence.to),
    now,
  )
    .flatMap((slip) => slip.absences)
    .filter(({ absenceId }) => absenceId === absence.id);
  return (
    <Card>
      <Text variant="figure" testID="absence-pay">
        {money(totalOf(lines))}
      </Text>
      <Stack>
        {lines
          .flatMap((line) => line.parts ?? [line])
          .map((part, index) => (
            <Text key={index}>{workingText(part)}</Text>
          ))}
        {lines.some(({ inputs }) => inputs.daysBeyondBalance) ? (
          <Text color="warn">{t('absence.beyondBalance')}</Text>
        ) : null}
      </Stack>
      <Text variant="small">
        {[t(`absence.rule.${absence.type}`), ...(lines[0]?.law.map(lawText) ?? [])].join(' ')}
      </Text>
    </Card>
  );
}
