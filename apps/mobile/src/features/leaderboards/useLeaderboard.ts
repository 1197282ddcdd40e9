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
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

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

function getPagesKey(boardId: string, scope: LeaderboardScope): string[] {
  return [...LEADERBOARDS_QUERY_KEY, boardId, scope, 'pages'];
}

/** Only the first page stays cached, since a refetch requests every cached page again. */
export function useLeaderboard({
  boardId,
  scope,
}: BoardSelection): UseInfiniteQueryResult<LeaderboardEntry[]> {
  const { request } = useApi();
  const queryClient = useQueryClient();

  useEffect(() => {
    return () => {
      queryClient.setQueryData<InfiniteData<LeaderboardResponse>>(
        getPagesKey(boardId, scope),
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
    };
  }, [queryClient, boardId, scope]);

  return useInfiniteQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: getPagesKey(boardId, scope),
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
