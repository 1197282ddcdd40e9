import type { RoundData } from '../round/round';
import { findNextSeat, listSeats } from '../round/seats';
import { getSeatHand } from '../round/zones';

export function hasCards(round: RoundData, seatIndex: number): boolean {
  return getSeatHand(round, seatIndex).length > 0;
}

export function listSeatsWithCards(round: RoundData): number[] {
  return listSeats(round).filter((seatIndex) => hasCards(round, seatIndex));
}

/** Returns the first seat after `seatIndex` that holds cards, trying `seatIndex` itself last. */
export function findNextSeatWithCards(round: RoundData, seatIndex: number): number | null {
  return findNextSeat(round, seatIndex, (index) => hasCards(round, index));
}
