import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  createNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AbsenceEditScreen } from '../features/absences/AbsenceEditScreen';
import { AccountScreen } from '../features/account/AccountScreen';
import { ConflictsScreen } from '../features/account/ConflictsScreen';
import { RepeatScreen } from '../features/calendar/RepeatScreen';
import { UsualShiftEditScreen } from '../features/calendar/UsualShiftEditScreen';
import { CheckScreen } from '../features/check/CheckScreen';
import { SlipEditScreen } from '../features/check/SlipEditScreen';
import { ReminderScreen } from '../features/clock/ReminderScreen';
import { useClockOutsideApp } from '../features/clock/useClockOutsideApp';
import { ImportScreen } from '../features/importing/ImportScreen';
import { SetupScreen } from '../features/onboarding/SetupScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SabbathScreen } from '../features/settings/SabbathScreen';
import { ShiftEditScreen } from '../features/shifts/ShiftEditScreen';
import { TipsScreen } from '../features/shifts/TipsScreen';
import { TaxProfileScreen } from '../features/tax/TaxProfileScreen';
import { MarkedDatesScreen } from '../features/workplaces/MarkedDatesScreen';
import { RecurringItemEditScreen } from '../features/workplaces/RecurringItemEditScreen';
import { WorkplaceEditScreen } from '../features/workplaces/WorkplaceEditScreen';
import { YearScreen } from '../features/year/YearScreen';
import { direction, t } from '../messages';
import type { StackRoutes } from '../navigation/routes';
import { dark, useTheme } from '../ui/theme';
import { clearFailure } from '../ui/toast';
import { stackOptions } from './stackOptions';
import { Tabs } from './Tabs';
import { whileFocused } from './WhileFocused';

const Stack = createNativeStackNavigator<StackRoutes>();
const navigation = createNavigationContainerRef<StackRoutes>();

const screens = {
  ShiftEdit: ShiftEditScreen,
  Tips: TipsScreen,
  AbsenceEdit: AbsenceEditScreen,
  UsualShiftEdit: UsualShiftEditScreen,
  Repeat: RepeatScreen,
  WorkplaceEdit: WorkplaceEditScreen,
  RecurringItemEdit: RecurringItemEditScreen,
  MarkedDates: MarkedDatesScreen,
  SlipEdit: SlipEditScreen,
  Check: CheckScreen,
  Year: YearScreen,
  TaxProfile: TaxProfileScreen,
  Sabbath: SabbathScreen,
  Reminder: ReminderScreen,
  Account: AccountScreen,
  Conflicts: ConflictsScreen,
  Import: ImportScreen,
  About: AboutScreen,
} satisfies Record<Exclude<keyof StackRoutes, 'Tabs' | 'Welcome' | 'Setup'>, ComponentType<never>>;

/** Every screen has the one address, and still its own history entry, so a browser's Back goes back a screen. */
const linking =
  Platform.OS === 'web'
    ? { prefixes: [], getPathFromState: () => '/', getStateFromPath: () => undefined }
    : undefined;

function ClockOutsideApp(): null {
  useClockOutsideApp((id) => navigation.navigate('Tips', { id }));
  return null;
}

export function Navigator({
  language,
  working,
  accepted,
}: {
  language: string;
  working: boolean;
  accepted: boolean;
}): ReactElement {
  const theme = useTheme();
  // A new language draws every screen afresh, at the place where the worker was.
  const [drawn, setDrawn] = useState<{ language: string; state?: NavigationState }>({ language });
  if (drawn.language !== language) setDrawn({ language, state: navigation.getRootState() });
  const base = theme === dark ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    primary: theme.accent,
    background: theme.ground,
    card: theme.card,
    text: theme.text,
    border: theme.line,
  };
  return (
    <NavigationContainer
      key={drawn.language}
      ref={navigation}
      initialState={drawn.state}
      linking={linking}
      onStateChange={clearFailure}
      direction={direction()}
      theme={{ ...base, colors }}
    >
      <Stack.Navigator screenLayout={whileFocused} screenOptions={stackOptions(theme)}>
        {working ? (
          <Stack.Screen
            name="Tabs"
            component={Tabs}
            options={{ headerShown: false, title: t('screens.Home') }}
          />
        ) : accepted ? (
          <Stack.Screen
            name="Setup"
            component={SetupScreen}
            options={{ title: t('screens.Setup') }}
          />
        ) : (
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ headerShown: false, title: t('welcome.title') }}
          />
        )}
        <Stack.Group navigationKey={String(working)}>
          {(Object.keys(screens) as (keyof typeof screens)[]).map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screens[name] as ComponentType}
              options={{ title: t(`screens.${name}`) }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <ClockOutsideApp />
    </NavigationContainer>
  );
}
