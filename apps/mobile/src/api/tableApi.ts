import type {
  AddBotsRequest,
  CreateTableRequest,
  EmojiRequest,
  MoveRequest,
  MoveResponse,
  NonceRequest,
  PauseRequest,
  ReadyRequest,
  RematchRequest,
  StartMatchRequest,
  SwapSeatsRequest,
  TableResponse,
  TakeoverAnswer,
  TakeoverRequest,
  UpdateTableRequest,
  ViewerStateResponse,
} from '@card-table/protocol';

import type { Requester } from './apiClient';
import { REQUEST_TIMEOUT_MS, RULES_CHECK_REQUEST_TIMEOUT_MS } from './sendRequest';

export interface TableApi {
  getState: () => Promise<ViewerStateResponse>;
  update: (body: UpdateTableRequest) => Promise<TableResponse>;
  changeGame: (body: CreateTableRequest) => Promise<TableResponse>;
  setReady: (body: ReadyRequest) => Promise<TableResponse>;
  setPaused: (body: PauseRequest) => Promise<TableResponse>;
  addBots: (body: AddBotsRequest) => Promise<TableResponse>;
  swapSeats: (body: SwapSeatsRequest) => Promise<TableResponse>;
  shuffleTeams: () => Promise<TableResponse>;
  clearSeat: (seatIndex: number) => Promise<TableResponse>;
  startMatch: (body: StartMatchRequest) => Promise<TableResponse>;
  startRematch: (body: RematchRequest) => Promise<TableResponse>;
  requestTakeover: (body: TakeoverRequest) => Promise<TableResponse>;
  answerTakeover: (userId: string, body: TakeoverAnswer) => Promise<TableResponse>;
  removeWaitingPlayer: (userId: string) => Promise<TableResponse>;
  readmitPlayer: (userId: string) => Promise<TableResponse>;
  approveDisplay: (displayId: string) => Promise<TableResponse>;
  removeDisplay: (displayId: string) => Promise<TableResponse>;
  sendNonce: (body: NonceRequest) => Promise<void>;
  sendMove: (body: MoveRequest) => Promise<MoveResponse>;
  sendEmoji: (body: EmojiRequest) => Promise<void>;
  leave: () => Promise<void>;
}

export function getTableTimeoutMs({ customGameId }: CreateTableRequest): number {
  return customGameId === undefined ? REQUEST_TIMEOUT_MS : RULES_CHECK_REQUEST_TIMEOUT_MS;
}

export function createTableApi(request: Requester, tableId: string): TableApi {
  const tablePath = `/tables/${encodeURIComponent(tableId)}`;
  return {
    getState: () => request('GET', `${tablePath}/state`),
    update: (body) => request('PATCH', tablePath, body),
    changeGame: (body) => request('POST', `${tablePath}/game`, body, getTableTimeoutMs(body)),
    setReady: (body) => request('POST', `${tablePath}/ready`, body),
    setPaused: (body) => request('POST', `${tablePath}/pause`, body),
    addBots: (body) => request('POST', `${tablePath}/bots`, body),
    swapSeats: (body) => request('POST', `${tablePath}/seats/swap`, body),
    shuffleTeams: () => request('POST', `${tablePath}/seats/shuffle`),
    clearSeat: (seatIndex) => request('DELETE', `${tablePath}/seats/${seatIndex}`),
    startMatch: (body) => request('POST', `${tablePath}/start`, body),
    startRematch: (body) => request('POST', `${tablePath}/rematch`, body),
    requestTakeover: (body) => request('POST', `${tablePath}/seat-request`, body),
    answerTakeover: (userId, body) =>
      request('POST', `${tablePath}/waiting-players/${userId}/answer`, body),
    removeWaitingPlayer: (userId) => request('DELETE', `${tablePath}/waiting-players/${userId}`),
    readmitPlayer: (userId) => request('DELETE', `${tablePath}/removed-players/${userId}`),
    approveDisplay: (displayId) => request('POST', `${tablePath}/displays/${displayId}/approve`),
    removeDisplay: (displayId) => request('DELETE', `${tablePath}/displays/${displayId}`),
    sendNonce: (body) => request('POST', `${tablePath}/nonce`, body),
    sendMove: (body) => request('POST', `${tablePath}/moves`, body),
    sendEmoji: (body) => request('POST', `${tablePath}/emojis`, body),
    leave: () => request('POST', `${tablePath}/leave`),
  };
}
