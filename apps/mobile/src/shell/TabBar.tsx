import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { t } from '../messages';
import type { TabRoutes } from '../navigation/routes';
import { nextTask } from '../platform/clock';
import { Icon, type IconName } from '../ui/Icon';
import { common, usePaint } from '../ui/paint';
import { Text } from '../ui/Text';

const icons: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Calendar: 'calendar',
  Shifts: 'list',
  Payslip: 'receipt',
  Settings: 'settings',
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6, gap: 1 },
  pill: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 16 },
});

const Tab = memo(function Tab({
  name,
  chosen,
  onChoose,
}: {
  name: keyof TabRoutes;
  chosen: boolean;
  onChoose: (name: string) => unknown;
}): ReactElement {
  const { ground } = usePaint();
  const color = chosen ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={chosen}
      testID={`tab-${name}`}
      onPress={() => onChoose(name)}
      style={({ pressed }) => [styles.tab, pressed && common.pressed]}
    >
      <View style={[styles.pill, chosen ? ground.tint : ground.card]}>
        <Icon name={icons[name]} color={color} />
      </View>
      <Text variant={chosen ? 'tinyStrong' : 'tiny'} color={color} align="center">
        {t(`screens.${name}`)}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { ground, edge } = usePaint();
  // The tab lights up at once, and its screen follows.
  const [tapped, setTapped] = useState<string | null>(null);
  const choose = useCallback(
    async (name: string) => {
      setTapped(name);
      await nextTask();
      navigation.navigate(name, undefined, { merge: true });
      setTapped(null);
    },
    [navigation],
  );
  return (
    <View
      role="tablist"
      style={[styles.bar, ground.card, edge.line, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          name={name as keyof TabRoutes}
          chosen={tapped ? name === tapped : index === state.index}
          onChoose={choose}
        />
      ))}
    </View>
  );
}
