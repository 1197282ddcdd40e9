import { getSeason, getUtcDate } from '@card-table/progression';
import { RANKING_POINTS, type TableView } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database, MatchOutcome } from '../database/schema';
import type { MatchProgress } from '../matches/matchProgress';
import { consumeQuota } from './rankingQuota';

interface Starter {
  userId: string;
  isGuest: boolean;
  outcome: MatchOutcome;
  /** Null for a player who left the match. */
  score: number | null;
}

/** Lists the people who were dealt in, without those who took over a bot's seat. */
function listStarters(database: Database, matchId: string): Promise<Starter[]> {
  return database
    .selectFrom('match_seats as seats')
    .innerJoin('users', 'users.id', 'seats.user_id')
    .innerJoin('match_results as results', (join) =>
      join
        .onRef('results.match_id', '=', 'seats.match_id')
        .onRef('results.user_id', '=', 'users.id'),
    )
    .select(['users.id as userId', 'is_guest as isGuest', 'outcome', 'score'])
    .where('seats.match_id', '=', matchId)
    .where('takeover_number', '=', 0)
    .execute();
}

async function addResult(
  database: Database,
  { userId, outcome }: Starter,
  boardKeys: string[],
  now: Date,
): Promise<void> {
  const rows = boardKeys.map((boardKey) => ({
    user_id: userId,
    board_key: boardKey,
    points: RANKING_POINTS[outcome],
    match_count: 1,
    win_count: outcome === 'win' ? 1 : 0,
    reached_at: now,
  }));
  await database
    .insertInto('rankings')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'board_key']).doUpdateSet({
        points: sql`rankings.points + excluded.points`,
        match_count: sql`rankings.match_count + 1`,
        win_count: sql`rankings.win_count + excluded.win_count`,
        reached_at: now,
      }),
    )
    .execute();
}

/**
 * The only writer of the leaderboards. It runs after the results are saved, in the transaction of
 * the final move, which commits once per match.
 */
export async function recordRankings(
  transaction: Database,
  { gameId, customGame }: Pick<TableView, 'gameId' | 'customGame'>,
  { matchId, savedAt }: Pick<MatchProgress, 'matchId' | 'savedAt'>,
): Promise<void> {
  if (customGame) return;
  const starters = await listStarters(transaction, matchId);
  if (starters.length < 2) return;

  const date = getUtcDate(savedAt);
  const boardKeys = [getSeason(date).id, gameId];
  for (const starter of starters) {
    if (starter.isGuest || starter.score === null) continue;
    const opponentIds = starters.filter((other) => other !== starter).map(({ userId }) => userId);
    const isCounted = await consumeQuota(transaction, starter.userId, opponentIds, date);
    if (isCounted) await addResult(transaction, starter, boardKeys, new Date(savedAt));
  }
}
