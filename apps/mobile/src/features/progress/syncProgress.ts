import { excludeItems } from '@card-table/engine';
import type {
  ActivityEvent,
  MatchRewardResponse,
  SyncRequest,
  SyncResponse,
} from '@card-table/progression';

import type { ApiClient } from '../../api/apiClient';
import { ApiError, getErrorCode } from '../../api/apiError';
import type { KeyValueStorage } from '../../services';
import { accountState } from '../../state';
import { getProgressData, updateProgressData } from '../../state/progress';
import { isQueueEmpty, readNextBatch, removeObsoletePages, writeFullPages } from './eventQueue';
import { readDeviceClock, readPlayerClock } from './playerClock';
import { recordOnlineMatch, untrackOnlineMatch } from './recordActivity';

/** The `field` of an `invalidRequest` that names one event, such as `events.3.date`. */
const EVENT_FIELD_PATTERN = /^events\.(\d+)/;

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

function findMalformedEvent(events: ActivityEvent[], error: unknown): ActivityEvent | undefined {
  if (!(error instanceof ApiError) || error.code !== 'invalidRequest') return undefined;
  const match = EVENT_FIELD_PATTERN.exec(String(error.params.field));
  return match ? events[Number(match[1])] : undefined;
}

/** Discards each event that the server names as malformed, since it would block the queue. */
async function postEvents(
  api: SyncDependencies['api'],
  events: ActivityEvent[],
  isCurrent: IsCurrent,
): Promise<SyncResponse> {
  const request: SyncRequest = { timeZone: readDeviceClock().timeZone, events };
  try {
    return await api.request<SyncResponse>('POST', '/me/progress', request);
  } catch (error) {
    const malformedEvent = findMalformedEvent(events, error);
    if (!malformedEvent || !isCurrent()) throw error;
    return postEvents(api, excludeItems(events, [malformedEvent]), isCurrent);
  }
}

/** The server's progress replaces the device's only when it includes every queued event. */
async function sendEvents({ api, storage }: SyncDependencies, isCurrent: IsCurrent): Promise<void> {
  while (isCurrent()) {
    const batch = await readNextBatch(storage);
    if (!isCurrent()) return;
    const response = await postEvents(api, batch.events, isCurrent);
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
