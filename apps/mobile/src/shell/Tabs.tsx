import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';

import { BackupRows } from '../features/account/BackupRows';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { PayslipScreen } from '../features/payslip/PayslipScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShiftsScreen } from '../features/shifts/ShiftsScreen';
import { t } from '../messages';
import type { TabRoutes } from '../navigation/routes';
import { TabBar } from './TabBar';
import { whileFocused } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();
const Settings = (): ReactElement => <SettingsScreen backup={<BackupRows />} />;

export const Tabs = memo(function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={whileFocused}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`screens.${route.name}`) })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Shifts" component={ShiftsScreen} />
      <Tab.Screen name="Payslip" component={PayslipScreen} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
});
