import type { Player, Profile } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { ApiError } from '../http/ApiError';

export const PLAYER_COLUMNS = [
  'users.id',
  'display_name as displayName',
  'avatar_id as avatarId',
] as const;

/** The same columns as one JSON value, for a query that joins `users`. */
export const PLAYER_JSON = sql<Player>`json_build_object(
  'id', users.id, 'displayName', display_name, 'avatarId', avatar_id
)`;

export function insertGuest(database: Database, profile: Profile, now: Date): Promise<Player> {
  return database
    .insertInto('users')
    .values({
      display_name: profile.displayName,
      avatar_id: profile.avatarId,
      created_at: now,
      last_seen_at: now,
    })
    .returning(PLAYER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function getPlayer(database: Database, userId: string): Promise<Player> {
  return database
    .selectFrom('users')
    .select(PLAYER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Records the user as present. In a transaction, this also locks the user's row. */
export function markPlayerSeen(database: Database, userId: string, now: Date): Promise<Player> {
  return database
    .updateTable('users')
    .set({ last_seen_at: now })
    .where('id', '=', userId)
    .returning(PLAYER_COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
}

export function updateProfile(
  database: Database,
  userId: string,
  profile: Profile,
): Promise<Player> {
  return database
    .updateTable('users')
    .set({ display_name: profile.displayName, avatar_id: profile.avatarId })
    .where('id', '=', userId)
    .returning(PLAYER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateLastSeenTimes(
  database: Database,
  timesByUserId: Map<string, Date>,
): Promise<void> {
  const userIds = [...timesByUserId.keys()];
  const times = [...timesByUserId.values()];
  // Locking in id order keeps two processes with users in common from a deadlock.
  await sql`
    update users set last_seen_at = greatest(users.last_seen_at, batch.seen_at)
    from (
      select id, seen_at from users
      join unnest(${userIds}::uuid[], ${times}::timestamptz[]) as seen (id, seen_at) using (id)
      order by id for no key update of users
    ) as batch
    where users.id = batch.id
  `.execute(database);
}
