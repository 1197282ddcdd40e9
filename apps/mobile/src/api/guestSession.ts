import type { GuestSessionRequest, SessionResponse } from '@card-table/protocol';

import type { Services } from '../services';
import { createRandomValue } from './randomValue';
import { sendRequest } from './sendRequest';

export const DEVICE_ID_KEY = 'deviceId';

export interface TokenSource {
  getToken: () => Promise<string>;
  /** Reports that the server refused `token`, so that the next `getToken` opens a new session. */
  discardToken: (token: string) => void;
}

async function getDeviceId(services: Services): Promise<string> {
  const storedDeviceId = await services.secureStorage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId !== null) return storedDeviceId;
  const deviceId = createRandomValue(services);
  await services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** The device id is the credential, so the token is kept in memory only. */
export function createGuestSession(services: Services): TokenSource {
  let currentToken: string | null = null;
  let pendingToken: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    try {
      const body: GuestSessionRequest = { deviceId: await getDeviceId(services) };
      const { token } = await sendRequest<SessionResponse>(services.serverUrl, {
        method: 'POST',
        path: '/auth/guest',
        body,
      });
      currentToken = token;
      return token;
    } finally {
      pendingToken = null;
    }
  }

  return {
    async getToken() {
      // Concurrent callers share one request, or a first launch would create several guests.
      return currentToken ?? (pendingToken ??= requestToken());
    },
    discardToken(token) {
      if (token === currentToken) currentToken = null;
    },
  };
}
