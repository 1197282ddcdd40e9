import type { CustomRules } from '@card-table/engine';
import type {
  GameDecision,
  GameReportReason,
  GameStatus,
  NoticeKind,
  PlayerDecision,
} from '@card-table/protocol';
import type { ColumnType, Generated } from 'kysely';

export type ModerationAction =
  `${GameDecision}Game` | `${PlayerDecision}Player` | 'grantRole' | 'revokeRole';

/** The identity of a game across its versions. Every change to a game first locks this row. */
interface CustomGameRow {
  id: string;
  author_id: string | null;
  /** A submitted version number is never given to other content. */
  last_version: Generated<number>;
  revision: Generated<number>;
  updated_at: Date;
}

/** A version. A game has at most one live (published, hidden) and one working version. */
export interface GameDefRow {
  game_id: string;
  version: number;
  base_id: string;
  name: string;
  search_text: string;
  min_players: number;
  max_players: number;
  rules: ColumnType<CustomRules, string, never>;
  table_notes: string;
  tips: string[];
  status: Generated<GameStatus>;
  reject_reason: string | null;
  /** The rules have passed the stall check. */
  is_simulated: Generated<boolean>;
  submitted_at: Date | null;
  published_at: Date | null;
  hidden_at: Date | null;
}

export interface GameReportRow {
  game_id: string;
  version: number;
  reporter_id: string;
  /** Set while a guest's report is open. */
  guest_network_hash: string | null;
  reason: GameReportReason;
  note: string;
  status: Generated<'open' | 'resolved'>;
  created_at: Date;
}

/** A display name that a moderator removed, and that its user cannot take again. */
interface RemovedNameRow {
  user_id: string;
  search_text: string;
}

export interface ModerationActionRow {
  id: Generated<string>;
  /** Null for the server command, and once the moderator's account is deleted. */
  moderator_id: string | null;
  action: ModerationAction;
  /** Not a foreign key, so that the entry outlives the game. */
  game_id: string | null;
  game_version: number | null;
  player_id: string | null;
  subject_name: string;
  reason: string | null;
  created_at: Date;
}

interface NoticeRow {
  id: Generated<string>;
  recipient_id: string;
  kind: NoticeKind;
  game_id: string | null;
  base_id: string | null;
  name: string;
  reason: string | null;
  is_read: Generated<boolean>;
  sent_at: Date;
}

export interface CustomGameTables {
  custom_games: CustomGameRow;
  game_defs: GameDefRow;
  game_reports: GameReportRow;
  removed_names: RemovedNameRow;
  moderation_actions: ModerationActionRow;
  notices: NoticeRow;
}
