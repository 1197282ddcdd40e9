import type { ActiveTable } from '@card-table/protocol';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { isTransientError, showErrorToast, useApi } from '../../api';
import { navigateHome } from './tableNavigation';

const RETRY_COUNT = 3;
const RETRY_DELAY_MS = 2_000;
const ACTIVE_TABLE_QUERY_KEY = ['activeTable'];
const LEAVE_TABLE_MUTATION_KEY = ['leaveTable'];

/** Returns the table where the player has a seat. Null when there is none or it is unknown. */
export function useActiveTable(): ActiveTable | null {
  const api = useApi();
  const { data, refetch } = useQuery({
    queryKey: ACTIVE_TABLE_QUERY_KEY,
    queryFn: api.getActiveTable,
    // One failed request at launch must not keep a player from their match.
    // Unlike the timer of `retry`, this one is cleared on unmount.
    refetchInterval: ({ state }) =>
      state.status === 'error' && state.errorUpdateCount <= RETRY_COUNT ? RETRY_DELAY_MS : false,
  });
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  const isLeaving = useIsMutating({ mutationKey: LEAVE_TABLE_MUTATION_KEY }) > 0;
  return isLeaving ? null : (data?.table ?? null);
}

/** Returns a stable function that goes to Home at once and gives up the seat in the background. */
export function useLeaveTable(tableId: string): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: LEAVE_TABLE_MUTATION_KEY,
    mutationFn: api.getTableApi(tableId).leave,
    onError: (error) => {
      // Any other error means that the seat is already gone.
      if (isTransientError(error)) showErrorToast(error);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACTIVE_TABLE_QUERY_KEY }),
  });
  return useCallback(() => {
    mutate();
    navigateHome();
  }, [mutate]);
}
