// The bots' écart: it compares ways to shorten suits, so that the taker can trump the kings.
import { SUITS, filterBySuit, getRank, getSuit, type Card, type Suit } from '../../cards/card';
import { excludeItems, findMaxBy, sortBy, sumBy } from '../../collections/arrays';
import type { Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { getCardValue, sumCardValues } from '../../rules/rules';
import { selectDiscard } from './chien';
import { chooseDiscard } from './handEvaluation';
import type { TarotView } from './state';

// In card points at the end of the deal, fitted by least squares to simulated deals.
/** The value of a void, a singleton and a doubleton. */
const SHORT_SUIT_VALUES = [8, 3, 0.6];
/** The value of keeping a king with its queen. */
const MARRIAGE_VALUE = 2;
/** It is small because the taker would win most of these points in the play as well. */
const BANKED_POINT_VALUE = 0.3;

/** Empties `firstSuits` in order, then continues with the rest of `orderedHand`. */
function createDiscard(
  view: TarotView,
  orderedHand: readonly Card[],
  firstSuits: readonly Suit[],
): Move {
  const firstCards = firstSuits.flatMap((suit) => filterBySuit(orderedHand, suit));
  return selectDiscard(view, [...firstCards, ...excludeItems(orderedHand, firstCards)]);
}

function listDiscardOptions(view: TarotView): Move[] {
  const hand = getHand(view);
  const byLength = sortBy(hand, (card) => filterBySuit(hand, getSuit(card)).length);
  const byValue = sortBy(byLength, (card) => -getCardValue(view.rules, card));
  const suitPairs = SUITS.flatMap((suit) =>
    excludeItems(SUITS, [suit]).map((other) => [suit, other]),
  );
  const suitOrders = [[], ...SUITS.map((suit) => [suit]), ...suitPairs];
  return [
    chooseDiscard(view),
    ...SUITS.map((suit) => chooseDiscard(view, suit)),
    ...suitOrders.map((suits) => createDiscard(view, byValue, suits)),
  ];
}

function rateKeptSuit(cards: readonly Card[]): number {
  const ranks = cards.map(getRank);
  const hasMarriage = ranks.includes('K') && ranks.includes('Q');
  return (SHORT_SUIT_VALUES[cards.length] ?? 0) + (hasMarriage ? MARRIAGE_VALUE : 0);
}

export function chooseRatedDiscard(view: TarotView): Move {
  return findMaxBy(listDiscardOptions(view), ({ cards }) => {
    const keptCards = excludeItems(getHand(view), cards);
    return (
      BANKED_POINT_VALUE * sumCardValues(view.rules, cards) +
      sumBy(SUITS, (suit) => rateKeptSuit(filterBySuit(keptCards, suit)))
    );
  });
}
