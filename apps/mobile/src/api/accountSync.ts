// Keeps the device's account, profile and settings equal to the server's.
import { NO_ENTITLEMENTS, type UserResponse } from '@card-table/protocol';
import type { QueryClient } from '@tanstack/react-query';

import { i18n } from '../i18n';
import {
  accountState,
  generateProfile,
  profile,
  setEntitlements,
  settings,
  writeQueue,
} from '../state';
import { houseRuleSets } from '../state/houseRuleSets';
import { clearMyGames } from '../state/myGames';
import { clearProgress } from '../state/progress';
import { resetCollection } from '../state/collection';
import { restoreEdits, retainEdits } from '../state/retainedEdits';
import { replaceSoloHistoryProfile } from '../state/soloHistory';
import { clearTestMatches } from '../state/testMatches';
import { showToast } from '../ui';
import type { ApiClient } from './apiClient';
import { subscribeToResume } from './resumeEvents';
import { startWriteSender } from './writeSender';

export function applyAccount({ user, account, settings: savedSettings }: UserResponse): void {
  accountState.account = account;
  if (account) restoreEdits(account.friendCode);
  profile.displayName = user.displayName;
  profile.avatarId = user.avatarId;
  Object.assign(settings, savedSettings);
}

/** Drops the queued writes and cached reads of the device's previous user. */
export function clearUserData(queryClient: QueryClient): void {
  writeQueue.writes = [];
  void queryClient.resetQueries();
}

/** The settings stay, since they also suit the device. */
export function resetToGuest(queryClient: QueryClient): void {
  accountState.account = null;
  Object.assign(profile, generateProfile());
  replaceSoloHistoryProfile(profile);
  resetCollection();
  clearProgress();
  setEntitlements(NO_ENTITLEMENTS);
  houseRuleSets.sets = [];
  clearMyGames();
  clearTestMatches();
  clearUserData(queryClient);
}

/**
 * Sends queued writes, and reads the account at launch, on resume and after the last write. Guests
 * read it too: iOS keeps the device id of an account through a reinstall. Returns the stop function.
 */
export function startAccountSync(api: ApiClient, queryClient: QueryClient): () => void {
  let isStopped = false;

  async function refreshAccount(): Promise<void> {
    const hasUnsentWrites = writeQueue.writes.length > 0;
    const { lastWriteId } = writeQueue;
    const { account } = accountState;
    // Without a reply, the stored values stay in use.
    const response = await api.account.getUser().catch(() => null);
    const isOutdated = lastWriteId !== writeQueue.lastWriteId || account !== accountState.account;
    if (!response || isOutdated || isStopped) return;

    if (response.account) {
      if (!hasUnsentWrites) applyAccount(response);
    } else if (account) {
      retainEdits(account.friendCode);
      resetToGuest(queryClient);
      showToast({ message: i18n.t('account.sessionEnded') });
    }
  }

  const startRefresh = (): void => void refreshAccount();
  const stopWriteSender = startWriteSender(api, startRefresh);
  const unsubscribeFromResume = subscribeToResume(startRefresh);
  startRefresh();

  return () => {
    isStopped = true;
    stopWriteSender();
    unsubscribeFromResume();
  };
}
