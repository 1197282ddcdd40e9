import { getItem, getSideIndex, getSideOutcome } from '@card-table/engine';
import type { Seat } from '@card-table/protocol';
import type { Database } from '../database/schema';
import type { MatchProgress } from './matchProgress';

/** Stores the result of a finished match, and one row for each player still in `seats`. */
export async function saveResults(
  transaction: Database,
  progress: MatchProgress,
  seats: Seat[],
): Promise<void> {
  const { matchId, match } = progress;
  const { scores, results, winningSideIndexes } = match;
  await transaction
    .updateTable('matches')
    .set({
      status: 'finished',
      scores,
      result: JSON.stringify({ rounds: results, winningSideIndexes }),
      ended_at: new Date(progress.savedAt),
    })
    .where('id', '=', matchId)
    .execute();

  const rows = seats.flatMap(({ index, player }) => {
    if (!player) return [];
    const sideIndex = getSideIndex(index, scores.length);
    const outcome = getSideOutcome(match, sideIndex);
    return [{ match_id: matchId, user_id: player.id, outcome, score: getItem(scores, sideIndex) }];
  });
  await transaction.insertInto('match_results').values(rows).execute();
}

export async function recordForfeit(
  transaction: Database,
  matchId: string,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto('match_results')
    .values({ match_id: matchId, user_id: userId, outcome: 'loss' })
    .execute();
}

export async function abandonMatch(
  transaction: Database,
  matchId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('matches')
    .set({ status: 'abandoned', ended_at: now })
    .where('id', '=', matchId)
    .execute();
}
