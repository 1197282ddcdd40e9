import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { getHostName, type Lobby } from './lobby';
import { StatusLine } from './StatusLine';

/** The ready toggle of a player who is not the host. */
export function GuestActions({ lobby }: { lobby: Lobby }): ReactNode {
  const { t } = useTranslation();
  const { isReady } = lobby.ownSeat;
  const name = getHostName(lobby.table);
  return (
    <>
      <StatusLine text={t(isReady ? 'lobby.waitingForHost' : 'lobby.askReady', { name })} />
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
