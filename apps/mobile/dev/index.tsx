import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { AccessibilityInfo, Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { REAL_TIMING, type Services } from '../src/services';
import { createDeviceEmulator, type DeviceEmulator } from './deviceEmulator';
import { getDevServerUrl } from './devServerUrl';
import { FakePlatformGames } from './fakePlatformGames';
import { FakePurchaseService } from './fakePurchases';
import { FakePushService } from './FakePushService';
import { fakeSecureStorage } from './fakeSecureStorage';

declare global {
  /** Set by the browser harness in e2e/ before the bundle runs. */
  var serviceOverrides: Partial<Services> | undefined;
  /** Called by the browser harness. */
  var deviceEmulator: DeviceEmulator | undefined;
}

if (globalThis.serviceOverrides) globalThis.deviceEmulator = createDeviceEmulator();

registerApp({
  serverUrl: getDevServerUrl(),
  storage: AsyncStorage,
  secureStorage: fakeSecureStorage,
  getRandomBytes,
  // Expo Go lacks react-native-localize.
  getPreferredLanguages: () => [Intl.DateTimeFormat().resolvedOptions().locale],
  // react-native-web always reports a screen reader.
  isScreenReaderEnabled: () =>
    Platform.OS === 'web' ? Promise.resolve(false) : AccessibilityInfo.isScreenReaderEnabled(),
  platformGames: new FakePlatformGames(),
  purchases: new FakePurchaseService(AsyncStorage),
  push: new FakePushService(`ExponentPushToken[dev-${Date.now()}]`),
  timing: REAL_TIMING,
  ...globalThis.serviceOverrides,
});
