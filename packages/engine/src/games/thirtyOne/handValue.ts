import { getRank, getSuit, isJoker, type Card, type CardSuit } from '../../cards/card';
import { getItem, sortBy } from '../../collections/arrays';
import type { Message } from '../../round/message';
import { memoizeByRules } from '../../rules/memoizeByRules';
import { getCardValue, getDeck, sumCardValues, type Rules } from '../../rules/rules';
import { HAND_SIZE, type ThirtyOneOptions } from './rules';

export const THIRTY_ONE = 31;
// Both are relative to the top value: 33 and 30½ with the standard deck.
const THREE_ACES_MARGIN = 2;
const THREE_OF_A_KIND_MARGIN = -0.5;

/** A joker belongs to every suit. */
function countsInSuit(card: Card, suit: CardSuit): boolean {
  return getSuit(card) === suit || isJoker(card);
}

const measureDeck = memoizeByRules((rules) => {
  const deck = getDeck(rules, getItem(rules.seatCounts, 0));
  const cards = sortBy(deck, (card) => -getCardValue(rules, card));
  const totals = rules.deck.suits.map((suit) =>
    sumCardValues(rules, cards.filter((card) => countsInSuit(card, suit)).slice(0, HAND_SIZE)),
  );
  return { topValue: Math.max(...totals) };
});

/** Returns the best total in one suit: 31 with the standard deck. Such a hand is shown at once. */
export function getTopValue(rules: Rules): number {
  return measureDeck(rules).topValue;
}

export function getThreeAcesValue(rules: Rules): number {
  return getTopValue(rules) + THREE_ACES_MARGIN;
}

export function sumSuit(rules: Rules, cards: readonly Card[], suit: CardSuit): number {
  let total = 0;
  for (const card of cards) total += countsInSuit(card, suit) ? getCardValue(rules, card) : 0;
  return total;
}

export function rateHand(rules: Rules<ThirtyOneOptions>, cards: readonly Card[]): number {
  if (cards.length === 0) return 0;
  let bestTotal = 0;
  for (const card of cards) bestTotal = Math.max(bestTotal, sumSuit(rules, cards, getSuit(card)));
  const rank = getRank(getItem(cards, 0));
  if (cards.length < HAND_SIZE || cards.some((card) => getRank(card) !== rank)) return bestTotal;
  if (rank === 'A' && rules.options.threeAces) return getThreeAcesValue(rules);
  if (!rules.options.threeOfAKind) return bestTotal;
  return Math.max(bestTotal, getTopValue(rules) + THREE_OF_A_KIND_MARGIN);
}

/** Returns the fields of a message that embeds what `cards` are worth. */
export function describeHandValue(
  rules: Rules<ThirtyOneOptions>,
  cards: readonly Card[],
): Omit<Message, 'code'> {
  const value = rateHand(rules, cards);
  if (value === getThreeAcesValue(rules)) return { term: 'threeAces' };
  if (Number.isInteger(value)) return { term: 'number', value };
  return { term: getTopValue(rules) === THIRTY_ONE ? 'thirtyAndAHalf' : 'threeOfAKind' };
}
