import { proxy, useSnapshot } from 'valtio';

import type { ApiErrorCode } from '../../api/apiError';

export const syncRequests = proxy({ count: 0 });
export const syncStatus = proxy<{ errorCode: ApiErrorCode | null }>({ errorCode: null });

export function requestSync(): void {
  syncRequests.count += 1;
}

/** Returns why the latest sync failed, or null when it succeeded. */
export function useSyncErrorCode(): ApiErrorCode | null {
  return useSnapshot(syncStatus).errorCode;
}
