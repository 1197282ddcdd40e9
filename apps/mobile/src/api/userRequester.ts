import { accountState } from '../state';
import type { ApiClient, Requester } from './apiClient';

/**
 * Returns a requester for the data of the device's present user. It rejects with `unauthorized`
 * once `isCancelled`, or once a sign-out or a revocation has given the session to a new guest.
 */
export function createUserRequester(api: ApiClient, isCancelled: () => boolean): Requester {
  const owner = accountState.account;
  return api.createGuardedRequester((sessionAccount) => {
    if (isCancelled()) return false;
    return owner === null || owner.friendCode === sessionAccount?.friendCode;
  });
}
