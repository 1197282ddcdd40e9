import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { syncProfile, useApi, type ApiClient } from '../../api';
import { openTable } from './tableNavigation';

/** Runs a request that seats the player, under their current profile, then opens that table. */
export function useTakeSeat<Request>(
  sendRequest: (api: ApiClient, request: Request) => Promise<{ id: string }>,
): Pick<UseMutationResult<unknown, Error, Request>, 'isPending' | 'error' | 'reset'> & {
  takeSeat: (request: Request) => void;
} {
  const api = useApi();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async (request: Request) => {
      await syncProfile(api);
      return sendRequest(api, request);
    },
  });
  return {
    // A callback passed to mutate does not run if the player has left the screen meanwhile.
    takeSeat: (request) => mutate(request, { onSuccess: ({ id }) => openTable(id) }),
    isPending,
    error,
    reset,
  };
}
