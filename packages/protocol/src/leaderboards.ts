import type { Player } from './table';

/** The board id of the current season. Every other board id is a game id. */
export const SEASON_BOARD_ID = 'season';

export const LEADERBOARD_SCOPES = ['global', 'friends'] as const;
export type LeaderboardScope = (typeof LEADERBOARD_SCOPES)[number];

export const LEADERBOARD_PAGE_SIZE = 50;

/** What a counted match adds to its season's board and to its game's. */
export const RANKING_POINTS = { win: 10, draw: 5, loss: 2 } as const;
/** Per UTC day: the counted matches with any one person, and in all. */
export const MAX_RANKED_MATCHES_PER_OPPONENT = 5;
export const MAX_RANKED_MATCHES_PER_DAY = 20;

export interface LeaderboardEntry {
  /** From 1. Among equal points, whoever reached them first ranks higher. */
  rank: number;
  player: Player;
  points: number;
  matchCount: number;
  winCount: number;
}

/** `GET /leaderboards/:id?scope&offset` */
export interface LeaderboardResponse {
  entries: LeaderboardEntry[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** `GET /leaderboards/:id/me?scope` */
export interface OwnRankResponse {
  /** The id of the current season, such as `2027-1`. */
  seasonId: string;
  /** Null before the user's first counted match on this board. */
  entry: LeaderboardEntry | null;
}
