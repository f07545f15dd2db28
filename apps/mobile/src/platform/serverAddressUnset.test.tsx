import { connectAccount } from '../backup/connect';
import { t } from '../messages';
import { onboard, shows, tap } from '../shell/testing/phoneApp';

test('a phone built with no server has no account, and says so', async () => {
  expect(connectAccount()).toBeNull();
  await onboard();
  await tap('screens.Settings');
  await shows(t('backup.noServerBody'));
});
