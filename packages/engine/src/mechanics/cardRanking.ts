import { getSuit, memoizeByCard, type Card, type CardSuit } from '../cards/card';
import { memoizeByRules } from '../rules/memoizeByRules';
import { getRankStrength } from '../rules/rules';

/** How cards compare in one round. A game replaces the parts that its trumps change. */
export interface CardRanking {
  trump: CardSuit | null;
  getSuit: (card: Card) => CardSuit;
  /** Compares cards of one suit; higher wins. */
  getStrength: (card: Card) => number;
}

export const createRanking = memoizeByRules((rules, trump: CardSuit | null): CardRanking => ({
  trump,
  getSuit,
  getStrength: memoizeByCard((card) => getRankStrength(rules, card)),
}));

/** Of two identical cards the first played wins, so an equal card does not beat. */
export function beatsCard(card: Card, winningCard: Card, ranking: CardRanking): boolean {
  const suit = ranking.getSuit(card);
  if (suit !== ranking.getSuit(winningCard)) return suit === ranking.trump;
  return ranking.getStrength(card) > ranking.getStrength(winningCard);
}
