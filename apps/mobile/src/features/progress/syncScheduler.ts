import { subscribe } from 'valtio';

import { getErrorCode, type ApiErrorCode } from '../../api/apiError';
import { getBackoffDelayMs } from '../../api/backoff';
import { subscribeToResume } from '../../api/resumeEvents';
import { syncProgress, type SyncDependencies } from './syncProgress';
import { syncRequests, syncStatus } from './syncState';

/** Runs one sync at a time, and retries a failed one with backoff. Returns the stop function. */
export function startSyncScheduler(dependencies: SyncDependencies): () => void {
  let isRunning = false;
  let isRerunDue = false;
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishSync(errorCode: ApiErrorCode | null): void {
    isRunning = false;
    if (isStopped) return;
    syncStatus.errorCode = errorCode;
    retryCount = errorCode === null ? 0 : retryCount + 1;
    if (isRerunDue) startSync();
    else if (errorCode !== null) retryTimer = setTimeout(startSync, getBackoffDelayMs(retryCount));
  }

  function startSync(): void {
    isRerunDue = isRunning;
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    syncProgress(dependencies).then(
      () => finishSync(null),
      (error: unknown) => finishSync(getErrorCode(error)),
    );
  }

  const unsubscribers = [subscribe(syncRequests, startSync), subscribeToResume(startSync)];

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
