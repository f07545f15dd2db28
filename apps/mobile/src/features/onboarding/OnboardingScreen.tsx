import type { ReactElement } from 'react';

import { t } from '../../messages/he';
import { useRoutes } from '../../navigation/routes';
import { LocalityPicker } from '../../pay/LocalityPicker';
import { Button } from '../../ui/controls';
import { Card, Screen } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function OnboardingScreen(): ReactElement {
  const routes = useRoutes();
  return (
    <Screen>
      <Card hero>
        <Text color="onHero">{t.disclaimer}</Text>
      </Card>
      <LocalityPicker />
      <Button label={t.accept} onPress={() => routes.navigate('WorkplaceEdit', {})} />
    </Screen>
  );
}
