import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import type { PlayedMatch } from './summarizeMatches';

/** pg takes several times longer to parse a timestamp than a number. */
function toEpochMs(timestamp: RawBuilder<unknown>): RawBuilder<number> {
  return sql`date_part('epoch', ${timestamp}) * 1000`;
}

/** A match that the user left has no score and may still be running, so it is dated by its start. */
export function listOnlineMatches(database: Database, userId: string): Promise<PlayedMatch[]> {
  return database
    .selectFrom('match_results')
    .innerJoin('matches', 'matches.id', 'match_id')
    .select(['game_id as gameId', 'outcome'])
    .select(
      toEpochMs(sql`case when score is null then created_at else ended_at end`).as('playedAt'),
    )
    .where('user_id', '=', userId)
    .execute();
}

/** Lists the solo matches that the account's devices have reported. */
export function listSoloMatches(database: Database, userId: string): Promise<PlayedMatch[]> {
  return database
    .selectFrom('activity_events')
    .select(['game_id as gameId', 'outcome', toEpochMs(sql`occurred_at`).as('playedAt')])
    .where('user_id', '=', userId)
    .where('kind', '=', 'matchFinished')
    .where('is_online', '=', false)
    .$narrowType<{ gameId: NotNull; outcome: NotNull }>()
    .execute();
}

/** A user without synced progress, such as a guest, is in UTC. */
export async function getTimeZone(database: Database, userId: string): Promise<string> {
  const row = await database
    .selectFrom('progress')
    .select('time_zone')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.time_zone ?? 'UTC';
}
