import type { CompletedTrick } from '../src/mechanics/tricks';
import { parseCards } from './createTestRound';

/** Creates the tricks of a scoring test, in the order played, from `[winnerIndex, cards]`. */
export function createWonTricks(tricks: readonly [number, string][]): CompletedTrick[] {
  return tricks.map(([winnerIndex, text]) => ({
    seatIndexes: [],
    cards: parseCards(text),
    winnerIndex,
  }));
}
