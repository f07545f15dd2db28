import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { connectAccount } from '../backup/connect';
import { t } from '../messages';
import { openDatabase } from '../platform/database';
import { openStore } from '../store/store';
import { fontFiles } from '../ui/fonts';
import { Loading } from '../ui/Screen';
import { ThemeContext, dark, light } from '../ui/theme';
import { CrashGuard, Failure } from './CrashGuard';
import { OpenApp, type Services } from './OpenApp';

async function open(): Promise<Services> {
  const store = await openStore(await openDatabase(), randomUUID);
  return { store, account: connectAccount(store) };
}

/** Android can mount the app again in one process, and RxDB opens a database only once. */
let opening: Promise<Services> | undefined;

export function App(): ReactElement {
  const theme = useColorScheme() === 'dark' ? dark : light;
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [services, setServices] = useState<Services | 'failed' | null>(null);
  useEffect(() => {
    if (services !== null) return;
    (opening ??= open()).then(setServices, () => {
      opening = undefined;
      setServices('failed');
    });
  }, [services]);

  let content = <Loading />;
  if (services === 'failed')
    content = <Failure text={t('openFailed')} onRetry={() => setServices(null)} />;
  else if (services && (fontsLoaded || fontError))
    content = (
      <CrashGuard store={services.store}>
        <OpenApp {...services} />
      </CrashGuard>
    );
  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider style={{ backgroundColor: theme.ground }}>
        <StatusBar style="auto" />
        {content}
      </SafeAreaProvider>
    </ThemeContext>
  );
}
