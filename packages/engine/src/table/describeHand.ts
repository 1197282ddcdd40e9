import { getSuit, type Card, type CardSuit } from '../cards/card';
import { sortBy } from '../collections/arrays';
import type { MoveRejection } from '../round/message';
import { createPlayMove, type Move } from '../round/move';
import { getRankStrength, type Rules } from '../rules/rules';
import type { CardRanking } from '../mechanics/cardRanking';
import type { HandDescription } from './tableDescription';

// Black and red alternate.
export const SUIT_ORDER: readonly CardSuit[] = ['C', 'D', 'S', 'H', 'T', 'none'];
const SUIT_KEY_STEP = 100;

/** Sorts by suit, with trumps on the right, and from low to high within a suit. */
export function sortBySuit(cards: readonly Card[], ranking: CardRanking): Card[] {
  return sortBy(cards, (card) => {
    const suit = ranking.getSuit(card);
    const suitIndex = suit === ranking.trump ? SUIT_ORDER.length : SUIT_ORDER.indexOf(suit);
    return suitIndex * SUIT_KEY_STEP + ranking.getStrength(card);
  });
}

/** Sorts from the lowest rank to the highest. */
export function sortByRank(cards: readonly Card[], rules: Rules): Card[] {
  return sortBy(
    cards,
    (card) => getRankStrength(rules, card) * SUIT_ORDER.length + SUIT_ORDER.indexOf(getSuit(card)),
  );
}

/** Describes a hand from which up to `maxSelectionCount` cards are selected for a button. */
export function describeSelectableHand(
  cards: readonly Card[],
  maxSelectionCount: number,
  validateCard: (card: Card) => MoveRejection | null = () => null,
): HandDescription {
  return {
    cards: cards.map((card) => ({ card, move: null, rejection: validateCard(card) })),
    maxSelectionCount,
  };
}

/** Describes a hand whose holder has no card to choose. */
export function describeIdleHand(cards: readonly Card[]): HandDescription {
  return describeSelectableHand(cards, 0);
}

/** Describes a hand from which one card is played directly. */
export function describePlayableHand(
  cards: readonly Card[],
  validateMove: (move: Move) => MoveRejection | null,
  createMove: (card: Card) => Move = createPlayMove,
): HandDescription {
  const handCards = cards.map((card) => {
    const move = createMove(card);
    return { card, move, rejection: validateMove(move) };
  });
  return { cards: handCards, maxSelectionCount: 1 };
}

export function markCards(hand: HandDescription, markedCards: readonly Card[]): HandDescription {
  const cards = hand.cards.map((item) => ({ ...item, isMarked: markedCards.includes(item.card) }));
  return { ...hand, cards };
}
