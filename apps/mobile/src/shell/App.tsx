import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { t } from '../messages/he';
import { BooksContext, type Books } from '../pay/books';
import { openDatabase } from '../platform/database';
import { openStore, type Store } from '../store/store';
import { Card } from '../ui/layout';
import { rightToLeft } from '../ui/rightToLeft';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Navigator } from './Navigator';

function Notice({ text }: { text: string }): ReactElement {
  return (
    <SafeAreaView edges={['top']}>
      <Card>
        <Text color="danger">{text}</Text>
      </Card>
    </SafeAreaView>
  );
}

function OpenApp({ store }: { store: Store }): ReactElement {
  const [{ records, unreadable }, setContents] = useState(store.contents.value);
  const [selected, select] = useState('');
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const subscription = store.contents.subscribe(setContents);
    return () => subscription.unsubscribe();
  }, [store]);
  const books = useMemo(
    (): Books => ({
      records,
      workplace: records.workplaces.find(({ id }) => id === selected) ?? records.workplaces[0],
      select,
      save: async (record) => {
        const saved = await store.save(record).then(
          () => true,
          () => false,
        );
        setFailed(!saved);
        return saved;
      },
    }),
    [records, selected, store],
  );
  return (
    <BooksContext.Provider value={books}>
      {failed ? <Notice text={t.saveFailed} /> : null}
      {unreadable > 0 ? <Notice text={t.unreadable(unreadable)} /> : null}
      <Navigator />
    </BooksContext.Provider>
  );
}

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
