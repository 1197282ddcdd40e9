import { resolveCustomRules } from '@card-table/engine';
import type { CommunityGame, CommunityGameResponse, CustomGame, Page } from '@card-table/protocol';
import {
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CACHED_QUERY_OPTIONS, useApi } from '../../api';
import { listEntries, usePagedQuery, type PagedQuery } from './usePagedQuery';

export const COMMUNITY_PATH = '/community/games';

const LIST_QUERY_NAME = 'communityGames';
const GAME_QUERY_NAME = 'communityGame';

/** A newer app can publish a game with a base or a setting that this one lacks. */
export function isSupportedGame({ rules }: CustomGame): boolean {
  return resolveCustomRules(rules).isValid;
}

function selectSupportedGames(data: InfiniteData<Page<CommunityGame>>): CommunityGame[] {
  return listEntries(data).filter(isSupportedGame);
}

export function useCommunityGames(searchText: string): PagedQuery<CommunityGame> {
  return usePagedQuery({
    name: LIST_QUERY_NAME,
    path: COMMUNITY_PATH,
    searchText,
    isCached: searchText === '',
    selectEntries: selectSupportedGames,
  });
}

export function useCommunityGame(id: string): UseQueryResult<CommunityGameResponse> {
  const { request } = useApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: [GAME_QUERY_NAME, id],
    queryFn: () =>
      request<CommunityGameResponse>('GET', `${COMMUNITY_PATH}/${encodeURIComponent(id)}`),
  });
}

/** Leaves a fetch in flight alone. */
export function refreshCommunityList(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [LIST_QUERY_NAME] }, { cancelRefetch: false });
}

export function refreshCommunityQueries(queryClient: QueryClient): void {
  for (const name of [LIST_QUERY_NAME, GAME_QUERY_NAME]) {
    void queryClient.invalidateQueries({ queryKey: [name] });
  }
}
