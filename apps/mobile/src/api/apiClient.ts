import type {
  Account,
  ActiveTableResponse,
  CreateTableRequest,
  CreateTableResponse,
  JoinTableRequest,
  JoinTableResponse,
  MatchRecordResponse,
  UpdateProfileRequest,
  UserResponse,
} from '@card-table/protocol';

import { createAccountApi, type AccountApi } from './accountApi';
import { ApiError, getErrorCode } from './apiError';
import {
  createGuestSession,
  type DeviceSession,
  type SessionServices,
  type TokenSource,
} from './guestSession';
import {
  openLiveSocket,
  type LiveSocket,
  type LiveSocketListener,
  type SubscribeToResume,
} from './liveSocket';
import { sendRequest, type ApiRequest } from './sendRequest';
import { createSharedSocket } from './sharedSocket';
import { createTableApi, getTableTimeoutMs, type TableApi } from './tableApi';

/** Receives the account of the session that would send a request, or null for a guest. */
type SessionGuard = (sessionAccount: Account | null) => boolean;

export interface ApiClient {
  request: Requester;
  /** Its requester rejects with `unauthorized` instead of an attempt that `canSend` refuses. */
  createGuardedRequester: (canSend: SessionGuard) => Requester;
  account: AccountApi;
  updateProfile: (body: UpdateProfileRequest) => Promise<UserResponse>;
  getActiveTable: () => Promise<ActiveTableResponse>;
  createTable: (body: CreateTableRequest) => Promise<CreateTableResponse>;
  joinTable: (body: JoinTableRequest) => Promise<JoinTableResponse>;
  getTableApi: (tableId: string) => TableApi;
  getMatchRecord: (matchId: string) => Promise<MatchRecordResponse>;
  openSocket: (listener: LiveSocketListener) => LiveSocket;
}

export type Requester = <ResponseBody>(
  method: ApiRequest['method'],
  path: string,
  body?: object,
  timeoutMs?: number,
) => Promise<ResponseBody>;

/** Returns a function that sends authenticated requests and renews a refused session once. */
function createRequester(serverUrl: string, session: TokenSource): Requester {
  return async (method, path, body, timeoutMs) => {
    const request = { method, path, body, timeoutMs };
    const token = await session.getToken();
    try {
      return await sendRequest(serverUrl, request, token);
    } catch (error) {
      if (getErrorCode(error) !== 'unauthorized') throw error;
      session.discardToken(token);
      return sendRequest(serverUrl, request, await session.getToken());
    }
  };
}

function guardSession(session: DeviceSession, canSend: SessionGuard): TokenSource {
  return {
    async getToken() {
      const token = await session.getToken();
      if (!canSend(session.getAccount())) throw new ApiError('unauthorized');
      return token;
    },
    discardToken: session.discardToken,
  };
}

export function createApiClient(
  services: SessionServices,
  subscribeToResume: SubscribeToResume,
): ApiClient {
  const session = createGuestSession(services);
  const request = createRequester(services.serverUrl, session);
  return {
    request,
    createGuardedRequester: (canSend) =>
      createRequester(services.serverUrl, guardSession(session, canSend)),
    account: createAccountApi(services.serverUrl, session, request),
    updateProfile: (body) => request('PATCH', '/me', body),
    getActiveTable: () => request('GET', '/me/table'),
    createTable: (body) => request('POST', '/tables', body, getTableTimeoutMs(body)),
    joinTable: (body) => request('POST', '/tables/join', body),
    getTableApi: (tableId) => createTableApi(request, tableId),
    getMatchRecord: (matchId) => request('GET', `/matches/${encodeURIComponent(matchId)}`),
    openSocket: createSharedSocket((listener) =>
      openLiveSocket(services.serverUrl, session, listener, subscribeToResume),
    ),
  };
}
