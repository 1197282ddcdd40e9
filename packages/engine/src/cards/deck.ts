import {
  ALL_CARDS,
  SUITS,
  getCopyNumber,
  getRank,
  getSuit,
  isJoker,
  type Card,
  type Rank,
  type Suit,
} from './card';

export interface DeckRules {
  /** A suited rank yields a card in each of `suits`; a Tarot trump or the Excuse yields one. */
  ranks: Rank[];
  suits: Suit[];
  copyCount: number;
  jokerCount: number;
  removedCards: Card[];
}

// Each list is in ascending order, so it can also serve as `Rules.rankOrder`.
// prettier-ignore
export const RANKS_52: Rank[] = ['2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'Q', 'K', 'A'];
// prettier-ignore
export const RANKS_52_ACE_LOW: Rank[] = [
  'A', '2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'Q', 'K',
];
export const RANKS_32: Rank[] = ['7', '8', '9', '10', 'J', 'Q', 'K', 'A'];
export const RANKS_LATIN_40: Rank[] = ['A', '2', '3', '4', '5', '6', '7', 'J', 'N', 'K'];

/** Returns the rules of a single deck of `ranks` in four suits. */
export function createDeckRules(ranks: Rank[]): DeckRules {
  return { ranks, suits: [...SUITS], copyCount: 1, jokerCount: 0, removedCards: [] };
}

function isInDeck(deck: DeckRules, card: Card): boolean {
  if (deck.removedCards.includes(card)) return false;
  if (isJoker(card)) return getCopyNumber(card) <= deck.jokerCount;
  const suit = getSuit(card);
  const hasSuit = suit === 'T' || suit === 'none' || deck.suits.includes(suit);
  return hasSuit && getCopyNumber(card) <= deck.copyCount && deck.ranks.includes(getRank(card));
}

/**
 * Lists the cards in canonical order. The order of `ranks` and `suits` has no effect, so it cannot
 * be used to influence a deal.
 */
export function createDeck(deck: DeckRules): Card[] {
  return ALL_CARDS.filter((card) => isInDeck(deck, card));
}
