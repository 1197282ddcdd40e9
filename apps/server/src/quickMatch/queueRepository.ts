import { QUICK_MATCH_ENTRY_TIMEOUT_MS } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { QueueEntry } from './planGroups';

/** Renewing a live entry for the same game keeps its `queued_at`. */
export async function upsertEntry(
  database: Database,
  userId: string,
  gameId: string | null,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + QUICK_MATCH_ENTRY_TIMEOUT_MS);
  await sql`
    insert into quick_match_entries as entry (user_id, game_id, queued_at, expires_at)
    values (${userId}, ${gameId}, ${now}, ${expiresAt})
    on conflict (user_id) do update set
      game_id = excluded.game_id,
      expires_at = excluded.expires_at,
      queued_at = case
        when entry.game_id is not distinct from excluded.game_id and entry.expires_at > ${now}
        then entry.queued_at
        else excluded.queued_at
      end
  `.execute(database);
}

export async function deleteEntries(database: Database, userIds: string[]): Promise<void> {
  await database.deleteFrom('quick_match_entries').where('user_id', 'in', userIds).execute();
}

/** Deletes the expired entries and those of players in a match. It never waits for a lock. */
export async function deleteStaleEntries(database: Database, now: Date): Promise<void> {
  await sql`
    delete from quick_match_entries where user_id in (
      select user_id from quick_match_entries as entry
      where expires_at <= ${now} or exists (
        select from seats join tables on tables.id = seats.table_id
        where seats.user_id = entry.user_id and status = 'playing'
      )
      for update skip locked
    )
  `.execute(database);
}

export function listEntries(database: Database, now: Date): Promise<QueueEntry[]> {
  const blockedUserIds = sql<string[]>`array(
    select blocked_id::text from blocks where blocker_id = users.id
  )`;
  return database
    .selectFrom('quick_match_entries')
    .innerJoin('users', 'users.id', 'user_id')
    .select([
      'user_id as userId',
      'avatar_id as avatarId',
      'game_id as gameId',
      'queued_at as queuedAt',
      blockedUserIds.as('blockedUserIds'),
    ])
    .where('expires_at', '>', now)
    .execute();
}

/** Locks the users, then their entries. Returns false if an entry was deleted or changed. */
export async function lockEntries(transaction: Database, entries: QueueEntry[]): Promise<boolean> {
  const userIds = entries.map((entry) => entry.userId);
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const rows = await transaction
    .selectFrom('quick_match_entries')
    .select(['user_id', 'game_id'])
    .where('user_id', 'in', userIds)
    .forUpdate()
    .execute();
  return entries.every(({ userId, gameId }) =>
    rows.some((row) => row.user_id === userId && row.game_id === gameId),
  );
}
