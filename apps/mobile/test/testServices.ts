import { randomBytes } from 'node:crypto';

import { FakePlatformGames } from '../dev/fakePlatformGames';
import { FakePurchaseService } from '../dev/fakePurchases';
import { FakePushService } from '../dev/FakePushService';
import type { KeyValueStorage, Services } from '../src/services';

// fetch refuses port 1 without opening a connection.
export const UNREACHABLE_SERVER_URL = 'http://127.0.0.1:1';

/** Each of `initialValues` is stored as JSON. */
export function createMemoryStorage(initialValues: Record<string, unknown> = {}): KeyValueStorage {
  const values = new Map(
    Object.entries(initialValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      values.delete(key);
      return Promise.resolve();
    },
  };
}

/** Returns the services of a fresh install that has no server and no animation or bot delays. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const { storage = createMemoryStorage() } = overrides;
  return {
    serverUrl: UNREACHABLE_SERVER_URL,
    storage,
    secureStorage: createMemoryStorage(),
    getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    getPreferredLanguages: () => ['en'],
    isScreenReaderEnabled: () => Promise.resolve(false),
    platformGames: new FakePlatformGames(),
    purchases: new FakePurchaseService(storage),
    push: new FakePushService('ExponentPushToken[test]'),
    timing: { paceScale: 0, playoutBudgetScale: 0.01 },
    ...overrides,
  };
}
