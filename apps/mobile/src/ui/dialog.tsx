import { cleanTyped } from '@shiftpay/engine';
import { useState, type ReactElement } from 'react';
import { BehaviorSubject } from 'rxjs';

import { t } from '../messages';
import { Button, type Tone } from './Button';
import { Field } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useObserved } from './useObserved';

interface Question<Id extends string> {
  title: string;
  body?: string;
  choices: readonly (readonly [id: Id, label: string, tone?: Tone])[];
  cancel?: string;
  /** Has to be typed before anything can be chosen. */
  word?: string;
}

type Asked = Question<string> & { answer: (id: string | null) => void };
const asked = new BehaviorSubject<Asked | null>(null);

export const dismissQuestion = (): void => asked.value?.answer(null);

/** Gives null when it is dismissed. The app's own, since `Alert` does nothing on the web. */
export function ask<const Id extends string>(question: Question<Id>): Promise<Id | null> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (id: string | null): void => {
      asked.next(null);
      resolve(id as Id | null);
    };
    asked.next({ ...question, answer });
  });
}

export async function confirmDelete(title: string, body?: string, word?: string): Promise<boolean> {
  return (
    (await ask({ title, body, word, choices: [['delete', t('confirmDelete'), 'danger']] })) !== null
  );
}

function Dialog({ title, body, choices, cancel = t('cancel'), word, answer }: Asked): ReactElement {
  const [typed, setTyped] = useState('');
  const locked = word !== undefined && cleanTyped(typed).toLowerCase() !== word;
  return (
    <Sheet title={title} onClose={() => answer(null)}>
      {body ? <Text>{body}</Text> : null}
      {word ? (
        <Field
          label={t('typeToConfirm', { word })}
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
        />
      ) : null}
      {choices.map(([id, label, tone]) => (
        <Button key={id} label={label} tone={tone} disabled={locked} onPress={() => answer(id)} />
      ))}
      <Button tone="quiet" label={cancel} onPress={() => answer(null)} />
    </Sheet>
  );
}

export function DialogHost(): ReactElement | null {
  const question = useObserved(asked);
  return question && <Dialog key={question.title} {...question} />;
}
