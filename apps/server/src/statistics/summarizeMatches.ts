import { sortBy } from '@card-table/engine';
import {
  getDayStartTime,
  getLocalDate,
  listWeekStarts,
  type LocalDate,
} from '@card-table/progression';
import {
  STATISTICS_WEEK_COUNT,
  type MatchCounts,
  type MatchSummary,
  type StatisticsResponse,
} from '@card-table/protocol';
import type { MatchOutcome } from '../database/schema';

export interface PlayedMatch {
  gameId: string;
  outcome: MatchOutcome;
  /** Epoch milliseconds. */
  playedAt: number;
}

interface Week {
  startDate: LocalDate;
  startTime: number;
}

function listWeeks(now: number, timeZone: string): Week[] {
  return listWeekStarts(getLocalDate(now, timeZone), STATISTICS_WEEK_COUNT).map((startDate) => ({
    startDate,
    startTime: getDayStartTime(startDate, timeZone),
  }));
}

function countMatches(matches: PlayedMatch[]): MatchCounts {
  const winCount = matches.filter(({ outcome }) => outcome === 'win').length;
  return { matchCount: matches.length, winCount };
}

function countStreaks(matches: PlayedMatch[]): Pick<MatchSummary, 'currentStreak' | 'bestStreak'> {
  let currentStreak = 0;
  let bestStreak = 0;
  for (const { outcome } of matches) {
    currentStreak = outcome === 'win' ? currentStreak + 1 : 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}

function createSummary(matches: PlayedMatch[], weeks: Week[]): MatchSummary {
  return {
    ...countMatches(matches),
    ...countStreaks(matches),
    drawCount: matches.filter(({ outcome }) => outcome === 'draw').length,
    weeks: weeks.map(({ startDate, startTime }, index) => {
      const endTime = weeks[index + 1]?.startTime ?? Infinity;
      const weekMatches = matches.filter(
        ({ playedAt }) => playedAt >= startTime && playedAt < endTime,
      );
      return { startDate, ...countMatches(weekMatches) };
    }),
  };
}

/** `matches` may be in any order. Weeks start on Monday in `timeZone`. */
export function summarizeMatches(
  matches: PlayedMatch[],
  now: number,
  timeZone: string,
): StatisticsResponse {
  const weeks = listWeeks(now, timeZone);
  const orderedMatches = sortBy(matches, ({ playedAt }) => playedAt);
  const gameIds = new Set(orderedMatches.map(({ gameId }) => gameId));
  const games = [...gameIds].map((gameId) => {
    const gameMatches = orderedMatches.filter((match) => match.gameId === gameId);
    return { gameId, ...createSummary(gameMatches, weeks) };
  });
  return {
    overall: createSummary(orderedMatches, weeks),
    games: sortBy(games, ({ matchCount }) => -matchCount),
  };
}
