import type { TableView } from '@card-table/protocol';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../ui';

/** Announces each player who starts waiting while this screen is open. */
export function useArrivalToasts({ waitingPlayers }: TableView): void {
  const { t } = useTranslation();
  const previousPlayers = useRef(waitingPlayers);

  useEffect(() => {
    const knownIds = previousPlayers.current.map(({ player }) => player.id);
    previousPlayers.current = waitingPlayers;
    const arrival = waitingPlayers.find(({ player }) => !knownIds.includes(player.id));
    if (!arrival) return;
    showToast({ message: t('gameNight.visitors.arrived', { name: arrival.player.displayName }) });
  }, [t, waitingPlayers]);
}
