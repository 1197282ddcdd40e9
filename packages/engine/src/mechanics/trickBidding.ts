// For games in which each seat, once and in turn, bids the number of tricks that it will take.
import { createRange, getItem, repeatItem, sumBy } from '../collections/arrays';
import { emitCall } from '../round/events';
import type { Message, MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import type { Round, RoundData } from '../round/round';
import { findNextSeat, getNextSeat } from '../round/seats';
import { UNAVAILABLE_MOVE } from './restrictions';
import { isPlayedForTricks } from './roundGoal';
import { createTrickState, type TrickState } from './tricks';

export interface TrickBidState extends TrickState {
  /** Indexed by seat; null until the seat has bid. */
  bids: (number | null)[];
}

type Dealing = Pick<RoundData, 'rules' | 'seatCount' | 'dealerIndex'>;

/** The seat after the dealer bids first, and leads. */
export function createTrickBidState(table: Dealing): TrickBidState {
  return {
    ...createTrickState(getNextSeat(table, table.dealerIndex)),
    bids: repeatItem(null, table.seatCount),
  };
}

/** A game played for the most tricks has no bidding: every seat is after all `handSize` of them. */
export function skipUnscoredBidding(round: Round<TrickBidState>, handSize: number): void {
  if (isPlayedForTricks(round.rules)) round.state.bids.fill(handSize);
}

export function isBidding(round: RoundData<TrickBidState>): boolean {
  return round.state.bids.includes(null);
}

/** Returns 0 for a seat that has yet to bid. */
export function getBid(round: RoundData<TrickBidState>, seatIndex: number): number {
  return getItem(round.state.bids, seatIndex) ?? 0;
}

export function sumBids(round: RoundData<TrickBidState>): number {
  return sumBy(round.state.bids, (bid) => bid ?? 0);
}

export function createTrickBidMove(bidValue: number): Move {
  return { action: 'bid', cards: [], bidValue };
}

/** Lists every bid from 0 to `maxBid`, before the game's own restrictions. */
export function listTrickBidMoves(maxBid: number): Move[] {
  return createRange(maxBid + 1).map(createTrickBidMove);
}

export function validateTrickBid(move: Move, maxBid: number): MoveRejection | null {
  const { bidValue = -1 } = move;
  const isInRange = Number.isInteger(bidValue) && bidValue >= 0 && bidValue <= maxBid;
  return move.action === 'bid' && isInRange ? null : UNAVAILABLE_MOVE;
}

/** Records a bid. The last one is also called out, because the bubbles go when play begins. */
export function applyTrickBid(
  round: Round<TrickBidState>,
  seatIndex: number,
  bidValue: number,
  call: Message,
): void {
  const { state } = round;
  state.bids[seatIndex] = bidValue;
  const nextBidderIndex = findNextSeat(round, seatIndex, (index) => state.bids[index] === null);
  state.currentSeatIndex = nextBidderIndex ?? getNextSeat(round, round.dealerIndex);
  if (nextBidderIndex === null) emitCall(round, seatIndex, call);
}
