export const STATISTICS_MODES = ['all', 'online', 'solo'] as const;
export type StatisticsMode = (typeof STATISTICS_MODES)[number];

export const STATISTICS_WEEK_COUNT = 12;

export interface MatchCounts {
  matchCount: number;
  winCount: number;
}

export interface WeekCounts extends MatchCounts {
  /** A Monday in the user's time zone, as `YYYY-MM-DD`. */
  startDate: string;
}

export interface MatchSummary extends MatchCounts {
  drawCount: number;
  /** Consecutive wins. A draw or a loss ends a streak. */
  currentStreak: number;
  bestStreak: number;
  /** Oldest first, ending with the current week. */
  weeks: WeekCounts[];
}

export interface GameSummary extends MatchSummary {
  gameId: string;
}

/** `GET /me/statistics?mode` */
export interface StatisticsResponse {
  overall: MatchSummary;
  /** Most played first. */
  games: GameSummary[];
}
