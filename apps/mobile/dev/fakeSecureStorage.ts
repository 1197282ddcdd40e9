import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../src/services';

const KEY_PREFIX = 'fakeSecureStorage.';

/** Unencrypted replacement for expo-secure-store, which throws in a browser. */
export const fakeSecureStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
