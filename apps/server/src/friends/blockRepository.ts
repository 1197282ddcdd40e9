import type { Player } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { PLAYER_COLUMNS } from '../users/userRepository';

/** Lists the users whom `userId` has blocked, and those who have blocked `userId`. */
export async function listBlockedUserIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('blocks')
    .select('blocked_id as id')
    .where('blocker_id', '=', userId)
    .union(
      database.selectFrom('blocks').select('blocker_id as id').where('blocked_id', '=', userId),
    )
    .execute();
  return rows.map((row) => row.id);
}

/** Lists only the blocks that `blockerId` made, newest first. */
export function listBlockedPlayers(database: Database, blockerId: string): Promise<Player[]> {
  return database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocked_id')
    .select(PLAYER_COLUMNS)
    .where('blocker_id', '=', blockerId)
    .orderBy('blocks.created_at', 'desc')
    .execute();
}

export async function insertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('blocks')
    .values({ blocker_id: blockerId, blocked_id: blockedId, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
}

/** Deletes each friendship or request of `userId` that a block, in either direction, forbids. */
export async function deleteBlockedFriendships(database: Database, userId: string): Promise<void> {
  await sql`
    delete from friendships using blocks
    where ${userId} in (user_a, user_b)
      and (blocker_id, blocked_id) in ((user_a, user_b), (user_b, user_a))
  `.execute(database);
}
