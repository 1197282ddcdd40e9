import { groupBy } from '@card-table/engine';
import {
  HISTORY_PAGE_SIZE,
  type HistoryResponse,
  type PastMatch,
  type PastSeat,
} from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

/** Returns who started each of `matchIds`, in seat order. */
export async function loadPastSeats(
  database: Database,
  matchIds: string[],
): Promise<Map<string, PastSeat[]>> {
  const rows = await database
    .selectFrom('match_seats')
    .leftJoin('users', 'users.id', 'match_seats.user_id')
    .select(['match_id', 'bot_level', 'display_name', 'avatar_id'])
    .where('match_id', '=', sql<string>`any(${matchIds})`)
    .where('takeover_number', '=', 0)
    .orderBy('seat_index')
    .execute();
  const toSeat = (row: (typeof rows)[number]): PastSeat => {
    const { display_name: displayName, avatar_id: avatarId } = row;
    const profile = displayName !== null && avatarId !== null ? { displayName, avatarId } : null;
    return { profile, botLevel: row.bot_level };
  };
  const groups = [...groupBy(rows, (row) => row.match_id)];
  return new Map(groups.map(([matchId, seatRows]) => [matchId, seatRows.map(toSeat)]));
}

/** Lists the finished matches of `userId` that are older than `beforeMatchId`. */
export async function listPastMatches(
  database: Database,
  userId: string,
  beforeMatchId: string | undefined,
): Promise<HistoryResponse> {
  const rows = await database
    .selectFrom('match_results as results')
    // The limit keeps this a look-up for each result, so that the scan ends with the page.
    .innerJoinLateral(
      (row) =>
        row
          .selectFrom('matches')
          .select(['id', 'game_id', 'custom_game_name', 'scores', 'ended_at', 'status'])
          .whereRef('id', '=', 'results.match_id')
          .limit(1)
          .as('matches'),
      (join) => join.onTrue(),
    )
    .innerJoinLateral(
      (row) =>
        row
          .selectFrom('match_seats')
          .select('seat_index')
          .whereRef('match_id', '=', 'results.match_id')
          .whereRef('user_id', '=', 'results.user_id')
          .limit(1)
          .as('seats'),
      (join) => join.onTrue(),
    )
    .select(['matches.id', 'matches.game_id', 'matches.custom_game_name', 'matches.scores'])
    .select(['matches.ended_at', 'results.outcome', 'results.score', 'seats.seat_index'])
    .where('results.user_id', '=', userId)
    .where('matches.status', '=', 'finished')
    .$if(beforeMatchId !== undefined, (query) =>
      query.where(
        sql<boolean>`(results.recorded_at, results.match_id) < (
          select recorded_at, match_id from match_results
          where user_id = ${userId} and match_id = ${beforeMatchId})`,
      ),
    )
    .orderBy('results.recorded_at', 'desc')
    .orderBy('results.match_id', 'desc')
    .limit(HISTORY_PAGE_SIZE + 1)
    .$narrowType<{ ended_at: Date; scores: number[] }>()
    .execute();

  const pageRows = rows.slice(0, HISTORY_PAGE_SIZE);
  const seatsByMatch = await loadPastSeats(
    database,
    pageRows.map(({ id }) => id),
  );
  const matches = pageRows.map((row): PastMatch => ({
    id: row.id,
    gameId: row.game_id,
    customGameName: row.custom_game_name,
    endedAt: row.ended_at.toISOString(),
    // Only a player who left has no score.
    outcome: row.score === null ? 'forfeit' : row.outcome,
    seatIndex: row.seat_index,
    seats: seatsByMatch.get(row.id) ?? [],
    scores: row.scores,
  }));
  return { matches, hasMore: rows.length > HISTORY_PAGE_SIZE };
}
