import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Cog from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '../features/home/HomeScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PayslipScreen } from '../features/payslip/PayslipScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShiftEditScreen } from '../features/shifts/ShiftEditScreen';
import { ShiftsScreen } from '../features/shifts/ShiftsScreen';
import { WorkplaceEditScreen } from '../features/workplaces/WorkplaceEditScreen';
import { t } from '../messages/he';
import type { StackRoutes } from '../navigation/routes';
import { useBooks } from '../pay/books';
import { useTheme } from '../ui/theme';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator();
const headerTitleStyle = { fontFamily: 'HeeboBold', fontWeight: 'normal' } as const;

const tabs = [
  ['Home', HomeScreen, Clock],
  ['Shifts', ShiftsScreen, List],
  ['Payslip', PayslipScreen, Receipt],
  ['Settings', SettingsScreen, Cog],
] as const;

function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleStyle,
        tabBarInactiveTintColor: useTheme().muted,
        tabBarStyle: { height: 62 + bottom },
        tabBarLabelStyle: { fontFamily: 'Heebo', fontSize: 12, lineHeight: 18 },
      }}
    >
      {tabs.map(([name, component, Icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t.screens[name],
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color }) => <Icon color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { workplace } = useBooks();
  const { accent, ground, card, text, line } = useTheme();
  const colors = {
    ...DefaultTheme.colors,
    primary: accent,
    background: ground,
    card,
    text,
    border: line,
  };
  return (
    <NavigationContainer direction="rtl" theme={{ ...DefaultTheme, colors }}>
      <Stack.Navigator screenOptions={{ headerTitleStyle }}>
        {workplace ? (
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ title: t.screens.Onboarding }}
          />
        )}
        <Stack.Group navigationKey={workplace ? 'working' : 'new'}>
          <Stack.Screen
            name="ShiftEdit"
            component={ShiftEditScreen}
            options={{ title: t.screens.ShiftEdit }}
          />
          <Stack.Screen
            name="WorkplaceEdit"
            component={WorkplaceEditScreen}
            options={{ title: t.screens.WorkplaceEdit }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
