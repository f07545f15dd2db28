import { useState, type ReactElement } from 'react';

import { t } from '../messages/he';
import { Button } from './controls';
import { Text } from './Text';

/** Asks in place, since `Alert` does nothing on the web. */
export function ConfirmedButton({
  label,
  question,
  onConfirm,
}: {
  label: string;
  question: string;
  onConfirm: () => unknown;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  if (!asking) return <Button quiet label={label} onPress={() => setAsking(true)} />;
  return (
    <>
      <Text color="danger">{question}</Text>
      <Button label={t.confirmRemove} onPress={onConfirm} />
      <Button quiet label={t.cancel} onPress={() => setAsking(false)} />
    </>
  );
}
