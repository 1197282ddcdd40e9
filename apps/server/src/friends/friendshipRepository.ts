import type { Friend, FriendshipStatus, Player } from '@card-table/protocol';
import { sql, type RawBuilder } from 'kysely';
import { acquireAdvisoryLock } from '../advisoryLock';
import type { Database } from '../database/schema';

interface Friendship {
  id: string;
  requesterId: string;
  status: FriendshipStatus;
}

/** A friendship as one of its two users sees it. */
interface FriendshipView extends Pick<Friend, 'headToHead'> {
  player: Player;
  status: FriendshipStatus;
  isRequester: boolean;
}

function matchPair(userId: string, otherUserId: string): RawBuilder<boolean> {
  return sql`(user_a, user_b) in ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))`;
}

/** Runs `work` in a transaction that excludes other changes to the pair's friendship and blocks. */
export function runWithPairLock<Result>(
  database: Database,
  userIds: [string, string],
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const key = [...userIds].sort().join(':');
  return database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, key);
    return work(transaction);
  });
}

export function findFriendship(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<Friendship | undefined> {
  return database
    .selectFrom('friendships')
    .select(['id', 'user_a as requesterId', 'status'])
    .where(matchPair(userId, otherUserId))
    .executeTakeFirst();
}

/** Never true for two users of whom one has blocked the other. */
export async function areFriends(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  return (await findFriendship(database, userId, otherUserId))?.status === 'accepted';
}

/** Lists the user's friendships and requests, newest first. */
export async function listFriendships(
  database: Database,
  userId: string,
): Promise<FriendshipView[]> {
  const rows = await database
    .selectFrom('friendships')
    .innerJoin('users', (join) =>
      join.on('users.id', '=', sql`case when user_a = ${userId} then user_b else user_a end`),
    )
    .select(['users.id', 'display_name', 'avatar_id'])
    .select(['user_a', 'status', 'wins_a', 'wins_b', 'streak_a'])
    .where((where) => where('user_a', '=', userId).or('user_b', '=', userId))
    .orderBy('friendships.created_at', 'desc')
    .execute();
  return rows.map((row) => {
    const isRequester = row.user_a === userId;
    return {
      player: { id: row.id, displayName: row.display_name, avatarId: row.avatar_id },
      status: row.status,
      isRequester,
      headToHead: isRequester
        ? { winCount: row.wins_a, lossCount: row.wins_b, streak: row.streak_a }
        : { winCount: row.wins_b, lossCount: row.wins_a, streak: -row.streak_a },
    };
  });
}

export async function insertRequest(
  database: Database,
  requesterId: string,
  recipientId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('friendships')
    .values({ user_a: requesterId, user_b: recipientId, created_at: now })
    .execute();
}

export async function acceptFriendship(database: Database, friendshipId: string): Promise<void> {
  await database
    .updateTable('friendships')
    .set({ status: 'accepted' })
    .where('id', '=', friendshipId)
    .execute();
}

export async function deleteFriendship(database: Database, friendshipId: string): Promise<void> {
  await database.deleteFrom('friendships').where('id', '=', friendshipId).execute();
}

/** Locks the friendships between any two of `userIds`, in an order that cannot deadlock. */
export function lockFriendshipsAmong(
  transaction: Database,
  userIds: string[],
): Promise<{ id: string; userA: string; userB: string }[]> {
  return transaction
    .selectFrom('friendships')
    .select(['id', 'user_a as userA', 'user_b as userB'])
    .where('user_a', 'in', userIds)
    .where('user_b', 'in', userIds)
    .where('status', '=', 'accepted')
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function recordWin(
  database: Database,
  friendshipId: string,
  winnerId: string,
): Promise<void> {
  await database
    .updateTable('friendships')
    .set({
      wins_a: sql`wins_a + (user_a = ${winnerId})::integer`,
      wins_b: sql`wins_b + (user_b = ${winnerId})::integer`,
      streak_a: sql`case when user_a = ${winnerId}
        then greatest(streak_a, 0) + 1 else least(streak_a, 0) - 1 end`,
    })
    .where('id', '=', friendshipId)
    .execute();
}
