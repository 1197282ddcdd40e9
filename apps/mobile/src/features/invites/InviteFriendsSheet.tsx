import { isSeatOccupied, type TableView } from '@card-table/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../state';
import { EmptyState, Sheet, Text } from '../../ui';
import { SignInPrompt } from '../account/SignInPrompt';
import { LoadError, PlayerListSkeleton } from '../friends/ListStates';
import { useFriends } from '../friends/useFriends';
import { LobbyInviteRow } from './LobbyInviteRow';

function FriendChoices({ table }: { table: TableView }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useFriends();

  if (!data) {
    return error ? (
      <LoadError error={error} onRetry={() => void refetch()} />
    ) : (
      <PlayerListSkeleton />
    );
  }
  if (data.friends.length === 0) {
    return (
      <EmptyState
        illustration="friends"
        title={t('invites.noFriends.title')}
        message={t('invites.noFriends.message')}
      />
    );
  }
  return (
    <>
      {table.seats.every(isSeatOccupied) && (
        <Text color="textSecondary">{t('invites.tableFull')}</Text>
      )}
      {data.friends.map((friend) => (
        <LobbyInviteRow key={friend.id} friend={friend} table={table} isStatusKnown={!error} />
      ))}
    </>
  );
}

interface InviteFriendsSheetProps {
  table: TableView;
  onClose: () => void;
}

export function InviteFriendsSheet({ table, onClose }: InviteFriendsSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <Sheet isVisible title={t('invites.inviteFriends')} onClose={onClose}>
      {account ? (
        <FriendChoices table={table} />
      ) : (
        <SignInPrompt
          title={t('invites.signIn.title')}
          message={t('invites.signIn.message')}
          onOpen={onClose}
        />
      )}
    </Sheet>
  );
}
