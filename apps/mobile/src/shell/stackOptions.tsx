import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { fonts } from '../ui/fonts';
import type { Theme } from '../ui/theme';

export function stackOptions({ ground, text }: Theme): NativeStackNavigationOptions {
  return {
    headerStyle: { backgroundColor: ground },
    headerShadowVisible: false,
    headerTintColor: text,
    headerTitleStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 21 },
    headerBackButtonDisplayMode: 'minimal',
  };
}
