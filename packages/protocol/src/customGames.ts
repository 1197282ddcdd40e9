import { hashRules, type CustomRules, type LoggedMove } from '@card-table/engine';
import type { GameText } from './customGameText';
import type { Player } from './table';

/** Counts a user's games in every status. */
export const MAX_OWN_GAME_COUNT = 50;
export const MAX_PENDING_GAME_COUNT = 5;
/** The body limit of a submission, which holds a move log. */
export const MAX_SUBMISSION_BYTES = 2_097_152;
/** The longest that a submission, or the first table of a draft, waits for the check of its rules. */
export const MAX_RULES_CHECK_WAIT_MS = 25_000;

export const COMMUNITY_PAGE_SIZE = 24;
export const SEARCH_QUERY_MAX_LENGTH = 60;

export const GAME_REPORT_REASONS = ['offensive', 'broken', 'copyright', 'other'] as const;
export type GameReportReason = (typeof GAME_REPORT_REASONS)[number];
/** The number of reporters that hides a game until a moderator acts. */
export const HIDING_REPORTER_COUNT = 3;

/** What an author edits. */
export interface CustomGameContent extends GameText {
  rules: CustomRules;
}

export function isSameContent(first: CustomGameContent, second: CustomGameContent): boolean {
  const serializeContent = ({ name, notes, tips, rules }: CustomGameContent): string =>
    JSON.stringify([name, notes, tips, hashRules(rules)]);
  return serializeContent(first) === serializeContent(second);
}

/** One version of a custom game, with everything that playing or showing it takes. */
export interface CustomGame extends CustomGameContent {
  id: string;
  version: number;
  /** Null once the author has deleted their account. */
  author: Player | null;
}

export type LiveGameStatus = 'published' | 'hidden';
export type GameStatus = 'draft' | 'pending' | 'rejected' | LiveGameStatus;

/** The latest version of one of the caller's games. */
export interface OwnGame extends CustomGame {
  /** Increases with each save that changes the content. */
  revision: number;
  status: GameStatus;
  /** The moderator's words, while `status` is `rejected`. */
  rejectReason: string | null;
  /** The latest approved version, which an edit leaves in the catalog. It can be this one. */
  liveVersion: { version: number; status: LiveGameStatus } | null;
  /** ISO 8601. */
  updatedAt: string;
}

/** `GET /me/games`, last updated first. */
export interface OwnGamesResponse {
  games: OwnGame[];
}

/** `POST /me/games` creates or edits a game. Content that equals the stored one changes nothing. */
export interface SaveGameRequest extends CustomGameContent {
  /** A lowercase UUID that the client generates. */
  id: string;
  /** The `revision` that the edit started from, or null for a new game. */
  baseRevision: number | null;
}

/** `POST /me/games`, `POST /me/games/:id/submit`, `POST /me/games/:id/withdraw` */
export interface OwnGameResponse {
  game: OwnGame;
}

/** `POST /me/games/:id/withdraw` names the pending or the live version. */
export interface VersionReference {
  version: number;
}

/** A finished match of the draft, which the server replays. */
export interface TestMatch {
  /** `hashRules` of the `CustomRules` that were played. */
  rulesHash: string;
  seatCount: number;
  seed: string;
  nonces: (string | null)[];
  moves: LoggedMove[];
}

/** `POST /me/games/:id/submit` */
export interface SubmitGameRequest {
  testMatch: TestMatch;
}

/** An entry of the `Page` of `GET /community/games?query=&cursor=`, newest first. */
export interface CommunityGame extends CustomGame {
  /** ISO 8601, of this version. */
  publishedAt: string;
  isOwn: boolean;
  /** The caller has reported this version. */
  isReported: boolean;
}

/** `GET /community/games/:id` */
export interface CommunityGameResponse {
  game: CommunityGame;
}

/** `POST /community/games/:id/reports` */
export interface GameReportRequest extends VersionReference {
  reason: GameReportReason;
  note?: string;
}
