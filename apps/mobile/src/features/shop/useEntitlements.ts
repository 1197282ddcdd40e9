import {
  findLockReason,
  getSeatLimit,
  hasPass,
  PASS_ITEM_ID,
  type AccessRequest,
  type Entitlements,
  type LockReason,
} from '@card-table/protocol';
import { useSyncExternalStore } from 'react';
import { subscribe, useSnapshot } from 'valtio';

import { entitlementsState } from '../../state/entitlements';

/** React Native's timers overflow on long delays, so a distant expiry is checked in steps. */
const MAX_EXPIRY_DELAY_MS = 3_600_000;

function isPassActive(): boolean {
  return hasPass(entitlementsState, Date.now());
}

function subscribeToPassExpiry(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    clearTimeout(timer);
    const remainingMs = (entitlementsState.pass?.expiresAt ?? 0) - Date.now();
    if (remainingMs > 0)
      timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_EXPIRY_DELAY_MS));
  }

  function checkExpiry(): void {
    scheduleCheck();
    listener();
  }

  const unsubscribe = subscribe(entitlementsState, checkExpiry);
  scheduleCheck();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

interface Access {
  /** Its `pass` is null once expired. */
  entitlements: Entitlements;
  hasPass: boolean;
  seatLimit: number;
  /** A game that only the pass includes is not held. */
  hasItem: (itemId: string) => boolean;
  getLockReason: (request: AccessRequest) => LockReason | null;
}

/** Returns what the player holds, and renders again when that changes or the pass expires. */
export function useEntitlements(): Access {
  const { gameIds, pass } = useSnapshot(entitlementsState);
  const isActive = useSyncExternalStore(subscribeToPassExpiry, isPassActive);
  const entitlements = { gameIds: [...gameIds], pass: isActive ? pass : null };
  // An expired pass is already null, so any time before its expiry gives the current answer.
  const checkTime = 0;
  return {
    entitlements,
    hasPass: isActive,
    seatLimit: getSeatLimit(entitlements, checkTime),
    hasItem: (itemId) => (itemId === PASS_ITEM_ID ? isActive : gameIds.includes(itemId)),
    getLockReason: (request) => findLockReason(entitlements, request, checkTime),
  };
}
