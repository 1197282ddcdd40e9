import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isTransientError } from '../../api';
import { showToast } from '../../ui';
import { useFriendsApi, type FriendsApi } from './friendsApi';
import { refreshSocialQueries } from './useFriends';

export type FriendsRequest = (api: FriendsApi) => Promise<unknown>;

/** Sends a request, and stays pending until the friend and block lists show its effect. */
export function useFriendsMutation(): UseMutationResult<unknown, Error, FriendsRequest> {
  const api = useFriendsApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: FriendsRequest) => request(api),
    onSuccess: () => refreshSocialQueries(queryClient),
    onError: (error) => {
      // A refusal, such as `friendRequestNotFound`, suggests that the lists are out of date.
      if (!isTransientError(error)) void refreshSocialQueries(queryClient);
    },
  });
}

/** Like `useFriendsMutation`, for a list row, which has no room for an error and shows a toast. */
export function useRowMutation(): { send: (request: FriendsRequest) => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useFriendsMutation();

  function send(request: FriendsRequest): void {
    mutateAsync(request).catch((error: unknown) => {
      const retryAction = { label: t('common.retry'), onPress: () => send(request) };
      const action = isTransientError(error) ? retryAction : undefined;
      showToast({ message: getErrorMessage(error), tone: 'danger', action });
    });
  }

  return { send, isPending };
}
