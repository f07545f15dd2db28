import {
  addMonths,
  dateAt,
  monthOf,
  payslipOf,
  pricedShifts,
  sources,
  type Figure,
  type Payslip,
} from '@shiftpay/engine';
import { useState, type ReactElement } from 'react';

import { shareDocument } from '../../documents';
import { dateText, money } from '../../messages/format';
import { t } from '../../messages/he';
import { useBooks, useNow } from '../../pay/books';
import { ExportButton } from '../../pay/ExportButton';
import { QuestionCard } from '../../pay/QuestionCard';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { WorkplaceSwitcher } from '../../pay/WorkplaceSwitcher';
import { Button, Tappable } from '../../ui/controls';
import { Card, Row, Screen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { deductedLines, earnedLines, inputsText, lineLabel } from './lineText';
import { payslipDocument } from './payslipDocument';

/** A tap shows how the line was reached: its inputs, steps, law and shifts. */
function Line({ figure, slip }: { figure: Figure; slip: Payslip }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable onPress={() => setOpen(!open)}>
        <Row spread>
          <Text>{lineLabel(figure)}</Text>
          <Text variant="strong" testID={figure.id}>
            {money(figure.amount)}
          </Text>
        </Row>
      </Tappable>
      {open ? (
        <>
          <Text variant="small">{inputsText(figure)}</Text>
          {figure.parts?.map((part, index) => (
            <Text key={index} variant="small">
              {lineLabel(part)} {money(part.amount)} · {inputsText(part)}
            </Text>
          ))}
          <Text variant="small">{figure.law.map((id) => sources[id].name).join('; ')}</Text>
          {pricedShifts(slip.workDays)
            .filter(({ rated }) => figure.shiftIds?.includes(rated.shift.id))
            .map((priced) => (
              <ShiftSummary key={priced.rated.shift.id} priced={priced} />
            ))}
        </>
      ) : null}
    </>
  );
}

export function PayslipScreen(): ReactElement | null {
  const { records, workplace } = useBooks();
  const now = useNow(10);
  const [month, setMonth] = useState(() => monthOf(dateAt(now)));
  if (!workplace) return null;
  const slip = payslipOf(records, workplace.id, month, now);
  const lines = (figures: Figure[]): ReactElement => (
    <Card>
      {figures.map((figure, index) => (
        <Line key={`${month}-${index}`} figure={figure} slip={slip} />
      ))}
    </Card>
  );
  return (
    <Screen>
      <WorkplaceSwitcher />
      <Row spread>
        <Button quiet label={t.payslip.previous} onPress={() => setMonth(addMonths(month, -1))} />
        <Text variant="title">{t.month(month)}</Text>
        <Button quiet label={t.payslip.next} onPress={() => setMonth(addMonths(month, 1))} />
      </Row>
      {slip.empty ? (
        <Text>{t.payslip.empty}</Text>
      ) : (
        <>
          <Card hero>
            <Text color="onHero">{t.payslip.net}</Text>
            <Text variant="hero" color="onHero" testID="net">
              {money(slip.net)}
            </Text>
            <Text color="onHero" testID="gross">
              {t.payslip.gross} {money(slip.gross)}
            </Text>
          </Card>
          {slip.locationMissing ? <Text color="danger">{t.location.missing}</Text> : null}
          {lines(earnedLines(slip))}
          {lines(deductedLines(slip))}
          <ExportButton label={t.pdf.export} make={() => shareDocument(payslipDocument(slip))} />
          <QuestionCard workplace={workplace} month={month} now={now} />
          {slip.warnings.map(({ id, date, law }, index) => (
            <Card key={index}>
              <Text>
                {dateText(date)}: {t.warnings[id]}
              </Text>
              {law ? <Text variant="small">{sources[law].name}</Text> : null}
            </Card>
          ))}
          {slip.futureShifts > 0 ? (
            <Text variant="small">{t.payslip.future(slip.futureShifts)}</Text>
          ) : null}
          <Text variant="small">
            {t.payslip.rates(slip.ratesYear)}.{' '}
            {slip.terms.taxRole === 'main' ? t.payslip.mainJob : ''}
          </Text>
        </>
      )}
      <Text variant="small" testID="disclaimer">
        {t.disclaimer}
      </Text>
    </Screen>
  );
}
