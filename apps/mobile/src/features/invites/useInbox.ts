import type { InboxResponse } from '@card-table/protocol';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { CACHED_QUERY_OPTIONS, showErrorToast, useApi } from '../../api';

const INBOX_QUERY_KEY = ['inbox'];

const MARK_READ_ROUTES = {
  invites: { path: '/inbox/read', field: 'inviteIds' },
  notices: { path: '/inbox/notices/read', field: 'noticeIds' },
};

interface InboxItem {
  id: string;
  isRead: boolean;
}

export function refreshInbox(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
}

export function listUnreadIds(items: InboxItem[] = []): string[] {
  return items.filter((item) => !item.isRead).map((item) => item.id);
}

/** `InviteSync` keeps the data current. A guest has only notices. */
export function useInbox(): UseQueryResult<InboxResponse> {
  const api = useApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: INBOX_QUERY_KEY,
    queryFn: () => api.request<InboxResponse>('GET', '/inbox'),
  });
}

/** Marks `items` as read. Returns the ids that were unread at any time since the mount. */
export function useMarkRead(kind: keyof typeof MARK_READ_ROUTES, items: InboxItem[]): string[] {
  const { path, field } = MARK_READ_ROUTES[kind];
  const api = useApi();
  const queryClient = useQueryClient();
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = listUnreadIds(items).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  // After a failure the items stay unread, and the next visit marks them.
  const { mutate } = useMutation({
    mutationFn: (ids: string[]) => api.request('POST', path, { [field]: ids }),
    onSuccess: () => refreshInbox(queryClient),
  });
  useEffect(() => {
    const unreadIds = listUnreadIds(items);
    if (unreadIds.length > 0) mutate(unreadIds);
  }, [items, mutate]);

  return newIds;
}

/** `itemPath` is relative to /inbox. */
export function useDeleteInboxItem(itemPath: string): {
  deleteItem: () => void;
  isPending: boolean;
} {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request('DELETE', `/inbox/${itemPath}`),
    onSuccess: () => refreshInbox(queryClient),
    onError: showErrorToast,
  });
  return { deleteItem: () => mutate(), isPending };
}
