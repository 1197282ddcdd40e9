import { sql } from 'kysely';
import type { Database } from '../database/schema';

interface MatchSeat {
  seatIndex: number;
  /** The user held the seat when the match finished. */
  hasFinished: boolean;
}

/** Finds the seat that the user holds or held in the match, from its start or by a takeover. */
export function findMatchSeat(
  database: Database,
  matchId: string,
  userId: string,
): Promise<MatchSeat | undefined> {
  // A forfeit has no score.
  const hasFinished = sql<boolean>`exists (
    select from match_results
    where match_id = ${matchId} and user_id = ${userId} and score is not null
  )`;
  return database
    .selectFrom('match_seats')
    .select(['seat_index as seatIndex', hasFinished.as('hasFinished')])
    .where('match_id', '=', matchId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

/** The rows of the seat's earlier holders stay. The caller holds the table's lock. */
export async function insertTakeover(
  database: Database,
  matchId: string,
  seatIndex: number,
  userId: string,
): Promise<void> {
  const takeoverNumber = sql<number>`(
    select count(*) from match_seats where match_id = ${matchId} and seat_index = ${seatIndex}
  )`;
  await database
    .insertInto('match_seats')
    .values({
      match_id: matchId,
      seat_index: seatIndex,
      user_id: userId,
      takeover_number: takeoverNumber,
    })
    .execute();
}
