import { getSuit } from '../../cards/card';
import { createRanking, type CardRanking } from '../../mechanics/cardRanking';
import type { TrickBidState } from '../../mechanics/trickBidding';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getTopCard, type ZoneId } from '../../round/zones';
import { getFixedTrump } from '../../rules/rules';
import type { OhHellOptions } from './rules';

export interface OhHellState extends TrickBidState {
  handSize: number;
}

export type OhHellData = RoundData<OhHellState, OhHellOptions>;
export type OhHellRound = Round<OhHellState, OhHellOptions, null>;
export type OhHellView = SeatView<OhHellState, OhHellOptions, null>;

/** Holds the card that is turned up after the deal to fix the trump suit. */
export const UPCARD_ZONE: ZoneId = 'upcard';

export function getRanking(round: RoundData): CardRanking {
  const upcard = getTopCard(round, UPCARD_ZONE);
  return createRanking(round.rules, upcard === null ? getFixedTrump(round.rules) : getSuit(upcard));
}
