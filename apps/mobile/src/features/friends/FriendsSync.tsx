import type { FriendsResponse, FriendStatusEvent, ServerMessage } from '@card-table/protocol';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLiveEvents } from '../../api';
import { useAccount } from '../../state';
import { FRIENDS_QUERY_KEY, refreshSocialQueries } from './useFriends';

function applyStatus(lists: FriendsResponse, event: FriendStatusEvent): FriendsResponse {
  const friends = lists.friends.map((friend) =>
    friend.id === event.userId ? { ...friend, isOnline: event.isOnline } : friend,
  );
  return { ...lists, friends };
}

function FriendEventListener(): ReactNode {
  const queryClient = useQueryClient();
  const filters = { queryKey: FRIENDS_QUERY_KEY };

  function handleStatus(event: FriendStatusEvent): void {
    // The response of a fetch in flight could overwrite this event with an older status.
    if (queryClient.isFetching(filters) > 0) void refreshSocialQueries(queryClient);
    else {
      queryClient.setQueryData<FriendsResponse>(
        FRIENDS_QUERY_KEY,
        (lists) => lists && applyStatus(lists, event),
      );
    }
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'friend-status') handleStatus(message);
    if (message.type === 'authenticated' || message.type === 'friends-changed') {
      void refreshSocialQueries(queryClient);
    }
  }

  /** If this fetch fails too, the screens stop showing online statuses. */
  function handleDisconnect(): void {
    void queryClient.invalidateQueries({
      ...filters,
      predicate: (query) => query.state.status === 'success',
    });
  }

  useLiveEvents(handleMessage, handleDisconnect);
  return null;
}

/** Keeps an account online, and its friend list current, on every screen. */
export function FriendsSync(): ReactNode {
  return useAccount() && <FriendEventListener />;
}
