import type { Card } from '../../cards/card';
import type { Round, RoundData, SeatView } from '../../round/round';
import type { ZoneId } from '../../round/zones';
import { getRankStrength } from '../../rules/rules';
import type { PresidentOptions } from './rules';

export interface PresidentState {
  /** In `tribute` the lowest titles give their best cards; in `return` the highest give back. */
  phase: 'tribute' | 'return' | 'play';
  /** The finishing order of the previous round, which gives the titles. Empty in the first. */
  previousOrder: number[];
  /** The seats that have yet to give cards in the current phase of the exchange. */
  givingSeatIndexes: number[];
  currentSeatIndex: number;
  /** The set on top of the pile; null when the current seat leads. */
  lastPlay: { seatIndex: number; cards: Card[] } | null;
  /** The seats that have passed or been skipped since `lastPlay`. */
  passedSeatIndexes: number[];
  /** Whether a revolution has reversed the rank order. */
  isReversed: boolean;
  /** The seats that have gone out, from the first. */
  finishedSeatIndexes: number[];
  /** The seats that went out on the top rank against the house rule, from the latest. */
  demotedSeatIndexes: number[];
}

/** The cards that the seat received in the exchange. */
export type PresidentPrivateState = Card[];

export type PresidentData = RoundData<PresidentState, PresidentOptions>;
export type PresidentRound = Round<PresidentState, PresidentOptions, PresidentPrivateState>;
export type PresidentView = SeatView<PresidentState, PresidentOptions, PresidentPrivateState>;

export const PILE_ZONE: ZoneId = 'pile';
export const FOUR_OF_A_KIND_SIZE = 4;

/** Returns the strength of `card` in the rank order now in force; higher wins. */
export function getStrength(round: PresidentData, card: Card): number {
  const strength = getRankStrength(round.rules, card);
  return round.state.isReversed ? round.rules.rankOrder.length - 1 - strength : strength;
}

/** Says whether no rank beats `card`: a two, or a three during a revolution. */
export function isTopRank(round: PresidentData, card: Card): boolean {
  return getStrength(round, card) === round.rules.rankOrder.length - 1;
}
