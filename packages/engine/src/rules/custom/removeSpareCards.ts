import { getCopyNumber, getSuit, isJoker, type Card } from '../../cards/card';
import { createDeck } from '../../cards/deck';
import { sortBy } from '../../collections/arrays';
import {
  getCardValue,
  getDeck,
  getRankStrength,
  type GameOptions,
  type Rules,
  type SeatCountOverride,
} from '../rules';

/** Orders cards from the one that play misses least: no points, no trump, a low rank, a copy. */
function sortByImportance(rules: Rules, cards: readonly Card[]): Card[] {
  const keys: ((card: Card) => number)[] = [
    (card) => -getCopyNumber(card),
    (card) => getRankStrength(rules, card),
    (card) => Number(getSuit(card) === rules.trump),
    (card) => Math.abs(getCardValue(rules, card)),
    (card) => Number(isJoker(card)),
  ];
  // The sort is stable, so the last key is the most significant.
  return keys.reduce((sorted, getKey) => sortBy(sorted, getKey), [...cards].reverse());
}

function createEvenOverride(
  rules: Rules,
  seatCount: number,
  tableCardCount: number,
): SeatCountOverride {
  const override = rules.seatCountOverrides[seatCount] ?? {};
  const { removedCards } = rules.deck;
  const fullDeck = createDeck({ ...rules.deck, ...override.deck, removedCards });
  const spareCount = Math.max(0, fullDeck.length - tableCardCount) % seatCount;
  // The base's own choice of cards stands while it removes the right number.
  if (getDeck(rules, seatCount).length === fullDeck.length - spareCount) return override;
  const spareCards = sortByImportance(rules, fullDeck).slice(0, spareCount);
  return {
    ...override,
    deck: { ...override.deck, removedCards: [...removedCards, ...spareCards] },
  };
}

/** Removes cards at each seat count, so that all but `tableCardCount` divide among the seats. */
export function removeSpareCards<Options extends GameOptions>(
  rules: Rules<Options>,
  tableCardCount = 0,
): Rules<Options> {
  const overrides = rules.seatCounts.map(
    (seatCount) => [seatCount, createEvenOverride(rules, seatCount, tableCardCount)] as const,
  );
  return { ...rules, seatCountOverrides: Object.fromEntries(overrides) };
}

/** For a trick game without a stock, which needs equal hands only when it deals every card. */
export function equalizeHands<Options extends GameOptions>(rules: Rules<Options>): Rules<Options> {
  return rules.dealSize === 'all' ? removeSpareCards(rules) : { ...rules, seatCountOverrides: {} };
}
