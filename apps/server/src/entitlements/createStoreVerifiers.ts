// Only the production entry imports this module, since the stores' libraries are slow to load.
import { APPLE_ORIGINS, AppleVerifier } from './AppleVerifier';
import { GoogleVerifier } from './GoogleVerifier';
import type { PurchaseVerifiers } from './purchaseVerifier';
import type { StoreConfig } from './storeConfig';
import { getNotificationPath } from './storeNotificationRoutes';

export function createStoreVerifiers(
  { apple, google }: StoreConfig,
  publicUrl: string,
): PurchaseVerifiers {
  const notificationUrl = new URL(getNotificationPath('google'), publicUrl).href;
  return {
    apple: apple && new AppleVerifier(apple, APPLE_ORIGINS),
    google: google && new GoogleVerifier(google, notificationUrl, fetch),
  };
}
