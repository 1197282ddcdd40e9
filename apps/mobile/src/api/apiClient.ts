import type {
  ActiveTableResponse,
  AddBotsRequest,
  CreateTableRequest,
  CreateTableResponse,
  EmojiRequest,
  JoinTableRequest,
  JoinTableResponse,
  MatchRecordResponse,
  MoveRequest,
  MoveResponse,
  NonceRequest,
  ReadyRequest,
  StartMatchRequest,
  SwapSeatsRequest,
  TableResponse,
  TableStateResponse,
  UpdateProfileRequest,
  UpdateTableRequest,
  UserResponse,
} from '@card-table/protocol';

import type { Services } from '../services';
import { createAccountApi, type AccountApi } from './accountApi';
import { getErrorCode } from './apiError';
import { createGuestSession, type TokenSource } from './guestSession';
import { openLiveSocket, type LiveSocket, type LiveSocketListener } from './liveSocket';
import { sendRequest, type ApiRequest } from './sendRequest';
import { createSharedSocket } from './sharedSocket';

export interface TableApi {
  getState: () => Promise<TableStateResponse>;
  update: (body: UpdateTableRequest) => Promise<TableResponse>;
  setReady: (body: ReadyRequest) => Promise<TableResponse>;
  addBots: (body: AddBotsRequest) => Promise<TableResponse>;
  swapSeats: (body: SwapSeatsRequest) => Promise<TableResponse>;
  clearSeat: (seatIndex: number) => Promise<TableResponse>;
  startMatch: (body: StartMatchRequest) => Promise<TableResponse>;
  startRematch: () => Promise<TableResponse>;
  sendNonce: (body: NonceRequest) => Promise<void>;
  sendMove: (body: MoveRequest) => Promise<MoveResponse>;
  sendEmoji: (body: EmojiRequest) => Promise<void>;
  leave: () => Promise<void>;
}

export interface ApiClient {
  request: Requester;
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
) => Promise<ResponseBody>;

/** Returns a function that sends authenticated requests and renews a refused session once. */
function createRequester(serverUrl: string, session: TokenSource): Requester {
  return async (method, path, body) => {
    const request = { method, path, body };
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

function createTableApi(request: Requester, tableId: string): TableApi {
  const tablePath = `/tables/${encodeURIComponent(tableId)}`;
  return {
    getState: () => request('GET', `${tablePath}/state`),
    update: (body) => request('PATCH', tablePath, body),
    setReady: (body) => request('POST', `${tablePath}/ready`, body),
    addBots: (body) => request('POST', `${tablePath}/bots`, body),
    swapSeats: (body) => request('POST', `${tablePath}/seats/swap`, body),
    clearSeat: (seatIndex) => request('DELETE', `${tablePath}/seats/${seatIndex}`),
    startMatch: (body) => request('POST', `${tablePath}/start`, body),
    startRematch: () => request('POST', `${tablePath}/rematch`),
    sendNonce: (body) => request('POST', `${tablePath}/nonce`, body),
    sendMove: (body) => request('POST', `${tablePath}/moves`, body),
    sendEmoji: (body) => request('POST', `${tablePath}/emojis`, body),
    leave: () => request('POST', `${tablePath}/leave`),
  };
}

export function createApiClient(services: Services): ApiClient {
  const session = createGuestSession(services);
  const request = createRequester(services.serverUrl, session);
  return {
    request,
    account: createAccountApi(services.serverUrl, session, request),
    updateProfile: (body) => request('PATCH', '/me', body),
    getActiveTable: () => request('GET', '/me/table'),
    createTable: (body) => request('POST', '/tables', body),
    joinTable: (body) => request('POST', '/tables/join', body),
    getTableApi: (tableId) => createTableApi(request, tableId),
    getMatchRecord: (matchId) => request('GET', `/matches/${encodeURIComponent(matchId)}`),
    openSocket: createSharedSocket((listener) =>
      openLiveSocket(services.serverUrl, session, listener),
    ),
  };
}
