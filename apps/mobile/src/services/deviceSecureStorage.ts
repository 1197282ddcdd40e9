import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from './services';

// By default a backup restores the item on a second device, which would then share the session.
const WRITE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The iOS Keychain or the Android Keystore. */
export const deviceSecureStorage: KeyValueStorage = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: deleteItemAsync,
};
