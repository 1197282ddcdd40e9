import { accountState, profile } from '../state';
import type { ApiClient } from './apiClient';
import { getErrorCode } from './apiError';
import { showErrorToast } from './errorMessage';

/** Goes back to the name that the server has, and explains `error`, which refused the new one. */
export async function revertDisplayName(api: ApiClient, error: unknown): Promise<void> {
  // After a failure, the next `syncProfile` or account refresh reverts the name.
  const response = await api.updateProfile({ avatarId: profile.avatarId }).catch(() => null);
  if (response) profile.displayName = response.user.displayName;
  showErrorToast(error);
}

/**
 * Sends a guest's profile, which the device generated. An account's profile is the server's, and
 * changes only through the write queue.
 */
export async function syncProfile(api: ApiClient): Promise<void> {
  if (accountState.account) return;
  // After a reinstall, only the server knows that the device id belongs to an account.
  const { user, account } = await api.account.getUser();
  const { displayName, avatarId } = profile;
  if (account || (user.displayName === displayName && user.avatarId === avatarId)) return;
  try {
    await api.updateProfile({ displayName, avatarId });
  } catch (error) {
    if (getErrorCode(error) !== 'nameNotAllowed') throw error;
    await revertDisplayName(api, error);
  }
}
