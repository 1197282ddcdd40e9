import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { AccessibilityInfo, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { z } from 'zod';

import { registerApp } from './src/registerApp';
import { REAL_TIMING } from './src/services';
import { devicePurchaseService } from './src/services/devicePurchaseService';
import { devicePushService, startChannelNameSync } from './src/services/devicePushService';
import { deviceSecureStorage } from './src/services/deviceSecureStorage';
import { createGameCenterPlatformGames } from './src/services/gameCenterPlatformGames';
import { unavailablePlatformGames } from './src/services/unavailablePlatformGames';

const { serverUrl } = z.object({ serverUrl: z.url() }).parse(Constants.expoConfig?.extra);

startChannelNameSync();

registerApp({
  serverUrl,
  storage: AsyncStorage,
  secureStorage: deviceSecureStorage,
  getRandomBytes,
  getPreferredLanguages: () => getLocales().map((locale) => locale.languageCode),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  platformGames:
    Platform.OS === 'ios'
      ? createGameCenterPlatformGames(requireNativeModule('GameCenter'))
      : unavailablePlatformGames,
  purchases: devicePurchaseService,
  push: devicePushService,
  timing: REAL_TIMING,
});
