import type { MatchRewardResponse, SyncRequest, SyncResponse } from '@card-table/progression';

import type { ApiClient } from '../../api/apiClient';
import { getErrorCode } from '../../api/apiError';
import type { KeyValueStorage } from '../../services';
import { accountState } from '../../state';
import { getProgressData, updateProgressData } from '../../state/progress';
import { isQueueEmpty, readNextBatch, removeObsoletePages, writeFullPages } from './eventQueue';
import { readDeviceClock, readPlayerClock } from './playerClock';
import { recordOnlineMatch, untrackOnlineMatch } from './recordActivity';

export interface SyncDependencies {
  api: Pick<ApiClient, 'request'>;
  storage: KeyValueStorage;
}

/** Returns false once the user for whom the sync started has signed out. */
type IsCurrent = () => boolean;

async function fetchMatchReward(
  { api }: SyncDependencies,
  matchId: string,
  isCurrent: IsCurrent,
): Promise<void> {
  try {
    const path = `/matches/${encodeURIComponent(matchId)}/reward`;
    const response = await api.request<MatchRewardResponse>('GET', path);
    if (isCurrent()) recordOnlineMatch(response);
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'matchNotFound') untrackOnlineMatch(matchId);
    else if (code !== 'matchInProgress') throw error;
  }
}

function applyResponse({ progress, timeZone, serverTime }: SyncResponse): void {
  const serverClock = { timeZone, offsetMs: serverTime - Date.now() };
  updateProgressData({ progress, serverClock });
  readPlayerClock();
}

/** The server's progress replaces the device's only when it includes every queued event. */
async function sendEvents({ api, storage }: SyncDependencies, isCurrent: IsCurrent): Promise<void> {
  while (isCurrent()) {
    const batch = await readNextBatch(storage);
    if (!isCurrent()) return;
    const request: SyncRequest = { timeZone: readDeviceClock().timeZone, events: batch.events };
    const response = await api.request<SyncResponse>('POST', '/me/progress', request);
    if (!isCurrent()) return;
    batch.remove();
    if (isQueueEmpty(getProgressData())) {
      applyResponse(response);
      return;
    }
  }
}

/** Brings the device up to date. Calls must not overlap. A guest's events stay on the device. */
export async function syncProgress(dependencies: SyncDependencies): Promise<void> {
  const { generation, pendingMatchIds } = getProgressData();
  const isCurrent = (): boolean => generation === getProgressData().generation;

  await writeFullPages(dependencies.storage);
  for (const matchId of pendingMatchIds) await fetchMatchReward(dependencies, matchId, isCurrent);
  if (accountState.account) await sendEvents(dependencies, isCurrent);
  await removeObsoletePages(dependencies.storage);
}
