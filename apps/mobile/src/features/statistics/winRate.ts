import type { MatchCounts } from '@card-table/protocol';

/** Returns a value from 0 to 1, and 0 without a match. */
export function getWinRate({ matchCount, winCount }: MatchCounts): number {
  return matchCount === 0 ? 0 : winCount / matchCount;
}
