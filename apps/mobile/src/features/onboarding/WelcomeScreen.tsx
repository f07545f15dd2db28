import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '../../../assets/mark.png';
import { attempt, useBooks } from '../../books/books';
import { t } from '../../messages';
import { LanguageChoice } from '../../pay/LanguageChoice';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const promises = [
  ['clock', 'welcome.log'],
  ['receipt', 'welcome.know'],
  ['search', 'welcome.check'],
] as const;

export function WelcomeScreen(): ReactElement {
  const { store } = useBooks();
  const accept = () => attempt(store.setDevice({ disclaimerAcceptedAt: Date.now() }));
  return (
    <Screen footer={<Button label={t('welcome.accept')} onPress={accept} />}>
      <View style={{ height: useSafeAreaInsets().top + 4 }} />
      <LanguageChoice />
      <Card color="hero">
        <Image aria-hidden source={mark} style={{ width: 72, height: 72, margin: -8 }} />
        <Stack>
          <Text variant="figure" color="onHero" role="heading">
            {t('welcome.title')}
          </Text>
          <Text color="heroMuted">{t('welcome.private')}</Text>
        </Stack>
        <View style={{ gap: 16, paddingVertical: 12 }}>
          {promises.map(([icon, id]) => (
            <Row key={id} gap={12}>
              <Icon name={icon} color="onHero" size={26} />
              <Text color="onHero">{t(id)}</Text>
            </Row>
          ))}
        </View>
      </Card>
      <Notice title={t('welcome.estimate')} text={t('disclaimer')} />
    </Screen>
  );
}
