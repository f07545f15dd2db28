import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from './theme';

interface Props {
  children: ReactNode;
}

export function Screen({ children }: Props): ReactElement {
  return (
    <ScrollView
      style={{ backgroundColor: useTheme().ground }}
      contentContainerStyle={{ padding: 16, paddingBottom: 48, gap: 12 }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      {children}
    </ScrollView>
  );
}

export function Card({ children, hero = false }: Props & { hero?: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={{
        backgroundColor: hero ? theme.hero : theme.card,
        borderRadius: 16,
        padding: 16,
        gap: 10,
      }}
    >
      {children}
    </View>
  );
}

export function Row({ children, spread = false }: Props & { spread?: boolean }): ReactElement {
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap: spread ? 'nowrap' : 'wrap',
        alignItems: 'center',
        justifyContent: spread ? 'space-between' : 'flex-start',
        gap: 8,
      }}
    >
      {children}
    </View>
  );
}
