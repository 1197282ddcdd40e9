import { getItem } from '../../collections/arrays';
import type { BeloteTrump } from '../../mechanics/beloteRanking';
import { UNAVAILABLE_MOVE } from '../../mechanics/restrictions';
import { isSameSide } from '../../mechanics/sideCards';
import { emitCall, emitHold } from '../../round/events';
import type { MoveRejection } from '../../round/message';
import type { Move } from '../../round/move';
import { getNextSeat, listSeatsFrom } from '../../round/seats';
import { describeBid, getCapotValue, listOpenBidValues, listTrumps } from './bids';
import type { Bid, CoincheData, CoincheRound, CoincheView, Double } from './state';

const MULTIPLIERS: Record<Double, number> = { coinche: 2, surcoinche: 4 };

export function getMultiplier({ state }: CoincheData): number {
  return state.double === null ? 1 : MULTIPLIERS[state.double];
}

export function isBidBySide(round: CoincheData, bid: Bid, seatIndex: number): boolean {
  return isSameSide(round, bid.takerIndex, seatIndex);
}

/** Returns the double that the viewer may call on its turn, if there is one. */
export function findAvailableDouble(view: CoincheView): Double | null {
  const { bids, double } = view.state;
  const lastBid = bids.at(-1);
  if (!lastBid) return null;
  // After a coinche, only the side that bid is asked.
  if (double === 'coinche') return 'surcoinche';
  return isBidBySide(view, lastBid, view.seatIndex) ? null : 'coinche';
}

function findTrump(round: CoincheData, move: Move): BeloteTrump | undefined {
  return listTrumps(round).find((trump) => trump === move.choice);
}

function validateBid(view: CoincheView, move: Move): MoveRejection | null {
  const { bidValue } = move;
  if (bidValue === undefined || !findTrump(view, move)) return UNAVAILABLE_MOVE;
  const openValues = listOpenBidValues(view);
  if (openValues.includes(bidValue)) return null;
  const [minValue] = openValues;
  if (minValue === undefined) return { code: 'biddingClosed' };
  return bidValue < minValue ? { code: 'bidTooLow', value: minValue } : UNAVAILABLE_MOVE;
}

function validateDouble(view: CoincheView, move: Move): MoveRejection | null {
  if (move.choice === findAvailableDouble(view)) return null;
  const isOwnBid = move.choice === 'coinche' && view.state.bids.length > 0;
  return isOwnBid ? { code: 'cannotCoincheOwnBid' } : UNAVAILABLE_MOVE;
}

export function validateCall(view: CoincheView, move: Move): MoveRejection | null {
  if (move.cards.length > 0) return UNAVAILABLE_MOVE;
  if (move.action === 'bid') return validateBid(view, move);
  if (move.action === 'declare') return validateDouble(view, move);
  return move.action === 'pass' ? null : UNAVAILABLE_MOVE;
}

function listOtherSeats(round: CoincheData, seatIndex: number): number[] {
  return listSeatsFrom(round, seatIndex).slice(1);
}

function listOpponents(round: CoincheData, seatIndex: number): number[] {
  return listOtherSeats(round, seatIndex).filter(
    (otherIndex) => !isSameSide(round, otherIndex, seatIndex),
  );
}

function placeBid(round: CoincheRound, bid: Bid): void {
  const { state } = round;
  state.bids.push(bid);
  state.lastCalls[bid.takerIndex] = 'bid';
  // Nothing outbids a capot, so the partner has no decision left.
  const listSeatsToAsk = bid.bidValue === getCapotValue(round) ? listOpponents : listOtherSeats;
  state.pendingSeatIndexes = listSeatsToAsk(round, bid.takerIndex);
}

function callDouble(round: CoincheRound, seatIndex: number): void {
  const { state } = round;
  state.double = state.double === null ? 'coinche' : 'surcoinche';
  state.lastCalls[seatIndex] = state.double;
  state.pendingSeatIndexes = state.double === 'coinche' ? listOpponents(round, seatIndex) : [];
}

function closeAuction(round: CoincheRound, lastSeatIndex: number, bid: Bid): void {
  const { state } = round;
  state.contract = { ...bid };
  state.currentSeatIndex = getNextSeat(round, round.dealerIndex);
  // The card play clears the bubbles, so the last seat's answer needs a call of its own.
  emitCall(round, lastSeatIndex, { code: state.double === 'surcoinche' ? 'surcoinche' : 'pass' });
  const caption = describeBid(round, bid, { code: 'playsContract' }, { code: 'playsCapot' });
  emitHold(round, { caption: { ...caption, seatIndex: bid.takerIndex } });
}

export function applyCall(round: CoincheRound, seatIndex: number, move: Move): void {
  const { state } = round;
  const trump = findTrump(round, move);
  if (move.action === 'bid' && trump && move.bidValue !== undefined) {
    placeBid(round, { takerIndex: seatIndex, trump, bidValue: move.bidValue });
  } else if (move.action === 'declare') {
    callDouble(round, seatIndex);
  } else {
    state.lastCalls[seatIndex] = 'pass';
    state.pendingSeatIndexes.shift();
  }

  const lastBid = state.bids.at(-1);
  if (state.pendingSeatIndexes.length > 0) {
    state.currentSeatIndex = getItem(state.pendingSeatIndexes, 0);
  } else if (lastBid) {
    closeAuction(round, seatIndex, lastBid);
  }
}
