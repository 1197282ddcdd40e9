import { QUICK_MATCH_POLL_INTERVAL_MS, type QuickMatchResponse } from '@card-table/protocol';

import { isTransientError, syncProfile, type ApiClient } from '../../api';

interface SearchListener {
  onResponse: (response: QuickMatchResponse) => void;
  /** After a transient error the search continues. Any other error ends it. */
  onError: (error: unknown) => void;
}

/** Resolves with the table if the match started before the entry could be deleted. */
type StopSearch = () => Promise<string | null>;

/** Each poll creates or renews the queue entry, so the first one after an outage queues again. */
export function startSearch(
  api: ApiClient,
  gameId: string | null,
  listener: SearchListener,
): StopSearch {
  let isStopped = false;
  let isProfileSynced = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let runningPoll = runPoll();

  async function renewEntry(): Promise<QuickMatchResponse> {
    if (!isProfileSynced) await syncProfile(api);
    isProfileSynced = true;
    if (isStopped) return { status: 'idle' };
    return api.request('POST', '/quick-match', { gameId });
  }

  async function runPoll(): Promise<void> {
    try {
      const response = await renewEntry();
      if (isStopped) return;
      listener.onResponse(response);
      if (response.status === 'matched') return;
    } catch (error) {
      if (isStopped) return;
      listener.onError(error);
      if (!isTransientError(error)) return;
    }
    timeout = setTimeout(() => {
      runningPoll = runPoll();
    }, QUICK_MATCH_POLL_INTERVAL_MS);
  }

  return async () => {
    isStopped = true;
    clearTimeout(timeout);
    // A poll that arrived after the deletion would create the entry again.
    await runningPoll;
    // Without a connection, the entry expires by itself.
    const response = await api
      .request<QuickMatchResponse>('DELETE', '/quick-match')
      .catch(() => null);
    return response?.status === 'matched' ? response.tableId : null;
  };
}
