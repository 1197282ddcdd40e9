import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { SeatReference } from '../tables/tableQueries';

/**
 * `connected` and `waiting`: seats and waiting players marked connected. `inPlay`: disconnected
 * seats in a match that no bot plays for yet. `hosting`: disconnected hosts of tables that have a
 * connected player. The last two leave out a table that is paused, or was resumed after the cutoff.
 */
export type AbsenceScope = 'connected' | 'waiting' | 'inPlay' | 'hosting';

const HAS_CONNECTED_PLAYER = sql<boolean>`exists (
  select from seats as other where other.table_id = tables.id and other.is_connected
)`;

function listAbsentWaitingPlayers(
  database: Database,
  cutoff: Date,
  tableId?: string,
): Promise<SeatReference[]> {
  let query = database
    .selectFrom('waiting_players')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['table_id as tableId', 'user_id as userId'])
    .where('last_seen_at', '<=', cutoff)
    .where('is_connected', '=', true);
  if (tableId !== undefined) query = query.where('table_id', '=', tableId);
  return query.execute();
}

/** Lists the players last seen at or before `cutoff`, optionally only those at `tableId`. */
export function listAbsentPlayers(
  database: Database,
  scope: AbsenceScope,
  cutoff: Date,
  tableId?: string,
): Promise<SeatReference[]> {
  if (scope === 'waiting') return listAbsentWaitingPlayers(database, cutoff, tableId);
  let query = database
    .selectFrom('seats')
    .innerJoin('tables', 'tables.id', 'seats.table_id')
    .innerJoin('users', 'users.id', 'seats.user_id')
    .select(['tables.id as tableId', 'users.id as userId'])
    .where('last_seen_at', '<=', cutoff)
    .where('is_connected', '=', scope === 'connected');
  if (scope !== 'connected') {
    query = query
      .where('paused_at', 'is', null)
      .where((row) => row('resumed_at', 'is', null).or('resumed_at', '<=', cutoff));
  }
  if (scope === 'inPlay')
    query = query.where('status', '=', 'playing').where('bot_level', 'is', null);
  if (scope === 'hosting') {
    query = query
      .whereRef('host_id', '=', 'users.id')
      .where(HAS_CONNECTED_PLAYER)
      // A lobby's host is often sharing the link in another app, so activity restarts the timeout.
      .where((row) => row('status', '<>', 'lobby').or('last_activity_at', '<=', cutoff));
  }
  if (tableId !== undefined) query = query.where('tables.id', '=', tableId);
  return query.execute();
}

/**
 * Lists the open tables with no player action after `cutoff`, optionally only `tableId`. A paused
 * table is listed only if its pause began by `pausedCutoff`.
 */
export async function listIdleTableIds(
  database: Database,
  { cutoff, pausedCutoff }: { cutoff: Date; pausedCutoff: Date },
  tableId?: string,
): Promise<string[]> {
  let query = database
    .selectFrom('tables')
    .select('id')
    .where('status', '<>', sql.lit('closed' as const))
    .where('last_activity_at', '<=', cutoff)
    .where((row) => row('paused_at', 'is', null).or('paused_at', '<=', pausedCutoff))
    .where((tables) =>
      tables.not(
        tables.exists(
          tables
            .selectFrom('moves')
            .select('seq')
            .whereRef('moves.match_id', '=', 'tables.match_id')
            .where('source', '=', 'player')
            .where('moves.created_at', '>', cutoff),
        ),
      ),
    );
  if (tableId !== undefined) query = query.where('id', '=', tableId);
  return (await query.execute()).map((row) => row.id);
}
