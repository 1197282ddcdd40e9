import type { LocalDate } from '@card-table/progression';
import type { ColumnType } from 'kysely';

export interface RankingRow {
  user_id: string;
  /** A season id, such as `2027-1`, or a game id. */
  board_key: string;
  points: number;
  match_count: number;
  win_count: number;
  /** When `points` last changed. */
  reached_at: Date;
}

/** The matches counted on the latest UTC day on which the user had one. */
export interface RankingQuotaRow {
  user_id: string;
  date: ColumnType<never, LocalDate, LocalDate>;
  match_count: number;
  /** Holds an id once for each counted match with that person. */
  opponent_ids: string[];
}
