// The access rules that the app shows and the server enforces.
import { MAX_SEAT_COUNT, type Game } from '@card-table/engine';

/** An item is the pass or one premium game, whose item id is its game id. */
export const PASS_ITEM_ID = 'pass';
export const FREE_SEAT_LIMIT = 6;

export interface Pass {
  /** Milliseconds since the Unix epoch. Includes the store's billing grace period. */
  expiresAt: number;
  willRenew: boolean;
}

/** `GET /entitlements`, `POST /entitlements/verify` */
export interface Entitlements {
  /** The premium games bought one by one. */
  gameIds: readonly string[];
  /** A cached pass may have expired since, so test it with `hasPass`. */
  pass: Pass | null;
}

export const NO_ENTITLEMENTS: Entitlements = { gameIds: [], pass: null };

/** Hosting, playing solo, quick-matching or customizing a game. Joining needs no access. */
export interface AccessRequest {
  /** For a custom game, its base game. */
  game: Game;
  /** True for a custom game whose author is someone else. */
  isCommunityGame?: boolean;
  seatCount?: number;
}

export type LockReason = 'premiumGame' | 'communityGame' | 'seatCount';

export function hasPass({ pass }: Entitlements, now: number): boolean {
  return pass !== null && pass.expiresAt > now;
}

export function getSeatLimit(entitlements: Entitlements, now: number): number {
  return hasPass(entitlements, now) ? MAX_SEAT_COUNT : FREE_SEAT_LIMIT;
}

/** Returns null when `request` is allowed. The reasons that only the pass lifts come first. */
export function findLockReason(
  entitlements: Entitlements,
  { game, isCommunityGame = false, seatCount = 0 }: AccessRequest,
  now: number,
): LockReason | null {
  if (hasPass(entitlements, now)) return null;
  if (isCommunityGame) return 'communityGame';
  if (seatCount > FREE_SEAT_LIMIT) return 'seatCount';
  const isOwned = game.catalog.tier === 'free' || entitlements.gameIds.includes(game.id);
  return isOwned ? null : 'premiumGame';
}
