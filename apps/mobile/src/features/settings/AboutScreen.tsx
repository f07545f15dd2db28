import type { ReactElement } from 'react';

import { t } from '../../messages';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <Card>
        <Text variant="strong" role="heading">
          {t('welcome.estimate')}
        </Text>
        <Text>{t('disclaimer')}</Text>
      </Card>
      {(['privacy', 'data', 'licences'] as const).map((topic) => (
        <Card key={topic}>
          <Text variant="strong" role="heading">
            {t(`about.${topic}`)}
          </Text>
          <Text>{t(`about.${topic}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
