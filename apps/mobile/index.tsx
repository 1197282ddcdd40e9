import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { getLocales } from 'react-native-localize';
import { z } from 'zod';

import { registerApp } from './src/registerApp';
import { REAL_TIMING } from './src/services';
import { devicePurchaseService } from './src/services/devicePurchaseService';
import { devicePushService } from './src/services/devicePushService';
import { deviceSecureStorage } from './src/services/deviceSecureStorage';

const { serverUrl } = z.object({ serverUrl: z.url() }).parse(Constants.expoConfig?.extra);

registerApp({
  serverUrl,
  storage: AsyncStorage,
  secureStorage: deviceSecureStorage,
  getRandomBytes,
  getPreferredLanguages: () => getLocales().map((locale) => locale.languageCode),
  purchases: devicePurchaseService,
  push: devicePushService,
  timing: REAL_TIMING,
});
