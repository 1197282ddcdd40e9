import type { Suit } from '../../cards/card';
import { countWhere } from '../../collections/arrays';
import { getContract } from '../../mechanics/contract';
import { getPartner, isSameSide } from '../../mechanics/sideCards';
import type { TrickState } from '../../mechanics/tricks';
import type { UpcardBiddingState } from '../../mechanics/upcardBidding';
import type { Round, RoundData, SeatView } from '../../round/round';
import type { EuchreOptions } from './rules';

export interface EuchreContract {
  makerIndex: number;
  trump: Suit;
  isAlone: boolean;
}

export interface EuchreState extends TrickState, UpcardBiddingState {
  /** Null until the bidding has ended. */
  contract: EuchreContract | null;
  /** The dealer has yet to exchange a card for the upcard. */
  isDiscarding: boolean;
}

export type EuchreData = RoundData<EuchreState, EuchreOptions>;
export type EuchreRound = Round<EuchreState, EuchreOptions, null>;
export type EuchreView = SeatView<EuchreState, EuchreOptions, null>;

export function isSittingOut(round: EuchreData, seatIndex: number): boolean {
  const { isAlone, makerIndex } = getContract(round);
  return isAlone && seatIndex === getPartner(round, makerIndex);
}

export function getTrickSize(round: EuchreData): number {
  return getContract(round).isAlone ? round.seatCount - 1 : round.seatCount;
}

/** Counts the tricks that `seatIndex` and its partner have won. */
export function countSideTricks(round: EuchreData, seatIndex: number): number {
  return countWhere(round.state.completedTricks, (trick) =>
    isSameSide(round, trick.winnerIndex, seatIndex),
  );
}
