import type { BeloteContract, BelotePlayState } from '../../mechanics/belotePlay';
import type { Round, RoundData, SeatView } from '../../round/round';
import type { CoincheOptions } from './rules';

export interface Bid extends BeloteContract {
  bidValue: number;
}

export type Double = 'coinche' | 'surcoinche';

export interface CoincheState extends BelotePlayState {
  contract: Bid | null;
  /** Every bid of the auction, in ascending order. */
  bids: Bid[];
  double: Double | null;
  /** What each seat said last. */
  lastCalls: ('pass' | 'bid' | Double | null)[];
  /** The seats that have yet to answer the last bid or double, in order. */
  pendingSeatIndexes: number[];
}

export type CoincheData = RoundData<CoincheState, CoincheOptions>;
export type CoincheRound = Round<CoincheState, CoincheOptions, null>;
export type CoincheView = SeatView<CoincheState, CoincheOptions, null>;
