import { listEquippedCosmetics } from '@card-table/progression';
import type { CosmeticId, CosmeticsResponse } from '@card-table/protocol';
import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useApi, type ApiClient } from '../../api';
import { accountState, enqueueWrite, useAccount, writeQueue } from '../../state';
import { collectionState } from '../../state/collection';
import { useProgressData } from '../../state/progress';
import { isQueueEmpty } from '../progress/eventQueue';
import { useEntitlements } from '../shop/useEntitlements';
import { useEntitlementsQuery } from '../shop/useEntitlementsQuery';

const COSMETICS_PATH = '/me/cosmetics';

function hasPendingChanges(): boolean {
  return Object.keys(collectionState.pendingChanges).length > 0;
}

/** Queues the pending choices. A guest also declares which of the equipped ones are earned. */
function enqueueChanges(allEarnedIds: readonly CosmeticId[]): void {
  const equippedIds = listEquippedCosmetics(collectionState.equipped).map(({ id }) => id);
  const earnedIds = accountState.account
    ? []
    : equippedIds.filter((id) => allEarnedIds.includes(id));
  if (!hasPendingChanges() && dequal(earnedIds, [...collectionState.declaredIds])) return;

  const body = { ...collectionState.pendingChanges, earnedIds };
  enqueueWrite({ method: 'PATCH', path: COSMETICS_PATH, body });
  collectionState.pendingChanges = {};
  collectionState.declaredIds = earnedIds;
}

/** Adopts the account's choices, unless the response may predate a change on this device. */
async function fetchChoices(api: ApiClient, signal: AbortSignal): Promise<CosmeticsResponse> {
  const { lastWriteId, writes } = writeQueue;
  const hadQueuedWrites = writes.length > 0;
  const response = await api.request<CosmeticsResponse>('GET', COSMETICS_PATH);
  const isOutdated =
    signal.aborted ||
    hadQueuedWrites ||
    hasPendingChanges() ||
    lastWriteId !== writeQueue.lastWriteId;
  if (!isOutdated) Object.assign(collectionState.equipped, response.equipped);
  return response;
}

/** Sends the player's choices to the server, and reads an account's from its other devices. */
export function CollectionSync(): null {
  const api = useApi();
  const email = useAccount()?.email;
  const { hasPass } = useEntitlements();
  const { pendingChanges } = useSnapshot(collectionState);
  const isWriteQueueEmpty = useSnapshot(writeQueue).writes.length === 0;
  const progressData = useProgressData();
  const earnedIds = progressData.progress.cosmeticIds;
  const isRestoringCache = useIsRestoring();
  const isAwaitingReceipts = useEntitlementsQuery().isLoading || isRestoringCache;
  const isAwaitingProgress = email !== undefined && !isQueueEmpty(progressData);
  // The server refuses a cosmetic until it has the receipt or the event that unlocks it.
  const isServerCurrent = !isAwaitingReceipts && !isAwaitingProgress;

  useEffect(() => {
    if (isServerCurrent) enqueueChanges(earnedIds);
  }, [isServerCurrent, earnedIds, pendingChanges]);

  useQuery({
    queryKey: ['cosmetics', email, hasPass],
    queryFn: ({ signal }) => fetchChoices(api, signal),
    enabled: email !== undefined && isServerCurrent && isWriteQueueEmpty,
  });
  return null;
}
