import type { HistoryResponse } from '@card-table/protocol';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { CACHED_QUERY_OPTIONS, useApi } from '../../api';

function getNextCursor({ matches, hasMore }: HistoryResponse): string | undefined {
  return hasMore ? matches.at(-1)?.id : undefined;
}

export function useOnlineHistory(): UseInfiniteQueryResult<InfiniteData<HistoryResponse>> {
  const api = useApi();
  return useInfiniteQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: ['history'],
    queryFn: ({ pageParam }) =>
      api.request<HistoryResponse>('GET', `/me/matches${pageParam && `?before=${pageParam}`}`),
    initialPageParam: '',
    getNextPageParam: getNextCursor,
    refetchOnMount: 'always',
  });
}
