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

/** Lists the open tables at which an active session of the user is a display. */
export async function listDisplayTableIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('table_displays')
    .innerJoin('sessions', 'sessions.id', 'session_id')
    .innerJoin('tables', 'tables.id', 'table_id')
    .select('tables.id')
    .distinct()
    .where('user_id', '=', userId)
    .where('revoked_at', 'is', null)
    .where('status', '<>', 'closed')
    .execute();
  return rows.map((row) => row.id);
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
