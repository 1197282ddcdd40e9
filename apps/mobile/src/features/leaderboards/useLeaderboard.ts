import {
  SEASON_BOARD_ID,
  type LeaderboardEntry,
  type LeaderboardResponse,
  type LeaderboardScope,
  type OwnRankResponse,
} from '@card-table/protocol';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CACHED_QUERY_OPTIONS, useApi } from '../../api';
import { useAccount } from '../../state';

export const LEADERBOARDS_QUERY_KEY = ['leaderboards'];

export interface BoardSelection {
  boardId: string;
  scope: LeaderboardScope;
}

export const GLOBAL_SEASON_BOARD: BoardSelection = { boardId: SEASON_BOARD_ID, scope: 'global' };

/** A player whose rank drops between two requests is on both pages. The first entry is kept. */
function listEntries({ pages }: InfiniteData<LeaderboardResponse>): LeaderboardEntry[] {
  const entriesByPlayerId = new Map<string, LeaderboardEntry>();
  for (const entry of pages.flatMap((page) => page.entries)) {
    if (!entriesByPlayerId.has(entry.player.id)) entriesByPlayerId.set(entry.player.id, entry);
  }
  return [...entriesByPlayerId.values()];
}

export function useLeaderboard({
  boardId,
  scope,
}: BoardSelection): UseInfiniteQueryResult<LeaderboardEntry[]> {
  const { request } = useApi();
  return useInfiniteQuery({
    queryKey: [...LEADERBOARDS_QUERY_KEY, boardId, scope, 'pages'],
    queryFn: ({ pageParam }) =>
      request<LeaderboardResponse>(
        'GET',
        `/leaderboards/${boardId}?scope=${scope}&offset=${pageParam}`,
      ),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: listEntries,
  });
}

/** A guest has no data. */
export function useOwnRank({ boardId, scope }: BoardSelection): UseQueryResult<OwnRankResponse> {
  const { request } = useApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: [...LEADERBOARDS_QUERY_KEY, boardId, scope, 'own'],
    queryFn: () => request<OwnRankResponse>('GET', `/leaderboards/${boardId}/me?scope=${scope}`),
    enabled: useAccount() !== null,
  });
}
