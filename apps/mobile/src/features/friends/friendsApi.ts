import type {
  AddFriendRequest,
  AddFriendResponse,
  BlocksResponse,
  FriendsResponse,
  PlayerReportRequest,
} from '@card-table/protocol';

import { useApi } from '../../api';

export interface FriendsApi {
  listFriends: () => Promise<FriendsResponse>;
  sendRequest: (body: AddFriendRequest) => Promise<AddFriendResponse>;
  acceptRequest: (userId: string) => Promise<void>;
  /** Declines an incoming request, or cancels an outgoing one. */
  deleteRequest: (userId: string) => Promise<void>;
  removeFriend: (userId: string) => Promise<void>;
  listBlocks: () => Promise<BlocksResponse>;
  blockPlayer: (userId: string) => Promise<void>;
  unblockPlayer: (userId: string) => Promise<void>;
  reportPlayer: (body: PlayerReportRequest) => Promise<void>;
}

export function useFriendsApi(): FriendsApi {
  const { request } = useApi();
  return {
    listFriends: () => request('GET', '/friends'),
    sendRequest: (body) => request('POST', '/friends/requests', body),
    acceptRequest: (userId) => request('POST', `/friends/requests/${userId}/accept`),
    deleteRequest: (userId) => request('DELETE', `/friends/requests/${userId}`),
    removeFriend: (userId) => request('DELETE', `/friends/${userId}`),
    listBlocks: () => request('GET', '/blocks'),
    blockPlayer: (userId) => request('POST', '/blocks', { userId }),
    unblockPlayer: (userId) => request('DELETE', `/blocks/${userId}`),
    reportPlayer: (body) => request('POST', '/player-reports', body),
  };
}
