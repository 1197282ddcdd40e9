import { sql } from 'kysely';
import type { Database } from '../database/schema';

/** Returns false if the process had no row: it is new, or another process has deleted it. */
export async function saveProcessHeartbeat(
  database: Database,
  processId: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('server_processes')
    .set({ heartbeat_at: now })
    .where('id', '=', processId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return true;
  await database
    .insertInto('server_processes')
    .values({ id: processId, heartbeat_at: now })
    .execute();
  return false;
}

/** Deletes the processes with no heartbeat after `cutoff`. Returns the users who were on them. */
export async function deleteExpiredProcesses(database: Database, cutoff: Date): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    with expired as (delete from server_processes where heartbeat_at <= ${cutoff} returning id)
    select distinct user_id from online_users where process_id in (select id from expired)
  `.execute(database);
  return rows.map((row) => row.user_id);
}

/** Skips a deleted user, and a deleted process, whose next heartbeat saves all of its users. */
export async function saveOnlineUsers(
  database: Database,
  processId: string,
  { onlineIds, offlineIds }: { onlineIds: string[]; offlineIds: string[] },
): Promise<void> {
  await sql`
    with deleted as (
      delete from online_users
      where process_id = ${processId} and user_id = any(${offlineIds}::uuid[])
    )
    insert into online_users (process_id, user_id)
    select server_processes.id, users.id from server_processes, users
    where server_processes.id = ${processId} and users.id = any(${onlineIds}::uuid[])
    on conflict do nothing
  `.execute(database);
}

/** Returns those of `userIds` who have a socket on any process. */
export async function findOnlineUserIds(
  database: Database,
  userIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from online_users where user_id = any(${userIds}::uuid[])
  `.execute(database);
  return new Set(rows.map((row) => row.user_id));
}

export async function listFriendPairs(
  database: Database,
  userIds: string[],
): Promise<{ userId: string; friendId: string }[]> {
  const { rows } = await sql<{ userId: string; friendId: string }>`
    select user_a as "userId", user_b as "friendId" from friendships
    where user_a = any(${userIds}::uuid[]) and status = 'accepted'
    union all
    select user_b, user_a from friendships
    where user_b = any(${userIds}::uuid[]) and status = 'accepted'
  `.execute(database);
  return rows;
}
