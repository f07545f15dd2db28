import { hourKindOf, totalOf, type Figure, type Payslip } from '@shiftpay/engine';
import type { Workplace } from '@shiftpay/records';
import { startTransition, useState, type ReactElement } from 'react';

import { t } from '../../messages';
import { dateText, joined, money } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { Balances } from '../../pay/Balances';
import {
  deductedLines,
  earnedLines,
  isHours,
  lawText,
  lineLabel,
  warningText,
  workingText,
} from '../../pay/lineText';
import { LocationNotice } from '../../pay/LocationNotice';
import { QuestionCard } from '../../pay/QuestionCard';
import { useVerdict } from '../../pay/useChecks';
import { Dot } from '../../ui/graphics';
import { List, Row } from '../../ui/layout';
import { ListRow, Tappable } from '../../ui/ListRow';
import { lookOf } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { LineSheet } from './LineSheet';

function Line({ figure, slip }: { figure: Figure; slip: Payslip }): ReactElement {
  const [open, setOpen] = useState(false);
  const working = workingText(figure);
  return (
    <>
      <Tappable onPress={() => startTransition(() => setOpen(true))}>
        <Row wrap>
          {isHours(figure) ? <Dot color={hourKindOf(figure)} /> : null}
          <Text grow>{lineLabel(figure)}</Text>
          <Text variant="strong" testID={figure.id}>
            {money(figure.amount)}
          </Text>
        </Row>
        {working ? <Text variant="small">{working}</Text> : null}
      </Tappable>
      {open ? <LineSheet figure={figure} slip={slip} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

function VerdictRow({ slip: { workplaceId, month } }: { slip: Payslip }): ReactElement | null {
  const routes = useRoutes();
  const verdict = useVerdict(workplaceId, month);
  if (!verdict) return null;
  return (
    <List>
      <ListRow
        strong
        {...lookOf(verdict.mood)}
        title={verdict.title}
        onPress={() => routes.navigate('Check', { workplaceId, month })}
      />
    </List>
  );
}

/** A payslip's lines, and what there is to know about them. */
export function SlipLines({
  slip,
  workplace,
}: {
  slip: Payslip;
  workplace: Workplace;
}): ReactElement {
  const routes = useRoutes();
  const lines = (figures: Figure[]) =>
    figures.map((figure, index) => <Line key={index} figure={figure} slip={slip} />);
  const deducted = deductedLines(slip);
  return (
    <>
      {slip.locationMissing ? <LocationNotice /> : null}
      <VerdictRow slip={slip} />
      <List title={t('payslip.earnedHint')}>
        {lines(earnedLines(slip))}
        <ListRow strong title={t('payslip.gross')} value={money(slip.gross)} />
      </List>
      <List title={t('payslip.deducted')}>
        {lines(deducted)}
        <ListRow
          strong
          title={t('payslip.allDeducted')}
          value={money(totalOf(deducted))}
          testID="deducted"
        />
      </List>
      <QuestionCard workplace={workplace} month={slip.month} />
      <List title={t('payslip.warnings')}>
        {slip.warnings.map((warning, index) => {
          const [id] = warning.shiftIds;
          return (
            <ListRow
              key={index}
              icon="info"
              title={warningText(warning)}
              subtitle={joined(dateText(warning.date), warning.law && lawText(warning.law))}
              onPress={id === undefined ? undefined : () => routes.navigate('ShiftEdit', { id })}
            />
          );
        })}
      </List>
      <Balances workplaceId={workplace.id} date={slip.period.to} />
    </>
  );
}
