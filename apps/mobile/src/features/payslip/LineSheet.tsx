import { pricedShifts, type Figure, type Payslip } from '@shiftpay/engine';
import type { ReactElement } from 'react';

import { t } from '../../messages';
import { money } from '../../messages/format';
import {
  exactHours,
  inputsOf,
  isHours,
  lawText,
  lineLabel,
  signedAmount,
  workingText,
} from '../../pay/lineText';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { Heading, Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** How a line was reached: its inputs, its steps, its law and its shifts. Nothing is computed again. */
export function LineSheet({
  figure,
  slip,
  onClose,
}: {
  figure: Figure;
  slip: Payslip;
  onClose: () => void;
}): ReactElement {
  const parts = figure.parts ?? [];
  const shifts = pricedShifts(slip.workDays).filter(
    ({ rated }) => figure.id === 'dailyTravel' || figure.shiftIds?.includes(rated.shift.id),
  );
  const laws = [...new Set([figure, ...parts].flatMap(({ law }) => law))];
  const secondsInLine = ({ rated }: (typeof shifts)[number]) =>
    isHours(figure) &&
    rated.segments
      .filter(
        ({ tier, rest, payRate, hourlyRate, supplement }) =>
          tier === figure.tier &&
          Boolean(rest) === figure.rest &&
          payRate === figure.payRate &&
          hourlyRate === figure.hourlyRate &&
          supplement === figure.supplement,
      )
      .reduce((sum, { start, end }) => sum + end - start, 0);
  return (
    <Sheet title={lineLabel(figure)} onClose={onClose}>
      <Text variant="figure">{money(figure.amount)}</Text>
      <Stack>
        {inputsOf(figure).map(([label, value]) => (
          <Row key={label} spread>
            <Text color="muted">{label}</Text>
            <Text>{value}</Text>
          </Row>
        ))}
      </Stack>
      {parts.map((part, index) => (
        <Stack key={index} gap={0}>
          <Row spread>
            <Text>{lineLabel(part)}</Text>
            <Text variant="strong">{money(signedAmount(part))}</Text>
          </Row>
          <Text variant="small">{workingText(part)}</Text>
        </Stack>
      ))}
      {figure.id === 'incomeTax' && figure.amount === 0 ? (
        <Text variant="small">{t('payslip.noTax')}</Text>
      ) : null}
      <Text variant="small">{t('payslip.source', { sources: laws.map(lawText).join('; ') })}</Text>
      {shifts.length > 0 ? <Heading>{t('count.shifts', { count: shifts.length })}</Heading> : null}
      {shifts.map((priced) => {
        const seconds = secondsInLine(priced);
        return (
          <Stack key={priced.rated.shift.id}>
            <ShiftSummary priced={priced} />
            {seconds && seconds < priced.rated.paidSeconds ? (
              <Text variant="label" color="accent">
                {t('payslip.inLine', { hours: exactHours(seconds) })}
              </Text>
            ) : null}
          </Stack>
        );
      })}
    </Sheet>
  );
}
