import type { LocalDate } from '@card-table/progression';
import { MAX_RANKED_MATCHES_PER_DAY, MAX_RANKED_MATCHES_PER_OPPONENT } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

interface RankingQuota {
  matchCount: number;
  opponentIds: string[];
}

const UNUSED_QUOTA: RankingQuota = { matchCount: 0, opponentIds: [] };

export function isWithinQuota(quota: RankingQuota, opponentIds: string[]): boolean {
  const countMatchesWith = (opponentId: string): number =>
    quota.opponentIds.filter((id) => id === opponentId).length;
  return (
    quota.matchCount < MAX_RANKED_MATCHES_PER_DAY &&
    opponentIds.every((id) => countMatchesWith(id) < MAX_RANKED_MATCHES_PER_OPPONENT)
  );
}

/**
 * Counts a match against the user's quota for `date`, and returns false when it does not fit. A
 * user has one seat at most, so the caller's lock on the table serializes the read and the write.
 */
export async function consumeQuota(
  transaction: Database,
  userId: string,
  opponentIds: string[],
  date: LocalDate,
): Promise<boolean> {
  const storedQuota = await transaction
    .selectFrom('ranking_quotas')
    .select(['match_count as matchCount', 'opponent_ids as opponentIds'])
    .where('user_id', '=', userId)
    .where(sql<boolean>`date = ${date}`)
    .executeTakeFirst();
  const quota = storedQuota ?? UNUSED_QUOTA;
  if (!isWithinQuota(quota, opponentIds)) return false;

  const values = {
    date,
    match_count: quota.matchCount + 1,
    opponent_ids: [...quota.opponentIds, ...opponentIds],
  };
  await transaction
    .insertInto('ranking_quotas')
    .values({ user_id: userId, ...values })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(values))
    .execute();
  return true;
}
