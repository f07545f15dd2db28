import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { save, useBooks } from '../../books/books';
import { FormScreen, TextInput, ToggleInput } from '../../forms/inputs';
import { between, decimal } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { onForeground } from '../../platform/foreground';
import {
  askNotificationPermission,
  notificationPermission,
  type NotificationPermission,
} from '../../platform/notifications';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notices';

const afterHours = decimal(between(1, 72));

export function ReminderScreen(): ReactElement {
  const {
    records: { settings },
    store,
  } = useBooks();
  const draft = useDraft(
    { on: settings.reminderHours !== null, hours: String(settings.reminderHours ?? 12) },
    ({ on }, { read }) => (on ? read('hours', afterHours) : null),
  );
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const check = (): void => void notificationPermission().then(setPermission, () => undefined);
    check();
    return onForeground(check);
  }, []);

  const submit = draft.submit(
    async (reminderHours) => (await save(store, [{ ...settings, reminderHours }])) && draft.leave(),
  );
  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <Card>
        <ToggleInput name="on" label={t('reminder.on')} />
        {draft.values.on ? (
          <TextInput name="hours" label={t('reminder.hours')} notation={afterHours} />
        ) : null}
      </Card>
      {permission === 'unsupported' ? <Notice text={t('reminder.inApp')} /> : null}
      {permission === 'undetermined' && draft.values.on ? (
        <Notice mood="ask" text={t('reminder.needsPermission')}>
          <Button
            label={t('reminder.allow')}
            onPress={() => askNotificationPermission().then(setPermission)}
          />
        </Notice>
      ) : null}
      {permission === 'denied' ? (
        <Notice mood="warn" text={t('reminder.denied')}>
          <Button label={t('reminder.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      ) : null}
    </FormScreen>
  );
}
