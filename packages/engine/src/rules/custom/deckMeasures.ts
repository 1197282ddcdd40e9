// What the games derive their thresholds and checks from.
import type { Card } from '../../cards/card';
import { createDeck } from '../../cards/deck';
import { excludeItems } from '../../collections/arrays';
import { getDealSize, getDeck, getCardValue, sumCardValues, type Rules } from '../rules';
import { createError, type CustomRulesError } from './customRulesError';

/** Returns the size of the largest hand that is dealt. */
export function getHandSize(rules: Rules, seatCount: number): number {
  const dealSize = getDealSize(rules, seatCount);
  return dealSize === 'all' ? Math.ceil(getDeck(rules, seatCount).length / seatCount) : dealSize;
}

export function getMeanCardValue(rules: Rules, seatCount: number): number {
  const deck = getDeck(rules, seatCount);
  return sumCardValues(rules, deck) / deck.length;
}

export function getMeanHandValue(rules: Rules, seatCount: number): number {
  return getHandSize(rules, seatCount) * getMeanCardValue(rules, seatCount);
}

/** For a game that scores nothing but card points. */
export function checkCardPoints(rules: Rules, seatCount: number): CustomRulesError[] {
  const hasPoints = getDeck(rules, seatCount).some((card) => getCardValue(rules, card) !== 0);
  const needsPoints = rules.winCondition.roundGoal === undefined;
  return needsPoints && !hasPoints ? [createError('cardValues', 'noCardPoints')] : [];
}

/** Lists the cards of the deck that only this seat count leaves out. */
export function listSpareCards(rules: Rules, seatCount: number): Card[] {
  const { ranks, removedCards } = rules.deck;
  const deck = { ...rules.deck, ...rules.seatCountOverrides[seatCount]?.deck, ranks, removedCards };
  return excludeItems(createDeck(deck), getDeck(rules, seatCount));
}
