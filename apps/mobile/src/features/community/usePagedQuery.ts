import type { Page } from '@card-table/protocol';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { CACHED_QUERY_OPTIONS, useApi } from '../../api';

const FIRST_CURSOR = '';

export type PagedQuery<Entry> = UseInfiniteQueryResult<Entry[]>;

interface PagedQueryOptions<Entry> {
  /** The first part of the query key. */
  name: string;
  path: string;
  searchText?: string;
  /** Keeps the first page for offline use. */
  isCached?: boolean;
  /** Must be a stable function. */
  selectEntries: (data: InfiniteData<Page<Entry>>) => Entry[];
}

export function listEntries<Entry>(data: InfiniteData<Page<Entry>>): Entry[] {
  return data.pages.flatMap((page) => page.entries);
}

function dropLaterPages(
  data: InfiniteData<unknown> | undefined,
): InfiniteData<unknown> | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function usePagedQuery<Entry>(options: PagedQueryOptions<Entry>): PagedQuery<Entry> {
  const { name, path, searchText = '', isCached = false, selectEntries } = options;
  const api = useApi();
  const queryClient = useQueryClient();

  // Every kept page would be stored on the device, and fetched again at the next visit.
  useEffect(() => {
    if (!isCached) return;
    return () => void queryClient.setQueryData([name, path, searchText], dropLaterPages);
  }, [queryClient, isCached, name, path, searchText]);

  return useInfiniteQuery({
    ...(isCached && CACHED_QUERY_OPTIONS),
    queryKey: [name, path, searchText],
    queryFn: ({ pageParam: cursor }) => {
      const parameters = new URLSearchParams({ cursor });
      if (searchText !== '') parameters.append('query', searchText);
      return api.request<Page<Entry>>('GET', `${path}?${parameters.toString()}`);
    },
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: selectEntries,
  });
}
