import { subscribe } from 'valtio';

import { i18n } from '../i18n';
import { enqueueWrite, isWriteQueued, removeWrite, writeQueue, type QueuedWrite } from '../state';
import { showToast } from '../ui';
import type { ApiClient } from './apiClient';
import { getErrorCode, isTransientError } from './apiError';
import { getBackoffDelayMs } from './backoff';
import { showErrorToast } from './errorMessage';
import { subscribeToResume } from './resumeEvents';
import { revertDisplayName } from './syncProfile';
import { createUserRequester } from './userRequester';

function showRetryToast(onPress: () => void): void {
  const action = { label: i18n.t('common.retry'), onPress };
  showToast({ message: i18n.t('account.writeRefused'), tone: 'danger', action });
}

/**
 * Sends the queued writes one at a time, in order, and calls `onIdle` when it has no more
 * that it can send. Returns the function that stops it.
 */
export function startWriteSender(api: ApiClient, onIdle: () => void): () => void {
  let isSending = false;
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishWrite(write: QueuedWrite): void {
    retryCount = 0;
    removeWrite(write.id);
    if (writeQueue.writes.length === 0) onIdle();
  }

  function handleFailure(write: QueuedWrite, error: unknown): void {
    const code = getErrorCode(error);
    // The write stays queued for the updated app, and is tried again when this one resumes.
    if (code === 'updateRequired') return;
    if (code === 'unauthorized') {
      // Either its account has lost the session, which the account sync handles, or it was dropped.
      if (isWriteQueued(write.id)) onIdle();
      else finishWrite(write);
      return;
    }
    if (isTransientError(error) || code === 'rateLimited') {
      if (code !== 'offline' && retryCount === 0) showRetryToast(retryNow);
      retryTimer = setTimeout(sendNextWrite, getBackoffDelayMs(retryCount));
      retryCount += 1;
      return;
    }
    // A refused write leaves the queue, so that it does not block the later ones.
    finishWrite(write);
    if (code === 'nameNotAllowed') void revertDisplayName(api, error);
    else if (code === 'cosmeticLocked') showErrorToast(error);
    else showRetryToast(() => enqueueWrite(write));
  }

  function sendNextWrite(): void {
    const [write] = writeQueue.writes;
    if (isSending || !write) return;
    clearTimeout(retryTimer);
    isSending = true;
    const request = createUserRequester(api, () => !isWriteQueued(write.id));
    request(write.method, write.path, write.body).then(
      () => {
        isSending = false;
        if (!isStopped) finishWrite(write);
      },
      (error: unknown) => {
        isSending = false;
        if (!isStopped) handleFailure(write, error);
      },
    );
  }

  function retryNow(): void {
    retryCount = 0;
    sendNextWrite();
  }

  const unsubscribers = [subscribe(writeQueue, sendNextWrite), subscribeToResume(retryNow)];
  sendNextWrite();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
