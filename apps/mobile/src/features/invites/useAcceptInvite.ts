import type { JoinTableResponse } from '@card-table/protocol';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast, useApi } from '../../api';
import { openTable } from '../lobby';
import { refreshInbox } from './useInbox';

/** Joins by way of the inbox, which shows the progress and, after a refusal, the invite's status. */
export function openInvite(tableCode: string): void {
  router.navigate({ pathname: '/inbox', params: { tableCode } });
}

interface InviteAcceptance {
  acceptInvite: (tableCode: string) => void;
  /** The code of the table that is being joined, or null. */
  pendingTableCode: string | null;
}

/** Also accepts the invite that `openInvite` names in the route. */
export function useAcceptInvite(): InviteAcceptance {
  const api = useApi();
  const queryClient = useQueryClient();
  const { tableCode: routeTableCode } = useLocalSearchParams<{ tableCode?: string }>();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (tableCode: string) =>
      api.request<JoinTableResponse>('POST', '/inbox/accept', { tableCode }),
    onError: showErrorToast,
    onSettled: () => void refreshInbox(queryClient),
  });

  function acceptInvite(tableCode: string): void {
    mutate(tableCode, {
      onSuccess: ({ id }) => openTable(id),
      // Lets a second tap on the same notification change the route again.
      onError: () => router.setParams({ tableCode: undefined }),
    });
  }

  const acceptRouteInvite = useEffectEvent(acceptInvite);
  useEffect(() => {
    if (routeTableCode) acceptRouteInvite(routeTableCode);
  }, [routeTableCode]);

  return { acceptInvite, pendingTableCode: isPending ? variables : null };
}
