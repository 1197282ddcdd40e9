import type { BlocksResponse, Friend, FriendsResponse, Player } from '@card-table/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CACHED_QUERY_OPTIONS, useApi } from '../../api';
import { useAccount } from '../../state';

/** The prefix of both queries below. */
export const SOCIAL_QUERY_KEY = ['social'];
export const FRIENDS_QUERY_KEY = [...SOCIAL_QUERY_KEY, 'friends'];
export const BLOCKS_QUERY_KEY = [...SOCIAL_QUERY_KEY, 'blocks'];

function compareFriends(first: Friend, second: Friend): number {
  const statusOrder = Number(second.isOnline) - Number(first.isOnline);
  return statusOrder || first.displayName.localeCompare(second.displayName);
}

function sortFriends(response: FriendsResponse): FriendsResponse {
  return { ...response, friends: [...response.friends].sort(compareFriends) };
}

function selectPlayers(response: BlocksResponse): Player[] {
  return response.players;
}

/** Lists online friends first. `FriendsSync` keeps the data current. A guest has none. */
export function useFriends(): UseQueryResult<FriendsResponse> {
  const api = useApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: FRIENDS_QUERY_KEY,
    queryFn: () => api.request<FriendsResponse>('GET', '/friends'),
    enabled: useAccount() !== null,
    select: sortFriends,
  });
}

export function useBlockedPlayers(): UseQueryResult<Player[]> {
  const api = useApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: () => api.request<BlocksResponse>('GET', '/blocks'),
    select: selectPlayers,
  });
}
