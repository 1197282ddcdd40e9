import { countSeatedPlayers } from '@card-table/protocol';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton } from '../../ui';
import type { Lobby } from './lobby';

function getMessageKey(lobby: Lobby): 'lastPlayerMessage' | 'hostMessage' | 'guestMessage' {
  if (countSeatedPlayers(lobby.table.seats) === 1) return 'lastPlayerMessage';
  return lobby.isHost ? 'hostMessage' : 'guestMessage';
}

export function LeaveButton({ lobby }: { lobby: Lobby }): ReactNode {
  const { t } = useTranslation();
  const isInMatch = lobby.table.status === 'playing';
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={LogOut}
        variant={isInMatch ? 'onMat' : 'surface'}
        accessibilityLabel={t('lobby.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('lobby.leave.title')}
        message={t(
          isInMatch ? 'table.menu.leave.online.message' : `lobby.leave.${getMessageKey(lobby)}`,
        )}
        confirmLabel={t('lobby.leave.confirm')}
        cancelLabel={t('lobby.leave.cancel')}
        onConfirm={() => {
          setIsConfirming(false);
          lobby.leave();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
