import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../ui';
import { getHostName, type Lobby } from './lobby';

/** The ready toggle of a player who is not the host. */
export function GuestActions({ lobby }: { lobby: Lobby }): ReactNode {
  const { t } = useTranslation();
  const { isReady } = lobby.ownSeat;
  return (
    <>
      <Text variant="caption" color="textMuted" align="center" aria-live="polite">
        {t(isReady ? 'lobby.waitingForHost' : 'lobby.askReady', { name: getHostName(lobby.table) })}
      </Text>
      <Button
        label={t(isReady ? 'lobby.cancelReady' : 'lobby.ready')}
        variant={isReady ? 'secondary' : 'primary'}
        icon={isReady ? undefined : Check}
        isDisabled={lobby.isBusy}
        onPress={() => lobby.send((api) => api.setReady({ isReady: !isReady }))}
      />
    </>
  );
}
