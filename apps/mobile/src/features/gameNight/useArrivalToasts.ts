import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../ui';
import type { TableControls } from '../lobby/lobby';
import { findPendingRequest } from './pendingRequests';

/** Announces each player who starts waiting, unless the toast would cover a request's card. */
export function useArrivalToasts(controls: TableControls): void {
  const { t } = useTranslation();
  const { waitingPlayers } = controls.table;
  const hasPendingRequest = findPendingRequest(t, controls) !== undefined;
  const previousPlayers = useRef(waitingPlayers);

  useEffect(() => {
    const knownIds = previousPlayers.current.map(({ player }) => player.id);
    previousPlayers.current = waitingPlayers;
    const arrival = waitingPlayers.find(({ player }) => !knownIds.includes(player.id));
    if (!arrival || hasPendingRequest) return;
    showToast({ message: t('gameNight.visitors.arrived', { name: arrival.player.displayName }) });
  }, [t, waitingPlayers, hasPendingRequest]);
}
