import { createRange } from '../src/collections/arrays';
import type { CompletedTrick } from '../src/mechanics/tricks';

/** Returns tricks without cards, of which each seat has won as many as `trickCounts` says. */
export function createCompletedTricks(trickCounts: readonly number[]): CompletedTrick[] {
  return trickCounts.flatMap((trickCount, winnerIndex) =>
    createRange(trickCount).map(() => ({ seatIndexes: [], cards: [], winnerIndex })),
  );
}
