import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { t } from '../messages/he';
import { openDatabase } from '../platform/database';
import { openStore, type Store } from '../store/store';
import { Notice } from '../ui/Notice';
import { rightToLeft } from '../ui/rightToLeft';
import { useTheme } from '../ui/theme';
import { OpenApp } from './OpenApp';

let opening: Promise<Store> | undefined;

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ Heebo: Heebo_400Regular, HeeboBold: Heebo_700Bold });
  const [store, setStore] = useState<Store | 'failed'>();
  useEffect(() => {
    // Android can mount the app again in one process, and RxDB opens a database only once.
    (opening ??= openDatabase().then(openStore)).then(setStore, () => setStore('failed'));
  }, []);
  let content = <ActivityIndicator style={{ flex: 1 }} />;
  if (store === 'failed') content = <Notice text={t.openFailed} />;
  else if (store && (fontsLoaded || fontError)) content = <OpenApp store={store} />;
  return (
    <SafeAreaProvider style={{ backgroundColor: useTheme().ground }}>
      <View
        {...rightToLeft.props}
        style={[{ flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' }, rightToLeft.style]}
      >
        {content}
      </View>
    </SafeAreaProvider>
  );
}
