import type { ReactElement } from 'react';

import { t } from '../messages';
import { useRoutes } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Notice } from '../ui/notices';

export function LocationNotice(): ReactElement {
  const routes = useRoutes();
  return (
    <Notice mood="warn" text={t('location.missing')}>
      <Button label={t('location.choose')} onPress={() => routes.navigate('Sabbath')} />
    </Notice>
  );
}
