import {
  answerQuestion,
  dismiss,
  proposalsFor,
  questionsFor,
  type Answer,
  type Proposal,
  type Question,
} from '@shiftpay/engine';
import { newAbsence, type Month, type Workplace } from '@shiftpay/records';
import { useMemo, type ReactElement } from 'react';

import { save, useBooks } from '../books/books';
import { t } from '../messages';
import { dateText, joined, money, ownText } from '../messages/format';
import { Button } from '../ui/Button';
import { Columns } from '../ui/layout';
import { Notice } from '../ui/notices';

function Asking({
  workplace,
  question: { id, answers, changes },
}: {
  workplace: Workplace;
  question: Question;
}): ReactElement {
  const { store } = useBooks();
  const reply = (answer: Answer | null) =>
    save(store, [answerQuestion(workplace, id, answer)], t('questions.saved'));
  return (
    <Notice
      mood="ask"
      title={t(`questions.${id}`, { workplace: ownText(workplace.name) })}
      text={t(id === 'secondJob' ? 'questions.form101' : 'questions.whereToLook')}
    >
      {answers.map((answer) => (
        <Button
          key={answer.id}
          tone="quiet"
          label={joined(
            t(`answers.${answer.id}`),
            `${t(`payslip.${changes}`)}\u00a0${money(answer.amount)}`,
          )}
          onPress={() => reply(answer)}
        />
      ))}
      <Button tone="plain" label={t('questions.unsure')} onPress={() => reply(null)} />
    </Notice>
  );
}

function Proposing({
  workplace,
  proposal: { key, absence, holiday, amount },
}: {
  workplace: Workplace;
  proposal: Proposal;
}): ReactElement {
  const { store } = useBooks();
  const values = {
    day: holiday ? t(`days.${holiday}`) : '',
    date: dateText(absence.from),
    amount: money(amount),
    days: absence.days ?? 0,
  };
  return (
    <Notice
      mood="ask"
      title={t(`proposals.${absence.type}`, values)}
      text={t(`proposals.${absence.type}Terms`, values)}
    >
      <Columns>
        <Button
          tone="quiet"
          label={t('proposals.add')}
          onPress={() =>
            save(store, [newAbsence({ id: store.newId(), ...absence })], t('proposals.added'))
          }
        />
        <Button
          tone="plain"
          label={t('proposals.decline')}
          onPress={() => save(store, [dismiss(workplace, key)], t('questions.saved'))}
        />
      </Columns>
    </Notice>
  );
}

/** One thing at a time that only the worker can know. It never blocks anything. */
export function QuestionCard({
  workplace,
  month,
}: {
  workplace: Workplace;
  month: Month;
}): ReactElement | null {
  const { records, now } = useBooks();
  const next = useMemo(
    () =>
      questionsFor(records, workplace.id, month, now)[0] ??
      proposalsFor(records, workplace.id, month, now)[0],
    [records, workplace.id, month, now],
  );
  if (!next) return null;
  return 'answers' in next ? (
    <Asking workplace={workplace} question={next} />
  ) : (
    <Proposing workplace={workplace} proposal={next} />
  );
}
