import type { InboxResponse, Invite } from '@card-table/protocol';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { CACHED_QUERY_OPTIONS, showErrorToast, useApi } from '../../api';
import { useAccount } from '../../state';

const INBOX_QUERY_KEY = ['inbox'];

export function refreshInbox(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
}

export function listUnreadIds(invites: Invite[] = []): string[] {
  return invites.filter((invite) => !invite.isRead).map((invite) => invite.id);
}

/** `InviteSync` keeps the data current. A guest has none. */
export function useInbox(): UseQueryResult<InboxResponse> {
  const api = useApi();
  return useQuery({
    ...CACHED_QUERY_OPTIONS,
    queryKey: INBOX_QUERY_KEY,
    queryFn: () => api.request<InboxResponse>('GET', '/inbox'),
    enabled: useAccount() !== null,
  });
}

/** Marks `invites` as read. Returns the ids that were unread at any time since the mount. */
export function useMarkRead(invites: Invite[]): string[] {
  const api = useApi();
  const queryClient = useQueryClient();
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = listUnreadIds(invites).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  // After a failure the invites stay unread, and the next visit marks them.
  const { mutate } = useMutation({
    mutationFn: (inviteIds: string[]) => api.request('POST', '/inbox/read', { inviteIds }),
    onSuccess: () => refreshInbox(queryClient),
  });
  useEffect(() => {
    const unreadIds = listUnreadIds(invites);
    if (unreadIds.length > 0) mutate(unreadIds);
  }, [invites, mutate]);

  return newIds;
}

export function useDeleteInvite(inviteId: string): {
  deleteInvite: () => void;
  isPending: boolean;
} {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request('DELETE', `/inbox/${inviteId}`),
    onSuccess: () => refreshInbox(queryClient),
    onError: showErrorToast,
  });
  return { deleteInvite: () => mutate(), isPending };
}
