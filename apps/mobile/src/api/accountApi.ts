import type {
  EmailCodeRequest,
  SessionResponse,
  UserResponse,
  VerifyCodeRequest,
} from '@card-table/protocol';

import type { Requester } from './apiClient';
import { retryRequest } from './backoff';
import type { DeviceSession } from './guestSession';
import { sendRequest } from './sendRequest';

/** `verifyCode`, `signOut` and `deleteUser` give the device a new device id. */
export interface AccountApi {
  getUser: () => Promise<UserResponse>;
  requestCode: (body: EmailCodeRequest) => Promise<void>;
  verifyCode: (body: Omit<VerifyCodeRequest, 'deviceId'>) => Promise<SessionResponse>;
  signOut: () => Promise<void>;
  deleteUser: (removesPublishedGames?: boolean) => Promise<void>;
}

export function createAccountApi(
  serverUrl: string,
  session: DeviceSession,
  request: Requester,
): AccountApi {
  return {
    getUser: () => request('GET', '/me'),
    requestCode: (body) => request('POST', '/auth/code', body),
    verifyCode: (body) =>
      session.replaceDeviceId((token, deviceId) =>
        // The server recognizes a repeated `deviceId`, so a lost reply does not lose the seat.
        retryRequest(() =>
          sendRequest<SessionResponse>(
            serverUrl,
            { method: 'POST', path: '/auth/verify', body: { ...body, deviceId } },
            token,
          ),
        ),
      ),
    signOut: () =>
      session.replaceDeviceId((token) =>
        sendRequest(serverUrl, { method: 'POST', path: '/auth/sign-out' }, token),
      ),
    deleteUser: (removesPublishedGames = false) =>
      session.replaceDeviceId((token) =>
        sendRequest(
          serverUrl,
          { method: 'DELETE', path: `/me?removePublishedGames=${String(removesPublishedGames)}` },
          token,
        ),
      ),
  };
}
