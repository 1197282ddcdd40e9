import type { BlocksResponse, Friend, FriendsResponse, Player } from '@card-table/protocol';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { CACHED_QUERY_OPTIONS } from '../../api';
import { useAccount } from '../../state';
import { useFriendsApi } from './friendsApi';

/** The prefix of both queries below. */
const SOCIAL_QUERY_KEY = ['social'];
export const FRIENDS_QUERY_KEY = [...SOCIAL_QUERY_KEY, 'friends'];
const BLOCKS_QUERY_KEY = [...SOCIAL_QUERY_KEY, 'blocks'];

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
  const api = useFriendsApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: FRIENDS_QUERY_KEY,
    queryFn: api.listFriends,
    enabled: useAccount() !== null,
    select: sortFriends,
  });
}

export function useBlockedPlayers(): UseQueryResult<Player[]> {
  const api = useFriendsApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: api.listBlocks,
    select: selectPlayers,
  });
}

/** Discards any fetch in flight first, since its response may predate the change. */
export async function refreshSocialQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: SOCIAL_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: SOCIAL_QUERY_KEY });
}
