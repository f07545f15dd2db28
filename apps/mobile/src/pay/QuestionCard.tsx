import { answerQuestion, questionsFor } from '@shiftpay/engine';
import type { Instant, Month, Workplace } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { money } from '../messages/format';
import { t } from '../messages/he';
import { Button } from '../ui/controls';
import { Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { useBooks } from './books';

export function QuestionCard({
  workplace,
  month,
  now,
}: {
  workplace: Workplace;
  month: Month;
  now: Instant;
}): ReactElement | null {
  const { records, save } = useBooks();
  const [question] = questionsFor(records, workplace.id, month, now);
  if (!question) return null;
  return (
    <Card>
      <Text variant="strong">{t.questions[question.id]}</Text>
      <Text variant="small">{t.payslip.whereToLook}</Text>
      {[...question.answers, null].map((answer) => (
        <Button
          key={answer?.id ?? ''}
          quiet
          label={
            answer
              ? `${t.answers[answer.id]} · ${t.payslip[question.changes]} ${money(answer.amount)}`
              : t.payslip.unsure
          }
          onPress={() => save(answerQuestion(workplace, question.id, answer))}
        />
      ))}
    </Card>
  );
}
