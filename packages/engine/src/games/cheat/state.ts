import { getRank, isJoker, type Card, type Rank } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getSeatHand, type ZoneId } from '../../round/zones';
import type { CheatOptions } from './rules';

/** What a seat said that it played. The cards themselves are the top of the pile. */
export interface Claim {
  seatIndex: number;
  rank: Rank;
  cardCount: number;
}

export interface CheatState {
  /** The seat that makes the next claim. */
  currentSeatIndex: number;
  lastClaim: Claim | null;
  claimCount: number;
  /** The seats that may still challenge `lastClaim`; empty once the window has closed. */
  undecidedSeatIndexes: number[];
  /** The outcome of the challenge to `lastClaim`, if there was one. */
  pickUp: { seatIndex: number; cardCount: number } | null;
}

type CheatData = RoundData<CheatState, CheatOptions>;
export type CheatRound = Round<CheatState, CheatOptions, null>;
export type CheatView = SeatView<CheatState, CheatOptions, null>;

export const PILE_ZONE: ZoneId = 'pile';
/** Holds the cards of a challenged claim while everyone looks at them. */
export const REVEALED_ZONE: ZoneId = 'revealed';
export const MAX_CLAIM_SIZE = 4;

/** A joker is whatever it is claimed to be. */
export function isTrueCard(card: Card, rank: Rank): boolean {
  return getRank(card) === rank || isJoker(card);
}

/** Returns the claim that can be challenged now. */
export function getOpenClaim(round: CheatData): Claim | null {
  return round.state.undecidedSeatIndexes.length > 0 ? round.state.lastClaim : null;
}

/** Returns the seat whose last cards have outlasted the challenge window. */
export function findWinner(round: CheatData): number | null {
  const { lastClaim } = round.state;
  if (lastClaim === null || getOpenClaim(round)) return null;
  return getSeatHand(round, lastClaim.seatIndex).length === 0 ? lastClaim.seatIndex : null;
}

/** Returns the rank `stepCount` above `rank`. The lowest rank follows the highest. */
export function getRankAfter(round: CheatData, rank: Rank, stepCount: number): Rank {
  const { rankOrder } = round.rules;
  const index = rankOrder.indexOf(rank) + stepCount + rankOrder.length;
  return getItem(rankOrder, index % rankOrder.length);
}

/** Lists the ranks that the next claim may name. The last one continues the ascending sequence. */
export function listClaimableRanks(round: CheatData): Rank[] {
  const { rankOrder, options } = round.rules;
  const { lastClaim } = round.state;
  if (lastClaim === null) return [getItem(rankOrder, 0)];
  const stepCounts = [...(options.adjacentRank ? [-1] : []), ...(options.sameRank ? [0] : []), 1];
  return stepCounts.map((stepCount) => getRankAfter(round, lastClaim.rank, stepCount));
}
