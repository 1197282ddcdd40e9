import type { Game } from '@card-table/engine';
import {
  findLockReason,
  FREE_SEAT_LIMIT,
  NO_ENTITLEMENTS,
  PASS_ITEM_ID,
  type Entitlements,
} from '@card-table/protocol';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';

/** Returns what the user holds at `now`. An expired pass is null. */
export async function loadEntitlements(
  database: Database,
  userId: string,
  now: Date,
): Promise<Entitlements> {
  const rows = await database
    .selectFrom('entitlements')
    .select(['item_id', 'expires_at', 'will_renew'])
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .where((row) => row.or([row('source', '=', 'purchase'), row('expires_at', '>', now)]))
    .orderBy('expires_at', 'desc')
    .orderBy('item_id')
    .execute();
  const passRow = rows.find((row) => row.item_id === PASS_ITEM_ID);
  const gameIds = rows.map((row) => row.item_id).filter((itemId) => itemId !== PASS_ITEM_ID);
  return {
    gameIds: [...new Set(gameIds)],
    pass: passRow?.expires_at
      ? { expiresAt: passRow.expires_at.getTime(), willRenew: passRow.will_renew }
      : null,
  };
}

interface TableAccessRequest {
  userId: string;
  /** For a custom game, its base game. */
  game: Game;
  /** `authorId` is null once the author has deleted their account. */
  customGame?: { authorId: string | null } | null;
  seatCount?: number;
}

/** Throws `gameLocked` or `passRequired` unless the user may host this table. */
export async function requireTableAccess(
  database: Database,
  { userId, game, customGame, seatCount }: TableAccessRequest,
  now: Date,
): Promise<void> {
  const isCommunityGame = customGame ? customGame.authorId !== userId : false;
  const request = { game, isCommunityGame, seatCount };
  // A table that anyone may host costs no query.
  if (findLockReason(NO_ENTITLEMENTS, request, now.getTime()) === null) return;

  const entitlements = await loadEntitlements(database, userId, now);
  const reason = findLockReason(entitlements, request, now.getTime());
  if (reason === 'premiumGame') throw new ApiError('gameLocked', { gameId: game.id });
  if (reason !== null) throw new ApiError('passRequired', { reason, seatLimit: FREE_SEAT_LIMIT });
}
