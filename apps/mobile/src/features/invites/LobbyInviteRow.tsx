import { isSeatOccupied, type Friend, type TableView } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, useApi } from '../../api';
import { Badge, Button, Text } from '../../ui';
import { FriendRow } from '../friends/FriendRow';
import { sendInvite } from './sendInvite';

interface LobbyInviteRowProps {
  friend: Friend;
  table: TableView;
  isStatusKnown: boolean;
}

export function LobbyInviteRow({ friend, table, isStatusKnown }: LobbyInviteRowProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => sendInvite(api, table.id, friend.id),
  });

  function renderAction(): ReactNode {
    const isSeated = table.seats.some((seat) => seat.player?.id === friend.id);
    if (isSeated) return <Badge label={t('invites.seated')} />;
    if (isSuccess) return <Badge label={t('invites.invited')} tone="success" icon={Check} />;
    return (
      <Button
        label={t('invites.invite')}
        accessibilityLabel={t('invites.inviteLabel', { name: friend.displayName })}
        variant="secondary"
        size="small"
        isDisabled={table.seats.every(isSeatOccupied)}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    );
  }

  return (
    <View>
      <FriendRow
        friend={friend}
        isStatusKnown={isStatusKnown}
        hasRecord={false}
        action={renderAction()}
      />
      {error && (
        <Text variant="caption" color="danger" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
    </View>
  );
}
