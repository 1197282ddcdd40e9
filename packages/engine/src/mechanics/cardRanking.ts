import { getSuit, isJoker, memoizeByCard, type Card, type CardSuit } from '../cards/card';
import { memoizeByRules } from '../rules/memoizeByRules';
import { getRankStrength, type Rules } from '../rules/rules';

/** How cards compare in one round. A game replaces the parts that its trumps change. */
export interface CardRanking {
  trump: CardSuit | null;
  getSuit: (card: Card) => CardSuit;
  /** Compares cards of one suit; higher wins. */
  getStrength: (card: Card) => number;
}

/** Leaves room above the rank order for the cards that a game promotes, such as the bowers. */
const PROMOTED_CARD_COUNT = 2;

/** Makes jokers the highest trumps. Without a trump suit they are the only ones, of suit `T`. */
export function addJokerTrumps(rules: Rules, ranking: CardRanking): CardRanking {
  if (rules.deck.jokerCount === 0) return ranking;
  const trump = ranking.trump ?? 'T';
  const jokerStrength = rules.rankOrder.length + PROMOTED_CARD_COUNT;
  return {
    trump,
    getSuit: memoizeByCard((card) => (isJoker(card) ? trump : ranking.getSuit(card))),
    getStrength: memoizeByCard((card) =>
      isJoker(card) ? jokerStrength : ranking.getStrength(card),
    ),
  };
}

/** The `trump` of `none`, which is the suit of a joker turned up for trump, means no trump suit. */
export const createRanking = memoizeByRules((rules, trump: CardSuit | null): CardRanking =>
  addJokerTrumps(rules, {
    trump: trump === 'none' ? null : trump,
    getSuit,
    getStrength: memoizeByCard((card) => getRankStrength(rules, card)),
  }),
);

/** Of two identical cards the first played wins, so an equal card does not beat. */
export function beatsCard(card: Card, winningCard: Card, ranking: CardRanking): boolean {
  const suit = ranking.getSuit(card);
  if (suit !== ranking.getSuit(winningCard)) return suit === ranking.trump;
  return ranking.getStrength(card) > ranking.getStrength(winningCard);
}
