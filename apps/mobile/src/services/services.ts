import { createContext, use } from 'react';

import type { PlatformGames } from './platformGames';
import type { PurchaseService } from './purchaseService';
import type { PushService } from './pushService';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Timing {
  /** Multiplies the duration of table animations and bot delays. */
  paceScale: number;
  /** Multiplies the number of playouts that a Hard bot runs per decision. */
  playoutBudgetScale: number;
}

/** Everything outside the app. The entry point passes real or fake implementations. */
export interface Services {
  /** Origin of the server, without a trailing slash. */
  serverUrl: string;
  storage: KeyValueStorage;
  /** Holds credentials. Keys may contain only letters, digits, ".", "-" and "_". */
  secureStorage: KeyValueStorage;
  /** Returns cryptographically secure random bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns the device's language tags, most preferred first. */
  getPreferredLanguages: () => string[];
  /** Resolves to whether VoiceOver or TalkBack is running. */
  isScreenReaderEnabled: () => Promise<boolean>;
  platformGames: PlatformGames;
  purchases: PurchaseService;
  push: PushService;
  timing: Timing;
}

export const REAL_TIMING: Timing = { paceScale: 1, playoutBudgetScale: 1 };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside AppProviders');
  return services;
}
