import type { CustomGame, GameReportReason, LiveGameStatus } from './customGames';
import type { PlayerReportReason } from './friends';
import type { Player } from './table';

export const REJECT_REASON_MAX_LENGTH = 300;
export const QUEUE_PAGE_SIZE = 20;
/** A queue entry carries only its latest reports. */
export const MAX_LISTED_REPORT_COUNT = 10;

/** A page of a list. Pass `nextCursor` as `?cursor=`; it is null on the last page. */
export interface Page<Entry> {
  entries: Entry[];
  nextCursor: string | null;
}

export interface ListedReport<Reason> {
  reason: Reason;
  note: string;
  /** ISO 8601. */
  createdAt: string;
}

/**
 * An entry of `GET /moderation/reviews` and `/game-reports` (oldest first) and `/hidden-games`
 * (newest first), and the response of `GET /moderation/games/:id?version=`.
 */
export interface ModeratedGame {
  game: CustomGame;
  status: 'pending' | LiveGameStatus;
  /** ISO 8601. */
  submittedAt: string;
  /** An earlier version is live. */
  isUpdate: boolean;
  /** The caller wrote the game, and so cannot decide on it. */
  isOwn: boolean;
  /** The open reports. */
  reportCount: number;
  reports: ListedReport<GameReportReason>[];
}

export interface ListedPlayerReport extends ListedReport<PlayerReportReason> {
  /** The player's name at the time of the report. */
  reportedName: string;
}

/** `GET /moderation/player-reports`, oldest first. */
export interface ReportedPlayer {
  player: Player;
  isOwn: boolean;
  reportCount: number;
  reports: ListedPlayerReport[];
}

export const GAME_DECISIONS = ['approve', 'reject', 'hide', 'dismiss', 'restore'] as const;
export type GameDecision = (typeof GAME_DECISIONS)[number];

/** `POST /moderation/players/:id/:decision` */
export const PLAYER_DECISIONS = ['hide', 'dismiss'] as const;
export type PlayerDecision = (typeof PLAYER_DECISIONS)[number];

/** `POST /moderation/games/:id/:decision`. `reject` requires `reason`. */
export interface GameDecisionRequest {
  /** The version that the moderator saw. */
  version: number;
  reason?: string;
}

export type GameNoticeKind = 'gameApproved' | 'gameRejected' | 'gameHidden' | 'gameRestored';
export type NoticeKind = GameNoticeKind | 'nameReset';

/** The outcome of moderation, in the inbox of the user whom it concerns. */
export interface Notice {
  id: string;
  kind: NoticeKind;
  /** Null for `nameReset`. */
  game: { id: string; baseGameId: string } | null;
  /** The name of the game, or the player's name that was removed. */
  name: string;
  /** The moderator's words, for `gameRejected`. */
  reason: string | null;
  isRead: boolean;
  /** ISO 8601. */
  sentAt: string;
}

export interface NoticeEvent extends Pick<Notice, 'kind' | 'name'> {
  type: 'notice';
}

/** The `data` of a notice's notification. */
export interface NoticeReference {
  noticeId: string;
}

/** `POST /inbox/notices/read` */
export interface MarkNoticesReadRequest {
  noticeIds: string[];
}
