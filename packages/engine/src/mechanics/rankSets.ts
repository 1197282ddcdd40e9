import { getRank, type Card } from '../cards/card';
import { groupBy } from '../collections/arrays';

export function isSingleRank(cards: readonly Card[]): boolean {
  return new Set(cards.map(getRank)).size === 1;
}

/** Splits `cards` into one list for each rank, in order of first appearance. */
export function listRankSets(cards: readonly Card[]): Card[][] {
  return [...groupBy(cards, getRank).values()];
}
