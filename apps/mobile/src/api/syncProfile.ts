import { profile, updateProfile } from '../state';
import type { ApiClient } from './apiClient';
import { getErrorCode } from './apiError';
import { showErrorToast } from './errorMessage';

/** Sends the device's profile to the server. A name that the server refuses is reverted. */
export async function syncProfile(api: ApiClient): Promise<void> {
  const { displayName, avatarId } = profile;
  try {
    await api.updateProfile({ displayName, avatarId });
  } catch (error) {
    if (getErrorCode(error) !== 'nameNotAllowed') throw error;
    const { user } = await api.updateProfile({ avatarId });
    updateProfile({ displayName: user.displayName });
    showErrorToast(error);
  }
}
