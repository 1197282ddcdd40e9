import type { Player } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, showErrorToast, useApi } from '../../api';
import { showToast } from '../../ui';
import { GamePickerSheet } from '../catalog/GamePickerSheet';
import { RowButton } from '../friends/RowButton';
import { openTable } from '../lobby';
import { sendInvite } from './sendInvite';

/** Invites `friend` to the player's lobby. Without one, it asks for a game and opens a table. */
export function InviteFriendButton({ friend }: { friend: Player }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const [isPickingGame, setIsPickingGame] = useState(false);
  const name = friend.displayName;

  async function inviteToActiveTable(): Promise<void> {
    const { table } = await api.getActiveTable();
    if (table?.status === 'playing') throw new ApiError('alreadyInMatch');
    if (table?.status !== 'lobby') {
      setIsPickingGame(true);
      return;
    }
    await sendInvite(api, table.id, friend.id);
    const action = { label: t('invites.openTable'), onPress: () => openTable(table.id) };
    showToast({ message: t('invites.sent', { name }), tone: 'success', action });
  }

  async function inviteToNewTable(gameId: string): Promise<void> {
    const { id } = await api.createTable({ gameId });
    // If the invite fails, the lobby offers it again.
    openTable(id);
    await sendInvite(api, id, friend.id);
    showToast({ message: t('invites.sent', { name }), tone: 'success' });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequests: () => Promise<void>) => sendRequests(),
    onError: showErrorToast,
  });

  return (
    <>
      <RowButton
        label={t('invites.invite')}
        accessibilityLabel={t('invites.inviteLabel', { name })}
        icon={Send}
        isLoading={isPending}
        onPress={() => mutate(inviteToActiveTable)}
      />
      {isPickingGame && (
        <GamePickerSheet
          isVisible
          title={t('invites.pickGame')}
          subtitle={t('invites.pickGameFor', { name })}
          onSelect={(gameId) => mutate(() => inviteToNewTable(gameId))}
          onClose={() => setIsPickingGame(false)}
        />
      )}
    </>
  );
}
