import type { Move } from '../../round/move';
import type { Round, RoundData, SeatView } from '../../round/round';
import { defineSeatZone, getCards, getWonZone } from '../../round/zones';
import type { WarOptions } from './rules';

export interface WarState {
  /** The number of battles decided. */
  battleCount: number;
  isAtWar: boolean;
  /** The seats that have yet to turn a card; empty once the round is over. */
  flippingSeatIndexes: number[];
}

export type WarRound = Round<WarState, WarOptions, null>;
export type WarView = SeatView<WarState, WarOptions, null>;

export const FLIP_MOVE: Move = { action: 'draw', cards: [] };

/** A seat's face-down pile, which its owner does not see either. */
export const getPileZone = defineSeatZone('pile');

/** Counts the cards that a seat can still turn: its pile and its winnings. */
export function countReserveCards(round: RoundData, seatIndex: number): number {
  const pile = getCards(round, getPileZone(seatIndex));
  return pile.length + getCards(round, getWonZone(seatIndex)).length;
}
