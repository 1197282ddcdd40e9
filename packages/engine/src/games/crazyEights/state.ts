import { getRank, getSuit, isJoker, type Card, type CardSuit, type Suit } from '../../cards/card';
import { getItem, getLastItem } from '../../collections/arrays';
import type { Message } from '../../round/message';
import type { Round, RoundData, SeatView } from '../../round/round';
import { DISCARD_ZONE, getCards, getSeatHand } from '../../round/zones';
import { getEffect, isWild, type CrazyEightsOptions } from './rules';

export interface CrazyEightsState {
  currentSeatIndex: number;
  /** The suit named with the wild card on top of the discards. */
  namedSuit: Suit | null;
  /** The cards that the seat in turn must draw, unless it adds another draw-two card. */
  pendingDrawCount: number;
  isReversed: boolean;
  /** The seat in turn has drawn, and the draw rule lets it play. */
  hasDrawn: boolean;
  /** Consecutive turns without a card played or drawn. */
  passCount: number;
  /** For each seat, the suit on which it last drew, until it plays that suit. */
  missingSuits: (CardSuit | null)[];
  lastAction: Message | null;
}

export type CrazyEightsRound = Round<CrazyEightsState, CrazyEightsOptions, null>;
export type CrazyEightsView = SeatView<CrazyEightsState, CrazyEightsOptions, null>;
type CrazyEightsData = RoundData<CrazyEightsState, CrazyEightsOptions>;

export function getTopDiscard(round: CrazyEightsData): Card {
  return getLastItem(getCards(round, DISCARD_ZONE));
}

export function getActiveSuit(round: CrazyEightsData): CardSuit {
  const card = getTopDiscard(round);
  // A joker names no suit as the last card of a hand, or as the starter that empties the stock.
  return (
    round.state.namedSuit ?? (isJoker(card) ? getItem(round.rules.deck.suits, 0) : getSuit(card))
  );
}

export function matchesDiscard(round: CrazyEightsData, card: Card): boolean {
  const { rules, state } = round;
  if (state.pendingDrawCount > 0) return getEffect(rules, card) === 'drawTwo';
  if (isWild(rules, card) || getSuit(card) === getActiveSuit(round)) return true;
  return getRank(card) === getRank(getTopDiscard(round));
}

/** The turn stays with a seat that has played its last card. */
export function hasSeatGoneOut(round: CrazyEightsData): boolean {
  return getSeatHand(round, round.state.currentSeatIndex).length === 0;
}

export function isRoundOver(round: CrazyEightsData): boolean {
  return hasSeatGoneOut(round) || round.state.passCount >= round.seatCount;
}
