import { listConnectedWaitingPlayers, type AvatarId, type TableView } from '@card-table/protocol';
import type { TFunction } from 'i18next';

import type { TableControls } from '../lobby/lobby';
import type { TableRequest } from '../lobby/useTableRequest';
import { getBotName } from '../table';

export interface PendingRequest {
  id: string;
  /** Null for a display. */
  avatarId: AvatarId | null;
  title: string;
  detail: string;
  approval: { label: string; request: TableRequest };
  refusal: { label: string; request: TableRequest };
}

function listTakeoverRequests(t: TFunction, table: TableView): PendingRequest[] {
  return listConnectedWaitingPlayers(table).flatMap(({ player, seatRequest }) => {
    if (seatRequest?.status !== 'pending') return [];
    const { id, avatarId, displayName } = player;
    return {
      id,
      avatarId,
      title: t('gameNight.request.takeover', { name: displayName }),
      detail: t('gameNight.request.takeoverDetail', { bot: getBotName(t, seatRequest.seatIndex) }),
      approval: {
        label: t('gameNight.request.letIn'),
        request: (api) => api.answerTakeover(id, { isApproved: true }),
      },
      refusal: {
        label: t('gameNight.request.notNow'),
        request: (api) => api.answerTakeover(id, { isApproved: false }),
      },
    };
  });
}

function listDisplayRequests(t: TFunction, table: TableView): PendingRequest[] {
  const pendingDisplays = table.displays.filter((display) => !display.isApproved);
  return pendingDisplays.map(({ id, owner }) => ({
    id,
    avatarId: null,
    title: t('gameNight.request.display'),
    detail: t('gameNight.request.displayDetail', { name: owner.displayName }),
    approval: { label: t('gameNight.request.allow'), request: (api) => api.approveDisplay(id) },
    refusal: { label: t('gameNight.request.decline'), request: (api) => api.removeDisplay(id) },
  }));
}

/** Returns the first request that awaits the viewer's answer. Only the host has any. */
export function findPendingRequest(
  t: TFunction,
  { table, isHost }: TableControls,
): PendingRequest | undefined {
  if (!isHost) return undefined;
  return [...listTakeoverRequests(t, table), ...listDisplayRequests(t, table)][0];
}
