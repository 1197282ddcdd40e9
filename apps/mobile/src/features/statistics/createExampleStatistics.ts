import { getItem } from '@card-table/engine';
import { listWeekStarts, type LocalDate } from '@card-table/progression';
import type { MatchSummary, StatisticsResponse } from '@card-table/protocol';

/** The wins and matches of each week of the example. */
const EXAMPLE_WEEKS = [
  [1, 4],
  [2, 6],
  [2, 5],
  [4, 9],
  [3, 7],
  [5, 10],
  [4, 6],
  [6, 11],
  [5, 8],
  [8, 12],
  [7, 10],
  [9, 12],
] as const;

export function createExampleStatistics(today: LocalDate): StatisticsResponse {
  const weeks = listWeekStarts(today, EXAMPLE_WEEKS.length).map((startDate, index) => {
    const [winCount, matchCount] = getItem(EXAMPLE_WEEKS, index);
    return { startDate, winCount, matchCount };
  });
  const overall: MatchSummary = {
    matchCount: 100,
    winCount: 56,
    drawCount: 0,
    currentStreak: 4,
    bestStreak: 7,
    weeks,
  };
  const games = [
    { ...overall, gameId: 'belote', matchCount: 48, winCount: 31 },
    { ...overall, gameId: 'hearts', matchCount: 32, winCount: 14, bestStreak: 3 },
    { ...overall, gameId: 'rummy', matchCount: 20, winCount: 11, bestStreak: 4 },
  ];
  return { overall, games };
}
