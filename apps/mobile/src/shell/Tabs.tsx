import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { dateAt } from '@shiftpay/engine';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBooks } from '../books/books';
import { BackupRows } from '../features/account/BackupRows';
import { HomeScreen } from '../features/home/HomeScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { PayslipScreen } from '../features/payslip/PayslipScreen';
import { ShiftsScreen } from '../features/shifts/ShiftsScreen';
import { t } from '../messages';
import { dayText } from '../messages/format';
import type { TabRoutes } from '../navigation/routes';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { headerLook } from './headerLook';
import { whileFocused } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();
const Settings = (): ReactElement => <SettingsScreen backup={<BackupRows />} />;

function Today(): ReactElement {
  return (
    <Text variant="title" role="heading" maxScale={1.2}>
      {dayText(dateAt(useBooks().now))}
    </Text>
  );
}

const tabs: Record<keyof TabRoutes, [IconName, ComponentType<never>]> = {
  Home: ['home', HomeScreen],
  Calendar: ['calendar', CalendarScreen],
  Shifts: ['list', ShiftsScreen],
  Payslip: ['receipt', PayslipScreen],
  Settings: ['settings', Settings],
};

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const theme = useTheme();
  return (
    <Tab.Navigator
      screenLayout={whileFocused}
      screenOptions={{
        ...headerLook(theme),
        headerTitleAlign: 'left',
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 62 + bottom },
      }}
    >
      {(Object.keys(tabs) as (keyof TabRoutes)[]).map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={tabs[name][1] as ComponentType}
          options={{
            title: t(`screens.${name}`),
            headerTitle: name === 'Home' ? () => <Today /> : undefined,
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={tabs[name][0]} color={focused ? 'accent' : 'muted'} size={24} />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant={focused ? 'tinyStrong' : 'tiny'}
                color={focused ? 'accent' : 'muted'}
                align="center"
                maxScale={1.3}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
