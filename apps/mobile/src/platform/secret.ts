import * as SecureStore from 'expo-secure-store';

import type { Secret } from '../backup/tokens';

const KEY = 'session';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionSecret: Secret = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (text) =>
    text === null
      ? SecureStore.deleteItemAsync(KEY, options)
      : SecureStore.setItemAsync(KEY, text, options),
};
