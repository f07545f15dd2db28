import type { SlipCheck } from '@shiftpay/engine';
import type { EmployerSlip, Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { shareDocument } from '../../documents';
import { sharing } from '../../files/sharing';
import { inHebrew, t } from '../../messages';
import { joined, money, monthText, ownText } from '../../messages/format';
import { useRoutes, type ScreenProps } from '../../navigation/routes';
import { slipFor, useChecks, verdictOf } from '../../pay/useChecks';
import { shareText } from '../../platform/share';
import { Button } from '../../ui/Button';
import { Card, Columns, Heading, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/notices';
import { Loading, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { checkDocument } from './checkDocument';
import { findingTitle, lineName, messageToEmployer, worthAsking } from './checkTexts';
import { Comparison } from './Comparison';
import { FindingCard } from './FindingCard';

function Verdict({ check }: { check: SlipCheck }): ReactElement {
  const routes = useRoutes();
  const { verdict, blocked, questions, lowestLawful, shortfall, payslip } = check;
  const byOwnTerms = shortfall + payslip.gross - lowestLawful;
  const [id] = blocked?.shiftIds ?? [];
  const asking = questions.length > 0 && verdict !== 'underpaid';
  const text = blocked
    ? t(`blocked.${blocked.reason}`)
    : verdict && t(`verdicts.${asking ? 'asking' : verdict}.why`, { lowest: money(lowestLawful) });
  return (
    <Notice {...verdictOf(check)} text={text ?? undefined} testID="verdict">
      {verdict === 'underpaid' && byOwnTerms > shortfall ? (
        <Text variant="small" color="text">
          {t('check.byOwnTerms', { amount: money(byOwnTerms) })}
        </Text>
      ) : null}
      {id ? (
        <Button
          tone="quiet"
          label={t('check.openShift')}
          onPress={() => routes.navigate('ShiftEdit', { id })}
        />
      ) : null}
      {blocked?.reason === 'noLocation' ? (
        <Button
          tone="quiet"
          label={t('location.choose')}
          onPress={() => routes.navigate('Sabbath')}
        />
      ) : null}
    </Notice>
  );
}

function Result({
  check,
  typed,
  workplace,
}: {
  check: SlipCheck;
  typed: EmployerSlip;
  workplace: Workplace;
}): ReactElement {
  const { store } = useBooks();
  const routes = useRoutes();
  const { workplaceId, month, answers } = typed;
  const {
    findings,
    questions: [question],
    equallyLikely,
    typeNext,
    verdict,
  } = check;
  const answer = (key: string, reply: boolean) =>
    save(store, [{ ...typed, answers: { ...answers, [key]: reply } }]);
  const corrected = Object.entries(answers).some(([key, reply]) => key !== 'repaid' && !reply);
  const rivals = equallyLikely.map((ids) =>
    ids
      .map((id) =>
        findings.some((finding) => finding.id === id) && ids.length === 1
          ? t('check.otherShift')
          : findingTitle({ id }).replace(/:.*/, ''),
      )
      .join(' + '),
  );
  return (
    <>
      <Verdict check={check} />
      {question ? (
        <Notice mood="ask" title={t(`doubts.${question}`)} text={t(`doubts.${question}.why`)}>
          <Button
            tone="quiet"
            label={t(`doubts.${question}.yes`)}
            onPress={() => answer(question, true)}
          />
          <Button
            tone="quiet"
            label={t(`doubts.${question}.no`)}
            onPress={() => answer(question, false)}
          />
        </Notice>
      ) : null}
      {findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} workplace={workplace} month={month} />
      ))}
      {rivals.length > 0 ? <Notice title={t('check.othersFit')} text={rivals.join('; ')} /> : null}
      {corrected ? (
        <Notice text={t('check.correctTheLog')}>
          <Button
            tone="quiet"
            label={t('check.openWorkplace')}
            onPress={() => routes.navigate('WorkplaceEdit', { id: workplaceId })}
          />
        </Notice>
      ) : null}
      <Comparison lines={check.lines} />
      <List>
        <ListRow
          icon="edit"
          title={t('check.edit')}
          subtitle={
            typeNext.length > 0
              ? t('check.typeNext', { lines: typeNext.map(lineName).join(', ') })
              : undefined
          }
          onPress={() => routes.navigate('SlipEdit', { workplaceId, month })}
        />
        {Object.keys(answers).some((key) => key !== 'repaid') ? (
          <ListRow
            icon="help"
            end={null}
            title={t('check.askAgain')}
            onPress={() => save(store, [{ ...typed, answers: {} }], t('check.answersCleared'))}
          />
        ) : null}
      </List>
      {verdict === 'underpaid' ? (
        <Card>
          <Toggle
            label={t('check.repaid')}
            hint={t('check.repaidHint')}
            value={answers.repaid === true}
            onChange={(repaid) => void answer('repaid', repaid)}
          />
        </Card>
      ) : null}
      <Text variant="small">{t('disclaimer')}</Text>
    </>
  );
}

export function CheckScreen({
  route: {
    params: { workplaceId, month },
  },
}: ScreenProps<'Check'>): ReactElement {
  const { records } = useBooks();
  const workplace = records.workplaces.find(({ id }) => id === workplaceId);
  const typed = slipFor(records, workplaceId, month);
  const check = useChecks(month).get(typed?.id ?? '');
  const send = (shown: SlipCheck) =>
    sharing(
      async () =>
        (await shareText(inHebrew(() => messageToEmployer(shown)))) === 'copied' &&
        toast({ text: t('check.copied') }),
    );
  const footer = check && worthAsking(check).length > 0 && (
    <Columns>
      <Button icon="share" label={t('check.sendMessage')} onPress={() => send(check)} />
      <Button
        tone="quiet"
        icon="file"
        label={t('check.sendPdf')}
        onPress={() => sharing(() => shareDocument(inHebrew(() => checkDocument(check))))}
      />
    </Columns>
  );
  return (
    <Screen footer={footer}>
      <Heading>{joined(workplace && ownText(workplace.name), monthText(month))}</Heading>
      {check && typed && workplace ? (
        <Result check={check} typed={typed} workplace={workplace} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
