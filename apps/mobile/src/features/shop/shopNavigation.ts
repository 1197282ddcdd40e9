import {
  findLockReason,
  PASS_ITEM_ID,
  type AccessRequest,
  type LockReason,
} from '@card-table/protocol';
import { router } from 'expo-router';

import { entitlementsState } from '../../state/entitlements';

/** Returns the cheapest item that lifts the lock. */
export function getUnlockingItemId({ game }: AccessRequest, reason: LockReason): string {
  return reason === 'premiumGame' ? game.id : PASS_ITEM_ID;
}

/** Pushes the Shop page of a premium game or of the pass. It closes after a purchase. */
export function openShop(itemId: string = PASS_ITEM_ID): void {
  router.navigate(`/shop/${itemId}`);
}

/** Runs `action` if the player has the access that it needs, and otherwise opens the Shop. */
export function runIfUnlocked(request: AccessRequest, action: () => void): void {
  const reason = findLockReason(entitlementsState, request, Date.now());
  if (reason === null) action();
  else openShop(getUnlockingItemId(request, reason));
}
