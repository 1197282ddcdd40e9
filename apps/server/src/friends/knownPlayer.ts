import type { Player } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { PLAYER_COLUMNS } from '../users/userRepository';

interface KnownPlayer extends Player {
  isGuest: boolean;
}

/**
 * Finds `otherUserId` if `userId` shares a table, a match, a friendship or a request with them, or
 * has blocked them. A user id alone therefore gives no access to a stranger.
 */
export function findKnownPlayer(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<KnownPlayer | undefined> {
  const isKnown = sql<boolean>`exists (
    select from seats own join seats other using (table_id)
      where own.user_id = ${userId} and other.user_id = users.id
    union all
    select from match_seats own join match_seats other using (match_id)
      where own.user_id = ${userId} and other.user_id = users.id
    union all
    select from friendships where (user_a, user_b) in ((${userId}, users.id), (users.id, ${userId}))
    union all
    select from blocks where blocker_id = ${userId} and blocked_id = users.id
  )`;
  return database
    .selectFrom('users')
    .select([...PLAYER_COLUMNS, 'is_guest as isGuest'])
    .where('id', '=', otherUserId)
    .where('id', '<>', userId)
    .where(isKnown)
    .executeTakeFirst();
}
