import { createRanking, type CardRanking } from '../../mechanics/cardRanking';
import type { TrickState } from '../../mechanics/tricks';
import type { Card } from '../../cards/card';
import type { Round, RoundData, SeatView } from '../../round/round';
import { defineSeatZone } from '../../round/zones';
import { getFixedTrump } from '../../rules/rules';
import type { HeartsOptions } from './rules';

export type PassDirection = 'left' | 'right' | 'across' | 'none';

export interface HeartsState extends TrickState {
  passDirection: PassDirection;
  /** The seats that have yet to pass; empty once play has begun. */
  passingSeatIndexes: number[];
  areHeartsBroken: boolean;
}

/** The cards that the seat received in the pass. */
export type HeartsPrivateState = Card[];

export type HeartsRound = Round<HeartsState, HeartsOptions, HeartsPrivateState>;
export type HeartsView = SeatView<HeartsState, HeartsOptions, HeartsPrivateState>;

export const PASS_CARD_COUNT = 3;
export const QUEEN_OF_SPADES = 'QS';

/** Holds a seat's passed cards until every seat has chosen. */
export const getPassZone = defineSeatZone('pass');

export function isPassing(round: RoundData<HeartsState>): boolean {
  return round.state.passingSeatIndexes.length > 0;
}

export function getRanking(round: RoundData): CardRanking {
  return createRanking(round.rules, getFixedTrump(round.rules));
}

/** Returns the seat that receives the cards of `seatIndex`. */
export function getPassReceiver(round: RoundData<HeartsState>, seatIndex: number): number {
  const { seatCount } = round;
  const offsets = { left: 1, right: seatCount - 1, across: seatCount / 2, none: 0 };
  return (seatIndex + offsets[round.state.passDirection]) % seatCount;
}
