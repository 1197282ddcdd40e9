import { getRank, getSuit, type Card, type CardSuit } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import type { Message } from '../../round/message';
import { getCardValue, type Rules } from '../../rules/rules';
import { HAND_SIZE, type ThirtyOneOptions } from './rules';

/** A hand worth this or more is shown at once. */
export const THIRTY_ONE = 31;
export const THREE_ACES_VALUE = 33;
const THREE_OF_A_KIND_VALUE = 30.5;

export function sumSuit(rules: Rules, cards: readonly Card[], suit: CardSuit): number {
  let total = 0;
  for (const card of cards) total += getSuit(card) === suit ? getCardValue(rules, card) : 0;
  return total;
}

export function rateHand(rules: Rules<ThirtyOneOptions>, cards: readonly Card[]): number {
  if (cards.length === 0) return 0;
  const rank = getRank(getItem(cards, 0));
  if (cards.length === HAND_SIZE && cards.every((card) => getRank(card) === rank)) {
    if (rank === 'A' && rules.options.threeAces) return THREE_ACES_VALUE;
    if (rules.options.threeOfAKind) return THREE_OF_A_KIND_VALUE;
  }
  let bestTotal = 0;
  for (const card of cards) bestTotal = Math.max(bestTotal, sumSuit(rules, cards, getSuit(card)));
  return bestTotal;
}

/** Returns the fields of a message that embeds what `cards` are worth. */
export function describeHandValue(
  rules: Rules<ThirtyOneOptions>,
  cards: readonly Card[],
): Omit<Message, 'code'> {
  const value = rateHand(rules, cards);
  if (value === THREE_ACES_VALUE) return { term: 'threeAces' };
  return value === THREE_OF_A_KIND_VALUE ? { term: 'thirtyAndAHalf' } : { term: 'number', value };
}
