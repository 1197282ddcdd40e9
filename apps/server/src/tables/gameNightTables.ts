import type { MatchClock } from '@card-table/engine';
import type { CustomGame, SeatRequest } from '@card-table/protocol';
import type { ColumnType, Generated } from 'kysely';

/** Read as a parsed value, and written as JSON text or null. */
type OptionalJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

/** The timers of a match at a pause or a resume. They stand until a move follows `seq`. */
export interface SavedClock {
  seq: number;
  clock: MatchClock;
  savedAt: number;
}

/** Further columns of `tables`. */
export interface GameNightColumns {
  is_quick_match: Generated<boolean>;
  house_rule_set_name: string | null;
  custom_game: OptionalJson<CustomGame>;
  paused_at: Date | null;
  paused_by_seat_index: number | null;
  resumed_at: Date | null;
  saved_clock: OptionalJson<SavedClock>;
}

interface WaitingPlayerRow {
  table_id: string;
  position: number;
  user_id: string;
  is_connected: boolean;
  seat_request: OptionalJson<SeatRequest>;
}

interface TableDisplayRow {
  id: string;
  table_id: string;
  session_id: string;
  is_approved: boolean;
  created_at: Generated<Date>;
}

interface RemovedPlayerRow {
  table_id: string;
  user_id: string;
}

export interface GameNightTables {
  waiting_players: WaitingPlayerRow;
  table_displays: TableDisplayRow;
  removed_players: RemovedPlayerRow;
}
