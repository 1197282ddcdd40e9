import type { ActiveTable } from '@card-table/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

export interface SeatReference {
  tableId: string;
  userId: string;
}

/** The seated players and the waiting ones. A user is in at most one row. */
const MEMBERS = sql<{ table_id: string; user_id: string; is_connected: boolean }>`(
  select table_id, user_id, is_connected from seats
  union all
  select table_id, user_id, is_connected from waiting_players
)`.as('members');

const ACTIVE_TABLE_COLUMNS = [
  'tables.id',
  'code',
  'game_id as gameId',
  'status',
  sql<string | null>`custom_game ->> 'name'`.as('customGameName'),
] as const;

/** Finds the table where the user sits or waits. */
export function findActiveTable(
  database: Database,
  userId: string,
): Promise<ActiveTable | undefined> {
  return database
    .selectFrom(MEMBERS)
    .innerJoin('tables', 'tables.id', 'members.table_id')
    .select(ACTIVE_TABLE_COLUMNS)
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

/** Finds the table where the user has a seat in a match in progress. */
export async function findPlayingTableId(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('seats')
    .innerJoin('tables', 'tables.id', 'table_id')
    .select('id')
    .where('user_id', '=', userId)
    .where('status', '=', 'playing')
    .executeTakeFirst();
  return row?.id;
}

/** Finds the open table that the session last joined as a display. */
export function findDisplayTable(
  database: Database,
  sessionId: string,
): Promise<ActiveTable | undefined> {
  return database
    .selectFrom('table_displays')
    .innerJoin('tables', 'tables.id', 'table_id')
    .select(ACTIVE_TABLE_COLUMNS)
    .where('session_id', '=', sessionId)
    .where('status', '<>', 'closed')
    .orderBy('table_displays.created_at', 'desc')
    .executeTakeFirst();
}

export async function findOpenTableId(
  database: Database,
  code: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('tables')
    .select('id')
    .where('code', '=', code)
    .where('status', '<>', sql.lit('closed' as const))
    .executeTakeFirst();
  return row?.id;
}

/**
 * `connected`: seats marked connected. `inPlay`: disconnected seats in a match that no bot plays
 * for yet. `hosting`: disconnected hosts of tables that have a connected player. The last two
 * leave out a table that is paused, or was resumed after the cutoff.
 */
export type AbsenceScope = 'connected' | 'inPlay' | 'hosting';

const HAS_CONNECTED_PLAYER = sql<boolean>`exists (
  select from seats as other where other.table_id = tables.id and other.is_connected
)`;

/** Lists the players last seen at or before `cutoff`, optionally only those at `tableId`. */
export function listAbsentPlayers(
  database: Database,
  scope: AbsenceScope,
  cutoff: Date,
  tableId?: string,
): Promise<SeatReference[]> {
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
