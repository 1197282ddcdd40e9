import type { Account, GuestSessionRequest, SessionResponse } from '@card-table/protocol';

import type { Services } from '../services';
import { getErrorCode } from './apiError';
import { createRandomValue } from './randomValue';
import { sendRequest } from './sendRequest';

export const DEVICE_ID_KEY = 'deviceId';

export type SessionServices = Pick<Services, 'serverUrl' | 'secureStorage' | 'getRandomBytes'>;

export interface TokenSource {
  getToken: () => Promise<string>;
  /** Reports that the server refused `token`, so that the next `getToken` opens a new session. */
  discardToken: (token: string) => void;
}

type SendWithNewDeviceId<Result> = (token: string, newDeviceId: string) => Promise<Result>;

export interface DeviceSession extends TokenSource {
  /** Returns the account of the latest token, or null for a guest. */
  getAccount: () => Account | null;
  /**
   * Runs a request that revokes the device id, and stores the new one when it succeeds. `getToken`
   * waits meanwhile, since the revoked id would open a new guest.
   */
  replaceDeviceId: <Result>(send: SendWithNewDeviceId<Result>) => Promise<Result>;
}

async function getDeviceId(services: SessionServices): Promise<string> {
  const storedDeviceId = await services.secureStorage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId !== null) return storedDeviceId;
  const deviceId = createRandomValue(services);
  await services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** The device id is the credential, so the token is kept in memory only. */
export function createGuestSession(services: SessionServices): DeviceSession {
  let currentToken: string | null = null;
  let currentAccount: Account | null = null;
  let pendingToken: Promise<string> | null = null;
  let pendingReplacement: Promise<unknown> = Promise.resolve();

  async function requestToken(): Promise<string> {
    try {
      const body: GuestSessionRequest = { deviceId: await getDeviceId(services) };
      const { token, account } = await sendRequest<SessionResponse>(services.serverUrl, {
        method: 'POST',
        path: '/auth/guest',
        body,
      });
      currentToken = token;
      currentAccount = account;
      return token;
    } finally {
      pendingToken = null;
    }
  }

  async function getCurrentToken(): Promise<string> {
    // Concurrent callers share one request, or a first launch would create several guests.
    return currentToken ?? (pendingToken ??= requestToken());
  }

  async function runReplacement<Result>(send: SendWithNewDeviceId<Result>): Promise<Result> {
    const deviceId = createRandomValue(services);
    const result = await send(await getCurrentToken(), deviceId).catch(async (error: unknown) => {
      if (getErrorCode(error) !== 'unauthorized') throw error;
      currentToken = null;
      return send(await getCurrentToken(), deviceId);
    });
    await services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    currentToken = null;
    return result;
  }

  return {
    getToken: () => pendingReplacement.then(getCurrentToken),
    getAccount: () => currentAccount,
    replaceDeviceId(send) {
      const replacement = pendingReplacement.then(() => runReplacement(send));
      pendingReplacement = replacement.catch(() => undefined);
      return replacement;
    },
    discardToken(token) {
      if (token === currentToken) currentToken = null;
    },
  };
}
