import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from './layout';
import { Text } from './Text';

export function Notice({ text }: { text: string }): ReactElement {
  return (
    <SafeAreaView edges={['top']}>
      <Card>
        <Text color="danger">{text}</Text>
      </Card>
    </SafeAreaView>
  );
}
