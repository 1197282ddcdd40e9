import type { Player } from '@card-table/protocol';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import { NotificationPrompt } from '../invites/NotificationPrompt';
import { FriendList } from './FriendList';
import { LoadError, PlayerListSkeleton, StaleBanner } from './ListStates';
import { PlayerSheet } from './PlayerSheet';
import { RequestPanel } from './RequestPanel';
import { useFriends } from './useFriends';

/** The requests and the friend list, in whichever state their query is. */
export function FriendSections(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useFriends();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A friend's new name or avatar has no live event.
  const refresh = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(refresh);

  if (!data) return error ? <LoadError error={error} onRetry={refresh} /> : <PlayerListSkeleton />;

  const players = [...data.incomingRequests, ...data.friends, ...data.outgoingRequests];
  const selectedPlayer = players.find((player) => player.id === selectedId);
  // The sheet closes when its player leaves the lists, and must not reopen if they return.
  if (selectedId !== null && !selectedPlayer) setSelectedId(null);
  const selectPlayer = (player: Player): void => setSelectedId(player.id);

  return (
    <>
      {error && <StaleBanner onRetry={refresh} />}
      {players.length === 0 && (
        <EmptyState
          illustration="friends"
          title={t('friends.empty.title')}
          message={t('friends.empty.message')}
        />
      )}
      <RequestPanel direction="incoming" players={data.incomingRequests} onSelect={selectPlayer} />
      <FriendList friends={data.friends} isStatusKnown={!error} onSelect={selectPlayer} />
      {data.friends.length > 0 && <NotificationPrompt />}
      <RequestPanel direction="outgoing" players={data.outgoingRequests} onSelect={selectPlayer} />
      {selectedPlayer && (
        <PlayerSheet player={selectedPlayer} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
