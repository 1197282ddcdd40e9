// Two rounds of bidding over an upcard, as in Belote and Euchre: first its suit, then any other.
import { getSuit, type Card, type Suit } from '../cards/card';
import { getItem, getLastItem } from '../collections/arrays';
import { emitCall, emitHold } from '../round/events';
import type { MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import type { Round, RoundData } from '../round/round';
import { getNextSeat } from '../round/seats';
import { drawCards, revealCards } from '../round/transferCards';
import { STOCK_ZONE, getCards, getHandZone } from '../round/zones';
import { getFixedTrump } from '../rules/rules';
import { UNAVAILABLE_MOVE } from './restrictions';

export interface UpcardBiddingState {
  currentSeatIndex: number;
  /** Counts the passes of both rounds. */
  passCount: number;
}

type BiddingRound = RoundData<UpcardBiddingState>;

const BIDDING_ROUND_COUNT = 2;

/** The upcard stays on top of the stock until a seat picks it up. */
export function getUpcard(round: RoundData): Card {
  return getLastItem(getCards(round, STOCK_ZONE));
}

export function turnUpcard(round: Round): void {
  revealCards(round, STOCK_ZONE, [getUpcard(round)]);
}

export function pickUpUpcard(round: Round, seatIndex: number): void {
  drawCards(round, STOCK_ZONE, getHandZone(seatIndex), 1);
}

/** Returns the suit of the first round: the fixed trump, the upcard's, or for a joker the first. */
export function getProposedSuit(round: RoundData): Suit {
  const { suits } = round.rules.deck;
  const suit = getFixedTrump(round.rules) ?? getSuit(getUpcard(round));
  return suits.find((deckSuit) => deckSuit === suit) ?? getItem(suits, 0);
}

/** A fixed trump leaves no other suit to bid in a second round. */
function hasSecondRound(round: RoundData): boolean {
  return round.rules.trump === 'variable';
}

export function isSecondRound(round: BiddingRound): boolean {
  return hasSecondRound(round) && round.state.passCount >= round.seatCount;
}

/** Returns how many more passes would throw the deal in; 0 once it is thrown in. */
export function countRemainingPasses(round: BiddingRound): number {
  const roundCount = hasSecondRound(round) ? BIDDING_ROUND_COUNT : 1;
  return roundCount * round.seatCount - round.state.passCount;
}

export function listBiddableSuits(round: BiddingRound): Suit[] {
  const proposedSuit = getProposedSuit(round);
  return round.rules.deck.suits.filter((suit) =>
    isSecondRound(round) ? suit !== proposedSuit : suit === proposedSuit,
  );
}

export function createSuitBid(suit: Suit): Move {
  return { action: 'bid', cards: [], suit };
}

/** Accepts a pass, or a bid of a suit that the current round allows. */
export function validateUpcardBid(round: BiddingRound, move: Move): MoveRejection | null {
  if (move.cards.length > 0) return UNAVAILABLE_MOVE;
  if (move.action === 'pass') return null;
  if (move.action !== 'bid' || move.suit === undefined) return UNAVAILABLE_MOVE;
  if (listBiddableSuits(round).includes(move.suit)) return null;
  const suit = getProposedSuit(round);
  return { code: isSecondRound(round) ? 'upcardSuitRefused' : 'upcardSuitOnly', suit };
}

export function passUpcardBid(round: Round<UpcardBiddingState>, seatIndex: number): void {
  const { state } = round;
  state.passCount += 1;
  state.currentSeatIndex = getNextSeat(round, seatIndex);
  if (state.passCount !== round.seatCount || !hasSecondRound(round)) return;
  // The second round clears the bubbles, so the last pass of the first needs a call of its own.
  emitCall(round, seatIndex, { code: 'pass' });
  emitHold(round);
}
