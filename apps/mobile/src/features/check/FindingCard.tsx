import { changeFrom, type Finding } from '@shiftpay/engine';
import type { Month, Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { t } from '../../messages';
import { money } from '../../messages/format';
import { useRoutes } from '../../navigation/routes';
import { ShiftSummary } from '../../pay/ShiftSummary';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { List, Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { findingDates, findingTitle } from './checkTexts';

export function FindingCard({
  finding,
  workplace,
  month,
}: {
  finding: Finding;
  workplace: Workplace;
  month: Month;
}): ReactElement {
  const {
    records: { taxProfile },
    store,
  } = useBooks();
  const routes = useRoutes();
  const { id, kind, amount, shifts, adopt, value, belowEnteredTerm } = finding;
  const adopted =
    id === 'creditPoints'
      ? {
          ...taxProfile,
          terms: changeFrom(taxProfile.terms, { creditPoints: value }, `${month}-01`),
        }
      : id === 'otherPayMonth' && value
        ? { ...workplace, payMonthStart: value }
        : adopt && { ...workplace, terms: changeFrom(workplace.terms, adopt, null) };

  return (
    <List>
      <Tappable>
        <Stack gap={6}>
          <Row spread>
            <Text variant="strong" testID="finding">
              {findingTitle(finding)}
            </Text>
            {amount === 0 ? null : (
              <Text variant="strong" color={kind === 'fault' ? 'danger' : 'text'}>
                {money(-amount)}
              </Text>
            )}
          </Row>
          <Text variant="small">
            {kind === 'log' ? t('check.byYourAnswer') : t(`findings.${id}.why`)}
          </Text>
          {belowEnteredTerm ? <Text variant="label">{t('check.belowTerm')}</Text> : null}
          {adopted ? (
            <Button
              tone="quiet"
              label={t('check.adopt')}
              onPress={() => save(store, [adopted], t('check.adopted'))}
            />
          ) : null}
        </Stack>
      </Tappable>
      {shifts.length > 0 ? (
        <Group title={t('check.shiftsConcerned')} summary={findingDates(finding)}>
          {shifts.map(({ before, after }) => (
            <Tappable
              key={before.rated.shift.id}
              onPress={() => routes.navigate('ShiftEdit', { id: before.rated.shift.id })}
            >
              <ShiftSummary priced={before} />
              <Text variant="label" color="accent">
                {t('check.asPaid')}: {money(after?.gross ?? 0)}
              </Text>
            </Tappable>
          ))}
        </Group>
      ) : null}
    </List>
  );
}
